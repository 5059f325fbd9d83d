import { addDays, datesEnding, daysBetween, instantOf, MINUTES_A_DAY, type LocalDate } from '../calendar';
import type { HealthDay } from '../journal';
import { BASELINE_DAYS } from '../scoring';
import type { Span } from './spans';

export const HEALTH_KINDS = ['sleep', 'steps', 'exercise', 'hrv'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

export interface SleepSample extends Span {
  /**
   * A `session` is sleep except where some sample says `awake`; `asleep` is sleep whatever others say.
   * `inBed` counts as a session in a night that has no other sleep.
   */
  state: 'asleep' | 'awake' | 'session' | 'inBed';
}

/** What a health store gave. A kind that was not allowed, or whose read failed, is absent. */
export interface Readings {
  sleep?: readonly SleepSample[];
  /** Totals from the store, which alone can tell a phone's steps from the same steps on a watch. */
  steps?: readonly { localDate: LocalDate; count: number }[];
  exercise?: readonly Span[];
  hrv?: { method: HealthDay['hrvMethod']; samples: readonly { time: number; ms: number }[] };
}

/** Low HRV is judged against these days, so they are read at once. */
export const DAYS_READ_AT_LINKING = BASELINE_DAYS;
/** Watches hand over their data late. */
const DAYS_READ_AGAIN = 3;

/**
 * The dates to summarise, oldest first, given the day of the last complete read. Those from `recent` on may have new
 * records. A day's first read goes further back, to notice what was deleted or corrected.
 */
export function datesToRead(today: LocalDate, lastRead: LocalDate | null) {
  const missed = lastRead === null ? Infinity : Math.max(0, daysBetween(lastRead, today));
  const recentDays = Math.min(missed + DAYS_READ_AGAIN, DAYS_READ_AT_LINKING);
  return {
    dates: datesEnding(today, (missed > 0 ? DAYS_READ_AT_LINKING : recentDays) + 1),
    recent: addDays(today, -recentDays),
  };
}

/**
 * The time to ask a store for. It begins at noon on the day before the first date,
 * because a store matches a night by its start.
 */
export function spanToRead(first: LocalDate, now: number): Span {
  return { start: instantOf({ date: addDays(first, -1), minutes: MINUTES_A_DAY / 2 }).getTime(), end: now };
}

/** Midnight to midnight. Some apps write one record of steps a day, which any other window misses. */
export function calendarDay(date: LocalDate): Span {
  const at = (minutes: number) => instantOf({ date, minutes }).getTime();
  return { start: at(0), end: at(MINUTES_A_DAY) };
}
