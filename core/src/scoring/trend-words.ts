import { shortDate, withWeekday } from '../calendar';
import { counted, type Trend } from '../journal';
import { atLeast, round } from './exact';
import type { Standing } from './standing';
import { TREND_MIN_SCORED_DAYS, TREND_POINTS } from './trend';

export interface TrendWords {
  headline: string;
  detail: string;
}

export const inFull = ({ headline, detail }: TrendWords) => `${headline}. ${detail}`;

/** The trend in words. They speak of the score, which lags: it can rise in a week whose own days were easier. */
export function trendWords({ value, trend, means, afterGap, oneHardDay, source, old }: Standing): TrendWords {
  if (old) return { headline: 'No recent trend', detail: 'There has been no check-in in the last 7 days.' };
  if (trend === 'unknown' || !means) {
    const missing = counted(TREND_MIN_SCORED_DAYS - source.scoredDays, 'more day');
    return { headline: 'Too early for a trend', detail: `It appears after ${missing} with a check-in.` };
  }
  if (oneHardDay) {
    return {
      headline: 'One hard day, not a trend',
      detail: `Without ${withWeekday(oneHardDay, shortDate(oneHardDay))}, your score would not be rising.`,
    };
  }
  const before = afterGap ? 'before the gap' : 'the week before';
  const headlines = {
    rising: `Rising: a worse score than ${before}`,
    falling: `Falling: a better score than ${before}`,
    steady: `Steady: much like ${before}`,
  };
  const [recent, previous] = [round(means.recent), round(means.previous)];
  const earlier = afterGap ? `was ${previous} before a gap in your check-ins` : `${previous} ${before}`;
  const onlyByRounding = trend === 'steady' && Math.abs(recent - previous) >= TREND_POINTS;
  const nearMiss = onlyByRounding ? ` That is just short of a ${recent > previous ? 'rise' : 'fall'}.` : '';
  return {
    headline: turnOf(trend, value - means.previous) ?? headlines[trend],
    detail: `Your score averaged ${recent} over the last 7 days, and ${earlier}.${nearMiss}`,
  };
}

/**
 * A headline for when today's score contradicts the weekly means. `lead` is today's score minus the earlier week's
 * mean.
 */
function turnOf(trend: Trend, lead: number): string | null {
  if (trend === 'rising') return atLeast(0, lead) ? 'A worse week, but your score is back down' : null;
  if (trend === 'falling') return atLeast(lead, 0) ? 'A better week, but your score is back up' : null;
  if (!atLeast(Math.abs(lead), 2 * TREND_POINTS)) return null;
  return `Steady over the week, but ${lead > 0 ? 'worse' : 'better'} just now`;
}
