import type { HealthStore } from './types';

export type * from './types';

/** A browser has none. */
export const healthStore: HealthStore | null = null;
