/** A calendar date as `YYYY-MM-DD`. It has no zone, so travel and daylight saving cannot move it. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** The date in UTC at a time in milliseconds. */
export function utcDateAt(time: number): LocalDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function fromDayNumber(day: number): LocalDate {
  return utcDateAt(day * DAY_MS);
}

export function isLocalDate(text: string): boolean {
  // Every stored row is checked at launch, and only 29 February needs a calendar.
  if (/^\d{4}-((0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)$/.test(text))
    return true;
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const day = dayNumber(text);
  // Date.parse rolls 30 February over into March.
  return !Number.isNaN(day) && fromDayNumber(day) === text;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromDayNumber(dayNumber(date) + days);
}

/** Positive when `to` is the later date. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** The `count` dates that end on `last`, oldest first. */
export function datesEnding(last: LocalDate, count: number): LocalDate[] {
  const first = dayNumber(last) - count + 1;
  return Array.from({ length: count }, (_, index) => fromDayNumber(first + index));
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: number): number {
  return (((day + 3) % 7) + 7) % 7;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, -weekdayOf(dayNumber(date)));
}

/** Where `date` is, or would go, in a list that is sorted oldest first. */
export function indexOfDate(list: readonly { localDate: LocalDate }[], date: LocalDate): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (list[middle]!.localDate < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function onDate<T extends { localDate: LocalDate }>(
  list: readonly T[],
  date: LocalDate,
): T | undefined {
  const found = list[indexOfDate(list, date)];
  return found?.localDate === date ? found : undefined;
}

/** The part of a sorted list from `first` to `last`, both included. */
export function between<T extends { localDate: LocalDate }>(
  list: readonly T[],
  first: LocalDate,
  last: LocalDate,
): T[] {
  return list.slice(indexOfDate(list, first), indexOfDate(list, addDays(last, 1)));
}
