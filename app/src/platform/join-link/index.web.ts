import type { OpenedJoinLink } from './types';

const KEY = 'join-link';

/** In this tab only, so that the next person at a shared computer is not invited. Blocked storage keeps nothing. */
function kept<T>(work: (storage: Storage) => T): T | null {
  try {
    return work(sessionStorage);
  } catch {
    return null;
  }
}

// Before the navigator reads the address, and replaces it with that of Welcome or Today.
if (location.pathname === '/app/join') kept((storage) => storage.setItem(KEY, location.hash));

export const openedJoinLink: OpenedJoinLink = {
  read: () => kept((storage) => storage.getItem(KEY)) || null,
  forget: () => void kept((storage) => storage.removeItem(KEY)),
};
