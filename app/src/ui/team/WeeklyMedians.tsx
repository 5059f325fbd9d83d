import { shortDate } from '@burnout/core/calendar';
import {
  actionsIn,
  directionOf,
  medianNote,
  RECENT_WEEKS,
  weekName,
  type Action,
  type GroupWeek,
} from '@burnout/core/teams';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Section, Segmented, Stack, Text, textWidth } from '..';
import { BandChart, type ChartPoint } from '../charts';

export interface Period {
  all: boolean;
  setAll: (all: boolean) => void;
}

const PERIODS = [
  { value: false, label: `${RECENT_WEEKS} weeks` },
  { value: true, label: 'All weeks' },
];

interface Props {
  weeks: readonly GroupWeek[];
  actions: readonly Action[];
  period: Period;
}

export function WeeklyMedians({ weeks, actions, period }: Props) {
  const points = useMemo(
    () =>
      weeks.map((week): ChartPoint => {
        const done = actionsIn(actions, week).map(({ text }) => `Action: ${text}`);
        return {
          name: weekName(week),
          tick: shortDate(week.weekStart),
          value: week.medianScore,
          marked: done.length > 0,
          note: [medianNote(week), ...done].join('. '),
        };
      }),
    [weeks, actions],
  );
  const [pickedName, setPickedName] = useState<string | null>(null);
  const picked = points.findIndex(({ name }) => name === pickedName);
  // Early in each week the newest point is withheld, and the one before it says more.
  const latest = points.map((point) => point.value !== null).lastIndexOf(true);
  // Only the server knows whether there are weeks before these.
  const mayHaveMore = period.all || weeks.length >= RECENT_WEEKS - 1;
  if (latest < 0 && !mayHaveMore) return null;
  const { headline, detail } = directionOf(weeks);
  return (
    <Section title="Weekly median score" aside="Higher is more strain">
      <Inline wrap spread gap="m">
        <Stack gap="xs" style={styles.reading}>
          <Text variant="heading">{headline}</Text>
          <Text tone="soft">{detail}</Text>
        </Stack>
        {mayHaveMore && (
          <Stack style={{ minWidth: 200 }}>
            <Segmented label="Period" options={PERIODS} value={period.all} onChange={period.setAll} />
          </Stack>
        )}
      </Inline>
      {latest >= 0 && (
        <BandChart
          label="Weekly median score"
          points={points}
          markName={points.some(({ marked }) => marked) ? 'Action' : undefined}
          picked={picked >= 0 ? picked : latest}
          onPick={(at) => setPickedName(points[at]!.name)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ reading: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(320) } });
