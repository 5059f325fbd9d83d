import { formatRecoveryKey, journalIdOf, newRecoveryKey, recordCipher } from '@burnout/core/keys';
import { randomBytes } from '../../platform/random';
import { ApiError } from '../api/api-error';
import { signedInTo, type SessionStore } from '../session/session-store';
import type { UserData } from '../user-data';
import { fetchKeys, unlockedBy, type Unlock } from './account-keys';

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
      const { ring, journals } = await fetchKeys(api);
      const toMerge = ring.toMerge(journalKey).map(journalIdOf);
      if (toMerge.length > 0) await store.dispatch({ type: 'mergeDue', userId });
      return {
        recoveryKeySaved: ring.recoveriesOf(journalKey).some(({ saved }) => saved),
        lockedJournals: journals
          .filter(({ id, records }) => records > 0 && id !== journalId && !toMerge.includes(id))
          .map((journal) => ({ ...journal, damaged: ring.isDamaged(journal.id) })),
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
      const found = (await unlockedBy(unlock, email, account, store.session.get())).filter(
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
      for (const other of ring.toMerge(journalKey)) {
        const id = journalIdOf(other);
        if (id === journalId) continue;
        const damaged = await data.mergeJournal(recordCipher(other, randomBytes));
        if (damaged === 0) await erase(id);
        else await api.POST('/account/keys', { body: (await fetchKeys(api)).ring.markDamaged(id) });
      }
      await store.dispatch({ type: 'merged', userId });
    },
  };
}

export type KeyActions = ReturnType<typeof createKeyActions>;
