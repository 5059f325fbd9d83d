import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';
import { RADIUS, space, themedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** One `main` a screen. `quiet` is a text link; `final` is for what cannot be undone. */
  kind?: 'main' | 'plain' | 'quiet' | 'final';
  icon?: Glyph;
  /** Working: it keeps its focus and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for a screen reader. It should contain the label. */
  spoken?: string;
}

const TONES = { main: 'onAccent', plain: 'accent', quiet: 'accent', final: 'error' } as const;

export function Button({ label, onPress, kind = 'plain', icon, busy, disabled, spoken }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const tone = TONES[kind];
  return (
    <Touchable
      onPress={() => busy || onPress()}
      disabled={disabled}
      aria-busy={busy}
      aria-label={spoken}
      style={[styles.button, kind !== 'quiet' && styles.boxed, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <Text
        variant="strong"
        tone={tone}
        center={kind !== 'quiet'}
        style={kind === 'quiet' && !icon && styles.link}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph;
  tone?: Tone;
  /** It is meant to be tapped several times running. */
  repeats?: boolean;
}

export function IconButton({ label, icon, tone = 'accent', ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...rest} style={useStyles().button}>
      <Icon glyph={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: RADIUS,
    maxWidth: '100%',
  },
  boxed: { borderWidth: 1, paddingHorizontal: space.l, paddingVertical: space.s },
  main: { borderColor: theme.accent, backgroundColor: theme.accent, minHeight: 52 },
  plain: { borderColor: theme.accent },
  final: { borderColor: theme.error },
  quiet: { alignSelf: 'flex-start', justifyContent: 'flex-start' },
  link: { textDecorationLine: 'underline' },
}));
