import { sortBy } from 'es-toolkit/array';
import { addDays, datesEnding, daysBetween, onDate, type LocalDate } from '../calendar';
import type { Change, Experiment, Journal } from '../journal';
import { assignmentOn, lastDayOf, type Assignment } from './plan';

export type ExperimentStatus = 'running' | 'finished' | 'stopped';

/** Newest first. */
export function experimentsOf({ experiments }: Pick<Journal, 'experiments'>): Experiment[] {
  return sortBy(experiments, ['localDate']).reverse();
}

/** When it was stopped, or when a later one took its place, as can happen on two devices that are offline. */
function stopDateOf(experiment: Experiment, { experiments }: Journal): LocalDate | undefined {
  const starts = experiments.map(({ localDate }) => localDate);
  const successors = starts.filter((date) => date > experiment.localDate && date <= lastDayOf(experiment));
  return experiment.stoppedOn ?? successors.sort()[0];
}

/** An experiment runs until the day after its last has ended, because that day's strain is the last day's outcome. */
export function statusOf(experiment: Experiment, journal: Journal, today: LocalDate): ExperimentStatus {
  if (stopDateOf(experiment, journal)) return 'stopped';
  const dayAfter = addDays(lastDayOf(experiment), 1);
  const complete = today > dayAfter || (today === dayAfter && onDate(journal.days, today)?.evening);
  return complete ? 'finished' : 'running';
}

/** Only one runs at a time. One that starts tomorrow counts as running. */
export function runningExperiment(journal: Journal, today: LocalDate): Experiment | undefined {
  return experimentsOf(journal).find((experiment) => statusOf(experiment, journal, today) === 'running');
}

export interface ExperimentDay {
  localDate: LocalDate;
  assignment: Assignment | null;
  /** Null where the person did not say. */
  done: boolean | null;
}

export function daysOfExperiment(experiment: Experiment, journal: Journal): ExperimentDay[] {
  return datesEnding(lastDayOf(experiment), experiment.plan.length).map((localDate) => ({
    localDate,
    assignment: assignmentOn(experiment, journal, localDate),
    done: onDate(journal.days, localDate)?.experiment?.done ?? null,
  }));
}

/** The experiment that the evening check-in of a date asks about. */
export function experimentAskedOn(journal: Journal, date: LocalDate): Experiment | undefined {
  return experimentsOf(journal).find((experiment) => {
    const stopped = stopDateOf(experiment, journal);
    return assignmentOn(experiment, journal, date) && !(stopped && stopped <= date);
  });
}

/** Deletes an experiment and the answers given before the next one began. */
export function experimentRemovals(experiment: Experiment, journal: Journal): Change[] {
  const next = experimentsOf(journal)
    .filter(({ localDate }) => localDate > experiment.localDate)
    .pop();
  const answered = daysOfExperiment(experiment, journal).filter(
    ({ localDate, done }) => done !== null && !(next && next.localDate <= localDate),
  );
  return [
    { table: 'experiments', remove: { localDate: experiment.localDate } },
    ...answered.map(({ localDate }): Change => ({ table: 'experimentdays', remove: { localDate } })),
  ];
}

/** What a running experiment asks of today, and how far it has come. */
export function dayWords(experiment: Experiment, journal: Journal, today: LocalDate) {
  const day = daysBetween(experiment.localDate, today) + 1;
  const { length } = experiment.plan;
  const wordsFor = (date: LocalDate) =>
    ({ on: 'a “do it” day', off: 'an “as usual” day', none: 'not a test day' })[
      assignmentOn(experiment, journal, date) ?? 'none'
    ];
  if (day < 1)
    return { headline: `Tomorrow is ${wordsFor(experiment.localDate)}`, progress: 'Starts tomorrow' };
  if (day > length)
    return { headline: 'The result comes after this evening’s check-in', progress: 'Nearly there' };
  return { headline: `Today is ${wordsFor(today)}`, progress: `Day ${day} of ${length}` };
}
