import type { Slot } from '@burnout/core/calendar';
import { slotOfReminder } from '@burnout/core/reminders';
import notifee, { EventType, type Event } from 'react-native-notify-kit';

let listener: ((slot: Slot) => void) | null = null;
let waiting: Slot | null = null;

function tapped(id: string | undefined) {
  const slot = slotOfReminder(id ?? '');
  if (!slot) return;
  if (listener) listener(slot);
  else waiting = slot;
}

/**
 * The library keeps the latest tap until it is taken, even one that it has also sent as an event. With none kept,
 * Android answers from the intent that first opened the activity, however long ago, and without a `pressAction`.
 */
async function takeKeptTap(): Promise<string | undefined> {
  const kept = await notifee.getInitialNotification().catch(() => null);
  return kept?.pressAction ? kept.notification.id : undefined;
}

function receive({ type, detail }: Event) {
  if (type !== EventType.PRESS) return;
  tapped(detail.notification?.id);
  // Otherwise the next listener would follow it a second time.
  void takeKeptTap();
}

export function listenForTaps(): void {
  notifee.onForegroundEvent(receive);
  notifee.onBackgroundEvent(async (event) => receive(event));
}

export function onTap(next: (slot: Slot) => void): () => void {
  listener = next;
  const held = waiting;
  waiting = null;
  if (held) next(held);
  // On Android, the tap that started the app may come only this way.
  else void takeKeptTap().then(tapped);
  return () => {
    listener = null;
  };
}
