import { dayNumber, indexOfDate, type LocalDate } from '../calendar';
import { hasCheckIn, type Day, type Factor, type Score, type Trend } from '../journal';
import { bandOf } from './bands';
import { BASELINE_DAYS, Baseline, ratingsOf } from './baseline';
import { round } from './exact';
import { strainOf } from './strain';
import { trendOf, weekMeans } from './trend';

/** The share of a day's strain that reaches the score. */
export const ALPHA = 0.3;
export const CHECK_INS_FOR_A_SCORE = 3;
/** After this many days in a row with no check-in, scoring starts afresh. */
export const FRESH_START_DAYS = 28;

/** A day with a check-in. It is a scored day when it has a value. */
export interface RatedDay {
  localDate: LocalDate;
  dayNumber: number;
  strain: number;
  factors: Factor[];
  /** The running average, unrounded. */
  average: number;
  value: number | null;
  trend: Trend;
  /** Totals since scoring last started, this day included. */
  checkIns: number;
  scoredDays: number;
}

export interface History {
  /** What it was derived from. */
  days: readonly Day[];
  /** Oldest first. */
  rated: readonly RatedDay[];
}

/** `earlier`, unless the gap up to day `number` is long enough for scoring to start afresh. */
export function stillCounting(earlier: RatedDay | undefined, number: number): RatedDay | undefined {
  return earlier && number - earlier.dayNumber <= FRESH_START_DAYS ? earlier : undefined;
}

export function nextAverage(average: number | undefined, strain: number): number {
  return average === undefined ? strain : average + ALPHA * (strain - average);
}

/**
 * Derives every strain and score from the entries. Given the previous result, it works only from the
 * first day that changed, so a save costs the same however long the history is.
 */
export function historyOf(days: readonly Day[], previous?: History): History {
  if (previous?.days === days) return previous;
  let same = 0;
  while (same < days.length && days[same] === previous?.days[same]) same++;

  const rated = previous && same > 0 ? ratedUpTo(previous.rated, days[same - 1]!.localDate) : [];
  const baseline = new Baseline();
  for (let at = Math.max(0, same - BASELINE_DAYS); at < days.length; at++) {
    const day = days[at]!;
    const number = dayNumber(day.localDate);
    baseline.moveTo(number);
    const ratings = ratingsOf(day);
    if (at >= same && hasCheckIn(day)) rate(rated, day, number, strainOf(ratings, day.health, baseline));
    baseline.add({ number, ratings, health: day.health });
  }
  return { days, rated };
}

/** How many of the rated days fall on or before a date. */
export function countUpTo(rated: readonly RatedDay[], date: LocalDate): number {
  const at = indexOfDate(rated, date);
  return rated[at]?.localDate === date ? at + 1 : at;
}

/** The rated day that a date's score, or its progress towards one, comes from. */
export function latestRatedOn({ rated }: History, date: LocalDate): RatedDay | undefined {
  return stillCounting(rated[countUpTo(rated, date) - 1], dayNumber(date));
}

/** The newest Score up to a date, even from before a fresh start. */
export function lastScoreBy({ rated }: History, date: LocalDate): Score | null {
  let at = countUpTo(rated, date) - 1;
  while (rated[at]?.value === null) at--;
  return at < 0 ? null : scoreOf(rated[at]!);
}

/** The rated days just before this one that came too early to have a score, oldest first. */
export function unscoredBefore(history: History, day: RatedDay): RatedDay[] {
  const before = stillCounting(history.rated[indexOfDate(history.rated, day.localDate) - 1], day.dayNumber);
  return before?.value === null ? [...unscoredBefore(history, before), before] : [];
}

function ratedUpTo(rated: readonly RatedDay[], date: LocalDate): RatedDay[] {
  return rated.slice(0, countUpTo(rated, date));
}

function rate(
  rated: RatedDay[],
  day: Day,
  number: number,
  { strain, factors }: Pick<RatedDay, 'strain' | 'factors'>,
): void {
  const before = stillCounting(rated[rated.length - 1], number);
  const average = nextAverage(before?.average, strain);
  const checkIns = (before?.checkIns ?? 0) + (day.morning ? 1 : 0) + (day.evening ? 1 : 0);
  const value = checkIns >= CHECK_INS_FOR_A_SCORE ? round(average) : null;
  const scoredDays = (before?.scoredDays ?? 0) + (value === null ? 0 : 1);
  const next: RatedDay = {
    localDate: day.localDate,
    dayNumber: number,
    strain,
    factors,
    average,
    value,
    trend: 'unknown',
    checkIns,
    scoredDays,
  };
  rated.push(next);
  next.trend = trendOf(weekMeans(rated, rated.length - 1, number), scoredDays);
}

/** The Score row of a scored day. */
export function scoreOf({ localDate, value, trend, factors }: RatedDay): Score | null {
  return value === null ? null : { localDate, value, band: bandOf(value), trend, factors };
}

export function scoresOf(history: History): Score[] {
  return history.rated.map(scoreOf).filter((score) => score !== null);
}
