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
} from '../../core/src/store/testing/device';
import { simulate } from '../../core/src/sync/testing/simulation';
import { expect, test, type Api } from '../support';

const RUNS = Number(process.env.SYNC_SERVER_RUNS ?? 6);

const serverBehind = (api: Api) => ({
  now: () => Date.now(),
  advance: () => undefined,
  sync: (request) => api.post('/sync', request),
  readableRows: () => api.get('/account/readable-rows'),
  eraseReadableRows: () => api.delete('/account/readable-rows'),
});

test(`three real engines converge through the real server and its restores in ${RUNS} seeded runs`, async ({
  startStack,
}) => {
  test.setTimeout(120_000 + RUNS * 30_000);
  const stack = await startStack();
  let [textsChecked, restores] = [0, 0];
  const backUp = async () => {
    const backup = await stack.dump();
    return () => (restores++, stack.restore(backup));
  };
  for (let seed = 1; seed <= RUNS; seed++) {
    const { api } = await stack.api.registerWithoutPassword();
    textsChecked += await simulate(seed, { ...serverBehind(api), backUp });
  }
  expect(textsChecked).toBeGreaterThan(RUNS);
  expect(restores).toBeGreaterThan(0);
});

test('a history of several pages reaches a new device whole', async ({ account }) => {
  const server = serverBehind(account.api);
  const first = await signedIn(server);
  const text = '"Long", =day\n🌧'.repeat(60);
  const days = datesEnding('2026-03-10', 1100).flatMap((date) => [
    morning(date),
    reflect(date, text),
    log(tagId(1), date),
  ]);
  await first.save([tag(tagId(1), 'Walk'), ...days], { importId: 'diary' });
  await first.sync();
  const rows = await (await signedIn(server)).rows();
  expect(rows.reflections).toHaveLength(1100);
  expect(rows).toEqual(await first.rows());
});

test('a record that the server refuses stays on the device and holds up no other', async ({ account }) => {
  const app = await signedIn(serverBehind(account.api));
  const huge = { huge: [{ id: 'a', at: 0, fields: { text: 'x'.repeat(1_200_000) } }] };
  await app.transact((transaction) => transaction.merge('day/2026-03-09', huge));
  await app.save([morning('2026-03-09'), morning('2026-03-10')]);
  await app.sync();
  expect((await signedIn(serverBehind(account.api))).journal.get().days).toHaveLength(1);
  expect(app.unsentChanges()).toMatchObject([{ key: { localDate: '2026-03-09' } }]);
});

test('after a restore from an older backup, devices send back what it lacks', async ({ startStack }) => {
  const stack = await startStack();
  const { api } = await stack.api.registerWithoutPassword({ onboarded: true });
  const [phone, laptop] = [await signedIn(serverBehind(api)), await signedIn(serverBehind(api))];
  await phone.save([reflect('2026-03-08', 'Deleted since the backup')]);
  await syncAll(phone, laptop);
  const backup = await stack.dump();
  await phone.save([unreflect('2026-03-08'), reflect('2026-03-09', 'Written since the backup')]);
  await phone.sync();

  await stack.restore(backup);
  await laptop.save(datesEnding('2026-03-05', 9).map((date) => morning(date)));
  await syncAll(laptop, phone);
  expect((await laptop.rows()).reflections).toMatchObject([{ text: 'Written since the backup' }]);
  expect(await laptop.rows()).toEqual(await phone.rows());
});
