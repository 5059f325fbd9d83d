// A file is scored as of its last date, so one mistyped year there would change the whole result.
import { addDays, daysBetween, fullDate, utcDateAt, type LocalDate } from '@burnout/core/calendar';
import { daysOf, type Entries } from '@burnout/core/journal';
import { FRESH_START_DAYS } from '@burnout/core/scoring';

/** At most this many days after a long gap look like a mistyped date, and not a diary that was taken up again. */
const FEW_DAYS = 2;

export interface LastDateCheck {
  /** Entries after this date are mistakes: they are in the future, and far from the rest. */
  latest?: LocalDate;
  note?: string;
}

/** Oldest first. A date with only a goal is left out, since a goal can be set for tomorrow. */
export function datesWithEntries(entries: Entries): LocalDate[] {
  return daysOf({ ...entries, goals: [] }).map(({ localDate }) => localDate);
}

export function checkLastDate(entries: Entries, now = Date.now()): LastDateCheck {
  const dates = datesWithEntries(entries);
  // It is already tomorrow somewhere.
  const tomorrow = addDays(utcDateAt(now), 1);
  const gapBefore = (at: number) => (at > 0 ? daysBetween(dates[at - 1]!, dates[at]!) : 0);
  const stray = dates.findIndex((date, at) => date > tomorrow && gapBefore(at) > FRESH_START_DAYS);
  if (stray > 0) return { latest: dates[stray - 1] };

  const last = dates.at(-1);
  const resumed = dates.findLastIndex((_, at) => gapBefore(at) > FRESH_START_DAYS);
  const note = (what: string) => ({
    note: `the file is scored as of its last date, ${fullDate(last!)}, ${what}. If that is a slip, mend it or give --today`,
  });
  if (last && last > tomorrow) return note('which is in the future');
  if (resumed < 0 || dates.length - resumed > FEW_DAYS) return {};
  return note(`after no entry for ${gapBefore(resumed) - 1} days`);
}
