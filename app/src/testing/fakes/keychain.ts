import { Platform } from 'react-native';

/** The keychain, and the screen lock that guards some of its items. */
export const keychain = {
  items: new Map(),
  hasPasscode: true,
  /** Whether the person passes the next prompts. */
  passes: true,
  prompts: 0,
  /** The phone itself was unlocked in the last five seconds. */
  justUnlocked: false,
  prompt() {
    this.prompts += 1;
    return this.passes;
  },
  reset() {
    Object.assign(this, {
      items: new Map(),
      hasPasscode: true,
      passes: true,
      prompts: 0,
      justUnlocked: false,
    });
  },
};

const refusal = (code) => Object.assign(new Error(code), { code });

function prompt() {
  if (!keychain.prompt()) throw refusal('E_AUTH_CANCELED');
}

/** Android asks on writing, and any unlock of the last five seconds counts as the answer. */
function promptOnAndroid() {
  // androidx.biometric has no prompt there for strong biometrics or the passcode.
  if ([28, 29].includes(Platform.Version)) throw refusal('E_INTERNAL_ERROR');
  if (!keychain.justUnlocked) prompt();
}

export const RNKeychainManager = {
  async setGenericPasswordForOptions({ service, accessControl }, username, password) {
    if (accessControl && !keychain.hasPasscode) throw refusal('E_PASSCODE_NOT_SET');
    if (accessControl && Platform.OS === 'android') promptOnAndroid();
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
