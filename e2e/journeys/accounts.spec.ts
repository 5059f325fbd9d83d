import { readFileSync } from 'node:fs';
import {
  all,
  button,
  checkIn,
  entriesFrom,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  heading,
  newEmail,
  PASSWORD,
  run,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';
import { keepRecoveryKey, killAfter, loseAnswer, NEW_PASSWORD, shownKey, submitReset } from '../support/keys';

test.use({ withPassword: true });

test('a new address leads to an account and its recovery key, even if an answer is lost', async ({
  page,
  api,
}) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByText('not a medical device')).toBeVisible();
  await submitWelcome(page, { email, password: 'too short' });
  await expect(page.getByRole('alert')).toContainText('12 to 256 characters');
  await expectAccessible(page);

  await submitWelcome(page, { email, password: 'password1234' });
  await expect(page.getByRole('alert')).toContainText('commonly used');
  await submitWelcome(page, { email: ` ${email.toUpperCase()} `, password: PASSWORD });
  await expect(heading(page, 'Create an account?')).toBeVisible();
  await expectAccessible(page);
  await loseAnswer(page, 'POST /auth/register');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await button(page, 'Create account').click();

  const key = await shownKey(page);
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Save').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(key);
  await button(page, 'Print').click();
  await page.reload();
  expect(await keepRecoveryKey(page)).toBe(key);
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();
  await api.signIn({ email, password: PASSWORD });
});

test('a recovery key that was put off is asked for after a week of entries, and the password now and then', async ({
  page,
  api,
}) => {
  const person = { email: newEmail(), password: PASSWORD };
  const openOn = async (date: string) => {
    await setClock(page, `${date}T21:00:00Z`);
    await page.goto('/');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  };
  await setClock(page, '2026-03-01T09:00:00Z');
  await page.goto('/');
  await submitWelcome(page, person);
  await button(page, 'Create account').click();
  const key = await shownKey(page);
  await button(page, 'Later').click();
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();

  const { api: signedIn } = await api.signIn(person);
  await signedIn.push(entriesFrom(run('2026-03-01', Array(6).fill(all(4)))));
  await openOn('2026-03-07');
  await expect(button(page, 'Another time')).toBeHidden();
  await checkIn(page, 'Evening check-in', { day: 4 });
  await button(page, 'Show my key').click();
  expect(await keepRecoveryKey(page)).toBe(key);
  await expect(button(page, 'Another time')).toBeHidden();

  await openOn('2026-03-08');
  await button(page, 'Try it').click();
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await button(page, 'Check it').click();
  await expect(page.getByRole('alert')).toContainText("That isn't it");
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await button(page, 'Check it').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await openOn('2026-04-06');
  await expect(button(page, 'Try it')).toBeHidden();
  await openOn('2026-04-08');
  await button(page, 'Another time').click();
  await expect(button(page, 'Try it')).toBeHidden();
});

test('a wrong password is refused, and no connection says so', async ({ page, context, account }) => {
  await page.goto('/');
  await submitWelcome(page, { ...account, password: NEW_PASSWORD });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await goOffline(context);
  await submitWelcome(page, account);
  await expect(page.getByText("Can't sign in right now")).toBeVisible();
});

test('the refresh token is out of reach of scripts', async ({ page, context, account }) => {
  await signIn(page, account);
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict', path: '/auth' }]);
});

test('signing out warns of unsent entries, and leaves nothing for the next person', async ({
  page,
  context,
  account,
  api,
}) => {
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await context.route('**/sync', (route) => route.abort());
  await checkIn(page, 'Evening check-in', { day: 1 });
  await goTo(page, 'Settings', 'Password and sign-out', 'Sign out Clears');
  await expect(heading(page, 'Some entries are not saved to your account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign out and erase').click();
  await expect(button(page, 'Continue')).toBeVisible();
  await context.unroute('**/sync');

  const next = await api.register();
  await signIn(page, next);
  await expect(page.getByText('0 of 3 so far')).toBeVisible();
  expect(await next.api.rows('checkins')).toEqual([]);
});

test('after a change of password, another device keeps its entries and sends them once signed in again', async ({
  page,
  account,
  api,
  newDevice,
}) => {
  const other = await newDevice();
  await setClock(other, '2026-03-04T21:00:00Z');
  await signIn(other, account);
  await signIn(page, account);
  await goTo(page, 'Settings', 'Password and sign-out');
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill(NEW_PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await button(page, 'Change password').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);
  await page.getByLabel('Current password').fill(PASSWORD);
  await loseAnswer(page, 'POST /auth/password');
  await button(page, 'Change password').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await button(page, 'Change password').click();
  await expect(heading(page, 'Your account')).toBeVisible();

  await checkIn(other, 'Evening check-in', { day: 2 });
  await button(other, /^Sign in again to save to your account. \d changes? waiting.$/).click();
  await expectAccessible(other);
  await button(other, 'Sign in again').click();
  await expectAccessible(other);
  await submitWelcome(other, { ...account, password: NEW_PASSWORD });
  await expect(other.getByText('Everything is saved to your account.')).toBeVisible();
  const again = await api.signIn({ email: account.email, password: NEW_PASSWORD });
  expect(await again.api.rows('checkins')).toMatchObject([{ day: 2 }]);
});

test('a kill at each step of a password change leaves a password that opens the journal', async ({
  page,
  account,
  newDevice,
}) => {
  await signIn(page, account);
  for (const [request, password] of [
    ['GET /account/keys', PASSWORD],
    ['POST /auth/password', NEW_PASSWORD],
  ]) {
    await killAfter(page, request, async (tab) => {
      await tab.goto('/app/account/password');
      await tab.getByLabel('Current password').fill(PASSWORD);
      await tab.getByLabel('New password').fill(NEW_PASSWORD);
      await button(tab, 'Change password').click();
    });
    await signIn(await newDevice(), { ...account, password });
  }
  await page.reload();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('signing out everywhere ends the other sessions', async ({ page, account }) => {
  await signIn(page, account);
  await goTo(page, 'Settings', 'Password and sign-out', 'Sign out everywhere');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(button(page, 'Continue')).toBeVisible();
  expect((await account.api.request('GET', '/account')).status).toBe(401);
});

test('with mail, an account is confirmed by a code and its password is reset by a link', async ({
  page,
  newDevice,
  startStack,
  mailbox,
}) => {
  const stack = await startStack(mailbox.env);
  const email = newEmail();
  await page.goto(stack.url);
  await submitWelcome(page, { email, password: PASSWORD });
  await button(page, 'Create account').click();
  const code = await mailbox.nextCode(email);
  await page.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectAccessible(page);
  await loseAnswer(page, 'POST /auth/confirm');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await button(page, 'Confirm').click();
  const key = await keepRecoveryKey(page);
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();

  const other = await newDevice();
  await other.goto(stack.url);
  await submitWelcome(other, { email, password: NEW_PASSWORD });
  await expect(heading(other, 'That email and password do not match')).toBeVisible();
  await expectAccessible(other);
  await button(other, 'Reset my password').click();
  await button(other, 'Send reset link').click();
  await expect(other.getByText('a link to choose a new password is on its way')).toBeVisible();
  await submitReset(other, await mailbox.nextLink(email));
  await other.getByLabel('Your recovery key').fill(key);
  await button(other, 'Open my journal').click();
  await expect(other.getByText(/^Step 1 of/)).toBeVisible();
});
