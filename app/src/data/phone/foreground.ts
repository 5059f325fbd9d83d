import { Observable } from '@burnout/core/store';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useObservable } from '../context';

/** Rises with each return to the foreground, for effects that must then run again. */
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
 * Something that only the system knows, and that the person can change in its settings, so it is asked
 * again at each return to the app. Everything that uses the hook shares one answer.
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
