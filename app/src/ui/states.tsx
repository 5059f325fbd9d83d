import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { View } from './elements';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { RADIUS, space, themedStyles, useTheme } from './theme';

interface NoteProps {
  text: string;
  title?: string;
  icon?: Glyph;
  /** Something went wrong: it is announced, and says what to do next. */
  problem?: boolean;
  /** Its buttons. */
  children?: ReactNode;
}

export function Note({ text, title, icon, problem, children }: NoteProps) {
  return (
    <View style={[styles.note, { backgroundColor: useTheme().wash }]}>
      <Icon glyph={icon ?? (problem ? CircleAlert : Info)} tone={problem ? 'error' : 'soft'} />
      <Stack gap="xs" style={styles.grow}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="small" role={problem ? 'alert' : undefined}>
          {text}
        </Text>
        {children}
      </Stack>
    </View>
  );
}

/** A form's error that belongs to no one field. */
export function Problem({ text }: { text: string | null | undefined }) {
  return text ? <Note problem text={text} /> : null;
}

/** Nothing to show yet, or nothing could be fetched: says why, with the next step as its children. */
export function Empty({
  icon,
  title,
  text,
  children,
}: {
  icon: Glyph;
  title: string;
  text: string;
  children?: ReactNode;
}) {
  return (
    <Stack style={styles.centred}>
      <View style={[styles.ring, { borderColor: useTheme().rule }]}>
        <Icon glyph={icon} tone="accent" size={28} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      <Text tone="soft" center style={styles.measure}>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

export function Loading({ text = 'Loading…' }: { text?: string }) {
  return (
    <Stack role="status" style={[styles.centred, styles.fill]}>
      <ActivityIndicator aria-hidden color={useTheme().accent} />
      <Text variant="small" tone="soft" center>
        {text}
      </Text>
    </Stack>
  );
}

/** A bar filled to `share`, from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }) {
  const theme = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.rule }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

interface BadgeProps {
  text: string;
  /** It has an edge. */
  strong?: boolean;
  /** Whether it tells of less strain or of more. */
  tone?: 'plain' | 'helpful' | 'harmful';
}

/** A short label in a box, such as "Offline" or "Matters +10". */
export function Badge({ text, strong, tone = 'plain' }: BadgeProps) {
  const washes = useWashes();
  return (
    <View style={[styles.badge, washes[tone], !strong && styles.unedged]}>
      <Text variant="label" tone={strong || tone !== 'plain' ? 'ink' : 'soft'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.m, padding: 16, borderRadius: RADIUS },
  grow: { flex: 1 },
  fill: { flexGrow: 1, justifyContent: 'center' },
  centred: { alignItems: 'center', paddingVertical: space.xl },
  ring: {
    width: 64,
    height: 64,
    borderRadius: 32,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  measure: { maxWidth: 420, marginBottom: space.s },
  bar: { height: 4, borderRadius: 2 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 4,
  },
  unedged: { borderColor: 'transparent' },
});
const useWashes = themedStyles((theme) => ({
  plain: { backgroundColor: theme.wash, borderColor: theme.edge },
  helpful: { backgroundColor: theme.bandWash.low, borderColor: theme.band.low },
  harmful: { backgroundColor: theme.bandWash.elevated, borderColor: theme.band.elevated },
}));
