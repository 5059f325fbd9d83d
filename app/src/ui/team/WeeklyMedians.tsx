import { shortDate } from '@burnout/core/calendar';
import { directionOf, medianNote, weekName, type TeamWeek } from '@burnout/core/teams';
import { useMemo } from 'react';
import { Section, Stack, Text } from '..';
import { BandChart, type ChartPoint } from '../charts';

export function WeeklyMedians({ weeks }: { weeks: readonly TeamWeek[] }) {
  const points = useMemo(
    () =>
      weeks.map((week): ChartPoint => ({
        name: weekName(week),
        tick: shortDate(week.weekStart),
        value: week.medianScore,
        note: medianNote(week),
      })),
    [weeks],
  );
  if (points.every((point) => point.value === null)) return null;
  const { headline, detail } = directionOf(weeks);
  return (
    <Section title="Weekly median score" aside="12 weeks">
      <Stack gap="xs">
        <Text variant="heading">{headline}</Text>
        <Text tone="soft">{detail}</Text>
      </Stack>
      <BandChart label="Weekly median score" points={points} />
    </Section>
  );
}
