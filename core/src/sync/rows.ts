import * as v from 'valibot';
import { ENTRY_SCHEMAS, KEY_FIELDS, TABLES, type Entry, type Key, type Table, type Tag } from '../journal';

/** What a device knows of a row besides its content. */
export interface Marks {
  /** `updatedAt`, in milliseconds. */
  stamp: number;
  /** Imported or generated, not entered by the person. */
  weak?: true;
  unsent?: true;
  /** Present until the row is first sent: the stamp that its own must stay above if corrected. */
  floor?: number;
  /** The server's reason. The row stays unsent. */
  refused?: string;
}

export type LiveRow<T extends Table> = Marks & { table: T; entry: Entry<T>; deleted?: undefined };
type Tombstone<T extends Table> = Marks & {
  table: T;
  entry: Key<T>;
  deleted: true;
  mergedInto?: string;
  /** A deleted tag as it was. It stays on the device until the next tidy, which may have to bring it back. */
  was?: Tag;
};
export type RowOf<T extends Table> = LiveRow<T> | Tombstone<T>;
export type Row = { [T in Table]: RowOf<T> }[Table];

/** Enough of a row to find it. */
export interface Address {
  table: Table;
  entry: object;
}

const fieldOf = ({ entry }: Address, field: string) => (entry as Record<string, string>)[field]!;

export function idOf(address: Address): string {
  let id: string = address.table;
  for (const field of KEY_FIELDS[address.table]) id += `/${fieldOf(address, field)}`;
  return id;
}

export function keyOf(address: Address): Record<string, string> {
  return Object.fromEntries(KEY_FIELDS[address.table].map((field) => [field, fieldOf(address, field)]));
}

export const DAY_PREFIX = 'day/';
export const VALUE_PREFIX = 'value/';
const TAGS_PREFIX = 'tags/';
export const SETTINGS_RECORD = 'settings';
/** Tags are spread by the first digit of their id, which keeps each record small. */
export const TAG_RECORDS = Array.from('0123456789abcdef', (digit) => TAGS_PREFIX + digit);

/** The name of the stored record that holds a row. */
export function recordOf(address: Address): string {
  if (address.table === 'settings') return SETTINGS_RECORD;
  if (address.table === 'tags') return TAGS_PREFIX + fieldOf(address, 'id')[0]!.toLowerCase();
  return DAY_PREFIX + fieldOf(address, 'localDate');
}

/** Entries are parsed before they are kept, so their fields are always in the same order. */
export function sameEntry(a: object, b: object): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

export function sameVersion(a: Row, b: Row): boolean {
  if (a.stamp !== b.stamp || !sameEntry(a.entry, b.entry)) return false;
  return a.deleted && b.deleted ? a.mergedInto === b.mergedInto : a.deleted === b.deleted;
}

/** The stamp of a row that the person gave up. */
export const DISCARDED = 0;

export const isDiscarded = (row: Row) => row.stamp === DISCARDED && row.deleted === true;

/** Scores are derived and discarded rows given up, so the person is never asked to worry about them. */
export const isUnsentEntry = (row: Row) => row.unsent === true && row.table !== 'scores' && !isDiscarded(row);

export function tombstoneOf(address: Address, marks: Marks): Row {
  return { table: address.table, entry: keyOf(address), deleted: true, ...marks } as Row;
}

/** The row that replaces another, remembering a tag that it deletes. */
export function replacing(replaced: Row | undefined, row: Row): Row {
  if (!row.deleted || replaced?.table !== 'tags') return row;
  return { ...row, was: replaced.deleted ? replaced.was : replaced.entry };
}

function keySchema(table: Table): v.GenericSchema<unknown, object> {
  const fields: v.ObjectEntries = ENTRY_SCHEMAS[table].entries;
  return v.object(Object.fromEntries(KEY_FIELDS[table].map((field) => [field, fields[field]!])));
}

const KEY_SCHEMAS = new Map(TABLES.map((table) => [table, keySchema(table)]));

/** Checks an entry, or a tombstone's key, and drops unknown fields. */
export function parseEntry(table: Table, fields: unknown, deleted: boolean) {
  const schema: v.GenericSchema<unknown, object> = deleted ? KEY_SCHEMAS.get(table)! : ENTRY_SCHEMAS[table];
  return v.safeParse(schema, fields, { abortEarly: true });
}
