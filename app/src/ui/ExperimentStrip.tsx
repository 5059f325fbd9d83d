import type { LocalDate } from '@burnout/core/calendar';
import type { ExperimentDay } from '@burnout/core/experiments';
import { View } from 'react-native';
import { space, themedStyles } from './theme';

/** A mark for each day: tall for "do it", short for "as usual", inked once it has come. Words beside it say the same. */
export function ExperimentStrip({ days, today }: { days: readonly ExperimentDay[]; today: LocalDate }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {days.map(({ localDate, assignment }) => (
        <View key={localDate} style={styles.slot}>
          <View style={[styles.mark, styles[assignment ?? 'none'], localDate <= today && styles.past]} />
          {localDate === today && <View style={styles.today} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { flexDirection: 'row', alignItems: 'flex-end', marginVertical: space.s },
  slot: { flex: 1, alignItems: 'center' },
  mark: { width: '60%', borderRadius: 1, backgroundColor: theme.rule },
  on: { height: 18 },
  off: { height: 7 },
  none: { height: 1 },
  past: { backgroundColor: theme.accent },
  today: {
    position: 'absolute',
    bottom: -7,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: theme.ink,
  },
}));
