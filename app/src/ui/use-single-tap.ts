import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Two touches are a double tap when they are this close in time and in place. A neighbour is further off. */
const DOUBLE_TAP = { ms: 400, points: 24 };

interface Touch {
  x: number;
  y: number;
  at: number;
}

/**
 * The last press that counted, on any control, since the second half of a double tap lands on whatever the first
 * one opened.
 */
let last: { control: unknown; touch: Touch | null } | null = null;

function isDoubleTap(first: Touch, second: Touch): boolean {
  return (
    Math.abs(second.at - first.at) < DOUBLE_TAP.ms &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.points
  );
}

/** A browser counts a mouse's clicks itself, at the speed that the person has set. */
function isDoubleClick(event: GestureResponderEvent | undefined): boolean {
  const click = event?.nativeEvent;
  return !!click && 'detail' in click && Number(click.detail) > 1;
}

/**
 * A Pressable's handlers, for which a double tap is one press. Keys and screen readers always press.
 * A control that `repeats`, such as a pager's arrow, takes every one of a run of taps that began on it.
 */
export function useSingleTap(onPress: () => void, repeats = false) {
  const touched = useRef<Touch>(null);
  return {
    onTouchStart({ nativeEvent, timeStamp }: GestureResponderEvent) {
      const finger = nativeEvent.changedTouches[0];
      // The event's own time, since drawing the next screen can hold up its delivery.
      if (finger)
        touched.current = { x: finger.pageX, y: finger.pageY, at: nativeEvent.timestamp ?? timeStamp };
    },
    onPress(event?: GestureResponderEvent) {
      const touch = touched.current;
      touched.current = null;
      const second = touch ? !!last?.touch && isDoubleTap(last.touch, touch) : isDoubleClick(event);
      if (second && !(repeats && last?.control === touched)) return;
      last = { control: touched, touch };
      onPress();
    },
  };
}
