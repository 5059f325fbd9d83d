import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index loads every kind of chart, and throws unless a native gradient module is installed.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { useTheme } from '../theme';
import { MARGIN, type Geometry } from './geometry';
import { brokenStretches, CARRIED_STROKE, type ChartPoint } from './points';

/** gifted-charts draws its highest value 10 points below the top of a canvas that it lifts by 11. */
const CANVAS_LIFT = 11;
const noLabel = () => null;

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
  // It clips dots that sit on its lowest value, so its scale starts below ours. It is given lengths, not scores.
  const data = useMemo(
    () =>
      points.map(({ value, carried }) => ({
        value: MARGIN + (height * (value ?? 0)) / 100,
        hideDataPoint: value === null || carried,
        labelComponent: noLabel,
      })),
    [points, height],
  );
  const segments = brokenStretches(points).map(({ kind, ...ends }) =>
    kind === 'missing' ? { ...ends, color: 'transparent' } : { ...ends, ...CARRIED_STROKE },
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <LineChart
        data={data}
        lineSegments={segments}
        width={width}
        height={height + MARGIN}
        maxValue={height + MARGIN}
        initialSpacing={inset}
        spacing={step}
        endSpacing={0}
        color={theme.ink}
        thickness={step < 6 ? 1.5 : 2}
        dataPointsColor={theme.ink}
        dataPointsRadius={Math.min(4, Math.max(1.5, step / 3.5))}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={CANVAS_LIFT}
        xAxisThickness={0}
        disableScroll
        animationDuration={0}
      />
    </View>
  );
});
