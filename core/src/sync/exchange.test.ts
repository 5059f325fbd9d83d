import { datesEnding } from '../calendar';
import { CIPHER, Device, morning, reflect, signedIn, syncAll, unreflect } from '../store/testing/device';
import { ModelServer } from './testing/model-server';

const TODAY = '2026-03-10';
const daysOn = async (server) => (await signedIn(server)).journal.get().days;

let server, app, device;
beforeEach(async () => {
  server = new ModelServer();
  app = await signedIn(server);
  device = app.device;
});

test('a lost answer, a kill and two offline launches leave one version, and no second text', async () => {
  await app.save([reflect(TODAY, 'First')]);
  device.line = (request) => server.sync(request).then(() => Promise.reject(new Error('Lost')));
  await expect(app.sync()).rejects.toMatchObject({ problem: 'offline' });
  await (await device.launch()).save([reflect(TODAY, 'Second')]);
  device.line = server.sync;
  await (await device.launch()).sync();
  expect(await daysOn(server)).toMatchObject([{ reflection: { text: 'Second' } }]);
});

test('an edit made while its record is on the way is sent too', async () => {
  await app.save([morning(TODAY, 1)]);
  device.line = async (request) => {
    await app.save([morning(TODAY, 2)]);
    return server.sync(request);
  };
  await app.sync();
  expect(await daysOn(server)).toMatchObject([{ morning: { energy: 2 } }]);
});

test('an answer that is not the server’s acknowledges nothing', async () => {
  await app.save([morning(TODAY)]);
  device.line = async () => ({ welcome: 'to the hotel' });
  await expect(app.sync()).rejects.toMatchObject({ problem: 'offline' });
  expect(app.unsent()).toBe(1);
});

test('pages shrink until they fit a poor line, and the newest days go first', async () => {
  await app.save(datesEnding(TODAY, 100).map((date) => morning(date)));
  device.line = (request) =>
    request.records.length > 10 ? Promise.reject(new Error('Timed out')) : server.sync(request);
  server.requests = [];
  for (let tries = 0; tries < 50 && app.unsent() > 0; tries++) await app.sync().catch(() => undefined);
  expect(server.requests[0].keys[0]).toBe(`day/${TODAY}`);
  expect(await daysOn(server)).toHaveLength(100);
});

describe('a long pull', () => {
  let other;
  beforeEach(async () => {
    server = new ModelServer(5);
    app = await signedIn(server);
    await app.save(datesEnding(TODAY, 40).map((date) => morning(date)));
    await app.sync();
    other = await new Device(server).launch();
    server.requests = [];
  });

  test.each([
    ['works', 1, async (records) => records.map(({ key, sealed }) => CIPHER.open(key, sealed))],
    ['fails', 8, () => Promise.reject(new Error('No worker'))],
  ])('asks for each page once where opening on another thread %s', async (_, pagesOpenedHere, openPage) => {
    const open = jest.fn(CIPHER.open);
    other.device.cipher = { ...CIPHER, open, openPage };
    await other.sync();
    expect(other.journal.get()).toEqual(app.journal.get());
    expect([server.requests.length, open.mock.calls.length]).toEqual([8, pagesOpenedHere * 5]);
  });

  test('gets no more than two pages ahead of a full device, and goes on once there is room', async () => {
    other.device.storage.onWrite = () => {
      if (server.requests.length > 0) throw new Error('Disk full');
    };
    for (let tries = 0; tries < 3; tries++) await expect(other.sync()).rejects.toThrow('Disk full');
    expect(server.requests).toHaveLength(3);
    other.device.storage.onWrite = () => undefined;
    await other.sync();
    expect(other.journal.get()).toEqual(app.journal.get());
  });
});

test('a new device sends what is entered on it without waiting for the history', async () => {
  await app.save(datesEnding('2026-03-09', 500).map((date) => morning(date)));
  await app.sync();
  const other = await new Device(server).launch();
  await other.save([reflect(TODAY, 'New')]);
  server.requests = [];
  await other.sync();
  expect(server.requests[0]).toEqual({ cursor: null, keys: [`day/${TODAY}`] });
  expect(await daysOn(server)).toHaveLength(501);
});

test('a refused record is kept, holds up no other, and is tried again on the next launch', async () => {
  server.refuse = (key) => (key.endsWith(TODAY) ? 'Too large.' : undefined);
  await app.save([morning(TODAY), morning('2026-03-09')]);
  await app.sync();
  expect([app.unsent(), (await daysOn(server)).length]).toEqual([1, 1]);
  server.refuse = () => undefined;
  await (await device.launch()).sync();
  expect(await daysOn(server)).toHaveLength(2);
});

test('after a restore, devices send back only what the server lacks, deletions included', async () => {
  await app.save([reflect('2026-03-07', 'Unchanged'), reflect('2026-03-08', 'Deleted since')]);
  await app.sync();
  const restore = server.backUp();
  await app.save([unreflect('2026-03-08'), reflect('2026-03-09', 'Written since')]);
  await app.sync();
  restore();
  const other = await signedIn(server);
  await other.save(datesEnding('2026-03-05', 3).map((date) => morning(date)));
  await other.sync();
  server.requests = [];
  await syncAll(app, other);
  expect(server.requests.flatMap(({ keys }) => keys)).toEqual(['day/2026-03-09', 'day/2026-03-08']);
  expect((await other.rows()).reflections.map(({ text }) => text)).toEqual(['Unchanged', 'Written since']);
});

test("a first pull gives today's score with its first page, and the older years in one redraw", async () => {
  await app.save(datesEnding(TODAY, 1300).map((date, day) => morning(date, 1 + ((day * day) % 5))));
  await app.sync();
  const other = await new Device(server).launch();
  const shown = [];
  other.journal.subscribe(() => shown.push(other.history().rated));
  await other.sync();
  expect(shown.map((rated) => rated.length)).toEqual([expect.any(Number), 1300]);
  expect(shown[0].length).toBeLessThanOrEqual(500);
  expect(shown[0].at(-1).value).toBe(shown[1].at(-1).value);
});
