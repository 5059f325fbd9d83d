import { addDays, onDate } from '../../calendar';
import { ratingWord, type Day } from '../../journal';
import { isShortSleep, ratingOn, SHORT_SLEEP_MINUTES } from '../../scoring';
import type { Rule } from '../finding';
import { LOW_SLEEP_NIGHTS, LOW_SLEEP_RATING } from '../limits';

const ratedLow = (day: Day) => (ratingOn(day, 'sleep') ?? Infinity) <= LOW_SLEEP_RATING;
const measuredShort = (day: Day) => isShortSleep(day.health);

const RATED = `rated your sleep ${ratingWord('sleep', 2)} or ${ratingWord('sleep', 1)}`.toLowerCase();
const MEASURED = `slept under ${SHORT_SLEEP_MINUTES / 60} hours`;

/** A night that nothing is known about ends the run. */
export const lowSleep: Rule = ({ journal, today }) => {
  const nights: Day[] = [];
  for (;;) {
    const day = onDate(journal.days, addDays(today, -nights.length));
    if (!day || !(ratedLow(day) || measuredShort(day))) break;
    nights.push(day);
  }
  if (nights.length < LOW_SLEEP_NIGHTS) return [];
  const what = nights.every(measuredShort)
    ? MEASURED
    : nights.every(ratedLow)
      ? RATED
      : `${MEASURED}, or ${RATED},`;
  return [
    { kind: 'lowSleep', pattern: `You ${what} on each of the last ${nights.length} nights.`, evidence: null },
  ];
};
