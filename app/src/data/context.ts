import type { Observable } from '@burnout/core/store';
import { isEqual } from 'es-toolkit/predicate';
import { createContext, useContext, useRef, useSyncExternalStore } from 'react';
import type { Auth } from './session/auth';
import type { SessionStore } from './session/session-store';
import type { Tokens } from './session/tokens';
import type { UserData } from './user-data';

export interface Accounts {
  store: SessionStore;
  tokens: Tokens;
  auth: Auth;
}

export const AccountsContext = createContext<Accounts | null>(null);
export const UserDataContext = createContext<UserData | null>(null);

export function useAccounts(): Accounts {
  const accounts = useContext(AccountsContext);
  if (!accounts) throw new Error('This hook needs a DataProvider.');
  return accounts;
}

export function useUserData(): UserData {
  const data = useContext(UserDataContext);
  if (!data) throw new Error('This hook needs a signed-in person.');
  return data;
}

export function useObservable<T extends object>(observable: Observable<T>): T {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Follows a value that is worked out from a store. It keeps its identity while it stays equal. */
export function usePicked<T>(subscribe: (onChange: () => void) => () => void, pick: () => T): T {
  const last = useRef<T>(undefined);
  return useSyncExternalStore(subscribe, () => {
    const picked = pick();
    if (!isEqual(last.current, picked)) last.current = picked;
    return last.current as T;
  });
}
