import { useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/**
 * The width of a view, and the props to give that view. It is known before the first paint.
 * A right `guess` saves laying the screen out twice.
 */
export function useWidth(guess = 0) {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const [width, setWidth] = useState(guess);
  useLayoutEffect(() => setWidth(Math.round(ref.current?.getBoundingClientRect().width ?? 0)), []);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers has no width for a while.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  };
  return [width, { ref, onLayout }] as const;
}
