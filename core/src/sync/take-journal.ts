import type { RecordCipher } from '../keys/record-cipher';
import { isRecordName } from '../store/address';
import type { Replica } from '../store/replica';
import { rowsIn } from './sealed-rows';
import { ask, SYNC_ANSWER, type SyncAnswer, type SyncServer } from './wire';

const PAGE_RECORDS = 200;

/**
 * Merges a journal of the account, such as one that was locked, into this device's records, and sends nothing.
 * Returns how many of its records did not open.
 */
export async function takeJournal(replica: Replica, server: SyncServer, cipher: RecordCipher) {
  let damaged = 0;
  for (let cursor: string | null = null, more = true; more;) {
    const request = { journal: cipher.journalId, cursor, limit: PAGE_RECORDS, records: [] };
    const answer: SyncAnswer = await ask(() => server.sync(request), SYNC_ANSWER);
    await replica.transact((transaction) => {
      for (const { key, sealed } of answer.records) {
        const rows = isRecordName(key) && rowsIn(cipher.open(key, sealed));
        if (rows) transaction.merge(key, rows);
        else damaged++;
      }
    });
    ({ cursor, more } = answer);
  }
  return damaged;
}
