import { BANDS } from '@burnout/core/journal';
import { BAND_DETAILS, bandOf } from '@burnout/core/scoring';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text, View } from './elements';
import { Circle, Path, Svg } from './svg';
import { serif, useTheme } from './theme';

const WIDTH = 240;
const HEIGHT = 164;
const CENTRE = { x: WIDTH / 2, y: 116 };
const RADIUS = 104;
const SWEEP = (220 * Math.PI) / 180;

function pointAt(value: number, radius: number) {
  const angle = (value / 100 - 0.5) * SWEEP;
  return { x: CENTRE.x + radius * Math.sin(angle), y: CENTRE.y - radius * Math.cos(angle) };
}

function arc(from: number, to: number): string {
  const [start, end] = [pointAt(from, RADIUS), pointAt(to, RADIUS)];
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

const TICKS = Array.from({ length: 21 }, (_, index) => {
  const [outer, inner] = [
    pointAt(index * 5, RADIUS - 12),
    pointAt(index * 5, RADIUS - (index % 2 ? 16 : 20)),
  ];
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
}).join('');

/** The score on its scale of four bands. Without a value, the scale alone. An old value has no colour. */
export const Dial = memo(function Dial({ value, old }: { value: number | null; old?: boolean }) {
  const theme = useTheme();
  const marker = value === null ? null : { ...pointAt(value, RADIUS), band: bandOf(value) };
  const name = old ? 'Old score' : 'Burnout score';
  const current = old ? null : marker;
  const label = marker
    ? `${name} ${value} out of 100, ${BAND_DETAILS[marker.band].name} band`
    : 'No score yet';
  return (
    <View accessible role="img" aria-label={label} style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={TICKS} stroke={theme.rule} strokeWidth={1.25} />
        {BANDS.map((band) => (
          <Path
            key={band}
            d={arc(BAND_DETAILS[band].from + 0.5, BAND_DETAILS[band].to + (band === 'high' ? -0.5 : 0.5))}
            fill="none"
            stroke={current ? theme.band[band] : theme.rule}
            strokeWidth={band === current?.band ? 7 : 2.5}
          />
        ))}
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={9}
            fill={theme.paper}
            stroke={old ? theme.edge : theme.ink}
            strokeWidth={3}
          />
        )}
      </Svg>
      <View style={styles.centre}>
        <Text allowFontScaling={false} style={[styles.figure, { color: current ? theme.ink : theme.edge }]}>
          {value ?? '–'}
        </Text>
        <Text allowFontScaling={false} style={[styles.scale, { color: theme.soft }]}>
          {name}
        </Text>
      </View>
      {[0, 100].map((end) => (
        <Text
          key={end}
          allowFontScaling={false}
          style={[
            styles.scale,
            styles.end,
            { left: pointAt(end, RADIUS).x + (end ? -40 : 8), color: theme.soft },
          ]}
        >
          {end}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  centre: { position: 'absolute', left: 0, right: 0, top: 62, alignItems: 'center' },
  figure: { ...serif, fontSize: 64, lineHeight: 72 },
  scale: { fontSize: 13 },
  end: { position: 'absolute', bottom: 0, width: 32, textAlign: 'center' },
});
