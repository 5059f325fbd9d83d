import type { LocalDate } from '../calendar';

export const BANDS = ['low', 'watch', 'elevated', 'high'] as const;
export const TRENDS = ['rising', 'steady', 'falling', 'unknown'] as const;
/** In the order that breaks ties. */
export const FACTOR_KEYS = [
  'shortSleep',
  'lowHrv',
  'exercise',
  'energy',
  'sleep',
  'recovery',
  'mood',
  'day',
  'steps',
] as const;

export type Band = (typeof BANDS)[number];
export type Trend = (typeof TRENDS)[number];
export type FactorKey = (typeof FACTOR_KEYS)[number];

export interface Factor {
  key: FactorKey;
  points: number;
}

/** Always derived from the entries, and never stored. */
export interface Score {
  localDate: LocalDate;
  value: number;
  band: Band;
  trend: Trend;
  factors: Factor[];
}
