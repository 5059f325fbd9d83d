import { Observable } from '@burnout/core/store';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useObservable } from '../context';

/** Counts the app's returns to the foreground, for effects that must run again after each. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') setForegroundCount((count) => count + 1);
    });
    return () => changes.remove();
  }, []);
  return foregroundCount;
}

/**
 * Makes a hook for a fact that only the system knows, such as a permission. The person can change it in the
 * system's settings, so it is asked again at each return to the app. All users of the hook share one answer.
 */
export function systemAnswer<T>(ask: () => Promise<T>, otherwise: T) {
  const latest = new Observable<{ answer?: T }>({});
  const askAgain = async () => latest.set({ answer: await ask().catch(() => otherwise) });

  /** Undefined until the system has answered. */
  function useAnswer(): T | undefined {
    const foregroundCount = useForegroundCount();
    useEffect(() => void askAgain(), [foregroundCount]);
    return useObservable(latest).answer;
  }
  return { useAnswer, askAgain, current: () => latest.get().answer };
}
