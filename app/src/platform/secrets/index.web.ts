import { storage } from '../storage';
import type { Secrets } from './types';

const NAME = 'journal-key';
const database = () => storage.open('burnout');

export const secrets: Secrets = {
  inCookie: true,
  refreshToken: { read: async () => null, write: async () => undefined, clear: async () => undefined },
  // A browser has no keychain. The key lies beside the device's copy of the journal, which is readable anyway.
  journalKey: {
    read: async () => (await database().getMany([NAME]))[NAME] ?? null,
    write: (value) => database().setMany({ [NAME]: value }),
    clear: () => database().removeMany([NAME]),
  },
};
