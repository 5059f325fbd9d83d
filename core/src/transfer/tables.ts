import { definitionOf, type Entry, type Table } from '../journal';

/** The tables of dated entries that an import adds to. */
export const DATED_TABLES = [
  'checkins',
  'goals',
  'reflections',
  'taglogs',
  'healthdays',
  'insights',
] as const;
export type DatedTable = (typeof DATED_TABLES)[number];

/** Tags come first because their logs refer to them. */
export const RESTORED_TABLES = ['tags', ...DATED_TABLES] as const;
export type RestoredTable = (typeof RESTORED_TABLES)[number];

/** What the Export and Import screens call each table, in the order that they list them. */
export const TABLE_NAMES = [
  ['checkins', 'Check-ins'],
  ['tags', 'Boosters and drainers'],
  ['taglogs', 'Times you logged them'],
  ['reflections', 'Reflections'],
  ['goals', 'Goals'],
  ['healthdays', 'Days of health data'],
  ['insights', 'Insights'],
] as const satisfies [RestoredTable, string][];

export function keyOf(table: Table, entry: Entry<Table>): string {
  return definitionOf(table)
    .key.map((field) => entry[field as keyof typeof entry])
    .join(' ');
}
