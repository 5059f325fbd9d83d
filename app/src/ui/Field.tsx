import { characterCount } from '@burnout/core/journal';
import { useId, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { View } from './elements';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { RADIUS, space, textWidth, TOUCH_TARGET, typeScale, useTheme } from './theme';

export interface FieldProps extends Omit<ComponentProps<typeof TextInput>, 'style' | 'maxLength'> {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  /** In characters. Text past it is kept and flagged, never cut: the form checks it with `overLimit`. */
  limit?: number;
  /** A button beside the input. */
  control?: ReactNode;
  /** An icon button inside the input, at its end. */
  inside?: ReactNode;
  /** For a few characters, such as a time: the input sits beside its label. */
  short?: boolean;
}

const MAX_TYPED = 50_000;

export function overLimit(text: string, limit: number): boolean {
  return characterCount(text.trim()) > limit;
}

export function Field({ label, hint, error, limit, control, inside, short, ...input }: FieldProps) {
  const theme = useTheme();
  const noteId = useId();
  const count = characterCount(input.value.trim());
  const problem =
    error ??
    (limit && count > limit ? `This holds ${limit} characters. Shorten it by ${count - limit}.` : null);
  const note = problem ?? hint;
  return (
    <Stack gap="xs" style={short && styles.sideBySide}>
      <Inline spread>
        <Text variant={short ? 'body' : 'strong'} aria-hidden>
          {label}
        </Text>
        {limit && count >= limit * 0.8 ? (
          <Text variant="small" tone="soft">{`${count} of ${limit}`}</Text>
        ) : null}
      </Inline>
      <Inline style={short && styles.short}>
        <View style={styles.grow}>
          <TextInput
            aria-label={label}
            {...{ 'aria-invalid': !!problem, 'aria-describedby': note ? noteId : undefined }}
            placeholderTextColor={theme.soft}
            // Far past the limit, so that a stray paste cannot swell the saved draft without bound.
            maxLength={MAX_TYPED + 2 * (limit ?? 0)}
            {...input}
            style={[
              typeScale.body,
              styles.input,
              input.multiline && styles.multiline,
              !!inside && styles.beforeInside,
              {
                color: theme.ink,
                backgroundColor: theme.field,
                borderColor: problem ? theme.error : theme.edge,
              },
            ]}
          />
          {inside && <View style={styles.inside}>{inside}</View>}
        </View>
        {control}
      </Inline>
      {note ? (
        <Text
          key={problem ? 'problem' : 'hint'}
          id={noteId}
          style={short && styles.below}
          variant="small"
          tone={problem ? 'error' : 'soft'}
          role={problem ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  short: { width: textWidth(104) },
  below: { width: '100%' },
  input: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  beforeInside: { paddingEnd: TOUCH_TARGET + space.xs },
  inside: { position: 'absolute', top: 0, bottom: 0, end: 2, justifyContent: 'center' },
  multiline: { minHeight: textWidth(120), textAlignVertical: 'top' },
});
