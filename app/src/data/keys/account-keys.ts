import {
  byPassword,
  byRecoveryKey,
  journalIdOf,
  Keyring,
  newJournal,
  oldPasswordMacOf,
  parseRecoveryKey,
  passwordKeysOf,
} from '@burnout/core/keys';
import { fetchReadableRows } from '@burnout/core/sync';
import { argon2id } from '../../platform/argon2';
import { randomBytes } from '../../platform/random';
import { ApiError, unreachable } from '../api/api-error';
import { answerOf, type Api } from '../api/client';
import type { Session } from '../session/session-store';
import type { OpenJournal } from '../session/tokens';
import { readableRowsFrom } from '../sync/sync-request';

/** What a person types to open a locked journal. */
export interface Unlock {
  by: 'recoveryKey' | 'earlierPassword';
  typed: string;
}

/** What to do when the password opens no journal. */
export type WayIn =
  | Unlock
  /** Start one beside a locked journal. */
  | { by: 'emptyJournal' }
  /** The person has just used a reset link, so start one with any entries from 0.1.0, unless a journal is locked. */
  | { by: 'reset' }
  /** The person has said that the account is from 0.1.0, so even a journal that this device holds takes its entries. */
  | { by: 'upgrade'; oldPasswordKey: Uint8Array }
  /** The person was asked, and wants one with the entries from 0.1.0. */
  | { by: 'earlierEntries' };

export function keysOf(email: string, password: string) {
  return passwordKeysOf(email, password, argon2id).catch((error: unknown) => {
    if (error instanceof TypeError) throw unreachable();
    throw new ApiError(
      'no_keys',
      "This device couldn't work out your keys. Close other apps and try again. A browser must allow WebAssembly, which Lockdown Mode turns off.",
    );
  });
}

/** The host may have recorded the password from 0.1.0, so nothing is wrapped under it or trusted because of it. */
export function refuseOldPassword(session: Session, passwordKey: Uint8Array, field: string): void {
  if (session.status !== 'signedIn' || !session.journalKey) return;
  if (oldPasswordMacOf(session.journalKey, passwordKey) !== session.oldPasswordMac) return;
  const message =
    "The server saw this password before your journal was encrypted, so it can't be used again.";
  throw new ApiError('invalid_request', message, field);
}

export async function fetchKeys(api: Api) {
  const { keys, journals, readableRows } = await answerOf(api.GET('/account/keys'));
  return { ring: new Keyring(keys, randomBytes), journals, readableRows };
}

export type AccountKeys = Awaited<ReturnType<typeof fetchKeys>>;

/** The keys of the journals that a recovery key or an earlier password opens. Neither is sent anywhere. */
export async function unlockedBy(
  { by, typed }: Unlock,
  email: string,
  { ring }: AccountKeys,
  session?: Session,
) {
  const refusal = (message: string) => new ApiError('invalid_request', message, 'unlock');
  if (by === 'earlierPassword') {
    if (!typed) throw refusal('Enter a password.');
    const { passwordKey } = await keysOf(email, typed);
    if (session) refuseOldPassword(session, passwordKey, 'unlock');
    const found = ring.open(byPassword(passwordKey));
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

/** The entries from 0.1.0. Any server can claim to hold some, so it takes the person's word too. */
async function earlierEntries(api: Api, account: AccountKeys, areExpected: boolean) {
  if (!account.readableRows) return [];
  if (!areExpected)
    throw new ApiError(
      'earlier_entries',
      'This account has entries that are not encrypted yet. Sign in to it.',
    );
  return fetchReadableRows(readableRowsFrom(api)).catch((error: Error) => {
    throw error.cause instanceof ApiError ? error.cause : unreachable();
  });
}

/** The change of keys after which the password opens a journal: one that is at hand, or else a new one. */
async function wrapUnder(
  passwordKey: Uint8Array,
  api: Api,
  account: AccountKeys,
  { unlocked, heldKey, wayIn }: { unlocked?: Uint8Array; heldKey: Uint8Array | null; wayIn?: WayIn },
) {
  const { ring, journals } = account;
  const by = wayIn?.by;
  const oldPasswordKey = wayIn?.by === 'upgrade' ? wayIn.oldPasswordKey : undefined;
  const saidSo = by === 'upgrade' || by === 'earlierEntries';
  if (unlocked) return ring.setPassword(unlocked, passwordKey);
  if (heldKey) {
    // A backup from before the upgrade brings back readable rows, which may not be those that this journal took.
    const readableRows = ring.macsOf(heldKey).rowsMac ? [] : await earlierEntries(api, account, saidSo);
    return ring.setPassword(heldKey, passwordKey, { readableRows, oldPasswordKey });
  }
  const isLocked = journals.some(({ records }) => records > 0);
  if (isLocked && by !== 'emptyJournal' && by !== 'earlierEntries')
    throw new ApiError('journal_locked', 'Your journal is locked.');
  const readableRows = await earlierEntries(api, account, saidSo || by === 'reset');
  return { keys: newJournal(passwordKey, randomBytes, { readableRows, oldPasswordKey }).keys };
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
  const unlocked = wayIn && 'typed' in wayIn ? await unlockedBy(wayIn, email, account) : [];
  const known = [...unlocked, ...(heldKey ? [heldKey] : [])];
  const opensNothing = account.ring.open(byPassword(passwordKey)).length === 0;

  if (opensNothing) {
    const body = await wrapUnder(passwordKey, api, account, { unlocked: unlocked[0], heldKey, wayIn });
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
    ...account.ring.macsOf(journalKey),
    offerRecoveryKey: opensNothing && known.length === 0,
    merging: others.length > 0 || account.ring.toMerge(journalKey).length > 0,
  };
}
