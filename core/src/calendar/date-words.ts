import { kindOf } from './day-kinds';
import { formatDate, isMonthFirst, timeInWords } from './formats';
import { daysBetween, fromDayNumber, type LocalDate } from './local-date';
import { DEFAULT_DAY_START, startOf, type Schedule, type Window } from './slots';
import { clockTimeOf, wallClockAt, type ClockTime } from './wall-clock';

// The examples are for a locale that puts the day first and has a 24-hour clock.

const A_MONDAY = 4;

export const weekdayName = (date: LocalDate): string => formatDate(date, 'weekday');

/** 0 is Monday, as in `weekdayOf`. */
export const nameOfWeekday = (weekday: number): string => weekdayName(fromDayNumber(A_MONDAY + weekday));

/** `4 Mar` */
export const shortDate = (date: LocalDate): string => formatDate(date, 'shortDayMonth');

/** `4 March 2026` */
export const fullDate = (date: LocalDate): string => formatDate(date, 'full');

/** `4 March`, with the year when that is not today's. */
export function dateInWords(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full');
}

/** `9 February to 13 February`. A year that is not today's is named, and only once if both dates share it. */
export function spanInWords(first: LocalDate, last: LocalDate, today: LocalDate): string {
  const end = dateInWords(last, today);
  return first === last ? end : `${dateInWords(first, last)} to ${end}`;
}

/** `Wednesday 4 March 2026`. Joined here, since engines differ on the comma after the weekday. */
export function withWeekday(date: LocalDate, words: string = fullDate(date)): string {
  return `${weekdayName(date)}${isMonthFirst() ? ',' : ''} ${words}`;
}

/** `Wednesday 4 March`, with the year when that is not today's. */
export function longDate(date: LocalDate, today: LocalDate): string {
  return withWeekday(date, dateInWords(date, today));
}

/** `4 March 2026 at 15:00`, in the device's zone. */
export function instantInWords(instant: number): string {
  const { date, minutes } = wallClockAt(new Date(instant));
  return `${fullDate(date)} at ${timeInWords(clockTimeOf(minutes))}`;
}

/** `04:00 to 15:59` */
export function windowInWords({ opens, closes }: Window): string {
  return `${timeInWords(opens)} to ${timeInWords(closes)}`;
}

/** As `longDate`, adding `, night shift` or `, from 15:00` where a shift worker's day and the calendar's differ. */
export function dayName(date: LocalDate, today: LocalDate, schedule: Schedule): string {
  const start = startOf(schedule, date);
  const name = longDate(date, today);
  if (kindOf(schedule, date) === 'night') return `${name}, night shift`;
  return start === DEFAULT_DAY_START ? name : `${name}, from ${timeInWords(start)}`;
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
  const offset = daysBetween(today, date);
  if (!isPlainDay(today, calendarDate, dayStart) || Math.abs(offset) > 1) return weekdayName(date);
  return offset < 0 ? 'Yesterday' : 'Tomorrow';
}

/** Whether the journal and the calendar agree on what "yesterday" is. */
export function isPlainDay(today: LocalDate, calendarDate: LocalDate, dayStart: ClockTime): boolean {
  return calendarDate === today && dayStart === DEFAULT_DAY_START;
}

/** `today`, `yesterday` or `12 days ago`. Where today is not `plain`, the last few days read `on Tuesday`. */
export function daysAgo(date: LocalDate, today: LocalDate, plain = true): string {
  const age = daysBetween(date, today);
  if (age <= 0) return 'today';
  if (!plain && age < 6) return `on ${weekdayName(date)}`;
  return age === 1 ? 'yesterday' : `${age} days ago`;
}
