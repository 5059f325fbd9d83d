import type { Unsent } from '@burnout/core/store';
import type { SyncStatus as LoopStatus } from '@burnout/core/sync';
import { useObservable, usePicked, useUserData } from '../context';
import { useSession } from '../session';

export interface SyncStatus extends Omit<LoopStatus, 'state'> {
  state: LoopStatus['state'] | 'expired' | 'upgradeDue';
  syncNow(): void;
}

/** Why the session cannot sync, if it cannot. */
function useHalt() {
  const session = useSession();
  if (session.status !== 'signedIn') return null;
  return session.access === 'upgradeDue' ? session.access : session.expired ? 'expired' : null;
}

export function useSyncStatus(): SyncStatus {
  const { loop } = useUserData();
  const status = useObservable(loop.status);
  return { ...status, state: useHalt() ?? status.state, syncNow: loop.syncNow };
}

/** How far this device is with fetching the history. Once it has, no save or sync draws the caller again. */
export function useFirstPull(): { pulledOnce: boolean; fetching: boolean; received: number } {
  const { status } = useUserData().loop;
  const halted = useHalt();
  return usePicked(status.subscribe, () => {
    const { pulledOnce, state, received } = status.get();
    const fetching = !halted && !pulledOnce && state === 'syncing';
    return { pulledOnce, fetching, received: fetching ? received : 0 };
  });
}

/** The changes that the server does not have, each with its reason if it refused them. */
export function useUnsent(): (Unsent & { refused?: string })[] {
  const { replica, loop } = useUserData();
  useObservable(replica.revision);
  useObservable(loop.status);
  return replica.unsentChanges().map((change) => ({ ...change, refused: loop.refusalOf(change.record) }));
}
