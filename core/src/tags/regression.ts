import { studentt } from 'jstat';
import { MIN_NOISE_VARIANCE } from './limits';

/**
 * The least variation that the treatment needs once the other terms are taken out: about four days with it and four
 * without.
 */
const MIN_INFORMATION = 2;
const NEGLIGIBLE = 1e-6;

/** One day in a fit. */
export interface Observation {
  /** Each group, such as a weekday, gets a mean of its own. */
  group: string;
  /** What else to allow for. Every day has the same number of them. */
  covariates: readonly number[];
  outcome: number;
}

export interface Estimate {
  /** Points of the outcome. */
  effect: number;
  standardError: number;
  freedom: number;
}

/** One-sided: how often chance alone gives an effect this far in the direction of `sign`. */
export function chanceOf({ effect, standardError, freedom }: Estimate, sign: number): number {
  return studentt.cdf((-Math.sign(sign) * effect) / standardError, freedom);
}

// Plain loops throughout: this runs for each of 150 tags, and iterators are slow on a phone's interpreter.
function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** Gives `centre`, which subtracts each group's mean from a column, and the number of groups. */
function centring(days: readonly Observation[]) {
  const names = [...new Set(days.map((day) => day.group))];
  const groups = days.map((day) => names.indexOf(day.group));
  const totalsOf = (column: readonly number[]) => {
    const totals = names.map(() => 0);
    for (let at = 0; at < column.length; at++) totals[groups[at]!]! += column[at]!;
    return totals;
  };
  const sizes = totalsOf(days.map(() => 1));
  const centre = (column: number[]) => {
    const totals = totalsOf(column);
    for (let at = 0; at < column.length; at++) column[at]! -= totals[groups[at]!]! / sizes[groups[at]!]!;
    return column;
  };
  return { centre, groupCount: names.length };
}

/**
 * Least squares of the outcome on the groups, the covariates and whether the day was treated. The other terms
 * are taken out first (Frisch–Waugh–Lovell), so that one which adds nothing, such as a constant strain, drops
 * out where a library's general fit would fail on it.
 *
 * Null when those terms already explain the treatment, as for a tag logged on every Monday and no other day.
 */
export function estimateEffect(days: readonly Observation[], treated: readonly boolean[]): Estimate | null {
  const { centre, groupCount } = centring(days);
  const basis: { column: number[]; squares: number }[] = [];
  const residualOf = (values: number[]) => {
    const left = centre(values);
    for (const { column, squares } of basis) {
      const share = dot(left, column) / squares;
      for (let at = 0; at < left.length; at++) left[at]! -= share * column[at]!;
    }
    return left;
  };
  days[0]?.covariates.forEach((_, which) => {
    const values = days.map((day) => day.covariates[which]!);
    if (!values.some(Boolean)) return;
    const column = residualOf(values);
    const squares = dot(column, column);
    if (squares > NEGLIGIBLE) basis.push({ column, squares });
  });

  const treatment = residualOf(treated.map(Number));
  const information = dot(treatment, treatment);
  const freedom = days.length - groupCount - basis.length - 1;
  if (information < MIN_INFORMATION || freedom < 1) return null;

  const outcome = residualOf(days.map((day) => day.outcome));
  const effect = dot(treatment, outcome) / information;
  const noise = Math.max(MIN_NOISE_VARIANCE, (dot(outcome, outcome) - effect ** 2 * information) / freedom);
  return { effect, standardError: Math.sqrt(noise / information), freedom };
}

/** A covariate that some days lack, as the value and a mark of its absence. */
export function orMissing(value: number | null): [number, number] {
  return value === null ? [0, 1] : [value, 0];
}
