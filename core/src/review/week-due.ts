import { addDays, between, daysBetween, mondayOf, onDate, type LocalDate } from '../calendar';
import { cleanText, hasCheckIn, type Change, type Day, type Journal } from '../journal';

/** Today offers a week's review until this many days after its Monday, which is the Wednesday of the next week. */
const OFFERED_UNTIL = 9;
const DAYS_FOR_A_REVIEW = 2;

/** The Monday of the newest week that is over. A week ends with Sunday's evening check-in, or with Sunday. */
export function lastEndedWeek(days: readonly Day[], today: LocalDate): LocalDate {
  const monday = mondayOf(today);
  return daysBetween(monday, today) === 6 && onDate(days, today)?.evening ? monday : addDays(monday, -7);
}

export function hasReview(days: readonly Day[], monday: LocalDate): boolean {
  return between(days, monday, addDays(monday, 6)).filter(hasCheckIn).length >= DAYS_FOR_A_REVIEW;
}

/** Whether Today should offer the review of the week that last ended. */
export function isReviewFresh(days: readonly Day[], today: LocalDate): boolean {
  const monday = lastEndedWeek(days, today);
  return daysBetween(monday, today) <= OFFERED_UNTIL && hasReview(days, monday);
}

/** What was chosen in a week's review, for the week after it. */
export function focusAfter({ reviews }: Pick<Journal, 'reviews'>, monday: LocalDate): string | null {
  return reviews.find(({ localDate }) => localDate === monday)?.focus ?? null;
}

/** An empty focus removes it. */
export function focusChange(monday: LocalDate, typed: string): Change {
  const focus = cleanText(typed);
  return focus
    ? { table: 'reviews', put: { localDate: monday, focus } }
    : { table: 'reviews', remove: { localDate: monday } };
}
