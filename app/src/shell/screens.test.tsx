import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { newEmail, PASSWORD } from '../../../e2e/support/api';
import {
  all,
  entriesFrom,
  eventually,
  launch,
  network,
  openScreen,
  press,
  pressAndroidBack,
  relaunch,
  renderApp,
  run,
  saveCheckIn,
  seeHeading,
  seeText,
  system,
  type,
} from '../testing';
import { navigation } from './navigation';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const tag = { id: randomUUID(), name: 'Late meeting', kind: 'drainer', archived: false };
const month = Array.from({ length: 30 }, (_, day) => ({
  ...all(2 + (day % 3)),
  tagIds: day % 3 === 2 ? [tag.id] : [],
  health: { sleepMinutes: 340 + day },
}));
/** Every screen is given all of these, and reads those that it needs. */
const PARAMS = { localDate: '2026-03-03', kind: 'morning', id: tag.id };
const FAILURES = /Something went wrong|Not downloaded yet/;

async function openEach(names) {
  const home = (await screen.findAllByRole('heading'))[0];
  const titles = {};
  for (const name of names) {
    await openScreen(name, PARAMS);
    await eventually(() => expect(screen.getAllByRole('heading')[0]).not.toBe(home));
    titles[name] = screen.getAllByRole('heading')[0].props.children;
    await act(async () => navigation.goBack());
  }
  return titles;
}

test('a person makes an account, checks in three times, and still has the score after a restart offline', async () => {
  await launch();
  await type('Email', newEmail());
  await type('Password', PASSWORD);
  await press('Continue');
  await press(/^Create/);
  await press("I've saved it");
  await seeText(/^Step 1/);
  while (screen.queryByText(/^Step \d/)) await press('Skip');

  await press(/Morning check-in.*Due now/);
  await saveCheckIn({ energy: 2, mood: 2, sleep: 2 });
  await openScreen('CheckIn', { localDate: '2026-03-03', kind: 'evening' });
  await saveCheckIn({ day: 3, recovery: 3 });
  await seeText('Complete 3 check-ins to see your first score.');
  await openScreen('CheckIn', { localDate: '2026-03-03', kind: 'morning' });
  await saveCheckIn({ energy: 3, mood: 3, sleep: 3 });
  await seeText('Strain is outpacing recovery');

  await relaunch(() => network.setOnline(false));
  await seeText('Strain is outpacing recovery');
  expect(screen.getByText('58', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('every screen opens for someone with a month of entries and a team', async () => {
  const account = await renderApp({ rows: { tags: [tag], ...entriesFrom(run('2026-02-02', month)) } });
  await relaunch(() => account.api.post('/org', { name: 'Harbour Clinic' }));
  // Upgrade closes itself unless the account is from 0.1.0.
  const names = Object.keys(SIGNED_IN_SCREENS).filter((name) => name !== 'Today' && name !== 'Upgrade');
  const titles = await openEach(names);
  expect(Object.entries(titles).filter(([, title]) => FAILURES.test(title))).toEqual([]);
});

test('every signed-out screen opens', async () => {
  await launch();
  const titles = await openEach(Object.keys(SIGNED_OUT_SCREENS).filter((name) => name !== 'Welcome'));
  expect(Object.entries(titles).filter(([, title]) => FAILURES.test(title))).toEqual([]);
});

if (Platform.OS === 'android') {
  test('Back leads from a screen to its tab, then to Today, then out of the app', async () => {
    await renderApp();
    await press('Settings');
    await press(/^Reminders/);
    for (const title of ['Reminders', 'Settings', 'Today']) {
      await seeHeading(title);
      expect(system.exits).toBe(0);
      await pressAndroidBack();
    }
    expect(system.exits).toBe(1);
  });

  test('Health Connect can open the privacy page alone, and Back closes it', async () => {
    await launch('Privacy');
    await seeHeading('Health data');
    await pressAndroidBack();
    expect(system.exits).toBe(1);
  });
}
