import { definitionOf, TABLES, type Fields, type Table } from '../journal';

export const DAY_PREFIX = 'day/';
export const SETTINGS_RECORD = 'settings';
/** Values that stay on the device, such as drafts. They share its storage, and are not records. */
export const VALUE_PREFIX = 'value/';
export const STATE_RECORD = 'state';

/** Whether a storage key names a record, of any kind. Nothing that a server sends may be written under another key. */
export const isRecordName = (key: string) =>
  /^[a-z][a-z0-9/-]*$/.test(key) && key !== STATE_RECORD && !key.startsWith(VALUE_PREFIX);

/** Tags and lists are each spread over 16 records, which keeps every record small. */
const GROUPS = Array.from('0123456789abcdef');
export const TAG_RECORDS = GROUPS.map((group) => `tags/${group}`);
export const LIST_RECORDS = GROUPS.map((group) => `list/${group}`);

const TABLES_BY_NAME = new Map<string, Table>(TABLES.map((table) => [table, table]));

export interface Address {
  table: Table;
  /** The record that holds the row, such as `day/2026-03-04`. */
  record: string;
  /** The row within it: its table and key, such as `checkins/2026-03-04/morning`. */
  row: string;
}

function recordOf(table: Table, key: Fields, row: string): string {
  switch (definitionOf(table).storedIn) {
    case 'day':
      return DAY_PREFIX + String(key.localDate);
    case 'settings':
      return SETTINGS_RECORD;
    case 'tags':
      return `tags/${String(key.id)[0]!.toLowerCase()}`;
    case 'list':
      return LIST_RECORDS[
        Array.from(row).reduce((sum, char) => sum + char.charCodeAt(0), 0) % GROUPS.length
      ]!;
  }
}

export function addressOf(table: Table, entry: object): Address {
  const key = entry as Fields;
  let row: string = table;
  for (const field of definitionOf(table).key) row += `/${String(key[field])}`;
  return { table, record: recordOf(table, key, row), row };
}

/** A row's name from `start` to the next slash. `split` takes several times as long on a property's name. */
function partAt(row: string, start: number): string {
  const slash = row.indexOf('/', start);
  return row.slice(start, slash < 0 ? row.length : slash);
}

/** The table in a row's name, if this release knows it. */
export const tableIn = (row: string) => TABLES_BY_NAME.get(partAt(row, 0));

/** The table and key in a row's name, or null if this release does not know the table. */
export function keyIn(row: string): { table: Table; key: Record<string, string> } | null {
  const table = tableIn(row);
  if (!table) return null;
  const key: Record<string, string> = {};
  let start = table.length + 1;
  for (const field of definitionOf(table).key) {
    const part = partAt(row, start);
    key[field] = part;
    start += part.length + 1;
  }
  return { table, key };
}
