import * as v from 'valibot';
import type { Lock } from './host';
import { Observable } from './observable';
import type { Replica } from './replica';
import { Synchroniser } from './synchroniser';
import type { Transport } from './wire';

export const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1000;
/** A connection can return with no event to say so, and an entry should still arrive within 30 seconds. */
export const LONGEST_RETRY_MS = 20_000;

export interface LoopHost {
  transport: Transport;
  /** Held for a whole run, so that tabs take turns. Not the replica's lock: saves never wait for the network. */
  lock: Lock;
  /** Starts a timer and returns what cancels it. */
  after(ms: number, task: () => void): () => void;
  random(): number;
  inForeground(): boolean;
}

export interface SyncStatus {
  state: 'saved' | 'syncing' | 'offline';
  /** Entries that the server does not have, refused ones included. */
  unsent: number;
  refused: number;
  pulledOnce: boolean;
  /** Rows pulled since the app was opened. */
  received: number;
  /** When entries last went to or came from the server, by the device's clock. */
  lastSavedAt: number | null;
}

const askedToWait = v.object({ retryAfterMs: v.number() });

/** Decides when to sync, and says how it is going. It never gives up until it is stopped. */
export class SyncLoop {
  readonly status: Observable<SyncStatus>;
  private readonly synchroniser: Synchroniser;
  private unsubscribe?: () => void;
  private cancelTimer?: () => void;
  private running = false;
  private askedAgain = false;
  private busy = true;
  private failures = 0;
  private received = 0;
  private readonly awaitingRun: (() => void)[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly host: LoopHost,
  ) {
    const transport: Transport = (request) =>
      this.unsubscribe ? host.transport(request) : Promise.reject(new Error('Sync has stopped.'));
    this.synchroniser = new Synchroniser(replica, transport, {
      received: ({ rows, busy }) => {
        this.received += rows;
        this.busy ||= busy;
        this.publish();
      },
      stored: () => {
        this.failures = 0;
        this.publish();
      },
    });
    this.status = new Observable(this.currentStatus());
    replica.revision.subscribe(() => this.publish());
  }

  start(): void {
    this.unsubscribe ??= this.replica.revision.subscribe(() => {
      if (!this.running && this.hasWaiting()) this.wake();
    });
    this.wake();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.cancelTimer?.();
  }

  /** Syncs now, or straight after the run in progress. */
  wake = (): void => {
    if (!this.unsubscribe) return;
    if (this.running) this.askedAgain = true;
    else void this.run();
  };

  /** The person's own request, which shows as `syncing` and also tries refused rows again. */
  syncNow = (): void => {
    this.synchroniser.outbox.retryRefused();
    this.failures = 0;
    this.busy = true;
    this.publish();
    this.wake();
  };

  /** Resolves once a run that began after this call has brought the device up to date. */
  nextRun(): Promise<void> {
    return new Promise((resolve) => {
      this.awaitingRun.push(resolve);
      this.wake();
    });
  }

  private async run(): Promise<void> {
    this.cancelTimer?.();
    this.running = true;
    this.askedAgain = false;
    let wait = POLL_MS;
    const awaiting = this.awaitingRun.length;
    try {
      await this.host.lock(() => this.synchroniser.run());
      for (const resolve of this.awaitingRun.splice(0, awaiting)) resolve();
      this.failures = 0;
      this.askedAgain ||= this.hasWaiting();
    } catch (error) {
      const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
      wait = Math.max(
        longest * (1 - this.host.random() / 2),
        v.is(askedToWait, error) ? error.retryAfterMs : 0,
      );
    }
    this.running = false;
    this.busy = false;
    this.publish();
    if (this.askedAgain) this.wake();
    else this.wakeAfter(wait);
  }

  private wakeAfter(ms: number): void {
    if (!this.unsubscribe) return;
    this.cancelTimer = this.host.after(ms, () => {
      if (this.failures > 0 || this.host.inForeground()) this.wake();
      else this.wakeAfter(POLL_MS);
    });
  }

  private hasWaiting(): boolean {
    return this.synchroniser.outbox.waiting({ scores: false }).length > 0;
  }

  private publish(): void {
    this.status.set(this.currentStatus());
  }

  private currentStatus(): SyncStatus {
    const { store } = this.replica;
    const { pulledOnce, lastSavedAt } = store.state;
    // Once there is something to send, the run counts as busy until its scores have gone too.
    this.busy ||= this.running && this.hasWaiting();
    const syncing = this.busy || !pulledOnce || this.hasWaiting();
    return {
      state: this.failures > 0 ? 'offline' : syncing ? 'syncing' : 'saved',
      unsent: store.unsentCount(),
      refused: store.contents.unsentEntries().filter((row) => row.refused !== undefined).length,
      pulledOnce,
      received: this.received,
      lastSavedAt,
    };
  }
}
