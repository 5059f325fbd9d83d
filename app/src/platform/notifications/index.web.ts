import type { Notifications } from './types';

export type * from './types';

/** A closed browser tab cannot ring without a push service, so reminders ring on phones alone. */
export const notifications: Notifications | null = null;
