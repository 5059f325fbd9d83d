import { shortDate } from '@burnout/core/calendar';
import { directionOf, medianNote, weekName, type TeamWeek } from '@burnout/core/teams';
import { useMemo, useState } from 'react';
import { Section, Stack, Text } from '..';
import { BandChart, type ChartPoint } from '../charts';

const EARLIER_WEEKS = 12;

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
  const [picked, setPicked] = useState<number | null>(null);
  // Early in each week the newest point is withheld, and the one before it says more.
  const latest = points.map((point) => point.value !== null).lastIndexOf(true);
  if (latest < 0) return null;
  const { headline, detail } = directionOf(weeks);
  return (
    <Section
      title="Weekly median score"
      aside={
        weeks.length > EARLIER_WEEKS ? `${EARLIER_WEEKS} weeks and this one` : `Since ${points[0]!.tick}`
      }
    >
      <Stack gap="xs">
        <Text variant="heading">{headline}</Text>
        <Text tone="soft">{`${detail} Scores run from 0 to 100, and higher means more strain.`}</Text>
      </Stack>
      <BandChart label="Weekly median score" points={points} picked={picked ?? latest} onPick={setPicked} />
    </Section>
  );
}
