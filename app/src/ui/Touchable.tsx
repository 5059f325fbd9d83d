import { useState, type ComponentProps } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from './theme';

interface Props extends Omit<ComponentProps<typeof Pressable>, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...rest }: Props) {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        rest.disabled ? styles.disabled : pressed ? styles.pressed : hovered && styles.hovered,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
  hovered: { opacity: 0.92 },
});
