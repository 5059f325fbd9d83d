import { mean, studentt, sumsqerr } from 'jstat';
import { MIN_NOISE_VARIANCE } from '../tags';

/** A hard day tends to follow a hard day, so a run of days holds less evidence than its length suggests. */
const DAY_TO_DAY_CORRELATION = 0.4;
const RUN_INFLATION = (1 + DAY_TO_DAY_CORRELATION) / (1 - DAY_TO_DAY_CORRELATION);

function upperTail(gap: number, squares: number, freedom: number, scale: number): number {
  const noise = Math.max(MIN_NOISE_VARIANCE, squares / freedom);
  return studentt.cdf(-gap / Math.sqrt(noise * scale), freedom);
}

/** One-sided t-test: how often chance alone puts the mean of weekly figures this far above zero. */
export function chanceAboveZero(weeks: number[]): number {
  return upperTail(mean(weeks), sumsqerr(weeks), weeks.length - 1, 1 / weeks.length);
}

/** One-sided pooled t-test: how often chance alone puts `higher` this far above `lower`. */
export function chanceOfGap(higher: number[], lower: number[], of: 'days' | 'weeks'): number {
  return upperTail(
    mean(higher) - mean(lower),
    sumsqerr(higher) + sumsqerr(lower),
    higher.length + lower.length - 2,
    (1 / higher.length + 1 / lower.length) * (of === 'days' ? RUN_INFLATION : 1),
  );
}
