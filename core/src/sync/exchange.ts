import * as v from 'valibot';
import type { RecordCipher } from '../keys/record-cipher';
import type { Replica } from '../store/replica';
import { nextEpoch } from '../store/replica-state';
import { Outbox, type Outgoing } from './outbox';
import { areSealed, markSealed, takeReadableRows } from './readable-rows';
import { takeAnswer } from './take-answer';
import { ask, SYNC_ANSWER, type SyncAnswer, type SyncServer } from './wire';

/** A smaller change in the clock's error is not worth a write. */
const CLOCK_TOLERANCE_MS = 2000;

interface Page {
  /** Where the device stood when it asked. */
  from: { epoch: number; cursor: string | null };
  pushed: Outgoing[];
  answer: SyncAnswer;
  clockOffset: number;
}

/** The smallest correction to the device's clock that puts the server's time within the request. */
function clockOffsetOf(serverTime: number, sentAt: number, answeredAt: number): number {
  return Math.max(serverTime - answeredAt, Math.min(0, serverTime - sentAt));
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

  /** Resolves when everything is pushed and pulled. Whenever it rejects, it can simply be run again. */
  async run(cipher: RecordCipher): Promise<void> {
    const { replica } = this;
    await replica.open();
    await this.pushAndPull(cipher);
    if (replica.store.state.readableRowsErased) return;

    const wereSealed = areSealed(replica);
    if (!wereSealed) await takeReadableRows(replica, this.server);
    await replica.transact((transaction) => transaction.update({ pulledOnce: true }));
    if (!wereSealed) {
      if (this.outbox.waiting().length > 0) await this.pushAndPull(cipher);
      if (this.outbox.hasRefusals()) return;
      await replica.transact(markSealed);
      await this.pushAndPull(cipher);
    }
    if (this.outbox.hasRefusals()) return;
    await ask(() => this.server.eraseReadableRows(), v.unknown());
    await replica.transact((transaction) => transaction.update({ readableRowsErased: true }));
  }

  private async pushAndPull(cipher: RecordCipher): Promise<void> {
    let wasStored: boolean;
    do {
      await this.startOverIfDue(cipher);
      this.unstored ??= await this.fetch(cipher);
      wasStored = await this.store(this.unstored, cipher);
    } while (!wasStored || !this.replica.store.state.caughtUp || this.outbox.waiting().length > 0);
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

  private async fetch(cipher: RecordCipher): Promise<Page> {
    const { outbox } = this;
    const { now } = this.replica.host;
    const { epoch, cursor } = this.replica.store.state;
    const pushed = outbox.nextPage(cipher);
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
      pushed,
      answer,
      clockOffset: clockOffsetOf(answer.serverTime, sentAt, now()),
    };
  }

  /** False if another tab has moved on since the page was asked for, which makes the page out of date. */
  private async store({ from, pushed, answer, clockOffset }: Page, cipher: RecordCipher): Promise<boolean> {
    let isCurrent = false;
    await this.replica.transact((transaction) => {
      const { state } = transaction;
      isCurrent = state.epoch === from.epoch && state.cursor === from.cursor;
      if (!isCurrent) return;
      takeAnswer(transaction, answer, new Map(pushed.map((record) => [record.key, record])), cipher);
      if (Math.abs(clockOffset - state.clockOffset) > CLOCK_TOLERANCE_MS) transaction.update({ clockOffset });
      if (answer.records.length > 0) transaction.update({ lastSavedAt: this.replica.host.now() });
    });
    this.unstored = undefined;
    if (isCurrent) this.onPage?.(answer);
    return isCurrent;
  }
}
