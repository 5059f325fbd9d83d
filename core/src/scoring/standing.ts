import { addDays, between, dayNumber, type LocalDate } from '../calendar';
import type { Band, Trend } from '../journal';
import { bandOf } from './bands';
import { round } from './exact';
import { countUpTo, nextAverage, type History, type RatedDay } from './history';
import { TREND_WEEK, trendOf, weekMeans, type WeekMeans } from './trend';

/** The score as it stands on any date, with or without a check-in. */
export interface Standing {
  value: number;
  band: Band;
  /** The scored day that the value comes from. */
  source: RatedDay;
  /** Days since then: above 0, the value is carried. */
  age: number;
  trend: Trend;
  means: WeekMeans | null;
  /** The earlier of the two weeks had no check-in, so its mean is only a carried value. */
  afterGap: boolean;
  /** The one day without which a rising trend would not be rising. */
  oneHardDay: LocalDate | null;
}

/** Null before the first score. */
export function standingOn({ rated }: History, date: LocalDate): Standing | null {
  const last = countUpTo(rated, date) - 1;
  const source = rated[last];
  if (!source || source.value === null) return null;
  const day = dayNumber(date);
  const means = weekMeans(rated, last, day);
  const trend = trendOf(means, source.scoredDays);
  return {
    value: source.value,
    band: bandOf(source.value),
    source,
    age: day - source.dayNumber,
    trend,
    means,
    afterGap: between(rated, addDays(date, 1 - 2 * TREND_WEEK), addDays(date, -TREND_WEEK)).length === 0,
    oneHardDay: trend === 'rising' ? oneHardDay(rated, last, day) : null,
  };
}

/** Replays the fortnight without its worst day (of equals, the latest). */
function oneHardDay(rated: readonly RatedDay[], last: number, day: number): LocalDate | null {
  let first = last;
  while (first > 0 && rated[first - 1]!.dayNumber > day - 2 * TREND_WEEK) first--;
  const fortnight = rated.slice(first, last + 1);
  const worst = fortnight.reduce((a, b) => (b.strain >= a.strain ? b : a));

  const before = rated[first - 1];
  const replayed = before ? [before] : [];
  for (const other of fortnight) {
    if (other === worst) continue;
    const average = nextAverage(replayed[replayed.length - 1]?.average, other.strain);
    replayed.push({ ...other, average, value: other.value === null ? null : round(average) });
  }
  // The count of scored days stays: a real rise over exactly ten days is not one hard day.
  const trend = trendOf(weekMeans(replayed, replayed.length - 1, day), rated[last]!.scoredDays);
  return trend === 'rising' ? null : worst.localDate;
}
