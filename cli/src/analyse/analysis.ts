import { addDays, between, type LocalDate } from '@burnout/core/calendar';
import { finishedExperiments, type ExperimentResult } from '@burnout/core/experiments';
import { journalOf, type Entries, type Journal } from '@burnout/core/journal';
import { historyOf, longViewOn, scoreOf, standingOn, type History } from '@burnout/core/scoring';
import { tagEffects, type TagEffect } from '@burnout/core/tags';
import { datesWithEntries } from './last-date';

export interface Analysis {
  today: LocalDate;
  journal: Journal;
  history: History;
  effects: TagEffect[];
  /** The result of the latest experiment that has finished. */
  experiment: ExperimentResult | undefined;
}

/** A file as the app would show it on one date, by default its last. Null if it has no dated entry. */
export function analysisOf(entries: Entries, date?: LocalDate): Analysis | null {
  const whole = journalOf(entries);
  const [first, last] = [whole.days[0], whole.days.at(-1)];
  if (!first || !last) return null;
  const today = date ?? datesWithEntries(entries).at(-1) ?? last.localDate;
  const journal = { ...whole, days: between(whole.days, first.localDate, today) };
  const history = historyOf(journal.days);
  // The app waits for the day after an experiment's last. Once a file has ended, there is nothing to wait for.
  const [latest] = finishedExperiments(journal, history, date ?? addDays(today, 2));
  return {
    today,
    journal,
    history,
    effects: tagEffects(journal, history, today),
    experiment: latest?.result,
  };
}

export function jsonOf({ journal, history, effects, today, experiment }: Analysis) {
  return {
    scores: history.rated.flatMap((day) => {
      const score = scoreOf(day);
      if (!score) return [];
      const { localDate, ...rest } = score;
      return [{ localDate, strain: day.strain, ...rest }];
    }),
    tags: effects.map(({ tag: { name, kind }, logCount, effect, matters, evidence }) => ({
      name,
      kind,
      logCount,
      effect,
      matters,
      evidence,
    })),
    oneHardDay: standingOn(history, today)?.oneHardDay ?? null,
    longView: longViewOn(journal, history, today)?.direction ?? null,
    experiment: experiment
      ? { verdict: experiment.verdict, effect: null, low: null, high: null, ...experiment.estimate }
      : null,
  };
}
