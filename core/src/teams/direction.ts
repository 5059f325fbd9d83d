import type { Trend } from '../journal';
import { atLeast, round, TREND_POINTS } from '../scoring';
import type { TeamWeek } from './figures';

const MOST_WEEKS_A_SIDE = 4;
const FEWEST_MEDIANS_A_SIDE = 2;

export interface Direction {
  trend: Trend;
  headline: string;
  detail: string;
}

const HEADLINES: Record<Trend, string> = {
  rising: 'Strain in the team is rising',
  steady: 'Strain in the team is steady',
  falling: 'Strain in the team is easing',
  unknown: 'Too early to tell a direction',
};

function meanMedian(weeks: readonly TeamWeek[]): number | null {
  const medians = weeks.flatMap((week) => week.medianScore ?? []);
  if (medians.length < FEWEST_MEDIANS_A_SIDE) return null;
  return medians.reduce((sum, median) => sum + median, 0) / medians.length;
}

/** Compares closed weeks only: the median of a week in progress stands on whoever checked in first. */
export function directionOf(weeks: readonly TeamWeek[]): Direction {
  const closed = weeks.filter((week) => week.closed);
  const side = Math.min(MOST_WEEKS_A_SIDE, Math.floor(closed.length / 2));
  const middle = closed.length - side;
  const earlier = meanMedian(closed.slice(middle - side, middle));
  const recent = meanMedian(closed.slice(middle));
  if (earlier === null || recent === null) {
    const detail = `It takes ${FEWEST_MEDIANS_A_SIDE} recent closed weeks with a median, and ${FEWEST_MEDIANS_A_SIDE} before them to compare with.`;
    return { trend: 'unknown', headline: HEADLINES.unknown, detail };
  }
  const moved = atLeast(Math.abs(recent - earlier), TREND_POINTS);
  const trend = !moved ? 'steady' : recent > earlier ? 'rising' : 'falling';
  return {
    trend,
    headline: HEADLINES[trend],
    detail: `The median averaged ${round(recent)} over the last ${side} closed weeks, and ${round(earlier)} over the ${side} before.`,
  };
}
