import { counted } from '../journal';
import { CONTRIBUTORS_FOR_A_MEDIAN, CONTRIBUTORS_FOR_SHARES, type TeamWeek } from './figures';

const contributorsOf = (week: TeamWeek) => counted(week.contributors, 'contributor');

/** What a week's median stands on, or why it has none. */
export function medianNote(week: TeamWeek): string {
  if (week.medianScore === null)
    return `Withheld: ${contributorsOf(week)}, fewer than ${CONTRIBUTORS_FOR_A_MEDIAN}`;
  if (week.nextMedianAt === null) return contributorsOf(week);
  // More may have contributed since it was published.
  return `So far, from ${week.nextMedianAt - CONTRIBUTORS_FOR_A_MEDIAN} people`;
}

/** Why a week has no band shares. Null if it has them. */
export function whyNoShares(week: TeamWeek): string | null {
  if (week.bandPct) return null;
  if (!week.closed) return 'Shown once the week has closed';
  if (week.contributors < CONTRIBUTORS_FOR_SHARES)
    return `Withheld: ${contributorsOf(week)}, fewer than ${CONTRIBUTORS_FOR_SHARES}`;
  return 'Withheld: nearly everyone was in one band';
}
