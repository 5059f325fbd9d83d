import {
  addDays,
  CHECK_IN_KINDS,
  slotAt,
  steadySchedule,
  type CheckInKind,
  type WallClock,
} from '../calendar';
import type { Journal } from '../journal';
import { canRing, reminderClock, remindersRestOn } from './times';

const DAYS_FOLLOWED = 365;

/** One check-in's reminder for a calendar: a daily repeat, with the exceptions that the rota makes. */
export interface ReminderSeries {
  kind: CheckInKind;
  first: WallClock;
  /** If set, the repeat ends after this many days, because the rota's exceptions are listed no further. */
  days?: number;
  /** Repeats that do not ring. */
  skipped: WallClock[];
  /** Rings outside the repeat, after night shifts. */
  added: WallClock[];
}

export function reminderSeries(
  journal: Pick<Journal, 'settings' | 'rotas' | 'daymarks'>,
  now: WallClock,
): ReminderSeries[] {
  const { settings } = journal;
  const steady = { ...steadySchedule(settings.dayStart), settings };
  const today = slotAt(now, journal).localDate;
  return CHECK_IN_KINDS.filter((kind) => canRing(kind, settings)).map((kind) => {
    const first = reminderClock({ localDate: today, kind }, steady);
    const series: ReminderSeries = { kind, first, skipped: [], added: [] };
    for (let ahead = 0; ahead < DAYS_FOLLOWED; ahead++) {
      const slot = { localDate: addDays(today, ahead), kind };
      const usual = { date: addDays(first.date, ahead), minutes: first.minutes };
      const at = reminderClock(slot, journal);
      const rests = remindersRestOn(journal, slot.localDate);
      if (!rests && at.date === usual.date && at.minutes === usual.minutes) continue;
      series.skipped.push(usual);
      if (!rests) series.added.push(at);
    }
    return series.added.length > 0 ? { ...series, days: DAYS_FOLLOWED } : series;
  });
}
