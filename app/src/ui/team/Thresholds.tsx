import { CHECK_INS_FOR_A_SCORE } from '@burnout/core/scoring';
import { CONTRIBUTORS_FOR_A_MEDIAN, CONTRIBUTORS_FOR_SHARES } from '@burnout/core/teams';
import { useState } from 'react';
import { View } from 'react-native';
import { Row, Stack, Text } from '..';

/** A ruled row that unfolds into a few points. */
export function Explanation({ title, points }: { title: string; points: { title: string; how: string }[] }) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Row title={title} expanded={open} onPress={() => setOpen(!open)} />
      {open && (
        <Stack style={{ paddingVertical: 12 }}>
          {points.map((point) => (
            <View key={point.title}>
              <Text variant="strong">{point.title}</Text>
              <Text variant="small" tone="soft">
                {point.how}
              </Text>
            </View>
          ))}
        </Stack>
      )}
    </View>
  );
}

const POINTS = [
  {
    title: 'Each contributor gives one figure a week',
    how: `It is their average score, from 0 to 100. A new member has one after ${CHECK_INS_FOR_A_SCORE} check-ins. A week closes on the next Monday at 16:00 UTC and then never changes.`,
  },
  {
    title: `A median needs ${CONTRIBUTORS_FOR_A_MEDIAN} contributors`,
    how: "With fewer, it would be too close to one person's score. Such a week is a gap in the chart.",
  },
  {
    title: `A week in progress updates ${CONTRIBUTORS_FOR_A_MEDIAN} people at a time`,
    how: `Its median is taken again once ${CONTRIBUTORS_FOR_A_MEDIAN} people have added or changed their figure. Otherwise, comparing two views would show whoever came in between.`,
  },
  {
    title: `Band shares need ${CONTRIBUTORS_FOR_SHARES} contributors, and are blurred`,
    how: "Each band's head count is moved at random, by up to two people in nine weeks of ten. Exact shares would give away the band of anyone who joined or left.",
  },
  {
    title: 'Small teams are pooled',
    how: `Teams with fewer than ${CONTRIBUTORS_FOR_A_MEDIAN} contributors are counted together with members of no team. If that pool is itself too small, the smallest other team joins it.`,
  },
];

export function Thresholds() {
  return <Explanation title="What is withheld, and why" points={POINTS} />;
}
