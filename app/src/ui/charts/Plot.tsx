import { geometryOf, indexAt, MARGIN, xOf, yOf } from '@burnout/core/charts';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useTheme, useWide } from '../theme';
import { Line } from './Line';
import { Picker } from './Picker';
import { spokenPoint, type ChartPoint, type Levels } from './points';
import { GUTTER, Scale, TICK_ROW } from './Scale';
import { useWidth } from './use-width';

interface Props {
  label: string;
  points: readonly ChartPoint[];
  levels?: Levels;
  picked: number;
  onPick: (index: number) => void;
}

const KEY_STEPS = { ArrowDown: -1, ArrowUp: 1, PageDown: -7, PageUp: 7 };
const RING = 16;

/** The picture, as wide as its container. */
export function Plot({ label, points, levels, picked, onPick }: Props) {
  const theme = useTheme();
  const wide = useWide();
  const height = wide ? 280 : 200;
  const acrossPhone = useWindowDimensions().width - 2 * space.l - GUTTER;
  const [width, measured] = useWidth(wide ? 0 : acrossPhone);
  const geometry = useMemo(() => geometryOf(width, height, points.length), [width, height, points.length]);
  const point = points[picked]!;
  const x = xOf(geometry, picked);
  return (
    <View {...measured} style={{ marginLeft: GUTTER, height: height + 2 * MARGIN + TICK_ROW }}>
      {width > 0 && (
        <View aria-hidden testID="plot" style={[StyleSheet.absoluteFill, styles.untouchable]}>
          <Scale levels={levels} points={points} geometry={geometry} />
          <View style={[styles.cursor, { left: x - 0.5, height, backgroundColor: theme.accent }]} />
          {point.value !== null && (
            <View
              testID="picked-point"
              style={[
                styles.ring,
                { left: x - RING / 2, top: yOf(geometry, point.value) - RING / 2 },
                { borderColor: theme.accent, backgroundColor: theme.paper },
              ]}
            />
          )}
          <Line points={points} geometry={geometry} />
        </View>
      )}
      <Picker
        label={label}
        count={points.length}
        picked={picked}
        spoken={spokenPoint(point)}
        keySteps={KEY_STEPS}
        indexAt={(at) => indexAt(geometry, at)}
        onPick={onPick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  cursor: { position: 'absolute', top: MARGIN, width: 1 },
  ring: { position: 'absolute', width: RING, height: RING, borderRadius: RING / 2, borderWidth: 2 },
});
