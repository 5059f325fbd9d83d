import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Secret, Secrets } from './types';

const inKeychain = (service: string): Secret => ({
  async read() {
    const found = await getGenericPassword({ service });
    return found ? found.password : null;
  },
  async write(value) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const stored = await setGenericPassword('session', value, { service, accessible });
    if (!stored) throw new Error('The keychain did not store the session.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
});

export const secrets: Secrets = {
  inCookie: false,
  refreshToken: inKeychain('burnout.refresh-token'),
  journalKey: inKeychain('burnout.journal-key'),
};
