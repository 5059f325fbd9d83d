import { BANDS, type Band } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { type TextStyle } from 'react-native';
import { View } from './elements';
import { Inline } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';

/** One to four bars, so that bands differ in more than colour. */
export function BandMark({ band }: { band: Band }) {
  const styles = useStyles();
  const fill = useFills()[band];
  return (
    <View style={styles.mark}>
      {BANDS.map((bar, rank) => (
        <View key={bar} style={[styles.bar, styles[bar], rank <= BANDS.indexOf(band) && fill]} />
      ))}
    </View>
  );
}

export function BandLabel({ band }: { band: Band }) {
  return (
    <Inline>
      <BandMark band={band} />
      <Text variant="label" style={useBandInks()[band]}>
        {BAND_DETAILS[band].name}
      </Text>
    </Inline>
  );
}

const byBand = (style: (band: Band) => TextStyle) =>
  Object.fromEntries(BANDS.map((band) => [band, style(band)]));
export const useBandInks = themedStyles((theme) => byBand((band) => ({ color: theme.band[band] })));
const useFills = themedStyles((theme) => byBand((band) => ({ backgroundColor: theme.band[band] })));
const useStyles = themedStyles((theme) => ({
  mark: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1, backgroundColor: theme.rule },
  low: { height: 5 },
  watch: { height: 8 },
  elevated: { height: 11 },
  high: { height: 14 },
}));
