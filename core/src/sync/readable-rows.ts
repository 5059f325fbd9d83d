import type * as v from 'valibot';
import { SETTINGS_RECORD } from '../store/address';
import { convertReadableRow } from '../store/first-release';
import type { Replica } from '../store/replica';
import type { Transaction } from '../store/transaction';
import { ask, READABLE_ROWS, type SyncServer } from './wire';

// The server holds the first release's entries as readable rows, until a device has sealed them.

type ReadableRows = v.InferOutput<typeof READABLE_ROWS>['rows'];

/** Whether these are exactly the rows that the journal began with. The server could make up any others. */
export type RowsCheck = (rows: ReadableRows) => boolean;

/** A row in the journal itself, which says that they are all sealed, and so may be erased. */
const SEALED_MARK = { record: SETTINGS_RECORD, row: 'readable-rows-sealed' };

export const areSealed = ({ store }: Replica) =>
  store.records.get(SEALED_MARK.record)?.rows[SEALED_MARK.row] !== undefined;

export function markSealed(transaction: Transaction): void {
  if (transaction.row(SEALED_MARK).length > 0) return;
  transaction.setRow(SEALED_MARK, [{ id: 'sealed', at: 0, says: 'present' }]);
}

export async function fetchReadableRows(fetchPage: SyncServer['readableRows']): Promise<ReadableRows> {
  const rows: ReadableRows = [];
  let after: string | undefined;
  do {
    const page = await ask(() => fetchPage(after), READABLE_ROWS);
    rows.push(...page.rows);
    after = page.next ?? undefined;
  } while (after !== undefined);
  return rows;
}

/** Merges them into this device's records, unless they are sealed already. False if they failed the check. */
export async function takeReadableRows(replica: Replica, server: SyncServer, check: RowsCheck) {
  if (areSealed(replica)) return true;
  const rows = await fetchReadableRows(server.readableRows);
  if (!check(rows)) return false;
  const converted = rows.flatMap(({ table, row }) => convertReadableRow(table, row) ?? []);
  await replica.transact((transaction) => {
    for (const { address, row } of converted) transaction.merge(address.record, { [address.row]: row });
  });
  return true;
}
