import { studentt } from 'jstat';
import { addDays, isAwayThatDayOrNext, onDate, type LocalDate } from '../calendar';
import type { Experiment, Journal } from '../journal';
import { round, type History } from '../scoring';
import { estimateEffect, kindsOfPair, orMissing } from '../tags';
import { daysOfExperiment, experimentsOf, statusOf, type ExperimentDay } from './progress';
import type { Assignment } from './plan';

/**
 * The significance level of each one-sided test. The range is a 90% interval, so it excludes 0 exactly when there
 * is a verdict.
 */
const MAX_CHANCE = 0.05;

export type Verdict = 'helped' | 'harmed' | 'unclear';

export interface ExperimentResult {
  verdict: Verdict;
  /** Whole points of next-day strain after "do it" days: below 0 is easier. Null with too few days. */
  estimate: { effect: number; low: number; high: number } | null;
  /** How many days were compared. */
  compared: number;
  /** Of the days on each side with an answer, how many it was done on. */
  done: Record<Assignment, { yes: number; answered: number }>;
}

function timesDone(days: readonly ExperimentDay[], side: Assignment) {
  const answered = days.filter(({ assignment, done }) => assignment === side && done !== null);
  return { yes: answered.filter(({ done }) => done).length, answered: answered.length };
}

/**
 * Days are compared as they were assigned, done or not: people skip things on bad days, so comparing what was
 * done would flatter any action. Show it only once the experiment has finished.
 */
export function resultOf(experiment: Experiment, journal: Journal, history: History): ExperimentResult {
  const days = daysOfExperiment(experiment, journal);
  const strainOn = (date: LocalDate) => onDate(history.rated, date)?.strain ?? null;
  const compared = days.flatMap(({ localDate, assignment }) => {
    const outcome = strainOn(addDays(localDate, 1));
    if (!assignment || outcome === null || isAwayThatDayOrNext(journal, localDate)) return [];
    const covariates = orMissing(strainOn(localDate));
    return [{ group: kindsOfPair(journal, localDate), covariates, outcome, assignment }];
  });
  const fit = estimateEffect(
    compared,
    compared.map(({ assignment }) => assignment === 'on'),
  );
  const counts = {
    compared: compared.length,
    done: { on: timesDone(days, 'on'), off: timesDone(days, 'off') },
  };
  if (!fit) return { verdict: 'unclear', estimate: null, ...counts };

  const margin = studentt.inv(1 - MAX_CHANCE, fit.freedom) * fit.standardError;
  const [low, high] = [fit.effect - margin, fit.effect + margin];
  return {
    verdict: high < 0 ? 'helped' : low > 0 ? 'harmed' : 'unclear',
    estimate: { effect: round(fit.effect), low: round(low), high: round(high) },
    ...counts,
  };
}

/** The experiments that ran to their end, with their results, newest first. */
export function finishedExperiments(journal: Journal, history: History, today: LocalDate) {
  return experimentsOf(journal)
    .filter((experiment) => statusOf(experiment, journal, today) === 'finished')
    .map((experiment) => ({ experiment, result: resultOf(experiment, journal, history) }));
}
