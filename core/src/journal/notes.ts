import type { LocalDate } from '../calendar';
import type { Change } from './changes';
import type { Goal, Reflection } from './entries';
import { cleanText } from './text';

/** What typing into a day's goal changes: nothing if it is the same, and an emptied goal is removed. */
export function goalChanges(localDate: LocalDate, current: Goal | undefined, typed: string): Change[] {
  const text = cleanText(typed);
  if (text === (current?.text ?? '')) return [];
  if (!text) return [{ table: 'goals', remove: { localDate } }];
  return [{ table: 'goals', put: { localDate, text, done: current?.done ?? false } }];
}

export function reflectionChanges(
  localDate: LocalDate,
  current: Reflection | undefined,
  typed: string,
): Change[] {
  const text = cleanText(typed);
  if (text === (current?.text ?? '')) return [];
  return [
    text
      ? { table: 'reflections', put: { localDate, text } }
      : { table: 'reflections', remove: { localDate } },
  ];
}
