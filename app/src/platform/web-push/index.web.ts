import { download } from '../files/download.web';
import type { PushAddress, WebPush } from './types';

export type * from './types';

/** Some browsers never answer when their push service is out of reach. */
const SUBSCRIBE_LIMIT_MS = 20_000;

const registration = async () => navigator.serviceWorker?.getRegistration();
const subscription = async () => (await registration())?.pushManager?.getSubscription();

async function unsubscribe() {
  await (await subscription())?.unsubscribe();
}

async function subscribe(applicationServerKey: string) {
  await unsubscribe();
  const { pushManager } = await navigator.serviceWorker.ready;
  const made = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const { endpoint, keys } = made.toJSON();
  return { endpoint, keys } as PushAddress;
}

export const webPush: WebPush | null = {
  access() {
    if (!isSecureContext) return 'insecure';
    if ('PushManager' in window && 'Notification' in window) return Notification.permission;
    // Only Apple's browsers have this field, and a Mac has no touch screen.
    const inAppleTab = 'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;
    return inAppleTab ? 'needsInstall' : 'absent';
  },
  requestPermission: () => Notification.requestPermission(),
  endpoint: async () => (await subscription())?.endpoint ?? null,
  subscribe: (publicKey) =>
    new Promise((resolve, reject) => {
      subscribe(publicKey).then(resolve, reject);
      setTimeout(() => reject(new Error('The push service did not answer.')), SUBSCRIBE_LIMIT_MS);
    }),
  unsubscribe,
  async clearShown(stands) {
    for (const shown of (await (await registration())?.getNotifications()) ?? [])
      if (!stands((shown.data as { at: number }).at)) shown.close();
  },
  async saveCalendar(series) {
    const { calendarFile } = await import('./calendar-file');
    download('check-in-reminders.ics', calendarFile(series, location.origin), 'text/calendar');
  },
};
