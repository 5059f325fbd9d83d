import { MARGIN, markAt, SHADE_OPACITY, shadeOver, xOf, yOf, type Geometry } from '@burnout/core/charts';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';
import { View } from '../elements';
import { useTheme } from '../theme';
import { brokenStretches, CARRIED_STROKE, type ChartPoint } from './points';

/** gifted-charts draws its highest value 10 points below the top of a canvas that it lifts by 11. */
const CANVAS_LIFT = 11;
/**
 * gifted-charts mounts two label views for each point of its first line, so that one is empty and ours is the
 * second.
 */
const NO_LINE: never[] = [];

/** The line and its dots. A carried stretch is dashed and has no dots; a gap has nothing. */
export const Line = memo(function Line({
  points,
  geometry,
}: {
  points: readonly ChartPoint[];
  geometry: Geometry;
}) {
  const theme = useTheme();
  const { width, height, inset, step } = geometry;
  // gifted-charts clips a line at its lowest value, so its scale starts below ours. It is given lengths, not
  // scores.
  const data = useMemo(
    () =>
      points.map(({ value }) => ({
        value: MARGIN + (height * (value ?? 0)) / 100,
      })),
    [points, height],
  );
  const segments = brokenStretches(points).map(({ kind, ...ends }) =>
    kind === 'missing' ? { ...ends, color: 'transparent' } : { ...ends, ...CARRIED_STROKE },
  );
  // Each dot is a stroke with round ends and no length. The library's own are a touch target each, and slow to mount.
  const dots = points.map(({ value, carried }, index) =>
    value === null || carried ? '' : `M${xOf(geometry, index)} ${yOf(geometry, value)}h0.01`,
  );
  const marks = points.map(({ marked }, index) =>
    marked ? markAt(xOf(geometry, index), yOf(geometry, 0) + MARGIN - 1, Math.min(9, Math.max(6, step))) : '',
  );
  const shade = points.map(({ shaded }, index) => (shaded ? shadeOver(geometry, index) : ''));
  return (
    <View style={StyleSheet.absoluteFill}>
      <LineChart
        data={NO_LINE}
        data2={data}
        lineSegments2={segments}
        width={width}
        height={height + MARGIN}
        maxValue={height + MARGIN}
        initialSpacing={inset}
        spacing={step}
        endSpacing={0}
        color={theme.ink}
        thickness={step < 6 ? 1.5 : 2}
        hideDataPoints
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={CANVAS_LIFT}
        xAxisThickness={0}
        disableScroll
        animationDuration={0}
      />
      <Svg width={width} height={height + 2 * MARGIN} style={styles.dots}>
        <Path testID="shade" d={shade.join('')} fill={theme.ink} opacity={SHADE_OPACITY} />
        <Path
          testID="dots"
          d={dots.join('')}
          stroke={theme.ink}
          strokeWidth={Math.min(8, Math.max(3, step / 1.75))}
          strokeLinecap="round"
        />
        <Path testID="marks" d={marks.join('')} fill={theme.accent} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ dots: { position: 'absolute' } });
