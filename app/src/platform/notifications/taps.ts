import type { Slot } from '@burnout/core/calendar';
import { slotOfReminder } from '@burnout/core/reminders';
import notifee, { EventType, type Event } from 'react-native-notify-kit';

let listener: ((slot: Slot) => void) | null = null;
let waiting: Slot | null = null;
let lastId: string | undefined;

function tapped(id: string | undefined) {
  const slot = slotOfReminder(id ?? '');
  if (!slot) return;
  lastId = id;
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
  // The tap that started the app may come this way, as an event, or both.
  notifee.getInitialNotification().then(
    (initial) => initial && initial.notification.id !== lastId && tapped(initial.notification.id),
    () => {},
  );
  return () => {
    listener = null;
  };
}
