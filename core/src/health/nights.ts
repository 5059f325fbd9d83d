import { clockAfter, slotAt, wallClockAt, type LocalDate, type Schedule } from '../calendar';
import type { SleepSample } from './readings';
import { HOUR_MS, lengthOf, subtract, union, type Span } from './spans';

/** Sleep that is broken for no longer than this is one night. */
const LONGEST_BREAK_MS = 3 * HOUR_MS;
/** Waking this long before the day starts begins that day: from midnight, when the day starts at 04:00. */
const EARLY_WAKING_MINUTES = 4 * 60;
/**
 * A nap is under three hours, and starts at least four hours into the day: after 08:00 when the day starts at
 * 04:00.
 */
const NAP = { underMs: 3 * HOUR_MS, fromMinute: 4 * 60 };

/** One night or nap, from first falling asleep to last waking. */
export interface Sleep extends Span {
  localDate: LocalDate;
  asleepMs: number;
  isNap: boolean;
}

/** The date at this instant, for days that turn over `offset` minutes after the day start. */
function dateAt(instant: number, schedule: Schedule, offset: number): LocalDate {
  const { date, minutes } = wallClockAt(new Date(instant));
  return slotAt(clockAfter(date, minutes - offset), schedule).localDate;
}

/** The date that begins for someone who wakes at this instant. */
export function wakingDate(instant: number, schedule: Schedule): LocalDate {
  return dateAt(instant, schedule, -EARLY_WAKING_MINUTES);
}

const isNear = (a: Span, b: Span) =>
  a.start - b.end <= LONGEST_BREAK_MS && b.start - a.end <= LONGEST_BREAK_MS;

/**
 * Some sources record only time in bed. That overstates sleep, so it may miss a short night but never invents one,
 * and it gives way to any sleep that was measured in the same night.
 */
function timeAsleep(samples: readonly SleepSample[]): Span[] {
  const only = (state: SleepSample['state']) => samples.filter((sample) => sample.state === state);
  const measured = [...only('asleep'), ...subtract(only('session'), only('awake'))];
  const measuredNights = union(only('inBed'), LONGEST_BREAK_MS).filter((night) =>
    measured.some((part) => isNear(part, night)),
  );
  return union([...measured, ...subtract(only('inBed'), [...only('awake'), ...measuredNights])]);
}

/** Groups samples from any number of apps into nights and naps, counting each moment once. */
export function sleepsOf(samples: readonly SleepSample[], schedule: Schedule): Sleep[] {
  const asleep = timeAsleep(samples);
  return union(asleep, LONGEST_BREAK_MS).map(({ start, end }) => {
    const asleepMs = lengthOf(asleep.filter((part) => part.start >= start && part.end <= end));
    const localDate = wakingDate(end, schedule);
    const isNap = asleepMs < NAP.underMs && dateAt(start, schedule, NAP.fromMinute) === localDate;
    return { start, end, localDate, asleepMs, isNap };
  });
}
