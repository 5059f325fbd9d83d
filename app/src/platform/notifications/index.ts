import { instantOf } from '@burnout/core/calendar';
import type { Reminder } from '@burnout/core/reminders';
import { createLock } from '@burnout/core/store';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { listenForTaps, onTap } from './taps';
import type { Notifications } from './types';

export type * from './types';

const CHANNEL = {
  id: 'reminders',
  name: 'Check-in reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

/** Anyone near the phone can read these, so they say nothing about strain or the person. */
const WORDS = {
  morning: { title: 'Morning check-in', body: 'Twenty seconds, when you’re ready.' },
  evening: { title: 'Evening check-in', body: 'Twenty seconds to close the day.' },
};

const LAST_WORDS = { body: 'This is the last reminder until you open the app.' };

async function scheduleOne({ id, slot, at }: Reminder, isLast: boolean) {
  const timestamp = instantOf(at).getTime();
  // The library throws on a time that has passed, as one may have while the others were being set.
  if (timestamp <= Date.now() + 1000) return;
  await notifee.createTriggerNotification(
    {
      id,
      ...WORDS[slot.kind],
      ...(isLast && LAST_WORDS),
      android: { channelId: CHANNEL.id, smallIcon: 'ic_reminder', color: '#4A5A1E' },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

async function schedule(plan: readonly Reminder[], standing: readonly string[]) {
  // Cancelling comes first, so that the number pending never passes the system's cap.
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!plan.some((reminder) => reminder.id === id)) await notifee.cancelTriggerNotification(id);
  }
  for (const { id } of await notifee.getDisplayedNotifications()) {
    if (id && !standing.includes(id)) await notifee.cancelDisplayedNotification(id);
  }
  if (plan.length > 0) await notifee.createChannel(CHANNEL);
  // Those already listed are set again: Android drops a force-stopped app's alarms, and the list does not show it.
  for (const reminder of plan) await scheduleOne(reminder, reminder === plan.at(-1));
}

const oneAtATime = createLock();
let newest: unknown;

/** Each job sets the whole state, so they run one at a time and one that is already outdated is skipped. */
function unlessOvertaken(job: () => Promise<void>): Promise<void> {
  newest = job;
  return oneAtATime(async () => (job === newest ? job() : undefined));
}

export const notifications: Notifications | null = {
  async permission() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const onTime = android.alarm !== AndroidNotificationSetting.DISABLED;
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return { status: 'unasked', onTime };
    const denied =
      authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL.id));
    return { status: denied ? 'denied' : 'granted', onTime };
  },
  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },
  // The library's own call does nothing on iOS.
  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  schedule: (plan, standing) => unlessOvertaken(() => schedule(plan, standing)),
  cancelAll: () => unlessOvertaken(() => notifee.cancelAllNotifications()),
  listenForTaps,
  onTap,
};
