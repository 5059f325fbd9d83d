import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { useAppLock } from '../../data/phone/app-lock';
import { deviceLock, type DeviceLock } from '../../platform/lock';
import { IsCovered, Loading } from '../../ui';
import { LockScreen } from './LockScreen';

export function LockGate({ children }: { children: ReactNode }) {
  const { loaded, value } = useAppLock();
  if (!deviceLock) return children;
  return loaded ? (
    <Gate device={deviceLock} on={!!value}>
      {children}
    </Gate>
  ) : (
    <Loading />
  );
}

function Gate({ device, on, children }: { device: DeviceLock; on: boolean; children: ReactNode }) {
  const [state, setState] = useState<'neverOpened' | 'locked' | 'open'>(on ? 'neverOpened' : 'open');

  useEffect(() => {
    device.hideInTaskSwitcher(on);
    if (!on) return;
    // Locking on the way out means that nothing shows for a moment on the way back.
    const changes = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') return;
      Keyboard.dismiss();
      setState((current) => (current === 'open' ? 'locked' : current));
    });
    return () => {
      changes.remove();
      device.hideInTaskSwitcher(false);
    };
  }, [device, on]);

  const covered = state !== 'open';
  return (
    <View style={styles.fill}>
      {/* Screens stay mounted under the lock, so that a half-made entry or an import is still there afterwards. */}
      <View aria-hidden={covered} style={[styles.fill, covered && styles.hidden]}>
        <IsCovered value={covered}>{state !== 'neverOpened' && children}</IsCovered>
      </View>
      {covered && <LockScreen device={device} onPass={() => setState('open')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
