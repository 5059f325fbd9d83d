import { weekdayName, shortDate } from '../calendar';
import { counted } from '../journal';
import { round } from './exact';
import type { Standing } from './standing';
import { TREND_MIN_SCORED_DAYS, TREND_WEEK } from './trend';

export interface TrendWords {
  headline: string;
  detail: string;
}

/** The trend in words. A higher score is worse, so they speak of strain. */
export function trendWords({ trend, means, oneHardDay, source, age }: Standing): TrendWords {
  if (trend === 'unknown' || !means) {
    const missing = counted(TREND_MIN_SCORED_DAYS - source.scoredDays, 'more day');
    return { headline: 'Too early for a trend', detail: `It appears after ${missing} with a check-in.` };
  }
  if (age >= TREND_WEEK) {
    return { headline: 'No recent trend', detail: 'There has been no check-in in the last 7 days.' };
  }
  if (oneHardDay) {
    return {
      headline: 'One hard day, not a trend',
      detail: `Without ${weekdayName(oneHardDay)} ${shortDate(oneHardDay)}, your score would not be rising.`,
    };
  }
  const headlines = {
    rising: 'Rising: more strain than the week before',
    falling: 'Falling: less strain than the week before',
    steady: 'Steady: much like the week before',
  };
  return {
    headline: headlines[trend],
    detail: `Your score averaged ${round(means.recent)} over the last 7 days, and ${round(means.previous)} before that.`,
  };
}
