import type { RecordCipher } from '../keys/record-cipher';
import { baseOf, needsSending, type JournalRecord, type Rows } from '../store/record';
import type { RecordStore } from '../store/record-store';
import { sealRows } from './sealed-rows';

/** Well inside the server's limits, and small enough to cross a poor line within the timeout. */
const MAX_PAGE_RECORDS = 500;
const MIN_PAGE_RECORDS = 4;
/** A page's size limit is this many characters for each record that it may have. That is an ordinary day in base64. */
const CHARACTERS_A_RECORD = 2200;
/**
 * While there is more to pull, a push goes ahead only if it has at most this many records. More would mostly
 * conflict.
 */
const FEW_RECORDS = 20;

export interface Outgoing {
  key: string;
  base: number | null;
  sealed: string;
  /** Null for damaged bytes that are sent back as they came. */
  rows: Rows | null;
}

/** Chooses what to push next. Pages shrink after a failed request, and grow again after one that succeeds. */
export class Outbox {
  /** The most records in a page, either way. */
  pageRecords = MAX_PAGE_RECORDS;
  /** The server's reasons, by record. These are not sent again until they change, or the person asks. */
  private readonly refused = new Map<string, { rows: Rows | null; reason: string }>();

  constructor(private readonly store: RecordStore) {}

  /** Why the server refused a record as it is now, if it did. */
  refusalOf = (key: string): string | undefined => {
    const refusal = this.refused.get(key);
    const record = this.store.records.get(key);
    if (!refusal || !record || !needsSending(record, this.store.state.epoch)) return undefined;
    return refusal.rows === (record.unreadable ? null : record.rows) ? refusal.reason : undefined;
  };

  hasRefusals(): boolean {
    return [...this.refused.keys()].some(this.refusalOf);
  }

  private isWaiting = ([key, record]: [string, JournalRecord]) =>
    needsSending(record, this.store.state.epoch) && !this.refusalOf(key);

  waiting(): string[] {
    return this.store
      .unsynced()
      .filter(this.isWaiting)
      .map(([key]) => key);
  }

  hasWaiting(): boolean {
    return this.store.unsynced().some(this.isWaiting);
  }

  /** Tags and settings sort after days, so they go first, and then the newest days. */
  nextPage(cipher: RecordCipher): Outgoing[] {
    const { records, state } = this.store;
    let keys = this.waiting();
    if (!state.caughtUp) {
      keys = keys.filter((key) => records.get(key)!.unsent.length > 0);
      if (keys.length > FEW_RECORDS) return [];
    }
    const page: Outgoing[] = [];
    let room = this.pageRecords * CHARACTERS_A_RECORD;
    for (const key of keys.sort().reverse().slice(0, this.pageRecords)) {
      if (room <= 0) break;
      const record = records.get(key)!;
      const sealed = record.unreadable?.sealed ?? sealRows(cipher, key, record.rows);
      page.push({
        key,
        base: baseOf(record, state.epoch),
        sealed,
        rows: record.unreadable ? null : record.rows,
      });
      room -= sealed.length;
    }
    return page;
  }

  delivered(page: Outgoing[], rejected: { index: number; reason: string }[]): void {
    this.pageRecords = Math.min(MAX_PAGE_RECORDS, this.pageRecords * 2);
    for (const { index, reason } of rejected) {
      const record = page[index];
      if (record) this.refused.set(record.key, { rows: record.rows, reason });
    }
  }

  failed(): void {
    this.pageRecords = Math.max(MIN_PAGE_RECORDS, Math.floor(this.pageRecords / 2));
  }

  retryRefused(): void {
    this.refused.clear();
  }
}
