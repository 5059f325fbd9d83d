import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../data/session';
import { useSyncWords } from '../data/sync-words';
import { Icon, RADIUS, space, SYNC_GLYPHS, Text, Touchable, useTheme, useWide, Wordmark } from '../ui';
import { DESTINATIONS, isDestination, type Destination } from './destinations';
import { goToDestination, navigation } from './navigation';

/** A sidebar beside every screen on a wide window; on a phone, tabs under the destinations. */
export function Frame({ open, children }: { open: string[]; children: ReactNode }) {
  const theme = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const admin = useAccount().data?.role === 'admin';
  const current = open.filter(isDestination).pop();
  const links = DESTINATIONS.filter((destination) => admin || !destination.adminOnly).map((destination) => (
    <DestinationLink
      key={destination.name}
      {...destination}
      wide={wide}
      current={destination.name === current}
    />
  ));

  return (
    <View
      style={[
        styles.fill,
        { flexDirection: wide ? 'row' : 'column', paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {wide && (
        <View
          role="navigation"
          style={[styles.sidebar, { backgroundColor: theme.wash, paddingTop: insets.top + space.xl }]}
        >
          <View style={styles.wordmark}>
            <Wordmark />
          </View>
          {links}
          <View style={styles.fill} />
          <SyncLine always />
        </View>
      )}
      <View style={styles.fill}>{children}</View>
      {!wide && (
        <View
          role="navigation"
          style={[
            { backgroundColor: theme.wash, paddingBottom: insets.bottom },
            !isDestination(open[open.length - 1]) && styles.away,
          ]}
        >
          <SyncLine />
          <View style={[styles.tabs, { borderColor: theme.rule }]}>{links}</View>
        </View>
      )}
    </View>
  );
}

const DestinationLink = memo(function DestinationLink({
  name,
  label,
  shortLabel,
  icon,
  wide,
  current,
}: Destination & { wide: boolean; current: boolean }) {
  const theme = useTheme();
  const tone = current ? 'accent' : 'soft';
  return (
    <Touchable
      aria-label={label}
      {...{ 'aria-current': current ? 'page' : undefined }}
      onPress={() => goToDestination(name)}
      style={
        wide
          ? [styles.line, current && { backgroundColor: theme.paper }]
          : [styles.tab, { borderColor: current ? theme.accent : 'transparent' }]
      }
    >
      <Icon glyph={icon} tone={tone} size={22} />
      <Text
        tone={tone}
        numberOfLines={wide ? undefined : 1}
        maxFontSizeMultiplier={wide ? undefined : 1.2}
        style={[!wide && styles.tabLabel, current && styles.current]}
      >
        {wide ? label : (shortLabel ?? label)}
      </Text>
    </Touchable>
  );
});

function SyncLine({ always }: { always?: boolean }) {
  const { level, sentence } = useSyncWords();
  if (!always && (level === 'saved' || level === 'working')) return null;
  const tone = level === 'problem' ? 'error' : 'soft';
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.line, !always && styles.strip]}
    >
      <Icon glyph={SYNC_GLYPHS[level]} tone={tone} size={18} />
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1.4}>
        {sentence}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sidebar: { width: 272, padding: space.m, gap: space.xs },
  wordmark: { paddingHorizontal: space.m, paddingBottom: space.l },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  away: { display: 'none' },
  strip: { justifyContent: 'center' },
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.s,
    paddingBottom: 6,
    borderTopWidth: 2,
    marginTop: -1,
  },
  tabLabel: { fontSize: 11, lineHeight: 16 },
  current: { fontWeight: '600' },
});
