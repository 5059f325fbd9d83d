import type { Day, Factor, HealthDay, RatingKey } from '../journal';
import { ratingOn, type Baseline } from './baseline';
import { atLeast, round } from './exact';

/** Percentages, in the order that breaks ties between factors. */
export const WEIGHTS: Record<RatingKey, number> = { energy: 25, sleep: 20, recovery: 20, mood: 15, day: 20 };
export const HEALTH_POINTS = { shortSleep: 8, lowHrv: 6, exercise: -4 } as const;
export const SHORT_SLEEP_MINUTES = 360;
export const LOW_HRV_SHARE = 0.85;
export const EXERCISE_MINUTES = 20;

const WEIGHTED_KEYS = Object.keys(WEIGHTS) as RatingKey[];
const POINTS_A_STOP = 25;

/** A sleep of 0 minutes is an unworn watch, not a sleepless night. */
export function isShortSleep(health: HealthDay | undefined): boolean {
  return !!health?.sleepMinutes && health.sleepMinutes < SHORT_SLEEP_MINUTES;
}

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

/** One day's strain from 0 to 100, and its factors with the largest first. The day has a check-in. */
export function strainOf(day: Day, baseline: Baseline): { strain: number; factors: Factor[] } {
  const factors = healthAdjustments(day.health, baseline);
  let adjustment = 0;
  for (const factor of factors) adjustment += factor.points;

  let weight = 0;
  let weighted = 0;
  for (const key of WEIGHTED_KEYS) {
    const rating = ratingOn(day, key);
    if (rating === null) continue;
    weight += WEIGHTS[key];
    weighted += WEIGHTS[key] * (5 - rating) * POINTS_A_STOP;
  }
  for (const key of WEIGHTED_KEYS) {
    const rating = ratingOn(day, key);
    if (rating === null) continue;
    const belowUsual = (baseline.meanRating(key) ?? rating) - rating;
    factors.push({ key, points: round((WEIGHTS[key] * belowUsual * POINTS_A_STOP) / weight) });
  }
  if (day.health?.steps) factors.push({ key: 'steps', points: 0 });
  factors.sort((a, b) => Math.abs(b.points) - Math.abs(a.points));

  return { strain: Math.min(100, Math.max(0, weighted / weight + adjustment)), factors };
}
