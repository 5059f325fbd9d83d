import { chunk } from 'es-toolkit/array';
import * as v from 'valibot';
import { convertStoredRow } from './first-release';
import { MOST_KEYS_AT_ONCE, type KeyValueStore } from './host';
import { isRows, NO_RECORD, type JournalRecord, type Rows } from './record';

const STORAGE_VERSION = 2;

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
const SUCCESSOR = '+';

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

const storedRecord = v.object({
  rows: v.custom<Rows>(isRows),
  unsent: v.array(v.string()),
  merged: v.optional(v.object({ epoch: v.number(), version: v.number() })),
  unreadable: v.optional(v.object({ sealed: v.string(), toResend: v.boolean() })),
});

/** Version 1 is converted each time that it is read, until the record is next written. So no step can be cut short. */
function decodeFirstVersion(stored: unknown[], name: string): Decoded<JournalRecord> {
  const converted = stored.map(convertStoredRow);
  const sound = converted.flatMap((rows) => rows ?? []);
  const rows = sound.filter(({ address }) => address.record === name);
  return {
    value: {
      rows: Object.fromEntries(rows.map(({ address, row }) => [address.row, row])),
      unsent: rows.filter(({ unsent }) => unsent).map(({ address }) => address.row),
    },
    intact: !converted.includes(null) && rows.length === sound.length,
  };
}

export function decodeRecord(text: string, name: string): Decoded<JournalRecord> {
  const stored = openEnvelope(text);
  if (stored?.version === 1 && Array.isArray(stored.rows)) return decodeFirstVersion(stored.rows, name);
  const parsed = v.safeParse(storedRecord, stored);
  return parsed.success ? { value: parsed.output, intact: true } : { value: NO_RECORD, intact: false };
}

/** Reads records by name, following each damaged one to its successor. */
export async function readRecords<T>(
  storage: KeyValueStore,
  names: readonly string[],
  decode: (text: string, name: string) => Decoded<T>,
): Promise<Map<string, Stored<T>>> {
  const records = new Map(names.map((name): [string, Stored<T>] => [name, { key: name, damagedKeys: [] }]));
  for (let unread of chunk([...records], MOST_KEYS_AT_ONCE)) {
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
  }
  return records;
}
