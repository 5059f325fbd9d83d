import { morning, reflect, signedIn, syncAll } from './testing/device';
import { ModelServer } from './testing/model-server';

const TODAY = '2026-03-10';

let server, app;
beforeEach(async () => {
  server = new ModelServer(2);
  app = await signedIn(server);
  server.refuse = (_table, row) => (row.text === 'Odd' || row.localDate > '2027') && 'is odd';
});

test('discarding a refused edit brings back the account’s version, even one that arrived meanwhile', async () => {
  const other = await signedIn(server);
  await app.save([reflect(TODAY, 'Odd')]);
  await other.save([reflect(TODAY, 'From the laptop')]);
  await syncAll(other, app);
  expect(app.unsentChanges()).toEqual([
    { table: 'reflections', key: { localDate: TODAY }, removed: false, refused: 'is odd' },
  ]);
  await app.discard(app.unsentChanges());
  await syncAll(app, other);
  for (const each of [app, other]) expect(each.day(TODAY).reflection.text).toBe('From the laptop');
  expect(app.unsent()).toBe(0);
});

test('an entry on a date that the server refuses can be discarded', async () => {
  await app.save([morning('2031-01-01')]);
  await app.sync();
  await app.discard(app.unsentChanges());
  expect([app.journal.get().days, app.unsent()]).toEqual([[], 0]);
  await app.sync();
  expect(app.store.contents.unsent.size).toBe(0);
});

test('a refused entry that has since been edited is not discarded', async () => {
  await app.save([reflect(TODAY, 'Odd')]);
  await app.sync();
  const refused = app.unsentChanges();
  await app.save([reflect(TODAY, 'Mended')]);
  await app.discard(refused);
  await app.sync();
  expect(server.rows('reflections')).toMatchObject([{ text: 'Mended' }]);
});
