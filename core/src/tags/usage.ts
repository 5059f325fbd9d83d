import { addDays, between, type LocalDate } from '../calendar';
import { foldName, type Change, type Day, type Journal, type Tag } from '../journal';
import { EFFECT_WINDOW_DAYS } from './limits';

/** How many of the days each tag was logged on, by tag id. */
export function logCounts(days: readonly Day[]): Map<string, number> {
  const counts = new Map<string, number>();
  // Plain loops: this walks every log of ten years, and iterators are slow on a phone's interpreter.
  for (let day = 0; day < days.length; day++) {
    const ids = days[day]!.tagIds;
    for (let at = 0; at < ids.length; at++) counts.set(ids[at]!, (counts.get(ids[at]!) ?? 0) + 1);
  }
  return counts;
}

/**
 * Unarchived tags, the most used of the last 60 days first and equals by name. Today's logs are left out,
 * so that a list does not reorder under the finger that is logging.
 */
export function byUse(journal: Journal, today: LocalDate): Tag[] {
  const counts = logCounts(between(journal.days, addDays(today, -EFFECT_WINDOW_DAYS), addDays(today, -1)));
  return journal.tags
    .filter((tag) => !tag.archived)
    .map((tag) => ({ tag, count: counts.get(tag.id) ?? 0, name: foldName(tag.name) }))
    .sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1))
    .map(({ tag }) => tag);
}

export function tagLogChange(tagId: string, localDate: LocalDate, logged: boolean): Change {
  const log = { tagId, localDate };
  return logged ? { table: 'taglogs', put: log } : { table: 'taglogs', remove: log };
}
