import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { network } from '../../platform/network';
import { answerOf, useApi } from '../api';
import { useAccounts, useObservable } from '../context';
import type { Auth } from './auth';
import type { Session } from './session-store';

export type { Session };

export function useSession(): Session {
  return useObservable(useAccounts().store.session);
}

export function useAuth(): Auth & {
  serverAddress: string;
  canSetServerAddress: boolean;
  /** Reads the session again after `failed`. */
  reload(): Promise<void>;
} {
  const { auth, store } = useAccounts();
  const { address } = useObservable(store.server);
  return useMemo(
    () => ({
      ...auth,
      serverAddress: address,
      canSetServerAddress: !network.addressIsFixed,
      reload: () => store.load(),
    }),
    [auth, store, address],
  );
}

export function useServerConfig() {
  const { store, tokens } = useAccounts();
  const { address } = useObservable(store.server);
  return useQuery({
    queryKey: ['config', address],
    queryFn: () => answerOf(tokens.publicApi().GET('/config')),
  });
}

export const ACCOUNT_QUERY = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({ queryKey: ACCOUNT_QUERY, queryFn: () => answerOf(api.GET('/account')) });
}
