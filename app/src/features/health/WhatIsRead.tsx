import { HEALTH_KINDS, type HealthKind } from '@burnout/core/health';
import { EXERCISE_MINUTES, SHORT_SLEEP_MINUTES } from '@burnout/core/scoring';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import { Row, Section, Stack, Text } from '../../ui';

const KINDS = {
  sleep: { icon: Moon, title: 'Sleep', detail: `Under ${SHORT_SLEEP_MINUTES / 60} hours adds strain` },
  steps: { icon: Footprints, title: 'Steps', detail: 'Shown, but worth no points' },
  exercise: { icon: Bike, title: 'Exercise', detail: `${EXERCISE_MINUTES} minutes or more eases strain` },
  hrv: { icon: HeartPulse, title: 'Heart rate variability', detail: 'Well below your usual adds strain' },
};

/** With `allowed`, it marks the kinds that this phone is not getting. */
export function WhatIsRead({ allowed }: { allowed?: HealthKind[] }) {
  return (
    <Stack>
      <Section title="What is read" rows>
        {HEALTH_KINDS.map((kind) => (
          <Row
            key={kind}
            {...KINDS[kind]}
            value={allowed && !allowed.includes(kind) ? 'Not shared' : undefined}
          />
        ))}
      </Section>
      <HowItIsUsed />
    </Stack>
  );
}

export function HowItIsUsed() {
  return (
    <Text variant="small" tone="soft">
      Read only, and used only for your score and insights. One summary a day is saved to your account. It is
      never shown to an employer, used for advertising or sold.
    </Text>
  );
}
