import type { Entries, Fields, Table, Tag } from '../journal';
import { mergeDuplicateTags, type MergedTags, type StoredTag } from '../tags/duplicates';
import { keyIn, TAG_RECORDS } from './address';
import type { JournalRecord } from './record';
import { isEntered, type Row } from './row';
import { entryOf, fieldsOf, firstEditAt, lastEditAt } from './row-entry';

type Records = ReadonlyMap<string, JournalRecord>;

/** Visits each entry of some records that this release can show. */
export function forEachEntry(
  records: Records,
  names: Iterable<string>,
  visit: (table: Table, entry: Fields, row: Row, rowName: string) => void,
): void {
  for (const name of names) {
    const rows = records.get(name)?.rows ?? {};
    for (const rowName of Object.keys(rows).sort()) {
      const found = keyIn(rowName);
      const entry = found && entryOf(found.table, found.key, rows[rowName]!);
      if (entry) visit(found.table, entry, rows[rowName]!, rowName);
    }
  }
}

export function entriesIn(records: Records, names: readonly string[]): Partial<Entries> {
  const entries: Partial<Record<Table, Fields[]>> = {};
  forEachEntry(records, names, (table, entry) => (entries[table] ??= []).push(entry));
  return entries as Partial<Entries>;
}

export function tagsIn(records: Records): MergedTags {
  const stored: StoredTag[] = [];
  forEachEntry(records, TAG_RECORDS, (_table, tag, row) =>
    stored.push({
      tag: tag as Tag,
      createdAt: firstEditAt(row),
      editedAt: lastEditAt(row.filter(isEntered)),
    }),
  );
  const merged = mergeDuplicateTags(stored);
  // The first release merged tags by pointing one to the other.
  for (const name of TAG_RECORDS) {
    for (const [rowName, row] of Object.entries(records.get(name)?.rows ?? {})) {
      const target = merged.mergeTargets.get(String(fieldsOf(row).mergedInto));
      const id = keyIn(rowName)?.key.id;
      if (target && id && !merged.mergeTargets.has(id)) merged.mergeTargets.set(id, target);
    }
  }
  return merged;
}
