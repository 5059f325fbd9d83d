import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { definitionOf, TABLES, type Entry, type Fields, type Table } from '../journal';
import { addressOf } from './address';
import type { JournalRecord } from './record';
import { forEachEntry, tagsIn } from './record-entries';
import { firstEditAt, lastEditAt } from './row-entry';

export type StampedEntries = { [T in Table]: (Entry<T> & { updatedAt: string })[] };

/** A UUID of version 8 that depends on the name alone, so every device gives the same thing the same id. */
export function idOf(name: string): string {
  const hex = bytesToHex(sha256(utf8ToBytes(name)));
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

const timeOf = (at: number) => new Date(at).toISOString();

/** Every entry as the journal shows it, in key order, with the id and times that an export gives. */
export function stampedEntries(records: ReadonlyMap<string, JournalRecord>): StampedEntries {
  const { tags, mergeTargets } = tagsIn(records);
  const shownTags = new Map(tags.map((tag) => [tag.id, tag]));
  const asShown = (table: Table, { conflicted: _conflicted, ...entry }: Fields): Fields | undefined => {
    if (table === 'tags') return shownTags.get(String(entry.id));
    if (table !== 'taglogs') return entry;
    const tagId = mergeTargets.get(String(entry.tagId));
    return tagId === undefined ? undefined : { ...entry, tagId };
  };

  const found = new Map(TABLES.map((table) => [table, new Map<string, Fields>()]));
  forEachEntry(records, records.keys(), (table, stored, row) => {
    const entry = asShown(table, stored);
    if (!entry) return;
    const { fields } = definitionOf(table);
    const name = addressOf(table, entry).row;
    const stamped: Fields = { ...entry, updatedAt: timeOf(lastEditAt(row)) };
    if ('id' in fields) stamped.id ??= idOf(name);
    if ('createdAt' in fields) stamped.createdAt ??= timeOf(firstEditAt(row));
    found.get(table)!.set(name, stamped);
  });
  const inOrder = (rows: Map<string, Fields>) => [...rows.keys()].sort().map((name) => rows.get(name));
  return Object.fromEntries([...found].map(([table, rows]) => [table, inOrder(rows)])) as StampedEntries;
}
