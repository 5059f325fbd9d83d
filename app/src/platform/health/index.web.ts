import type { HealthStore } from './types';

export type * from './types';

/** A browser has no health store. */
export const healthStore: HealthStore | null = null;
