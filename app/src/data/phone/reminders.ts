import { CHECK_IN_KINDS, timeInWords } from '@burnout/core/calendar';
import { REMINDER_SETTING, reminderTimeProblem } from '@burnout/core/reminders';
import { notifications, type NotificationPermission } from '../../platform/notifications';
import { webPush } from '../../platform/web-push';
import { useRingingWanted } from '../browser-ringing';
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

/** Whether a new day start has left a reminder's time outside its window, where it does not ring. */
export function useHasReminderOutsideWindow(): boolean {
  const { settings } = useJournal();
  return CHECK_IN_KINDS.some((kind) => {
    const time = settings[REMINDER_SETTING[kind]];
    return time && reminderTimeProblem(kind, time, settings.dayStart);
  });
}

/** A few words for the Settings list. */
export function useReminderSummary(): string {
  const { settings } = useJournal();
  const allowed = useNotificationPermission();
  const outsideWindow = useHasReminderOutsideWindow();
  const wantedHere = useRingingWanted().value;
  const times = CHECK_IN_KINDS.flatMap((kind) => settings[REMINDER_SETTING[kind]] ?? []);
  if (times.length === 0) return 'Off';
  if (allowed && allowed.status !== 'granted') return 'Not allowed yet';
  if (outsideWindow) return 'Needs a new time';
  if (webPush && !(wantedHere && webPush.access() === 'granted')) return 'Off in this browser';
  return times.map(timeInWords).join(', ');
}
