import { Platform, Settings } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import SecureWindow from './NativeSecureWindowAndroid';
import type { DeviceLock } from './types';

export type * from './types';

const GUARDED = {
  service: 'app-lock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
};

export const deviceLock: DeviceLock | null = {
  // Before Android 11 the library can ask for biometrics only.
  isAvailable: async () => (await isPasscodeAuthAvailable()) || (await getSupportedBiometryType()) !== null,

  /**
   * The system asks before it lets a guarded item be used: Android on writing, iOS on reading. The item is
   * made anew each time, because a new fingerprint or passcode can leave an old one unreadable for ever.
   */
  async authenticate(reason) {
    const options = { ...GUARDED, authenticationPrompt: { title: reason } };
    try {
      await resetGenericPassword(options);
      await setGenericPassword('lock', 'open', options);
      return (await getGenericPassword(options)) !== false;
    } catch {
      return false;
    }
  },

  hideInTaskSwitcher(hidden) {
    // SceneDelegate.swift reads this flag.
    if (Platform.OS === 'ios') Settings.set({ coverWhenInactive: hidden });
    else SecureWindow?.setSecure(hidden);
  },
};
