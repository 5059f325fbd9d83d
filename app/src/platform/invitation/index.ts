import type { Invitation } from './types';

/** Each organisation has its own server, so its links open in the browser. On a phone one is pasted as a code. */
export const invitation: Invitation = { link: () => null, forget() {} };
