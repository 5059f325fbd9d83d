import { button, expect, expectAccessible, goTo, heading, press, signIn, submitWelcome } from '../support';
import { figure, test } from '../support/team';

test('a member sees who is asking before joining, then what the employer sees, and can leave', async ({
  page,
  teams,
}) => {
  const { inviteCode } = await teams.found('<b>Ward 7</b>');
  await teams.contributors(inviteCode, [10, 20, 30, 40, 50]);
  const person = await teams.stack.api.register();
  await signIn(page, person);
  await goTo(page, 'Settings', 'Organisation');

  const field = page.getByLabel('Invite code');
  await field.fill('AAAA2222');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Code not recognised.');
  await field.fill(` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase());
  await button(page, 'Check the code').click();
  await expect(heading(page, 'Join <b>Ward 7</b>?')).toBeVisible();
  await expect(page.getByText(/health data, it can adjust that score/)).toBeVisible();
  await expect(page.getByText(/^You would count .* takes 3 check-ins/)).toBeVisible();
  expect((await person.api.get('/account')).org).toBeNull();
  await expectAccessible(page);

  await button(page, 'Join').click();
  await expect(page.getByText('You are a member of <b>Ward 7</b>')).toBeVisible();
  await expect(page.getByText(/takes 3 check-ins. You have made 0/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^What my employer sees/).click();
  await expect(figure(page, 'Median score so far')).toHaveText(/^30/);
  await expect(figure(page, 'Members')).toHaveText(/^7/);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Leave organisation').click();
  await button(page, 'Leave').click();
  await expect(field).toBeVisible();
  expect((await person.api.get('/account')).org).toBeNull();
});

test('a new person can join as the last step of onboarding', async ({ page, api }) => {
  const { inviteCode } = await (await api.register()).api.post('/org', { name: 'Ward 7' });
  const person = await api.register({ onboarded: false });
  await page.goto('/');
  await submitWelcome(page, person);
  await button(page, 'Skip').click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await expectAccessible(page);
  await button(page, 'Check the code').click();
  await button(page, 'Join').click();
  await expect(heading(page, 'Today')).toBeVisible();
  expect((await person.api.get('/account')).org.name).toBe('Ward 7');
});

test('an admin replaces the code, brings in a second admin, and the last one is warned', async ({
  page,
  context,
  api,
  account,
  newDevice,
}) => {
  const { inviteCode } = await account.api.post('/org', { name: 'Ward 7' });
  const second = await api.register();
  await second.api.post('/org/join', { inviteCode });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await signIn(page, account);
  await goTo(page, 'Team', 'Regenerate code');
  await button(page, 'Regenerate').click();
  await expect(page.getByText(inviteCode)).toBeHidden();
  await button(page, 'Copy the invite code').click();
  await expect.poll(clipboard).toBe((await account.api.get('/org')).inviteCode);

  await goTo(page, 'Settings', 'Delete account');
  await expect(page.getByText('You are the last admin of Ward 7')).toBeVisible();
  await button(page, 'Back').click();
  await goTo(page, 'Team', 'Make a one-time admin code');
  const adminCode = await page.getByText(/^[A-Z2-9]{12}$/).innerText();

  const other = await newDevice();
  await signIn(other, second);
  await expect(button(other, 'Team')).toBeHidden();
  await goTo(other, 'Settings', 'Organisation', 'I have an admin code');
  await other.getByLabel('Admin code').fill(adminCode);
  await button(other, 'Check the code').click();
  await button(other, 'Join as an admin').click();
  await expect(other.getByText('You are an admin of Ward 7')).toBeVisible();

  await second.api.post('/org/leave');
  await goTo(page, 'Settings', 'Organisation', 'Leave organisation');
  await expect(page.getByText('You are the last admin of Ward 7')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Leave').click();
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(button(page, 'Team')).toBeHidden();

  // This browser has yet to hear that its person has left.
  await button(other, /^Team dashboard/).click();
  await expect(other.getByText('The dashboard is for admins')).toBeVisible();
});

test('a member is told once, on one device, that the organisation has ended', async ({
  page,
  api,
  account,
  newDevice,
}) => {
  const admin = await api.register();
  const { inviteCode } = await admin.api.post('/org', { name: 'Ward 7' });
  await account.api.post('/org/join', { inviteCode });
  await signIn(page, account);
  await admin.api.delete('/account');

  await page.reload();
  await expect(page.getByRole('dialog', { name: 'Your organisation has ended' })).toContainText(
    'All your own data is kept',
  );
  await expectAccessible(page);
  await press(page, button(page, 'OK'), 'Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => account.api.get('/account')).toMatchObject({ org: null, orgEnded: false });

  const other = await newDevice();
  await signIn(other, account);
  await goTo(other, 'Settings', 'Organisation');
  await expect(other.getByLabel('Invite code')).toBeVisible();
  await expect(other.getByRole('dialog')).toBeHidden();
});

test('a member joins, reads what is shared and kept, and leaves by keyboard', async ({ page, teams }) => {
  const { inviteCode } = await teams.found();
  await teams.contributors(inviteCode, [10, 20, 30, 40, 50]);
  const enter = (name: string | RegExp) => press(page, button(page, name), 'Enter');
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, await teams.stack.api.register());

  await enter('Settings');
  await enter('Privacy');
  await expect(heading(page, 'Privacy')).toBeFocused();
  await expect(page.getByText(/fake accounts/)).toBeVisible();
  await expectAccessible(page);
  await enter('Back');

  await enter(/^Organisation/);
  await press(page, page.getByLabel('Invite code'), ...inviteCode, 'Enter');
  await enter('Join');
  await enter(/^What my employer sees/);
  await expect(heading(page, 'What my employer sees')).toBeFocused();
  await enter('Read as a list');
  await expect(page.getByRole('listitem')).toContainText('So far, from 5 people');
  await enter('Back');

  await enter('I have an admin code');
  await expect(page.getByLabel('Admin code')).toBeFocused();
  await press(page, page.getByLabel('Admin code'), ...inviteCode, 'Enter');
  await expect(page.getByRole('alert')).toHaveText('That is an invite code. An admin code is longer.');
  await expectAccessible(page);

  await enter('Leave organisation');
  await enter('Leave');
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await expect(heading(page, 'Organisation')).toBeFocused();
});
