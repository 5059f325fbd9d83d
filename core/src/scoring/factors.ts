import type { Factor, FactorKey } from '../journal';
import { HEALTH_POINTS } from './strain';

export const FACTOR_NAMES: Record<FactorKey, string> = {
  shortSleep: 'Short sleep',
  lowHrv: 'Low HRV',
  exercise: 'Exercise',
  energy: 'Energy',
  sleep: 'Sleep quality',
  recovery: 'Recovery',
  mood: 'Mood',
  day: 'The day',
  steps: 'Steps',
};

/** The three largest, and any health adjustment that they crowd out. */
export function leadingFactors(factors: readonly Factor[]): Factor[] {
  return factors.filter((factor, rank) => rank < 3 || factor.key in HEALTH_POINTS);
}
