import { createLock, type Lock } from '@burnout/core/sync';

const made = new Map<string, Lock>();

/** A named lock that holds within this JavaScript runtime. */
export function localLock(name: string): Lock {
  const lock = made.get(name) ?? createLock();
  made.set(name, lock);
  return lock;
}
