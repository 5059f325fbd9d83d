import {
  button,
  checkIn,
  expect,
  expectAccessible,
  goTo,
  heading,
  newEmail,
  PASSWORD,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';

const NEW_PASSWORD = 'tea on the back step';

test('a new address leads to an account after one confirmation', async ({ page, api }) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByText('not a medical device')).toBeVisible();
  await submitWelcome(page, { email, password: 'too short' });
  await expect(page.getByRole('alert')).toContainText('12 to 256 characters');
  await expectAccessible(page);

  await submitWelcome(page, { email: ` ${email.toUpperCase()} `, password: PASSWORD });
  await expect(heading(page, 'Create an account?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();
  expect(await api.post('/auth/login', { email, password: PASSWORD })).toHaveProperty('userId');
});

test('a wrong password is refused, and no connection says so', async ({ page, context, account }) => {
  await page.goto('/');
  await submitWelcome(page, { ...account, password: NEW_PASSWORD });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await context.setOffline(true);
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
  await page.evaluate(() => navigator.serviceWorker.ready);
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
  await button(page, 'Change password').click();
  await expect(heading(page, 'Your account')).toBeVisible();

  await checkIn(other, 'Evening check-in', { day: 2 });
  await button(other, /^Sign in again to save to your account. \d changes? waiting.$/).click();
  await expectAccessible(other);
  await button(other, 'Sign in again').click();
  await expectAccessible(other);
  await submitWelcome(other, { ...account, password: NEW_PASSWORD });
  await expect(other.getByText('Everything is saved to your account.')).toBeVisible();
  const { accessToken } = await api.post('/auth/login', { email: account.email, password: NEW_PASSWORD });
  expect(await api.withToken(accessToken).rows('checkins')).toMatchObject([{ day: 2 }]);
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

test("without mail, the operator's link resets a password", async ({ page, startStack }) => {
  const stack = await startStack();
  const account = await stack.api.register();
  await page.goto(stack.url);
  await button(page, 'Forgot your password?').click();
  await expect(page.getByText('Whoever runs it can print a reset link')).toBeVisible();

  const [link] = /http\S+/.exec(await stack.server.command('reset-link', account.email));
  await page.goto(link);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await submitWelcome(page, { ...account, password: NEW_PASSWORD });
  await expect(heading(page, 'Today')).toBeVisible();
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
  await button(page, 'Confirm').click();
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();

  const other = await newDevice();
  await other.goto(stack.url);
  await button(other, 'Forgot your password?').click();
  await other.getByLabel('Send the link to').fill(email);
  await button(other, 'Send reset link').click();
  await expect(other.getByText('a link to choose a new password is on its way')).toBeVisible();
  await other.goto(await mailbox.nextLink(email));
  await other.getByLabel('New password').fill(NEW_PASSWORD);
  await button(other, 'Change password').click();
  await submitWelcome(other, { email, password: NEW_PASSWORD });
  await expect(other.getByText(/^Step 1 of/)).toBeVisible();
});
