import { dayNumber, daysBetween, weekdayOf, type LocalDate } from './local-date';
import { DEFAULT_DAY_START } from './slots';
import type { ClockTime } from './wall-clock';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export function weekdayName(date: LocalDate): string {
  return WEEKDAY_NAMES[weekdayOf(dayNumber(date))]!;
}

export function monthName(date: LocalDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1]!;
}

/** `4 Mar` */
export function shortDate(date: LocalDate): string {
  return `${Number(date.slice(8))} ${monthName(date).slice(0, 3)}`;
}

/** `4 March 2026` */
export function fullDate(date: LocalDate): string {
  return `${Number(date.slice(8))} ${monthName(date)} ${date.slice(0, 4)}`;
}

/** `4 March`, with the year when that is not today's. */
export function dateInWords(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? fullDate(date).slice(0, -5) : fullDate(date);
}

/** The same after its weekday: `Wednesday 4 March`. */
export function longDate(date: LocalDate, today: LocalDate): string {
  return `${weekdayName(date)} ${dateInWords(date, today)}`;
}

/** As `longDate`, and `Wednesday 4 March, from 15:00` for a shift worker, whose clock may by now show Thursday. */
export function dayName(date: LocalDate, today: LocalDate, dayStart: ClockTime): string {
  return longDate(date, today) + (dayStart === DEFAULT_DAY_START ? '' : `, from ${dayStart}`);
}

/**
 * `Yesterday`, `Today` or `Tomorrow` where that can mean only one day, and otherwise the weekday. After midnight
 * the calendar is a day ahead of the journal, and to someone coming off a night shift "yesterday" is not over.
 */
export function nearDayName(
  date: LocalDate,
  today: LocalDate,
  calendarDate: LocalDate,
  dayStart: ClockTime,
): string {
  if (date === today) return 'Today';
  const plain = calendarDate === today && dayStart === DEFAULT_DAY_START;
  const offset = daysBetween(today, date);
  if (!plain || Math.abs(offset) > 1) return weekdayName(date);
  return offset < 0 ? 'Yesterday' : 'Tomorrow';
}

/** `today`, `yesterday` or `12 days ago`. */
export function daysAgo(date: LocalDate, today: LocalDate): string {
  const age = daysBetween(date, today);
  if (age <= 0) return 'today';
  return age === 1 ? 'yesterday' : `${age} days ago`;
}
