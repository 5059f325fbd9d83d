import { BANDS, type Band } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { Box } from './elements';
import { Inline } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

/** One to four bars, so that bands differ in more than colour. */
export function BandMark({ band }: { band: Band }) {
  const theme = useTheme();
  return (
    <Box aria-hidden style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 2 }}>
      {BANDS.map((bar, rank) => (
        <Box
          key={bar}
          style={{
            width: 3,
            height: 5 + rank * 3,
            borderRadius: 1,
            backgroundColor: rank <= BANDS.indexOf(band) ? theme.band[band] : theme.rule,
          }}
        />
      ))}
    </Box>
  );
}

export function BandLabel({ band }: { band: Band }) {
  return (
    <Inline>
      <BandMark band={band} />
      <Text variant="label" style={{ color: useTheme().band[band] }}>
        {BAND_DETAILS[band].name}
      </Text>
    </Inline>
  );
}
