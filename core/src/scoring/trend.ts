import type { Trend } from '../journal';
import { atLeast } from './exact';

export const TREND_MIN_SCORED_DAYS = 10;
export const TREND_POINTS = 5;
export const TREND_WEEK = 7;

interface Point {
  dayNumber: number;
  value: number | null;
}

/** Mean scores of the seven calendar days that end on a day, and of the seven before. */
export interface WeekMeans {
  recent: number;
  previous: number;
}

/**
 * `points[last]` is the newest point up to `day`. Each score counts for every day that it was carried over,
 * and days before the first score are left out.
 */
export function weekMeans(points: readonly Point[], last: number, day: number): WeekMeans | null {
  let recent = 0;
  let previous = 0;
  let age = 0;
  for (let at = last; at >= 0 && age < 2 * TREND_WEEK; at--) {
    const { dayNumber, value } = points[at]!;
    if (value === null) break;
    for (; age < 2 * TREND_WEEK && day - age >= dayNumber; age++) {
      if (age < TREND_WEEK) recent += value;
      else previous += value;
    }
  }
  return age > TREND_WEEK ? { recent: recent / TREND_WEEK, previous: previous / (age - TREND_WEEK) } : null;
}

export function trendOf(means: WeekMeans | null, scoredDays: number): Trend {
  if (!means || scoredDays < TREND_MIN_SCORED_DAYS) return 'unknown';
  if (atLeast(means.recent - means.previous, TREND_POINTS)) return 'rising';
  return atLeast(means.previous - means.recent, TREND_POINTS) ? 'falling' : 'steady';
}
