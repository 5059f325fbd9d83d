import AppLock from './NativeAppLockAndroid';
import type { DeviceLock } from './types';

export type * from './types';

/**
 * Android shows the system's prompt directly. The keychain's guarded items will not do: Android 9 and 10 refuse
 * their kind of prompt, and they ask nothing for five seconds after the phone is unlocked.
 */
export const deviceLock: DeviceLock | null = {
  isAvailable: () => AppLock.hasScreenLock(),
  authenticate: (reason) => AppLock.authenticate(reason),
  hideInTaskSwitcher: (hidden) => AppLock.setSecure(hidden),
};
