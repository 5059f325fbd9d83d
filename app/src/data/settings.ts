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
      /**
       * The settings as the server has them now; offline, it waits. Settings merge as one row, so a change that the
       * app makes by itself must start from these, or it would undo what the person chose on another device.
       */
      pulled: () => loop.nextRun().then(current),
    };
  }, [replica, loop]);
}
