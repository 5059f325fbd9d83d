import type { LocalDate } from '@burnout/core/calendar';
import { hasCheckIn } from '@burnout/core/journal';
import * as v from 'valibot';
import { useKeyStatus, useOpenSession } from '.';
import { useAccounts, useUserData } from '../context';
import { useDeviceValue, useFromJournal } from '../journal';
import { signedInTo } from '../session/session-store';

const DAY_MS = 86_400_000;
const DAYS_BETWEEN_CHECKS = [7, 30];
const QUARTER_DAYS = 91;
const ENTRY_DAYS = 7;

/** The last day that had a check-in when the recovery key was put off. */
const putOff = v.string();
const usePutOff = () => useDeviceValue<LocalDate | ''>('recovery-key-put-off', putOff);

/** What Today should ask about the account, if anything. */
export function useAccountPrompt(): 'recoveryKey' | 'passwordCheck' | null {
  const session = useOpenSession();
  const { status } = useKeyStatus();
  const { value, loaded } = usePutOff();
  const unsaved = status?.recoveryKeySaved === false && loaded;
  const recoveryKeyDue = useFromJournal(({ days }) => {
    let entryDays = 0;
    return (
      unsaved &&
      days.some((day) => day.localDate > (value ?? '') && hasCheckIn(day) && ++entryDays >= ENTRY_DAYS)
    );
  });
  if (!session) return null;
  if (recoveryKeyDue) return 'recoveryKey';
  const wait = DAY_MS * (DAYS_BETWEEN_CHECKS[session.passwordChecks] ?? QUARTER_DAYS);
  return Date.now() >= session.passwordAskedAt + wait ? 'passwordCheck' : null;
}

/** Each rejects only if the device's storage fails. */
export function usePromptAnswers() {
  const { store } = useAccounts();
  const { replica } = useUserData();
  const { set } = usePutOff();
  const userId = () => signedInTo(store).userId;
  return {
    /**
     * Closes the recovery key's prompt. If the key is still unsaved, the prompt returns after another week of
     * entries.
     */
    async leaveRecoveryKey() {
      await set(replica.journal.get().days.filter(hasCheckIn).at(-1)?.localDate ?? '');
      await store.dispatch({ type: 'recoveryKeyOffered', userId: userId() });
    },
    leavePasswordCheck: async () =>
      store.dispatch({ type: 'passwordChecked', userId: userId(), at: Date.now() }),
  };
}
