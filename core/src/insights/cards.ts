import { match } from 'ts-pattern';
import { daysBetween, type LocalDate } from '../calendar';
import type { Change, Insight, Journal } from '../journal';
import { DAYS_ON_SHOW, DAYS_QUIET_AFTER_DISMISSAL, DAYS_QUIET_WHEN_TRIED } from './limits';
import { kindOf, tagIdOf } from './topics';

/** Newest first. */
export function insightsOf(journal: Pick<Journal, 'days'>): Insight[] {
  const insights: Insight[] = [];
  for (const { insight } of journal.days) if (insight) insights.push(insight);
  return insights.reverse();
}

function isOnShow(insight: Insight, today: LocalDate): boolean {
  return insight.state === 'new' && daysBetween(insight.localDate, today) <= DAYS_ON_SHOW;
}

/** Whether an insight still keeps its pattern from being made again. */
export function silencesTopic(insight: Insight, today: LocalDate): boolean {
  if (insight.state === 'dismissed') {
    return daysBetween(insight.dismissedOn ?? insight.localDate, today) <= DAYS_QUIET_AFTER_DISMISSAL;
  }
  if (insight.state === 'tried') return daysBetween(insight.localDate, today) <= DAYS_QUIET_WHEN_TRIED;
  return isOnShow(insight, today);
}

/** The cards that wait for an answer: a week in the high band first, early signs last, equals newest first. */
export function cardsOnShow(insights: readonly Insight[], today: LocalDate): Insight[] {
  const rank = (insight: Insight) =>
    match({ kind: kindOf(insight), evidence: insight.evidence })
      .with({ kind: 'highWeek' }, () => 0)
      .with({ evidence: 'early' }, () => 2)
      .otherwise(() => 1);
  return insights.filter((insight) => isOnShow(insight, today)).sort((a, b) => rank(a) - rank(b));
}

export function answerChange(insight: Insight, state: Insight['state'], today: LocalDate): Change {
  return { table: 'insights', put: { ...insight, state, dismissedOn: state === 'dismissed' ? today : null } };
}

/** Erases the insights that name a deleted tag. Their rows stay, as they count towards the limits. */
export function tagInsightErasure(journal: Journal, tagId: string, today: LocalDate): Change[] {
  return insightsOf(journal)
    .filter((insight) => tagIdOf(insight) === tagId)
    .map((insight) =>
      answerChange(
        { ...insight, pattern: 'About a tag that has been deleted.', evidence: null },
        'dismissed',
        today,
      ),
    );
}
