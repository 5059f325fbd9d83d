import { meanBy } from 'es-toolkit/math';
import { addDays, between, type LocalDate } from '../calendar';
import { atLeast, round } from './exact';
import type { History } from './history';
import type { TrendWords } from './trend-words';

export const LONG_VIEW_DAYS = 28;
export const LONG_VIEW_MIN_DAYS = 14;
export const LONG_VIEW_POINTS = 10;

/** Mean strain, unrounded, over the last 28 days and the 28 before. It sees a climb too slow for the trend. */
export interface LongView {
  direction: 'climbing' | 'level' | 'easing';
  recent: number;
  previous: number;
}

/** Null unless each of the two periods has 14 days with a check-in. */
export function longViewOn({ rated }: History, date: LocalDate): LongView | null {
  const meanStrainUpTo = (last: LocalDate) => {
    const days = between(rated, addDays(last, 1 - LONG_VIEW_DAYS), last);
    return days.length >= LONG_VIEW_MIN_DAYS ? meanBy(days, ({ strain }) => strain) : null;
  };
  const recent = meanStrainUpTo(date);
  const previous = meanStrainUpTo(addDays(date, -LONG_VIEW_DAYS));
  if (recent === null || previous === null) return null;
  if (!atLeast(Math.abs(recent - previous), LONG_VIEW_POINTS))
    return { direction: 'level', recent, previous };
  return { direction: recent > previous ? 'climbing' : 'easing', recent, previous };
}

const HEADLINES = {
  climbing: 'Climbing: harder than the month before',
  level: 'Level: much like the month before',
  easing: 'Easing: easier than the month before',
};

export function longViewWords({ direction, recent, previous }: LongView): TrendWords {
  return {
    headline: HEADLINES[direction],
    detail: `Strain averaged ${round(recent)} over the last four weeks, and ${round(previous)} in the four before.`,
  };
}
