import {
  addDays,
  CHECK_IN_KINDS,
  isLocalDate,
  isSlotOpen,
  openSlots,
  slotAt,
  type Slot,
  type WallClock,
} from '../calendar';
import { isCheckedIn, type Journal } from '../journal';
import { canRing, reminderClock, remindersRestOn } from './times';

/** Android holds 50 pending notifications and iOS 64. */
export const MAX_PENDING_REMINDERS = 48;

export interface Reminder {
  id: string;
  slot: Slot;
  /** A reading of the clock, not an instant: the same plan is right in any zone. */
  at: WallClock;
}

export function reminderId({ localDate, kind }: Slot): string {
  return `${localDate}/${kind}`;
}

/** The check-in that a reminder stands for, however late it is tapped. */
export function slotOfReminder(id: string): Slot | null {
  const [localDate = '', name] = id.split('/');
  const kind = CHECK_IN_KINDS.find((candidate) => candidate === name);
  return kind && isLocalDate(localDate) ? { localDate, kind } : null;
}

type Entered = Pick<Journal, 'days' | 'settings' | 'rotas' | 'daymarks'>;

/**
 * The reminders to come, soonest first. Each is a dated one-shot, because a repeating
 * notification cannot skip the one day whose check-in is already done.
 */
export function planReminders(journal: Entered, now: WallClock): Reminder[] {
  const kinds = CHECK_IN_KINDS.filter((kind) => canRing(kind, journal.settings));
  if (kinds.length === 0) return [];

  const plan: Reminder[] = [];
  let { localDate } = slotAt(now, journal);
  for (; plan.length < MAX_PENDING_REMINDERS; localDate = addDays(localDate, 1)) {
    if (remindersRestOn(journal, localDate)) continue;
    for (const kind of kinds) {
      const slot = { localDate, kind };
      const at = reminderClock(slot, journal);
      const isAhead = at.date > now.date || (at.date === now.date && at.minutes > now.minutes);
      if (isAhead && !isCheckedIn(journal.days, slot)) plan.push({ id: reminderId(slot), slot, at });
    }
  }
  return plan.slice(0, MAX_PENDING_REMINDERS);
}

/** The ids of the reminders whose check-in can still be made. Once they have rung, only these stay on screen. */
export function remindersStillOpen(journal: Entered, now: WallClock): string[] {
  return openSlots(slotAt(now, journal))
    .filter((slot) => !isCheckedIn(journal.days, slot))
    .map(reminderId);
}

/** What a tap on a reminder opens: its own check-in, or the due one when that is too old to backfill. */
export function slotToOpen(tapped: Slot, due: Slot): Slot {
  return isSlotOpen(tapped, due) ? tapped : due;
}
