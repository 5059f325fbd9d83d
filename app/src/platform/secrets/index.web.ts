import type { Secrets } from './types';

export const secrets: Secrets = {
  inCookie: true,
  read: async () => null,
  write: async () => undefined,
  clear: async () => undefined,
};
