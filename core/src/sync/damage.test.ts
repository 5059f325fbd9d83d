import { datesEnding } from '../calendar';
import { morning, reflect, signedIn } from './testing/device';
import { ModelServer } from './testing/model-server';

const DATES = datesEnding('2026-03-10', 5);
const KEY = `day/${DATES[1]}`;

async function synced() {
  const app = await signedIn(new ModelServer(4));
  await app.save(DATES.flatMap((date) => [morning(date), reflect(date, `On ${date}`)]));
  await app.sync();
  return { device: app.device, server: app.device.server, values: app.device.storage.values };
}

test.each(['{"version":1,"rows":[{"tab', '', 'null', '{"version":1,"rows":7}'])(
  'a record damaged to %j is reported and kept, and its date takes new entries',
  async (bytes) => {
    const { device, values } = await synced();
    values.set(KEY, bytes);
    const app = await device.launch();
    expect(app.loadState.get()).toEqual({ status: 'ready', damaged: 1 });
    expect(app.journal.get().days).toHaveLength(4);

    await app.save([morning(DATES[1], 1)]);
    expect((await device.launch()).day(DATES[1]).morning.energy).toBe(1);
    expect(values.get(KEY)).toBe(bytes);
  },
);

test('the sound rows of a damaged record still load', async () => {
  const { device, values } = await synced();
  values.set(KEY, values.get(KEY).replace('"energy":4', '"energy":9'));
  const app = await device.launch();
  expect(app.loadState.get().damaged).toBe(1);
  expect(app.day(DATES[1])).toEqual({ localDate: DATES[1], tagIds: [], reflection: expect.anything() });
});

test('a damaged date comes back from the server, and its absence changes no score there', async () => {
  const { device, server, values } = await synced();
  values.set(KEY, 'rubbish');
  server.requests = [];
  const app = await device.launch();
  await app.sync();
  expect(app.day(DATES[1])).toMatchObject({ morning: { energy: 4 }, reflection: { text: `On ${DATES[1]}` } });
  expect(server.pushed('scores')).toEqual([]);
  expect(values.get(KEY)).toBe('rubbish');
  expect(app.loadState.get().damaged).toBe(1);
  expect((await device.launch()).loadState.get().damaged).toBe(0);
});

test('damaged sync state loses no entry, sent or unsent', async () => {
  const { device, server, values } = await synced();
  await (await device.launch()).save([reflect(DATES[0], 'Unsent')]);
  values.set('state', '{');
  const app = await device.launch();
  await app.sync();
  expect(app.journal.get().days).toHaveLength(5);
  expect(server.rows('reflections')).toContainEqual(expect.objectContaining({ text: 'Unsent' }));
  expect(values.get('state')).toBe('{');
});

test('unreadable storage is a failure, never an empty journal, and can be tried again', async () => {
  const { device } = await synced();
  const { getMany } = device.storage;
  device.storage.getMany = () => Promise.reject(new Error('Disk'));
  const replica = device.newReplica();
  await expect(replica.open()).rejects.toThrow('Disk');
  expect(replica.loadState.get().status).toBe('failed');
  await expect(replica.save([morning(DATES[0], 1)])).rejects.toThrow('Disk');

  device.storage.getMany = getMany;
  await replica.open();
  expect(replica.loadState.get().status).toBe('ready');
  expect(replica.journal.get().days).toHaveLength(5);
});

test.each(['state', KEY])('a newer format in %s is a failure, and nothing is written', async (key) => {
  const { device, values } = await synced();
  values.set(key, '{"version":2}');
  const before = new Map(values);
  const replica = device.newReplica();
  await expect(replica.open()).rejects.toThrow('newer version');
  await expect(replica.save([morning(DATES[1])])).rejects.toThrow('newer version');
  expect(replica.loadState.get().status).toBe('failed');
  expect(values).toEqual(before);
});
