import { slotAt, wallClockAt, type Slot } from '@burnout/core/calendar';
import { isCheckedIn } from '@burnout/core/journal';
import { planReminders, slotToOpen, remindersStillOpen } from '@burnout/core/reminders';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { useForegroundCount } from '../../data/phone/foreground';
import { useNotificationPermission } from '../../data/phone/reminders';
import { notifications } from '../../platform/notifications';
import { onShortcut } from '../../platform/shortcut';
import { toast } from '../../ui';

/** Keeps the phone's pending reminders equal to the plan, whatever changes it: this device, a sync or the clock. */
export function ReminderSchedule() {
  const journal = useJournal();
  const permission = useNotificationPermission();
  const foregroundCount = useForegroundCount();
  useNow();

  const wanted = () => {
    const now = wallClockAt(new Date());
    return [
      permission?.status === 'granted' ? planReminders(journal, now) : [],
      remindersStillOpen(journal, now),
    ] as const;
  };
  const schedule = useEffectEvent(() => {
    notifications
      ?.schedule(...wanted())
      .catch(() => toast('Reminders couldn’t be set. They’ll be tried again next time.'));
  });
  // Most edits leave the plan as it is, and should cost no calls to the system.
  const plan = permission ? JSON.stringify(wanted()) : null;
  useEffect(() => {
    if (plan) schedule();
  }, [plan, permission?.onTime, foregroundCount]);
  return null;
}

/** Rendered once there are screens to open, so that a tap on a reminder or the shortcut waits through start-up and the app lock. */
export function ReminderTaps({ open }: { open: (slot: Slot) => void }) {
  const journal = useJournal();
  const follow = useEffectEvent((tapped?: Slot) => {
    // The clock is read afresh: a tap can arrive before the app has noticed that it is in front again.
    const due = slotAt(wallClockAt(new Date()), journal);
    const slot = slotToOpen(tapped ?? due, due);
    if (!isCheckedIn(journal.days, slot)) open(slot);
  });
  useEffect(() => notifications?.onTap((slot) => follow(slot)), []);
  useEffect(() => onShortcut(() => follow()), []);
  return null;
}

/** Rendered while nobody is signed in, which covers sign-out, deletion here or elsewhere, and a crash in between. */
export function NoReminders() {
  useEffect(() => void notifications?.cancelAll().catch(() => undefined), []);
  return null;
}
