import { log, signedIn, syncAll, tag, tagId, unlog, untag } from '../store/testing/device';
import { ModelServer } from '../sync/testing/model-server';

const [MONDAY, TUESDAY] = ['2026-03-02', '2026-03-03'];
const [OLDER, NEWER] = [tagId(9), tagId(1)];
const logsOf = (app) => app.journal.get().days.map((day) => [day.localDate, ...day.tagIds]);

let phone, laptop;
beforeEach(async () => {
  const server = new ModelServer();
  [phone, laptop] = [await signedIn(server), await signedIn(server)];
  await phone.save([tag(OLDER, 'Walk'), log(OLDER, MONDAY)]);
  server.advance(1000);
  await laptop.save([tag(NEWER, 'walk ', { kind: 'drainer' }), log(NEWER, MONDAY), log(NEWER, TUESDAY)]);
});

test('tags of one name are one, with the logs of both, in the journal and in an export', async () => {
  await syncAll(phone, laptop);
  expect(phone.journal.get().tags).toEqual([{ id: OLDER, name: 'walk ', kind: 'drainer', archived: false }]);
  expect(logsOf(laptop)).toEqual([
    [MONDAY, OLDER],
    [TUESDAY, OLDER],
  ]);
  expect(await laptop.rows()).toMatchObject({
    tags: [{ id: OLDER }],
    taglogs: [{ tagId: OLDER }, { tagId: OLDER }],
  });
});

test('they are renamed, unlogged and deleted as one', async () => {
  await syncAll(phone, laptop);
  await phone.save([tag(OLDER, 'Run'), unlog(OLDER, MONDAY)]);
  expect([phone.journal.get().tags.length, logsOf(phone)]).toEqual([1, [[TUESDAY, OLDER]]]);
  await phone.save([untag(OLDER)]);
  expect(phone.journal.get()).toMatchObject({ tags: [], days: [] });
});

test('a deleted tag stays deleted, with its logs, and takes no tag that its deleter never saw', async () => {
  await phone.sync();
  const tablet = await signedIn(phone.device.server);
  await phone.save([untag(OLDER)]);
  await tablet.save([tag(OLDER, 'Stroll'), log(OLDER, '2026-03-04')]);
  await syncAll(phone, tablet, laptop);
  expect(logsOf(tablet)).toEqual([
    [MONDAY, NEWER],
    [TUESDAY, NEWER],
  ]);
});

test('an imported tag outlives the undoing of its import while it is logged elsewhere', async () => {
  const [logged, inBoth, unused] = [tagId(2), tagId(3), tagId(4)];
  await phone.save([tag(logged, 'Gym'), tag(inBoth, 'Nap'), tag(unused, 'Tea')], { importId: 'first' });
  await syncAll(phone, laptop);
  await laptop.save([log(logged, TUESDAY)]);
  await phone.save([log(inBoth, TUESDAY)], { importId: 'second' });
  await phone.undoImport('first');
  await syncAll(phone, laptop);
  const names = () => phone.journal.get().tags.map(({ name }) => name);
  expect(names()).toEqual(['Gym', 'Nap', 'walk ']);
  await phone.undoImport('second');
  expect(names()).toEqual(['Gym', 'walk ']);
});
