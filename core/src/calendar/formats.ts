import { memoize, once } from 'es-toolkit/function';
import type { LocalDate } from './local-date';
import { minutesOf, type ClockTime } from './wall-clock';

// Hermes has no Intl.Locale, so none is used. Dates are formatted in UTC, because a formatter would keep the zone
// that the device had when it was made.

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  shortFull: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const MONTH_FIRST_ENGLISH = 'en-US';
const DAY_FIRST_ENGLISH = 'en-001';
/** The locale until `setLocale` is called: day before month, the 24-hour clock, and weeks from Monday. */
const WITHOUT_A_DEVICE = 'en-001-u-hc-h23';

/** A locale decides the order, the clock and the separators. Words stay English, and the calendar Gregorian. */
function formatsOf(locale: string) {
  const monthFirst = once(() => {
    const parts = new Intl.DateTimeFormat(locale, DATE_STYLES.dayMonth).formatToParts(0);
    return parts.find(({ type }) => type === 'day' || type === 'month')?.type === 'month';
  });
  const inEnglish = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(monthFirst() ? MONTH_FIRST_ENGLISH : DAY_FIRST_ENGLISH, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  return {
    locale,
    monthFirst,
    date: memoize((style: DateStyle) => inEnglish(DATE_STYLES[style])),
    time: once(() =>
      new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12
        ? inEnglish({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' })
        : inEnglish({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
    ),
    number: memoize(
      (decimals: number) =>
        new Intl.NumberFormat(locale, {
          numberingSystem: 'latn',
          minimumFractionDigits: decimals,
          maximumFractionDigits: Math.max(1, decimals),
        }),
    ),
  };
}

let formats = formatsOf(WITHOUT_A_DEVICE);

/** The host calls this once, before anything is shown. Core never asks the device. */
export function setLocale(locale: string = WITHOUT_A_DEVICE): void {
  formats = formatsOf(locale);
}

export const currentLocale = (): string => formats.locale;
export const isMonthFirst = (): boolean => formats.monthFirst();

export function formatDate(date: LocalDate, style: DateStyle): string {
  return formats.date(style).format(Date.parse(date));
}

/** `15:00` or `3:00 PM` */
export function timeInWords(time: ClockTime): string {
  return formats.time().format(minutesOf(time) * 60_000);
}

/** A number as the locale writes it: `12,345` or `12.345`. With `decimals`, a whole number shows them too. */
export function figure(value: number, decimals = 0): string {
  return formats.number(decimals).format(value);
}
