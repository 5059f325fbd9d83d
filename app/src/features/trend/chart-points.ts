import {
  daysBetween,
  fullDate,
  longDate,
  shortDate,
  weekdayName,
  type LocalDate,
} from '@burnout/core/calendar';
import { type DayScore, type Period } from '@burnout/core/review';
import type { ChartPoint } from '../../ui/charts';

export interface PageProps {
  period: Period;
  today: LocalDate;
  picked: LocalDate;
  onPick: (date: LocalDate) => void;
}

/** What the line and the year are both drawn from. */
export interface PictureProps extends PageProps {
  scores: DayScore[];
}

export function pointOf(
  { localDate, value, carriedFrom }: DayScore,
  today: LocalDate,
  byWeekday = false,
): ChartPoint {
  const since =
    carriedFrom && (daysBetween(carriedFrom, localDate) < 365 ? shortDate : fullDate)(carriedFrom);
  return {
    name: longDate(localDate, today),
    tick: byWeekday ? weekdayName(localDate).slice(0, 3) : shortDate(localDate),
    value,
    carried: !!since,
    note: value === null ? 'No score' : since ? `Carried over from ${since}` : undefined,
  };
}
