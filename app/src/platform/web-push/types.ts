import type { ReminderSeries } from '@burnout/core/reminders';

export interface PushAddress {
  endpoint: string;
  keys: { p256dh: string; auth: string };
}

/** `needsInstall` is an iPhone or iPad outside the Home Screen app, and `insecure` a page on plain HTTP. */
export type PushAccess = NotificationPermission | 'needsInstall' | 'insecure' | 'absent';

export interface WebPush {
  access(): PushAccess;
  /** Must be called within a tap. */
  requestPermission(): Promise<unknown>;
  /** The push address that this browser has now. */
  endpoint(): Promise<string | null>;
  /** Always makes a new address, so that nothing sent to an earlier one can arrive. */
  subscribe(publicKey: string): Promise<PushAddress>;
  unsubscribe(): Promise<void>;
  /** Closes the reminders on screen, except those for whose ring time `stands` is true. */
  clearShown(stands: (at: number) => boolean): Promise<void>;
  /** For a browser that cannot ring: downloads the reminders as a calendar file. */
  saveCalendar(series: ReminderSeries[]): Promise<void>;
}
