import type { Slot } from '@burnout/core/calendar';
import type { Reminder } from '@burnout/core/reminders';

export interface NotificationPermission {
  status: 'unasked' | 'granted' | 'denied';
  /** False when Android may hold a reminder back for an hour or more. */
  onTime: boolean;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question, unless it has been answered. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
  /** Makes `plan` the only pending reminders, and clears those on screen whose id is not in `standing`. */
  schedule(plan: readonly Reminder[], standing: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Called once, before the first render: the system may start the app only to deliver a tap. */
  listenForTaps(): void;
  /** A tap that came while nobody listened is delivered at once. Returns the way to stop. */
  onTap(listener: (slot: Slot) => void): () => void;
}
