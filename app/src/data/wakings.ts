import { AppState } from 'react-native';
import { network } from '../platform/network';

export const inForeground = () => AppState.currentState !== 'background';

/** Calls back when the connection changes or the app returns to the foreground. */
export function onWaking(listener: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  const stopNetwork = network.onChange(listener);
  return () => {
    foreground.remove();
    stopNetwork();
  };
}
