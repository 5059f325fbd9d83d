import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './Text';
import { RADIUS, space, useTheme } from './theme';

/** What a toast reports is drawn first. */
const BEAT_MS = 200;

export function toast(text: string): void {
  const visibilityTime = Math.max(2500, text.length * 70);
  setTimeout(() => Toast.show({ type: 'line', text1: text, visibilityTime }), BEAT_MS);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Runs a save and says so if it fails. Resolves to whether it worked. */
export async function trySaving(saving: Promise<unknown>): Promise<boolean> {
  try {
    await saving;
    return true;
  } catch {
    toast("That couldn't be saved on this device. Free some space and try again.");
    return false;
  }
}

const config: ToastConfig = { line: ({ text1, isVisible }) => <Line text1={text1} isVisible={isVisible} /> };

/** Rendered once, above everything. Toasts sit clear of the tab bar and take no taps. */
export function Toasts() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Toast
        config={config}
        type="line"
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + 84}
        swipeable={false}
      />
    </View>
  );
}

function Line({ text1, isVisible }: { text1?: string; isVisible: boolean }) {
  const theme = useTheme();
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <Text variant="small" style={[styles.line, { backgroundColor: theme.ink, color: theme.paper }]}>
          {text1}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none', overflow: 'hidden' },
  region: { maxWidth: 480, paddingHorizontal: space.l },
  line: { paddingHorizontal: space.l, paddingVertical: space.m, borderRadius: RADIUS, overflow: 'hidden' },
});
