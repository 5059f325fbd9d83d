import type { LocalDate } from '../calendar';
import type { Change } from '../journal';

export function tagLogChange(tagId: string, localDate: LocalDate, logged: boolean): Change {
  const log = { tagId, localDate };
  return logged ? { table: 'taglogs', put: log } : { table: 'taglogs', remove: log };
}
