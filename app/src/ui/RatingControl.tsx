import { RATINGS, RATING_NAMES, ratingWord, type Rating, type RatingKey } from '@burnout/core/journal';
import { memo, useRef, type ComponentRef } from 'react';
import { Platform, StyleSheet, View as GestureView, type GestureResponderEvent } from 'react-native';
import { View } from './elements';
import { Inline } from './layout';
import { Text } from './Text';
import { RADIUS, space, TOUCH_TARGET, useTheme, useWide } from './theme';
import { Touchable } from './Touchable';

interface Props {
  rates: RatingKey;
  hint?: string;
  value: Rating | null;
  onRate: (rates: RatingKey, value: Rating | null) => void;
}

const DRAG_POINTS = 10;
const nearest = (position: number) => Math.min(5, Math.max(1, position)) as Rating;

/** Five stops, each one tap. It also drags, takes arrow and number keys, and is a slider to a screen reader. */
export const RatingControl = memo(function RatingControl({ rates, hint, value, onRate }: Props) {
  const theme = useTheme();
  const wide = useWide();
  const name = RATING_NAMES[rates];
  const track = useRef<ComponentRef<typeof GestureView>>(null);
  const touchedAt = useRef({ x: 0, y: 0 });
  const onChange = (rating: Rating | null) => onRate(rates, rating);
  const step = (by: number) => onChange(nearest((value ?? 0) + by));

  const onKeyDown = (event: { nativeEvent: { key: string }; preventDefault(): void }) => {
    const { key } = event.nativeEvent;
    if (key === 'ArrowRight' || key === 'ArrowUp') step(1);
    else if (key === 'ArrowLeft' || key === 'ArrowDown') step(-1);
    else if (key === 'Home' || key === 'End') onChange(key === 'Home' ? 1 : 5);
    else if (/^[1-5]$/.test(key)) onChange(nearest(Number(key)));
    else if (key === 'Backspace' || key === 'Delete') onChange(null);
    else return;
    event.preventDefault();
  };

  // Only a sideways move is a drag, so that scrolling past the control never rates anything.
  const isDrag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    Math.abs(pageX - touchedAt.current.x) > Math.max(DRAG_POINTS, Math.abs(pageY - touchedAt.current.y));
  const dragTo = ({ nativeEvent }: GestureResponderEvent) => {
    const box = track.current?.getBoundingClientRect();
    if (box) onChange(nearest(Math.ceil(((nativeEvent.pageX - box.x) / box.width) * RATINGS.length)));
  };

  return (
    <View>
      <Inline spread>
        <Text variant="heading" aria-hidden>
          {name}
        </Text>
        {value !== null && (
          <Touchable
            aria-label={`Clear ${name.toLowerCase()}`}
            tabIndex={-1}
            onPress={() => onChange(null)}
            style={styles.clear}
          >
            <Text variant="small" tone="soft">
              Clear
            </Text>
          </Touchable>
        )}
      </Inline>
      {hint ? (
        <Text variant="small" tone="soft">
          {hint}
        </Text>
      ) : null}
      <GestureView
        ref={track}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={name}
        aria-valuemin={1}
        aria-valuemax={5}
        aria-valuenow={value ?? undefined}
        aria-valuetext={value === null ? 'Not rated' : `${value} of 5, ${ratingWord(rates, value)}`}
        {...(Platform.OS !== 'web' && {
          accessibilityRole: 'adjustable',
          accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
          onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
        })}
        onKeyDown={onKeyDown}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          touchedAt.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
          return false;
        }}
        onMoveShouldSetResponderCapture={isDrag}
        onResponderGrant={dragTo}
        onResponderMove={dragTo}
        onResponderTerminationRequest={() => false}
        style={styles.track}
      >
        <View style={[styles.line, { backgroundColor: theme.edge }]} />
        {RATINGS.map((stop) => {
          const chosen = stop === value;
          return (
            <Touchable
              key={stop}
              accessible={false}
              role="none"
              testID={`${rates}-${stop}`}
              onPress={() => onChange(stop)}
              style={styles.stop}
            >
              <View
                style={[
                  styles.dot,
                  { borderColor: chosen ? theme.accent : theme.edge },
                  { backgroundColor: chosen ? theme.accent : theme.paper },
                ]}
              >
                <Text tone={chosen ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.5}>
                  {stop}
                </Text>
              </View>
              <Text
                variant="label"
                tone={chosen ? 'ink' : 'soft'}
                center
                maxFontSizeMultiplier={wide ? 2 : 1.15}
                style={[styles.word, !chosen && styles.unchosen]}
              >
                {ratingWord(rates, stop)}
              </Text>
            </Touchable>
          );
        })}
      </GestureView>
    </View>
  );
});

const styles = StyleSheet.create({
  clear: { justifyContent: 'center', alignItems: 'flex-end', marginVertical: -space.s },
  track: {
    flexDirection: 'row',
    marginTop: space.s,
    marginHorizontal: -space.s,
    borderRadius: RADIUS,
    userSelect: 'none',
  },
  line: { position: 'absolute', left: '10%', right: '10%', top: TOUCH_TARGET / 2 + 2, height: 1 },
  stop: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: 2 },
  dot: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  word: { letterSpacing: 0, maxWidth: '100%' },
  unchosen: { fontWeight: '400' },
});
