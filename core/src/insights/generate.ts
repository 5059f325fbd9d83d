import type { LocalDate } from '../calendar';
import type { Insight, Journal } from '../journal';
import type { History } from '../scoring';
import { leastRecent, suggestionsFor } from './advice';
import { isInsightDue } from './due';
import { findingsOn } from './rules';
import { insightsOf, newInsight, silencesTopic } from './stored';
import { adviceBand } from './suggestions';
import { topicOf } from './topics';

/** The day's insight, or null when the limits allow none or no pattern is new. The same on every device. */
export function nextInsight(journal: Journal, history: History, today: LocalDate): Insight | null {
  if (!isInsightDue(journal, today)) return null;
  const earlier = insightsOf(journal);
  const silenced = new Set(
    earlier.filter((insight) => silencesTopic(insight, today)).map(({ topic }) => topic),
  );
  const finding = findingsOn(journal, history, today).find(
    (found) => !found.slight && !silenced.has(topicOf(found)),
  );
  if (!finding) return null;
  const suggestion = leastRecent(suggestionsFor(finding, adviceBand(history, today)), earlier);
  return newInsight(today, topicOf(finding), suggestion.id);
}
