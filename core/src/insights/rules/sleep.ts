import { addDays, isAway, onDate, weekdayName } from '../../calendar';
import { ratingWord, type Day } from '../../journal';
import { isShortSleep, ratingOn, SHORT_SLEEP_MINUTES } from '../../scoring';
import type { Rule } from '../finding';
import { LOW_SLEEP_NIGHTS, LOW_SLEEP_RATING } from '../limits';

/** From this many low-sleep nights in a row, the card suggests seeing a doctor. */
const NIGHTS_FOR_A_DOCTOR = 14;

const ratedLow = (day: Day) => (ratingOn(day, 'sleep') ?? Infinity) <= LOW_SLEEP_RATING;
const measuredShort = (day: Day) => isShortSleep(day.health);

const RATED = `rated your sleep ${ratingWord('sleep', 2)} or ${ratingWord('sleep', 1)}`.toLowerCase();
const MEASURED = `slept under ${SHORT_SLEEP_MINUTES / 60} hours`;

const isKnown = (day?: Day) => !!day && !!(ratingOn(day, 'sleep') ?? day.health?.sleepMinutes);

/** Leave or sickness ends the run. So does an unknown night, unless it is last night, which may yet be entered. */
export const lowSleep: Rule = ({ journal, today }) => {
  const last = isKnown(onDate(journal.days, today)) ? today : addDays(today, -1);
  const nights: Day[] = [];
  for (;;) {
    const day = onDate(journal.days, addDays(last, -nights.length));
    if (!day || isAway(journal, day.localDate) || !(ratedLow(day) || measuredShort(day))) break;
    nights.push(day);
  }
  if (nights.length < LOW_SLEEP_NIGHTS) return [];
  const what = nights.every(measuredShort)
    ? MEASURED
    : nights.every(ratedLow)
      ? RATED
      : `${MEASURED}, or ${RATED},`;
  const when =
    last === today
      ? `each of the last ${nights.length} nights`
      : `${nights.length} nights in a row, up to ${weekdayName(last)}`;
  const basis = 'This is a count of your own nights, so there is nothing to test.';
  const doctor = nights.length >= NIGHTS_FOR_A_DOCTOR ? ' That is worth mentioning to a doctor.' : '';
  return [{ kind: 'lowSleep', pattern: `You ${what} on ${when}.${doctor}`, evidence: null, basis }];
};
