import { newJournal, NO_KEYS, normaliseEmail, type PasswordKeys } from '@burnout/core/keys';
import { randomBytes } from '../../platform/random';
import { ApiError, hasCode } from '../api/api-error';
import { answerOf, type Api } from '../api/client';
import { checkNewPassword } from '../credentials';
import { fetchKeys, keysOf, openJournal, refuseOldPassword, type WayIn } from '../keys/account-keys';
import { signedInTo, type SessionStore } from './session-store';
import type { SignInRequest, Tokens } from './tokens';

const isRefusal = (error: unknown) =>
  hasCode(error, 'invalid_credentials') || hasCode(error, 'unknown_account');

/**
 * Everything that takes a password. Where an earlier try may have gone through and lost its answer, the new password
 * is tried as a sign-in, so that trying again ends as the first try would have.
 */
export function createPasswords(store: SessionStore, tokens: Tokens) {
  const login =
    (email: string, { signInSecret }: PasswordKeys): SignInRequest =>
    (api, delivery) =>
      answerOf(api.POST('/auth/login', { body: { email, password: signInSecret, ...delivery } }));

  const orRefused = <T>(request: Promise<T>) =>
    request.catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return null;
    });

  async function newKeysOf(email: string, password: string, field: string) {
    const keys = await keysOf(email, password);
    refuseOldPassword(store.session.get(), keys.passwordKey, field);
    return keys;
  }

  /** Whether a sign-in would take these keys. It leaves no session behind. */
  async function signsIn(email: string, keys: PasswordKeys): Promise<boolean> {
    const api = tokens.publicApi();
    const issued = await orRefused(login(email, keys)(api, { cookie: false }));
    if (issued) await api.POST('/auth/logout', { body: { refreshToken: issued.refreshToken } });
    return !!issued;
  }

  /**
   * Sends a request that sets the account's first password of this kind. An upgrade makes its journal afterwards, once
   * it can read the rows that the journal begins with.
   */
  async function enrol(
    email: string,
    password: string,
    wayIn: (WayIn & { by: 'upgrade' }) | undefined,
    send: (
      api: Api,
      body: { email: string; password: string; keys: unknown; cookie: boolean },
    ) => ReturnType<SignInRequest>,
  ) {
    const isUpgrade = !!wayIn;
    const keys = await newKeysOf(email, password, isUpgrade ? 'newPassword' : 'password');
    const wrapped = isUpgrade ? NO_KEYS : newJournal(keys.passwordKey, randomBytes).keys;
    const body = { email, password: keys.signInSecret, keys: wrapped };
    return tokens.signIn(
      normaliseEmail(email),
      async (api, delivery) => {
        const earlierTry = () => orRefused(login(email, keys)(api, delivery));
        // An upgrade asks first, so that the old password is not sent again once it has been replaced.
        if (isUpgrade) return (await earlierTry()) ?? send(api, { ...body, ...delivery });
        return send(api, { ...body, ...delivery }).catch(async (refusal: unknown) => {
          const mayBeDone = hasCode(refusal, 'email_taken') || hasCode(refusal, 'invalid_code');
          const issued = mayBeDone && (await earlierTry());
          if (!issued) throw refusal;
          return issued;
        });
      },
      async (api, heldKey) => ({
        ...(await openJournal(api, email, keys.passwordKey, heldKey, wayIn)),
        offerRecoveryKey: true,
      }),
    );
  }

  /** Choosing a new password ends every session. So if a session from 0.1.0 still works, none has been chosen. */
  async function isUpgradeDue(): Promise<boolean> {
    const session = store.session.get();
    if (session.status !== 'signedIn' || session.access !== 'upgradeDue') return false;
    return tokens
      .apiFor(session.userId)
      .GET('/account')
      .then(
        () => true,
        () => false,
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
      await tokens.signIn(normaliseEmail(email), login(email, keys), async (api, heldKey) => {
        // Only once the server has taken it: after a restore to 0.1.0, its refusal is what leads to the upgrade.
        refuseOldPassword(store.session.get(), keys.passwordKey, 'password');
        return openJournal(api, email, keys.passwordKey, heldKey, wayIn);
      });
    },

    async register(email: string, password: string, invitation?: string): Promise<'signedIn' | 'confirm'> {
      await checkNewPassword(password, email);
      const signedIn = await enrol(email, password, undefined, async (api, body) => {
        const answer = await answerOf(api.POST('/auth/register', { body: { ...body, invitation } }));
        return 'accessToken' in answer ? answer : null;
      });
      return signedIn ? 'signedIn' : 'confirm';
    },

    async confirm(email: string, password: string, code: string) {
      await enrol(email, password, undefined, (api, body) =>
        answerOf(api.POST('/auth/confirm', { body: { ...body, code } })),
      );
    },

    async upgrade(email: string, oldPassword: string, newPassword: string) {
      await checkNewPassword(newPassword, email, 'newPassword', oldPassword);
      const old = await keysOf(email, oldPassword);
      // Someone who mistyped a sign-in, or upgraded elsewhere, may think that an upgrade is due. Going on would send
      // the password that guards their journal.
      if (!(await isUpgradeDue()) && (await signsIn(email, old))) {
        const message = 'This password needs no replacing. Go back and sign in with it.';
        throw new ApiError('invalid_request', message, 'oldPassword');
      }
      await enrol(email, newPassword, { by: 'upgrade', oldPasswordKey: old.passwordKey }, (api, body) =>
        answerOf(api.POST('/auth/upgrade', { body: { ...body, oldPassword } })),
      );
    },

    /** One request swaps the password and its wrapping, so there is no moment at which neither works. */
    async change(currentPassword: string, newPassword: string) {
      const { userId, email, journalKey } = signedInTo(store);
      if (!journalKey) throw new ApiError('session_ended', 'Sign in again first.');
      await checkNewPassword(newPassword, email, 'newPassword');
      const api = tokens.apiFor(userId);
      const current = await keysOf(email, currentPassword);
      const next = await newKeysOf(email, newPassword, 'newPassword');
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

    /**
     * Sends no keys. The next sign-in finds that the password opens no journal, and wraps the key afresh or asks
     * how to open it.
     */
    async reset(email: string, token: string, password: string) {
      await checkNewPassword(password, email);
      const keys = await newKeysOf(email, password, 'password');
      try {
        await tokens.publicApi().POST('/auth/reset', { body: { token, password: keys.signInSecret } });
      } catch (refusal) {
        if (!hasCode(refusal, 'invalid_code') || !(await signsIn(email, keys))) throw refusal;
      }
    },
  };
}
