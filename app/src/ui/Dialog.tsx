import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Stack } from './layout';
import { Text } from './Text';
import { RADIUS, space, useTheme } from './theme';

/** True under the app lock. A dialog has a window of its own, which would otherwise stay above it. */
export const IsCovered = createContext(false);

interface Props {
  title: string;
  text?: string;
  /** The button that goes ahead. */
  action?: Parameters<typeof Button>[0];
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question that needs an answer now. It is open while it is rendered. */
export function Dialog({ title, text, action, cancelLabel = 'Cancel', onCancel, children }: Props) {
  const theme = useTheme();
  if (useContext(IsCovered)) return null;
  return (
    <Modal transparent visible onRequestClose={onCancel} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: theme.scrim }]}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={[styles.sheet, { backgroundColor: theme.paper, borderColor: theme.rule }]}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {text ? <Text>{text}</Text> : null}
            {children}
            <Stack gap="s" style={styles.buttons}>
              {action && <Button kind="main" {...action} />}
              <Button label={cancelLabel} onPress={onCancel} />
            </Stack>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.xxl,
  },
  sheet: {
    width: '100%',
    maxWidth: 440,
    gap: space.m,
    padding: space.l,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  buttons: { marginTop: space.s },
});
