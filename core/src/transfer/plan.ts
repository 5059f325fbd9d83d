import { countBy, sortBy } from 'es-toolkit/array';
import type { LocalDate } from '../calendar';
import { foldName } from '../journal';
import type { Change, Entries, Entry, Key, Table, Tag, TagKind, TagLog } from '../journal';
import { knownByLogs, type EntryHistory } from './known-by-logs';
import { offeredSettings, type OfferedSetting } from './settings';
import { isDaily, keyOf, RESTORED_TABLES, type RestoredTable } from './tables';

/** What the person decided for a new tag, by its id. */
export type TagChoices = ReadonlyMap<string, TagKind | 'leaveOut'>;

export type Additions = Pick<Entries, RestoredTable>;

const NO_HISTORY: EntryHistory = {
  wasDeleted: () => false,
  importOf: () => undefined,
  logsOfDeletedTags: () => [],
};

export interface ImportPlan {
  additions: Additions;
  /** Entries of the file that the journal already has a version of. Those stay as they are. */
  alreadyThere: Record<RestoredTable, number>;
  /** Entries of the file that the person has deleted. Those stay deleted. */
  deleted: Record<RestoredTable, number>;
  /** The dates in the file. */
  span: { days: number; first: LocalDate; last: LocalDate } | null;
  /** The file's tags that the journal lacks, most logged first, whatever was chosen for them. */
  newTags: { tag: Tag; logCount: number }[];
  /** The file's tags that join one of the journal's with another id: from the file's id to the journal's. */
  joinedTags: Record<string, string>;
  settings: OfferedSetting[];
}

/** Oldest first, so that a later import's choices replace an earlier one's. */
export const earlierImports = ({ imports }: Entries) => sortBy(imports, ['importedAt']);

/** Matches a file's tag to the journal's by its id, the id that an earlier import joined it to, its name or its logs. */
function matchTags(incoming: Entries, existing: Entries, history: EntryHistory) {
  const ids = new Set(existing.tags.map((tag) => tag.id));
  const idsByName = new Map(existing.tags.map((tag) => [foldName(tag.name), tag.id]));
  const joinedBefore = new Map(
    earlierImports(existing).flatMap(({ joinedTags }) => Object.entries(joinedTags)),
  );
  /** From a tag's id in the file to its id in the journal. A deleted tag has no entry. */
  const idInJournal = new Map<string, string>();
  const unmatched: Tag[] = [];
  for (const tag of incoming.tags) {
    const knownAs = [tag.id, joinedBefore.get(tag.id) ?? tag.id];
    const match = knownAs.find((id) => ids.has(id)) ?? idsByName.get(foldName(tag.name));
    if (!match && knownAs.some((id) => history.wasDeleted('tags', { id }))) continue;
    idInJournal.set(tag.id, match ?? tag.id);
    if (match) continue;
    idsByName.set(foldName(tag.name), tag.id);
    unmatched.push(tag);
  }
  if (unmatched.length === 0) return { idInJournal, unmatched };

  const isNew = new Set(unmatched.map(({ id }) => id));
  const matched = new Map([...idInJournal].filter(([, id]) => !isNew.has(id)));
  const logs = incoming.taglogs.filter(({ tagId }) => idInJournal.has(tagId));
  const known = knownByLogs(logs, existing.taglogs, matched, history);
  for (const [inFile, id] of idInJournal) {
    const match = known.get(id);
    if (match && ids.has(match)) idInJournal.set(inFile, match);
    else if (match) idInJournal.delete(inFile);
  }
  return { idInJournal, unmatched: unmatched.filter(({ id }) => !known.has(id)) };
}

/** An entry names a tag by its id, which an insight has at the end of its topic. */
function withJournalsTags(entry: Entry<Table>, idInJournal: ReadonlyMap<string, string>): Entry<Table> {
  const inJournal = (id: string) => idInJournal.get(id) ?? id;
  if ('tagId' in entry && entry.tagId) {
    const tagId = inJournal(entry.tagId);
    return tagId === entry.tagId ? entry : { ...entry, tagId };
  }
  return 'topic' in entry && entry.topic
    ? { ...entry, topic: entry.topic.replace(/[^:]{36}$/, inJournal) }
    : entry;
}

type Dated = { localDate: LocalDate };
const DAILY_TABLES = RESTORED_TABLES.filter(isDaily);

function spanOf(entries: Additions): ImportPlan['span'] {
  const dates = new Set<LocalDate>();
  for (const table of DAILY_TABLES)
    for (const { localDate } of entries[table] as Dated[]) dates.add(localDate);
  const sorted = [...dates].sort();
  return sorted[0] ? { days: sorted.length, first: sorted[0], last: sorted[sorted.length - 1]! } : null;
}

const byTable = <T>(valueOf: (table: RestoredTable) => T) =>
  Object.fromEntries(RESTORED_TABLES.map((table) => [table, valueOf(table)])) as Record<RestoredTable, T>;

/** What an import would add. It replaces nothing, so planning the same file again gives nothing. */
export function planImport(incoming: Entries, existing: Entries, history = NO_HISTORY): ImportPlan {
  const { idInJournal, unmatched } = matchTags(incoming, existing, history);
  const deleted = { ...byTable(() => 0), tags: incoming.tags.length - idInJournal.size };

  const additions = byTable((table): Entry<Table>[] => {
    if (table === 'tags') return unmatched;
    const keys = new Set(existing[table].map((entry) => keyOf(table, entry)));
    const isNew = (key: string) => !keys.has(key) && keys.add(key);
    const added: Entry<Table>[] = [];
    for (const inFile of incoming[table]) {
      const entry = withJournalsTags(inFile, idInJournal);
      if (!isNew(keyOf(table, entry))) continue;
      const lostItsTag = table === 'taglogs' && !idInJournal.has((inFile as TagLog).tagId);
      if (lostItsTag || history.wasDeleted(table, entry as Key<typeof table>)) deleted[table]++;
      else added.push(entry);
    }
    return added;
  }) as Additions;

  const logCounts = countBy(additions.taglogs, ({ tagId }) => tagId);
  return {
    additions,
    alreadyThere: byTable((table) => incoming[table].length - additions[table].length - deleted[table]),
    deleted,
    span: spanOf(incoming),
    newTags: unmatched
      .map((tag) => ({ tag, logCount: logCounts[tag.id] ?? 0 }))
      .sort((a, b) => b.logCount - a.logCount),
    joinedTags: Object.fromEntries([...idInJournal].filter(([inFile, id]) => inFile !== id)),
    settings: offeredSettings(incoming, existing),
  };
}

export function withTagChoices(additions: Additions, choices: TagChoices): Additions {
  const leftOut = new Set(additions.tags.map(({ id }) => id).filter((id) => choices.get(id) === 'leaveOut'));
  return {
    ...additions,
    tags: additions.tags.flatMap((tag) => {
      const kind = choices.get(tag.id) ?? tag.kind;
      return kind === 'leaveOut' ? [] : [{ ...tag, kind }];
    }),
    taglogs: additions.taglogs.filter((log) => !leftOut.has(log.tagId)),
  };
}

export function countOf(additions: Additions): number {
  return RESTORED_TABLES.reduce((sum, table) => sum + additions[table].length, 0);
}

/** Tags and lists, then days oldest first: each day is then stored once, and scores are worked out only once. */
export function changesOf(additions: Additions): Change[] {
  const undated = RESTORED_TABLES.filter((table) => !isDaily(table)).flatMap((table) =>
    additions[table].map((put) => ({ table, put })),
  );
  const byDate = new Map<LocalDate, object[]>();
  for (const table of DAILY_TABLES) {
    for (const put of additions[table] as Dated[]) {
      if (!byDate.has(put.localDate)) byDate.set(put.localDate, []);
      byDate.get(put.localDate)!.push({ table, put });
    }
  }
  const oldestFirst = [...byDate.keys()].sort().flatMap((date) => byDate.get(date)!);
  return [...undated, ...oldestFirst] as Change[];
}
