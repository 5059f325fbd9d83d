import * as v from 'valibot';
import type { RecordCipher } from '../keys/record-cipher';
import { hasFirstDays, type Replica } from '../store/replica';
import { nextEpoch } from '../store/replica-state';
import { Outbox, type Outgoing } from './outbox';
import { takeReadableRows, type RowsCheck } from './readable-rows';
import { openAnswer, takeAnswer, type Opened, type Pushed } from './take-answer';
import { ask, SYNC_ANSWER, type SyncAnswer, type SyncServer } from './wire';

/** A smaller change in the clock's error is not worth a write. */
const CLOCK_TOLERANCE_MS = 2000;

interface Page {
  /** The device's epoch and cursor when it made the request. */
  from: { epoch: number; cursor: string | null };
  pushed: Pushed;
  answer: SyncAnswer;
  opened?: Opened;
  /** Set if it is being opened ahead of its turn. */
  opening?: Promise<void>;
  /** The page after it, once that has been asked for. */
  next?: Promise<Page>;
  clockOffset: number;
}

/** The smallest correction to the device's clock that puts the server's time within the request. */
function clockOffsetOf(serverTime: number, sentAt: number, answeredAt: number): number {
  return Math.max(serverTime - answeredAt, Math.min(0, serverTime - sentAt));
}

const recordsOf = (page: Page, cipher: RecordCipher, texts?: (string | null)[]) =>
  (page.opened ??= openAnswer(page.answer, page.pushed, cipher, texts));

/** Ignores a failure for now. It is thrown when the page is awaited in its turn. */
const ignore = () => undefined;

async function openAhead(page: Page, cipher: RecordCipher): Promise<void> {
  recordsOf(page, cipher, await cipher.openPage?.(page.answer.records));
}

/** Pushes unsent records, and pulls until none are left. Only one may run on a storage at a time. */
export class Exchange {
  readonly outbox: Outbox;
  /** A page that storage has not taken yet. Keeping it stops a full device from downloading it again and again. */
  private unstored?: Page;

  constructor(
    private readonly replica: Replica,
    private readonly server: SyncServer,
    /** Hears of each page once it is stored. */
    private readonly onPage?: (answer: SyncAnswer) => void,
  ) {
    this.outbox = new Outbox(replica.store);
  }

  /**
   * Resolves when everything is pushed and pulled. Whenever it rejects, it can simply be run again.
   * `check` is for a journal that began with readable rows. No other takes any.
   */
  async run(cipher: RecordCipher, check?: RowsCheck): Promise<void> {
    const { replica } = this;
    await replica.open();
    await this.pushAndPull(cipher);
    const isDue = check && !replica.store.state.readableRowsErased;
    const rows = isDue && (await takeReadableRows(replica, this.server, check));
    // Another device may have sealed and erased them just now.
    if (rows && rows !== 'taken') await this.pushAndPull(cipher);
    if (!replica.store.state.pulledOnce)
      await replica.transact((transaction) => transaction.update({ pulledOnce: true }));
    if (!rows || rows === 'refused') return;

    if (rows === 'taken') {
      await this.pushAndPull(cipher);
      if (this.outbox.hasRefusals()) return;
      await ask(() => this.server.eraseReadableRows(), v.unknown());
    }
    await replica.transact((transaction) => transaction.update({ readableRowsErased: true }));
  }

  private async pushAndPull(cipher: RecordCipher): Promise<void> {
    let wasStored: boolean;
    let next: Promise<Page> | undefined;
    do {
      await this.startOverIfDue(cipher);
      if (!this.unstored) {
        this.unstored = await (next ??
          this.fetch(cipher, this.replica.store.state, this.outbox.nextPage(cipher)));
        next = this.fetchAhead(this.unstored, cipher);
        next?.then((page) => this.fetchAhead(page, cipher)).catch(ignore);
      }
      wasStored = await this.store(this.unstored, cipher);
      if (!wasStored) next = undefined;
    } while (!wasStored || !this.replica.store.state.caughtUp || this.outbox.hasWaiting());
  }

  /** With another journal, or with damage on this device, every record is compared with the server's afresh. */
  private async startOverIfDue({ journalId }: RecordCipher): Promise<void> {
    const { store } = this.replica;
    const isDue = () => store.state.journalId !== journalId || store.unrepaired().length > 0;
    if (!isDue()) return;
    await this.replica.transact((transaction) => {
      if (!isDue()) return;
      const repaired = [...store.state.repaired, ...store.unrepaired()];
      transaction.update({ ...nextEpoch(store.state), journalId, repaired });
    });
  }

  /** In a long pull with nothing to push, the next two pages are fetched and opened while storage takes this one. */
  private fetchAhead(page: Page, cipher: RecordCipher): Promise<Page> | undefined {
    const { from, answer } = page;
    if (page.next || !answer.more || answer.reset || this.outbox.hasWaiting()) return page.next;
    page.next = this.fetch(cipher, { epoch: from.epoch, cursor: answer.cursor }, []);
    page.next.then((next) => void (next.opening = openAhead(next, cipher).catch(ignore)), ignore);
    return page.next;
  }

  private async fetch(
    cipher: RecordCipher,
    { epoch, cursor }: Page['from'],
    pushed: Outgoing[],
  ): Promise<Page> {
    const { outbox } = this;
    const { now } = this.replica.host;
    const records = pushed.map(({ key, base, sealed }) => ({ key, base, sealed }));
    const request = { journal: cipher.journalId, cursor, limit: outbox.pageRecords, records };
    const sentAt = now();
    const answer = await ask(() => this.server.sync(request), SYNC_ANSWER).catch((error: unknown) => {
      outbox.failed();
      throw error;
    });
    outbox.delivered(pushed, answer.rejected);
    return {
      from: { epoch, cursor },
      pushed: new Map(pushed.map((record) => [record.key, record])),
      answer,
      clockOffset: clockOffsetOf(answer.serverTime, sentAt, now()),
    };
  }

  /** False if another tab has moved on since the page was asked for, which makes the page out of date. */
  private async store(page: Page, cipher: RecordCipher): Promise<boolean> {
    const { from, pushed, answer, clockOffset } = page;
    const { replica } = this;
    await page.opening;
    // Once Today has the days that it needs, the older pages of a first pull cost one redraw, with the last.
    const quiet = answer.more && !replica.store.state.pulledOnce && hasFirstDays(replica.history());
    let isCurrent = false;
    await replica.transact((transaction) => {
      const { state } = transaction;
      isCurrent = state.epoch === from.epoch && state.cursor === from.cursor;
      if (!isCurrent) return;
      takeAnswer(transaction, answer, pushed, recordsOf(page, cipher));
      if (Math.abs(clockOffset - state.clockOffset) > CLOCK_TOLERANCE_MS) transaction.update({ clockOffset });
      if (answer.records.length > 0) transaction.update({ lastSavedAt: replica.host.now() });
    }, quiet);
    this.unstored = undefined;
    if (isCurrent) this.onPage?.(answer);
    return isCurrent;
  }
}
