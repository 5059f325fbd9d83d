import * as v from 'valibot';
import type { Change, Table } from '../journal';
import { parseEntry, replacing, sameEntry, tombstoneOf, type Address, type Marks, type Row } from './rows';
import { enteredMarks, isWeak, nextMarks } from './stamps';
import type { Transaction } from './transaction';

export interface Edit {
  weak: boolean;
  /** Corrected to the server's clock as far as that is known. */
  now: number;
  newId(): string;
}

const WITH_ID: readonly Table[] = ['checkins', 'goals', 'reflections', 'taglogs', 'insights'];
const WITH_CREATED_AT: readonly Table[] = ['checkins', 'insights'];

export function addressOf(change: Change): Address {
  return { table: change.table, entry: 'put' in change ? change.put : change.remove };
}

/** An entry keeps its id and creation time through edits. */
function completed({ table, entry }: Address, replaced: object | undefined, edit: Edit): object {
  const fields: Record<string, unknown> = { ...entry };
  const earlier: Record<string, unknown> = { ...replaced };
  if (WITH_ID.includes(table)) fields.id ??= earlier.id ?? edit.newId();
  if (WITH_CREATED_AT.includes(table))
    fields.createdAt ??= earlier.createdAt ?? new Date(Math.max(0, edit.now)).toISOString();

  const parsed = parseEntry(table, fields, false);
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw new Error(`Not saved: ${v.getDotPath(issue) ?? 'an entry'} in ${table} is not valid.`);
}

function marksFor(transaction: Transaction, table: Table, replaced: Row | undefined, edit: Edit): Marks {
  if (edit.weak) return { ...nextMarks(replaced), weak: true };
  // Before the first pull, settings are the defaults with one change, and must not replace the account's.
  const blind = table === 'settings' && !transaction.state.pulledOnce;
  return enteredMarks(replaced, blind ? 0 : edit.now);
}

/** Logging an imported tag makes it the person's own, so that undoing the import cannot take the log. */
function adoptTag(transaction: Transaction, id: string): void {
  const tag = transaction.get({ table: 'tags', entry: { id } });
  if (tag && !tag.deleted && isWeak(tag))
    transaction.set({ ...tag, weak: undefined, ...enteredMarks(tag, 0) });
}

/**
 * A change that changes nothing is dropped. Forms save all their fields, and a field that was left
 * alone must not undo an edit from another device.
 */
export function applyChange(transaction: Transaction, change: Change, edit: Edit): void {
  const address = addressOf(change);
  const replaced = transaction.get(address);
  const live = replaced?.deleted ? undefined : replaced;
  if (edit.weak && live && !isWeak(live)) return;
  const marks = marksFor(transaction, change.table, replaced, edit);

  if ('remove' in change) {
    if (live) transaction.set(replacing(live, tombstoneOf(address, marks)));
    return;
  }
  const entry = completed(address, live?.entry, edit);
  if (live && sameEntry(live.entry, entry) && isWeak(live) === edit.weak) return;
  transaction.set({ table: change.table, entry, ...marks } as Row);
  if (change.table === 'taglogs' && !edit.weak) adoptTag(transaction, change.put.tagId);
}
