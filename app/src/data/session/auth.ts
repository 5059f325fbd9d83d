import { network } from '../../platform/network';
import { ApiError, hasCode } from '../api/api-error';
import { answerOf } from '../api/client';
import { serverAddressFrom } from './server-address';
import type { SessionStore } from './session-store';
import type { Tokens } from './tokens';

/** Whatever else goes wrong here is the device's storage or keychain. */
function action<Args extends unknown[], T>(run: (...args: Args) => Promise<T>) {
  return (...args: Args): Promise<T> =>
    run(...args).catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : new ApiError('storage', "This device couldn't save the change. Try again.");
    });
}

const tidy = (email: string) => email.trim().toLowerCase();

/** What a person can do with their account. Each action rejects with an `ApiError`. */
export function createAuth(store: SessionStore, tokens: Tokens) {
  function signedInId(): string {
    const session = store.session.get();
    if (session.status !== 'signedIn') throw new ApiError('session_ended', 'Sign in first.');
    return session.userId;
  }

  return {
    signIn: action(async (email: string, password: string) => {
      await tokens.signIn(tidy(email), (api, delivery) =>
        answerOf(api.POST('/auth/login', { body: { email, password, ...delivery } })),
      );
    }),

    register: action(async (email: string, password: string): Promise<'signedIn' | 'confirm'> => {
      const signedIn = await tokens.signIn(tidy(email), async (api, delivery) => {
        const answer = await answerOf(api.POST('/auth/register', { body: { email, password, ...delivery } }));
        return 'accessToken' in answer ? answer : null;
      });
      return signedIn ? 'signedIn' : 'confirm';
    }),

    confirm: action(async (email: string, password: string, code: string) => {
      await tokens.signIn(tidy(email), (api, delivery) =>
        answerOf(api.POST('/auth/confirm', { body: { email, password, code, ...delivery } })),
      );
    }),

    /** Works offline, and wipes unsent entries too: warn first. */
    signOut: action(async () => tokens.end(signedInId())),

    signOutEverywhere: action(async () => {
      const userId = signedInId();
      await tokens.apiFor(userId).POST('/auth/logout-all');
      await tokens.end(userId);
    }),

    changePassword: action(async (currentPassword: string, newPassword: string) => {
      await tokens.apiFor(signedInId()).POST('/auth/password', { body: { currentPassword, newPassword } });
    }),

    requestReset: action(async (email: string) => {
      await tokens.publicApi().POST('/auth/reset/request', { body: { email } });
    }),

    resetPassword: action(async (token: string, password: string) => {
      await tokens.publicApi().POST('/auth/reset', { body: { token, password } });
    }),

    /** Nothing changes on the device unless the server confirms. */
    deleteAccount: action(async () => {
      const userId = signedInId();
      try {
        await tokens.apiFor(userId).DELETE('/account');
      } catch (error) {
        // An earlier try went through, and its answer was lost.
        if (!hasCode(error, 'account_deleted')) throw error;
      }
      await tokens.end(userId, 'deleted');
    }),

    /** An empty address goes back to the one that the app was built with. */
    setServerAddress: action(async (typed: string) => {
      if (network.addressIsFixed)
        throw new ApiError('invalid_request', 'The web app uses the server that it came from.', 'address');
      const address = typed.trim() ? serverAddressFrom(typed, network.allowsPlainHttp) : undefined;
      if ((address ?? network.builtInAddress) !== store.server.get().address)
        await tokens.changeServer(address);
    }),
  };
}

export type Auth = ReturnType<typeof createAuth>;
