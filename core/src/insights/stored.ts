import { daysBetween, type LocalDate } from '../calendar';
import type { Change, Insight, Journal } from '../journal';
import { DAYS_ON_SHOW, DAYS_QUIET_AFTER_DISMISSAL, DAYS_QUIET_WHEN_TRIED } from './limits';

/** Newest first. */
export function insightsOf(journal: Pick<Journal, 'days'>): Insight[] {
  const insights: Insight[] = [];
  for (const { insight } of journal.days) if (insight) insights.push(insight);
  return insights.reverse();
}

export function newInsight(localDate: LocalDate, topic: string, suggestionId: string): Insight {
  return { localDate, topic, suggestionId, state: 'new', answeredOn: null };
}

/** An answer that was stored without a date counts from the insight's own. */
export function answerDateOf(insight: Insight): LocalDate {
  return insight.answeredOn ?? insight.localDate;
}

/** Answering `new` takes an answer back. */
export function answerChange(insight: Insight, state: Insight['state'], today: LocalDate): Change {
  return { table: 'insights', put: { ...insight, state, answeredOn: state === 'new' ? null : today } };
}

/** Whether an insight is recent and unanswered. It has a card for as long as its pattern holds too. */
export function awaitsAnswer(insight: Insight, today: LocalDate): boolean {
  return insight.state === 'new' && daysBetween(insight.localDate, today) <= DAYS_ON_SHOW;
}

/** Whether an insight still blocks a new one on the same topic. */
export function silencesTopic(insight: Insight, today: LocalDate): boolean {
  // On its last evening a card can be made again, so that a pattern that holds is not missing the next morning.
  if (insight.state === 'new') return daysBetween(insight.localDate, today) < DAYS_ON_SHOW;
  const quietDays = insight.state === 'tried' ? DAYS_QUIET_WHEN_TRIED : DAYS_QUIET_AFTER_DISMISSAL;
  return daysBetween(answerDateOf(insight), today) <= quietDays;
}
