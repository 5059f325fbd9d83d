import Check from 'lucide-react-native/icons/check';
import { View } from './elements';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { RADIUS, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** A quieter second line. */
  detail?: string;
  onPress: () => void;
  icon?: Glyph;
  /** Given, the chip is a checkbox. */
  checked?: boolean;
  /** It is one choice of a radio group instead. */
  radio?: boolean;
  spoken?: string;
}

export function Chip({ label, detail, onPress, icon, checked, radio, spoken }: Props) {
  const styles = useStyles();
  const glyph = checked ? Check : icon;
  return (
    <Touchable
      onPress={onPress}
      role={checked === undefined ? 'button' : radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      aria-label={spoken}
      style={[styles.chip, checked && styles.checked]}
    >
      {glyph && <Icon glyph={glyph} size={16} tone={checked ? 'accent' : 'soft'} />}
      {detail ? (
        <View style={styles.lines}>
          <Text variant="small">{label}</Text>
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        </View>
      ) : (
        <Text variant="small">{label}</Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.edge,
  },
  lines: { flexShrink: 1 },
  checked: { borderColor: theme.accent, backgroundColor: theme.accentWash },
}));
