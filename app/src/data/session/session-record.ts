import * as v from 'valibot';
import { appDatabase, journalOwners } from '../databases';

const KEY = 'session';
const VERSION = 2;
/** `POST /auth/deleted` takes 50 ids: these and the present person's. */
export const MAX_FORMER_USERS = 49;

/** `server` is the record's `serverAddress` at the time of the sign-in. */
const account = v.object({ userId: v.string(), server: v.optional(v.string()) });

const user = v.object({
  ...account.entries,
  email: v.string(),
  /** New with each sign-in that follows a sign-out. */
  signInId: v.string(),
  /** Null for a session from 0.1.0, until a new password is chosen. */
  journalId: v.nullable(v.string()),
  expired: v.boolean(),
  offerRecoveryKey: v.optional(v.boolean(), false),
  /** Another journal of the account has been opened, and is still to be merged into this one. */
  merging: v.optional(v.boolean(), false),
  /** The MAC of the readable rows from 0.1.0 that the journal began with, if it had any. */
  rowsMac: v.optional(v.string()),
  /** The MAC of the password that the upgrade from 0.1.0 replaced. */
  oldPasswordMac: v.optional(v.string()),
  /** When the password was last typed or asked for here, and how often it has been asked for since it was new. */
  passwordAskedAt: v.optional(v.number(), 0),
  passwordChecks: v.optional(v.number(), 0),
});

const schema = v.object({
  user: v.nullable(user),
  reason: v.optional(v.literal('deleted')),
  /** People whose unsent entries may still be on this device, since someone else signed in after them. */
  formerUsers: v.optional(v.array(account), []),
  /** Whose journals are to be wiped. */
  toWipe: v.optional(v.array(v.string()), []),
  /** Whose journal is to be cut down to what is unsent. */
  toWipeSent: v.optional(v.string()),
  /** A refresh token is left to revoke. */
  toRevoke: v.optional(v.boolean(), false),
  /** In a browser, the refresh cookie is useless without this. Signing out erases it, even offline. */
  cookieKey: v.optional(v.string()),
  serverAddress: v.optional(v.string()),
});

const fromVersion1 = v.pipe(
  v.looseObject({ user: v.nullable(v.looseObject({ stay: v.string() })), toWipe: v.optional(v.string()) }),
  v.transform((old): unknown => ({
    ...old,
    user: old.user && { ...old.user, signInId: old.user.stay, journalId: null, server: old.serverAddress },
    toWipe: old.toWipe ? [old.toWipe] : [],
  })),
  schema,
);

const envelope = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

/** Who is signed in on this device. It holds no token and no key. */
export type SessionRecord = v.InferOutput<typeof schema>;
export type SessionUser = v.InferOutput<typeof user>;

export const NOBODY: SessionRecord = { user: null, formerUsers: [], toWipe: [], toRevoke: false };

/** Null on the first run. A damaged record counts as none: signing in again finds the journal untouched. */
export async function readSessionRecord(): Promise<SessionRecord | null> {
  const stored = v.safeParse(envelope, (await appDatabase().getMany([KEY]))[KEY]);
  if (!stored.success) return null;
  const { version } = stored.output;
  if (version > VERSION) throw new Error('The session was saved by a newer version of the app.');
  const record = v.safeParse(version === 1 ? fromVersion1 : schema, stored.output);
  if (!record.success) return null;
  return version === 1 ? withFormerUsers(record.output) : record.output;
}

/** Version 1 kept no list of them, so they are found by their databases. */
async function withFormerUsers(record: SessionRecord): Promise<SessionRecord> {
  const others = (await journalOwners()).filter((userId) => userId !== record.user?.userId);
  const formerUsers = others.map((userId) => ({ userId, server: record.serverAddress }));
  return { ...record, formerUsers: formerUsers.slice(-MAX_FORMER_USERS) };
}

export function writeSessionRecord(record: SessionRecord): Promise<void> {
  return appDatabase().setMany({ [KEY]: JSON.stringify({ version: VERSION, ...record }) });
}
