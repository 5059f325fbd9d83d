import type { Entry, Table } from './entries';

/** The fields on which each table's rows merge. Tags come first because their logs refer to them. */
export const KEY_FIELDS = {
  tags: ['id'],
  checkins: ['localDate', 'kind'],
  goals: ['localDate'],
  reflections: ['localDate'],
  taglogs: ['localDate', 'tagId'],
  healthdays: ['localDate'],
  scores: ['localDate'],
  insights: ['localDate'],
  settings: [],
} as const satisfies { [T in Table]: readonly (keyof Entry<T>)[] };

export const TABLES = Object.keys(KEY_FIELDS) as Table[];

export type Key<T extends Table> = Pick<Entry<T>, (typeof KEY_FIELDS)[T][number] & keyof Entry<T>>;

/** One edit to the journal. The changes of one action are saved together or not at all. */
export type Change = { [T in Table]: { table: T; put: Entry<T> } | { table: T; remove: Key<T> } }[Table] & {
  /** For a goal or reflection, the text that the person saw. The change replaces that and no other. */
  startedFrom?: string;
};

/** Entries listed by table. */
export type Entries = { [T in Table]: Entry<T>[] };
