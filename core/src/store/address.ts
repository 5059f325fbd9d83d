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

/** The table and key in a row's name, or null if this release does not know the table. */
export function keyIn(row: string): { table: Table; key: Record<string, string> } | null {
  // `split` takes several times as long on a property's name, and this runs for every row at launch.
  let start = 0;
  const nextPart = () => {
    const slash = row.indexOf('/', start);
    const end = slash < 0 ? row.length : slash;
    const part = row.slice(start, end);
    start = end + 1;
    return part;
  };
  const table = TABLES_BY_NAME.get(nextPart());
  if (!table) return null;
  const key: Record<string, string> = {};
  for (const field of definitionOf(table).key) key[field] = nextPart();
  return { table, key };
}
