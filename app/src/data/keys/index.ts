import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccounts, useUserData } from '../context';
import { useSession } from '../session';
import { action, downloaded } from '../session/action';
import type { KeyActions } from './key-actions';

export type { Unlock, WayIn } from './account-keys';

const STATUS = ['keys'];
const HOUR_MS = 3_600_000;

/** Runs something on the account's keys: `withKeys((keys) => keys.unlock(typed))`. It rejects with an `ApiError`. */
export function useKeys() {
  const { store } = useAccounts();
  const data = useUserData();
  return useCallback(
    <T>(run: (keys: KeyActions) => Promise<T>): Promise<T> =>
      action(async () => run((await downloaded(import('./key-actions'))).createKeyActions(store, data)))(),
    [store, data],
  );
}

/** The signed-in person, while this device can reach their keys. */
export function useOpenSession() {
  const session = useSession();
  return session.status === 'signedIn' && session.journalKey && !session.expired ? session : null;
}

/** Whether a recovery key is saved, and the journals that are locked. */
export function useKeyStatus() {
  const withKeys = useKeys();
  const session = useOpenSession();
  const { data, error, refetch } = useQuery({
    queryKey: [...STATUS, session?.journalId, session?.passwordAskedAt],
    queryFn: () => withKeys((keys) => keys.status()),
    enabled: !!session,
    staleTime: HOUR_MS,
  });
  return { status: data, error, refresh: refetch };
}

/**
 * Merges in the other journals that a sign-in or an unlock has opened. It retries until done, whichever screen is
 * open.
 */
export function useMerging(): 'none' | 'running' | 'waiting' {
  const withKeys = useKeys();
  const { queryClient } = useUserData();
  const session = useOpenSession();
  const due = !!session?.merging;
  const { failureCount } = useQuery({
    queryKey: ['merge', session?.journalId],
    queryFn: () => withKeys((keys) => keys.merge()).then(() => null),
    enabled: due,
    retry: true,
    retryDelay: (failures) => Math.min(1000 * 2 ** failures, HOUR_MS),
    // Another merge may fall due just as one ends.
    refetchInterval: 5000,
  });
  useEffect(() => {
    if (due) return () => void queryClient.invalidateQueries({ queryKey: STATUS });
  }, [due, queryClient]);
  return !due ? 'none' : failureCount > 0 ? 'waiting' : 'running';
}
