import { addDays, between, dayNumber, type LocalDate } from '../calendar';
import type { Band, Trend } from '../journal';
import { bandOf } from './bands';
import { atLeast, round } from './exact';
import { countUpTo, nextAverage, stillCounting, type History, type RatedDay } from './history';
import { TREND_WEEK, trendOf, weekMeans, type WeekMeans } from './trend';

/** A value carried for this many days says nothing about the present. */
export const OLD_SCORE_DAYS = 7;
/** How far one hard day stands above every other day of its fortnight. */
const HARD_DAY_POINTS = 20;

/** The score as it stands on any date, with or without a check-in. */
export interface Standing {
  value: number;
  band: Band;
  /** The scored day that the value comes from. */
  source: RatedDay;
  /** Days since then: above 0, the value is carried. */
  age: number;
  old: boolean;
  trend: Trend;
  means: WeekMeans | null;
  /** The earlier of the two weeks had no check-in, so its mean is only a carried value. */
  afterGap: boolean;
  /** The day that alone explains a rising trend. Never in the high band, where a rise is not to be waved away. */
  oneHardDay: LocalDate | null;
}

/** Null before the first score, and from a fresh start until the next. */
export function standingOn({ rated }: History, date: LocalDate): Standing | null {
  const last = countUpTo(rated, date) - 1;
  const day = dayNumber(date);
  const source = stillCounting(rated[last], day);
  if (!source || source.value === null) return null;
  const band = bandOf(source.value);
  const age = day - source.dayNumber;
  const means = weekMeans(rated, last, day);
  const trend = trendOf(means, source.scoredDays);
  return {
    value: source.value,
    band,
    source,
    age,
    old: age >= OLD_SCORE_DAYS,
    trend,
    means,
    afterGap: between(rated, addDays(date, 1 - 2 * TREND_WEEK), addDays(date, -TREND_WEEK)).length === 0,
    oneHardDay: trend === 'rising' && band !== 'high' ? oneHardDay(rated, last, day) : null,
  };
}

/** The fortnight's worst day, if it stands out and the trend, replayed without it, is not rising. */
function oneHardDay(rated: readonly RatedDay[], last: number, day: number): LocalDate | null {
  let first = last;
  while (first > 0 && rated[first - 1]!.dayNumber > day - 2 * TREND_WEEK) first--;
  const fortnight = rated.slice(first, last + 1);
  const worst = fortnight.reduce((a, b) => (b.strain >= a.strain ? b : a));
  const others = fortnight.filter((other) => other !== worst);
  if (!others.every(({ strain }) => atLeast(worst.strain - strain, HARD_DAY_POINTS))) return null;

  const before = stillCounting(rated[first - 1], fortnight[0]!.dayNumber);
  const replayed = before ? [before] : [];
  for (const other of others) {
    const average = nextAverage(replayed[replayed.length - 1]?.average, other.strain);
    replayed.push({ ...other, average, value: other.value === null ? null : round(average) });
  }
  // The count of scored days stays: a real rise over exactly ten days is not one hard day.
  const trend = trendOf(weekMeans(replayed, replayed.length - 1, day), rated[last]!.scoredDays);
  return trend === 'rising' ? null : worst.localDate;
}
