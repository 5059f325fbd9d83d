import { BANDS } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useBandInks } from '../BandLabel';
import { themedStyles, useTheme } from '../theme';
import { MARGIN, ticksOf, yOf, type Geometry } from './geometry';
import type { ChartPoint } from './points';

/** The room that the scale's words take, to the left of the shaded area and under it. */
export const GUTTER = 58;
export const TICK_ROW = 16;
const CHARACTER_WIDTH = 7;

/** The words on an axis keep their size, since the list form carries the same in text that scales. */
export const axisWord = {
  position: 'absolute',
  fontSize: 11,
  lineHeight: TICK_ROW,
  textAlign: 'center',
} as const;

const EDGES = [...BANDS.map((band) => BAND_DETAILS[band].from), 100];

/** What lies behind the line: the shaded bands with their names and edges, and the dates. */
export const Scale = memo(function Scale({
  points,
  geometry,
}: {
  points: readonly ChartPoint[];
  geometry: Geometry;
}) {
  const theme = useTheme();
  const styles = useStyles();
  const inks = useBandInks();
  const tickWidth = (Math.max(...points.map(({ tick }) => tick.length)) + 1) * CHARACTER_WIDTH;
  const inGutter = (value: number) => [
    styles.word,
    styles.gutter,
    { top: yOf(geometry, value) - TICK_ROW / 2 },
  ];
  return (
    <>
      {BANDS.map((band, rank) => {
        const [top, bottom] = [yOf(geometry, EDGES[rank + 1]!), yOf(geometry, EDGES[rank]!)];
        return (
          <View
            key={band}
            testID={`band-${band}`}
            style={[styles.band, { top, height: bottom - top, backgroundColor: theme.bandWash[band] }]}
          />
        );
      })}
      {BANDS.map((band, rank) => (
        <Text
          key={band}
          allowFontScaling={false}
          style={[inGutter((EDGES[rank]! + EDGES[rank + 1]!) / 2), styles.name, inks[band]]}
        >
          {BAND_DETAILS[band].name}
        </Text>
      ))}
      {EDGES.map((edge) => (
        <Text key={edge} allowFontScaling={false} style={inGutter(edge)}>
          {edge}
        </Text>
      ))}
      {ticksOf(geometry, tickWidth).map(({ index, left }) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.word, { left, top: yOf(geometry, 0) + MARGIN, width: tickWidth }]}
        >
          {points[index]!.tick}
        </Text>
      ))}
    </>
  );
});

const useStyles = themedStyles((theme) => ({
  word: { ...axisWord, color: theme.soft },
  band: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderColor: theme.rule },
  gutter: { left: -GUTTER - 10, width: GUTTER + 4, textAlign: 'right' },
  name: { fontWeight: '600' },
}));
