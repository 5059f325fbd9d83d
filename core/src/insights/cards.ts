import type { LocalDate } from '../calendar';
import type { Insight, Journal, Tag } from '../journal';
import type { History } from '../scoring';
import { leastRecent, suggestionsFor } from './advice';
import type { Suggestion } from './catalogue';
import type { Finding } from './finding';
import { findingsOn } from './rules';
import { awaitsAnswer, insightsOf } from './stored';
import { adviceBand, daysFor, notBeingTested, suggestionById, suitsDay } from './suggestions';
import { titleOf, topicOf } from './topics';

/** An insight, worded from the journal as it is now. */
export interface Card extends Finding {
  /** With the suggestion that is on show, so that an answer records that one. */
  insight: Insight;
  title: string;
  suggestion: Suggestion;
  /** What the suggestion is for: `To ease “Worked late”`. */
  purpose: string;
  /** Whether the suggestion suits the day. If not, `purpose` says when it will. */
  timely: boolean;
}

const LATER = {
  working: ', when you are next at work',
  night: ', for your next night',
  off: ', on your next day off',
  any: '',
  notNight: '',
};

function purposeOf({ tag }: Finding): string {
  if (!tag) return 'One thing to try';
  return `${tag.kind === 'drainer' ? 'To ease' : 'To bring back'} “${tag.name}”`;
}

/**
 * The unanswered insights whose patterns still hold, the most pressing first. Each keeps its suggestion unless
 * that no longer fits the band or the tag's theme, or another suits `adviceDate` where it does not.
 */
export function cardsOnShow(
  journal: Journal,
  history: History,
  today: LocalDate,
  adviceDate = today,
): Card[] {
  const insights = insightsOf(journal);
  const waiting = insights.filter((insight) => awaitsAnswer(insight, today));
  if (waiting.length === 0) return [];
  return findingsOn(journal, history, today).flatMap((finding) => {
    const insight = waiting.find(({ topic }) => topic === topicOf(finding));
    if (!insight) return [];
    const fitting = notBeingTested(suggestionsFor(finding, adviceBand(history, today)), journal, today);
    const timely = fitting.filter((suggestion) => suitsDay(suggestion, journal, adviceDate));
    const choice = timely.length > 0 ? timely : fitting;
    const suggestion = choice.find(({ id }) => id === insight.suggestionId) ?? leastRecent(choice, insights);
    return {
      ...finding,
      insight: { ...insight, suggestionId: suggestion.id },
      title: titleOf(insight, journal.tags, finding.evidence),
      suggestion,
      timely: timely.length > 0,
      purpose: purposeOf(finding) + (timely.length > 0 ? '' : LATER[daysFor(suggestion)]),
    };
  });
}

/** What an insight of any age was about and what it suggested. It has no figures, which would be today's. */
export function insightWords(
  insight: Insight,
  tags: readonly Tag[],
): { pattern: string; suggestion: string } {
  const suggestion = suggestionById(insight.suggestionId);
  return {
    pattern: titleOf(insight, tags),
    suggestion: suggestion ? `${suggestion.action}. ${suggestion.how}` : '',
  };
}
