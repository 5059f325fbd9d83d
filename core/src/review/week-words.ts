import { counted, ratingWord, type Rating } from '../journal';
import { atLeast, BAND_DETAILS, bandOf, round, TREND_POINTS } from '../scoring';
import { meanInWords, meanOf } from './measures';
import {
  DAYS_TO_COMPARE_WEEKS,
  isUsualWeek,
  strainOfKinds,
  wereNightsHardest,
  type WeekReview,
} from './week';

/** A headline calls a week the hardest or easiest only if that holds over at least this many weeks. */
const WEEKS_FOR_A_RECORD = 6;
/** How far one part of a week must lie from another to give it a shape. */
const SHAPE_POINTS = 10;

export function weekWords(review: WeekReview): { headline: string; detail: string } {
  const { meanStrain, ratedDays, earlierMeans, leave } = review;
  if (meanStrain === null) return { headline: 'No check-ins in this week', detail: '' };
  const strain = round(meanStrain);
  if (ratedDays < DAYS_TO_COMPARE_WEEKS) {
    return {
      headline: `${counted(ratedDays, 'day')} to go on`,
      detail: `Strain ${ratedDays === 1 ? 'was' : 'averaged'} ${strain}. That is too little to call it a good week or a bad one.`,
    };
  }
  const then = leave === 'before' ? 'on leave the week before' : 'the week before';
  const before = earlierMeans[0] === undefined ? '' : `, and ${round(earlierMeans[0])} ${then}`;
  const average = `Strain averaged ${strain}${ratedDays < 7 ? ` over ${ratedDays} days` : ''}${before}.`;
  return {
    headline: headlineOf(meanStrain, review),
    detail: [shapeOf(review), average].filter(Boolean).join(' '),
  };
}

const BY_BAND = {
  low: 'A good week',
  watch: 'A fair week',
  elevated: 'A hard week',
  high: 'A very hard week',
};

/** What kind of week it was comes first: "easier than last week" alone would flatter a dreadful one. */
function headlineOf(mean: number, { earlierMeans: earlier, leave }: WeekReview): string {
  const band = bandOf(round(mean));
  const kind = BY_BAND[band];
  // Leave and work are not set against each other as if one had got better or worse.
  if (leave) return `${kind}, ${leave === 'during' ? 'on leave' : 'back from leave'}`;
  if (earlier[0] === undefined) return kind;
  const way = Math.sign(mean - earlier[0]);
  const beaten = earlier.findIndex((other) => atLeast(way * (other - mean), 0));
  const weeks = 1 + (beaten < 0 ? earlier.length : beaten);
  const isHard = round(mean) >= BAND_DETAILS.elevated.from;
  const link = isHard === way > 0 ? 'and' : 'though';
  const spread = Math.max(...earlier.slice(0, weeks - 1).map((other) => Math.abs(mean - other)));
  if (weeks >= WEEKS_FOR_A_RECORD && atLeast(spread, TREND_POINTS)) {
    return `${kind}, ${link} your ${way > 0 ? 'hardest' : 'easiest'} in ${weeks} weeks`;
  }
  const change = Math.abs(mean - earlier[0]);
  if (!atLeast(change, TREND_POINTS)) return `${kind}, much like the one before`;
  // Today's trend, which follows the slower score, may still say "steady" of a small change.
  const degree = atLeast(change, 2 * TREND_POINTS) ? '' : 'a little ';
  return `${kind}, ${link} ${degree}${way > 0 ? 'harder' : 'easier'} than the one before`;
}

/**
 * How the week went, from the means of Monday and Tuesday, Wednesday to Friday, and the weekend. Null if one is
 * unknown.
 */
function shapeOf(review: WeekReview): string | null {
  const { strains, extremes } = review;
  if (!extremes) return 'The days were much alike.';
  if (!isUsualWeek(strains)) return shapeByKind(review);
  const part = (from: number, to: number) =>
    meanOf(strains.slice(from, to).flatMap(({ strain }) => strain ?? []));
  const [start, middle, end] = [part(0, 2), part(2, 5), part(5, 7)];
  if (start === null || middle === null || end === null) return null;
  const above = (a: number, b: number) => atLeast(a - b, SHAPE_POINTS);
  if (above(middle, start) && above(middle, end)) return 'It built up midweek, and eased at the weekend.';
  if (above(start, middle) && above(end, middle)) return 'It eased midweek, and got harder at the weekend.';
  if (above(end, start) || above(end, middle))
    return above(middle, start) ? 'It got harder as it went on.' : 'The weekend was its hardest part.';
  if (above(start, end) || above(middle, end))
    return above(start, middle) ? 'It eased as it went on.' : 'It eased at the weekend.';
  return null;
}

/** As `shapeOf`, for a week that is not work from Monday to Friday with the weekend off. */
function shapeByKind(review: WeekReview): string | null {
  const sick = review.strains.filter(({ kind }) => kind === 'sick').length;
  if (sick > 0) return `You were sick on ${counted(sick, 'day')}.`;
  if (wereNightsHardest(review)) return 'Nights were its hardest part.';
  const [working, off] = [strainOfKinds(review, 'work', 'night'), strainOfKinds(review, 'off', 'leave')];
  if (working === null || off === null) return null;
  if (atLeast(working - off, SHAPE_POINTS)) return 'It eased on your days off.';
  return off >= working ? 'Your days off were no easier.' : null;
}

export function weakestWords({ key, mean, before }: NonNullable<WeekReview['weakest']>): string {
  const earlier = before === null ? '' : `\nIt was ${meanInWords(key, before)} the week before.`;
  return `Nearest to “${ratingWord(key, round(mean) as Rating).toLowerCase()}”.${earlier}`;
}
