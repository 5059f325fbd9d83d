import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import type { Fields } from '../journal';

export const EDIT = v.looseObject({
  id: v.string(),
  /** When it was made, in milliseconds. It decides only between edits that did not see each other. */
  at: v.number(),
  /** Absent if the person entered it. An imported edit has the id of its import. */
  origin: v.optional(v.string()),
  /** Whether it makes the row `present` or `deleted`. A later edit that has seen it clears this. */
  says: v.optional(v.string()),
  /** The values that it set. A later edit that has seen one and sets it again removes it from here. */
  fields: v.optional(v.record(v.string(), v.unknown())),
});
export type Edit = v.InferOutput<typeof EDIT>;

/**
 * An entry as it is stored: its edits in order of id, each without what later edits have replaced. So two values of
 * one field always come from concurrent edits, and no clock is needed to tell.
 */
export type Row = readonly Edit[];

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
  return { ...rest, ...(says && { says }), ...(fields && Object.keys(fields).length > 0 && { fields }) };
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
