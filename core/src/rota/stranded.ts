import { addDays, nextSlot, onDate, type Slot } from '../calendar';
import { isCheckedIn, type Change, type Day } from '../journal';

/**
 * A check-in whose window is now in the future, because the schedule changed, and the slot a day earlier that it
 * can move to.
 */
export interface Stranded {
  from: Slot;
  to: Slot;
  /** Whether `to` already has a check-in. */
  replaces: boolean;
}

const isBefore = (a: Slot, b: Slot) =>
  a.localDate < b.localDate || (a.localDate === b.localDate && a.kind === 'morning' && b.kind === 'evening');

/** The check-ins that become stranded when a new schedule moves the due slot back from `was` to `now`. */
export function strandedBetween(days: readonly Day[], now: Slot, was: Slot): Stranded[] {
  const stranded: Stranded[] = [];
  for (let from = nextSlot(now); !isBefore(was, from); from = nextSlot(from)) {
    if (!isCheckedIn(days, from)) continue;
    const to = { ...from, localDate: addDays(from.localDate, -1) };
    stranded.push({ from, to, replaces: isCheckedIn(days, to) });
  }
  return stranded;
}

/** Moves a check-in with its goal or reflection, which joins any that is there. A morning takes its date's tags. */
export function moveChanges(days: readonly Day[], { from, to }: Stranded): Change[] {
  const source = onDate(days, from.localDate);
  const checkIn = source?.[from.kind];
  if (!source || !checkIn) return [];
  const target = onDate(days, to.localDate);
  const { localDate } = to;
  const changes: Change[] = [
    { table: 'checkins', remove: from },
    { table: 'checkins', put: { ...checkIn, id: undefined, localDate } },
  ];

  const field = from.kind === 'morning' ? 'goal' : 'reflection';
  const written = source[field]?.text;
  if (written) {
    const text = [...new Set([target?.[field]?.text, written])].filter(Boolean).join('\n\n');
    const remove = { localDate: from.localDate };
    if (field === 'reflection')
      changes.push({ table: 'reflections', remove }, { table: 'reflections', put: { localDate, text } });
    else
      changes.push(
        { table: 'goals', remove },
        { table: 'goals', put: { localDate, text, done: !!source.goal?.done } },
      );
  }
  for (const tagId of from.kind === 'morning' ? source.tagIds : []) {
    changes.push(
      { table: 'taglogs', remove: { localDate: from.localDate, tagId } },
      { table: 'taglogs', put: { localDate, tagId } },
    );
  }
  return changes;
}
