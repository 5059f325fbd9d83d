import { CHECK_IN_KINDS } from '@burnout/core/calendar';
import { REMINDER_SETTING, reminderTimeProblem } from '@burnout/core/reminders';
import { notifications, type NotificationPermission } from '../../platform/notifications';
import { useJournal } from '../journal';
import { systemAnswer } from './foreground';

const permission = systemAnswer<NotificationPermission | null>(
  async () => notifications?.permission() ?? null,
  null,
);

/** Null in a browser, and undefined until the phone has answered. */
export const useNotificationPermission = permission.useAnswer;

/** Asks for permission if it never has. Resolves to whether reminders may now be set. */
export async function allowReminders(): Promise<boolean> {
  if (!notifications) return true;
  await notifications.requestPermission().catch(() => undefined);
  await permission.askAgain();
  return permission.current()?.status === 'granted';
}

/** A few words for the Settings list. */
export function useReminderSummary(): string {
  const { settings } = useJournal();
  const allowed = useNotificationPermission();
  const set = CHECK_IN_KINDS.flatMap((kind) => {
    const time = settings[REMINDER_SETTING[kind]];
    return time ? { time, fits: !reminderTimeProblem(kind, time, settings.dayStart) } : [];
  });
  if (set.length === 0) return 'Off';
  if (allowed && allowed.status !== 'granted') return 'Not allowed yet';
  return set.every(({ fits }) => fits) ? set.map(({ time }) => time).join(', ') : 'Needs a new time';
}
