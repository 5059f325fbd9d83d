import { journalOf } from '../../journal';
import { entriesFrom, run, type TestDay } from '../../journal/testing/builders';
import { historyOf } from '../../scoring';
import { addDays } from '../../calendar';

/** A Monday. */
export const FIRST = '2026-01-05';

export const tag = (name: string, kind = 'drainer', more = {}) => ({
  id: name,
  name,
  kind,
  archived: false,
  ...more,
});

/** Ratings that give exactly this strain: any multiple of 5 from 25 to 65. */
export function strain(points: number) {
  const [energy, mood, sleep, day, recovery] = {
    25: [4, 4, 4, 4, 4],
    30: [4, 4, 4, 3, 4],
    35: [4, 4, 4, 3, 3],
    40: [4, 4, 4, 2, 3],
    45: [4, 4, 4, 2, 2],
    50: [3, 3, 3, 3, 3],
    55: [3, 3, 3, 2, 3],
    60: [3, 3, 3, 2, 2],
    65: [3, 3, 3, 1, 2],
  }[points]!;
  return { energy, mood, sleep, day, recovery };
}

export const times = (count: number, day: TestDay | null | ((at: number) => TestDay | null)) =>
  Array.from({ length: count }, (_, at) => (typeof day === 'function' ? day(at) : day));

/** `[journal, history, today]` of a person whose days run from FIRST to today. */
export function person(days: (TestDay | null)[], more = {}) {
  const journal = journalOf({ ...entriesFrom(run(FIRST, days)), ...more });
  return [journal, historyOf(journal.days), addDays(FIRST, days.length - 1)];
}

/** Days on which the tags are logged where `pattern` has an x, with the strain of `after` or `otherwise` next day. */
export function followedBy(pattern: string, tagIds: string[], after: number, otherwise: number) {
  return times(pattern.length + 1, (at) => ({
    ...strain(pattern[at - 1] === 'x' ? after : otherwise),
    tagIds: pattern[at] === 'x' ? tagIds : [],
  }));
}

/** Sixty days with no weekly rhythm. */
export const IRREGULAR = 'x..xx...x.x....xx..x...x.xx....x..x.x...xx...x..x....xx.x..x';
