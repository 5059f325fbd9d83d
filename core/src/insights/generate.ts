import type { LocalDate } from '../calendar';
import type { Insight, Journal } from '../journal';
import { standingOn, type History } from '../scoring';
import { insightsOf, silencesTopic } from './cards';
import { isInsightDue } from './due';
import type { Finding, Rule } from './finding';
import { highWeek, improvement, risingTrend } from './rules/score';
import { lowSleep } from './rules/sleep';
import { tagsThatMatter } from './rules/tags';
import { harderWeekday, weekendsNotRestoring } from './rules/week';
import { suggestionFor } from './suggestions';
import { topicOf } from './topics';

/** The most pressing first. */
const RULES: readonly Rule[] = [
  highWeek,
  lowSleep,
  risingTrend,
  tagsThatMatter,
  weekendsNotRestoring,
  harderWeekday,
  improvement,
];

/** Every pattern that holds today, in the order of offering: early signs come after all else. */
export function findingsOn(journal: Journal, history: History, today: LocalDate): Finding[] {
  return RULES.flatMap((rule) => rule({ journal, history, today })).sort(
    (a, b) => Number(a.evidence === 'early') - Number(b.evidence === 'early'),
  );
}

/** The day's insight, or null when the limits allow none or no pattern is new. The same on every device. */
export function nextInsight(journal: Journal, history: History, today: LocalDate): Insight | null {
  if (!isInsightDue(journal, today)) return null;
  const earlier = insightsOf(journal);
  const silenced = new Set(
    earlier.filter((insight) => silencesTopic(insight, today)).map(({ topic }) => topic),
  );
  const finding = findingsOn(journal, history, today).find(
    ({ kind, subject }) => !silenced.has(topicOf(kind, subject)),
  );
  if (!finding) return null;
  const suggestion = suggestionFor(finding.kind, standingOn(history, today)?.band ?? 'watch', earlier);
  return {
    localDate: today,
    topic: topicOf(finding.kind, finding.subject),
    pattern: finding.pattern,
    evidence: finding.evidence,
    suggestion: `${suggestion.action}. ${suggestion.how}`,
    suggestionId: suggestion.id,
    state: 'new',
    dismissedOn: null,
  };
}
