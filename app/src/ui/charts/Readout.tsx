import { bandOf } from '@burnout/core/scoring';
import { StyleSheet } from 'react-native';
import { BandLabel } from '../BandLabel';
import { View } from '../elements';
import { Inline } from '../layout';
import { Text } from '../Text';
import type { ChartPoint } from './points';

/** The picked point in words. It keeps one height, so that the picture under it holds still during a drag. */
export function Readout({ point: { name, value, reading, note } }: { point: ChartPoint }) {
  return (
    <View aria-hidden>
      <Inline spread style={styles.top}>
        <Text variant="strong">{name}</Text>
        {value !== null && (
          <Text variant="heading" style={styles.figure}>
            {reading ?? value}
          </Text>
        )}
      </Inline>
      <Inline spread>
        <Text variant="small" tone="soft">
          {note ?? '\u00a0'}
        </Text>
        {value !== null && !reading && <BandLabel band={bandOf(value)} />}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({ top: { minHeight: 28 }, figure: { flexShrink: 0 } });
