import { bandOf } from '@burnout/core/scoring';
import { StyleSheet, View } from 'react-native';
import { BandLabel } from '../BandLabel';
import { Inline } from '../layout';
import { Text } from '../Text';
import type { ChartPoint } from './points';

/** The picked point in words. It keeps one height, so that the picture under it holds still during a drag. */
export function Readout({ point: { name, value, note } }: { point: ChartPoint }) {
  return (
    <Inline aria-hidden gap="m" style={styles.readout}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="soft">
          {note ?? '\u00a0'}
        </Text>
      </View>
      {value !== null && (
        <View style={styles.figure}>
          <Text variant="heading">{value}</Text>
          <BandLabel band={bandOf(value)} />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: 48 },
  words: { flex: 1, minWidth: 0 },
  figure: { alignItems: 'flex-end' },
});
