import { useJournalLoad } from '../data/journal';
import { useSession } from '../data/session';
import { LockGate } from '../features/lock/LockGate';
import { useOnboardingStage } from '../features/onboarding/stage';
import { ReminderTaps } from '../features/reminders/background';
import { SupportPage } from '../features/support/Support';
import { Loading } from '../ui';
import { Background } from './Background';
import { deferred } from './deferred';
import { Failure } from './ErrorBoundary';
import { Frame } from './Frame';
import { navigation } from './navigation';
import { Navigator } from './Navigator';
import { OrganisationNotices } from './OrganisationWork';
import { ONBOARDING_SCREENS, SIGNED_IN_SCREENS } from './screens';

const RecoveryKeyStep = deferred(
  async () => (await import('../features/account/RecoveryKey')).RecoveryKeyPage,
);

export function SignedIn({ fromHome }: { fromHome: boolean }) {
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
      <LockGate Support={SupportPage}>
        <ByStage fromHome={fromHome} />
      </LockGate>
      <Background />
    </>
  );
}

function ByStage({ fromHome }: { fromHome: boolean }) {
  const stage = useOnboardingStage();
  const session = useSession();
  if (stage === 'unknown') return <Loading text="Opening your journal…" />;
  if (session.status === 'signedIn' && session.offerRecoveryKey) return <RecoveryKeyStep />;
  if (stage === 'due') return <Navigator screens={ONBOARDING_SCREENS} home="Onboarding" />;
  return (
    <>
      <Navigator screens={SIGNED_IN_SCREENS} home="Today" fromHome={fromHome} Frame={Frame} />
      <ReminderTaps open={(slot) => navigation.navigate('CheckIn', slot)} />
      <OrganisationNotices />
    </>
  );
}
