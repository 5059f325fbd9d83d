import {
  clockTimeOf,
  MINUTES_A_DAY,
  minutesOf,
  windowOf,
  type CheckInKind,
  type ClockTime,
} from '../calendar';
import type { Settings } from '../journal';

/** The setting that holds each check-in's reminder time. */
export const REMINDER_SETTING = {
  morning: 'morningReminder',
  evening: 'eveningReminder',
} as const satisfies Record<CheckInKind, keyof Settings>;

/** 08:00 and 21:00 when the day starts at 04:00. */
const SUGGESTED_HOURS_INTO_DAY = { morning: 4, evening: 17 };

export function suggestedReminderTime(kind: CheckInKind, dayStart: ClockTime): ClockTime {
  return clockTimeOf(minutesOf(dayStart) + SUGGESTED_HOURS_INTO_DAY[kind] * 60);
}

/** Why a reminder cannot ring at this time, or null when it can. */
export function reminderTimeProblem(kind: CheckInKind, time: ClockTime, dayStart: ClockTime): string | null {
  const { opens, closes } = windowOf(kind, dayStart);
  const sinceOpening = (at: ClockTime) => (minutesOf(at) - minutesOf(opens) + MINUTES_A_DAY) % MINUTES_A_DAY;
  if (sinceOpening(time) <= sinceOpening(closes)) return null;
  return `The ${kind} check-in is open from ${opens} to ${closes}, so it can’t ring at ${time}. Choose a time in between.`;
}
