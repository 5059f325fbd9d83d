import { crossTab } from '../../platform/cross-tab';
import { newId } from '../../platform/random';
import { secrets } from '../../platform/secrets';
import { ApiError, hasCode } from '../api/api-error';
import { answerOf, createApi, type Api } from '../api/client';
import type { SignedIn } from './session-machine';
import type { SessionStore } from './session-store';

export interface Issued {
  userId: string;
  accessToken: string;
  refreshToken?: string | null;
}

/** How a sign-in asks for its refresh token. */
interface Delivery {
  cookie: boolean;
  key?: string;
  /**
   * The last session's refresh token. It gives this sign-in tries of its own, which other people's wrong guesses
   * cannot use up.
   */
  refreshToken?: string;
}

export type SignInRequest = (api: Api, delivery: Delivery) => Promise<Issued | null>;

/** Finds the journal key, given the account's client and the key that this device already holds of it. */
export type OpenJournal = (
  api: Api,
  heldKey: Uint8Array | null,
) => Promise<
  { journalKey: Uint8Array } & Pick<
    SignedIn,
    'journalId' | 'offerRecoveryKey' | 'merging' | 'rowsMac' | 'oldPasswordMac'
  >
>;

const sessionEnded = () => new ApiError('session_ended', 'Your session has ended. Sign in again.');
const accountReplaced = () =>
  new ApiError(
    'account_replaced',
    'This address now has a new account, and the journal on this device is from the earlier one. To keep it, export it first. Then sign out, sign in and import it.',
  );

/** An entry that the keychain can no longer decrypt is as good as none. */
const keptToken = async () => (await secrets.refreshToken.read().catch(() => null)) ?? undefined;

/** Holds the access token in memory, and the refresh token in the keychain or a cookie. */
export class Tokens {
  /** Refresh tokens rotate, so only one tab at a time may use or replace one. */
  private readonly lock = crossTab.lock('burnout-tokens');
  private access?: Issued;
  private refreshing?: { userId: string; token: Promise<string> };

  constructor(private readonly store: SessionStore) {}

  publicApi(): Api {
    return createApi(this.store.server.get().address);
  }

  /** It never sends another person's token, whoever has signed in since. */
  apiFor(userId: string): Api {
    return createApi(this.store.server.get().address, {
      accessToken: (refused) => this.accessToken(userId, refused),
      onError: async (error) => {
        if (!hasCode(error, 'account_deleted')) return;
        await this.end(userId, 'deleted');
      },
    });
  }

  /**
   * Nothing changes on the device until the journal is open, so a kill on the way leaves the session as it was.
   * Returns false if the server issued no tokens, as when it wants the address confirmed.
   */
  signIn(email: string, request: SignInRequest, openJournal: OpenJournal): Promise<boolean> {
    return this.lock(async () => {
      await this.revokeIfDue();
      const cookieKey = secrets.inCookie ? newId() : undefined;
      const delivery = { cookie: secrets.inCookie, key: cookieKey, refreshToken: await keptToken() };
      const issued = await request(this.publicApi(), delivery);
      if (!issued) return false;
      const { userId } = issued;
      const { journalKey, ...journal } = await this.admit(email, issued, openJournal).catch(async (error) => {
        if (!hasCode(error, 'unreachable')) await this.logOut(issued.refreshToken ?? undefined);
        throw error;
      });
      await this.keep(issued);
      await this.store.begin(
        { type: 'signedIn', userId, email, cookieKey, signInId: newId(), at: Date.now(), ...journal },
        journalKey,
      );
      return true;
    });
  }

  /** Signs out on this device at once, and tells the server when it can. */
  async end(userId: string, reason?: 'deleted'): Promise<void> {
    await this.store.dispatch(reason ? { type: reason, userIds: [userId] } : { type: 'signedOut', userId });
    if (this.access?.userId === userId) this.access = undefined;
    void this.tidyUp();
  }

  /** Never rejects: what is left undone is tried again on the next launch or reconnection. */
  async tidyUp(): Promise<void> {
    const chores = [this.lock(() => this.revokeIfDue()), this.wipeDeleted()];
    await Promise.allSettled(chores);
  }

  /** A token is never shown to a server other than the one that issued it. */
  changeServer(serverAddress: string | undefined): Promise<void> {
    return this.lock(async () => {
      this.access = undefined;
      await secrets.refreshToken.clear();
      await this.store.dispatch({ type: 'serverChanged', serverAddress });
    });
  }

  private async admit(email: string, { userId, accessToken }: Issued, openJournal: OpenJournal) {
    const { user } = await this.store.read();
    // Otherwise a dishonest server could give one person the journal and key that another has on this device.
    if (user?.userId === userId && user.email.normalize() !== email)
      throw new ApiError('unavailable', 'The server answered for another account, so nothing was changed.');
    if (user?.email === email && user.userId !== userId) {
      // Unless it was deleted, the earlier account was lost in a restore, and this device has the only copy.
      const deleted = await this.wipeDeleted({ evenIfSignedIn: true });
      if (!deleted.includes(user.userId)) throw accountReplaced();
    }
    const session = this.store.session.get();
    const api = createApi(this.store.server.get().address, {
      accessToken: async () => accessToken,
      onError: async () => undefined,
    });
    return openJournal(
      api,
      session.status === 'signedIn' && session.userId === userId ? session.journalKey : null,
    );
  }

  /**
   * Asks the server whether any account was deleted that has entries here but no working token, and wipes those.
   * Only an account's own server is asked.
   */
  private async wipeDeleted({ evenIfSignedIn = false } = {}): Promise<string[]> {
    const { user, formerUsers, serverAddress } = await this.store.read();
    const userIds = [...formerUsers, ...(user && (user.expired || evenIfSignedIn) ? [user] : [])]
      .filter(({ server }) => server === serverAddress)
      .map(({ userId }) => userId);
    if (userIds.length === 0) return [];
    const { deleted } = await answerOf(this.publicApi().POST('/auth/deleted', { body: { userIds } }));
    const gone = userIds.filter((userId) => deleted.includes(userId));
    await this.store.dispatch({ type: 'deleted', userIds: gone });
    return gone;
  }

  private async accessToken(userId: string, refused?: string): Promise<string> {
    if (this.access?.userId === userId && this.access.accessToken !== refused) return this.access.accessToken;
    if (this.refreshing?.userId !== userId) {
      const token = this.lock(() => this.refresh(userId)).finally(() => {
        if (this.refreshing?.token === token) this.refreshing = undefined;
      });
      this.refreshing = { userId, token };
    }
    return this.refreshing.token;
  }

  private async refresh(userId: string): Promise<string> {
    this.access = undefined;
    const { user, cookieKey } = await this.store.read();
    if (user?.userId !== userId) throw sessionEnded();
    try {
      const refreshToken = await keptToken();
      if (!refreshToken && !secrets.inCookie) throw sessionEnded();
      const issued = await answerOf(
        this.publicApi().POST('/auth/refresh', { body: { refreshToken, key: cookieKey } }),
      );
      if (issued.userId !== userId) throw sessionEnded();
      await this.keep(issued);
      await this.store.dispatch({ type: 'resumed', userId });
      return issued.accessToken;
    } catch (error) {
      if (hasCode(error, 'session_ended')) await this.store.dispatch({ type: 'expired', userId });
      throw error;
    }
  }

  private async keep(issued: Issued): Promise<void> {
    if (issued.refreshToken) await secrets.refreshToken.write(issued.refreshToken);
    this.access = { userId: issued.userId, accessToken: issued.accessToken };
  }

  private async revokeIfDue(): Promise<void> {
    const { toRevoke, user } = await this.store.read();
    if (!user) this.access = undefined;
    if (!toRevoke) return;
    const refreshToken = await keptToken();
    await secrets.refreshToken.clear();
    const told = (!!refreshToken || secrets.inCookie) && (await this.logOut(refreshToken));
    // Only the server can clear its cookie. A phone's token is gone either way.
    if (told || !secrets.inCookie) await this.store.dispatch({ type: 'revoked' });
  }

  private logOut(refreshToken: string | undefined): Promise<boolean> {
    return this.publicApi()
      .POST('/auth/logout', { body: { refreshToken } })
      .then(
        () => true,
        () => false,
      );
  }
}
