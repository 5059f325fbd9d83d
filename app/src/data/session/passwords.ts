import { newJournal, normaliseEmail, type PasswordKeys } from '@burnout/core/keys';
import { randomBytes } from '../../platform/random';
import { ApiError, hasCode } from '../api/api-error';
import { answerOf, type Api } from '../api/client';
import { checkNewPassword } from '../credentials';
import { fetchKeys, keysOf, openJournal } from '../keys/account-keys';
import type { WayIn } from '../keys/way-in';
import { signedInTo, type SessionStore } from './session-store';
import type { SignInRequest, Tokens } from './tokens';

const isRefusal = (error: unknown) =>
  hasCode(error, 'invalid_credentials') || hasCode(error, 'unknown_account');

/**
 * Everything that takes a password. Where an earlier try may have gone through and lost its answer, a refusal is
 * followed by a sign-in with the new password, so that trying again ends as the first try would have.
 */
export function createPasswords(store: SessionStore, tokens: Tokens) {
  const login =
    (email: string, { signInSecret }: PasswordKeys): SignInRequest =>
    (api, delivery) =>
      answerOf(api.POST('/auth/login', { body: { email, password: signInSecret, ...delivery } }));

  /** Sends a request that sets the account's first password of this kind, with a new journal's keys. */
  async function enrol(
    email: string,
    password: string,
    refusedIfDone: string,
    send: (
      api: Api,
      body: { email: string; password: string; keys: unknown; cookie: boolean },
    ) => ReturnType<SignInRequest>,
  ) {
    const keys = await keysOf(email, password);
    const body = { email, password: keys.signInSecret, keys: newJournal(keys.passwordKey, randomBytes).keys };
    return tokens.signIn(
      normaliseEmail(email),
      (api, delivery) =>
        send(api, { ...body, ...delivery }).catch(async (refusal: unknown) => {
          if (!hasCode(refusal, refusedIfDone)) throw refusal;
          return login(email, keys)(api, delivery).catch((error: unknown) => {
            throw isRefusal(error) ? refusal : error;
          });
        }),
      async (api, heldKey) => ({
        ...(await openJournal(api, email, keys.passwordKey, heldKey)),
        offerRecoveryKey: true,
      }),
    );
  }

  async function isCurrent(api: Api, { signInSecret }: PasswordKeys): Promise<boolean> {
    try {
      await api.POST('/auth/verify', { body: { password: signInSecret } });
      return true;
    } catch (error) {
      if (hasCode(error, 'wrong_password')) return false;
      throw error;
    }
  }

  return {
    async signIn(email: string, password: string, wayIn?: WayIn) {
      const keys = await keysOf(email, password);
      await tokens.signIn(normaliseEmail(email), login(email, keys), (api, heldKey) =>
        openJournal(api, email, keys.passwordKey, heldKey, wayIn),
      );
    },

    async register(email: string, password: string, invitation?: string): Promise<'signedIn' | 'confirm'> {
      await checkNewPassword(password, email);
      const signedIn = await enrol(email, password, 'email_taken', async (api, body) => {
        const answer = await answerOf(api.POST('/auth/register', { body: { ...body, invitation } }));
        return 'accessToken' in answer ? answer : null;
      });
      return signedIn ? 'signedIn' : 'confirm';
    },

    async confirm(email: string, password: string, code: string) {
      await enrol(email, password, 'invalid_code', (api, body) =>
        answerOf(api.POST('/auth/confirm', { body: { ...body, code } })),
      );
    },

    async upgrade(email: string, oldPassword: string, newPassword: string) {
      await checkNewPassword(newPassword, email, 'newPassword', oldPassword);
      await enrol(email, newPassword, 'invalid_credentials', (api, body) =>
        answerOf(api.POST('/auth/upgrade', { body: { ...body, oldPassword } })),
      );
    },

    /** One request swaps the password and its wrapping, so there is no moment at which neither works. */
    async change(currentPassword: string, newPassword: string) {
      const { userId, email, journalKey } = signedInTo(store);
      if (!journalKey) throw new ApiError('session_ended', 'Sign in again first.');
      await checkNewPassword(newPassword, email, 'newPassword');
      const api = tokens.apiFor(userId);
      const [current, next] = [await keysOf(email, currentPassword), await keysOf(email, newPassword)];
      const change = (await fetchKeys(api)).ring.setPassword(journalKey, next.passwordKey);
      try {
        await api.POST('/auth/password', {
          body: { currentPassword: current.signInSecret, newPassword: next.signInSecret, ...change },
        });
      } catch (error) {
        if (!hasCode(error, 'wrong_password') || !(await isCurrent(api, next))) throw error;
      }
      await store.dispatch({ type: 'passwordChanged', userId, at: Date.now() });
    },

    async verify(password: string): Promise<boolean> {
      const { userId, email } = signedInTo(store);
      return isCurrent(tokens.apiFor(userId), await keysOf(email, password));
    },

    /** Sends no keys: the next sign-in finds that the password opens nothing, and sees to that. */
    async reset(email: string, token: string, password: string) {
      await checkNewPassword(password, email);
      const keys = await keysOf(email, password);
      const api = tokens.publicApi();
      try {
        await api.POST('/auth/reset', { body: { token, password: keys.signInSecret } });
      } catch (refusal) {
        if (!hasCode(refusal, 'invalid_code')) throw refusal;
        const issued = await login(email, keys)(api, { cookie: false }).catch((error: unknown) => {
          throw isRefusal(error) ? refusal : error;
        });
        await api.POST('/auth/logout', { body: { refreshToken: issued?.refreshToken } });
      }
    },
  };
}
