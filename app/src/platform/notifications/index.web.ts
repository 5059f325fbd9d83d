import type { Notifications } from './types';

export type * from './types';

/** A closed page cannot ring by itself: see platform/web-push. */
export const notifications: Notifications | null = null;
