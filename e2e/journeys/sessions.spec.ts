import {
  all,
  button,
  checkIn,
  dial,
  entriesFrom,
  expect,
  goTo,
  heading,
  run,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';
import { storedValues } from '../support/device-storage';

test.use({ withPassword: true });

const saved = (page) => page.getByText('Saved', { exact: true });
const welcome = (page) => button(page, 'Continue');

test.beforeEach(async ({ page, account }) => {
  await setClock(page, '2026-03-04T21:00:00Z');
  await account.api.push(entriesFrom(run('2026-03-02', [all(4), all(4)])));
  await signIn(page, account);
  await expect.poll(() => account.api.rows('settings')).toMatchObject([{ timezone: 'UTC' }]);
  await expect(saved(page)).toBeVisible();
});

test('tabs that open together share one session without ending it', async ({ page, context, account }) => {
  const tabs = await Promise.all([1, 2, 3].map(() => context.newPage()));
  await Promise.all([page, ...tabs].map((tab) => tab.goto('/')));
  await checkIn(page, 'Evening check-in', { day: 2 });
  await expect.poll(() => account.api.rows('checkins')).toHaveLength(5);
  for (const tab of [page, ...tabs]) await expect(saved(tab)).toBeVisible();
});

test('a lost answer to a refresh signs nobody out', async ({ page, context, account }) => {
  await context.route(
    '**/auth/refresh',
    async (route) => {
      const { cookie } = await route.request().allHeaders();
      const body = route.request().postDataJSON();
      expect((await account.api.request('POST', '/auth/refresh', body, { cookie })).status).toBe(200);
      await route.abort();
    },
    { times: 1 },
  );
  await page.reload();
  await checkIn(page, 'Evening check-in', { day: 2 });
  await expect.poll(() => account.api.rows('checkins')).toHaveLength(5);
});

test('signing out offline wipes every tab, and the cookie is revoked on reconnecting', async ({
  page,
  context,
  account,
  api,
}) => {
  const other = await context.newPage();
  const refresh = other.waitForRequest('**/auth/refresh');
  await other.goto('/');
  const { key } = (await refresh).postDataJSON();
  await expect(heading(other, 'Today')).toBeVisible();
  const [{ name, value }] = await context.cookies();
  await goTo(page, 'Settings', 'Password and sign-out', 'Sign out Clears');
  await context.route('**/{sync,account,auth/*}', (route) => route.abort());
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  for (const tab of [page, other]) await expect(welcome(tab)).toBeVisible();
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect(await storedValues(page, account.userId)).toEqual({});
  expect(await context.cookies()).toHaveLength(1);
  expect((await api.request('POST', '/auth/refresh', {}, { cookie: `${name}=${value}` })).status).toBe(401);

  await context.setOffline(true);
  await context.unrouteAll();
  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
  expect((await api.request('POST', '/auth/refresh', { key }, { cookie: `${name}=${value}` })).status).toBe(
    401,
  );
});

test('an account deleted on another device is wiped from this one', async ({ page, account }) => {
  await account.api.delete('/account');
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect(await storedValues(page, account.userId)).toEqual({});
});

test('a device whose session had already ended is wiped when it next connects', async ({
  page,
  context,
  account,
  api,
}) => {
  await account.api.post('/auth/logout-all');
  await page.reload();
  await expect(page.getByText('Sign in again to save to your account.')).toBeVisible();
  const again = await api.newSession(account);
  await context.setOffline(true);
  await again.api.delete('/account');
  await context.setOffline(false);
  await expect(welcome(page)).toBeVisible();
  expect(await storedValues(page, account.userId)).toEqual({});
});

test('after an expiry, someone else neither sees nor sends the unsent entries, and their owner gets them back', async ({
  page,
  account,
  api,
}) => {
  const signInAgain = async (person) => {
    await page.goto('/app/sign-in');
    await submitWelcome(page, person);
    await expect(heading(page, 'Today')).toBeVisible();
  };
  await account.api.post('/auth/logout-all');
  await checkIn(page, 'Evening check-in', { day: 1 });
  await expect(page.getByText('Sign in again to save to your account.')).toBeVisible();

  const other = await api.register();
  await signInAgain(other);
  await expect(page.getByText('0 of 3 so far')).toBeVisible();
  await expect(saved(page)).toBeVisible();
  expect(await other.api.rows('checkins')).toEqual([]);
  expect(Object.keys(await storedValues(page, account.userId)).sort()).toEqual(['day/2026-03-04', 'state']);

  await signInAgain(account);
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score/);
  const again = await api.newSession(account);
  await expect.poll(() => again.api.rows('checkins')).toHaveLength(5);
});

test('someone else’s sign-in is warned of, and leaves nothing of a journal that was all sent', async ({
  page,
  account,
  api,
}) => {
  await account.api.post('/auth/logout-all');
  const other = await api.register();
  await page.goto('/app/sign-in');
  await page.getByLabel('Email').fill(other.email);
  await expect(page.getByText(`clears the journal of ${account.email}`)).toBeVisible();
  await submitWelcome(page, other);
  await expect(page.getByText('0 of 3 so far')).toBeVisible();
  expect(await storedValues(page, account.userId)).toEqual({});
});

test('a deleted account is wiped from a device that has lost its token, when the address signs in anew', async ({
  page,
  context,
  account,
  api,
}) => {
  await context.clearCookies();
  await page.goto('/app/sign-in');
  await expect(heading(page, 'Sign in again')).toBeVisible();
  await account.api.delete('/account');
  await api.register({ email: account.email });
  await submitWelcome(page, account);
  await expect(page.getByText('0 of 3 so far')).toBeVisible();
  expect(await storedValues(page, account.userId)).toEqual({});
});

test('unsent entries of a deleted account go from a device where someone else has signed in', async ({
  page,
  context,
  account,
  api,
}) => {
  await context.route('**/sync', (route) => route.abort());
  await checkIn(page, 'Evening check-in', { day: 1 });
  await page.goto('/app/sign-in');
  await submitWelcome(page, await api.register());
  await expect(page.getByText('0 of 3 so far')).toBeVisible();
  expect(await storedValues(page, account.userId)).not.toEqual({});
  await account.api.delete('/account');
  await page.reload();
  await expect.poll(() => storedValues(page, account.userId)).toEqual({});
  await expect(heading(page, 'Today')).toBeVisible();
});

test('an account that is merely missing wipes nothing, even once its address has a new one', async ({
  page,
  account,
  api,
  sql,
}) => {
  await sql('DELETE FROM users WHERE id = $1', [account.userId]);
  await page.reload();
  await expect(page.getByText('Sign in again to save to your account.')).toBeVisible();
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score/);

  await api.register({ email: account.email });
  await page.goto('/app/sign-in');
  await submitWelcome(page, account);
  await expect(page.getByRole('alert')).toContainText('export it first');
  await page.goto('/');
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score/);
  await goTo(page, 'Settings', 'Password and sign-out', 'Sign out Clears');
  await expect(page.getByRole('dialog')).toContainText(
    'cannot check that your account still has your journal',
  );
});
