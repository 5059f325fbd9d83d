import { TABLES, type Entry, type Key, type Table } from './entries';

/** One edit to the journal. The changes of one action are saved together or not at all. */
export type Change = { [T in Table]: { table: T; put: Entry<T> } | { table: T; remove: Key<T> } }[Table] & {
  /**
   * The text that the form showed when it was opened. Any other text that has arrived since is kept beside the new
   * one.
   */
  startedFrom?: string;
};

/** Entries listed by table. */
export type Entries = { [T in Table]: Entry<T>[] };

export function noEntries(): Entries {
  return Object.fromEntries(TABLES.map((table) => [table, []])) as Record<Table, never[]>;
}
