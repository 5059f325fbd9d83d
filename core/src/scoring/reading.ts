import type { LongView } from './long-view';
import type { Standing } from './standing';

/**
 * A sentence to follow the band's reading when the score is heading the other way. A reading such as "Some strain
 * is building" describes a level, but sounds like a direction.
 */
export function readingCaveat(standing: Standing, month: LongView | null): string | null {
  const { band, value, trend, means, oneHardDay, afterGap } = standing;
  const settled = month && !month.turned ? month.direction : null;
  const lastWeek = afterGap ? 'before' : 'last week';
  if (band === 'low') {
    if (trend === 'rising' && !oneHardDay && value > means!.previous)
      return `Though less well than ${lastWeek}.`;
    return settled === 'climbing' && trend !== 'falling' ? 'Though less well than last month.' : null;
  }
  // The high band's reading is advice, and holds whichever way the score is heading.
  if (band === 'high') return null;
  if (trend === 'falling' && value < means!.previous) return `Though less so than ${lastWeek}.`;
  return settled === 'easing' && trend !== 'rising' ? 'Though less so than last month.' : null;
}
