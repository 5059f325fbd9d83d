import { addDays, utcDateAt, type LocalDate } from './local-date';

/** A time of day as `HH:mm`. */
export type ClockTime = string;

/** What the device's clock shows: a date, and minutes since its midnight. */
export interface WallClock {
  date: LocalDate;
  minutes: number;
}

export const MINUTES_A_DAY = 1440;
const MINUTE_MS = 60_000;

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps around midnight in both directions. */
export function clockTimeOf(minutes: number): ClockTime {
  const wrapped = ((minutes % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(wrapped / 60), wrapped % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Minutes since a date's midnight, which may run into another date, as a reading of the clock. */
export function clockAfter(date: LocalDate, minutes: number): WallClock {
  const days = Math.floor(minutes / MINUTES_A_DAY);
  return { date: days ? addDays(date, days) : date, minutes: minutes - days * MINUTES_A_DAY };
}

/** Date's local getters are right on Hermes, where Intl is not always. */
function readingAt(instant: Date): WallClock {
  const midnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return {
    date: utcDateAt(midnight),
    minutes: instant.getHours() * 60 + instant.getMinutes(),
  };
}

/**
 * Reads an instant in the device's zone. When the clocks go back, the reading stands still until they have
 * caught up, so that a day or window which has begun in the repeated hour does not end and begin again.
 */
export function wallClockAt(instant: Date): WallClock {
  const clock = readingAt(instant);
  const wasShownBefore = instant.getTime() - instantOf(clock).getTime() >= MINUTE_MS;
  return wasShownBefore ? wallClockAt(new Date(instant.getTime() - MINUTE_MS)) : clock;
}

/**
 * The first instant at which the device's clock shows this date and time. Minutes past 1,440 run into the next
 * date.
 */
export function instantOf({ date, minutes }: WallClock): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 0, minutes);
}

/** Reads a time as people type it (`7`, `7.30`, `0730`, `9:05 pm`), or gives null. */
export function parseClockTime(typed: string): ClockTime | null {
  const parts = /^(\d{1,2})(?:\s*[:.h]?\s*([0-5]\d)(?::[0-5]\d)?)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/i.exec(
    typed.trim(),
  );
  if (!parts) return null;
  const half = parts[3]?.toLowerCase();
  const hour = Number(parts[1]);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return clockTimeOf(hour24 * 60 + Number(parts[2] ?? 0));
}
