import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, space, useTheme } from './theme';

export interface ToastProps {
  message: { text: string; ms: number };
  bottom: number;
}

export function ToastLine({ text }: { text?: string }) {
  const theme = useTheme();
  return (
    <View style={styles.measure}>
      <Text variant="small" style={[styles.line, { backgroundColor: theme.ink, color: theme.paper }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  measure: { maxWidth: 480, paddingHorizontal: space.l },
  line: { paddingHorizontal: space.l, paddingVertical: space.m, borderRadius: RADIUS, overflow: 'hidden' },
});
