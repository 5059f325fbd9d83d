import { addDays } from '@burnout/core/calendar';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import {
  entriesFrom,
  eventually,
  network,
  notificationCentre as centre,
  openScreen,
  pickTime,
  press,
  pushSettings,
  relaunch,
  renderApp,
  saveCheckIn,
  seeHeading,
  seeText,
  setClock,
  setZone,
  whileAway,
} from '../../testing';

const BOTH = { morningReminder: '10:00', eveningReminder: '21:00' };
const pendingCount = (count) => eventually(() => expect(centre.pending.size).toBe(count));
const settingsOf = async (account) => (await account.api.rows('settings'))[0];

async function withReminders() {
  centre.permission = 'granted';
  const account = await renderApp({ settings: BOTH });
  await pendingCount(48);
  return account;
}

test('a reminder set once rings on each of ten days with the app shut, and says nothing private', async () => {
  const account = await renderApp();
  await press('Settings');
  await press(/^Reminders/);
  await press(/Evening reminder/, 'switch');
  await pickTime(/Evening time/, '21:30');
  await eventually(() =>
    expect(new Set(Object.values(centre.times()).map((at) => at.slice(11, 16)))).toEqual(new Set(['21:30'])),
  );
  await eventually(async () =>
    expect(await settingsOf(account)).toMatchObject({ morningReminder: null, eveningReminder: '21:30' }),
  );

  screen.unmount();
  for (let day = 0; day < 10; day++) {
    const date = addDays('2026-03-04', day);
    setClock(`${date}T21:31Z`);
    expect(centre.ring()).toEqual([`${date}/evening`]);
  }
  const { title, body } = centre.displayed.get('2026-03-04/evening');
  expect(`${title} ${body}`).not.toMatch(/burnout|strain|score|\d/i);
});

test('the last reminder before a long silence says so', async () => {
  await withReminders();
  screen.unmount();
  setClock('2026-04-30T09:00Z');
  const saysSo = centre.ring().filter((id) => /last reminder/.test(centre.displayed.get(id).body));
  expect(saysSo).toEqual(['2026-03-27/evening']);
});

test('the icon’s shortcut opens the due check-in, once', async () => {
  await renderApp();
  await act(async () =>
    Platform.OS === 'ios'
      ? DeviceEventEmitter.emit('settingsUpdated', { shortcutUsedAt: 1772614800 })
      : Linking.addEventListener.mock.lastCall[1]({ url: 'burnouttracker://check-in' }),
  );
  await seeHeading('Morning check-in');
  await relaunch();
  await seeHeading('Today');
});

test('a time outside its window is explained and refused', async () => {
  await withReminders();
  await openScreen('Reminders');
  await pickTime(/Morning time/, '17:00');
  await seeText(/open from 04:00 to 15:59/);
  expect(centre.times()['2026-03-05/morning']).toBe('2026-03-05T10:00:00.000Z');
});

test('saving a check-in cancels its reminder, with no connection', async () => {
  await withReminders();
  act(() => network.setOnline(false));
  await press(/Morning check-in.*Due now/);
  await saveCheckIn({ energy: 4 });
  await eventually(() => expect(centre.times()).not.toHaveProperty(['2026-03-04/morning']));
  expect(centre.times()).toHaveProperty(['2026-03-04/evening']);
});

test('a check-in from another device clears its reminder from the screen', async () => {
  const account = await withReminders();
  await whileAway(async () => {
    setClock('2026-03-04T10:05Z');
    expect(centre.ring()).toEqual(['2026-03-04/morning']);
    await account.api.push(entriesFrom({ '2026-03-04': { mood: 4 } }));
  });
  await eventually(() => expect(centre.displayed.size).toBe(0));
});

test.each([
  ['in the background', (tap) => whileAway(() => tap({}))],
  ['shut', (tap) => relaunch(() => tap({ startsApp: true }))],
])(
  'Wednesday’s evening reminder, tapped on Thursday morning with the app %s, opens Wednesday evening once',
  async (_, arrive) => {
    await withReminders();
    await arrive((how) => {
      setClock('2026-03-05T07:00Z');
      centre.ring();
      centre.tap('2026-03-04/evening', how);
    });
    await seeText('Backfill for Wednesday 4 March');

    await relaunch();
    await seeHeading('Today');
    await press('Settings');
    expect(screen.queryByText(/^Backfill for/, { includeHiddenElements: true })).toBeNull();
  },
);

test('after a flight from London to Tokyo, reminders ring by Tokyo’s clock and the account follows', async () => {
  setZone('Europe/London');
  const account = await withReminders();
  await eventually(async () => expect((await settingsOf(account)).timezone).toBe('Europe/London'));
  // The hosts start a new runtime when the zone changes.
  await relaunch(() => {
    setClock('2026-03-05T00:00Z');
    setZone('Asia/Tokyo');
  });
  await eventually(() => expect(centre.times()['2026-03-20/evening']).toBe('2026-03-20T12:00:00.000Z'));
  await eventually(async () =>
    expect(await settingsOf(account)).toMatchObject({ ...BOTH, timezone: 'Asia/Tokyo' }),
  );
});

test('reminders keep their clock time across a change to summer time', async () => {
  setZone('America/New_York');
  await withReminders();
  expect(centre.times()).toMatchObject({
    '2026-03-07/morning': '2026-03-07T15:00:00.000Z',
    '2026-03-08/morning': '2026-03-08T14:00:00.000Z',
  });
});

test('a phone that stays put leaves the zone that another device set, and follows its new times', async () => {
  const account = await withReminders();
  await eventually(async () => expect((await settingsOf(account)).timezone).toBe('UTC'));
  await relaunch(() => pushSettings(account, { timezone: 'Asia/Tokyo', morningReminder: null }));
  await eventually(() =>
    expect(Object.keys(centre.times()).filter((id) => id.endsWith('morning'))).toEqual([]),
  );
  await seeText('Saved');
  expect((await settingsOf(account)).timezone).toBe('Asia/Tokyo');
});

test('denied permission disables the toggles and leads to system settings, until it is given there', async () => {
  centre.answer = 'denied';
  await renderApp();
  await openScreen('Reminders');
  await press(/Morning reminder/, 'switch');
  await press('Turn on in system settings');
  expect(Platform.OS === 'ios' ? Linking.openSettings.mock.calls : centre.openedSettings).toHaveLength(1);
  for (const name of [/Morning reminder/, /Evening reminder/])
    expect(screen.getByRole('switch', { name })).toBeDisabled();

  await whileAway(() => (centre.permission = 'granted'));
  await eventually(() => expect(screen.getByRole('switch', { name: /Morning reminder/ })).toBeEnabled());
});

test('times set on another device ring here once this phone is allowed to', async () => {
  await renderApp({ settings: BOTH });
  await press('Settings');
  await press(/Reminders.*Not allowed yet/);
  await press('Allow notifications');
  await pendingCount(48);
});

test('signing out cancels every reminder', async () => {
  await withReminders();
  await seeText('Saved');
  await openScreen('Account');
  await press(/^Sign out Clears/);
  await press('Sign out');
  await pendingCount(0);
});

test('deleting the account on another device cancels every reminder here', async () => {
  const account = await withReminders();
  await whileAway(() => account.api.delete('/account'));
  await pendingCount(0);
});
