import { localLock } from './local-locks';
import type { Locks } from './types';

/** A phone runs one copy of the app, so there is nobody to tell. */
export const locks: Locks = {
  named: localLock,
  announce: () => undefined,
  listen: () => () => undefined,
  pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
