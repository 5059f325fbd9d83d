import type { Day, HealthDay, Rating, RatingKey } from '../journal';

export const BASELINE_DAYS = 28;
const MIN_HRV_DAYS = 7;

export function ratingOn(day: Day, key: RatingKey): Rating | null {
  return day.morning?.[key] ?? day.evening?.[key] ?? null;
}

/** The order of `DayRatings`, which is also the order that breaks ties between factors. */
export const SCORED_KEYS = ['energy', 'sleep', 'recovery', 'mood', 'day'] as const;

/**
 * A day's ratings by position, with 0 for a missing one. Ten years are scored on an interpreter at start-up,
 * where positions and plain loops are much quicker than names and iterators.
 */
export type DayRatings = readonly number[];

export function ratingsOf({ morning, evening }: Day): DayRatings {
  return [
    morning?.energy ?? 0,
    morning?.sleep ?? 0,
    evening?.recovery ?? 0,
    morning?.mood ?? 0,
    evening?.day ?? 0,
  ];
}

interface Seen {
  number: number;
  ratings: DayRatings;
  health: HealthDay | undefined;
}

/** What is usual for a person: a window over the 28 days before the one being scored. */
export class Baseline {
  private readonly seen: Seen[] = [];
  private oldest = 0;
  private readonly sums = SCORED_KEYS.map(() => 0);
  private readonly counts = SCORED_KEYS.map(() => 0);
  /** Kept sorted. The two methods are different statistics, so each has its own median. */
  private readonly hrv: Record<HealthDay['hrvMethod'], number[]> = { rmssd: [], sdnn: [] };

  /** Days are added in date order. */
  add(day: Seen): void {
    this.seen.push(day);
    this.tally(day, 1);
  }

  moveTo(number: number): void {
    const { seen } = this;
    while (this.oldest < seen.length && seen[this.oldest]!.number < number - BASELINE_DAYS) {
      this.tally(seen[this.oldest++]!, -1);
    }
  }

  meanRating(position: number): number | null {
    const count = this.counts[position];
    return count ? this.sums[position]! / count : null;
  }

  medianHrv(method: HealthDay['hrvMethod']): number | null {
    const values = this.hrv[method];
    if (values.length < MIN_HRV_DAYS) return null;
    return (values[(values.length - 1) >> 1]! + values[values.length >> 1]!) / 2;
  }

  private tally({ ratings, health }: Seen, sign: 1 | -1): void {
    const { sums, counts } = this;
    for (let at = 0; at < ratings.length; at++) {
      const rating = ratings[at];
      if (!rating) continue;
      sums[at]! += sign * rating;
      counts[at]! += sign;
    }
    if (!health?.hrvMs) return;
    const { hrvMs } = health;
    const values = this.hrv[health.hrvMethod];
    if (sign < 0) {
      values.splice(values.indexOf(hrvMs), 1);
      return;
    }
    let at = values.length;
    for (; at > 0 && values[at - 1]! > hrvMs; at--) values[at] = values[at - 1]!;
    values[at] = hrvMs;
  }
}
