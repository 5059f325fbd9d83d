import { Observable, wipeReplica, wipeSent } from '@burnout/core/store';
import { crossTab } from '../../platform/cross-tab';
import { network } from '../../platform/network';
import { newId } from '../../platform/random';
import { secrets } from '../../platform/secrets';
import { ApiError } from '../api/api-error';
import { DRAFTS, journalDatabase } from '../databases';
import { readHeldKey, writeHeldKey, type HeldKey } from './held-key';
import { nextRecord, type SessionEvent, type SignedIn } from './session-machine';
import {
  NOBODY,
  readSessionRecord,
  writeSessionRecord,
  type SessionRecord,
  type SessionUser,
} from './session-record';

export const SESSION_TOPIC = 'session';

/** While signed in, the journal opens and saves. It syncs only with `access` open, and not `expired`. */
export type Session =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut'; reason?: 'deleted' }
  | ({ status: 'signedIn'; access: 'open' | 'upgradeDue'; journalKey: Uint8Array | null } & SessionUser);

/** Runs the session's state machine on storage that every tab shares. Nothing here waits for the network. */
export class SessionStore {
  readonly session = new Observable<Session>({ status: 'loading' });
  readonly server = new Observable({ address: network.builtInAddress });
  private readonly lock = crossTab.lock('burnout-session');
  private held: HeldKey | null = null;

  async load(): Promise<void> {
    try {
      await this.read();
    } catch {
      if (this.session.get().status === 'loading') this.session.set({ status: 'failed' });
    }
  }

  read(): Promise<SessionRecord> {
    return this.lock(() => this.step());
  }

  dispatch(event: Exclude<SessionEvent, SignedIn>): Promise<SessionRecord> {
    return this.lock(() => this.step(event));
  }

  /** Stores the key before the record, so that no record ever names a key which was not stored. */
  async begin(event: SignedIn, key: Uint8Array): Promise<void> {
    await this.lock(() => this.step(event, () => writeHeldKey({ ...event, key })));
  }

  private async step(event?: SessionEvent, prepare?: () => Promise<void>): Promise<SessionRecord> {
    const before = await this.wipeIfDue((await readSessionRecord()) ?? (await this.firstRun()));
    await prepare?.();
    let record = event ? nextRecord(before, event) : before;
    if (JSON.stringify(record) !== JSON.stringify(before)) {
      await writeSessionRecord(record);
      crossTab.announce(SESSION_TOPIC);
      record = await this.wipeIfDue(record);
    }
    const session = await this.sessionOf(record);
    this.server.set({ address: record.serverAddress ?? network.builtInAddress });
    this.session.set(session);
    return record;
  }

  private async sessionOf({ user, reason }: SessionRecord): Promise<Session> {
    if (!user) {
      this.held = null;
      // At every reading, since a kill can come between the record and the key.
      await secrets.journalKey.clear();
      return { status: 'signedOut', reason };
    }
    if (!user.journalId) return { status: 'signedIn', ...user, access: 'upgradeDue', journalKey: null };
    const theirs = () =>
      this.held?.userId === user.userId && this.held.journalId === user.journalId ? this.held.key : null;
    if (!theirs()) this.held = await readHeldKey();
    const journalKey = theirs();
    return { status: 'signedIn', ...user, access: 'open', journalKey, expired: user.expired || !journalKey };
  }

  /** An iPhone's keychain outlives the app, and would hand a new install the last one's token. */
  private async firstRun(): Promise<SessionRecord> {
    await secrets.refreshToken.clear();
    await writeSessionRecord(NOBODY);
    return NOBODY;
  }

  private async wipeIfDue(record: SessionRecord): Promise<SessionRecord> {
    const { toWipe, toWipeSent } = record;
    if (toWipe.length === 0 && !toWipeSent) return record;
    for (const userId of toWipe) await wipeReplica(journalDatabase(userId));
    // A journal that cannot be read may hold unsent entries. It stays, and must not lock the next person out.
    if (toWipeSent) await wipeSent(journalDatabase(toWipeSent), [DRAFTS], newId).catch(() => undefined);
    const wiped = nextRecord(record, { type: 'wiped' });
    await writeSessionRecord(wiped);
    return wiped;
  }
}

export function signedInTo(store: SessionStore) {
  const session = store.session.get();
  if (session.status !== 'signedIn') throw new ApiError('session_ended', 'Sign in first.');
  return session;
}
