import { instantOf, wallClockAt } from '../calendar';
import type { Replica } from '../store';
import { planReminders } from './plan';

/** The reminder plan as instants. The server is told nothing else: no date, kind of check-in or zone. */
export function ringTimesOf(replica: Replica): number[] {
  const plan = planReminders(replica.journal.get(), wallClockAt(new Date(serverNow(replica))));
  return [...new Set(plan.map(({ at }) => instantOf(at).getTime()))].sort((a, b) => a - b);
}

const serverNow = ({ host, store }: Replica) => host.now() + store.state.clockOffset;

/**
 * Keeps the server's ring times equal to the plan, while some browser of the account has reminders on. Every device
 * does this, so a check-in on a phone silences a browser. The times are sent with sync requests.
 */
export class RingTimesSender {
  /** Undefined while no browser is subscribed. */
  private onServer?: number[];
  private lastSent?: number[];

  constructor(
    private readonly replica: Replica,
    private readonly syncSoon: () => void,
  ) {
    replica.revision.subscribe(() => this.syncIfBehind());
  }

  /** What the next request should carry, if anything. */
  toSend(): number[] | undefined {
    const { pulledOnce, caughtUp } = this.replica.store.state;
    // A journal that is only partly pulled would give a wrong plan.
    if (!this.onServer || !pulledOnce || !caughtUp) return undefined;
    const wanted = ringTimesOf(this.replica);
    const now = serverNow(this.replica);
    const ahead = (times: number[]) => times.filter((time) => time > now).join();
    // Each plan is sent only once, or two devices in different zones would overwrite each other for ever.
    const isKnown = [this.onServer, this.lastSent].some((times) => times && ahead(times) === ahead(wanted));
    return isKnown ? undefined : wanted;
  }

  onAnswer(sent: number[] | undefined, answer: { ringTimes?: number[]; records: unknown[] }): void {
    this.onServer = answer.ringTimes;
    this.lastSent = this.onServer && (sent ?? this.lastSent);
    // New records may change the plan, and storing them runs this check anyway.
    if (answer.records.length === 0) this.syncIfBehind();
  }

  /** Starts a sync if the server's times are out of date, unless unsent changes are about to start one. */
  private syncIfBehind(): void {
    if (this.onServer && this.replica.unsentChanges().length === 0 && this.toSend()) this.syncSoon();
  }
}
