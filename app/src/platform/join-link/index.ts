import type { OpenedJoinLink } from './types';

/** Each organisation has its own server, so its links open in the browser. On a phone one is pasted as a code. */
export const openedJoinLink: OpenedJoinLink = { read: () => null, forget() {} };
