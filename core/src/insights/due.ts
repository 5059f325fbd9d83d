import { addDays, BACKFILL_DAYS, between, onDate, slotAt, wallClockAt, type LocalDate } from '../calendar';
import type { Journal } from '../journal';
import { INSIGHTS_A_WEEK } from './limits';

/**
 * Whether an evening check-in was entered today. A backfill counts, or a person who always catches up would get no
 * insight.
 */
function enteredAnEvening(journal: Journal, today: LocalDate): boolean {
  const dayOf = (instant: string) => slotAt(wallClockAt(new Date(instant)), journal).localDate;
  return between(journal.days, addDays(today, -BACKFILL_DAYS), today).some(
    ({ localDate, evening }) =>
      evening && (localDate === today || (evening.createdAt && dayOf(evening.createdAt) === today)),
  );
}

/** Whether the limits allow an insight today. */
export function isInsightDue(journal: Journal, today: LocalDate): boolean {
  if (onDate(journal.days, today)?.insight || !enteredAnEvening(journal, today)) return false;
  // Later dates count too: after a flight west, tomorrow's insight may already exist.
  const nearby = between(journal.days, addDays(today, -6), addDays(today, 6));
  return nearby.filter((other) => other.insight).length < INSIGHTS_A_WEEK;
}
