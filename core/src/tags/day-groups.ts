import {
  addDays,
  dayNumber,
  isDayOff,
  kindOf,
  rotaOn,
  weekdayOf,
  type DayKinds,
  type LocalDate,
} from '../calendar';

/** The kinds of a date and of the next, such as `night off`. Unknown kinds go by the weekend. */
export function kindsOfPair(kinds: DayKinds, date: LocalDate): string {
  return [date, addDays(date, 1)]
    .map((each) => kindOf(kinds, each) ?? (isDayOff(kinds, each) ? 'off' : 'work'))
    .join(' ');
}

/** Days are compared within their group: the kinds, and the weekday too unless a rota runs across weekdays. */
export function groupOf(kinds: DayKinds, date: LocalDate): string {
  const weekly = (rotaOn(kinds, date)?.cycle.length ?? 7) === 7;
  return `${kindsOfPair(kinds, date)} ${weekly ? weekdayOf(dayNumber(date)) : ''}`;
}
