import { mean } from 'es-toolkit/math';
import { shortDate } from '../calendar';
import type { Trend } from '../journal';
import { round, TREND_POINTS } from '../scoring';
import { mediansOf, RECENT_WEEKS, type GroupWeek } from './figures';

const MOST_WEEKS_A_SIDE = 4;
const FEWEST_MEDIANS_A_SIDE = 2;
/** Single weeks are noisier than means of several, so they must differ by more. */
export const SWING_POINTS = 2 * TREND_POINTS;

export interface Direction {
  trend: Trend;
  headline: string;
  detail: string;
}

/** Rounded, so that what is said follows from the figures on show. */
export function meanMedian(weeks: readonly GroupWeek[]): number {
  return round(mean(mediansOf(weeks)));
}

/** The last few weeks against as many before them. Null with too few medians on either side. */
function changeOfMean(closed: readonly GroupWeek[]): number | null {
  const side = Math.min(MOST_WEEKS_A_SIDE, Math.floor(closed.length / 2));
  const middle = closed.length - side;
  const [earlier, recent] = [closed.slice(middle - side, middle), closed.slice(middle)];
  const enough = [earlier, recent].every((weeks) => mediansOf(weeks).length >= FEWEST_MEDIANS_A_SIDE);
  return enough ? meanMedian(recent) - meanMedian(earlier) : null;
}

function shapeOf(medians: number[], change: number | null): [Trend, string] {
  const [first, present] = [medians[0]!, medians[medians.length - 1]!];
  const [low, peak] = [Math.min(...medians), Math.max(...medians)];
  const lately = medians.slice(-MOST_WEEKS_A_SIDE);
  const [aboveLow, belowTop] = [present - Math.min(...lately), Math.max(...lately) - present];
  if (belowTop < TREND_POINTS && (aboveLow >= SWING_POINTS || (change ?? 0) >= TREND_POINTS))
    return ['rising', `Strain is rising, now at ${present}`];
  if (peak - present >= SWING_POINTS) {
    const hump = peak - first >= TREND_POINTS;
    return [
      'falling',
      `Strain ${hump ? `peaked at ${peak} and is down` : `has eased from ${peak}`} to ${present}`,
    ];
  }
  if ((change ?? 0) <= -TREND_POINTS && aboveLow < TREND_POINTS)
    return ['falling', `Strain is easing, now at ${present}`];
  if (present - first >= SWING_POINTS) return ['rising', `Strain has climbed from ${first} to ${present}`];
  if (change === null) return ['unknown', `Strain is at ${present}, too early to tell a direction`];
  if (peak - low >= SWING_POINTS || Math.abs(change) >= TREND_POINTS)
    return ['steady', `Strain has gone up and down, now at ${present}`];
  return ['steady', `Strain is steady at ${present}`];
}

/**
 * Where a group's strain is heading, from its last 12 or 13 closed weeks. A week in progress is left out, as its
 * median depends on who checked in first.
 */
export function directionOf(weeks: readonly GroupWeek[]): Direction {
  const closed = weeks.filter((week) => week.closed).slice(-RECENT_WEEKS - 1);
  const medians = mediansOf(closed);
  const newestFirst = [...closed].reverse();
  const present = newestFirst.find((week) => week.medianScore !== null);
  if (!present)
    return {
      trend: 'unknown',
      headline: 'Too early to tell a direction',
      detail: 'No week has closed with a median yet.',
    };

  const peak = newestFirst.find((week) => week.medianScore === Math.max(...medians))!;
  const closedAt = `The week of ${shortDate(present.weekStart)} closed at ${present.medianScore}`;
  const detail =
    peak !== present
      ? `${closedAt}. The peak was ${peak.medianScore}, in the week of ${shortDate(peak.weekStart)}.`
      : `${closedAt}${Math.min(...medians) < peak.medianScore! ? `, the highest of the last ${closed.length} weeks` : ''}.`;
  if (newestFirst.indexOf(present) >= MOST_WEEKS_A_SIDE)
    return { trend: 'unknown', headline: 'No recent week has a median', detail };
  const [trend, headline] = shapeOf(medians, changeOfMean(closed));
  return { trend, headline, detail };
}
