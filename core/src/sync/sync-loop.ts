import type { RecordCipher } from '../keys/record-cipher';
import { Observable, type Lock, type Replica } from '../store';
import { DAY_PREFIX, tableIn } from '../store/address';
import { unsentRows } from '../store/record';
import { Exchange } from './exchange';
import type { RowsCheck } from './readable-rows';
import { takeJournal } from './take-journal';
import { SyncError, type SyncServer } from './wire';

export const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1000;
/** A connection can return with no event to say so, and an entry should still arrive within 30 seconds. */
export const LONGEST_RETRY_MS = 20_000;

export interface LoopHost {
  server: SyncServer;
  /** Held for a whole run, so that tabs take turns. Not the replica's lock: saves never wait for the network. */
  lock: Lock;
  /** Starts a timer and returns what cancels it. */
  after(ms: number, task: () => void): () => void;
  random(): number;
  inForeground(): boolean;
}

/** No answer, a refusal by the server, records from a later release, or a failure of the device's storage. */
export type SyncProblem = SyncError['problem'] | 'storage';

export interface SyncStatus {
  /** While the last try has failed, this is why. */
  state: 'saved' | 'syncing' | SyncProblem;
  /** Entries that the server does not have, refused ones included. */
  unsent: number;
  refused: number;
  /** Records on the server that did not open, and that no device has replaced yet. */
  unreadable: number;
  pulledOnce: boolean;
  /** Days pulled since the app was opened. */
  received: number;
  /** When entries last went to or came from the server, by the device's clock. */
  lastSavedAt: number | null;
}

/** Decides when to sync, and says how it is going. It never gives up until it is stopped. */
export class SyncLoop {
  readonly status: Observable<SyncStatus>;
  /** The cipher of the journal being synced. Undefined while the loop is stopped. */
  cipher?: RecordCipher;
  private check?: RowsCheck;
  private readonly exchange: Exchange;
  private cancelTimer?: () => void;
  private running = false;
  private askedAgain = false;
  private busy = true;
  private failures = 0;
  private problem?: SyncProblem;
  private received = 0;
  private readonly awaitingRun: (() => void)[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly host: LoopHost,
  ) {
    const server: SyncServer = {
      ...host.server,
      sync: (request) =>
        request.journal === this.cipher?.journalId
          ? host.server.sync(request)
          : Promise.reject(new Error('Sync has stopped.')),
    };
    this.exchange = new Exchange(replica, server, ({ records, more }) => {
      this.received += records.filter(({ key }) => key.startsWith(DAY_PREFIX)).length;
      this.busy ||= more;
      this.succeeded();
      this.publish();
    });
    this.status = new Observable(this.currentStatus());
    replica.revision.subscribe(() => {
      this.publish();
      if (!this.running && this.hasWaiting()) this.wake();
    });
  }

  /** With another journal's cipher than last time, all that this device holds is sent to that journal. */
  start(cipher: RecordCipher, check?: RowsCheck): void {
    this.cipher = cipher;
    this.check = check;
    this.wake();
  }

  stop(): void {
    this.cipher = undefined;
    this.cancelTimer?.();
  }

  /** Syncs now, or straight after the run in progress. */
  wake = (): void => {
    if (!this.cipher) return;
    if (this.running) this.askedAgain = true;
    else void this.run(this.cipher);
  };

  /** The person's own request, which shows as `syncing` and also tries refused records again. */
  syncNow = (): void => {
    this.exchange.outbox.retryRefused();
    this.succeeded();
    this.busy = true;
    this.publish();
    this.wake();
  };

  /** Why the server refused a record, if it did. */
  refusalOf = (record: string): string | undefined => this.exchange.outbox.refusalOf(record);

  /** Resolves once a run that began after this call has brought the device up to date. */
  nextRun(): Promise<void> {
    return new Promise((resolve) => {
      this.awaitingRun.push(resolve);
      this.wake();
    });
  }

  /**
   * Merges another journal into the present one, and resolves once the server has the result. Returns how many
   * records did not open.
   */
  async mergeJournal(other: RecordCipher): Promise<number> {
    const damaged = await takeJournal(this.replica, this.host.server, other);
    await this.nextRun();
    if (this.exchange.outbox.hasRefusals()) throw new Error('Part of the other journal could not be moved.');
    return damaged;
  }

  private async run(cipher: RecordCipher): Promise<void> {
    this.cancelTimer?.();
    this.running = true;
    this.askedAgain = false;
    let wait = POLL_MS;
    const awaiting = this.awaitingRun.length;
    try {
      await this.host.lock(() => this.exchange.run(cipher, this.check));
      for (const resolve of this.awaitingRun.splice(0, awaiting)) resolve();
      this.succeeded();
      this.askedAgain ||= this.hasWaiting();
    } catch (error) {
      const known = error instanceof SyncError ? error : undefined;
      this.problem = known?.problem ?? 'storage';
      const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
      wait = Math.max(longest * (1 - this.host.random() / 2), known?.retryAfterMs ?? 0);
    }
    this.running = false;
    this.busy = false;
    this.publish();
    if (this.askedAgain) this.wake();
    else this.wakeAfter(wait);
  }

  private succeeded(): void {
    this.failures = 0;
    this.problem = undefined;
  }

  private wakeAfter(ms: number): void {
    if (!this.cipher) return;
    this.cancelTimer = this.host.after(ms, () => {
      if (this.problem || this.host.inForeground()) this.wake();
      else this.wakeAfter(POLL_MS);
    });
  }

  private hasWaiting(): boolean {
    return this.exchange.outbox.hasWaiting();
  }

  private publish(): void {
    this.status.set(this.currentStatus());
  }

  private currentStatus(): SyncStatus {
    const { store } = this.replica;
    const { pulledOnce, lastSavedAt, epoch } = store.state;
    const counts = { unsent: 0, refused: 0, unreadable: 0 };
    for (const [name, record] of store.unsynced()) {
      const entries = unsentRows(record, epoch).filter(tableIn).length;
      counts.unsent += entries;
      if (this.refusalOf(name)) counts.refused += entries;
      if (record.unreadable && record.merged?.epoch === epoch) counts.unreadable++;
    }
    const syncing = this.busy || !pulledOnce || this.hasWaiting();
    return {
      state: this.problem ?? (syncing ? 'syncing' : 'saved'),
      ...counts,
      pulledOnce,
      received: this.received,
      lastSavedAt,
    };
  }
}
