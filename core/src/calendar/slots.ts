import { addDays, datesEnding, type LocalDate } from './local-date';
import { clockTimeOf, MINUTES_A_DAY, minutesOf, type ClockTime, type WallClock } from './wall-clock';

export const CHECK_IN_KINDS = ['morning', 'evening'] as const;
export type CheckInKind = (typeof CHECK_IN_KINDS)[number];

/** The place of one check-in. */
export type Slot = {
  localDate: LocalDate;
  kind: CheckInKind;
};

export const DEFAULT_DAY_START: ClockTime = '04:00';
export const BACKFILL_DAYS = 2;
const WINDOW_MINUTES = MINUTES_A_DAY / 2;

/** Which day and which check-in a moment belongs to. Every way of entering anything asks this. */
export function slotAt(clock: WallClock, dayStart: ClockTime): Slot {
  const sinceStart = clock.minutes - minutesOf(dayStart);
  const intoDay = (sinceStart + MINUTES_A_DAY) % MINUTES_A_DAY;
  return {
    localDate: sinceStart < 0 ? addDays(clock.date, -1) : clock.date,
    kind: intoDay < WINDOW_MINUTES ? 'morning' : 'evening',
  };
}

/** The first and last minute of a check-in's window. */
export function windowOf(kind: CheckInKind, dayStart: ClockTime): { opens: ClockTime; closes: ClockTime } {
  const opens = minutesOf(dayStart) + (kind === 'evening' ? WINDOW_MINUTES : 0);
  return { opens: clockTimeOf(opens), closes: clockTimeOf(opens + WINDOW_MINUTES - 1) };
}

/** The check-ins that a form may open now, newest first: the due one, then those that can be backfilled. */
export function openSlots(now: Slot): Slot[] {
  return datesEnding(now.localDate, BACKFILL_DAYS + 1)
    .flatMap((localDate) => CHECK_IN_KINDS.map((kind) => ({ localDate, kind })))
    .slice(0, now.kind === 'morning' ? -1 : undefined)
    .reverse();
}

export function isSameSlot(a: Slot, b: Slot): boolean {
  return a.localDate === b.localDate && a.kind === b.kind;
}

export const CHECK_IN_NAMES: Record<CheckInKind, string> = {
  morning: 'Morning check-in',
  evening: 'Evening check-in',
};
