import { useEffect, useRef, useState, type RefObject } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { match } from 'ts-pattern';
import { DataProvider } from '../data/DataProvider';
import { useAuth, useSession } from '../data/session';
import { NoReminders } from '../features/reminders/background';
import { Loading, Themed, Toasts, useTheme } from '../ui';
import { ErrorBoundary, Failure } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { SIGNED_OUT_SCREENS } from './screens';
import { ServerNotice } from './ServerNotice';
import { SignedIn } from './SignedIn';

export function App() {
  return (
    <Themed>
      <Page />
    </Themed>
  );
}

function Page() {
  const theme = useTheme();
  // Kept up here because the provider mounts its children afresh at each sign-in and sign-out.
  const wasSignedIn = useRef(false);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle={theme.statusBar} />
      <View style={{ flex: 1, backgroundColor: theme.paper }}>
        <ErrorBoundary>
          <DataProvider>
            <ServerNotice />
            <BySession wasSignedIn={wasSignedIn} />
          </DataProvider>
        </ErrorBoundary>
        <Toasts />
      </View>
    </SafeAreaProvider>
  );
}

function BySession({ wasSignedIn }: { wasSignedIn: RefObject<boolean> }) {
  const session = useSession();
  const { reload } = useAuth();
  // The browser's address may still be the previous person's screen, so start at home.
  const [fromHome] = useState(wasSignedIn.current);
  useEffect(() => {
    if (session.status === 'signedIn') wasSignedIn.current = true;
  }, [session, wasSignedIn]);

  return match(session)
    .with({ status: 'loading' }, () => <Loading />)
    .with({ status: 'signedIn' }, () => <SignedIn fromHome={fromHome} />)
    .with({ status: 'signedOut' }, () => (
      <>
        <Navigator screens={SIGNED_OUT_SCREENS} home="Welcome" fromHome={fromHome} />
        <NoReminders />
      </>
    ))
    .with({ status: 'failed' }, () => (
      <Failure
        title="This device's storage could not be read"
        text="Nothing has been changed. In a browser, allow this site to store data, then try again."
        onRetry={reload}
      />
    ))
    .exhaustive();
}
