import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { space, useTheme, useWide, type Space } from './theme';

export function Stack({ gap = 'm', style, ...rest }: ViewProps & { gap?: Space }) {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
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
    <View
      {...rest}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space[gap] },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

/** Two columns on a wide window, one on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const wide = useWide();
  const column = wide && { flex: 1, minWidth: 0 };
  return (
    <View style={wide ? { flexDirection: 'row', gap: space.xxl } : { gap: space.xl }}>
      <Stack gap="xl" style={column}>
        {left}
      </Stack>
      <Stack gap="xl" style={column}>
        {right}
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
  const theme = useTheme();
  return (
    <View style={!rows && { gap: space.m }}>
      <Inline spread wrap style={{ borderBottomWidth: 1, borderColor: theme.edge, paddingBottom: space.s }}>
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
