import { SETTINGS_RECORD } from '../store/address';
import { convertReadableRow, type ConvertedRow } from '../store/first-release';
import type { Replica } from '../store/replica';
import type { Transaction } from '../store/transaction';
import { ask, READABLE_ROWS, type SyncServer } from './wire';

// The server holds the first release's entries as readable rows, until a device has sealed them.

/**
 * A row in the journal itself, which says that they are all sealed. From then on no device takes readable
 * rows, so the server cannot use them to slip entries in.
 */
const SEALED_MARK = { record: SETTINGS_RECORD, row: 'readable-rows-sealed' };

export const areSealed = ({ store }: Replica) =>
  store.records.get(SEALED_MARK.record)?.rows[SEALED_MARK.row] !== undefined;

/** Also for a new account, which has none. */
export function markSealed(transaction: Transaction): void {
  if (transaction.row(SEALED_MARK).length > 0) return;
  transaction.setRow(SEALED_MARK, [{ id: 'sealed', at: 0, says: 'present' }]);
}

export async function takeReadableRows(replica: Replica, server: SyncServer): Promise<void> {
  const rows: ConvertedRow[] = [];
  let after: string | undefined;
  do {
    const page = await ask(() => server.readableRows(after), READABLE_ROWS);
    for (const { table, row } of page.rows) rows.push(...(convertReadableRow(table, row) ?? []));
    after = page.next ?? undefined;
  } while (after !== undefined);
  await replica.transact((transaction) => {
    for (const { address, row } of rows) transaction.merge(address.record, { [address.row]: row });
  });
}
