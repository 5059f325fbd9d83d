import { wipeReplica, wipeSent } from '.';
import { datesEnding } from '../calendar';
import { standingOn } from '../scoring';
import { Device, log, morning, reflect, signedIn, tag, tagId, unreflect } from './testing/device';
import { ModelServer } from '../sync/testing/model-server';

const TODAY = '2026-03-10';
const newDevice = () => new Device(new ModelServer());

describe('saving', () => {
  test('survives a restart, still marked as unsent', async () => {
    const device = newDevice();
    await (await device.launch()).save([morning(TODAY), reflect(TODAY, 'Fine')]);
    const app = await device.launch();
    expect(app.day(TODAY)).toMatchObject({ morning: { energy: 4 }, reflection: { text: 'Fine' } });
    expect(app.unsent()).toBe(2);
    expect(device.storage.writes.at(-1)).toEqual(['state', `day/${TODAY}`]);
  });

  test('edits the row with the same key, which keeps its id and creation time', async () => {
    const app = await newDevice().launch();
    await app.save([morning(TODAY, 4)]);
    const [{ id, createdAt }] = (await app.rows()).checkins;
    app.device.server.advance(5000);
    await app.save([morning(TODAY, 2)]);
    expect((await app.rows()).checkins).toMatchObject([{ id, createdAt, energy: 2 }]);
  });

  test('quietly is durable at once, and shows at the next refresh', async () => {
    const device = newDevice();
    const app = await device.launch();
    const { revision, journal } = app;
    const before = revision.get();
    await app.save([morning(TODAY)], { quiet: true });
    expect([revision.get(), journal.get().days]).toEqual([before, []]);
    expect((await device.launch()).day(TODAY)).toMatchObject({ morning: { energy: 4 } });
    await app.whenComplete();
    expect(app.day(TODAY)).toMatchObject({ morning: { energy: 4 } });
  });

  test('keeps none of a batch with an invalid entry', async () => {
    const app = await newDevice().launch();
    await expect(app.save([reflect(TODAY, 'Fine'), morning(TODAY, 6)])).rejects.toThrow('energy in checkins');
    expect((await app.device.launch()).journal.get().days).toEqual([]);
  });

  test('rejects when storage is full, shows nothing as saved, and works again afterwards', async () => {
    const app = await newDevice().launch();
    app.device.storage.onWrite = () => {
      throw new Error('Full');
    };
    await expect(app.save([morning(TODAY)])).rejects.toThrow('Full');
    expect(app.journal.get().days).toEqual([]);
    app.device.storage.onWrite = () => undefined;
    await app.save([morning(TODAY)]);
    expect(app.day(TODAY).morning.energy).toBe(4);
  });

  test('erases the text of a removed entry', async () => {
    const app = await newDevice().launch();
    await app.save([reflect(TODAY, 'Private')]);
    await app.save([unreflect(TODAY)]);
    expect(app.journal.get().days).toEqual([]);
    expect([...app.device.storage.values.values()].join()).not.toContain('Private');
  });

  test('changes only the day that it touches, and sync changes none', async () => {
    const app = await signedIn(new ModelServer());
    await app.save([...datesEnding(TODAY, 4).map((date) => morning(date)), tag(tagId(1), 'Walk')]);
    const before = app.journal.get();
    await app.sync();
    expect(app.journal.get()).toBe(before);

    await app.save([log(tagId(1), TODAY)]);
    const after = app.journal.get();
    expect(after.days.map((day, at) => day === before.days[at])).toEqual([true, true, true, false]);
    expect(after.tags).toBe(before.tags);
  });
});

describe('ten years with full-length reflections', () => {
  const device = newDevice();
  const dates = datesEnding(TODAY, 3650);
  beforeAll(async () => {
    const changes = dates.flatMap((date, at) => [
      morning(date, 1 + (at % 5)),
      reflect(date, '🌧'.repeat(1000)),
    ]);
    await (await device.launch()).save(changes);
  }, 60_000);

  test('open on the newest days, with the right score, and then complete in one step', async () => {
    const replica = device.newReplica();
    const seen = [];
    replica.journal.subscribe(() => {
      const { days, complete } = replica.journal.get();
      const { value } = standingOn(replica.history(), TODAY);
      seen.push({ days: days.length, complete, value });
    });
    replica.loadState.subscribe(() => void replica.writeValue('draft', 'Typed while the rest loads'));
    await replica.open();
    expect(seen).toEqual([
      { days: 200, complete: false, value: seen[1].value },
      { days: 3650, complete: true, value: expect.any(Number) },
    ]);
  }, 60_000);

  test('sync to a new device and are wiped, within the limit of 999 keys at a time', async () => {
    await (await device.launch()).sync();
    const app = await signedIn(device.server);
    expect(app.journal.get().days).toHaveLength(3650);
    await app.save([morning(TODAY, 1)]);
    await wipeSent(app.device, [], () => 'new');
    expect(app.device.storage.values.size).toBe(2);
  }, 120_000);

  test('have no large stored value', () => {
    const sizes = [...device.storage.values.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(25_000);
  });

  test('take a save to any date while they load, touching that date alone', async () => {
    const replica = device.newReplica();
    const opened = replica.open();
    await replica.save([morning(dates[0], 5)]);
    expect(device.storage.writes.at(-1)).toEqual(['state', `day/${dates[0]}`]);
    expect(replica.journal.get().days).toHaveLength(200);
    await opened;
    expect(replica.journal.get().days[0]).toMatchObject({ morning: { energy: 5 }, reflection: {} });
  }, 60_000);
});

test('is not ready until it has found the check-ins behind a long run of other entries', async () => {
  const device = newDevice();
  const dates = datesEnding(TODAY, 400);
  await (await device.launch()).save(dates.map((date, at) => (at < 5 ? morning(date) : reflect(date, 'Hm'))));
  const replica = device.newReplica();
  const ratedWhenReady = [];
  replica.loadState.subscribe(() => ratedWhenReady.push(replica.history().rated.length));
  await replica.open();
  expect(ratedWhenReady).toEqual([5]);
});

describe('two tabs', () => {
  test('keep both of two saves to one date, though neither heard of the other', async () => {
    const device = newDevice();
    const [left, right] = [await device.launch(), await device.launch()];
    await Promise.all([left.save([morning(TODAY)]), right.save([reflect(TODAY, 'Fine')])]);
    await left.refresh();
    expect(left.day(TODAY)).toMatchObject({ morning: { energy: 4 }, reflection: { text: 'Fine' } });
    expect(right.day(TODAY)).toEqual(left.day(TODAY));
  });

  test('catch up after missing any number of writes', async () => {
    const device = newDevice();
    const [left, right] = [await device.launch(), await device.launch()];
    for (const date of datesEnding(TODAY, 40)) await left.save([morning(date)]);
    expect((await right.whenComplete()).days).toHaveLength(40);
  });

  test('write nothing after a wipe, even once the same person has signed in again', async () => {
    const device = newDevice();
    const stale = await device.launch();
    await stale.save([reflect(TODAY, 'Private')]);
    await stale.writeValue('draft', 'Private');
    await wipeReplica(device);
    await expect(stale.writeValue('draft', 'Private')).rejects.toThrow('removed from this device');
    expect(device.storage.values.size).toBe(0);
    await device.launch();
    await expect(stale.save([morning(TODAY)])).rejects.toThrow('removed from this device');
  });
});
