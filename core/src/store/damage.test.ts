import { ModelServer } from '../sync/testing/model-server';
import { CIPHER, morning, reflect, signedIn, syncAll } from './testing/device';

const [MONDAY, TUESDAY] = ['2026-03-02', '2026-03-03'];
const KEY = `day/${MONDAY}`;

let server, app, values;
beforeEach(async () => {
  server = new ModelServer();
  app = await signedIn(server);
  values = app.device.storage.values;
  await app.save([reflect(MONDAY, 'Sent'), morning(TUESDAY)]);
  await app.sync();
});

describe('on the device', () => {
  test.each(['{"version":2,"rows":{"ref', '', 'null', '{"version":2,"rows":7}', '{"version":1,"rows":[7]}'])(
    'a record stored as %j is reported, never written over, and fetched again',
    async (damaged) => {
      values.set(KEY, damaged);
      const reopened = await app.device.launch();
      expect([reopened.loadState.get().damaged, reopened.journal.get().days.length]).toEqual([1, 1]);
      await reopened.save([morning(MONDAY)]);
      await reopened.sync();
      expect(values.get(KEY)).toBe(damaged);
      const later = await app.device.launch();
      expect(later.day(MONDAY)).toMatchObject({ morning: { energy: 4 }, reflection: { text: 'Sent' } });
      expect(later.loadState.get().damaged).toBe(0);
    },
  );

  test('damaged sync state loses no entry, sent or unsent', async () => {
    await app.save([reflect(TUESDAY, 'Unsent')]);
    values.set('state', '{"ver');
    await (await app.device.launch()).sync();
    expect((await signedIn(server)).journal.get()).toEqual(app.journal.get());
  });

  test('unreadable storage is a failure, never an empty journal, and can be tried again', async () => {
    const replica = app.device.newReplica();
    jest.spyOn(app.device.storage, 'getMany').mockRejectedValueOnce(new Error('Disk I/O error'));
    await expect(replica.open()).rejects.toThrow('Disk I/O error');
    expect(replica.loadState.get().status).toBe('failed');
    await replica.open();
    expect(replica.journal.get().days).toHaveLength(2);
  });

  test.each(['state', KEY])('a newer format in %s is a failure, and nothing is written', async (key) => {
    values.set(key, '{"version":3}');
    const before = new Map(values);
    await expect(app.device.launch()).rejects.toThrow('newer version');
    expect(values).toEqual(before);
  });
});

describe('on the server', () => {
  const stored = (key) => server.journal(CIPHER.journalId).records.get(key);

  test.each([
    ['altered', () => `${stored(KEY).sealed.slice(0, 100)}AAAA${stored(KEY).sealed.slice(104)}`],
    ['swapped for another day’s', () => stored(`day/${TUESDAY}`).sealed],
  ])('a record that was %s is not merged, and is healed by a device that has it', async (_how, damaged) => {
    stored(KEY).sealed = damaged();
    const [second, third] = [await signedIn(server), await signedIn(server)];
    await syncAll(second, third);
    expect([second.day(MONDAY), Boolean(second.store.records.get(KEY).unreadable)]).toEqual([
      undefined,
      true,
    ]);
    server.requests = [];
    await syncAll(second, third);
    expect(server.requests.flatMap(({ keys }) => keys)).toEqual([]);

    await syncAll(app, second);
    expect(second.day(MONDAY).reflection.text).toBe('Sent');
    expect(second.store.records.get(KEY).unreadable).toBeUndefined();
  });

  test('a record of a later format stops the sync, and is not written over', async () => {
    const sealed = (stored(KEY).sealed = CIPHER.seal(KEY, '{"version":2}'));
    await expect(signedIn(server)).rejects.toMatchObject({ problem: 'outdated' });
    expect(stored(KEY).sealed).toBe(sealed);
  });

  test('no record can take the place of the device’s own values', async () => {
    await app.writeValue('drafts', 'Mine');
    const records = ['state', 'value/drafts'].map((key) => ({ key, base: null, sealed: 'AAAA' }));
    await server.sync({ journal: CIPHER.journalId, cursor: null, limit: 9, records });
    await app.sync();
    expect(await (await app.device.launch()).readValue('drafts')).toBe('Mine');
  });
});
