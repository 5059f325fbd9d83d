import { log, reflect, signedIn, syncAll, tag, tagId, unreflect } from './testing/device';
import { ModelServer } from './testing/model-server';

const [MONDAY, TUESDAY] = ['2026-03-09', '2026-03-10'];
const weak = { weak: true };

let server, a, b;
const texts = () => server.rows('reflections').map((row) => row.text);
beforeEach(async () => {
  server = new ModelServer();
  [a, b] = [await signedIn(server), await signedIn(server)];
});

describe('an imported row', () => {
  test('never replaces one entered on this device', async () => {
    await a.save([reflect(MONDAY, 'Entered')]);
    await a.save([reflect(MONDAY, 'Imported')], weak);
    expect(a.day(MONDAY).reflection.text).toBe('Entered');
  });

  test('loses to an earlier entry from another device that was not yet pulled, whatever its clock', async () => {
    b.device.skew = -server.time;
    await b.save([reflect(MONDAY, 'Entered')]);
    server.advance(60_000);
    await a.save([reflect(MONDAY, 'Imported')], weak);
    await syncAll(a, b);
    expect(a.day(MONDAY).reflection.text).toBe('Entered');
  });

  test('can restore a deleted entry, and still loses to one entered after the deletion', async () => {
    await a.save([reflect(MONDAY, 'Old'), reflect(TUESDAY, 'Old')]);
    await a.save([unreflect(MONDAY), unreflect(TUESDAY)]);
    await syncAll(a, b);
    await b.save([reflect(MONDAY, 'Entered')]);
    server.advance(60_000);
    await a.save([reflect(MONDAY, 'Imported'), reflect(TUESDAY, 'Imported')], weak);
    await syncAll(a, b);
    expect(texts()).toEqual(['Entered', 'Imported']);
  });
});

describe('undoing an import', () => {
  const imported = [reflect(MONDAY, 'Imported'), reflect(TUESDAY, 'Imported')];

  test('leaves what was edited since, here or on a device not yet heard from', async () => {
    await a.save([...imported, reflect('2026-03-08', 'Imported')], weak);
    await syncAll(a, b);
    await a.save([reflect(MONDAY, 'Edited here')]);
    await b.save([reflect(TUESDAY, 'Edited there')]);
    await a.removeWeak([...imported, unreflect('2026-03-08')]);
    await syncAll(a, b);
    expect(texts()).toEqual(['Edited here', 'Edited there']);
  });

  test('removes rows that restored deleted entries, also after a sync and a restart', async () => {
    await a.save([reflect(MONDAY, 'Old')]);
    await a.save([unreflect(MONDAY)]);
    await a.save(imported, weak);
    await a.sync();
    const app = await a.device.launch();
    await app.removeWeak(imported);
    await app.sync();
    expect(texts()).toEqual([]);
  });

  test('leaves an imported tag that the person has logged since, on any device', async () => {
    const tagged = [tag(tagId(1), 'Walk'), log(tagId(1), MONDAY)];
    await a.save(tagged, weak);
    await syncAll(a, b);
    await b.save([log(tagId(1), TUESDAY)]);
    await a.removeWeak(tagged);
    await syncAll(b, a);
    expect(await a.rows()).toMatchObject({ tags: [{ name: 'Walk' }], taglogs: [{ localDate: TUESDAY }] });
  });
});
