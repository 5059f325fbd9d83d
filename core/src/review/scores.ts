import { mean } from 'es-toolkit/math';
import { between, datesEnding, dayNumber, indexOfDate, type LocalDate } from '../calendar';
import type { Band } from '../journal';
import { bandOf, round, stillCounting, type History } from '../scoring';
import { lengthOf, type Period } from './period';

/** One day of the score chart. */
export interface DayScore {
  localDate: LocalDate;
  /** Null where there is no score to show or carry. */
  value: number | null;
  /** The scored day that the value is held over from, when this day has no check-in. */
  carriedFrom: LocalDate | null;
}

/** Every day of a period, oldest first. The cost does not depend on how long the history is. */
export function dayScores({ rated }: History, period: Period): DayScore[] {
  let next = indexOfDate(rated, period.first);
  return datesEnding(period.last, lengthOf(period)).map((localDate) => {
    if (rated[next]?.localDate === localDate) next++;
    const source = stillCounting(rated[next - 1], dayNumber(localDate));
    if (!source || source.value === null) return { localDate, value: null, carriedFrom: null };
    const carriedFrom = source.localDate === localDate ? null : source.localDate;
    return { localDate, value: source.value, carriedFrom };
  });
}

/** Figures over a period's scored days. Carried days are left out: nobody knows how they went. */
export interface Tally {
  scoredDays: number;
  mean: number | null;
  bandDays: Record<Band, number>;
}

export function tallyOf({ rated }: History, { first, last }: Period): Tally {
  const values = between(rated, first, last).flatMap(({ value }) => value ?? []);
  const bandDays = { low: 0, watch: 0, elevated: 0, high: 0 };
  for (const value of values) bandDays[bandOf(value)]++;
  return { scoredDays: values.length, mean: values.length ? round(mean(values)) : null, bandDays };
}
