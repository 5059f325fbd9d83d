import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { crossTab } from '../platform/cross-tab';
import { network } from '../platform/network';
import { AccountsContext, useAccounts, useObservable, UserDataContext, type Accounts } from './context';
import { startSync } from './keys/start-sync';
import { createQueryClient } from './query-cache';
import { createAuth } from './session/auth';
import { SESSION_TOPIC, SessionStore, type Session } from './session/session-store';
import { Tokens } from './session/tokens';
import { createUserData } from './user-data';
import { onWaking } from './wakings';

function createAccounts(): Accounts {
  const store = new SessionStore();
  const tokens = new Tokens(store);
  return { store, tokens, auth: createAuth(store, tokens) };
}

/** Tells React Query of focus and connection changes, which it cannot detect on a phone. */
function informQueries(): () => void {
  const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const stopNetwork = network.onChange((connected) => onlineManager.setOnline(connected));
  return () => {
    focus.remove();
    stopNetwork();
  };
}

/** Its children are mounted afresh for each person, so that no state passes from one to the next. */
export function DataProvider({ children }: { children: ReactNode }) {
  const [accounts] = useState(createAccounts);
  const [signedOutQueries] = useState(createQueryClient);
  const session = useObservable(accounts.store.session);
  const { address } = useObservable(accounts.store.server);

  useEffect(() => {
    const load = () => void accounts.store.load().then(() => accounts.tokens.tidyUp());
    load();
    const stops = [crossTab.listen(SESSION_TOPIC, load), onWaking(load), informQueries()];
    return () => stops.forEach((stop) => stop());
  }, [accounts]);

  return (
    <AccountsContext value={accounts}>
      {session.status === 'signedIn' ? (
        <SignedIn key={`${session.signInId} ${address}`} session={session}>
          {children}
        </SignedIn>
      ) : (
        <QueryClientProvider client={signedOutQueries}>{children}</QueryClientProvider>
      )}
    </AccountsContext>
  );
}

function SignedIn({ session, children }: { session: Session & { status: 'signedIn' }; children: ReactNode }) {
  const { userId, expired, journalKey, rowsMac } = session;
  const { tokens } = useAccounts();
  const [data] = useState(() => createUserData(userId, tokens.apiFor(userId)));

  useEffect(() => data.open(), [data]);
  useEffect(() => {
    if (expired) {
      // The session may only have seemed to end, through a restored server or a locked keychain, so it is tried
      // again.
      const ask = () => void data.api.GET('/account').catch(() => undefined);
      ask();
      return onWaking(ask);
    }
    // After signing in again, what failed meanwhile is fetched.
    void data.queryClient.refetchQueries({ predicate: (query) => query.state.status === 'error' });
    return journalKey ? startSync(data, journalKey, rowsMac) : undefined;
  }, [data, expired, journalKey, rowsMac]);

  return (
    <UserDataContext value={data}>
      <PersistQueryClientProvider client={data.queryClient} persistOptions={data.persistence}>
        {children}
      </PersistQueryClientProvider>
    </UserDataContext>
  );
}
