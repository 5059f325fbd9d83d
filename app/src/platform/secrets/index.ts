import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Secrets } from './types';

const service = 'burnout.refresh-token';

export const secrets: Secrets = {
  inCookie: false,
  async read() {
    const found = await getGenericPassword({ service });
    return found ? found.password : null;
  },
  async write(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const stored = await setGenericPassword('session', token, { service, accessible });
    if (!stored) throw new Error('The keychain did not store the session.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
