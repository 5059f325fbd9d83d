import { useJournalLoad } from '../data/journal';
import { Loading } from '../ui';
import { Background } from './Background';
import { Failure } from './ErrorBoundary';
import { Frame } from './Frame';
import { Navigator } from './Navigator';
import { SIGNED_IN_SCREENS } from './screens';

export function SignedIn() {
  const { status, retry } = useJournalLoad();
  if (status === 'loading') return <Loading text="Opening your journal…" />;
  if (status === 'failed') {
    return (
      <Failure
        title="Your journal could not be opened"
        text="This device's storage did not answer, or holds a journal from a newer version of the app. Nothing has been changed. Restart or update the app, then try again."
        onRetry={retry}
      />
    );
  }
  return (
    <>
      <Navigator screens={SIGNED_IN_SCREENS} home="Today" Frame={Frame} />
      <Background />
    </>
  );
}
