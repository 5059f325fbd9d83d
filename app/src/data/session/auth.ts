import { network } from '../../platform/network';
import { ApiError, hasCode } from '../api/api-error';
import type { components } from '../api/schema';
import type { WayIn } from '../keys/account-keys';
import { action, downloaded } from './action';
import { linkedInvitation } from './invitation';
import { serverAddressFrom } from './server-address';
import { signedInTo, type SessionStore } from './session-store';
import type { Tokens } from './tokens';

/** What a person can do with their account. Each action rejects with an `ApiError`. */
export function createAuth(store: SessionStore, tokens: Tokens) {
  const signedInId = () => signedInTo(store).userId;
  const passwords = async () => (await downloaded(import('./passwords'))).createPasswords(store, tokens);
  let lastEmail = '';

  return {
    /** The address that was last tried, for a screen that carries on from a refusal. */
    lastEmail: () => lastEmail,

    /**
     * If the password opens no journal, as after a reset, it can reject with `journal_locked` or `earlier_entries`:
     * try again with `wayIn`.
     */
    signIn: action(async (email: string, password: string, wayIn?: WayIn) => {
      lastEmail = email;
      await (await passwords()).signIn(email, password, wayIn);
    }),

    linkedInvitation,

    register: action(async (email: string, password: string, invitation?: string) =>
      (await passwords()).register(email, password, invitation),
    ),

    confirm: action(async (email: string, password: string, code: string) =>
      (await passwords()).confirm(email, password, code),
    ),

    /** The only action that sends a password as typed. */
    upgrade: action(async (email: string, oldPassword: string, newPassword: string) =>
      (await passwords()).upgrade(email, oldPassword, newPassword),
    ),

    changePassword: action(async (currentPassword: string, newPassword: string) =>
      (await passwords()).change(currentPassword, newPassword),
    ),

    verifyPassword: action(async (password: string) => (await passwords()).verify(password)),

    resetPassword: action(async (email: string, token: string, password: string) =>
      (await passwords()).reset(email, token, password),
    ),

    /** Works offline, and wipes unsent entries too: warn first. */
    signOut: action(async () => tokens.end(signedInId())),

    signOutEverywhere: action(async () => {
      const userId = signedInId();
      await tokens.apiFor(userId).POST('/auth/logout-all');
      await tokens.end(userId);
    }),

    requestReset: action(async (email: string) => {
      await tokens.publicApi().POST('/auth/reset/request', { body: { email } });
    }),

    /** Nothing changes on the device unless the server confirms. */
    deleteAccount: action(async (body?: components['schemas']['Departure']) => {
      const userId = signedInId();
      try {
        await tokens.apiFor(userId).DELETE('/account', { body });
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
