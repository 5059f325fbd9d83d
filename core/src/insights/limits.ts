/** In any seven days in a row. */
export const INSIGHTS_A_WEEK = 3;
export const DAYS_QUIET_AFTER_DISMISSAL = 14;
/** A card that gets no answer leaves the list after this long. */
export const DAYS_ON_SHOW = 14;
/** Trying something takes a while to show. */
export const DAYS_QUIET_WHEN_TRIED = 28;

export const LOW_SLEEP_NIGHTS = 3;
export const LOW_SLEEP_RATING = 2;
