import { SyncLoop } from '.';
import { datesEnding } from '../calendar';
import { createLock } from '../store';
import { CIPHER, cipherOf, Device, morning, reflect, signedIn } from '../store/testing/device';
import { LONGEST_RETRY_MS, POLL_MS } from './sync-loop';
import { ModelServer } from './testing/model-server';

const TODAY = '2026-03-10';
const settle = () => new Promise((resolve) => setImmediate(resolve));
const offline = () => Promise.reject(new Error('Offline'));

const daysOn = async (server) => (await signedIn(server)).journal.get().days;

async function start(server = new ModelServer(4)) {
  const device = new Device(server);
  const app = await device.launch();
  const host = {
    timer: undefined,
    foreground: true,
    server: device.connection,
    lock: createLock(),
    after(ms, task) {
      host.timer = { ms, task };
      return () => (host.timer = undefined);
    },
    random: () => 0,
    inForeground: () => host.foreground,
  };
  const loop = new SyncLoop(app, host);
  const statuses = [loop.status.get()];
  loop.status.subscribe(() => statuses.push(loop.status.get()));
  loop.start(CIPHER);
  await settle();
  const tick = async () => {
    const { ms, task } = host.timer;
    task();
    await settle();
    return ms;
  };
  return { server, device, app, host, loop, statuses, tick };
}

test('a save is sent at once, in one request and two writes', async () => {
  const { server, device, app, loop } = await start();
  server.requests = [];
  device.storage.writes = [];
  await app.save([morning(TODAY), reflect(TODAY, 'Hm')]);
  expect(loop.status.get()).toMatchObject({ state: 'syncing', unsent: 2 });
  await settle();
  expect(loop.status.get()).toMatchObject({ state: 'saved', unsent: 0, lastSavedAt: server.time });
  expect([server.requests.length, device.storage.writes.length]).toEqual([1, 2]);
});

test.each([
  ['offline', Object.assign(new Error(), { code: 'unreachable' })],
  ['server', Object.assign(new Error(), { code: 'internal' })],
  ['outdated', Object.assign(new Error(), { code: 'upgrade_needed' })],
])('a failure is told apart as %s', async (state, error) => {
  const { device, loop, tick } = await start();
  device.line = () => Promise.reject(error);
  await tick();
  expect(loop.status.get().state).toBe(state);
});

test('a full device says so, and does not download the same page again', async () => {
  const { server, device, app, loop, tick } = await start();
  const other = await signedIn(server);
  await other.save([morning(TODAY)]);
  await other.sync();
  server.requests = [];
  device.storage.onWrite = () => {
    throw new Error('Disk full');
  };
  for (let tries = 0; tries < 5; tries++) await tick();
  expect([loop.status.get().state, server.requests.length]).toEqual(['storage', 1]);
  device.storage.onWrite = () => undefined;
  await tick();
  expect([loop.status.get().state, app.day(TODAY).morning.energy]).toEqual(['saved', 4]);
});

test('another journal counts as merged only once all of it is stored in this one', async () => {
  const { server, loop } = await start();
  const locked = await Object.assign(new Device(server), { cipher: cipherOf(2) }).launch();
  await locked.save([reflect(TODAY, 'From before')]);
  await locked.sync();
  server.refuse = () => 'Your account is full.';
  await expect(loop.mergeJournal(cipherOf(2))).rejects.toThrow('could not be moved');
  server.refuse = () => undefined;
  loop.syncNow();
  await loop.mergeJournal(cipherOf(2));
  expect(await daysOn(server)).toMatchObject([{ reflection: { text: 'From before' } }]);
});

test('a new device shows its progress through the history', async () => {
  const server = new ModelServer(4);
  const other = await signedIn(server);
  await other.save(datesEnding(TODAY, 10).map((date) => reflect(date, 'Hm')));
  await other.sync();
  const { statuses } = await start(server);
  expect([...new Set(statuses.map(({ received }) => received))]).toEqual([0, 4, 8, 10]);
  expect(statuses.at(0)).toMatchObject({ state: 'syncing', pulledOnce: false });
  expect(statuses.at(-1)).toMatchObject({ state: 'saved', pulledOnce: true });
});

test('retries back off to a limit and never give up, in the background too', async () => {
  const { server, device, app, host, loop, tick } = await start();
  device.line = offline;
  host.foreground = false;
  await app.save([morning(TODAY)]);
  await settle();
  const waits = [];
  for (let tries = 0; tries < 1100; tries++) waits.push(await tick());
  expect(waits.slice(0, 6)).toEqual([1000, 2000, 4000, 8000, 16_000, LONGEST_RETRY_MS]);
  expect(waits.at(-1)).toBe(LONGEST_RETRY_MS);
  expect(loop.status.get()).toMatchObject({ state: 'offline', unsent: 1 });

  device.line = server.sync;
  await tick();
  expect(loop.status.get()).toMatchObject({ state: 'saved', unsent: 0 });
});

test('it waits as long as the server asks', async () => {
  const { device, host, tick } = await start();
  device.line = () =>
    Promise.reject(Object.assign(new Error('Slow down'), { code: 'rate_limited', retryAfterMs: 45_000 }));
  await tick();
  expect(host.timer.ms).toBe(45_000);
});

test('a reconnection during a stalled request is acted on as soon as that fails', async () => {
  const { server, device, app, loop } = await start();
  let timeOut;
  device.line = () => new Promise((_resolve, reject) => (timeOut = reject));
  await app.save([morning(TODAY)]);
  await settle();
  device.line = server.sync;
  loop.wake();
  timeOut(new Error('Timed out'));
  await settle();
  expect(await daysOn(server)).toHaveLength(1);
});

test('it looks for news now and then in the foreground, and a quiet look shows and writes nothing', async () => {
  const { server, device, host, statuses, tick } = await start();
  const before = [statuses.length, device.storage.writes.length, server.requests.length + 1];
  expect(await tick()).toBe(POLL_MS);
  host.foreground = false;
  await tick();
  expect([statuses.length, device.storage.writes.length, server.requests.length]).toEqual(before);
});

test('refused rows are listed, and the person can try them again', async () => {
  const { server, app, loop } = await start();
  server.refuse = () => 'Your account is full.';
  await app.save([morning(TODAY)]);
  await settle();
  expect(loop.status.get()).toMatchObject({ unsent: 1, refused: 1 });
  const [change] = app.unsentChanges();
  expect(change).toMatchObject({ table: 'checkins', key: { localDate: TODAY, kind: 'morning' } });
  expect(loop.refusalOf(change.record)).toBe('Your account is full.');
  server.refuse = () => undefined;
  loop.syncNow();
  await settle();
  expect(loop.status.get()).toMatchObject({ state: 'saved', unsent: 0, refused: 0 });
});

test('a try that the person asks for shows while it lasts, also when it fails', async () => {
  const { device, loop, statuses, tick } = await start();
  device.line = offline;
  await tick();
  statuses.length = 0;
  loop.syncNow();
  await settle();
  expect(statuses.map(({ state }) => state)).toEqual(['syncing', 'offline']);
});

test('a wait for the next run outlasts failures', async () => {
  const { server, device, loop, tick } = await start();
  device.line = offline;
  const done = jest.fn();
  void loop.nextRun().then(done);
  await settle();
  expect(done).not.toHaveBeenCalled();
  device.line = server.sync;
  await tick();
  expect(done).toHaveBeenCalled();
});

test('once stopped it sends nothing, and still counts what is saved meanwhile', async () => {
  const { server, app, host, loop } = await start();
  loop.stop();
  await app.save([morning(TODAY)]);
  await settle();
  expect([(await daysOn(server)).length, loop.status.get().unsent, host.timer]).toEqual([0, 1, undefined]);
  loop.start(CIPHER);
  await settle();
  expect(await daysOn(server)).toHaveLength(1);
});
