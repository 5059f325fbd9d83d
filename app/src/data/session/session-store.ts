import { Observable, wipeReplica } from '@burnout/core/sync';
import { locks } from '../../platform/locks';
import { network } from '../../platform/network';
import { secrets } from '../../platform/secrets';
import { journalDatabase } from '../databases';
import {
  readSessionRecord,
  writeSessionRecord,
  type SessionRecord,
  type SessionUser,
} from './session-record';

export const SESSION_TOPIC = 'session';

export type Session =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut'; reason?: 'deleted' }
  | ({ status: 'signedIn' } & SessionUser);

/** The session record, shared by every tab. Nothing here waits for the network. */
export class SessionStore {
  readonly session = new Observable<Session>({ status: 'loading' });
  readonly server = new Observable({ address: network.builtInAddress });
  private readonly lock = locks.named('burnout-session');

  async load(): Promise<void> {
    try {
      await this.read();
    } catch {
      if (this.session.get().status === 'loading') this.session.set({ status: 'failed' });
    }
  }

  read(): Promise<SessionRecord> {
    return this.update((record) => record);
  }

  update(change: (record: SessionRecord) => SessionRecord): Promise<SessionRecord> {
    return this.lock(async () => {
      const before = await this.wipeIfDue((await readSessionRecord()) ?? (await this.firstRun()));
      let record = change(before);
      if (record !== before) {
        await writeSessionRecord(record);
        locks.announce(SESSION_TOPIC);
        record = await this.wipeIfDue(record);
      }
      const { user, reason, serverAddress } = record;
      this.server.set({ address: serverAddress ?? network.builtInAddress });
      this.session.set(user ? { status: 'signedIn', ...user } : { status: 'signedOut', reason });
      return record;
    });
  }

  /** While expired, the journal stays, and goes on saving. */
  async setExpired(userId: string, expired: boolean): Promise<void> {
    await this.update((record) =>
      record.user?.userId === userId && record.user.expired !== expired
        ? { ...record, user: { ...record.user, expired } }
        : record,
    );
  }

  /** Signs out and wipes the journal. */
  async end(userId: string, reason?: 'deleted'): Promise<void> {
    await this.update((record) =>
      record.user?.userId === userId
        ? { ...record, user: null, reason, toWipe: userId, toRevoke: true, cookieKey: undefined }
        : record,
    );
  }

  /** An iPhone's keychain outlives the app, and would hand a new install the last one's token. */
  private async firstRun(): Promise<SessionRecord> {
    await secrets.clear();
    const record = { user: null };
    await writeSessionRecord(record);
    return record;
  }

  private async wipeIfDue(record: SessionRecord): Promise<SessionRecord> {
    const { toWipe, ...wiped } = record;
    if (!toWipe) return record;
    await wipeReplica(journalDatabase(toWipe));
    await writeSessionRecord(wiped);
    return wiped;
  }
}
