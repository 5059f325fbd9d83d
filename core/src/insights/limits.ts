/** In any seven days in a row. */
export const INSIGHTS_A_WEEK = 3;
export const DAYS_QUIET_AFTER_DISMISSAL = 14;
/** A card that gets no answer leaves the list after this long, since its numbers have gone stale. */
export const DAYS_ON_SHOW = 14;
/** Counted from the day that the card was made. Trying something takes a while to show. */
export const DAYS_QUIET_WHEN_TRIED = 28;

export const LOW_SLEEP_NIGHTS = 3;
export const LOW_SLEEP_RATING = 2;
