import { createLock, type Lock } from '@burnout/core/store';
import type { Locks } from './types';

const made = new Map<string, Lock>();

/** A phone runs one copy of the app, so there is nobody to tell. */
export const locks: Locks = {
  named(name) {
    const lock = made.get(name) ?? createLock();
    made.set(name, lock);
    return lock;
  },
  announce: () => undefined,
  listen: () => () => undefined,
  pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
