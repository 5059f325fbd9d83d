/** An effect is measured on today and the 59 days before. */
export const EFFECT_WINDOW_DAYS = 60;
/** Needed both with and without the tag. */
export const MIN_DAYS_EACH_SIDE = 5;
export const MATTERS_POINTS = 5;

export const EVIDENCE_WINDOW_DAYS = 180;
/** With fewer than four of each weekday, allowing for the weekday leaves little to test on. */
export const MIN_DAYS_TO_CONFIRM = 28;
/** At the customary 0.10, over 2% of idle tags are confirmed once a person has three real ones. */
export const FALSE_DISCOVERY_RATE = 0.07;
/**
 * Five ratings in steps of 25 points blur a day's strain by about 3 points. Noise is never taken to be
 * less, or a person who always gives the same ratings would make any coincidence certain.
 */
export const MIN_NOISE_VARIANCE = 10;
