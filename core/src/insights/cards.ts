import type { LocalDate } from '../calendar';
import type { Insight, Journal } from '../journal';
import type { History } from '../scoring';
import type { Suggestion } from './catalogue';
import type { Finding } from './finding';
import { findingsOn } from './rules';
import { awaitsAnswer, insightsOf } from './stored';
import { suggestionById } from './suggestions';
import { titleOf, topicOf } from './topics';

/** An insight, worded from the journal as it is now. */
export interface Card extends Finding {
  insight: Insight;
  title: string;
  suggestion: Suggestion | undefined;
}

/** The unanswered insights whose patterns still hold, the most pressing first. */
export function cardsOnShow(journal: Journal, history: History, today: LocalDate): Card[] {
  const waiting = insightsOf(journal).filter((insight) => awaitsAnswer(insight, today));
  if (waiting.length === 0) return [];
  return findingsOn(journal, history, today).flatMap((finding) => {
    const insight = waiting.find(({ topic }) => topic === topicOf(finding));
    if (!insight) return [];
    const title = titleOf(insight, journal.tags, finding.evidence);
    return [{ ...finding, insight, title, suggestion: suggestionById(insight.suggestionId) }];
  });
}
