import {
  addDays,
  clockAfter,
  clockTimeOf,
  isAway,
  lateStartOf,
  MINUTES_A_DAY,
  minutesOf,
  startOf,
  timeInWords,
  windowInWords,
  windowMinutes,
  windowOf,
  type CheckInKind,
  type ClockTime,
  type DayKinds,
  type LocalDate,
  type Slot,
  type WallClock,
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
  return `The ${kind} check-in is open from ${windowInWords({ opens, closes })}, so it can’t ring at ${timeInWords(time)}. Choose a time in between.`;
}

/** A new day start can leave a time outside its window, where it would open the wrong check-in. */
export function canRing(kind: CheckInKind, settings: Settings): boolean {
  const time = settings[REMINDER_SETTING[kind]];
  return time !== null && !reminderTimeProblem(kind, time, settings.dayStart);
}

/** After a night shift, the evening check-in comes before bed and the morning's on waking. */
export const NIGHT_REMINDER_SETTING = {
  morning: 'wakeReminderAfterNight',
  evening: 'bedReminderAfterNight',
} as const satisfies Record<CheckInKind, keyof Settings>;

/** 15:00 and 08:00 when the day after a night starts at 13:00. */
const SUGGESTED_HOURS_FROM_LATE_START = { morning: 2, evening: -5 };

export function nightReminderTime(kind: CheckInKind, settings: Settings): ClockTime {
  const lateStart = lateStartOf(settings);
  const chosen = settings[NIGHT_REMINDER_SETTING[kind]];
  if (chosen && !reminderTimeProblem(kind, chosen, lateStart)) return chosen;
  return clockTimeOf(minutesOf(lateStart) + SUGGESTED_HOURS_FROM_LATE_START[kind] * 60);
}

/** When a check-in's reminder rings, if it `canRing`. That is always within its window. */
export function reminderClock(slot: Slot, schedule: DayKinds & { settings: Settings }): WallClock {
  const { localDate, kind } = slot;
  const { settings } = schedule;
  // A night shift moves the morning if this day starts late, and the evening if the next day does.
  const edgeDate = kind === 'morning' ? localDate : addDays(localDate, 1);
  const isLate = startOf(schedule, edgeDate) !== settings.dayStart;
  const time = isLate ? nightReminderTime(kind, settings) : settings[REMINDER_SETTING[kind]]!;
  const { from, until } = windowMinutes(slot, schedule);
  const wait = minutesOf(clockTimeOf(minutesOf(time) - from));
  // The day after a last night shift is short, so the time may fall outside the window. It then moves to the
  // window's edge.
  return clockAfter(localDate, from + wait < until ? from + wait : kind === 'evening' ? from : until - 1);
}

/** Reminders rest on leave and sick days, unless the person has asked for them. */
export function remindersRestOn(journal: DayKinds & { settings: Settings }, date: LocalDate): boolean {
  return isAway(journal, date) && !journal.settings.remindWhenAway;
}
