import { addDays, type LocalDate, type Slot } from '../calendar';
import type { Change } from './changes';
import type { Goal, Reflection } from './entries';
import { characterCount, cleanText, foldName } from './text';

/** Whether saving what was typed changes a text: it differs from what the person saw, and from what is stored now. */
export function isRewritten(typed: string, startedFrom: string, stored = ''): boolean {
  const text = cleanText(typed);
  return text !== cleanText(startedFrom) && text !== cleanText(stored);
}

/** What typing into a day's goal changes. An emptied goal is removed, and a different one is not done yet. */
export function goalChanges(
  localDate: LocalDate,
  current: Goal | undefined,
  typed: string,
  startedFrom = current?.text ?? '',
): Change[] {
  if (!isRewritten(typed, startedFrom, current?.text)) return [];
  const text = cleanText(typed);
  if (!text) return [{ table: 'goals', remove: { localDate }, startedFrom }];
  const done = !!current?.done && foldName(current.text) === foldName(text);
  return [{ table: 'goals', put: { localDate, text, done }, startedFrom }];
}

export function goalTick({ localDate, text }: Goal, done: boolean): Change {
  return { table: 'goals', put: { localDate, text, done }, startedFrom: text };
}

/** The date of a goal taken from a suggestion. By the evening, the day to act on it is the next. */
export function dateForGoal(now: Slot): LocalDate {
  return now.kind === 'evening' ? addDays(now.localDate, 1) : now.localDate;
}

export function reflectionChanges(
  localDate: LocalDate,
  current: Reflection | undefined,
  typed: string,
  startedFrom = current?.text ?? '',
): Change[] {
  if (!isRewritten(typed, startedFrom, current?.text)) return [];
  const text = cleanText(typed);
  return [
    text
      ? { table: 'reflections', put: { localDate, text }, startedFrom }
      : { table: 'reflections', remove: { localDate }, startedFrom },
  ];
}

/**
 * The longest text that a form accepts. A text that is already over the limit, from an import or two devices, may
 * grow by the limit.
 */
export function roomFor(startedFrom: string, limit: number): number {
  const count = characterCount(startedFrom);
  return count > limit ? count + limit : limit;
}
