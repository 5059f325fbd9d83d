import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, useRef, useState, type ComponentType } from 'react';
import { AppState, BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import type { DeviceLock } from '../../platform/app-lock';
import { Button, Empty, Inline, space, useAndroidBack, useTheme } from '../../ui';

interface Props {
  device: DeviceLock;
  /** The one page that opens without unlocking. It shows nothing from the journal. */
  Support: ComponentType<{ onBack: () => void }>;
  onPass: () => void;
}

export function LockScreen({ device, Support, onPass }: Props) {
  const theme = useTheme();
  const [supporting, setSupporting] = useState(false);
  const asking = useRef(false);
  const unlock = async () => {
    if (asking.current) return;
    asking.current = true;
    // Removing a phone's screen lock takes its passcode, and must not shut the person out of their journal.
    const canAsk = await device.isAvailable().catch(() => true);
    const passed = !canAsk || (await device.authenticate('Unlock Burnout Tracker'));
    asking.current = false;
    if (passed) onPass();
  };

  // It asks by itself once only: the system's prompt also takes the app out of the foreground and back.
  const askUnprompted = useEffectEvent(unlock);
  useEffect(() => {
    if (AppState.currentState === 'active') return void askUnprompted();
    const changes = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      changes.remove();
      void askUnprompted();
    });
    return () => changes.remove();
  }, []);

  // Back would otherwise move through the screens underneath.
  const leaveSupport = () => setSupporting(false);
  useAndroidBack(true, supporting ? leaveSupport : BackHandler.exitApp);

  if (supporting) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Support onBack={leaveSupport} />
      </View>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.paper }]}
      contentContainerStyle={styles.centred}
    >
      <Empty
        icon={LockKeyhole}
        title="Your journal is locked"
        text="Use your face, fingerprint or passcode to open it."
      >
        <Button kind="main" label="Unlock" onPress={unlock} />
        <Inline>
          <Button kind="quiet" label="Find support" onPress={() => setSupporting(true)} />
        </Inline>
      </Empty>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center', padding: space.l } });
