import type { LocalDate } from '../../calendar';
import { finishedExperiments, lastDayOf, resultLine, runningExperiment } from '../../experiments';
import { answerDateOf, insightsOf, suggestionById } from '../../insights';
import type { Journal } from '../../journal';
import type { History } from '../../scoring';

export interface Tried {
  action: string;
  /** Null for a suggestion that was tried without an experiment. */
  outcome: string | null;
}

/** What was tried from `first` to today: experiments with a verdict, a running one, then suggestions. */
export function triedSince(journal: Journal, history: History, first: LocalDate, today: LocalDate): Tried[] {
  const finished = finishedExperiments(journal, history, today)
    .filter(({ experiment }) => lastDayOf(experiment) >= first)
    .map(({ experiment, result }) => ({ action: experiment.action, outcome: resultLine(result) }));
  const running = runningExperiment(journal, today);
  const tested = [...finished, ...(running ? [{ action: running.action, outcome: 'being tested now' }] : [])];
  const suggested = insightsOf(journal)
    .filter((insight) => insight.state === 'tried' && answerDateOf(insight) >= first)
    .flatMap(({ suggestionId }) => suggestionById(suggestionId)?.action ?? [])
    .filter((action) => !tested.some((other) => other.action === action));
  return [...tested, ...[...new Set(suggested)].map((action) => ({ action, outcome: null }))];
}
