import { healthKit } from './health-kit';
import type { HealthStore } from './types';

export type * from './types';

export const healthStore: HealthStore | null = healthKit;
