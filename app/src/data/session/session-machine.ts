import { match } from 'ts-pattern';
import { MAX_FORMER_USERS, type SessionRecord, type SessionUser } from './session-record';

export interface SignedIn {
  type: 'signedIn';
  userId: string;
  email: string;
  journalId: string;
  cookieKey: string | undefined;
  /** For use if this is not the person who was signed in. */
  signInId: string;
  at: number;
  offerRecoveryKey: boolean;
  merging: boolean;
  rowsMac?: string;
  oldPasswordMac?: string;
}

/** Each is dispatched with a `userId`, so that one which arrives after someone else has signed in changes nothing. */
export type UserEvent =
  | { type: 'signedOut' | 'expired' | 'resumed' | 'mergeDue' | 'merged' | 'recoveryKeyOffered' }
  | { type: 'passwordChanged' | 'passwordChecked'; at: number };

export type SessionEvent =
  | SignedIn
  | (UserEvent & { userId: string })
  | { type: 'deleted'; userIds: string[] }
  | { type: 'serverChanged'; serverAddress: string | undefined }
  | { type: 'wiped' | 'revoked' };

/**
 * Every change of the session. What must follow a change, such as a wipe,
 * is noted in the same record, so that a kill cannot leave it undone.
 */
export function nextRecord(record: SessionRecord, event: SessionEvent): SessionRecord {
  const { user } = record;
  if (event.type === 'signedIn') return signIn(record, event);
  if ('userId' in event && event.userId !== user?.userId) return record;
  const change = (part: Partial<SessionUser>) => ({ ...record, user: user && { ...user, ...part } });

  return match(event)
    .returnType<SessionRecord>()
    .with({ type: 'signedOut' }, () => signOut(record))
    .with({ type: 'deleted' }, ({ userIds }) => forget(record, userIds))
    .with({ type: 'expired' }, () => change({ expired: true }))
    .with({ type: 'resumed' }, () => change({ expired: false }))
    .with({ type: 'mergeDue' }, () => change({ merging: true }))
    .with({ type: 'merged' }, () => change({ merging: false }))
    .with({ type: 'recoveryKeyOffered' }, () => change({ offerRecoveryKey: false }))
    .with({ type: 'passwordChanged' }, ({ at }) => change({ passwordAskedAt: at, passwordChecks: 0 }))
    .with({ type: 'passwordChecked' }, ({ at }) =>
      change({ passwordAskedAt: at, passwordChecks: (user?.passwordChecks ?? 0) + 1 }),
    )
    .with({ type: 'serverChanged' }, ({ serverAddress }) => ({
      ...change({ expired: true }),
      toRevoke: false,
      serverAddress,
    }))
    .with({ type: 'wiped' }, () => ({ ...record, toWipe: [], toWipeSent: undefined }))
    .with({ type: 'revoked' }, () => ({ ...record, toRevoke: false }))
    .exhaustive();
}

/** Whoever was signed in before keeps only their unsent entries here, unseen, until they return. */
function signIn(record: SessionRecord, event: SignedIn): SessionRecord {
  const { userId, email, journalId, cookieKey, offerRecoveryKey, merging, rowsMac } = event;
  const same = record.user?.userId === userId ? record.user : null;
  const replaced = !same && record.user ? [{ userId: record.user.userId, server: record.user.server }] : [];
  const formerUsers = [...record.formerUsers, ...replaced].filter((former) => former.userId !== userId);
  return {
    user: {
      userId,
      server: record.serverAddress,
      email,
      signInId: same?.signInId ?? event.signInId,
      journalId,
      expired: false,
      offerRecoveryKey,
      merging,
      rowsMac,
      // A server cannot make the device forget it.
      oldPasswordMac: (same?.journalId === journalId && same.oldPasswordMac) || event.oldPasswordMac,
      passwordAskedAt: event.at,
      passwordChecks: 0,
    },
    formerUsers: formerUsers.slice(-MAX_FORMER_USERS),
    toWipe: record.toWipe,
    toWipeSent: replaced[0]?.userId,
    toRevoke: false,
    cookieKey,
    serverAddress: record.serverAddress,
  };
}

function signOut(record: SessionRecord): SessionRecord {
  const toWipe = [...record.toWipe, ...(record.user ? [record.user.userId] : [])];
  return { ...record, user: null, toWipe, toRevoke: true, cookieKey: undefined };
}

/** Whatever this device holds of deleted accounts is wiped. */
function forget(record: SessionRecord, deleted: string[]): SessionRecord {
  const gone = record.formerUsers.filter(({ userId }) => deleted.includes(userId));
  const rest = {
    ...record,
    formerUsers: record.formerUsers.filter((former) => !gone.includes(former)),
    toWipe: [...record.toWipe, ...gone.map(({ userId }) => userId)],
  };
  return record.user && deleted.includes(record.user.userId) ? { ...signOut(rest), reason: 'deleted' } : rest;
}
