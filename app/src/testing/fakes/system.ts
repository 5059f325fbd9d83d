import { AppState, DeviceEventEmitter } from 'react-native';

const listeners = new Set<(state: string) => void>();

/** The rest of the phone: whether the app is in front, its window, Back, the clipboard and Android's time picker. */
export const system = {
  hiddenInTaskSwitcher: false,
  /** How often Back has left the app. */
  exits: 0,
  /** What the person picks in Android's time dialog: a Date, or null to dismiss it. */
  pickedTime: null,
  clipboard: '',
  reset() {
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

export const systemModules = {
  android: {
    RNCClipboard,
    SecureWindowAndroid: { setSecure: (secure) => (system.hiddenInTaskSwitcher = secure) },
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
    SettingsManager: {
      getConstants: () => ({ settings: {} }),
      setValues: ({ coverWhenInactive }) => (system.hiddenInTaskSwitcher = coverWhenInactive),
    },
  },
};
