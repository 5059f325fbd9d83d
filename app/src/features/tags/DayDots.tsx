import { figure } from '@burnout/core/calendar';
import { round } from '@burnout/core/scoring';
import type { CountedDay } from '@burnout/core/tags';
import { StyleSheet, View } from 'react-native';
import { Inline, space, Stack, Text, useTheme } from '../../ui';

const DOT = 7;
const POINTS_A_PILE = 2.5;
const TALLEST = 56;

/** Each day as a dot along the strain scale, which shows how far the two sides overlap. DayList is its text form. */
export function DayDots({ title, days, mean }: { title: string; days: readonly CountedDay[]; mean: number }) {
  const theme = useTheme();
  const piles = new Map<number, number>();
  const dots = days.map(({ localDate, nextStrain }) => {
    const at = Math.round(nextStrain / POINTS_A_PILE) * POINTS_A_PILE;
    const level = piles.get(at) ?? 0;
    piles.set(at, level + 1);
    return { localDate, at, level };
  });
  const highest = Math.max(...piles.values());
  const step = Math.min(DOT + 1, TALLEST / highest);
  return (
    <Stack gap="xs" style={{ marginBottom: space.s }}>
      <Inline spread wrap>
        <Text>{title}</Text>
        <Text variant="strong">{`Average ${figure(round(mean * 10) / 10)}`}</Text>
      </Inline>
      <View aria-hidden>
        <View style={[styles.plot, { height: highest * step + 2 * DOT, borderColor: theme.edge }]}>
          {dots.map(({ localDate, at, level }) => (
            <View
              key={localDate}
              style={[styles.dot, { left: `${at}%`, bottom: 2 + level * step, backgroundColor: theme.edge }]}
            />
          ))}
          <View style={[styles.mean, { left: `${mean}%`, backgroundColor: theme.ink }]} />
        </View>
        <Inline spread>
          <Text variant="small" tone="soft">
            0, easy
          </Text>
          <Text variant="small" tone="soft">
            100, hard
          </Text>
        </Inline>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { borderBottomWidth: 1, marginHorizontal: DOT / 2 },
  dot: { position: 'absolute', width: DOT, height: DOT, marginLeft: -DOT / 2, borderRadius: DOT / 2 },
  mean: { position: 'absolute', top: 0, bottom: -5, width: 2, marginLeft: -1 },
});
