import type { LocalDate } from '../calendar';
import type { Change, Journal } from '../journal';

export function tagLogChange(tagId: string, localDate: LocalDate, logged: boolean): Change {
  const log = { tagId, localDate };
  return logged ? { table: 'taglogs', put: log } : { table: 'taglogs', remove: log };
}

/** Removes a tag together with its logs. The journal must be complete, or older logs would stay behind. */
export function tagRemoval(journal: Journal, id: string): Change[] {
  const logged = journal.days.filter((day) => day.tagIds.includes(id));
  return [{ table: 'tags', remove: { id } }, ...logged.map((day) => tagLogChange(id, day.localDate, false))];
}
