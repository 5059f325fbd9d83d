import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View, type ViewProps } from './elements';
import { Text } from './Text';
import { space, themedStyles, useWide, type Space } from './theme';

export function Stack({ gap = 'm', style, ...rest }: ViewProps & { gap?: Space }) {
  return <View {...rest} style={[gaps[gap], style]} />;
}

/** Side by side. With `wrap`, it runs onto further lines; with `spread`, the ends go to the edges. */
export function Inline({
  gap = 's',
  wrap,
  spread,
  style,
  ...rest
}: ViewProps & { gap?: Space; wrap?: boolean; spread?: boolean }) {
  return (
    <View {...rest} style={[styles.inline, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

/** What a phone has to scroll to is drawn after the first paint, so that the top of the screen shows sooner. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, useWide()) && children;
}

/** Two columns on a wide window, one on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const wide = useWide();
  const column = wide && styles.column;
  return (
    <View style={wide ? styles.columns : gaps.xl}>
      <Stack gap="xl" style={column}>
        {left}
      </Stack>
      <Stack gap="xl" style={column}>
        <BelowTheFold>{right}</BelowTheFold>
      </Stack>
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A few words at the far end of the heading's line. */
  aside?: string;
  /** The children are Rows, which bring their own spacing. */
  rows?: boolean;
  children: ReactNode;
}

/** A small heading over a ruled line. */
export function Section({ title, aside, rows, children }: SectionProps) {
  return (
    <View style={!rows && gaps.m}>
      <Inline spread wrap style={useRules().heading}>
        <Text variant="label" tone="soft" level={2}>
          {title}
        </Text>
        {aside ? (
          <Text variant="small" tone="soft">
            {aside}
          </Text>
        ) : null}
      </Inline>
      {children}
    </View>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: space.xxl },
  column: { flex: 1, minWidth: 0 },
});
const useRules = themedStyles((theme) => ({
  heading: { borderBottomWidth: 1, borderColor: theme.edge, paddingBottom: space.s },
}));
