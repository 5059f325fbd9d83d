import { Settings } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { DeviceLock } from './types';

export type * from './types';

const GUARDED = {
  service: 'app-lock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

export const deviceLock: DeviceLock | null = {
  isAvailable: isPasscodeAuthAvailable,

  /**
   * iOS asks before it lets a guarded item be read. The item is made anew each time, because a new
   * passcode can leave an old one unreadable for ever.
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

  // SceneDelegate.swift reads this flag.
  hideInTaskSwitcher: (hidden) => Settings.set({ coverWhenInactive: hidden }),
};
