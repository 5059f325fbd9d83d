import { addDays } from '@burnout/core/calendar';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  all,
  entriesFrom,
  eventually,
  healthData,
  openScreen,
  press,
  relaunch,
  renderApp,
  run,
  saveCheckIn,
  seeControl,
  seeHeading,
  seeText,
  whileAway,
} from '../../testing';

const STORE = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
/** A check-in on each of the three days up to today, 4 March. */
const rows = entriesFrom(run('2026-03-02', [all(4), all(4), { energy: 4, mood: 4, sleep: 4 }]));
/** `3 23:00` is 23:00 UTC on 3 March. */
const at = (text) => `2026-03-0${text[0]}T${text.slice(2)}Z`;
const span = (from, to, more = {}) => ({ start: at(from), end: at(to), ...more });
const FIVE_HOURS = span('4 01:00', '4 06:00');

async function link(options = {}) {
  const account = await renderApp({ rows, ...options });
  await openScreen('Health');
  await press(`Link ${STORE}`);
  await seeText('Linked');
  return account;
}
const summaries = (account, expected) =>
  eventually(async () => expect(await account.api.rows('healthdays')).toMatchObject(expected));
const linkedOnServer = (account, healthLinked) =>
  eventually(async () => expect(await account.api.rows('settings')).toMatchObject([{ healthLinked }]));

test('acceptance check 6: declining health access completes onboarding, scores, and shows "Not linked"', async () => {
  healthData.sleep = [FIVE_HOURS];
  healthData.answer = [];
  const account = await renderApp({ onboarded: false });
  await press('Skip');
  await press(`Link ${STORE}`);
  await seeHeading('Join your organisation');
  await press('Skip');
  await seeHeading('Today');

  for (const [localDate, kind, ratings] of [
    ['2026-03-03', 'morning', { energy: 4, mood: 4, sleep: 4 }],
    ['2026-03-03', 'evening', { day: 4, recovery: 4 }],
    ['2026-03-04', 'morning', { energy: 4, mood: 4, sleep: 4 }],
  ]) {
    await openScreen('CheckIn', { localDate, kind });
    await saveCheckIn(ratings);
  }
  await seeText("You're recovering well");
  await eventually(async () => expect(await account.api.rows('scores')).toMatchObject([{ value: 25 }]));

  await press('Settings');
  await seeControl(/Health link.*Not linked/);
  expect(await account.api.rows('settings')).toMatchObject([{ onboarded: true, healthLinked: false }]);
  expect(await account.api.rows('healthdays')).toEqual([]);
});

test('acceptance check 7: with the link active, 300 minutes of sleep shows "Short sleep +8"', async () => {
  healthData.sleep = [FIVE_HOURS];
  const account = await link();
  await press('Back');
  await seeControl('Short sleep +8 more strain');
  await summaries(account, [{ localDate: '2026-03-04', sleepMinutes: 300, steps: null }]);
  await linkedOnServer(account, true);
});

test('split, doubled and missing records become true summaries, and an unworn watch no short sleep', async () => {
  healthData.sleep = [
    span('1 23:00', '2 03:40'),
    span('1 23:00', '2 06:05'),
    span('2 22:00', '3 03:07'),
    span('3 03:30', '3 08:21', { awake: [span('3 05:00', '3 05:20')] }),
  ];
  healthData.steps = [
    span('3 10:00', '3 18:00', { count: 7000, source: 'phone' }),
    span('3 10:00', '3 18:00', { count: 7210, source: 'watch' }),
    span('4 07:00', '4 08:00', { count: 900, source: 'phone' }),
  ];
  healthData.exercise = [span('3 18:00', '3 18:35', { pauses: [span('3 18:10', '3 18:20')] })];
  const account = await link();
  await summaries(account, [
    { localDate: '2026-03-02', sleepMinutes: 425, steps: null, exerciseMinutes: null },
    { localDate: '2026-03-03', sleepMinutes: 578, steps: 7210, exerciseMinutes: 25 },
    { localDate: '2026-03-04', sleepMinutes: null, steps: 900, hrvMs: null },
  ]);
  await press('Back');
  await seeHeading('Nothing stood out today');
  expect(screen.queryByText(/Short sleep/)).toBeNull();
});

test('time in bed stands in for sleep only in a night with no stages', async () => {
  healthData.sleep = [span('2 23:00', '3 06:00'), { ...FIVE_HOURS, inBedOnly: true }];
  await summaries(await link(), [
    { localDate: '2026-03-03', sleepMinutes: 420 },
    { localDate: '2026-03-04', sleepMinutes: 300 },
  ]);
});

test('a walk across midnight counts on one day', async () => {
  healthData.steps = [
    span('3 23:50', '4 00:10', { count: 1500 }),
    span('4 07:00', '4 08:00', { count: 900 }),
  ];
  await summaries(await link(), [
    { localDate: '2026-03-03', steps: 1500 },
    { localDate: '2026-03-04', steps: 900 },
  ]);
});

test('linking reads 28 days over several pages, so low HRV shows at once, with only HRV shared', async () => {
  healthData.answer = ['hrv'];
  healthData.sleep = [FIVE_HOURS];
  const dates = Array.from({ length: 31 }, (_, index) => addDays('2026-03-04', index - 30));
  healthData.hrv = dates.flatMap((date) =>
    Array.from({ length: 80 }, (_, index) => ({
      start: Date.parse(date) + index * 300_000,
      ms: date === '2026-03-04' ? 40 : 50,
    })),
  );
  const account = await link();
  expect(screen.getAllByText('Not shared')).toHaveLength(3);
  const hrvMethod = Platform.OS === 'ios' ? 'sdnn' : 'rmssd';
  await summaries(
    account,
    dates.slice(2).map((localDate) => ({ localDate, hrvMethod, sleepMinutes: null })),
  );
  await press('Back');
  await seeControl('Low HRV +6 more strain');
});

test('a night that the watch hands over late is picked up on return', async () => {
  healthData.sleep = [FIVE_HOURS];
  const account = await link();
  await summaries(account, [{ sleepMinutes: 300 }]);
  await whileAway(() => healthData.sleep.push(span('1 23:00', '2 06:00')));
  await summaries(account, [{ localDate: '2026-03-02', sleepMinutes: 420 }, { sleepMinutes: 300 }]);
});

test('a night that is deleted from the store leaves the journal', async () => {
  healthData.sleep = [span('3 01:00', '3 06:00'), FIVE_HOURS];
  const account = await link();
  await summaries(account, [{}, {}]);
  await whileAway(() => healthData.sleep.pop());
  await summaries(account, [{ localDate: '2026-03-03' }]);
});

test('revoking drops today’s summary, keeps past ones and shows "Revoked"', async () => {
  healthData.sleep = [span('3 01:00', '3 06:00'), FIVE_HOURS];
  const account = await link();
  await summaries(account, [{}, {}]);
  await linkedOnServer(account, true);
  await relaunch(() => (healthData.allowed = []));
  await summaries(account, [{ localDate: '2026-03-03' }]);
  await linkedOnServer(account, false);

  await press('Settings');
  await press(/Health link.*Revoked/);
  await press(`Open ${STORE}`);
  expect(Platform.OS === 'ios' ? Linking.openURL.mock.calls.length : healthData.opened).toBe(1);
});

test('a read that fails is said so, revokes nothing, and is made up for', async () => {
  healthData.sleep = [FIVE_HOURS];
  const account = await link();
  await summaries(account, [{}]);
  await whileAway(() => (healthData.failing = ['sleep']));
  await seeText(/didn’t finish/);
  expect(screen.getByText('Linked')).toBeOnTheScreen();

  await whileAway(() => Object.assign(healthData, { failing: [], sleep: [span('3 23:00', '4 06:00')] }));
  await summaries(account, [{ sleepMinutes: 420 }]);
  await eventually(() => expect(screen.queryByText(/didn’t finish/)).toBeNull());
});

test('a second phone that was never linked reads nothing and does not unlink the first', async () => {
  const stored = entriesFrom({ '2026-03-04': { health: { sleepMinutes: 300 } } });
  const account = await renderApp({ rows: stored, settings: { healthLinked: true } });
  await openScreen('Health');
  await seeText(/linked on another phone/);
  await eventually(async () =>
    expect(await account.api.rows('settings')).toMatchObject([{ timezone: 'UTC', healthLinked: true }]),
  );
  expect(await account.api.rows('healthdays')).toHaveLength(1);
  expect(healthData.reads).toBe(0);
});

test('removed health data stays removed, although the store still allows reading', async () => {
  healthData.sleep = [span('3 01:00', '3 06:00'), FIVE_HOURS];
  const account = await link();
  await summaries(account, [{}, {}]);
  await press('Remove my health data');
  await press('Remove');
  await summaries(account, []);
  await linkedOnServer(account, false);

  healthData.reads = 0;
  await relaunch();
  await press('Settings');
  await seeControl(/Health link.*Not linked/);
  expect(healthData.reads).toBe(0);
});

test('a phone with no health store is offered no link', async () => {
  healthData.availability = 'absent';
  await renderApp({ onboarded: false });
  await seeText('Step 1 of 2');
  await press('Skip');
  await seeHeading('Join your organisation');
  await press('Skip');
  await press('Settings');
  await seeControl(/^Reminders/);
  expect(screen.queryByText('Health link')).toBeNull();
});

if (Platform.OS === 'android') {
  test('an outdated Health Connect leads to its update, and can then be linked', async () => {
    healthData.availability = 'outdated';
    await renderApp();
    await openScreen('Health');
    await press('Get Health Connect');
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('com.google.android.apps.healthdata'),
    );
    await whileAway(() => (healthData.availability = 'available'));
    await press('Link Health Connect');
    await seeText('Linked');
  });
}
