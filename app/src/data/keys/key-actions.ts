import { byJournal, formatRecoveryKey, journalIdOf, newRecoveryKey, recordCipher } from '@burnout/core/keys';
import { randomBytes } from '../../platform/random';
import { ApiError } from '../api/api-error';
import { signedInTo, type SessionStore } from '../session/session-store';
import type { UserData } from '../user-data';
import { fetchKeys, hasMergeDue, unlockedBy } from './account-keys';
import type { Unlock } from './way-in';

/** What a signed-in device does with the account's keys. */
export function createKeyActions(store: SessionStore, data: UserData) {
  const { api } = data;
  const { userId, email, journalKey } = signedInTo(store);
  if (!journalKey) throw new ApiError('session_ended', 'Sign in again first.');
  const journalId = journalIdOf(journalKey);

  /** The records go first: a key left without them is harmless, and the reverse could never be opened. */
  async function erase(id: string) {
    await api.DELETE('/account/journals/{id}', { params: { path: { id } } });
    const body = (await fetchKeys(api)).ring.forget(id);
    if (body.eraseKeys.length > 0) await api.POST('/account/keys', { body });
  }

  const replaceRecoveryKey = async () => {
    const key = newRecoveryKey(randomBytes);
    const { ring } = await fetchKeys(api);
    await api.POST('/account/keys', { body: ring.setRecovery(journalKey, { key, saved: false }) });
    return formatRecoveryKey(key);
  };

  return {
    /** Holds no key, so it may be cached on the device. */
    async status() {
      const account = await fetchKeys(api);
      const open = [journalId, ...account.ring.open(byJournal(journalKey)).map(journalIdOf)];
      if (hasMergeDue(account, journalKey)) await store.dispatch({ type: 'mergeDue', userId });
      return {
        recoveryKeySaved: account.ring.recoveriesOf(journalKey).some(({ saved }) => saved),
        lockedJournals: account.journals.filter(({ id, records }) => records > 0 && !open.includes(id)),
      };
    },

    /** Null once it has been saved: from then on it can be replaced, and not shown. */
    async unsavedRecoveryKey(): Promise<string | null> {
      const recoveries = (await fetchKeys(api)).ring.recoveriesOf(journalKey);
      if (recoveries.some(({ saved }) => saved)) return null;
      return recoveries[0] ? formatRecoveryKey(recoveries[0].key) : replaceRecoveryKey();
    },

    replaceRecoveryKey,

    async markRecoveryKeySaved(written: string) {
      const { ring } = await fetchKeys(api);
      const shown = ring.recoveriesOf(journalKey).find(({ key }) => formatRecoveryKey(key) === written);
      if (!shown) throw new ApiError('replaced', 'This key has just been replaced on another device.');
      await api.POST('/account/keys', { body: ring.markSaved(journalKey, shown.key) });
    },

    async unlock(unlock: Unlock) {
      const account = await fetchKeys(api);
      const found = (await unlockedBy(unlock, email, account)).filter(
        (key) => journalIdOf(key) !== journalId,
      );
      if (found.length === 0)
        throw new ApiError(
          'invalid_request',
          'That opens your present journal, and not the locked one.',
          'unlock',
        );
      await api.POST('/account/keys', { body: account.ring.link(journalKey, found) });
      await store.dispatch({ type: 'mergeDue', userId });
    },

    deleteLocked: erase,

    /** The server erases nothing until it has all of it in this journal, so this can be cut short and run again. */
    async merge() {
      const { ring } = await fetchKeys(api);
      for (const other of ring.open(byJournal(journalKey))) {
        if (journalIdOf(other) === journalId) continue;
        await data.mergeJournal(recordCipher(other, randomBytes));
        await erase(journalIdOf(other));
      }
      await store.dispatch({ type: 'merged', userId });
    },
  };
}

export type KeyActions = ReturnType<typeof createKeyActions>;
