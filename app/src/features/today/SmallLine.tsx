import { addDays, between, dayNumber, shortDate, type LocalDate } from '@burnout/core/calendar';
import { BANDS } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { View } from 'react-native';
import { useHistory } from '../../data/journal';
import { Inline, space, Text, useTheme } from '../../ui';
import { Path, Rect, Svg } from '../../ui/svg';

const DAYS = 28;
const FEWEST_SCORES = 3;

/** The last four weeks of scores, over their bands. The line breaks at a day with no check-in. */
export function SmallLine({ date }: { date: LocalDate }) {
  const theme = useTheme();
  const scored = between(useHistory().rated, addDays(date, 1 - DAYS), date).filter(
    ({ value }) => value !== null,
  );
  if (scored.length < FEWEST_SCORES) return null;
  const first = scored[0]!.dayNumber;
  const length = dayNumber(date) - first + 1;
  const line = scored.map(({ dayNumber: number, value }, at) => {
    const joined = scored[at - 1]?.dayNumber === number - 1;
    return `${joined ? 'L' : 'M'}${number - first + 0.5} ${100 - value!}h0.001`;
  });
  return (
    <View style={{ paddingTop: space.m }}>
      <View
        accessible
        role="img"
        aria-label={`Scores of the last ${length} days: ${scored.map(({ value }) => value).join(', ')}`}
      >
        <Svg width="100%" height={88} viewBox={`0 -3 ${length} 106`} preserveAspectRatio="none">
          {BANDS.map((band) => (
            <Rect
              key={band}
              width={length}
              height={100 - BAND_DETAILS[band].from}
              y={0}
              fill={theme.bandWash[band]}
            />
          ))}
          <Path
            d={line.join('')}
            fill="none"
            stroke={theme.ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <Inline spread aria-hidden>
        <Text variant="small" tone="soft">
          {shortDate(scored[0]!.localDate)}
        </Text>
        <Text variant="small" tone="soft">
          Today
        </Text>
      </Inline>
    </View>
  );
}
