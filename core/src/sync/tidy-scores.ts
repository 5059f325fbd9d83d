import { addDays, utcDateAt, type LocalDate } from '../calendar';
import type { Score } from '../journal';
import { scoresOf, type History } from '../scoring';
import { tombstoneOf } from './rows';
import { enteredMarks } from './stamps';
import type { Transaction } from './transaction';

/** The server refuses later dates. */
const DAYS_AHEAD = 2;

function sameScore(a: Score, b: Score): boolean {
  return (
    a.value === b.value &&
    a.band === b.band &&
    a.trend === b.trend &&
    a.factors.length === b.factors.length &&
    a.factors.every(({ key, points }, at) => key === b.factors[at]!.key && points === b.factors[at]!.points)
  );
}

/**
 * Makes the Score rows those of the history, and returns the dates that it wrote. Dates in `settled` are
 * left alone: two devices that disagree would otherwise correct each other without end.
 */
export function tidyScores(
  transaction: Transaction,
  history: History,
  settled: ReadonlySet<LocalDate>,
  now: number,
): LocalDate[] {
  const lastDate = addDays(utcDateAt(now), DAYS_AHEAD);
  const stored = new Map(transaction.contents.liveRowsOf('scores').map((row) => [row.entry.localDate, row]));
  const written: LocalDate[] = [];

  for (const entry of scoresOf(history)) {
    const row = stored.get(entry.localDate);
    stored.delete(entry.localDate);
    if (entry.localDate > lastDate || settled.has(entry.localDate)) continue;
    if (row && sameScore(row.entry, entry)) continue;
    const address = { table: 'scores', entry } as const;
    transaction.set({ ...address, ...enteredMarks(transaction.get(address), now) });
    written.push(entry.localDate);
  }
  for (const [date, row] of stored) {
    if (settled.has(date)) continue;
    transaction.set(tombstoneOf(row, enteredMarks(row, now)));
    written.push(date);
  }
  return written;
}
