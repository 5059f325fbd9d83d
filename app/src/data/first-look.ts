import { hasCheckIn } from '@burnout/core/journal';
import { useFromJournal, useJournalStore, type JournalStore } from './journal';

/** The journals that were set up since the app was opened. */
export const justSetUp = new WeakSet<JournalStore>();

/**
 * Whether Today shows its short form for a newcomer: from the end of onboarding until the first check-in or the
 * next launch.
 */
export function useIsFirstLook(): boolean {
  const store = useJournalStore();
  return useFromJournal(({ days }) => justSetUp.has(store) && !days.some(hasCheckIn));
}
