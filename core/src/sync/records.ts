import * as v from 'valibot';
import { ENTRY_SCHEMAS, TABLES } from '../journal';
import type { KeyValueStore } from './host';
import { parseEntry, recordOf, type Row } from './rows';

const STORAGE_VERSION = 1;

/** What could be read of a stored value. */
interface Decoded<T> {
  value: T;
  intact: boolean;
}

export interface Stored<T> {
  /** Undefined if nothing is stored. */
  value?: T;
  /** Where the next version goes. */
  key: string;
  damagedKeys: string[];
}

/** A damaged value is never written over. Its successor takes the same key with this added. */
export const SUCCESSOR = '+';

export function encode(fields: object): string {
  return JSON.stringify({ version: STORAGE_VERSION, ...fields });
}

const envelope = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

/** The fields of a stored value, or null if it is damaged. */
export function openEnvelope(text: string): Record<string, unknown> | null {
  const parsed = v.safeParse(envelope, text);
  if (!parsed.success) return null;
  if (parsed.output.version > STORAGE_VERSION)
    throw new Error('The entries on this device were saved by a newer version of the app.');
  return parsed.output;
}

const flag = v.optional(v.literal(true));
const stamp = v.pipe(v.number(), v.integer(), v.minValue(-8.64e15), v.maxValue(8.64e15));
const storedRow = v.object({
  table: v.picklist(TABLES),
  entry: v.unknown(),
  deleted: flag,
  mergedInto: v.optional(v.string()),
  was: v.optional(ENTRY_SCHEMAS.tags),
  stamp,
  weak: flag,
  unsent: flag,
  floor: v.optional(stamp),
  refused: v.optional(v.string()),
});

function decodeRow(stored: unknown): Row | null {
  const row = v.safeParse(storedRow, stored);
  if (!row.success) return null;
  const entry = parseEntry(row.output.table, row.output.entry, row.output.deleted === true);
  if (!entry.success) return null;
  row.output.entry = entry.output;
  return row.output as Row;
}

/** The sound rows of a damaged record still load. */
export function decodeRows(text: string, name: string): Decoded<Row[]> {
  const stored = openEnvelope(text)?.rows;
  if (!Array.isArray(stored)) return { value: [], intact: false };
  const rows = stored.map(decodeRow).filter((row): row is Row => row !== null && recordOf(row) === name);
  return { value: rows, intact: rows.length === stored.length };
}

/** Reads records by name, following each damaged one to its successor. */
export async function readRecords<T>(
  storage: KeyValueStore,
  names: readonly string[],
  decode: (text: string, name: string) => Decoded<T>,
): Promise<Map<string, Stored<T>>> {
  const records = new Map(names.map((name): [string, Stored<T>] => [name, { key: name, damagedKeys: [] }]));
  let unread = [...records];
  while (unread.length > 0) {
    const texts = await storage.getMany(unread.map(([, { key }]) => key));
    unread = unread.filter(([name, record]) => {
      const text = texts[record.key] ?? null;
      if (text === null) return false;
      const { value, intact } = decode(text, name);
      record.value = value;
      if (intact) return false;
      record.damagedKeys.push(record.key);
      record.key += SUCCESSOR;
      return true;
    });
  }
  return records;
}
