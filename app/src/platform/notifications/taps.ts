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

function receive({ type, detail }: Event) {
  if (type === EventType.PRESS) tapped(detail.notification?.id);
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
  else
    notifee.getInitialNotification().then(
      (initial) => tapped(initial?.notification.id),
      () => undefined,
    );
  return () => {
    listener = null;
  };
}
