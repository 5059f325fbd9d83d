import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given `onLayout`, or 0 until it is known. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A screen that another one covers has no width for a while.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && setWidth(layout.width);
  return { width, onLayout };
}
