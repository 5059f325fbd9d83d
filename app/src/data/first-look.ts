import { hasCheckIn } from '@burnout/core/journal';
import { useFromJournal, useJournalStore, type JournalStore } from './journal';

/** The journals that were set up since the app was opened. */
export const justSetUp = new WeakSet<JournalStore>();

/** From the end of onboarding until the first check-in, or until the app is next opened. */
export function useIsFirstLook(): boolean {
  const store = useJournalStore();
  return useFromJournal(({ days }) => justSetUp.has(store) && !days.some(hasCheckIn));
}
