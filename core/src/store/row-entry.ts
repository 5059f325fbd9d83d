import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { defaultsOf, definitionOf, readEntry, type Fields, type Table } from '../journal';
import { isEntered, isLive, type Edit, type Row } from './row';

/** Joins two texts that were written concurrently. */
export const TEXT_SEPARATOR = '\n\n';

/** Sorts the winner last: an entered edit beats an imported or generated one, and then the later wins. */
const byStrength = (a: Edit, b: Edit) =>
  Number(isEntered(a)) - Number(isEntered(b)) || a.at - b.at || (a.id < b.id ? -1 : 1);

function textsOf(edits: Edit[], field: string): unknown[] {
  const withText = edits.filter((edit) => typeof edit.fields?.[field] === 'string');
  const entered = withText.filter(isEntered);
  return uniq((entered.length > 0 ? entered : withText).map((edit) => edit.fields![field]));
}

/** The winning value of each field that has been set, known to this release or not. */
export function fieldsOf(row: Row): Fields {
  const fields: Fields = {};
  for (const edit of row.length > 1 ? [...row].sort(byStrength) : row) Object.assign(fields, edit.fields);
  return fields;
}

/** The entry that a row makes. Undefined if it is deleted, or if this release cannot read it. */
export function entryOf(table: Table, key: object, row: Row): Fields | undefined {
  const definition = definitionOf(table);
  if (!isLive(row, definition)) return undefined;
  const entry = readEntry(table, Object.assign(fieldsOf(row), key));
  const { keepsBoth } = definition;
  if (!entry || !keepsBoth || row.length === 1) return entry;
  const texts = textsOf([...row].sort(byStrength), keepsBoth);
  return texts.length > 1 ? { ...entry, [keepsBoth]: texts.join(TEXT_SEPARATOR), conflicted: true } : entry;
}

/** Only what differs is an edit: a field that was left alone must not undo one made on another device. */
export function changedFields(table: Table, entry: Fields, before: Fields): Fields {
  const { key, mergesWhole } = definitionOf(table);
  const defaults = defaultsOf(table);
  const values: Fields = {};
  const changed: Fields = {};
  for (const field in entry) {
    const value = entry[field];
    if (value === undefined || key.includes(field)) continue;
    values[field] = value;
    if (!isEqual(value, field in before ? before[field] : defaults[field])) changed[field] = value;
  }
  return mergesWhole && Object.keys(changed).length > 0 ? values : changed;
}

export const firstEditAt = (row: Row) => Math.min(...row.map((edit) => edit.at));
export const lastEditAt = (row: Row) => Math.max(0, ...row.map((edit) => edit.at));
