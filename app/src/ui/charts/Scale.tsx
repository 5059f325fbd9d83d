import { BAND_EDGES, MARGIN, ticksOf, yOf, type Geometry } from '@burnout/core/charts';
import { BANDS } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { Fragment, memo } from 'react';
import { useBandInks } from '../BandLabel';
import { Text, View } from '../elements';
import { themedStyles, useTheme } from '../theme';
import type { ChartPoint, Levels } from './points';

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

interface Props {
  points: readonly ChartPoint[];
  geometry: Geometry;
  levels?: Levels;
}

/** What lies behind the line: the shaded bands or plain levels, with their names, and the dates. */
export const Scale = memo(function Scale({ points, geometry, levels }: Props) {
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
      {(levels ? [] : BANDS).map((band, rank) => {
        const [from, to] = [BAND_EDGES[rank]!, BAND_EDGES[rank + 1]!];
        const top = yOf(geometry, to);
        return (
          <Fragment key={band}>
            <View
              testID={`band-${band}`}
              style={[
                styles.band,
                { top, height: yOf(geometry, from) - top, backgroundColor: theme.bandWash[band] },
              ]}
            />
            <Text allowFontScaling={false} style={[inGutter((from + to) / 2), styles.name, inks[band]]}>
              {BAND_DETAILS[band].name}
            </Text>
          </Fragment>
        );
      })}
      {levels?.map(({ at }) => (
        <View key={at} style={[styles.band, { top: yOf(geometry, at) }]} />
      ))}
      {(levels ?? BAND_EDGES.map((at) => ({ at, name: at }))).map(({ at, name }) => (
        <Text key={at} allowFontScaling={false} style={inGutter(at)}>
          {name}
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
