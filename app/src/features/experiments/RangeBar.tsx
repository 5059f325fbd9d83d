import { signed } from '@burnout/core/journal';
import { View } from 'react-native';
import { Inline, space, Text, themedStyles } from '../../ui';

const SHORTEST_REACH = 15;
const DOT = 14;

/** The effect as a dot inside its range, against a line at no change. */
export function RangeBar({ effect, low, high }: { effect: number; low: number; high: number }) {
  const styles = useStyles();
  const reach = 1.15 * Math.max(SHORTEST_REACH, -low, high);
  const at = (points: number) => 50 + (50 * points) / reach;
  return (
    <View
      role="img"
      aria-label={`Next-day strain ${signed(effect)}, likely between ${signed(low)} and ${signed(high)}`}
    >
      <Text variant="small" tone="soft" center>
        No change
      </Text>
      <View style={styles.plot}>
        <View style={[styles.range, { left: `${at(low)}%`, width: `${at(high) - at(low)}%` }]} />
        <View style={styles.zero} />
        <View style={[styles.dot, { left: `${at(effect)}%` }]} />
      </View>
      <Inline spread>
        <Text variant="small" tone="soft">
          Easier
        </Text>
        <Text variant="small" tone="soft">
          Harder
        </Text>
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  plot: {
    height: 56,
    justifyContent: 'center',
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: theme.edge,
  },
  zero: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 1, backgroundColor: theme.edge },
  range: {
    position: 'absolute',
    height: 24,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: theme.accent,
    backgroundColor: theme.accentWash,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: DOT / 2,
    backgroundColor: theme.accent,
  },
}));
