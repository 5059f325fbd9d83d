import { StyleSheet } from 'react-native';
import { View } from './elements';
import { Text } from './Text';
import { RADIUS, space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

/** One choice among a few short ones. */
export function Segmented<T>({ label, options, value, onChange }: Props<T>) {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: theme.edge }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              chosen && { backgroundColor: theme.accentWash, borderColor: theme.accent },
            ]}
          >
            <Text variant="small" tone={chosen ? 'ink' : 'soft'} center style={chosen && styles.chosen}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: RADIUS },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: -1,
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS,
  },
  chosen: { fontWeight: '600' },
});
