import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { definitionOf, TABLES, type Entry, type Fields, type Table } from '../journal';
import { addressOf } from './address';
import type { JournalRecord } from './record';
import { forEachEntry, tagsIn } from './record-entries';
import { firstEditAt, lastEditAt } from './row-entry';

export type StampedEntries = { [T in Table]: (Entry<T> & { updatedAt: string })[] };

// Browsers, Node and Hermes all have this, but TypeScript declares it only with the DOM or Node.
declare const TextEncoder: new () => { encodeInto(text: string, bytes: Uint8Array): { written: number } };
const encoder = new TextEncoder();

/** A UUID of version 8 that depends on the name alone, so every device gives the same thing the same id. */
export function idOf(name: string): string {
  const bytes = new Uint8Array(3 * name.length);
  const hex = bytesToHex(sha256(bytes.subarray(0, encoder.encodeInto(name, bytes).written)));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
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
