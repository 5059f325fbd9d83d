import type { WebPush } from './types';

export type * from './types';

/** A phone rings by itself: see platform/notifications. */
export const webPush: WebPush | null = null;
