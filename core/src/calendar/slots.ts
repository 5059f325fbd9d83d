import { clamp } from 'es-toolkit/math';
import { followsNight, NO_DAY_KINDS, type DayKinds } from './day-kinds';
import { addDays, datesEnding, fromDayNumber, type LocalDate } from './local-date';
import { clockTimeOf, MINUTES_A_DAY, minutesOf, type ClockTime, type WallClock } from './wall-clock';

export const CHECK_IN_KINDS = ['morning', 'evening'] as const;
export type CheckInKind = (typeof CHECK_IN_KINDS)[number];

/** Identifies one check-in: a date's morning or its evening. */
export type Slot = {
  localDate: LocalDate;
  kind: CheckInKind;
};

export const DEFAULT_DAY_START: ClockTime = '04:00';
export const BACKFILL_DAYS = 2;
export const DEFAULT_START_AFTER_NIGHT: ClockTime = '13:00';
const EVENING_MINUTES = MINUTES_A_DAY / 2;
/**
 * The most that a night shift delays the next day's start. That day may end at the usual time, and still lasts six
 * hours.
 */
const LONGEST_DELAY_MINUTES = 18 * 60;

/** All that decides when a person's days start. A Journal fits this. */
export interface Schedule extends DayKinds {
  settings: { dayStart: ClockTime; startAfterNight: ClockTime };
}

/** Every day starts at the same time. */
export function steadySchedule(dayStart: ClockTime = DEFAULT_DAY_START): Schedule {
  return { ...NO_DAY_KINDS, settings: { dayStart, startAfterNight: dayStart } };
}

/** When a date that follows a night starts, which is never earlier than any other date. */
export function lateStartOf({ dayStart, startAfterNight }: Schedule['settings']): ClockTime {
  const usual = minutesOf(dayStart);
  return clockTimeOf(clamp(minutesOf(startAfterNight), usual, usual + LONGEST_DELAY_MINUTES));
}

export function startOf(schedule: Schedule, date: LocalDate): ClockTime {
  return followsNight(schedule, date) ? lateStartOf(schedule.settings) : schedule.settings.dayStart;
}

/** When a check-in's window opens and when the next does, in minutes since the midnight that begins its date. */
export function windowMinutes(
  { localDate, kind }: Slot,
  schedule: Schedule,
): { from: number; until: number } {
  const start = minutesOf(startOf(schedule, localDate));
  const end = MINUTES_A_DAY + minutesOf(startOf(schedule, addDays(localDate, 1)));
  const evening = Math.max(end - EVENING_MINUTES, Math.ceil((start + end) / 2));
  return kind === 'morning' ? { from: start, until: evening } : { from: evening, until: end };
}

/** Which day and which check-in a moment belongs to. Every way of entering anything asks this. */
export function slotAt(clock: WallClock, schedule: Schedule): Slot {
  const hasStarted = clock.minutes >= minutesOf(startOf(schedule, clock.date));
  const localDate = hasStarted ? clock.date : addDays(clock.date, -1);
  const minutes = clock.minutes + (hasStarted ? 0 : MINUTES_A_DAY);
  const { until } = windowMinutes({ localDate, kind: 'morning' }, schedule);
  return { localDate, kind: minutes < until ? 'morning' : 'evening' };
}

export interface Window {
  opens: ClockTime;
  closes: ClockTime;
}

/** The first and last minute of a check-in's window. */
export function windowOn(slot: Slot, schedule: Schedule): Window {
  const { from, until } = windowMinutes(slot, schedule);
  return { opens: clockTimeOf(from), closes: clockTimeOf(until - 1) };
}

/** A check-in's window on an ordinary date: one that is not a night shift and does not follow one. */
export function windowOf(kind: CheckInKind, dayStart: ClockTime): Window {
  return windowOn({ localDate: fromDayNumber(0), kind }, steadySchedule(dayStart));
}

export function nextSlot({ localDate, kind }: Slot): Slot {
  return kind === 'morning'
    ? { localDate, kind: 'evening' }
    : { localDate: addDays(localDate, 1), kind: 'morning' };
}

/** The check-ins that a form may open now, newest first: the due one, then those that can be backfilled. */
export function openSlots(now: Slot): Slot[] {
  return datesEnding(now.localDate, BACKFILL_DAYS + 1)
    .flatMap((localDate) => CHECK_IN_KINDS.map((kind) => ({ localDate, kind })))
    .slice(0, now.kind === 'morning' ? -1 : undefined)
    .reverse();
}

export function isSlotOpen(slot: Slot, now: Slot): boolean {
  return openSlots(now).some((other) => isSameSlot(other, slot));
}

export function isSameSlot(a: Slot, b: Slot): boolean {
  return a.localDate === b.localDate && a.kind === b.kind;
}

export const CHECK_IN_NAMES: Record<CheckInKind, string> = {
  morning: 'Morning check-in',
  evening: 'Evening check-in',
};
