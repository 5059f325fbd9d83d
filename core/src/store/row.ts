import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import type { Fields } from '../journal';

export const EDIT = v.looseObject({
  id: v.string(),
  /** When it was made, in milliseconds. It decides only between edits that did not see each other. */
  at: v.number(),
  /** Absent if the person entered it. An imported edit has the id of its import. */
  origin: v.optional(v.string()),
  /** What it says of the row: `present` or `deleted`. The next edit to see it takes this away. */
  says: v.optional(v.string()),
  /** The values that it set. An edit that sees one of them and sets it again takes it away. */
  fields: v.optional(v.record(v.string(), v.unknown())),
});
export type Edit = v.InferOutput<typeof EDIT>;

/**
 * An entry as it is stored: its edits, in order of id, each with only what still stands of it. So two values
 * of one field are always from edits that did not see each other, and no clock is needed to tell.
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

/** An edit with only the given claim and values left of it. */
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

/** Keeps every edit of either side, less whatever either side has taken away from it. */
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
