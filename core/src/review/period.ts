import { addDays, daysBetween, formatDate, type LocalDate } from '../calendar';

/** A number of days, one calendar month, or twelve of them. */
export type Span = 7 | 30 | 90 | 'month' | 'year';

/** One page of a person's history. It never runs past today. */
export interface Period {
  span: Span;
  first: LocalDate;
  last: LocalDate;
}

function monthNumber(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function firstOfMonth(month: number): LocalDate {
  return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
}

/** The page that holds a date. Pages are counted back from today, so that they meet and never overlap. */
export function periodAround(span: Span, date: LocalDate, today: LocalDate): Period {
  if (typeof span === 'number') {
    const last = addDays(today, -span * Math.floor(daysBetween(date, today) / span));
    return { span, first: addDays(last, 1 - span), last };
  }
  const months = span === 'year' ? 12 : 1;
  const back = months * Math.floor((monthNumber(today) - monthNumber(date)) / months);
  const next = monthNumber(today) - back + 1;
  return { span, first: firstOfMonth(next - months), last: back ? addDays(firstOfMonth(next), -1) : today };
}

/** The newest page can end after today, when a flight west has left a check-in dated tomorrow. */
export function periodBefore({ span, first, last }: Period, today: LocalDate): Period {
  return periodAround(span, addDays(first, -1), last > today ? last : today);
}

export function periodAfter({ span, last }: Period, today: LocalDate): Period | null {
  return last < today ? periodAround(span, addDays(last, 1), today) : null;
}

export function lengthOf({ first, last }: Period): number {
  return daysBetween(first, last) + 1;
}

/** The calendar months that a period touches, oldest first. */
export function monthsOf({ first, last }: Period): Period[] {
  return Array.from({ length: monthNumber(last) - monthNumber(first) + 1 }, (_, index) =>
    periodAround('month', firstOfMonth(monthNumber(first) + index), last),
  );
}

/** `26 Feb to 4 Mar 2026`, `March 2026` or `Apr 2025 to Mar 2026`. */
export function periodName({ span, first, last }: Period): string {
  if (span === 'month') return formatDate(first, 'monthYear');
  const [short, withYear] =
    span === 'year' ? (['shortMonth', 'shortMonthYear'] as const) : (['shortDayMonth', 'shortFull'] as const);
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  return `${formatDate(first, sameYear ? short : withYear)} to ${formatDate(last, withYear)}`;
}

/** `the 30 days before`, or `12 of the 90 days before` when a figure rests on less than half of that period. */
export function nameOfPeriodBefore(before: Period, daysKnown: number): string {
  const { span } = before;
  const name = `the ${typeof span === 'number' ? `${span} days` : span} before`;
  if (daysKnown >= lengthOf(before) / 2) return name;
  return `${daysKnown} ${typeof span === 'number' ? 'of' : 'days of'} ${name}`;
}

const FEWEST_DAYS_DRAWN = 7;

/** The period without the days before a history began, so that a short one fills its chart. */
export function trimmedToHistory(period: Period, historyBegins: LocalDate): Period {
  const latestStart = addDays(period.last, 1 - FEWEST_DAYS_DRAWN);
  const first = historyBegins < latestStart ? historyBegins : latestStart;
  return first > period.first ? { ...period, first } : period;
}
