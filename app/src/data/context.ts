import type { Observable } from '@burnout/core/store';
import { createContext, useContext, useSyncExternalStore } from 'react';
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
