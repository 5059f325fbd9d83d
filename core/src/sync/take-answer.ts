import type { RecordCipher } from '../keys/record-cipher';
import { isRecordName } from '../store/address';
import { mergeAllRows, rowsBeyond, type JournalRecord, type Rows } from '../store/record';
import { nextEpoch } from '../store/replica-state';
import type { Transaction } from '../store/transaction';
import { rowsIn } from './sealed-rows';
import type { SyncAnswer } from './wire';

/** What was pushed, by key, so that its echo need not be opened. */
export type Pushed = ReadonlyMap<string, { sealed: string; rows: Rows | null }>;

/**
 * A damaged record is never merged. A device that has its rows sends those in its place. A device that has none
 * sends the damaged bytes back once, so that the other devices pull them and repair the record.
 */
function afterDamage(record: JournalRecord, sealed: string): JournalRecord {
  const unsent = Object.keys(record.rows);
  if (unsent.length > 0) return { rows: record.rows, unsent };
  return {
    rows: record.rows,
    unsent,
    unreadable: { sealed, toResend: record.unreadable?.sealed !== sealed },
  };
}

function afterMerge(record: JournalRecord, theirs: Rows): JournalRecord {
  const rows = mergeAllRows(record.rows, theirs);
  return { rows, unsent: rowsBeyond(rows, theirs) };
}

/** The rows in each of a page's records, by key. Null for a damaged one. */
export type Opened = ReadonlyMap<string, Rows | null>;

/** `texts` are the records' own, if they have been opened already. */
export function openAnswer(
  { records }: SyncAnswer,
  pushed: Pushed,
  cipher: RecordCipher,
  texts?: (string | null)[],
): Opened {
  const opened = new Map<string, Rows | null>();
  for (const [index, { key, sealed }] of records.entries()) {
    const echo = pushed.get(key);
    if (isRecordName(key))
      opened.set(
        key,
        echo?.sealed === sealed ? echo.rows : rowsIn(texts?.[index] ?? cipher.open(key, sealed)),
      );
  }
  return opened;
}

/** Merges a page into the device's records. Whatever the server's copy then lacks is marked to be sent. */
export function takeAnswer(transaction: Transaction, answer: SyncAnswer, pushed: Pushed, opened: Opened) {
  if (answer.reset) transaction.update(nextEpoch(transaction.state));
  const { epoch } = transaction.state;
  // A conflict's present version follows in `records`. If none does, the server has none.
  for (const key of answer.conflicts) {
    const record = transaction.record(key);
    if (pushed.has(key) && record.merged?.epoch === epoch)
      transaction.setRecord(key, { ...record, merged: undefined });
  }
  for (const { key, version, sealed } of answer.records) {
    const theirs = opened.get(key);
    if (theirs === undefined) continue;
    const record = transaction.record(key);
    const next = theirs ? afterMerge(record, theirs) : afterDamage(record, sealed);
    transaction.setRecord(key, { ...next, merged: { epoch, version } });
  }
  transaction.update({ cursor: answer.cursor, caughtUp: !answer.more });
}
