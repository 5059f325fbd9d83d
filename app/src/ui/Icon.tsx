import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from './Text';
import { useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  glyph: Drawing,
  tone = 'ink',
  size = 20,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}) {
  return <Drawing aria-hidden color={useTheme()[tone]} size={size} strokeWidth={1.75} style={styles.whole} />;
});

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
