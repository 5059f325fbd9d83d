import { crossTab } from '../platform/cross-tab';
import { storage } from '../platform/storage';

/** The name of the device value that holds drafts. Unlike the other values, it holds what the person entered. */
export const DRAFTS = 'drafts';

/** Holds the session record, and nothing that anyone entered. */
export const appDatabase = () => storage.open('burnout');

/** Each account has a database of its own, so one's rows can never be read or sent as another's. */
export function journalDatabase(userId: string) {
  const name = `burnout-${userId}`;
  return { name, storage: storage.open(name), lock: crossTab.lock(name) };
}

/** The ids of the accounts that have a database here. */
export async function journalOwners(): Promise<string[]> {
  const names = await storage.names().catch(() => []);
  return names.flatMap((name) => /^burnout-([\da-f-]{36})$/.exec(name)?.[1] ?? []);
}
