import type { SyncStatus as LoopStatus } from '@burnout/core/sync';
import { useMemo } from 'react';
import { useObservable, useUserData } from '../context';
import { useSession } from '../session';

export interface SyncStatus extends Omit<LoopStatus, 'state'> {
  state: LoopStatus['state'] | 'expired';
  syncNow(): void;
}

export function useSyncStatus(): SyncStatus {
  const { loop } = useUserData();
  const status = useObservable(loop.status);
  const session = useSession();
  const expired = session.status === 'signedIn' && session.expired;
  return useMemo(
    () => ({ ...status, state: expired ? 'expired' : status.state, syncNow: loop.syncNow }),
    [status, expired, loop],
  );
}

/** The changes that the server does not have, and a way to give up those that it refused. */
export function useUnsent() {
  const { replica } = useUserData();
  useObservable(replica.revision);
  useObservable(replica.journal);
  return { changes: replica.unsentChanges(), discard: replica.discard };
}
