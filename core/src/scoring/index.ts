export * from './bands';
export { BASELINE_DAYS, ratingOn } from './baseline';
export * from './exact';
export * from './factors';
export {
  ALPHA,
  CHECK_INS_FOR_A_SCORE,
  FRESH_START_DAYS,
  historyOf,
  lastScoreBy,
  latestRatedOn,
  scoreOf,
  scoresOf,
  stillCounting,
  unscoredBefore,
  type History,
  type RatedDay,
} from './history';
export * from './long-view';
export * from './reading';
export * from './standing';
export {
  EXERCISE_MINUTES,
  HEALTH_POINTS,
  LOW_HRV_SHARE,
  SHORT_SLEEP_MINUTES,
  WEIGHTS,
  isShortSleep,
} from './strain';
export { TREND_MIN_SCORED_DAYS, TREND_POINTS, type WeekMeans } from './trend';
export * from './trend-words';
