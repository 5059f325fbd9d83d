import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { useAppLock } from '../../data/phone/app-lock';
import { deviceLock, type DeviceLock } from '../../platform/app-lock';
import { IsCovered, Loading } from '../../ui';
import { LockScreen } from './LockScreen';

type Props = Pick<ComponentProps<typeof LockScreen>, 'Support'> & { children: ReactNode };

export function LockGate({ Support, children }: Props) {
  const { loaded, value } = useAppLock();
  if (!deviceLock) return children;
  return loaded ? (
    <Gate device={deviceLock} on={!!value} Support={Support}>
      {children}
    </Gate>
  ) : (
    <Loading />
  );
}

function Gate({ device, on, Support, children }: Props & { device: DeviceLock; on: boolean }) {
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
      {covered && <LockScreen device={device} Support={Support} onPass={() => setState('open')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
