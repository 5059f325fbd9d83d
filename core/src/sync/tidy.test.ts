import { datesEnding } from '../calendar';
import { scoresOf } from '../scoring';
import { Device, log, morning, signedIn, syncAll, tag, tagId, untag } from './testing/device';
import { ModelServer } from './testing/model-server';

const DATES = datesEnding('2026-03-10', 6);

let server, a, b;
beforeEach(async () => {
  server = new ModelServer(3);
  [a, b] = [await signedIn(server), await signedIn(server)];
});
const logs = () => server.rows('taglogs').map((row) => `${row.localDate} ${row.tagId[0]}`);

describe('tags of one name', () => {
  test('become one tag with the logs of both, and late logs follow', async () => {
    await a.save([tag(tagId(2), 'Walk'), log(tagId(2), DATES[0]), log(tagId(2), DATES[1])]);
    await a.sync();
    const late = await signedIn(server);
    await b.save([tag(tagId(1), 'walk '), log(tagId(1), DATES[1]), log(tagId(1), DATES[2])]);
    await syncAll(b, a);
    await late.save([log(tagId(2), DATES[3])]);
    await syncAll(late, a);
    expect(a.journal.get().tags).toMatchObject([{ id: tagId(1) }]);
    expect(logs().sort()).toEqual(DATES.slice(0, 4).map((date) => `${date} 1`));
  });

  test('keep what the person entered over what was imported, also when the import is undone', async () => {
    const imported = [tag(tagId(1), 'walk', { kind: 'drainer' })];
    await a.save(imported, { weak: true });
    await b.save([tag(tagId(2), 'Walk'), log(tagId(2), DATES[0])]);
    await syncAll(a, b);
    await a.removeWeak(imported);
    await syncAll(a, b);
    expect(b.journal.get().tags).toEqual([{ id: tagId(1), name: 'Walk', kind: 'booster', archived: false }]);
    expect(logs()).toEqual([`${DATES[0]} 1`]);
  });
});

describe('a tag that is deleted while a namesake is merged into it', () => {
  const stored = (app) => [...app.device.storage.values.values()].join();
  beforeEach(async () => {
    await a.save([tag(tagId(1), 'Walk'), log(tagId(1), DATES[0])]);
    await a.sync();
    await b.save([tag(tagId(2), 'Walk'), log(tagId(2), DATES[1])]);
    server.advance(1000);
  });
  function expectOnlyTheNamesakesLog() {
    expect(server.rows('tags')).toMatchObject([{ name: 'Walk' }]);
    expect(logs()).toEqual([`${DATES[1]} 1`]);
  }

  test('keeps the namesake’s logs when the merge arrives first, and its device never returns', async () => {
    await a.save([untag(tagId(1))]);
    await b.sync();
    await (await a.device.launch()).sync();
    expectOnlyTheNamesakesLog();
  });

  test('keeps them when the deletion arrives first, and its device never returns', async () => {
    b.device.line = async (request) => {
      if (request.changes.tags?.some((row) => row.mergedInto)) throw new Error('Offline');
      return server.transport(request);
    };
    await expect(b.sync()).rejects.toThrow('Offline');
    await a.save([untag(tagId(1))]);
    await a.sync();
    b.device.line = server.transport;
    await b.sync();
    expectOnlyTheNamesakesLog();
  });

  test('goes with all its logs, and its name, if the person had seen the merge', async () => {
    await syncAll(b, a);
    await a.save([untag(tagId(1))]);
    await b.save([log(tagId(1), DATES[2])]);
    await syncAll(a, b);
    expect([server.rows('tags'), logs()]).toEqual([[], []]);
    expect(stored(a) + stored(b)).not.toContain('Walk');
  });
});

test('a deleted tag’s logs leave the export at once, and the server on the next sync', async () => {
  await a.save([tag(tagId(1), 'Walk'), log(tagId(1), DATES[0])]);
  await a.sync();
  await a.save([untag(tagId(1))]);
  expect((await a.rows()).taglogs).toEqual([]);
  await a.sync();
  expect(logs()).toEqual([]);
});

describe('scores', () => {
  const onServer = () => server.rows('scores').map(({ updatedAt, ...score }) => score);
  beforeEach(async () => {
    await a.save(DATES.slice(0, 5).map((date, at) => morning(date, 1 + at)));
    await a.sync();
  });

  test('are sent only after a complete pull, and only where they changed', async () => {
    const fresh = await new Device(server).launch();
    await fresh.save([morning(DATES[5], 1)]);
    server.requests = [];
    await fresh.sync();
    expect(server.pushed('scores')).toMatchObject([{ localDate: DATES[5] }]);
    expect(onServer()).toEqual(scoresOf(fresh.history()));
    expect(onServer()).toHaveLength(4);
  });

  test('are removed when they no longer exist', async () => {
    await a.save([{ table: 'checkins', remove: { localDate: DATES[0], kind: 'morning' } }]);
    await a.sync();
    expect(onServer().map((score) => score.localDate)).toEqual(DATES.slice(3, 5));
  });

  test('are not corrected back and forth by devices that disagree', async () => {
    server.refuse = (table, row) => table === 'checkins' && row.energy === 2 && 'energy: refused';
    await b.sync();
    await b.save([morning(DATES[4], 2)]);
    await syncAll(b, a);
    server.requests = [];
    await syncAll(b, a);
    expect(server.pushed('scores')).toEqual([]);
  });
});
