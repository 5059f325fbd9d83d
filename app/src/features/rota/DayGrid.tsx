import {
  currentLocale,
  dayNumber,
  nameOfWeekday,
  weekdayOf,
  type DayKind,
  type LocalDate,
} from '@burnout/core/calendar';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getWeekStartByLocale } from 'weekstart/full';
import { Icon, RADIUS, Text, themedStyles, Touchable } from '../../ui';
import { DAY_KIND_GLYPHS } from '../../ui/day-kind-glyphs';

/** Any larger, and two digits would not fit a seventh of a small phone. */
const LARGEST_TEXT = 1.5;

/** The weekdays in the order of this region's calendars, where 0 is Monday. The library's 0 is Sunday. */
export function weekdaysInOrder(): number[] {
  const first = getWeekStartByLocale(currentLocale()) + 6;
  return range(7).map((column) => (first + column) % 7);
}

export const columnOf = (date: LocalDate) => weekdaysInOrder().indexOf(weekdayOf(dayNumber(date)));

/** Days under their weekdays, the first of them in `firstColumn`. */
export function DayGrid({
  label,
  firstColumn,
  children,
}: {
  label: string;
  firstColumn: number;
  children: ReactElement[];
}) {
  const styles = useStyles();
  const weeks = chunk([...range(firstColumn).map(() => null), ...children], 7);
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdaysInOrder().map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            tone="soft"
            center
            maxFontSizeMultiplier={1.15}
            style={styles.place}
          >
            {nameOfWeekday(weekday).slice(0, 3)}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {range(7).map((column) => (
            <View key={column} style={styles.place}>
              {week[column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayProps {
  /** Without one, the cell is a weekday and not a date. */
  date?: LocalDate;
  kind: DayKind | null;
  spoken: string;
  /** Given, the cell is a checkbox. Otherwise taps step through its kinds. */
  picked?: boolean;
  isToday?: boolean;
  onPress: () => void;
}

export function DayCell({ date, kind, spoken, picked, isToday, onPress }: DayProps) {
  const styles = useStyles();
  const tone = picked ? 'onAccent' : 'ink';
  return (
    <Touchable
      role={picked === undefined ? 'button' : 'checkbox'}
      aria-checked={picked}
      aria-label={spoken}
      repeats={picked === undefined}
      onPress={onPress}
      style={[styles.day, kind && styles[kind], isToday && styles.today, picked && styles.picked]}
    >
      {date && (
        <Text variant="small" tone={tone} maxFontSizeMultiplier={LARGEST_TEXT} style={isToday && styles.bold}>
          {Number(date.slice(8))}
        </Text>
      )}
      <View style={styles.mark}>
        {kind && (
          <Icon glyph={DAY_KIND_GLYPHS[kind]} size={16} tone={kind === 'off' && !picked ? 'soft' : tone} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  place: { flex: 1, minWidth: 0 },
  day: {
    minWidth: 0,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: 'transparent',
  },
  mark: { height: 18 },
  work: { backgroundColor: theme.wash },
  night: { backgroundColor: theme.rule },
  off: {},
  leave: { borderColor: theme.edge, borderStyle: 'dashed' },
  sick: { borderColor: theme.edge, borderStyle: 'dashed' },
  today: { borderColor: theme.accent, borderStyle: 'solid' },
  bold: { fontWeight: '700' },
  picked: { backgroundColor: theme.accent, borderColor: theme.accent },
}));
