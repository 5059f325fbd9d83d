import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, BackHandler, ScrollView, StyleSheet } from 'react-native';
import type { DeviceLock } from '../../platform/lock';
import { Button, Empty, space, useAndroidBack, useTheme } from '../../ui';

export function LockScreen({ device, onPass }: { device: DeviceLock; onPass: () => void }) {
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
  useAndroidBack(true, BackHandler.exitApp);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().paper }]}
      contentContainerStyle={styles.centred}
    >
      <Empty
        icon={LockKeyhole}
        title="Your journal is locked"
        text="Use your face, fingerprint or passcode to open it."
      >
        <Button kind="main" label="Unlock" onPress={unlock} />
      </Empty>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center', padding: space.l } });
