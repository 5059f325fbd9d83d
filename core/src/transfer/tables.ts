import { definitionOf, TABLES, type Entry, type Fields, type Journal, type Table } from '../journal';

/** Settings are offered one by one, and the list of imports is of use only in its own account. */
export type RestoredTable = Exclude<Table, 'settings' | 'imports'>;

/** The tables that an import adds to, in the registry's order. */
export const RESTORED_TABLES = TABLES.filter(
  (table): table is RestoredTable => table !== 'settings' && table !== 'imports',
);

/** Whether a table says what happened on a date. The others can also say what is planned. */
export const isDaily = (table: Table) => definitionOf(table).storedIn === 'day';

/** What the Export and Import screens call each table. */
export const tableName = (table: Table) => definitionOf(table).names[1];

export function keyOf(table: Table, entry: Entry<Table>): string {
  let key = '';
  for (const field of definitionOf(table).key) key += (key && ' ') + String((entry as Fields)[field]);
  return key;
}

export function countIn(journal: Journal, table: RestoredTable): number {
  if (!isDaily(table)) return (journal[table as keyof Journal] as unknown[]).length;
  const { dayField = '' } = definitionOf(table);
  return journal.days.reduce((sum, day) => {
    if (table === 'taglogs') return sum + day.tagIds.length;
    return (
      sum +
      (table === 'checkins' ? ['morning', 'evening'] : [dayField]).filter((field) => field in day).length
    );
  }, 0);
}
