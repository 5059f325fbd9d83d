import { RATING_KEYS, type Day, type HealthDay, type Rating, type RatingKey } from '../journal';

export const BASELINE_DAYS = 28;
export const MIN_HRV_DAYS = 7;

export function ratingOn(day: Day, key: RatingKey): Rating | null {
  return day.morning?.[key] ?? day.evening?.[key] ?? null;
}

/** What is usual for a person: a window over the 28 days before the one being scored. */
export class Baseline {
  private readonly window: { number: number; day: Day }[] = [];
  private readonly sums = { energy: 0, mood: 0, sleep: 0, day: 0, recovery: 0 };
  private readonly counts = { ...this.sums };
  /** Kept sorted. The two methods are different statistics, so each has its own median. */
  private readonly hrv: Record<HealthDay['hrvMethod'], number[]> = { rmssd: [], sdnn: [] };

  /** Days are added in date order. */
  add(number: number, day: Day): void {
    this.window.push({ number, day });
    this.tally(day, 1);
  }

  moveTo(number: number): void {
    while (this.window[0] && this.window[0].number < number - BASELINE_DAYS) {
      this.tally(this.window.shift()!.day, -1);
    }
  }

  meanRating(key: RatingKey): number | null {
    return this.counts[key] ? this.sums[key] / this.counts[key] : null;
  }

  medianHrv(method: HealthDay['hrvMethod']): number | null {
    const values = this.hrv[method];
    if (values.length < MIN_HRV_DAYS) return null;
    return (values[(values.length - 1) >> 1]! + values[values.length >> 1]!) / 2;
  }

  private tally(day: Day, sign: 1 | -1): void {
    for (const key of RATING_KEYS) {
      const rating = ratingOn(day, key);
      if (rating === null) continue;
      this.sums[key] += sign * rating;
      this.counts[key] += sign;
    }
    const hrvMs = day.health?.hrvMs;
    if (!day.health || !hrvMs) return;
    const values = this.hrv[day.health.hrvMethod];
    let at = 0;
    while (at < values.length && values[at]! < hrvMs) at++;
    if (sign > 0) values.splice(at, 0, hrvMs);
    else values.splice(at, 1);
  }
}
