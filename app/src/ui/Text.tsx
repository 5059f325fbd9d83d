import { memo, type ComponentProps } from 'react';
import { Text as NativeText } from './elements';
import { cappedSize, themedStyles, typeScale } from './theme';

export type Tone = 'ink' | 'soft' | 'accent' | 'onAccent' | 'error';

interface Props extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  center?: boolean;
  /** Makes it a heading of this level to a screen reader. */
  level?: 1 | 2 | 3;
}

/** Any larger, and one long word of a title would not fit a small phone. */
const LARGEST_TITLE = 1.4;

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  center,
  level,
  style,
  maxFontSizeMultiplier = variant === 'title' ? LARGEST_TITLE : undefined,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typeScale[variant],
        maxFontSizeMultiplier ? cappedSize(variant, maxFontSizeMultiplier) : null,
        styles.text,
        styles[tone],
        center && styles.center,
        style,
      ]}
    />
  );
});

const useStyles = themedStyles((theme) => ({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  ink: { color: theme.ink },
  soft: { color: theme.soft },
  accent: { color: theme.accent },
  onAccent: { color: theme.onAccent },
  error: { color: theme.error },
}));
