import { ModelServer } from '../sync/testing/model-server';
import { checkIn, Device, morning, reflect, signedIn, syncAll, unreflect } from './testing/device';

const DAY = '2026-03-10';
const YEAR = 365 * 86_400_000;
const goal = (text, done = false, startedFrom?) => ({
  table: 'goals',
  put: { localDate: DAY, text, done },
  startedFrom,
});

let server, phone, laptop;
beforeEach(async () => {
  server = new ModelServer();
  [phone, laptop] = [await signedIn(server), await signedIn(server)];
});

/** The day as both devices have it once they have met. */
async function merged() {
  await syncAll(phone, laptop);
  expect(laptop.journal.get()).toEqual(phone.journal.get());
  return phone.day(DAY);
}

async function inTurn(onPhone, onLaptop) {
  server.advance(1000);
  await phone.save(onPhone);
  server.advance(1000);
  await laptop.save(onLaptop);
}

describe('edits that did not see each other', () => {
  test('keep both ratings and both texts of one evening, until the person tidies them', async () => {
    await inTurn(
      [checkIn(DAY, 'evening', { day: 1 }), reflect(DAY, 'A long day')],
      [checkIn(DAY, 'evening', { recovery: 4 }), reflect(DAY, 'ok')],
    );
    expect(await merged()).toMatchObject({
      evening: { day: 1, recovery: 4 },
      reflection: { text: 'A long day\n\nok', conflicted: true },
    });
    await laptop.save([reflect(DAY, 'A long day, but ok', 'A long day\n\nok')]);
    expect((await merged()).reflection).toEqual({ localDate: DAY, text: 'A long day, but ok' });
  });

  test('keep different settings, also from a device that has never synced', async () => {
    const tablet = await new Device(server).launch();
    await phone.set({ dayStart: '15:00' });
    await laptop.set({ country: 'IE' });
    await tablet.set({ eveningReminder: '21:00' });
    await syncAll(phone, laptop, tablet);
    expect(phone.journal.get().settings).toMatchObject({
      dayStart: '15:00',
      country: 'IE',
      eveningReminder: '21:00',
    });
  });

  test('of one rating give the later, by the server’s clock', async () => {
    phone.device.skew = 3 * YEAR;
    await phone.sync();
    await inTurn([morning(DAY, 1)], [morning(DAY, 5)]);
    expect((await merged()).morning.energy).toBe(5);
  });

  test('with the same text are one text', async () => {
    await inTurn([goal('Leave by six')], [goal('Leave by six', true)]);
    expect((await merged()).goal).toEqual({ localDate: DAY, text: 'Leave by six', done: true });
  });

  test('undo a later deletion, and the entry comes back whole', async () => {
    await phone.save([goal('Leave by six')]);
    await merged();
    await inTurn([goal('Leave by six', true)], [{ table: 'goals', remove: { localDate: DAY } }]);
    expect((await merged()).goal).toMatchObject({ text: 'Leave by six', done: true });
  });

  test('of a generated insight end as one, which an answer on either device settles', async () => {
    const insight = (topic) => ({
      localDate: DAY,
      topic,
      suggestionId: topic,
      state: 'new',
    });
    await phone.save([{ table: 'insights', put: insight('lowSleep') }], { generated: true });
    await phone.save([{ table: 'insights', put: { ...insight('lowSleep'), state: 'tried' } }]);
    server.advance(1000);
    await laptop.save([{ table: 'insights', put: insight('rising') }], { generated: true });
    expect((await merged()).insight).toMatchObject({
      topic: 'lowSleep',
      suggestionId: 'lowSleep',
      state: 'tried',
    });
  });
});

test.each([3 * YEAR, -60 * YEAR])(
  'an edit beats the one that it saw, with a clock that is %d ms out',
  async (skew) => {
    await phone.save([morning(DAY, 1), reflect(DAY, 'First')]);
    await merged();
    laptop.device.skew = skew;
    await laptop.save([morning(DAY, 2), reflect(DAY, 'Second')]);
    await merged();
    await phone.save([morning(DAY, 3)]);
    expect(await merged()).toMatchObject({ morning: { energy: 3 }, reflection: { text: 'Second' } });
  },
);

test('deleted text is not brought back by a device that still had it', async () => {
  const tablet = await signedIn(server);
  await phone.save([reflect(DAY, 'Private')]);
  await merged();
  await phone.save([unreflect(DAY)]);
  await tablet.save([reflect(DAY, 'New')]);
  await syncAll(phone, tablet);
  expect((await merged()).reflection.text).toBe('New');
});

describe('a draft', () => {
  test('does not replace text that arrived after it was begun', async () => {
    await phone.save([reflect(DAY, 'Today was long')]);
    await merged();
    server.advance(1000);
    await laptop.save([reflect(DAY, 'Tod', '')]);
    expect((await merged()).reflection.text).toBe('Today was long\n\nTod');
  });

  test('that was emptied does not delete a goal set since', async () => {
    await phone.save([goal('Walk')]);
    await phone.save([goal('Leave by six', false, 'Walk')]);
    await phone.save([{ table: 'goals', remove: { localDate: DAY }, startedFrom: 'Walk' }]);
    expect(phone.day(DAY).goal.text).toBe('Leave by six');
  });
});

describe('an import', () => {
  const imported = [morning(DAY, 1), reflect(DAY, 'Imported')];

  test('never beats what was entered, even earlier and unseen', async () => {
    await phone.save([morning(DAY, 5), reflect(DAY, 'Entered')]);
    server.advance(1000);
    await laptop.save(imported, { importId: 'diary' });
    expect(await merged()).toMatchObject({ morning: { energy: 5 }, reflection: { text: 'Entered' } });
  });

  test('does not bring back what was deleted', async () => {
    await phone.save(imported, { importId: 'diary' });
    await phone.save([unreflect(DAY)]);
    await laptop.save(imported, { importId: 'unaware' });
    await phone.save(imported, { importId: 'newer' });
    expect((await merged()).reflection).toBeUndefined();
    expect(laptop.wasDeleted('reflections', { localDate: DAY })).toBe(true);
  });

  test('is undone on any device, but for what has been edited, and can then be made again', async () => {
    await phone.save(imported, { importId: 'diary' });
    await merged();
    await phone.save([checkIn(DAY, 'morning', { energy: 1, mood: 3 })]);
    await laptop.undoImport('diary');
    expect(await merged()).toEqual({
      localDate: DAY,
      tagIds: [],
      morning: expect.objectContaining({ energy: 1, mood: 3 }),
    });
    await laptop.save(imported, { importId: 'again' });
    expect((await merged()).reflection.text).toBe('Imported');
  });
});

test('fields, values, tables and records of a later release are kept and sent back', async () => {
  const later = (fields) => [{ id: 'later', at: 1, says: 'present', fields, signature: 'kept' }];
  await phone.transact((transaction) => {
    transaction.merge(`day/${DAY}`, {
      [`checkins/${DAY}/morning`]: later({ energy: 2, mood: 7, focus: 5 }),
      [`naps/${DAY}`]: later({ minutes: 20 }),
    });
    transaction.merge('habits/1', { 'habits/1': later({ name: 'Read' }) });
  });
  expect((await merged()).morning).toMatchObject({ energy: 2, mood: null });
  await laptop.save([morning(DAY, 3)]);
  await laptop.sync();
  const { records } = (await (await signedIn(server)).device.launch()).store;
  expect(records.get('habits/1').rows).toEqual({ 'habits/1': later({ name: 'Read' }) });
  const { rows } = records.get(`day/${DAY}`);
  expect(rows[`naps/${DAY}`]).toEqual(later({ minutes: 20 }));
  expect(rows[`checkins/${DAY}/morning`]).toContainEqual({
    id: 'later',
    at: 1,
    fields: { mood: 7, focus: 5 },
    signature: 'kept',
  });
});
