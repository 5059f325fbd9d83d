import { useAppLock, useHasScreenLock } from '../../data/phone/app-lock';
import { deviceLock } from '../../platform/app-lock';
import { Note, Screen, SwitchRow, Text, toast, trySaving } from '../../ui';

export function AppLock() {
  const lock = useAppLock();
  const hasScreenLock = useHasScreenLock();

  const change = async (on: boolean) => {
    // Unlocking once before the lock is on proves that the person will be able to get back in.
    if (on && !(await deviceLock?.authenticate('Turn on app lock'))) return toast('App lock is still off');
    await trySaving(lock.set(on));
  };
  return (
    <Screen title="App lock">
      <Text>
        Ask for your face, fingerprint or passcode whenever the app opens, and hide it in the task switcher.
        This applies to this phone only.
      </Text>
      {hasScreenLock === false && (
        <Note
          text={
            deviceLock
              ? 'Set up a fingerprint, face or passcode in your phone’s settings first.'
              : 'App lock is part of the phone app. On a shared computer, sign out instead.'
          }
        />
      )}
      <SwitchRow
        title="Lock the app"
        checked={!!lock.value}
        disabled={!lock.value && !hasScreenLock}
        onChange={change}
      />
    </Screen>
  );
}
