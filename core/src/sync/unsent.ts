import type { Table } from '../journal';
import { DISCARDED, keyOf, tombstoneOf, type Row } from './rows';
import type { Transaction } from './transaction';

/** A change that the server does not have. */
export interface Unsent {
  table: Table;
  /** The fields on which the row merges, such as `localDate` and `kind`. */
  key: Record<string, string>;
  removed: boolean;
  /** The server's reason, if it refused the change. */
  refused?: string;
}

export function describeUnsent(row: Row): Unsent {
  return { table: row.table, key: keyOf(row), removed: row.deleted === true, refused: row.refused };
}

/** Its tombstone loses to any other version, so sending it fetches the one that the account has. */
export function discardRefused(transaction: Transaction, { table, key }: Unsent): void {
  const row = transaction.get({ table, entry: key });
  if (row?.refused !== undefined) transaction.set(tombstoneOf(row, { stamp: DISCARDED, unsent: true }));
}
