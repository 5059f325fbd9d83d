import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Network } from './types';

const ANDROID_17 = 37;
const { ACCESS_LOCAL_NETWORK } = PermissionsAndroid.PERMISSIONS;

/** From Android 17, a request to the local network times out unless the app has asked. iOS asks by itself. */
export const local: Network['local'] = {
  isBlocked: async () =>
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_17 &&
    !(await PermissionsAndroid.check(ACCESS_LOCAL_NETWORK)),

  async ask() {
    const answer = await PermissionsAndroid.request(ACCESS_LOCAL_NETWORK);
    if (answer === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN) await Linking.openSettings();
  },
};
