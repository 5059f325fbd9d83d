import type { Settings } from '@burnout/core/journal';
import { useMemo } from 'react';
import { useUserData } from './context';

export function useSettingsStore() {
  const { replica, loop } = useUserData();
  return useMemo(() => {
    const current = () => replica.journal.get().settings;
    const change = (part: Partial<Settings>) =>
      replica.save([{ table: 'settings', put: { ...current(), ...part } }]);
    return {
      change,
      /** The settings as the server has them now, for a change that depends on them. Offline, it waits. */
      pulled: () => loop.nextRun().then(current),
    };
  }, [replica, loop]);
}
