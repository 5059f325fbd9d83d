import { useHealthAvailability } from '../data/phone/health';
import { HealthStep } from '../features/health/HealthStep';
import { Onboarding } from '../features/onboarding/Onboarding';
import { JoinStep } from '../features/organisation/JoinStep';
import { RemindersStep } from '../features/reminders/RemindersStep';
import { Loading } from '../ui';

/** Onboarding, with the steps that this device can offer. */
export function FirstSteps() {
  const health = useHealthAvailability();
  if (!health) return <Loading />;
  return (
    <Onboarding
      steps={[
        { title: 'Set your reminders', Step: RemindersStep },
        ...(health === 'absent' ? [] : [{ title: 'Link health data', Step: HealthStep }]),
        { title: 'Join your organisation', Step: JoinStep },
      ]}
    />
  );
}
