import * as v from 'valibot';
import { appDatabase } from '../databases';

const KEY = 'session';
const VERSION = 1;

const schema = v.object({
  user: v.nullable(
    v.object({
      userId: v.string(),
      email: v.string(),
      expired: v.boolean(),
      /** New with each sign-in that follows a sign-out. */
      stay: v.string(),
    }),
  ),
  reason: v.optional(v.literal('deleted')),
  /** Whose journal is to be wiped. It is noted first, so that a crash cannot leave the journal behind. */
  toWipe: v.optional(v.string()),
  /** Likewise, whose journal is to be cut down to what is unsent, now that someone else has signed in. */
  toWipeSent: v.optional(v.string()),
  /** A refresh token is left to revoke. */
  toRevoke: v.optional(v.boolean()),
  /** In a browser, the refresh cookie is useless without this. Signing out erases it, even offline. */
  cookieKey: v.optional(v.string()),
  serverAddress: v.optional(v.string()),
});
const envelope = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

/** Who is signed in on this device. It holds no token. */
export type SessionRecord = v.InferOutput<typeof schema>;
export type SessionUser = NonNullable<SessionRecord['user']>;

/** Null on the first run. A damaged record counts as none: signing in again finds the journal untouched. */
export async function readSessionRecord(): Promise<SessionRecord | null> {
  const stored = v.safeParse(envelope, (await appDatabase().getMany([KEY]))[KEY]);
  if (!stored.success) return null;
  if (stored.output.version > VERSION)
    throw new Error('The session was saved by a newer version of the app.');
  const record = v.safeParse(schema, stored.output);
  return record.success ? record.output : null;
}

export function writeSessionRecord(record: SessionRecord): Promise<void> {
  return appDatabase().setMany({ [KEY]: JSON.stringify({ version: VERSION, ...record }) });
}
