/** An effect is measured on today and the 59 days before. */
export const EFFECT_WINDOW_DAYS = 60;
/** Needed both with and without the tag. */
export const MIN_DAYS_EACH_SIDE = 5;
export const MATTERS_POINTS = 5;

export const EVIDENCE_WINDOW_DAYS = 180;
/** A tag's test reads this far past its last log. After that, the person may have stopped recording it. */
export const DAYS_AFTER_LAST_LOG = 7;
export const MIN_DAYS_TO_TEST = 20;
/** One-sided. A badge that the test supports less than this is probably chance. */
export const MAX_CHANCE_TO_SUPPORT = 0.1;
/** With fewer than four of each weekday, allowing for the weekday leaves little to test on. */
export const MIN_DAYS_TO_CONFIRM = 28;
/** In simulation, this confirms under 1.5% of idle tags and 80% or more of true 10-point effects. */
export const FALSE_DISCOVERY_RATE = 0.08;
/**
 * Five ratings in steps of 25 points blur a day's strain by about 3 points. Noise is never taken to be
 * less, or a person who always gives the same ratings would make any coincidence certain.
 */
export const MIN_NOISE_VARIANCE = 10;
