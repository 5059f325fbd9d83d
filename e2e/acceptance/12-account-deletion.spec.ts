import {
  all,
  button,
  dial,
  entriesFrom,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  heading,
  run,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';

test.use({ withPassword: true });

const DELETED = 'Your account and everything in it have been deleted.';

test.beforeEach(({ account }) => account.api.push(entriesFrom(run('2026-03-02', [all(4), all(4)]))));

async function confirmDeletion(page, typed = 'DELETE') {
  await page.getByLabel('Type DELETE to confirm').fill(typed);
  await button(page, 'Delete my account').click();
}

test('typing DELETE removes the account, and signing in again starts an empty one', async ({
  page,
  account,
  newDevice,
  sql,
}) => {
  const other = await newDevice();
  await signIn(other, account);
  await signIn(page, account);
  await goTo(page, 'Settings', 'Delete account');
  await confirmDeletion(page, 'yes');
  await expect(page.getByText('Type DELETE in capitals to go ahead.')).toBeVisible();
  await expectAccessible(page);

  await confirmDeletion(page);
  await expect(page.getByText(DELETED)).toBeVisible();
  expect(await sql('SELECT 1 FROM users WHERE id = $1', [account.userId])).toEqual([]);
  await other.reload();
  await expect(other.getByText(DELETED)).toBeVisible();

  await submitWelcome(page, account);
  await button(page, 'Create account').click();
  await button(page, 'Later').click();
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();
  const fresh = await account.api.signIn(account);
  expect(fresh.userId).not.toBe(account.userId);
  expect(await fresh.api.rows('checkins')).toEqual([]);
});

test('with the server unreachable, deletion fails and removes nothing', async ({
  page,
  context,
  account,
}) => {
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);
  await expect(dial(page)).toHaveAccessibleName(/score 25 /);
  await goTo(page, 'Settings', 'Delete account');
  await expect(heading(page, 'Delete account')).toBeVisible();
  await goOffline(context);
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toContainText('Nothing has been removed from this device.');

  await button(page, 'Back').click();
  await goTo(page, 'Today');
  await expect(dial(page)).toHaveAccessibleName(/score 25 /);
  expect(await account.api.rows('checkins')).toHaveLength(4);
});

test('the deletion address works for someone who is not signed in', async ({ page, account }) => {
  await page.goto('/app/delete-account');
  await expect(heading(page, 'Delete your account')).toBeVisible();
  await expectAccessible(page);
  await submitWelcome(page, account);
  await confirmDeletion(page);
  await expect(page.getByText(DELETED)).toBeVisible();
});
