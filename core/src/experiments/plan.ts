import { addDays, daysBetween, isAway, isDayOff, type DayKinds, type LocalDate } from '../calendar';
import type { Experiment } from '../journal';

export const EXPERIMENT_LENGTHS = [28, 42] as const;
export type ExperimentLength = (typeof EXPERIMENT_LENGTHS)[number];

/** `on` is a "do it" day, and `off` an "as usual" one. */
export type Assignment = 'on' | 'off';
const MARKS = { on: '1', off: '0' } as const;
const UNASSIGNED = '-';

/** In each fortnight, a coin decides in which of the two weeks each weekday is a "do it" day. */
export function drawPlan(length: ExperimentLength, toss: () => boolean): string {
  const marksOf = (week: boolean[]) => week.map((on) => (on ? MARKS.on : MARKS.off)).join('');
  return Array.from({ length: length / 14 }, () => {
    const week = Array.from({ length: 7 }, toss);
    return marksOf(week) + marksOf(week.map((on) => !on));
  }).join('');
}

export function newExperiment(
  fields: Pick<Experiment, 'localDate' | 'action' | 'plan' | 'workdaysOnly'>,
): Experiment {
  return { ...fields, stoppedOn: null, answer: null };
}

/** An experiment whose days were assigned elsewhere, as in a spreadsheet. Null with no days. */
export function experimentFrom(assigned: ReadonlyMap<LocalDate, Assignment>): Experiment | null {
  const dates = [...assigned.keys()].sort();
  const localDate = dates[0];
  if (!localDate) return null;
  const span = daysBetween(localDate, dates[dates.length - 1]!) + 1;
  // A span of up to three weeks is taken for a 28-day experiment that is still running. A longer one is taken as
  // complete, since its last days may have been days off.
  const length = span > 21 ? span : EXPERIMENT_LENGTHS[0];
  const plan = Array.from({ length }, (_, day) => {
    const assignment = assigned.get(addDays(localDate, day));
    return assignment ? MARKS[assignment] : UNASSIGNED;
  }).join('');
  return newExperiment({ localDate, action: 'The experiment in your file', plan, workdaysOnly: false });
}

export function lastDayOf({ localDate, plan }: Experiment): LocalDate {
  return addDays(localDate, plan.length - 1);
}

/** Null outside the plan, on leave and sick days, and on days off if the action needs a working day. */
export function assignmentOn(experiment: Experiment, kinds: DayKinds, date: LocalDate): Assignment | null {
  const mark = experiment.plan[daysBetween(experiment.localDate, date)];
  if (isAway(kinds, date) || (experiment.workdaysOnly && isDayOff(kinds, date))) return null;
  return mark === MARKS.on ? 'on' : mark === MARKS.off ? 'off' : null;
}
