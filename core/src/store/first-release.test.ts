import { rowsCheck, rowsMacOf } from '../keys';
import { ModelServer } from '../sync/testing/model-server';
import { Device, signedIn, syncAll, tagId, unreflect } from './testing/device';

const DAY = '2026-03-04';
const at = (hour) => Date.UTC(2026, 2, 4, hour);
const text = (value) => ({ localDate: DAY, text: value });
const onServer = (table, entry, stamp) => ({
  table,
  row: { ...entry, updatedAt: new Date(stamp).toISOString() },
});

let server, check;
beforeEach(() => (server = new ModelServer(2)));

/** The journal begins with these rows, as at an upgrade. */
function beginWith(rows) {
  const key = new Uint8Array(32);
  server.readable = rows;
  check = rowsCheck(key, rowsMacOf(key, rows));
}

/** A device as 0.1.0 left it. */
function deviceWith(records) {
  const device = Object.assign(new Device(server), { check });
  const state = { instance: 'old', revision: 3, recent: [], cursor: 'old', pulledOnce: true, clockOffset: 0 };
  device.storage.values.set(
    'state',
    JSON.stringify({ version: 1, ...state, lastSavedAt: null, unsent: 0, repaired: [] }),
  );
  for (const [key, rows] of Object.entries(records))
    device.storage.values.set(key, JSON.stringify({ version: 1, rows }));
  return device;
}
const holding = (...rows) => deviceWith({ [`day/${DAY}`]: rows }).launch();
const stored = (value, stamp, marks = {}) => ({ table: 'reflections', entry: text(value), stamp, ...marks });

test('device storage opens with no network and no write, and still knows what is unsent', async () => {
  const score = { table: 'scores', entry: { localDate: DAY, value: 9 }, stamp: at(9), unsent: true };
  const goal = { table: 'goals', entry: { ...text('Rest'), done: true }, stamp: at(8) };
  const app = await holding(stored('Unsent', at(9), { unsent: true }), score, goal);
  expect(app.day(DAY)).toMatchObject({ reflection: { text: 'Unsent' }, goal: { text: 'Rest', done: true } });
  expect([app.unsent(), app.loadState.get().damaged, app.device.storage.writes]).toEqual([1, 0, []]);
});

test('an insight keeps the date on which it was dismissed', async () => {
  const entry = {
    localDate: DAY,
    topic: 'lowSleep',
    pattern: 'Old words',
    state: 'dismissed',
    dismissedOn: DAY,
  };
  const app = await holding({ table: 'insights', entry, stamp: at(9) });
  expect(app.day(DAY).insight).toEqual({
    localDate: DAY,
    topic: 'lowSleep',
    suggestionId: null,
    state: 'dismissed',
    answeredOn: DAY,
  });
});

test.each([
  ['a synced row gives way to the server’s later one', stored('Old', at(8)), 'Server'],
  [
    'an unsent edit replaces the version that it saw',
    stored('Mine', at(10), { unsent: true, floor: at(9) }),
    'Mine',
  ],
  ['an unsent edit that had been tried does too', stored('Mine', at(10), { unsent: true }), 'Mine'],
  [
    'an unsent edit stands beside one that it did not see',
    stored('Mine', at(10), { unsent: true, floor: at(8) }),
    'Server\n\nMine',
  ],
  [
    'a row that was stored but not acknowledged is one text',
    stored('Server', at(9), { unsent: true }),
    'Server',
  ],
  [
    'an unsent deletion holds',
    stored(undefined, at(10), { unsent: true, deleted: true, floor: at(9) }),
    undefined,
  ],
  ['an unsent import loses', stored('Imported', 1, { unsent: true, weak: true }), 'Server'],
])('%s', async (_name, row, expected) => {
  beginWith([onServer('reflections', text('Server'), at(9))]);
  const app = await holding(row);
  await app.sync();
  expect([app.day(DAY)?.reflection.text, server.readable]).toEqual([expected, []]);
  expect((await signedIn(server, check)).day(DAY)).toEqual(app.day(DAY));
});

test('a device that upgrades months later brings back nothing that was replaced or deleted', async () => {
  beginWith([onServer('reflections', text('Server'), at(9))]);
  const [first, late] = [await signedIn(server, check), await holding(stored('Old', at(8)))];
  await first.save([unreflect(DAY)]);
  await syncAll(first, late);
  expect([first.day(DAY), late.day(DAY)]).toEqual([undefined, undefined]);
});

test('a log of a tag that 0.1.0 merged away counts for the tag that took it over', async () => {
  beginWith([
    onServer('tags', { id: tagId(1), name: 'Walk', kind: 'booster', archived: false }, at(1)),
    onServer('tags', { id: tagId(2), deleted: true, mergedInto: tagId(1) }, at(2)),
  ]);
  const app = await holding({
    table: 'taglogs',
    entry: { localDate: DAY, tagId: tagId(2) },
    stamp: at(9),
    unsent: true,
  });
  await app.sync();
  expect([app.journal.get().tags.length, app.day(DAY).tagIds]).toEqual([1, [tagId(1)]]);
});

test('readable rows stay until every one is sealed, whichever request fails', async () => {
  const rows = [1, 2, 3, 4, 5].map((day) =>
    onServer('goals', { localDate: `2026-03-0${day}`, text: 'Rest' }, at(9)),
  );
  for (let failing = 0; failing < 8; failing++) {
    server = new ModelServer(2);
    beginWith(rows);
    const device = Object.assign(new Device(server), { check });
    let requests = 0;
    device.line = (request) =>
      requests++ === failing ? Promise.reject(new Error('Killed')) : server.sync(request);
    await (await device.launch()).sync().catch(() => undefined);
    expect([(await signedIn(server, check)).journal.get().days.length, server.readable]).toEqual([5, []]);
  }
  server = Object.assign(new ModelServer(), {
    readable: rows,
    refuse: (key) => key.endsWith('3') && 'Full.',
  });
  await signedIn(server, check);
  expect(server.readable).toBe(rows);
});

test('a server that withholds every record still cannot slip entries in as readable rows', async () => {
  const real = onServer('reflections', text('Mine'), at(9));
  const forged = onServer('goals', text('Forged'), at(9));
  beginWith([real]);
  for (const rows of [[forged], [real, forged], []]) {
    server = Object.assign(new ModelServer(), { readable: rows });
    const app = await signedIn(server, check);
    expect([app.day(DAY), app.store.state.pulledOnce]).toEqual([undefined, true]);
    expect(server.readable).toBe(rows);
  }
});

test('a journal that began with no readable rows makes no request about them', async () => {
  Object.assign(server, { readableRows: jest.fn(), eraseReadableRows: jest.fn() });
  expect((await signedIn(server)).store.state.pulledOnce).toBe(true);
  expect([server.readableRows.mock.calls, server.eraseReadableRows.mock.calls]).toEqual([[], []]);
});

test('rows that a restore brings back are erased again', async () => {
  beginWith([onServer('reflections', text('Mine'), at(9))]);
  const restore = server.backUp();
  const app = await signedIn(server, check);
  restore();
  await app.sync();
  expect([(await signedIn(server)).day(DAY).reflection.text, server.readable]).toEqual(['Mine', []]);
});

test('rows that the journal never took are not erased, though it took others once', async () => {
  const mine = onServer('reflections', text('Mine'), at(9));
  const restore = server.backUp();
  beginWith([mine]);
  const app = await signedIn(server, check);
  restore();
  const restored = (server.readable = [mine, onServer('goals', text('Written since'), at(10))]);
  await app.sync();
  expect([server.readable, app.day(DAY).goal?.text]).toEqual([restored, undefined]);

  beginWith(restored);
  app.device.check = check;
  await app.sync();
  expect([(await signedIn(server)).day(DAY).goal.text, server.readable]).toEqual(['Written since', []]);
});

test('taking the rows a second time undoes no edit and no deletion', async () => {
  const rows = [onServer('reflections', text('Old'), at(9)), onServer('goals', text('Old'), at(9))];
  beginWith(rows);
  const app = await signedIn(server, check);
  await app.save([unreflect(DAY), { table: 'goals', put: { ...text('New'), done: false } }]);
  await app.sync();
  server.readable = rows;
  expect([(await signedIn(server, check)).day(DAY), server.readable]).toEqual([app.day(DAY), []]);
});

test('once the rows are gone, a device asks for them once', async () => {
  beginWith([onServer('reflections', text('Mine'), at(9))]);
  await signedIn(server, check);
  const asked = jest.spyOn(server, 'readableRows');
  await (await signedIn(server, check)).sync();
  expect(asked).toHaveBeenCalledTimes(1);
});
