import { Linking, Platform, Settings } from 'react-native';

/** The address in Android's res/xml/shortcuts.xml. */
const ADDRESS = 'burnouttracker://check-in';
/** SceneDelegate.swift sets this. It holds the time, so that each use is a change. */
const IOS_KEY = 'shortcutUsedAt';

let hasReadLaunch = false;

function onAndroid(listener: () => void) {
  const hear = (url?: string | null) => url === ADDRESS && listener();
  // Android goes on giving the address that the app was started with.
  if (!hasReadLaunch) Linking.getInitialURL().then(hear, () => undefined);
  hasReadLaunch = true;
  const links = Linking.addEventListener('url', ({ url }) => hear(url));
  return () => links.remove();
}

function onIos(listener: () => void) {
  const take = () => {
    if (!Settings.get(IOS_KEY)) return;
    Settings.set({ [IOS_KEY]: 0 });
    listener();
  };
  take();
  const watch = Settings.watchKeys(IOS_KEY, take);
  return () => Settings.clearWatch(watch);
}

/** Hears of "Check in" on the app icon's menu, also if that started the app. Returns the way to stop. */
export const onShortcut: (listener: () => void) => () => void = Platform.OS === 'ios' ? onIos : onAndroid;
