import { meanBy } from 'es-toolkit/math';
import { addDays, between, isAway, type DayKinds, type LocalDate } from '../calendar';
import { atLeast, round } from './exact';
import type { History, RatedDay } from './history';
import { TREND_WEEK } from './trend';
import type { TrendWords } from './trend-words';

export const LONG_VIEW_DAYS = 28;
const LONG_VIEW_MIN_DAYS = 14;
export const LONG_VIEW_POINTS = 10;
const DAYS_FOR_A_TURN = 3;

/** Mean strain, unrounded, over the last 28 days and the 28 before. It sees a climb too slow for the trend. */
export interface LongView {
  direction: 'climbing' | 'level' | 'easing';
  recent: number;
  previous: number;
  /** The last week lies nearer the earlier mean than the recent one, so the change may already be over. */
  turned: boolean;
  /** Some leave or sick days were left out. */
  withoutAway: boolean;
}

const meanStrain = (days: RatedDay[]) => meanBy(days, ({ strain }) => strain);

/** Leave and sick days are left out. Null unless each of the two periods still has 14 days with a check-in. */
export function longViewOn(kinds: DayKinds, { rated }: History, date: LocalDate): LongView | null {
  const daysUpTo = (last: LocalDate, length: number) =>
    between(rated, addDays(last, 1 - length), last).filter(({ localDate }) => !isAway(kinds, localDate));
  const recentDays = daysUpTo(date, LONG_VIEW_DAYS);
  const previousDays = daysUpTo(addDays(date, -LONG_VIEW_DAYS), LONG_VIEW_DAYS);
  if (Math.min(recentDays.length, previousDays.length) < LONG_VIEW_MIN_DAYS) return null;

  const withoutAway =
    recentDays.length + previousDays.length <
    between(rated, addDays(date, 1 - 2 * LONG_VIEW_DAYS), date).length;
  const [recent, previous] = [meanStrain(recentDays), meanStrain(previousDays)];
  if (!atLeast(Math.abs(recent - previous), LONG_VIEW_POINTS)) {
    return { direction: 'level', recent, previous, turned: false, withoutAway };
  }
  const week = daysUpTo(date, TREND_WEEK);
  const turned =
    week.length >= DAYS_FOR_A_TURN &&
    Math.abs(meanStrain(week) - previous) < Math.abs(meanStrain(week) - recent);
  return { direction: recent > previous ? 'climbing' : 'easing', recent, previous, turned, withoutAway };
}

const HEADLINES = {
  climbing: 'Climbing: harder than the month before',
  level: 'Level: much like the month before',
  easing: 'Easing: easier than the month before',
};

export function longViewWords({ direction, recent, previous, turned, withoutAway }: LongView): TrendWords {
  const turn =
    direction === 'climbing'
      ? 'A harder month, but an easier last week'
      : 'An easier month, but a harder last week';
  return {
    headline: turned ? turn : HEADLINES[direction],
    detail: `Strain averaged ${round(recent)} over the last four weeks, and ${round(previous)} in the four before${withoutAway ? ', leaving out leave and sick days' : ''}.`,
  };
}

/** The long view if it is climbing or easing, and otherwise null. */
export function longChangeOn(kinds: DayKinds, history: History, date: LocalDate): LongView | null {
  const view = longViewOn(kinds, history, date);
  return view?.direction === 'level' ? null : view;
}
