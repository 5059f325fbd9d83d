import { healthConnect } from './health-connect';
import type { HealthStore } from './types';

export type * from './types';

export const healthStore: HealthStore | null = healthConnect;
