import { useEffect } from 'react';
import { laterPart } from '../../ui';

// The server rings a browser's reminders. Their code is fetched only where they have been allowed.
const isAllowed = () => 'Notification' in window && Notification.permission === 'granted';

const Upkeep = laterPart(async () => (await import('./BrowserUpkeep')).BrowserUpkeep);

export const ReminderSchedule = () => isAllowed() && <Upkeep />;

/** A tap opens an address, which `DueCheckIn` follows. */
export const ReminderTaps = () => null;

/** The server forgets a subscription with its session, but a sign-out may have been made offline. */
export function NoReminders() {
  useEffect(() => {
    if (!isAllowed()) return;
    import('../../platform/web-push')
      .then(({ webPush }) => Promise.all([webPush?.unsubscribe(), webPush?.clearShown(() => false)]))
      .catch(() => undefined);
  }, []);
  return null;
}
