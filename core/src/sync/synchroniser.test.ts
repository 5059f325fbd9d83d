import { datesEnding } from '../calendar';
import { DEFAULT_SETTINGS } from '../journal';
import {
  Device,
  log,
  morning,
  reflect,
  signedIn,
  syncAll,
  tag,
  tagId,
  unreflect,
  untag,
} from './testing/device';
import { ModelServer } from './testing/model-server';

const TODAY = '2026-03-10';
const YEAR = 365 * 86_400_000;
const texts = (server) => server.rows('reflections').map((row) => row.text);

let server, a, b;
beforeEach(async () => {
  server = new ModelServer(7);
  [a, b] = [await signedIn(server), await signedIn(server)];
});

describe('pushing', () => {
  test('a stalled request, a kill and two offline launches leave exactly one version', async () => {
    await a.save([morning(TODAY)]);
    a.device.line = (request) => server.transport(request).then(() => Promise.reject(new Error('Stalled')));
    await expect(a.sync()).rejects.toThrow('Stalled');
    a.device.line = () => Promise.reject(new Error('Offline'));
    for (let launch = 0; launch < 2; launch++)
      await expect((await a.device.launch()).sync()).rejects.toThrow();
    a.device.line = server.transport;
    await (await a.device.launch()).sync();
    expect(server.rows('checkins')).toHaveLength(1);
    expect(server.pushed('checkins')).toEqual([server.rows('checkins')[0], server.rows('checkins')[0]]);
  });

  test('an edit made while its row is on the way is sent too', async () => {
    await a.save([reflect(TODAY, 'First')]);
    a.device.line = async (request) => {
      a.device.line = server.transport;
      await a.save([reflect(TODAY, 'Second')]);
      return server.transport(request);
    };
    await a.sync();
    expect(texts(server)).toEqual(['Second']);
  });

  test('an answer that is not the server’s acknowledges nothing', async () => {
    await a.save([reflect(TODAY, 'Kept')]);
    a.device.line = async () => ({ status: 'Please sign in to the Wi-Fi' });
    await expect(a.sync()).rejects.toThrow();
    expect(a.unsent()).toBe(1);
  });

  test('pages are bounded in rows and bytes, with tags and the person’s own entries first', async () => {
    server = new ModelServer();
    a = await signedIn(server);
    const dates = datesEnding('2026-03-09', 1200);
    const imported = dates.flatMap((date) => [log(tagId(1), date), reflect(date, 'é'.repeat(1000))]);
    await a.save([...imported, tag(tagId(1), 'Walk')], { weak: true });
    await a.save([morning(TODAY)]);
    server.requests = [];
    await a.sync();
    expect(server.requests[0].changes).toMatchObject({ tags: [{}], checkins: [{}] });
    for (const { changes } of server.requests) {
      expect(Object.values(changes).flat().length).toBeLessThanOrEqual(1000);
      expect(Buffer.byteLength(JSON.stringify(changes))).toBeLessThan(600_000);
    }
    expect(a.unsent()).toBe(0);
    expect((await signedIn(server)).journal.get().days).toHaveLength(1201);
  }, 60_000);

  test('pages shrink until they fit a poor line', async () => {
    await a.save(datesEnding(TODAY, 100).map((date) => reflect(date, 'Hm')));
    a.device.line = async (request) => {
      if (request.changes.reflections?.length > 20) throw new Error('Timed out');
      return server.transport(request);
    };
    for (let tries = 0; tries < 20; tries++) await a.sync().catch(() => undefined);
    expect(texts(server)).toHaveLength(100);
  });

  test('a new device on a poor line gets the history, and sends what was entered meanwhile', async () => {
    server = new ModelServer();
    a = await signedIn(server);
    await a.save(datesEnding(TODAY, 300).map((date) => reflect(date, 'Hm')));
    await a.sync();
    const fresh = await new Device(server).launch();
    await fresh.save([morning(TODAY)]);
    fresh.device.line = async (request) => {
      const answer = await server.transport(request);
      if (answer.changes.reflections?.length > 100) throw new Error('Timed out');
      return answer;
    };
    for (let tries = 0; tries < 20; tries++) await fresh.sync().catch(() => undefined);
    expect(fresh.journal.get().days).toHaveLength(300);
    expect(server.rows('checkins')).toHaveLength(1);
  });

  test('a refused row is kept, holds up no other, and is tried again on the next launch', async () => {
    server.refuse = (_table, row) => row.text === 'Odd' && 'text: is odd';
    await a.save([reflect('2026-03-09', 'Odd'), reflect(TODAY, 'Fine')]);
    await syncAll(a);
    expect(texts(server)).toEqual(['Fine']);
    expect(server.pushed('reflections')).toHaveLength(2);
    expect(a.day('2026-03-09').reflection.text).toBe('Odd');

    server.refuse = () => undefined;
    await (await a.device.launch()).sync();
    expect(texts(server).sort()).toEqual(['Fine', 'Odd']);
  });
});

describe('merging', () => {
  test.each([3 * YEAR, -3 * YEAR])(
    'both devices’ changes survive a clock that is %d ms out',
    async (skew) => {
      await a.save([reflect(TODAY, 'Draft'), tag(tagId(1), 'Walk'), tag(tagId(2), 'Meeting')]);
      await syncAll(a, b);
      await a.save([reflect(TODAY, 'Edited'), untag(tagId(1))]);
      await a.sync();
      b.device.skew = skew;
      await b.save([log(tagId(2), TODAY), log(tagId(1), TODAY)]);
      await syncAll(b, a);
      for (const app of [a, b]) {
        expect(app.day(TODAY)).toMatchObject({ reflection: { text: 'Edited' }, tagIds: [tagId(2)] });
        expect(app.journal.get().tags).toMatchObject([{ name: 'Meeting' }]);
      }
    },
  );

  test('a clock years ahead is corrected before sending, and does not win for ever', async () => {
    a.device.skew = 5 * YEAR;
    await a.save([reflect(TODAY, 'From the future')]);
    await a.sync();
    expect(Date.parse(server.pushed('reflections')[0].updatedAt)).toBe(server.time);
    server.advance(1000);
    await b.save([reflect(TODAY, 'A second later')]);
    await syncAll(b, a);
    expect(a.day(TODAY).reflection.text).toBe('A second later');
  });

  test('an edit beats the version that it replaced, even with the clock at 1970', async () => {
    await a.save([reflect(TODAY, 'First')]);
    await syncAll(a, b);
    b.device.skew = -server.time;
    await b.save([reflect(TODAY, 'Second')]);
    await b.sync();
    expect(texts(server)).toEqual(['Second']);
  });

  test('a field that a form saved unchanged does not undo another device’s edit', async () => {
    await a.save([reflect(TODAY, 'First')]);
    await syncAll(a, b);
    await a.save([reflect(TODAY, 'Edited'), reflect('2026-03-09', 'Added')]);
    server.advance(1000);
    await b.save([reflect(TODAY, 'First'), unreflect('2026-03-09')]);
    await syncAll(a, b);
    expect(texts(server).sort()).toEqual(['Added', 'Edited']);
  });

  test('settings saved before the first pull do not replace the account’s', async () => {
    await a.save([{ table: 'settings', put: { ...DEFAULT_SETTINGS, dayStart: '15:00' } }]);
    await a.sync();
    server.advance(1000);
    const fresh = await new Device(server).launch();
    await fresh.save([{ table: 'settings', put: { ...DEFAULT_SETTINGS, timezone: 'Asia/Tokyo' } }]);
    await fresh.sync();
    expect(fresh.journal.get().settings.dayStart).toBe('15:00');
  });

  test('a pulled row that this version cannot read holds up no other', async () => {
    const updatedAt = new Date(server.time).toISOString();
    server.put('checkins', { localDate: TODAY, kind: 'midday', updatedAt });
    server.put('reflections', { localDate: TODAY, text: 'Readable', updatedAt });
    await a.sync();
    expect(a.day(TODAY)).toEqual({ localDate: TODAY, tagIds: [], reflection: expect.anything() });
  });
});

describe('after a restore from backup', () => {
  test('devices send back what the server lacks, deletions included', async () => {
    await a.save([reflect('2026-03-08', 'To be deleted')]);
    await a.sync();
    const restore = server.backUp();
    await a.save([unreflect('2026-03-08'), reflect('2026-03-09', 'Since the backup')]);
    await a.sync();
    restore();
    await b.save(datesEnding('2026-03-05', 5).map((date) => morning(date)));
    await syncAll(b, a);
    expect(texts(server)).toEqual(['Since the backup']);
    expect(await b.rows()).toEqual(await a.rows());
  });

  test('a cursor that the server refuses starts the sync over', async () => {
    await a.transact((transaction) => transaction.update({ cursor: 'nonsense' }));
    await a.save([reflect(TODAY, 'Kept')]);
    await expect(a.sync()).rejects.toThrow('Bad cursor');
    await a.sync();
    expect(texts(server)).toEqual(['Kept']);
  });
});

test('pages after the first are stored in one write, also when the line then drops', async () => {
  const server = new ModelServer(4);
  const first = await new Device(server).launch();
  await first.save(datesEnding('2026-03-10', 16).map((date) => reflect(date, 'Long day')));
  await first.sync();

  const device = new Device(server);
  const app = await device.launch();
  let pages = 3;
  device.line = (request) => (pages-- > 0 ? server.transport(request) : Promise.reject(new Error('Offline')));
  const before = device.storage.writes.length;
  await expect(app.sync()).rejects.toThrow('Offline');
  expect(device.storage.writes.length - before).toBe(2);
  expect(app.journal.get().days).toHaveLength(12);

  pages = Infinity;
  await app.sync();
  expect(app.journal.get().days).toHaveLength(16);
});
