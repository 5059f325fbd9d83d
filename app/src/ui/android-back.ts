import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back does this instead of what it otherwise would. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => presses.remove();
  }, [active]);
}
