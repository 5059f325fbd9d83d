import { datesEnding } from '@burnout/core/calendar';
import {
  all,
  button,
  checkIn,
  dial,
  entriesFrom,
  expect,
  expectAccessible,
  rate,
  run,
  setClock,
  signIn,
  test,
} from '../support';
import { storedValues } from '../support/device-storage';

const EVENING = '2026-03-04T21:00:00Z';
const saved = (page) => page.getByText('Saved', { exact: true });

/** Changes the storage while the app is shut, from another page of the same origin. */
async function restartWith(page, account, entries) {
  await page.goto('/healthz');
  await storedValues(page, account.userId, entries);
  await page.goto('/');
}

test.beforeEach(({ page }) => setClock(page, EVENING));

test('a draft of 800 characters outlives the app, with its date', async ({ page, context, account }) => {
  const text = 'A long day. '.repeat(67).slice(0, 800);
  await signIn(page, account);
  await button(page, /^Evening check-in/).click();
  await page.getByLabel('Reflection').fill(text);
  await expect.poll(async () => (await storedValues(page, account.userId))['value/drafts']).toContain(text);
  await page.close();

  const reopened = await context.newPage();
  await setClock(reopened, '2026-03-05T08:00:00Z');
  await reopened.goto('/app/check-in/2026-03-04/evening');
  await expect(reopened.getByLabel('Reflection')).toHaveValue(text);
});

test('with one corrupt record the rest loads, the person is told, and nothing is saved over it', async ({
  page,
  context,
  account,
}) => {
  const [key, bytes] = ['day/2026-03-04', '{"version":1,"rows":[{"table":"chec'];
  await account.api.push(entriesFrom(run('2026-03-01', [all(4), all(4), all(4), { energy: 2 }])));
  await signIn(page, account);
  await expect(saved(page)).toBeVisible();
  await context.route('**/sync', (route) => route.abort());
  await restartWith(page, account, { [key]: bytes });
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score/);
  await expect(page.getByText('1 stored record could not be read.')).toBeVisible();
  await checkIn(page, 'Evening check-in', { day: 3 });

  await context.unroute('**/sync');
  await expect.poll(() => account.api.rows('checkins'), { timeout: 40_000 }).toHaveLength(8);
  await expect
    .poll(async () => (await storedValues(page, account.userId))[`${key}+`])
    .toContain('"energy":2');
  expect((await storedValues(page, account.userId))[key]).toBe(bytes);
});

test('a journal from a newer version is an error, and is left as it is', async ({ page, account }) => {
  await signIn(page, account);
  await expect(saved(page)).toBeVisible();
  await restartWith(page, account, { state: '{"version":3}' });
  await expect(page.getByText('Your journal could not be opened')).toBeVisible();
  await expectAccessible(page);
  expect((await storedValues(page, account.userId)).state).toBe('{"version":3}');
});

test('a save works after the browser has cut the database connection, as Safari does', async ({
  page,
  account,
}) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    window.connections = new Set();
    IDBDatabase.prototype.transaction = function (...options) {
      window.connections.add(this);
      return transaction.apply(this, options);
    };
  });
  await signIn(page, account);
  await expect(saved(page)).toBeVisible();
  await page.evaluate(() => window.connections.forEach((database) => database.close()));
  await checkIn(page, 'Evening check-in', { day: 2 });
  await expect.poll(() => account.api.rows('checkins')).toMatchObject([{ day: 2 }]);
});

test('a stalled save, a kill and two offline launches leave exactly one row', async ({
  page,
  context,
  account,
}) => {
  // The server gets the request, and the answer never comes. The page itself withholds it, because a request
  // that is held by a route can be let go as the page closes.
  await page.addInitScript(() => {
    const send = window.fetch;
    window.fetch = async (...request) => {
      const answer = await send(...request);
      return window.stalled ? new Promise(() => {}) : answer;
    };
  });
  await signIn(page, account);
  await expect(saved(page)).toBeVisible();
  await expect.poll(() => account.api.rows('settings')).toMatchObject([{ timezone: 'UTC' }]);
  await page.evaluate(() => (window.stalled = true));
  await checkIn(page, 'Evening check-in', { day: 2 });
  await expect.poll(() => account.api.rows('checkins'), { timeout: 40_000 }).toHaveLength(1);
  const rows = await account.api.rows('checkins');
  await context.route('**/{sync,auth/*}', (route) => route.abort());
  await page.close();

  const reopened = await context.newPage();
  for (let launch = 0; launch < 2; launch++) {
    await reopened.goto('/');
    await expect(reopened.getByText(/^Offline: \d changes? saved on this device only/)).toBeVisible();
  }
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(saved(reopened)).toBeVisible({ timeout: 30_000 });
  expect(await account.api.rows('checkins')).toEqual(rows);
});

test('ten years with full reflections are all there after a restart, with no first-score message on the way', async ({
  page,
  context,
  account,
}) => {
  test.setTimeout(240_000);
  const dates = datesEnding('2026-03-03', 3653);
  const reflections = dates.map((localDate) => ({ localDate, text: 'é'.repeat(1000) }));
  await account.api.push({
    ...entriesFrom(
      run(
        dates[0],
        dates.map(() => ({ day: 4 })),
      ),
    ),
    reflections,
  });
  await context.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('Complete 3 check-ins')) reportError(new Error('It flashed.'));
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await signIn(page, account);
  await expect(saved(page)).toBeVisible({ timeout: 180_000 });

  await context.route('**/sync', (route) => route.abort());
  await page.reload();
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score:? 25/);
  const stored = Object.values(await storedValues(page, account.userId));
  expect(stored.filter((text) => text.includes(reflections[0].text))).toHaveLength(3653);
  expect(Math.max(...stored.map((text) => Buffer.byteLength(text)))).toBeLessThan(50_000);
});

for (const secure of [true, false]) {
  test(`two tabs save to one date at once, and both show both, ${secure ? 'with' : 'without'} Web Locks`, async ({
    page,
    context,
    account,
  }) => {
    if (!secure)
      await context.addInitScript(() => {
        Object.defineProperty(window, 'isSecureContext', { value: false });
        delete Navigator.prototype.locks;
      });
    await signIn(page, account);
    await context.route('**/sync', (route) => route.abort());
    const other = await context.newPage();
    await other.goto('/app/check-in/2026-03-04/morning');
    await rate(other, { energy: 2 });
    await button(page, /^Evening check-in/).click();
    await rate(page, { day: 5 });
    await Promise.all([page, other].map((tab) => button(tab, 'Save').click()));
    for (const tab of [page, other]) await expect(tab.getByText('2 of 3 so far')).toBeVisible();

    await context.unroute('**/sync');
    await expect
      .poll(() => account.api.rows('checkins'), { timeout: 30_000 })
      .toMatchObject([{ day: 5 }, { energy: 2 }]);
  });
}

test('a page that was frozen while it held a lock starts afresh when Back restores it', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await expect(saved(page)).toBeVisible();
  const syncing = new Promise((resolve) => void context.route('**/sync', resolve));
  await checkIn(page, 'Evening check-in', { day: 5 });
  await syncing;
  const reloaded = page.waitForEvent('load');
  await page.evaluate(() => {
    for (const name of ['pagehide', 'pageshow'])
      dispatchEvent(new PageTransitionEvent(name, { persisted: true }));
  });
  await reloaded;
  await expect(page.getByText("Today's strain is 0")).toBeVisible();
});
