import { Platform } from 'react-native';
import {
  eventually,
  healthData,
  notificationCentre,
  pickTime,
  press,
  pressAndroidBack,
  relaunch,
  renderApp,
  seeHeading,
  seeText,
  system,
} from '../../testing';

const back = () => (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));

test('a new account sets reminders and links health in three steps, once', async () => {
  healthData.sleep = [{ start: '2026-03-03T23:00Z', end: '2026-03-04T06:00Z' }];
  const account = await renderApp({ onboarded: false });
  await seeText('Step 1 of 3');
  await pickTime(/Morning time/, '07:15');
  await press(/Evening reminder/, 'switch');
  await press('Save reminders');
  await press(/^Link /);
  await seeText('Step 3 of 3');
  await press('Skip');
  await seeHeading('Today');

  const saved = {
    onboarded: true,
    healthLinked: true,
    morningReminder: '07:15',
    eveningReminder: null,
    timezone: 'UTC',
  };
  await eventually(async () => expect(await account.api.rows('settings')).toMatchObject([saved]));
  expect(notificationCentre.times()['2026-03-05/morning']).toBe('2026-03-05T07:15:00.000Z');
  await relaunch();
  await seeHeading('Today');
});

test('skipping asks the system for nothing, and Back returns a step at a time', async () => {
  await renderApp({ onboarded: false });
  await press('Skip');
  await seeText('Step 2 of 3');
  await press('Skip');
  await seeText('Step 3 of 3');
  await back();
  await seeText('Step 2 of 3');
  await back();
  await seeText('Step 1 of 3');
  expect([notificationCentre.permission, healthData.allowed, system.exits]).toEqual(['unasked', [], 0]);
  if (Platform.OS === 'android') {
    await back();
    expect(system.exits).toBe(1);
  }
});

test('a night worker moves the day start from the first step, and is offered times that suit it', async () => {
  const account = await renderApp({ onboarded: false });
  await pickTime(/Morning time/, '07:15');
  await press('I work shifts or nights');
  await press(/^Nights/, 'checkbox');
  await seeText('15:00 to 02:59');
  await press('Back');
  await press('Save reminders');
  await eventually(async () =>
    expect(await account.api.rows('settings')).toMatchObject([
      { dayStart: '15:00', morningReminder: '19:00', eveningReminder: '08:00' },
    ]),
  );
});

test('refusing notifications is explained, and onboarding goes on', async () => {
  notificationCentre.answer = 'denied';
  await renderApp({ onboarded: false });
  await press('Save reminders');
  await seeText('Turn on in system settings');
  await press('Continue without reminders');
  await seeText('Step 2 of 3');
});
