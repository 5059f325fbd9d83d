import type { Insight, Tag } from '../journal';
import { suggestionById } from './suggestions';
import { titleOf } from './topics';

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
