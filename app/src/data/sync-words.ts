import { counted, entryCount } from '@burnout/core/journal';
import { useJournalLoad } from './journal';
import { useSyncStatus } from './sync';

interface SyncWords {
  level: 'saved' | 'working' | 'offline' | 'problem';
  short: string;
  sentence: string;
}

const problem = (sentence: string): SyncWords => ({ level: 'problem', short: 'Check', sentence });

const PROBLEMS = {
  server: 'The server could not save just now, and the app keeps trying.',
  storage: 'This device could not store your entries. Free some space.',
  outdated: 'Your journal needs a newer version of the app. Update it to sync again.',
};

/** Whether everything is saved to the account, worded once for every place that shows it. */
export function useSyncWords(): SyncWords {
  const { state, unsent, refused, unreadable, pulledOnce } = useSyncStatus();
  const { damaged } = useJournalLoad();
  const waiting = `${counted(unsent, 'change')} saved on this device only`;
  const count = unsent ? ` ${counted(unsent, 'change')} waiting.` : '';

  if (state === 'upgradeDue')
    return {
      level: 'offline',
      short: 'Paused',
      sentence: `Sync is paused until you choose a new password.${count}`,
    };
  if (state === 'expired') {
    return {
      level: 'problem',
      short: 'Signed out',
      sentence: `Sign in again to save to your account.${count}`,
    };
  }
  if (damaged + unreadable > 0)
    return problem(`${counted(damaged + unreadable, 'stored record')} could not be read.`);
  if (refused > 0) return problem(`${entryCount(refused)} could not be saved to your account.`);
  if (state === 'server' || state === 'storage' || state === 'outdated')
    return problem(unsent ? `${PROBLEMS[state]} ${waiting}.` : PROBLEMS[state]);
  if (state === 'offline') {
    return {
      level: 'offline',
      short: 'Offline',
      sentence: unsent ? `Offline: ${waiting}.` : 'Offline. You can still check in.',
    };
  }
  if (!pulledOnce) return { level: 'working', short: 'Fetching', sentence: 'Fetching your history…' };
  if (unsent > 0) return { level: 'working', short: 'Saving', sentence: 'Saving to your account…' };
  return { level: 'saved', short: 'Saved', sentence: 'Everything is saved to your account.' };
}
