import { omitBy, pick } from 'es-toolkit/object';
import * as v from 'valibot';
import { definitionOf, parseEntry, type Change, type Fields, type Table } from '../journal';
import { addressOf, type Address } from './address';
import { isDeleted, isEntered, isLive, reduced, rowOf, type Edit, type Row } from './row';
import { changedFields, entryOf, fieldsOf, TEXT_SEPARATOR } from './row-entry';
import type { Transaction } from './transaction';

/** Who makes a save's edits, and when. */
export interface Author {
  newEdit(): Edit;
  /** False for an import, or for what the app generates. */
  isPerson: boolean;
}

export const addressOfChange = (change: Change) =>
  addressOf(change.table, 'put' in change ? change.put : change.remove);

function checked(table: Table, put: object): Fields {
  const parsed = parseEntry(table, put);
  if (parsed.success) return parsed.output;
  throw new Error(`Not saved: ${v.getDotPath(parsed.issues[0]) ?? 'an entry'} in ${table} is not valid.`);
}

/** Whether a text is one of those that a form showed when it was opened. */
const wasShown = (text: unknown, shown: string) =>
  (TEXT_SEPARATOR + shown + TEXT_SEPARATOR).includes(TEXT_SEPARATOR + String(text) + TEXT_SEPARATOR);

/** Adds an edit that replaces the earlier ones' values, except for any text that arrived after its form was opened. */
function withEdit(table: Table, row: Row, edit: Edit, startedFrom?: string): Row {
  if (row.length === 0) return [edit];
  const definition = definitionOf(table);
  const isReplaced = (value: unknown, field: string) =>
    field in (edit.fields ?? {}) &&
    (field !== definition.keepsBoth || startedFrom === undefined || wasShown(value, startedFrom));
  const seen = row
    .filter(({ id }) => id !== edit.id)
    .map((earlier) => reduced(earlier, undefined, omitBy(earlier.fields ?? {}, isReplaced)));
  return rowOf([...seen, edit], definition);
}

/**
 * Logging an imported tag adds an edit to the tag, so that undoing the import that brought it does not remove the
 * log.
 */
function keepTag(transaction: Transaction, id: string, author: Author): void {
  const address = addressOf('tags', { id });
  const row = transaction.row(address);
  const definition = definitionOf('tags');
  if (!isLive(row, definition) || row.some(isEntered)) return;
  const edit = { ...author.newEdit(), says: 'present' };
  if (author.isPerson) transaction.setRow(address, withEdit('tags', row, edit));
  else if (row.every((other) => other.id !== edit.id))
    transaction.setRow(address, rowOf([...row, { ...edit, fields: fieldsOf(row) }], definition));
}

function remove(transaction: Transaction, address: Address, change: Change, author: Author): void {
  const { table, startedFrom } = change;
  const definition = definitionOf(table);
  const row = transaction.row(address);
  if (!isLive(row, definition)) return;
  const texts = row.flatMap(({ fields }) => fields?.[definition.keepsBoth ?? ''] ?? []);
  if (startedFrom !== undefined && !texts.every((text) => wasShown(text, startedFrom))) return;
  transaction.setRow(address, withEdit(table, row, { ...author.newEdit(), says: 'deleted' }));
}

export function applyChange(
  transaction: Transaction,
  address: Address,
  change: Change,
  author: Author,
): void {
  if ('remove' in change) return remove(transaction, address, change, author);

  const { table } = change;
  const definition = definitionOf(table);
  const entry = checked(table, change.put);
  const row = transaction.row(address);
  const live = isLive(row, definition);
  if (isDeleted(row) && (definition.deletionIsFinal || !author.isPerson)) return;
  if (live && !author.isPerson) return;

  const before = live ? entryOf(table, pick(entry, definition.key), row) : undefined;
  const fields = changedFields(table, entry, before ?? fieldsOf(row));
  if (live && Object.keys(fields).length === 0) return;
  const edit = reduced(author.newEdit(), 'present', fields);
  transaction.setRow(address, withEdit(table, row, edit, change.startedFrom));
  if (change.table === 'taglogs') keepTag(transaction, change.put.tagId, author);
}
