import type { Unsent } from '@burnout/core/store';
import type { SyncStatus as LoopStatus } from '@burnout/core/sync';
import { useMemo } from 'react';
import { useObservable, useUserData } from '../context';
import { useSession } from '../session';

export interface SyncStatus extends Omit<LoopStatus, 'state'> {
  state: LoopStatus['state'] | 'expired' | 'upgradeDue';
  /** The first pull to this device is under way. */
  fetching: boolean;
  syncNow(): void;
}

export function useSyncStatus(): SyncStatus {
  const { loop } = useUserData();
  const status = useObservable(loop.status);
  const session = useSession();
  const here = session.status === 'signedIn' ? session : null;
  const halted = here?.access === 'upgradeDue' ? here.access : here?.expired ? 'expired' : null;
  return useMemo(
    () => ({
      ...status,
      state: halted ?? status.state,
      fetching: !halted && !status.pulledOnce && status.state === 'syncing',
      syncNow: loop.syncNow,
    }),
    [status, halted, loop],
  );
}

/** The changes that the server does not have, each with its reason if it refused them. */
export function useUnsent(): (Unsent & { refused?: string })[] {
  const { replica, loop } = useUserData();
  useObservable(replica.revision);
  useObservable(loop.status);
  return replica.unsentChanges().map((change) => ({ ...change, refused: loop.refusalOf(change.record) }));
}
