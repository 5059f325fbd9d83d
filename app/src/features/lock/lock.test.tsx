import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  entriesFrom,
  eventually,
  keychain,
  leaveApp,
  notificationCentre,
  openScreen,
  press,
  pressAndroidBack,
  relaunch,
  renderApp,
  returnToApp,
  seeHeading,
  seeText,
  setClock,
  storage,
  system,
  type,
  whileAway,
} from '../../testing';

const LOCKED = 'Your journal is locked';

async function withLock(options = {}) {
  await renderApp(options);
  await press('Settings');
  await press(/^App lock/);
  await press('Lock the app', 'switch');
  await eventually(() => expect(system.hiddenInTaskSwitcher).toBe(true));
  await press('Back');
  await press('Today');
}

test('the lock is off until the person passes once, and the task switcher follows it', async () => {
  // Android 10 has fewer kinds of prompt than those before and after it.
  system.apiLevel = 29;
  await renderApp();
  await openScreen('AppLock');
  keychain.passes = false;
  await press('Lock the app', 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(system.hiddenInTaskSwitcher).toBe(false);

  keychain.passes = true;
  await press('Lock the app', 'switch');
  await eventually(() => expect(system.hiddenInTaskSwitcher).toBe(true));
  await press('Lock the app', 'switch');
  await eventually(() => expect(system.hiddenInTaskSwitcher).toBe(false));
});

test('leaving locks the app, a cancelled prompt is not repeated, and unlocking returns to what was typed', async () => {
  await withLock();
  await openScreen('CheckIn', { localDate: '2026-03-04', kind: 'morning' });
  await type('Goal', 'Leave by six');
  Object.assign(keychain, { passes: false, prompts: 0 });
  await leaveApp();
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Goal')).toBeNull();

  await returnToApp();
  await whileAway();
  expect(keychain.prompts).toBe(1);
  if (Platform.OS === 'android') {
    await pressAndroidBack();
    expect(system.exits).toBe(1);
  }

  keychain.passes = true;
  await press('Unlock');
  expect(await screen.findByLabelText('Goal')).toHaveDisplayValue('Leave by six');
});

test('support is one tap from the lock screen, and the journal stays locked behind it', async () => {
  await withLock({ settings: { country: 'IE' } });
  await relaunch(() => (keychain.passes = false));
  await press('Find support');
  await seeText('Call 116 123');
  if (Platform.OS === 'android') await pressAndroidBack();
  else await press('Back');
  await seeText(LOCKED);
  expect(system.exits).toBe(0);
});

test('the lock asks even if the phone itself has only just been unlocked', async () => {
  await withLock();
  Object.assign(keychain, { justUnlocked: true, passes: false, prompts: 0 });
  await whileAway();
  await eventually(() => expect(keychain.prompts).toBe(1));
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('a dialog does not stay above the lock', async () => {
  await withLock({ rows: entriesFrom({ '2026-03-03': { health: { steps: 900 } } }) });
  await openScreen('Health');
  await press('Remove my health data');
  await leaveApp();
  expect(screen.queryByText('Remove your health data?', { includeHiddenElements: true })).toBeNull();
  await returnToApp();
  await seeText('Remove your health data?');
});

test('a cold start draws no screen until it is unlocked, and then follows the reminder that was tapped', async () => {
  notificationCentre.permission = 'granted';
  await withLock({ settings: { eveningReminder: '21:00' } });
  await eventually(() => expect(notificationCentre.pending.size).toBe(48));
  keychain.passes = false;
  await relaunch(() => {
    setClock('2026-03-04T21:05Z');
    notificationCentre.tap(notificationCentre.ring()[0], { startsApp: true });
  });
  await seeText(LOCKED);
  expect(screen.queryAllByRole('heading', { includeHiddenElements: true })).toEqual([]);
  expect(system.hiddenInTaskSwitcher).toBe(true);

  keychain.passes = true;
  await press('Unlock');
  await seeHeading('Evening check-in');
});

test('a phone whose screen lock has been removed still opens the journal', async () => {
  await withLock();
  await relaunch(() => (keychain.hasPasscode = false));
  await seeHeading('Today');
});

test('a phone with no screen lock is told to set one up', async () => {
  keychain.hasPasscode = false;
  await renderApp();
  await openScreen('AppLock');
  await seeText(/Set up a fingerprint/);
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('a lock setting that cannot be read is an error, and never an open journal', async () => {
  await withLock();
  keychain.passes = false;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await relaunch(() => (storage.unreadable = 'value/app-lock'));
  await seeHeading('Something went wrong');
  logged.mockRestore();
  storage.unreadable = null;
  await press('Try again');
  await seeText(LOCKED);
});
