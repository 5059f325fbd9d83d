import type * as v from 'valibot';
import { convertReadableRow } from '../store/first-release';
import type { Replica } from '../store/replica';
import { ask, READABLE_ROWS, type SyncServer } from './wire';

// The server holds the first release's entries as readable rows, until a device has sealed them.

type ReadableRows = v.InferOutput<typeof READABLE_ROWS>['rows'];

/** Whether these are exactly the rows that the journal began with. The server could make up any others. */
export type RowsCheck = (rows: ReadableRows) => boolean;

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

/**
 * Merges them into this device's records, if they pass the check. Doing so again changes nothing, so a device never
 * has rows erased on the word of another.
 */
export async function takeReadableRows(replica: Replica, server: SyncServer, check: RowsCheck) {
  const rows = await fetchReadableRows(server.readableRows);
  if (rows.length === 0) return 'none';
  if (!check(rows)) return 'refused';
  const converted = rows.flatMap(({ table, row }) => convertReadableRow(table, row) ?? []);
  await replica.transact((transaction) => {
    for (const { address, row } of converted) transaction.merge(address.record, { [address.row]: row });
  });
  return 'taken';
}
