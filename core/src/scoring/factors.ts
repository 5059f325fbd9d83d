import { sortBy } from 'es-toolkit/array';
import { addDays, between, onDate } from '../calendar';
import {
  RATING_KEYS,
  ratingWord,
  signed,
  type Factor,
  type FactorKey,
  type Rating,
  type RatingKey,
} from '../journal';
import { BASELINE_DAYS, ratingOn } from './baseline';
import type { History, RatedDay } from './history';
import { HEALTH_POINTS } from './strain';

export const FACTOR_NAMES: Record<FactorKey, string> = {
  shortSleep: 'Short sleep',
  lowHrv: 'Low HRV',
  exercise: 'Exercise',
  energy: 'Energy',
  sleep: 'Sleep quality',
  recovery: 'Recovery',
  mood: 'Mood',
  day: 'The day',
  steps: 'Steps',
};

const LEADING = 3;
/** A factor up to this size is worded as slight. One stop of any rating is worth more. */
const SLIGHT_POINTS = 2;

export interface ExplainedFactor extends Factor {
  /** What was answered, where the factor is a rating. */
  answer: { rating: Rating; word: string } | null;
  /** A rating with no earlier value to set it against. Its 0 points then mean "unknown", not "as usual". */
  first: boolean;
}

const isRating = (key: FactorKey): key is RatingKey => RATING_KEYS.some((other) => other === key);

/** All of a day's factors, largest first. */
export function explainedFactors({ days }: History, { localDate, factors }: RatedDay): ExplainedFactor[] {
  const day = onDate(days, localDate)!;
  const earlier = between(days, addDays(localDate, -BASELINE_DAYS), addDays(localDate, -1));
  return factors.map(({ key, points }) => {
    if (!isRating(key)) return { key, points, answer: null, first: false };
    const rating = ratingOn(day, key)!;
    const answer = { rating, word: ratingWord(key, rating).toLowerCase() };
    return { key, points, answer, first: !earlier.some((other) => ratingOn(other, key)) };
  });
}

/** The three largest, and any health adjustment that they crowd out. First ratings, lowest first, come before zeros. */
export function leadingFactors(factors: readonly ExplainedFactor[]): ExplainedFactor[] {
  const place = ({ points, first, answer }: ExplainedFactor) =>
    points ? 0 : first ? answer!.rating : Infinity;
  return sortBy(factors, [place]).filter((factor, rank) => rank < LEADING || factor.key in HEALTH_POINTS);
}

/** `Energy −10` alone reads as less energy, so the direction goes with it: `better than usual`. */
export function factorWords({ key, points, answer, first }: ExplainedFactor): {
  label: string;
  direction: string;
} {
  const name = FACTOR_NAMES[key];
  if (first) return { label: `${name} ${answer!.rating} of 5`, direction: answer!.word };
  const label = `${name} ${signed(points)}`;
  if (!answer) return { label, direction: points ? `${points > 0 ? 'more' : 'less'} strain` : 'not scored' };
  if (points === 0) return { label, direction: 'as usual' };
  const way = points > 0 ? 'worse' : 'better';
  return { label, direction: Math.abs(points) <= SLIGHT_POINTS ? `slightly ${way}` : `${way} than usual` };
}
