import type { ComponentProps } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from './elements';
import { TOUCH_TARGET } from './theme';
import { useSingleTap } from './use-single-tap';

interface Props extends Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> {
  onPress: () => void;
  /** It is meant to be tapped several times running. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, it shows the press, and a double tap is one press. */
export function Touchable({ style, role = 'button', onPress, repeats, ...props }: Props) {
  const rest = { ...props, ...useSingleTap(onPress, repeats) };
  const still = [styles.target, style, rest.disabled && styles.disabled];
  // In a browser the page's style sheet shows hover and press, with no render.
  if (Platform.OS === 'web') return <Pressable role={role} {...rest} style={still} />;
  return <Pressable role={role} {...rest} style={({ pressed }) => [still, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
});
