import type { Factor, FactorKey, HealthDay, RatingKey } from '../journal';
import { SCORED_KEYS, type Baseline, type DayRatings } from './baseline';
import { atLeast, round } from './exact';

/** Each rating's share of a day's strain, in percent. */
export const WEIGHTS: Record<RatingKey, number> = { energy: 25, sleep: 20, recovery: 20, mood: 15, day: 20 };
export const HEALTH_POINTS = { shortSleep: 8, lowHrv: 6, exercise: -4 } as const;
export const SHORT_SLEEP_MINUTES = 360;
export const LOW_HRV_SHARE = 0.85;
export const EXERCISE_MINUTES = 20;

const WEIGHT_AT = SCORED_KEYS.map((key) => WEIGHTS[key]);
const POINTS_A_STOP = 25;

/** A sleep of 0 minutes is an unworn watch, not a sleepless night. */
export function isShortSleep(health: HealthDay | undefined): boolean {
  return !!health?.sleepMinutes && health.sleepMinutes < SHORT_SLEEP_MINUTES;
}

/** Largest first. */
function healthAdjustments(health: HealthDay | undefined, baseline: Baseline): Factor[] {
  const factors: Factor[] = [];
  if (!health) return factors;
  if (isShortSleep(health)) factors.push({ key: 'shortSleep', points: HEALTH_POINTS.shortSleep });
  const usualHrv = baseline.medianHrv(health.hrvMethod);
  if (health.hrvMs && usualHrv !== null && !atLeast(health.hrvMs, usualHrv * LOW_HRV_SHARE)) {
    factors.push({ key: 'lowHrv', points: HEALTH_POINTS.lowHrv });
  }
  if ((health.exerciseMinutes ?? 0) >= EXERCISE_MINUTES)
    factors.push({ key: 'exercise', points: HEALTH_POINTS.exercise });
  return factors;
}

/** Inserts a factor so that the largest points come first, and ties stay in the order of insertion. */
function insert(factors: Factor[], key: FactorKey, points: number): void {
  const size = Math.abs(points);
  let at = factors.length;
  for (; at > 0 && Math.abs(factors[at - 1]!.points) < size; at--) factors[at] = factors[at - 1]!;
  factors[at] = { key, points };
}

/** One day's strain from 0 to 100, and its factors with the largest first. The day has a check-in. */
export function strainOf(
  ratings: DayRatings,
  health: HealthDay | undefined,
  baseline: Baseline,
): { strain: number; factors: Factor[] } {
  const factors = healthAdjustments(health, baseline);
  let adjustment = 0;
  for (let at = 0; at < factors.length; at++) adjustment += factors[at]!.points;

  let weight = 0;
  let weighted = 0;
  for (let at = 0; at < ratings.length; at++) {
    const rating = ratings[at];
    if (!rating) continue;
    weight += WEIGHT_AT[at]!;
    weighted += WEIGHT_AT[at]! * (5 - rating) * POINTS_A_STOP;
  }
  for (let at = 0; at < ratings.length; at++) {
    const rating = ratings[at];
    if (!rating) continue;
    const belowUsual = (baseline.meanRating(at) ?? rating) - rating;
    insert(factors, SCORED_KEYS[at]!, round((WEIGHT_AT[at]! * belowUsual * POINTS_A_STOP) / weight));
  }
  if (health?.steps) factors.push({ key: 'steps', points: 0 });

  return { strain: Math.min(100, Math.max(0, weighted / weight + adjustment)), factors };
}
