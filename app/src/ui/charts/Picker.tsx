import { useRef } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface Props {
  label: string;
  count: number;
  picked: number;
  /** What a screen reader says of the picked day. */
  spoken: string;
  /** How far each key moves, besides the left and right arrows, Home and End. */
  keySteps: Record<string, number>;
  /** The index of the day at a position on the picture. */
  indexAt: (x: number, y: number) => number;
  onPick: (index: number) => void;
}

const DRAG_POINTS = 8;

/** Lies over a picture, and picks one of its days by tap, sideways drag, keyboard or screen reader. */
export function Picker({ label, count, picked, spoken, keySteps, indexAt, onPick }: Props) {
  const touch = useRef({ x: 0, y: 0, dragging: false });
  const move = (by: number) => onPick(Math.min(count - 1, Math.max(0, picked + by)));
  const steps: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    Home: -count,
    End: count,
    ...keySteps,
  };
  const pickAt = ({ nativeEvent }: GestureResponderEvent) =>
    onPick(indexAt(nativeEvent.locationX, nativeEvent.locationY));
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={picked + 1}
      aria-valuetext={spoken}
      {...(Platform.OS !== 'web' && {
        accessibilityRole: 'adjustable',
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName === 'increment' ? 1 : -1),
      })}
      onKeyDown={(event) => {
        const by = steps[event.nativeEvent.key];
        if (by === undefined) return;
        event.preventDefault();
        move(by);
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, dragging: false };
      }}
      onResponderMove={(event) => {
        const { pageX, pageY } = event.nativeEvent;
        const { x, y } = touch.current;
        touch.current.dragging ||= Math.abs(pageX - x) > Math.max(DRAG_POINTS, Math.abs(pageY - y));
        if (touch.current.dragging) pickAt(event);
      }}
      // Scrolling the page takes the touch away, so it picks nothing.
      onResponderTerminationRequest={() => !touch.current.dragging}
      onResponderRelease={pickAt}
      style={styles.cover}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, cursor: 'pointer', userSelect: 'none' },
});
