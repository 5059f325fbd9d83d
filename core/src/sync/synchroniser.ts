import * as v from 'valibot';
import type { LocalDate } from '../calendar';
import type { Day } from '../journal';
import { forEachPausing } from './host';
import { markAllUnsent, mergeAnswer, takeRow } from './merge';
import { Outbox } from './outbox';
import type { Replica } from './replica';
import type { Row } from './rows';
import { clockOffset, sealed } from './stamps';
import { tidyScores } from './tidy-scores';
import { tidyTags } from './tidy-tags';
import { readAnswer, requestOf, type Answer, type Transport } from './wire';

/** How long a reading of the server's clock is trusted, and so how far off an unnoticed clock change can be. */
const READING_LIFE_MS = 5 * 60_000;

/** How long pulled pages may wait to be written together, and so the most fetching that a crash can waste. */
const GATHER_MS = 1500;

const cursorRefused = v.object({ field: v.literal('cursor') });

interface Listener {
  /** A page has arrived. `busy` is whether this is more than a look that found nothing. */
  received(page: { rows: number; busy: boolean }): void;
  /** What has arrived is in storage. */
  stored(): void;
}

/** Brings a replica and the server level. Only one may run on a storage at a time. */
export class Synchroniser {
  readonly outbox: Outbox;
  private reading?: { at: number; offset: number };
  private tidiedRevision = -1;
  private scored?: { days: readonly Day[]; dates: Set<LocalDate> };

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
    private readonly listener?: Listener,
  ) {
    this.outbox = new Outbox(replica.store.contents);
  }

  /** Resolves when everything is pushed and pulled. Whenever it rejects, it can simply be run again. */
  async run(): Promise<void> {
    await this.replica.open();
    let scores = false;
    for (;;) {
      const { more, changed } = await this.exchange(scores);
      // Scores go only while they are those of everything that the server holds.
      if (changed) scores = false;
      if (more || this.outbox.waiting({ scores }).length > 0) continue;
      await this.repair();
      scores = await this.tidy();
      if (this.outbox.waiting({ scores }).length === 0) return;
    }
  }

  private async exchange(scores: boolean): Promise<{ more: boolean; changed: boolean }> {
    const { replica } = this;
    const pushed = await this.sealPage(scores);
    const { days } = replica.journal.get();
    const { cursor } = replica.store.state;
    // A new device waits for its first page to show anything.
    const until = cursor === null ? 0 : replica.host.now() + GATHER_MS;
    let answer = await this.ask(cursor, pushed).catch(async (error: unknown) => {
      if (v.is(cursorRefused, error)) await this.startOver();
      throw error;
    });
    try {
      // A day's rows can be spread over many pages, and writing each page would write that day again each time.
      while (answer.more && replica.host.now() < until && this.outbox.waiting({ scores }).length === 0) {
        const next = await this.ask(answer.cursor, []);
        if (next.reset) break;
        answer = { ...answer, cursor: next.cursor, more: next.more, rows: answer.rows.concat(next.rows) };
      }
    } finally {
      await this.take(pushed, answer);
    }
    return { more: answer.more, changed: answer.reset || days !== replica.journal.get().days };
  }

  private async take(pushed: Row[], answer: Answer): Promise<void> {
    const { replica } = this;
    await replica.transact(async (transaction) => {
      await mergeAnswer(transaction, pushed, answer, replica.host.pause);
      transaction.update({ clockOffset: this.reading?.offset ?? 0 });
      if (pushed.length > answer.refused.size || answer.rows.length > 0)
        transaction.update({ lastSavedAt: replica.host.now() });
    });
    this.listener?.stored();
  }

  private startOver(): Promise<void> {
    return this.replica.transact(async (transaction) => {
      await markAllUnsent(transaction, this.replica.host.pause);
      transaction.update({ cursor: null });
    });
  }

  /** Without a fresh reading of the server's clock nothing is pushed: the pull fetches one. */
  private async sealPage(scores: boolean): Promise<Row[]> {
    let page: Row[] = [];
    await this.replica.transact((transaction) => {
      const now = this.replica.host.now();
      const { reading } = this;
      if (!reading || now < reading.at || now > reading.at + READING_LIFE_MS) return;
      page = this.outbox.nextPage({ scores }).map((row) => {
        const ready = sealed(row, Math.round(now + reading.offset));
        if (ready !== row) transaction.set(ready);
        return ready;
      });
    });
    return page;
  }

  private async ask(cursor: string | null, pushed: Row[]): Promise<Answer> {
    const { now, pause } = this.replica.host;
    const sentAt = now();
    const body = await this.transport(requestOf(cursor, pushed, this.outbox.pullLimit())).catch(
      (error: unknown) => {
        this.outbox.failed();
        throw error;
      },
    );
    const at = now();
    const answer = await readAnswer(body, pushed, pause);
    this.reading = { at, offset: clockOffset(answer.serverTime, sentAt, at) };
    this.outbox.delivered(answer.refused.keys());
    this.listener?.received({ rows: answer.rows.length, busy: answer.more || answer.rows.length > 0 });
    return answer;
  }

  /** Pulls everything again to replace damaged records. The real cursor stays, as it detects a restore. */
  private async repair(): Promise<void> {
    const { replica } = this;
    const damaged = replica.store.unrepaired();
    if (damaged.length === 0) return;
    let cursor: string | null = null;
    for (let more = true; more;) {
      const answer = await this.ask(cursor, []);
      await replica.transact((transaction) =>
        forEachPausing(answer.rows, replica.host.pause, (row) => takeRow(transaction, row)),
      );
      ({ cursor, more } = answer);
    }
    await replica.transact((transaction) =>
      transaction.update({ repaired: [...transaction.state.repaired, ...damaged] }),
    );
  }

  /** Returns whether it ran: it does not if an entry was saved since the last push. */
  private async tidy(): Promise<boolean> {
    const { replica } = this;
    let level = true;
    let written: LocalDate[] = [];
    let revision = this.tidiedRevision;
    await replica.transact((transaction) => {
      level = this.outbox.waiting({ scores: false }).length === 0;
      if (!level || transaction.state.revision === revision) return;
      revision = transaction.state.revision;
      tidyTags(transaction, replica.host.newId);
      const history = replica.history();
      if (this.scored?.days !== history.days) this.scored = { days: history.days, dates: new Set() };
      written = tidyScores(transaction, history, this.scored.dates, replica.now());
    });
    this.tidiedRevision = revision;
    for (const date of written) this.scored?.dates.add(date);
    return level;
  }
}
