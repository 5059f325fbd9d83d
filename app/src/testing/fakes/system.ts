import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { keychain } from './keychain';

const listeners = new Set<(state: string) => void>();

/** The rest of the phone: whether the app is in front, its window, Back, the clipboard, and Android's time picker and permissions. */
export const system = {
  hiddenInTaskSwitcher: false,
  /** How often Back has left the app. */
  exits: 0,
  /** What the person picks in Android's time dialog: a Date, or null to dismiss it. */
  pickedTime: null,
  clipboard: '',
  /** The messages that the share sheet was opened on. */
  sharedTexts: [],
  shareSheetFails: false,
  /** Android's API level. */
  apiLevel: 35,
  /** What the person answers to Android's permission prompts, and what they have answered. */
  permissionAnswer: 'granted' as 'granted' | 'denied' | 'never_ask_again',
  permissions: new Map(),
  reset() {
    Object.assign(this, { sharedTexts: [], shareSheetFails: false });
    Object.assign(this, { apiLevel: 35, permissionAnswer: 'granted', permissions: new Map() });
    if (Platform.OS === 'android')
      jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => this.apiLevel);
    Object.assign(this, { hiddenInTaskSwitcher: false, exits: 0, pickedTime: null, clipboard: '' });
    AppState.currentState = 'active';
    AppState.addEventListener = (type, listener) => {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
  setAppState(state) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
};

const unusedPicker = { dismiss: async () => false };

const RNCClipboard = {
  setString: (text) => (system.clipboard = text),
  addListener() {},
  removeListeners() {},
};

function shareText({ message }) {
  if (system.shareSheetFails) throw new Error('E_UNABLE_TO_OPEN_DIALOG');
  system.sharedTexts.push(message);
}

const PermissionsAndroid = {
  checkPermission: async (name) => system.permissions.get(name) === 'granted',
  async requestPermission(name) {
    const isSettled = ['granted', 'never_ask_again'].includes(system.permissions.get(name));
    if (!isSettled) system.permissions.set(name, system.permissionAnswer);
    return system.permissions.get(name);
  },
};

export const systemModules = {
  android: {
    RNCClipboard,
    AppLockAndroid: {
      hasScreenLock: async () => keychain.hasPasscode,
      authenticate: async () => keychain.hasPasscode && keychain.prompt(),
      setSecure: (secure) => (system.hiddenInTaskSwitcher = secure),
    },
    PermissionsAndroid,
    ShareModule: { share: async (content) => (shareText(content), { action: 'sharedAction' }) },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => (system.exits += 1) },
    RNCTimePicker: {
      ...unusedPicker,
      open: async () =>
        system.pickedTime
          ? { action: 'timeSetAction', timestamp: system.pickedTime.getTime(), utcOffset: 0 }
          : { action: 'dismissedAction' },
    },
    RNCDatePicker: unusedPicker,
    RNCMaterialDatePicker: unusedPicker,
    RNCMaterialTimePicker: unusedPicker,
  },
  ios: {
    RNCClipboard,
    ActionSheetManager: {
      showShareActionSheetWithOptions(content, _failed, closed) {
        shareText(content);
        closed(true, 'com.apple.UIKit.activity.Message');
      },
    },
    SettingsManager: {
      getConstants: () => ({ settings: {} }),
      setValues: ({ coverWhenInactive }) => (system.hiddenInTaskSwitcher = coverWhenInactive),
    },
  },
};
