import { shortDate, wallClockAt } from '../calendar';
import { BANDS, counted } from '../journal';
import { BAND_DETAILS, round } from '../scoring';
import { CONTRIBUTORS_FOR_A_MEDIAN, CONTRIBUTORS_FOR_SHARES, type GroupWeek, type Shares } from './figures';

const POOLED = 'Pooled with other teams, so that nobody can be picked out';
/** The server's noise moves a band's count by no more than this in 93 weeks of 100. */
const NOISE_IN_PEOPLE = 2;

const tooFew = (contributors: number, needed: number) =>
  `Withheld: ${counted(contributors, 'contributor')}, fewer than ${needed}`;

/** How many people a week's median comes from, or why it has none. */
export function medianNote({ contributors, medianScore, nextMedianAt, medianTakenAt }: GroupWeek): string {
  if (contributors === null) return POOLED;
  if (medianScore === null) return tooFew(contributors, CONTRIBUTORS_FOR_A_MEDIAN);
  if (!nextMedianAt || !medianTakenAt) return counted(contributors, 'contributor');
  // People may have come and gone since it was taken.
  const takenOn = shortDate(wallClockAt(new Date(medianTakenAt)).date);
  return `Taken on ${takenOn}, from ${nextMedianAt - CONTRIBUTORS_FOR_A_MEDIAN} people`;
}

/** In percentage points, either way. */
export function sharesMargin(contributors: number): number {
  return Math.max(1, round((100 * NOISE_IN_PEOPLE) / contributors));
}

/** How far a week's band shares can be trusted, or why it has none. */
export function sharesNote({ closed, contributors, bandPct }: GroupWeek): string {
  if (!closed) return 'Shown once the week has closed';
  if (contributors === null) return POOLED;
  if (contributors < CONTRIBUTORS_FOR_SHARES) return tooFew(contributors, CONTRIBUTORS_FOR_SHARES);
  // 0.1.0 withheld some weeks' shares, for a reason that would itself give bands away.
  if (!bandPct) return 'Not published for this week';
  return `${counted(contributors, 'contributor')}, give or take ${counted(sharesMargin(contributors), 'point')}`;
}

/** `About 20% Low, 40% Watch, 30% Elevated, 10% High` */
export function sharesWords(shares: Shares): string {
  return `About ${BANDS.map((band) => `${shares[band]}% ${BAND_DETAILS[band].name}`).join(', ')}`;
}
