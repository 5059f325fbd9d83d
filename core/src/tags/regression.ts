import { studentt } from 'jstat';
import { weekdayOf } from '../calendar';
import type { CountedDay } from './counted-days';
import { MIN_NOISE_VARIANCE } from './limits';

/** What the other terms must leave of a tag: about four days with it against four without. */
const MIN_INFORMATION = 2;
const NEGLIGIBLE = 1e-6;

export interface Estimate {
  /** Points of next-day strain. */
  effect: number;
  /** Two-sided. */
  p: number;
}

function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** What is left of a column after taking out each of the orthonormal `basis` columns. */
function residualOf(column: readonly number[], basis: readonly number[][]): number[] {
  const left = [...column];
  for (const unit of basis) {
    const share = dot(left, unit);
    if (share !== 0) for (let at = 0; at < left.length; at++) left[at]! -= share * unit[at]!;
  }
  return left;
}

/** Gram–Schmidt. A column that adds nothing, such as a weekday never seen or a constant strain, drops out. */
function basisOf(columns: readonly number[][]): number[][] {
  const basis: number[][] = [];
  for (const column of columns) {
    const left = residualOf(column, basis);
    const length = Math.sqrt(dot(left, left));
    if (length > NEGLIGIBLE) basis.push(left.map((value) => value / length));
  }
  return basis;
}

/**
 * Least squares of next-day strain on the weekday, the day's own strain and one tag. The terms that all tags
 * share are fitted once (Frisch–Waugh–Lovell), so a tag costs only a pass over its own logs, where a
 * library's general fit would redo the whole matrix for each.
 *
 * The result takes the positions of a tag's days. It gives null for a tag that the shared terms already
 * explain, such as one logged on every Monday and no other day.
 */
export function tagRegression(days: readonly CountedDay[]): (logged: readonly number[]) => Estimate | null {
  const weekdays = Array.from({ length: 7 }, () => days.map(() => 0));
  days.forEach((day, at) => (weekdays[weekdayOf(day.dayNumber)]![at] = 1));
  const basis = basisOf([
    ...weekdays,
    days.map((day) => (day.strain === null ? 1 : 0)),
    days.map((day) => day.strain ?? 0),
  ]);
  const residuals = residualOf(
    days.map((day) => day.nextStrain),
    basis,
  );
  const unexplained = dot(residuals, residuals);
  const freedom = days.length - basis.length - 1;

  return (logged) => {
    const sumOver = (column: readonly number[]) => {
      let sum = 0;
      for (let at = 0; at < logged.length; at++) sum += column[logged[at]!]!;
      return sum;
    };
    let information = logged.length;
    for (const unit of basis) information -= sumOver(unit) ** 2;
    if (information < MIN_INFORMATION || freedom < 1) return null;

    const effect = sumOver(residuals) / information;
    const noise = Math.max(MIN_NOISE_VARIANCE, (unexplained - effect ** 2 * information) / freedom);
    const t = effect / Math.sqrt(noise / information);
    return { effect, p: 2 * studentt.cdf(-Math.abs(t), freedom) };
  };
}
