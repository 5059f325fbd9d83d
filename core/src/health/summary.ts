import { mean } from 'es-toolkit/math';
import { slotAt, wallClockAt, type LocalDate, type Schedule } from '../calendar';
import { LIMITS, type Change, type Day, type HealthDay } from '../journal';
import { sleepsOf, wakingDate } from './nights';
import type { Readings } from './readings';
import { lengthOf, MINUTE_MS, union } from './spans';

/** Stores answer 0 when they have nothing, and a value past its limit is a faulty record. */
function measured(value: number, limit: number): number | null {
  return value > 0 && value <= limit ? value : null;
}

function minutes(ms: number): number | null {
  return measured(Math.round(ms / MINUTE_MS), LIMITS.minutes);
}

/** One summary for each date. Whatever was not measured is null, never 0. */
export function summarise(readings: Readings, dates: readonly LocalDate[], schedule: Schedule): HealthDay[] {
  const sleeps = sleepsOf(readings.sleep ?? [], schedule);
  const workouts = union(readings.exercise ?? []).map((span) => ({
    ...span,
    localDate: slotAt(wallClockAt(new Date(span.start)), schedule).localDate,
  }));

  const hrvByDate = new Map(dates.map((date) => [date, [] as number[]]));
  for (const { time, ms } of readings.hrv?.samples ?? []) {
    // A reading before midnight goes with the night that it was taken in.
    const night = sleeps.find(({ start, end }) => start <= time && time <= end);
    if (measured(ms, LIMITS.hrvMs)) hrvByDate.get(night?.localDate ?? wakingDate(time, schedule))?.push(ms);
  }

  return dates.map((localDate) => {
    const onThisDate = (item: { localDate: LocalDate }) => item.localDate === localDate;
    const slept = sleeps.filter(onThisDate);
    const hrv = hrvByDate.get(localDate) ?? [];
    return {
      localDate,
      // A nap with no night means that the watch was off overnight, not that the night was short.
      sleepMinutes: slept.every((sleep) => sleep.isNap)
        ? null
        : minutes(slept.reduce((sum, sleep) => sum + sleep.asleepMs, 0)),
      steps: measured(Math.round(readings.steps?.find(onThisDate)?.count ?? 0), LIMITS.steps),
      exerciseMinutes: minutes(lengthOf(workouts.filter(onThisDate))),
      hrvMs: hrv.length > 0 ? Math.round(mean(hrv) * 10) / 10 : null,
      hrvMethod: readings.hrv?.method ?? 'rmssd',
    };
  });
}

export const MEASURE_OF = {
  sleep: 'sleepMinutes',
  steps: 'steps',
  exercise: 'exerciseMinutes',
  hrv: 'hrvMs',
} as const;

export function blankSummary(localDate: LocalDate): HealthDay {
  return {
    localDate,
    sleepMinutes: null,
    steps: null,
    exerciseMinutes: null,
    hrvMs: null,
    hrvMethod: 'rmssd',
  };
}

/** Whether a day has a summary, and not only the blank that `healthDeletion` leaves. */
export function hasHealth({ health }: Pick<Day, 'health'>): boolean {
  return !!health && Object.values(MEASURE_OF).some((key) => health[key] !== null);
}

/** Deletes one day's summary. A linked phone would read a missing day again, so there a blank takes its place. */
export function healthDeletion(localDate: LocalDate, healthLinked: boolean): Change {
  if (!healthLinked) return { table: 'healthdays', remove: { localDate } };
  return { table: 'healthdays', put: blankSummary(localDate) };
}

/** The changes that remove the health summaries of these days. */
export function healthRemovals(days: readonly Day[]): Change[] {
  return days
    .filter((day) => day.health)
    .map(({ localDate }) => ({ table: 'healthdays', remove: { localDate } }));
}
