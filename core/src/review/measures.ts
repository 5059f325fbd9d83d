import { chunk } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import { between, datesEnding, figure, type LocalDate } from '../calendar';
import { counted, hoursAndMinutes, RATING_NAMES, type Day, type RatingKey } from '../journal';
import { ratingOn, round } from '../scoring';
import { lengthOf, nameOfPeriodBefore, periodBefore, type Period } from './period';

/** Something recorded that can be drawn in place of the score. */
export type Measure = RatingKey | 'sleepMinutes';

export const MEASURE_NAMES: Record<Measure, string> = { ...RATING_NAMES, sleepMinutes: 'Time asleep' };

/** Fewer days than this are no basis for a comparison. */
const DAYS_TO_COMPARE = 3;

/** The values that were recorded. A sleep of 0 is an unworn watch. */
export function valuesOf(days: readonly Day[], measure: Measure): number[] {
  return days.flatMap(
    (day) => (measure === 'sleepMinutes' ? day.health?.sleepMinutes : ratingOn(day, measure)) || [],
  );
}

export function meanOf(values: readonly number[]): number | null {
  return values.length ? mean(values) : null;
}

/** `3.4` or `7 h 10 min` */
export function meanInWords(measure: Measure, value: number): string {
  return measure === 'sleepMinutes' ? hoursAndMinutes(round(value)) : figure(round(value * 10) / 10, 1);
}

/** The days that one point of a chart stands for. */
export interface Stretch {
  first: LocalDate;
  last: LocalDate;
  days: Day[];
}

/**
 * Splits a period into days. A year is split into weeks, counted back from its end, since 365 points are too many
 * to read.
 */
export function stretchesOf(days: readonly Day[], period: Period): Stretch[] {
  const newestFirst = datesEnding(period.last, lengthOf(period)).reverse();
  return chunk(newestFirst, period.span === 'year' ? 7 : 1)
    .map((dates) => {
      const [first, last] = [dates[dates.length - 1]!, dates[0]!];
      return { first, last, days: between(days, first, last) };
    })
    .reverse();
}

export function measureWords(days: readonly Day[], period: Period, measure: Measure, today: LocalDate) {
  const valuesIn = ({ first, last }: Period) => valuesOf(between(days, first, last), measure);
  const values = valuesIn(period);
  const name = MEASURE_NAMES[measure];
  if (values.length === 0) return { headline: `${name}: nothing in these days`, detail: '' };

  const before = periodBefore(period, today);
  const earlier = valuesIn(before);
  const isRating = measure !== 'sleepMinutes';
  const sentences = [
    `From ${counted(values.length, isRating ? 'day' : 'night')}.`,
    earlier.length >= DAYS_TO_COMPARE &&
      `In ${nameOfPeriodBefore(before, earlier.length)} it was ${meanInWords(measure, mean(earlier))}.`,
    isRating && 'Here, higher is better.',
  ];
  return {
    headline: `${name} averaged ${meanInWords(measure, mean(values))}${isRating ? ' of 5' : ''}`,
    detail: sentences.filter(Boolean).join(' '),
  };
}
