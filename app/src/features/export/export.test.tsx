import { RESTORED_TABLES } from '@burnout/core/transfer';
import { act, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { Platform } from 'react-native';
import { emptyOutbox, READING_MS } from '../../platform/files/outbox';
import {
  all,
  entriesFrom,
  eventually,
  leaveApp,
  openScreen,
  phoneFiles,
  press,
  renderApp,
  returnToApp,
  run,
  seeText,
} from '../../testing';

const TAG = { id: '0b6f6c52-8f0e-4d57-9a53-3c1f5a1d2e01', name: 'Café', kind: 'booster', archived: false };
const TEXT = '=1+1, "quoted"\ncafé 🙂';
const rows = {
  ...entriesFrom(run('2026-03-02', [all(4), { ...all(2), tagIds: [TAG.id] }])),
  tags: [TAG],
  goals: [{ localDate: '2026-03-03', text: 'Leave by six', done: true }],
  reflections: [{ localDate: '2026-03-03', text: TEXT }],
};

/** Holds back the time that Android's receiving app is given. Returns a way to end it. */
function holdReadingTime() {
  const held = [];
  const { setTimeout } = globalThis;
  const spy = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((task, ms, ...rest) =>
      ms === READING_MS ? held.push(task) : setTimeout(task, ms, ...rest),
    );
  return async () => {
    spy.mockRestore();
    await act(async () => held.forEach((task) => task()));
  };
}

async function openExport() {
  await renderApp({ rows });
  await seeText('Some strain is building');
  await openScreen('Export');
}

test('acceptance check 11: the shared ZIP holds check-ins, tags, tag logs, reflections, goals and scores', async () => {
  await openExport();
  const endReadingTime = holdReadingTime();
  await press('Share ZIP');
  await seeText('Shared: burnout-tracker-2026-03-04.zip');

  expect(phoneFiles.shared).toMatchObject([
    { name: 'burnout-tracker-2026-03-04.zip', type: 'application/zip' },
  ]);
  const zip = unzipSync(phoneFiles.shared[0].read());
  const json = (table) => JSON.parse(strFromU8(zip[`${table}.json`]));
  for (const table of ['checkins', 'tags', 'taglogs', 'reflections', 'goals']) {
    expect(json(table)).toHaveLength(rows[table].length);
    for (const row of rows[table]) expect(json(table)).toContainEqual(expect.objectContaining(row));
  }
  expect(json('scores')).toMatchObject([{ localDate: '2026-03-03', value: 40 }]);
  expect(Object.keys(zip)).toEqual(expect.arrayContaining(RESTORED_TABLES.map((table) => `${table}.csv`)));
  expect(Buffer.from(zip['reflections.csv']).toString()).toMatch(/^\ufeff[^]*"'=1\+1, ""quoted""\ncafé 🙂"/);

  // On Android the other app may still be reading for as long as it is in front.
  await leaveApp();
  await endReadingTime();
  expect(phoneFiles.left()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await returnToApp();
  await eventually(() => expect(phoneFiles.left()).toEqual([]));
});

test('a dismissed share sheet and a full disk leave no copy, and only the full disk is an error', async () => {
  await openExport();
  phoneFiles.sharing = 'dismiss';
  await press('Share ZIP');
  await eventually(() => expect(phoneFiles.shared).toHaveLength(1));
  await screen.findByRole('button', { name: 'Share ZIP', busy: false });
  expect(screen.queryByText(/Shared:|could not be made/)).toBeNull();
  expect(phoneFiles.left()).toEqual([]);

  phoneFiles.diskFull = true;
  await press('Share ZIP');
  await seeText(/could not be made/);
  expect(phoneFiles.left()).toEqual([]);
});

test('a file that was being shared when the app was closed is cleared at launch', async () => {
  phoneFiles.stored.set('/cache/outbox', null).set('/cache/outbox/1-0/export.zip', Buffer.from('private'));
  emptyOutbox();
  await eventually(() => expect(phoneFiles.left()).toEqual([]));
});
