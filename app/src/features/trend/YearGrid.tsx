import { daysBetween, formatDate, isAway, type DayKinds, type LocalDate } from '@burnout/core/calendar';
import { markAt, SHADE_OPACITY } from '@burnout/core/charts';
import { BANDS } from '@burnout/core/journal';
import { lengthOf, type DayScore, type Period } from '@burnout/core/review';
import { bandOf } from '@burnout/core/scoring';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui';
import { axisWord, Picker, spokenPoint, useWidth, type ChartPoint } from '../../ui/charts';

interface Props {
  label: string;
  months: Period[];
  scores: DayScore[];
  marked?: ReadonlySet<LocalDate>;
  kinds: DayKinds;
  picked: number;
  point: ChartPoint;
  onPick: (index: number) => void;
}

const COLUMNS = 31;
const ROW = 30;
const MARK = 6;
const BAR_STEP = 5.5;
const GUTTER = 32;
const NUMBERED_DAYS = [1, 8, 15, 22, 29];

/** A row a month and a bar a day, whose height and colour are its band. A day with no check-in is a dash. */
export function YearGrid({ label, months, scores, marked, kinds, picked, point, onPick }: Props) {
  const theme = useTheme();
  const [width, measured] = useWidth();
  const cell = width / COLUMNS;
  const rows = useMemo(
    () =>
      months.map((month) => ({
        month,
        start: daysBetween(months[0]!.first, month.first),
        length: lengthOf(month),
      })),
    [months],
  );

  // A path for each kind of mark, since 365 elements would be slow to draw.
  const paths = useMemo(() => {
    const drawn = {
      low: '',
      watch: '',
      elevated: '',
      high: '',
      carried: '',
      rules: '',
      marks: '',
      shade: '',
    };
    rows.forEach(({ start, length }, row) => {
      const base = (row + 1) * ROW - MARK - 1;
      drawn.rules += `M0 ${base + 0.5}h${length * cell}`;
      scores.slice(start, start + length).forEach(({ localDate, value, carriedFrom }, column) => {
        const middle = (column + 0.5) * cell;
        if (marked?.has(localDate)) drawn.marks += markAt(middle, base + MARK + 1, MARK);
        if (isAway(kinds, localDate))
          drawn.shade += `M${column * cell} ${base}h${cell}v${-BANDS.length * BAR_STEP}h${-cell}z`;
        if (value === null) return;
        const band = bandOf(value);
        if (carriedFrom) drawn.carried += `M${middle - 1} ${base - 3}h2`;
        else drawn[band] += `M${middle} ${base}v${-(BANDS.indexOf(band) + 1) * BAR_STEP}`;
      });
    });
    return drawn;
  }, [rows, scores, marked, kinds, cell]);

  const row = rows.filter(({ start }) => start <= picked).length - 1;
  const column = picked - rows[row]!.start;
  const indexAt = (atRow: number, atColumn: number) => {
    const { start, length } = rows[Math.min(rows.length - 1, Math.max(0, atRow))]!;
    return start + Math.min(length - 1, Math.max(0, atColumn));
  };
  return (
    <View {...measured} style={[styles.grid, { height: rows.length * ROW }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {rows.map(({ month }, at) => (
          <Text
            key={at}
            allowFontScaling={false}
            style={[axisWord, styles.month, { top: at * ROW + 12, color: theme.soft }]}
          >
            {formatDate(month.first, 'shortMonth')}
          </Text>
        ))}
        {NUMBERED_DAYS.map((day) => (
          <Text
            key={day}
            allowFontScaling={false}
            style={[axisWord, styles.day, { left: (day - 0.5) * cell - 10, color: theme.soft }]}
          >
            {day}
          </Text>
        ))}
        <Svg width={width} height={rows.length * ROW}>
          <Path d={paths.shade} fill={theme.ink} opacity={SHADE_OPACITY} />
          <Path d={paths.rules} stroke={theme.rule} />
          <Path d={paths.carried} stroke={theme.ink} strokeWidth={1.5} />
          {BANDS.map((band) => (
            <Path key={band} d={paths[band]} stroke={theme.band[band]} strokeWidth={cell * 0.7} />
          ))}
          <Path d={paths.marks} fill={theme.accent} />
        </Svg>
        <View
          style={[
            styles.cursor,
            { left: column * cell - 2, top: row * ROW, width: cell + 4, borderColor: theme.ink },
          ]}
        />
      </View>
      <Picker
        label={label}
        count={scores.length}
        picked={picked}
        spoken={spokenPoint(point)}
        keySteps={{
          ArrowUp: indexAt(row - 1, column) - picked,
          ArrowDown: indexAt(row + 1, column) - picked,
        }}
        indexAt={(x, y) => indexAt(Math.floor(y / ROW), Math.floor(x / cell))}
        onPick={onPick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginLeft: GUTTER, marginBottom: 20 },
  month: { left: -GUTTER, textAlign: 'left' },
  day: { bottom: -20, width: 20 },
  cursor: { position: 'absolute', height: ROW + 2, borderWidth: 1.5, borderRadius: 3 },
});
