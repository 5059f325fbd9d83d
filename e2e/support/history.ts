import { addDays } from '@burnout/core/calendar';
import { randomUUID } from 'node:crypto';
import { entriesFrom, run, type TestDay } from '../../core/src/journal/testing/builders';

export { followedBy, IRREGULAR, strain, times } from '../../core/src/tags/testing/people';

export const newTag = (name: string, kind = 'drainer') => ({ id: randomUUID(), name, kind, archived: false });

/** Entries for consecutive days, of which the last is `last`. */
export const daysUpTo = (last: string, days: (TestDay | null)[]) =>
  entriesFrom(run(addDays(last, 1 - days.length), days));
