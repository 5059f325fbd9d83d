import { isEqual } from 'es-toolkit/predicate';
import type { Fields } from '../journal';

/** It may have more properties, from a later release. They are kept. */
export interface Edit {
  id: string;
  /** When it was made, in milliseconds. It decides only between edits that did not see each other. */
  at: number;
  /** Absent if the person entered it. An imported edit has the id of its import. */
  origin?: string;
  /** Whether it makes the row `present` or `deleted`. A later edit that has seen it clears this. */
  says?: string;
  /** The values that it set. A later edit that has seen one and sets it again removes it from here. */
  fields?: Fields;
}

/**
 * An entry as it is stored: its edits in order of id, each without what later edits have replaced. So two values of
 * one field always come from concurrent edits, and no clock is needed to tell.
 */
export type Row = readonly Edit[];

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isEdit = (value: unknown): value is Edit =>
  isFields(value) &&
  typeof value.id === 'string' &&
  typeof value.at === 'number' &&
  (value.origin === undefined || typeof value.origin === 'string') &&
  (value.says === undefined || typeof value.says === 'string') &&
  (value.fields === undefined || isFields(value.fields));

/** Not a schema, which would copy every edit of the journal at each launch. */
export const isRow = (value: unknown): value is Row => Array.isArray(value) && value.every(isEdit);

export interface MergeRules {
  deletionIsFinal?: boolean;
}

export const isEntered = (edit: Edit) => edit.origin === undefined;
export const isDeleted = (row: Row) => row.some((edit) => edit.says === 'deleted');

/** An entered edit beats a deletion that it did not see. An imported or generated one does not. */
export function isLive(row: Row, { deletionIsFinal }: MergeRules): boolean {
  if (!isDeleted(row)) return row.some((edit) => edit.says === 'present');
  return !deletionIsFinal && row.some((edit) => edit.says === 'present' && isEntered(edit));
}

/** A copy of an edit with its `says` and `fields` replaced. */
export function reduced(edit: Edit, says: string | undefined, fields: Fields | undefined): Edit {
  const { says: _says, fields: _fields, ...rest } = edit;
  const left: Edit = rest;
  if (says) left.says = says;
  if (fields && Object.keys(fields).length > 0) left.fields = fields;
  return left;
}

/** A row that is not live holds no values, so what is deleted is really gone. */
export function rowOf(edits: Edit[], rules: MergeRules): Row {
  edits.sort((a, b) => (a.id < b.id ? -1 : 1));
  return isLive(edits, rules) ? edits : edits.map((edit) => reduced(edit, edit.says, undefined));
}

function inBoth(a: Fields = {}, b: Fields = {}): Fields {
  return Object.fromEntries(Object.entries(a).filter(([field]) => field in b));
}

/** Keeps every edit of either side, without the parts that either side has since replaced. */
export function mergeRows(a: Row, b: Row, rules: MergeRules): Row {
  if (isEqual(a, b)) return a;
  const [aIsLive, bIsLive] = [isLive(a, rules), isLive(b, rules)];
  // If an edit undoes a deletion, the entry comes back as its editor had it, and not as one lone field.
  const fieldsOf = (mine: Edit, theirs: Edit) =>
    aIsLive === bIsLive ? inBoth(mine.fields, theirs.fields) : (aIsLive ? mine : theirs).fields;

  const edits = new Map(a.map((edit) => [edit.id, edit]));
  for (const theirs of b) {
    const mine = edits.get(theirs.id);
    // One id can have several times only for rows from the first release, where the later replaced the earlier.
    if (!mine || theirs.at > mine.at) edits.set(theirs.id, theirs);
    else if (theirs.at === mine.at) {
      const says = mine.says === theirs.says ? mine.says : undefined;
      edits.set(mine.id, reduced({ ...mine, ...theirs }, says, fieldsOf(mine, theirs)));
    }
  }
  return rowOf([...edits.values()], rules);
}
