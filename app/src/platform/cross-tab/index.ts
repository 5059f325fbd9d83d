import { createLock, type Lock } from '@burnout/core/store';
import type { CrossTab } from './types';

const made = new Map<string, Lock>();

/** A phone runs one copy of the app, so there is nobody to tell. */
export const crossTab: CrossTab = {
  lock(name) {
    const lock = made.get(name) ?? createLock();
    made.set(name, lock);
    return lock;
  },
  announce: () => undefined,
  listen: () => () => undefined,
};
