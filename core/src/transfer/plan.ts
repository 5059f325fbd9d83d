import { countBy, groupBy } from 'es-toolkit/array';
import type { LocalDate } from '../calendar';
import { foldName } from '../journal';
import type { Change, Entries, Tag, TagKind } from '../journal';
import { offeredSettings, type OfferedSetting } from './settings';
import { DATED_TABLES, keyOf, RESTORED_TABLES, type DatedTable, type RestoredTable } from './tables';

/** What the person decided for a new tag, by its id. */
export type TagChoices = ReadonlyMap<string, TagKind | 'leaveOut'>;

export type Additions = Pick<Entries, RestoredTable>;

export interface ImportPlan {
  additions: Additions;
  /** Entries of the file that the journal already has a version of. Those stay as they are. */
  alreadyThere: Record<RestoredTable, number>;
  /** The dates in the file. */
  span: { days: number; first: LocalDate; last: LocalDate } | null;
  /** The file's tags that the journal lacks, most logged first, whatever was chosen for them. */
  newTags: { tag: Tag; logCount: number }[];
  settings: OfferedSetting[];
}

/** A tag is already there if its id is, as after a rename, or its name is. */
function matchTags(incoming: readonly Tag[], existing: readonly Tag[]) {
  const ids = new Set(existing.map((tag) => tag.id));
  const idsByName = new Map(existing.map((tag) => [foldName(tag.name), tag.id]));
  const idInJournal = new Map<string, string>();
  const unmatched: Tag[] = [];
  for (const tag of incoming) {
    const match = ids.has(tag.id) ? tag.id : idsByName.get(foldName(tag.name));
    idInJournal.set(tag.id, match ?? tag.id);
    if (match) continue;
    idsByName.set(foldName(tag.name), tag.id);
    unmatched.push(tag);
  }
  return { idInJournal, unmatched };
}

function spanOf(entries: Entries): ImportPlan['span'] {
  const dates = new Set<LocalDate>();
  for (const table of DATED_TABLES) for (const { localDate } of entries[table]) dates.add(localDate);
  const sorted = [...dates].sort();
  return sorted[0] ? { days: sorted.length, first: sorted[0], last: sorted[sorted.length - 1]! } : null;
}

/** What an import would add. It replaces nothing, so planning the same file again gives nothing. */
export function planImport(incoming: Entries, existing: Entries): ImportPlan {
  const { idInJournal, unmatched } = matchTags(incoming.tags, existing.tags);
  const taglogs = incoming.taglogs.map((log) => ({ ...log, tagId: idInJournal.get(log.tagId)! }));
  const candidates = { ...incoming, taglogs };
  const missing = <T extends DatedTable>(table: T): Entries[T] => {
    const keys = new Set(existing[table].map((entry) => keyOf(table, entry)));
    const isNew = (key: string) => !keys.has(key) && keys.add(key);
    return candidates[table].filter((entry) => isNew(keyOf(table, entry))) as Entries[T];
  };
  const additions = {
    tags: unmatched,
    ...Object.fromEntries(DATED_TABLES.map((table) => [table, missing(table)])),
  } as Additions;

  const logCounts = countBy(additions.taglogs, ({ tagId }) => tagId);
  const alreadyThere = RESTORED_TABLES.map((table) => [
    table,
    incoming[table].length - additions[table].length,
  ]);
  return {
    additions,
    alreadyThere: Object.fromEntries(alreadyThere) as ImportPlan['alreadyThere'],
    span: spanOf(incoming),
    newTags: unmatched
      .map((tag) => ({ tag, logCount: logCounts[tag.id] ?? 0 }))
      .sort((a, b) => b.logCount - a.logCount),
    settings: offeredSettings(incoming, existing),
  };
}

export function withTagChoices(additions: Additions, choices: TagChoices): Additions {
  return {
    ...additions,
    tags: additions.tags.flatMap((tag) => {
      const kind = choices.get(tag.id) ?? tag.kind;
      return kind === 'leaveOut' ? [] : [{ ...tag, kind }];
    }),
    taglogs: additions.taglogs.filter((log) => choices.get(log.tagId) !== 'leaveOut'),
  };
}

export function countOf(additions: Additions): number {
  return RESTORED_TABLES.reduce((sum, table) => sum + additions[table].length, 0);
}

/** Tags, then oldest first: each day is then stored once, and scores are worked out only once. */
export function changesOf(additions: Additions): Change[] {
  const dated = DATED_TABLES.flatMap((table) => additions[table].map((put) => ({ table, put })));
  const byDate = groupBy(dated, ({ put }) => put.localDate);
  const oldestFirst = Object.keys(byDate)
    .sort()
    .flatMap((date) => byDate[date]!);
  return [...additions.tags.map((put) => ({ table: 'tags', put })), ...oldestFirst] as Change[];
}
