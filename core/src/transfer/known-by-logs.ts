import { groupBy } from 'es-toolkit/array';
import type { TagLog } from '../journal';
import { FIRST_RELEASE, type Replica } from '../store';

/** What the store knows of an entry's past. */
export type EntryHistory = Pick<Replica, 'wasDeleted' | 'importOf' | 'logsOfDeletedTags'>;

function datesByTag(logs: readonly TagLog[]) {
  const groups = Object.entries(groupBy(logs, ({ tagId }) => tagId));
  return new Map(groups.map(([id, group]) => [id, new Set(group.map(({ localDate }) => localDate))]));
}

/**
 * 0.1.0 gave an imported tag a random id, and kept no earlier name. So once renamed or deleted, such a tag is known only by
 * the dates on which that import logged it.
 *
 * `matched` and the result both lead from a tag's id in the file to its id in the journal.
 */
export function knownByLogs(
  fileLogs: readonly TagLog[],
  journalLogs: readonly TagLog[],
  matched: ReadonlyMap<string, string>,
  { wasDeleted, importOf, logsOfDeletedTags }: EntryHistory,
): Map<string, string> {
  const known = new Map<string, string>();
  const imported = journalLogs.filter((log) => importOf('taglogs', log) === FIRST_RELEASE);
  if (imported.length === 0) return known;

  // A newer export runs on past that import, and may start later.
  const first = fileLogs.reduce((date, log) => (log.localDate < date ? log.localDate : date), '9999');
  const last = imported.reduce((date, log) => (log.localDate > date ? log.localDate : date), '');
  const isShared = ({ localDate }: TagLog) => first <= localDate && localDate <= last;
  const shared = imported.filter(isShared);
  const inFile = datesByTag(fileLogs.filter(isShared));
  const unmatched = [...inFile].flatMap(([id, dates]) => (matched.has(id) ? [] : { id, dates: [...dates] }));
  const taken = new Set(matched.values());

  for (const [tagId, logged] of datesByTag([...shared, ...logsOfDeletedTags().filter(isShared)])) {
    if (taken.has(tagId)) continue;
    const same = unmatched.find(
      ({ id, dates }) =>
        !known.has(id) &&
        dates.every((localDate) => logged.has(localDate) || wasDeleted('taglogs', { tagId, localDate })) &&
        [...logged].every((localDate) => inFile.get(id)!.has(localDate)),
    );
    if (same) known.set(same.id, tagId);
  }

  // In another diary, a rare tag can share its dates by chance. The diary that was imported has most of the logs.
  const idInFile = new Map([...matched, ...known].map(([id, tagId]) => [tagId, id]));
  const found = shared.filter(({ tagId, localDate }) =>
    inFile.get(idInFile.get(tagId) ?? '')?.has(localDate),
  );
  return found.length > shared.length / 2 ? known : new Map();
}
