import type { DeviceLock } from './types';

export type * from './types';

/** A page cannot hide itself from whoever holds the browser. */
export const deviceLock: DeviceLock | null = null;
