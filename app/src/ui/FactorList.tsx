import {
  hoursAndMinutes,
  ratingWord,
  RATING_KEYS,
  signed,
  type Day,
  type Factor,
  type FactorKey,
} from '@burnout/core/journal';
import { FACTOR_NAMES, ratingOn } from '@burnout/core/scoring';
import { Row } from './Row';

export { hoursAndMinutes };

function basisOf(key: FactorKey, day: Day): string {
  const rated = RATING_KEYS.find((ratingKey) => ratingKey === key);
  if (rated) {
    const rating = ratingOn(day, rated)!;
    return `${rating} of 5, ${ratingWord(rated, rating).toLowerCase()}`;
  }
  if (key === 'shortSleep') return `${hoursAndMinutes(day.health?.sleepMinutes ?? 0)} asleep`;
  if (key === 'lowHrv') return `${Math.round(day.health?.hrvMs ?? 0)} ms, well below your usual`;
  if (key === 'exercise') return hoursAndMinutes(day.health?.exerciseMinutes ?? 0);
  return `${day.health?.steps?.toLocaleString('en-GB')} steps, shown but never scored`;
}

/** A day's factors as ruled rows, each with what it was read from. */
export function FactorList({ factors, day }: { factors: readonly Factor[]; day: Day }) {
  return factors.map(({ key, points }) => (
    <Row key={key} title={FACTOR_NAMES[key]} detail={basisOf(key, day)} value={signed(points)} />
  ));
}
