import { Observable, wipeReplica, wipeSent } from '@burnout/core/store';
import { locks } from '../../platform/locks';
import { network } from '../../platform/network';
import { newId } from '../../platform/random';
import { secrets } from '../../platform/secrets';
import { DRAFTS, journalDatabase } from '../databases';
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

  /** Whoever was signed in before keeps only their unsent entries here, unseen, until they return. */
  async begin(userId: string, email: string, cookieKey: string | undefined): Promise<void> {
    await this.update(({ user, serverAddress }) => {
      const same = user?.userId === userId;
      return {
        user: { userId, email, expired: false, stay: same ? user.stay : newId() },
        toWipeSent: same ? undefined : user?.userId,
        cookieKey,
        serverAddress,
      };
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
    await secrets.refreshToken.clear();
    const record = { user: null };
    await writeSessionRecord(record);
    return record;
  }

  private async wipeIfDue(record: SessionRecord): Promise<SessionRecord> {
    const { toWipe, toWipeSent, ...wiped } = record;
    if (!toWipe && !toWipeSent) return record;
    if (toWipe) await wipeReplica(journalDatabase(toWipe));
    // A journal that cannot be read may hold unsent entries. It stays, and must not lock the next person out.
    if (toWipeSent) await wipeSent(journalDatabase(toWipeSent), [DRAFTS], newId).catch(() => undefined);
    await writeSessionRecord(wiped);
    return wiped;
  }
}
