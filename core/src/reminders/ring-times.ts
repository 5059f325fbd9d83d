import { instantOf, wallClockAt } from '../calendar';
import type { Replica } from '../store';
import { planReminders } from './plan';

/** The plan as bare instants, which is all that the server is told: no date, kind of check-in or zone. */
export function ringTimesOf(replica: Replica): number[] {
  const plan = planReminders(replica.journal.get(), wallClockAt(new Date(serverNow(replica))));
  return [...new Set(plan.map(({ at }) => instantOf(at).getTime()))].sort((a, b) => a - b);
}

const serverNow = ({ host, store }: Replica) => host.now() + store.state.clockOffset;

/**
 * Keeps the server's ring times equal to the plan, while some browser of the account has reminders on.
 * Every device does this, so a check-in on a phone silences a browser. The times ride on sync requests.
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
    // Half a journal gives a wrong plan.
    if (!this.onServer || !pulledOnce || !caughtUp) return undefined;
    const wanted = ringTimesOf(this.replica);
    const now = serverNow(this.replica);
    const ahead = (times: number[]) => times.filter((time) => time > now).join();
    // A plan is sent once, or two devices in different zones would take turns for ever.
    const isKnown = [this.onServer, this.lastSent].some((times) => times && ahead(times) === ahead(wanted));
    return isKnown ? undefined : wanted;
  }

  onAnswer(sent: number[] | undefined, answer: { ringTimes?: number[]; records: unknown[] }): void {
    this.onServer = answer.ringTimes;
    this.lastSent = this.onServer && (sent ?? this.lastSent);
    // Records may change the plan, and storing them leads here anyway.
    if (answer.records.length === 0) this.syncIfBehind();
  }

  /** A save has a request of its own to ride on. */
  private syncIfBehind(): void {
    if (this.onServer && this.replica.unsentChanges().length === 0 && this.toSend()) this.syncSoon();
  }
}
