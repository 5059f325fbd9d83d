import type { ComponentProps } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from './theme';

interface Props extends Omit<ComponentProps<typeof Pressable>, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const MARK = { dataSet: { touchable: true } };

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...rest }: Props) {
  const still = [styles.target, style, rest.disabled && styles.disabled];
  // In a browser the page's style sheet shows hover and press, with no render.
  if (Platform.OS === 'web') return <Pressable role={role} {...MARK} {...rest} style={still} />;
  return <Pressable role={role} {...rest} style={({ pressed }) => [still, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
});
