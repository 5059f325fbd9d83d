import { randomUUID } from 'node:crypto';
import { wipeSent } from '.';
import { log, morning, reflect, signedIn, tag, tagId, unreflect } from './testing/device';
import { ModelServer } from '../sync/testing/model-server';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2026-03-02', '2026-03-03', '2026-03-04'];

let server, app, storage;
beforeEach(async () => {
  server = new ModelServer(2);
  app = await signedIn(server);
  storage = app.device.storage;
  await app.save([MONDAY, TUESDAY, WEDNESDAY].map((date) => reflect(date, 'On the server')));
  await app.save([tag(tagId(1), 'On the server')]);
  await app.writeValue('cache', 'On the server');
  await app.sync();
});
const wipe = () => wipeSent(app.device, ['drafts'], randomUUID);

test('with everything sent, nothing stays', async () => {
  await wipe();
  expect(storage.values.size).toBe(0);
});

test('unsent entries and drafts alone stay, and the journal is whole after the next sync', async () => {
  await app.save([morning(TUESDAY), log(tagId(1), TUESDAY), unreflect(WEDNESDAY)]);
  await app.writeValue('drafts', 'Half a thought');
  const before = await app.whenComplete();
  await wipe();
  expect([...storage.values].join()).not.toMatch(new RegExp(`On the server|${MONDAY}`));
  await expect(app.save([morning(MONDAY)])).rejects.toThrow('removed from this device');

  const back = await app.device.launch();
  expect([back.unsent(), await back.readValue('drafts')]).toEqual([3, 'Half a thought']);
  await back.sync();
  expect(back.journal.get()).toEqual(before);
  expect((await signedIn(server)).journal.get()).toEqual(before);
});

test('a damaged record stays as it is', async () => {
  storage.values.set(`day/${MONDAY}`, '{"version":1,"rows":[{"tab');
  await wipe();
  expect([...storage.values.keys()].sort()).toEqual([`day/${MONDAY}`, 'state']);
  expect(storage.values.get(`day/${MONDAY}`)).toBe('{"version":1,"rows":[{"tab');
});

test('a crash half-way leaves no gap in the journal', async () => {
  await app.save([morning(TUESDAY)]);
  const before = await app.whenComplete();
  storage.removeMany = () => Promise.reject(new Error('Crash'));
  await expect(wipe()).rejects.toThrow('Crash');
  const back = await app.device.launch();
  await back.sync();
  expect(back.journal.get()).toEqual(before);
});
