import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back button calls `onBack` instead of leaving the screen. */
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
