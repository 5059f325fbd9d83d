import {
  byPassword,
  byRecoveryKey,
  journalIdOf,
  Keyring,
  newJournal,
  parseRecoveryKey,
  passwordKeysOf,
} from '@burnout/core/keys';
import { argon2id } from '../../platform/argon2';
import { randomBytes } from '../../platform/random';
import { ApiError, unreachable } from '../api/api-error';
import { answerOf, type Api } from '../api/client';
import type { OpenJournal } from '../session/tokens';

/** What a person types to open a locked journal. */
export interface Unlock {
  by: 'recoveryKey' | 'earlierPassword';
  typed: string;
}

/** What to do when the password opens no journal. */
export type WayIn = Unlock | { by: 'emptyJournal' };

export function keysOf(email: string, password: string) {
  return passwordKeysOf(email, password, argon2id).catch((error: unknown) => {
    if (error instanceof TypeError) throw unreachable();
    throw new ApiError(
      'no_keys',
      "This device couldn't work out your keys. Close other apps and try again. A browser must allow WebAssembly, which Lockdown Mode turns off.",
    );
  });
}

export async function fetchKeys(api: Api) {
  const { keys, journals } = await answerOf(api.GET('/account/keys'));
  return { ring: new Keyring(keys, randomBytes), journals };
}

export type AccountKeys = Awaited<ReturnType<typeof fetchKeys>>;

/** The keys of the journals that a recovery key or an earlier password opens. Neither is sent anywhere. */
export async function unlockedBy({ by, typed }: Unlock, email: string, { ring }: AccountKeys) {
  const refusal = (message: string) => new ApiError('invalid_request', message, 'unlock');
  if (by === 'earlierPassword') {
    if (!typed) throw refusal('Enter a password.');
    const found = ring.open(byPassword((await keysOf(email, typed)).passwordKey));
    if (found.length === 0) throw refusal("That password doesn't open it. You can try as often as you like.");
    return found;
  }
  const parsed = parseRecoveryKey(typed);
  if ('problem' in parsed) throw refusal(parsed.problem);
  const found = ring.open(byRecoveryKey(parsed.key));
  if (found.length === 0)
    throw refusal("That key doesn't open it. It is another account's, or has been replaced.");
  return found;
}

/**
 * Settles which journal a sign-in uses. Each step is one request that leaves the account whole, and a later
 * sign-in carries on from wherever this one stopped.
 */
export async function openJournal(
  api: Api,
  email: string,
  passwordKey: Uint8Array,
  heldKey: Uint8Array | null,
  wayIn?: WayIn,
): ReturnType<OpenJournal> {
  let account = await fetchKeys(api);
  const unlocked = wayIn && wayIn.by !== 'emptyJournal' ? await unlockedBy(wayIn, email, account) : [];
  const known = [...unlocked, ...(heldKey ? [heldKey] : [])];
  const opensNothing = account.ring.open(byPassword(passwordKey)).length === 0;

  if (opensNothing) {
    const hasEntries = account.journals.some(({ records }) => records > 0);
    if (!known[0] && hasEntries && !wayIn) throw new ApiError('journal_locked', 'Your journal is locked.');
    const body = known[0]
      ? account.ring.setPassword(known[0], passwordKey)
      : { keys: newJournal(passwordKey, randomBytes).keys };
    await api.POST('/account/keys', { body });
    // Another device may have done the same just now. Both then take the one that was stored first.
    account = await fetchKeys(api);
  }

  const journalKey = account.ring.inUse(passwordKey, account.journals);
  if (!journalKey) throw new ApiError('unavailable', "The server didn't keep your journal's key. Try again.");
  const journalId = journalIdOf(journalKey);
  const others = [...account.ring.open(byPassword(passwordKey)), ...known].filter(
    (key) => journalIdOf(key) !== journalId,
  );
  if (others.length > 0) await api.POST('/account/keys', { body: account.ring.link(journalKey, others) });
  return {
    journalKey,
    journalId,
    offerRecoveryKey: opensNothing && known.length === 0,
    merging: others.length > 0 || account.ring.toMerge(journalKey).length > 0,
  };
}
