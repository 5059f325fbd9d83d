import { datesEnding } from '@burnout/core/calendar';
import {
  log,
  morning,
  reflect,
  signedIn,
  syncAll,
  tag,
  tagId,
  unreflect,
} from '../../core/src/sync/testing/device';
import { simulate } from '../../core/src/sync/testing/simulation';
import { expect, test, type Api } from '../support';

const RUNS = Number(process.env.SYNC_SERVER_RUNS ?? 6);

const serverBehind = (api: Api) => ({
  now: () => Date.now(),
  transport: (request) => api.post('/sync', request),
  rows: (table) => api.rows(table),
});

test(`three real engines converge through the real server in ${RUNS} seeded runs`, async ({ api }) => {
  test.setTimeout(60_000 + RUNS * 20_000);
  let rowsChecked = 0;
  for (let seed = 1; seed <= RUNS; seed++) {
    const account = await api.register({ onboarded: false });
    rowsChecked += await simulate(seed, serverBehind(account.api));
  }
  expect(rowsChecked).toBeGreaterThan(RUNS * 3);
});

test('a history of several pages reaches a new device whole', async ({ account }) => {
  const server = serverBehind(account.api);
  const first = await signedIn(server);
  const text = '"Long", =day\n🌧'.repeat(60);
  const days = datesEnding('2026-03-10', 700).flatMap((date) => [
    morning(date),
    reflect(date, text),
    log(tagId(1), date),
  ]);
  await first.save([...days, tag(tagId(1), 'Walk')], { weak: true });
  await first.sync();
  const rows = await (await signedIn(server)).rows();
  expect(rows.scores).toHaveLength(698);
  expect(rows).toEqual(await first.rows());
});

test('a row that the server refuses stays on the device and holds up no other', async ({ account }) => {
  const app = await signedIn(serverBehind(account.api));
  await app.save([morning('2026-03-10'), morning('2999-01-01'), morning('2026-03-11')]);
  await app.sync();
  expect(await account.api.rows('checkins')).toHaveLength(2);
  expect([...app.store.contents.unsent.values()]).toMatchObject([
    { entry: { localDate: '2999-01-01' }, refused: expect.stringContaining('localDate') },
  ]);
});

test('after a restore from an older backup, devices send back what it lacks', async ({ startStack }) => {
  const stack = await startStack();
  const { api } = await stack.api.register();
  const [phone, laptop] = [await signedIn(serverBehind(api)), await signedIn(serverBehind(api))];
  await phone.save([reflect('2026-03-08', 'Deleted since the backup')]);
  await syncAll(phone, laptop);
  const backup = await stack.dump();
  await phone.save([unreflect('2026-03-08'), reflect('2026-03-09', 'Written since the backup')]);
  await phone.sync();

  await stack.restore(backup);
  await laptop.save(datesEnding('2026-03-05', 9).map((date) => morning(date)));
  await syncAll(laptop, phone);
  expect(await api.rows('reflections')).toMatchObject([{ text: 'Written since the backup' }]);
  expect(await laptop.rows()).toEqual(await phone.rows());
});
