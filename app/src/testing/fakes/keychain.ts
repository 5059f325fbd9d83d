import { Platform } from 'react-native';

/** The keychain, and the screen lock that guards some of its items. */
export const keychain = {
  items: new Map(),
  hasPasscode: true,
  /** Whether the person passes the next prompts. */
  passes: true,
  prompts: 0,
  reset() {
    Object.assign(this, { items: new Map(), hasPasscode: true, passes: true, prompts: 0 });
  },
};

const refusal = (code) => Object.assign(new Error(code), { code });

function prompt() {
  keychain.prompts += 1;
  if (!keychain.passes) throw refusal('E_AUTH_CANCELED');
}

export const RNKeychainManager = {
  async setGenericPasswordForOptions({ service, accessControl }, username, password) {
    if (accessControl && !keychain.hasPasscode) throw refusal('E_PASSCODE_NOT_SET');
    // Android asks on writing, and the key then stays usable for five seconds. iOS asks on reading.
    if (accessControl && Platform.OS === 'android') prompt();
    keychain.items.set(service, { username, password, accessControl });
    return { service, storage: 'keychain' };
  },
  async getGenericPasswordForOptions({ service }) {
    const item = keychain.items.get(service);
    if (item?.accessControl && Platform.OS === 'ios') prompt();
    return item ? { service, username: item.username, password: item.password, storage: 'keychain' } : false;
  },
  hasGenericPasswordForOptions: async ({ service }) => keychain.items.has(service),
  async resetGenericPasswordForOptions({ service }) {
    keychain.items.delete(service);
    return true;
  },
  getAllGenericPasswordServices: async () => [...keychain.items.keys()],
  isPasscodeAuthAvailable: async () => keychain.hasPasscode,
  getSupportedBiometryType: async () => null,
};
