import { locks } from '../../platform/locks';
import { newId } from '../../platform/random';
import { secrets } from '../../platform/secrets';
import { ApiError, hasCode } from '../api/api-error';
import { answerOf, createApi, type Api } from '../api/client';
import type { SessionStore } from './session-store';

interface Issued {
  userId: string;
  accessToken: string;
  refreshToken?: string | null;
}

/** How a sign-in asks for its refresh token. */
interface Delivery {
  cookie: boolean;
  key?: string;
}

const sessionEnded = () => new ApiError('session_ended', 'Your session has ended. Sign in again.');
const accountReplaced = () =>
  new ApiError(
    'account_replaced',
    'This address now has a new account, and the journal on this device is from the earlier one. To keep it, export it first. Then sign out, sign in and import it.',
  );

/** Holds the access token in memory, and the refresh token in the keychain or a cookie. */
export class Tokens {
  /** Refresh tokens rotate, so only one tab at a time may use or replace one. */
  private readonly lock = locks.named('burnout-tokens');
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

  /** Returns false if the server issued no tokens, as when it wants the address confirmed. */
  signIn(email: string, request: (api: Api, delivery: Delivery) => Promise<Issued | null>): Promise<boolean> {
    return this.lock(async () => {
      await this.revokeIfDue();
      const cookieKey = secrets.inCookie ? newId() : undefined;
      const issued = await request(this.publicApi(), { cookie: secrets.inCookie, key: cookieKey });
      if (!issued) return false;
      const { user } = await this.store.read();
      // The earlier account may have been lost in a restore, which leaves this device with the only copy.
      if (user?.email === email && user.userId !== issued.userId) throw accountReplaced();
      await this.keep(issued);
      await this.store.begin(issued.userId, email, cookieKey);
      return true;
    });
  }

  /** Signs out on this device at once, and tells the server when it can. */
  async end(userId: string, reason?: 'deleted'): Promise<void> {
    await this.store.end(userId, reason);
    if (this.access?.userId === userId) this.access = undefined;
    void this.finishSignOut();
  }

  /** Never rejects: what is left undone is tried again on the next launch or reconnection. */
  finishSignOut(): Promise<void> {
    return this.lock(() => this.revokeIfDue()).catch(() => undefined);
  }

  /** A token is never shown to a server other than the one that issued it. */
  changeServer(serverAddress: string | undefined): Promise<void> {
    return this.lock(async () => {
      this.access = undefined;
      await secrets.refreshToken.clear();
      await this.store.update(({ user }) => ({ user: user && { ...user, expired: true }, serverAddress }));
    });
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
      // An entry that the keychain can no longer decrypt is as good as none.
      const refreshToken = (await secrets.refreshToken.read().catch(() => null)) ?? undefined;
      if (!refreshToken && !secrets.inCookie) throw sessionEnded();
      const issued = await answerOf(
        this.publicApi().POST('/auth/refresh', { body: { refreshToken, key: cookieKey } }),
      );
      if (issued.userId !== userId) throw sessionEnded();
      await this.keep(issued);
      await this.store.setExpired(userId, false);
      return issued.accessToken;
    } catch (error) {
      if (hasCode(error, 'session_ended')) await this.store.setExpired(userId, true);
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
    const refreshToken = (await secrets.refreshToken.read().catch(() => null)) ?? undefined;
    await secrets.refreshToken.clear();
    if (refreshToken || secrets.inCookie) {
      try {
        await this.publicApi().POST('/auth/logout', { body: { refreshToken } });
      } catch {
        // Only the server can clear its cookie. A phone's token is gone either way.
        if (secrets.inCookie) return;
      }
    }
    await this.store.update((record) => ({ ...record, toRevoke: undefined }));
  }
}
