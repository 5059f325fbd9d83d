import type { Page } from '@playwright/test';
import {
  all,
  button,
  checkIn,
  entriesFrom,
  expect,
  expectAccessible,
  goTo,
  heading,
  press,
  run,
  setClock,
  signIn,
  submitWelcome,
} from '../support';
import { storedValues } from '../support/device-storage';
import { contribute, figure, NOW, test } from '../support/team';

test('a member sees who is asking before joining, then what the employer sees, and can leave', async ({
  page,
  teams,
}) => {
  const { inviteCode } = await teams.found('<b>Ward 7</b>');
  await teams.contributors(inviteCode, [10, 20, 30, 40, 50]);
  const person = await teams.stack.api.registerWithoutPassword({ onboarded: true });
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

test("a team's link survives sign-up, and still asks before joining", async ({ page, api, newDevice }) => {
  const admin = await api.registerWithoutPassword({ onboarded: true });
  await admin.api.post('/org', { name: 'Ward 7' });
  for (const name of ['Days', 'Nights']) await admin.api.post('/org/teams', { name });
  await admin.api.request('PATCH', '/org', { supportContact: 'Staff line 0100' });
  await signIn(page, admin);
  await goTo(page, 'Team');
  await button(page, /^Invite people/).click();
  await page.getByRole('radio', { name: 'Nights' }).click();
  await expect(page.getByRole('img', { name: 'QR code of the join link' })).toBeVisible();
  await expectAccessible(page);
  const link = /http\S+/.exec(await page.getByText(/^You are invited to join Ward 7/).innerText())![0];

  const [person, phone] = [await api.register({ onboarded: false }), await newDevice()];
  await phone.goto(link);
  await phone.reload();
  await expect(phone.getByText(/^You have been invited/)).toBeVisible();
  await submitWelcome(phone, person);
  await button(phone, 'Skip').click();
  await expect(phone.getByRole('radio', { name: 'Nights' })).toBeChecked();
  expect((await person.api.get('/account')).org).toBeNull();
  await expectAccessible(phone);
  await button(phone, 'Join').click();
  await expect(heading(phone, 'Today')).toBeVisible();
  expect((await person.api.get('/org')).teamId).toBe(2);

  await goTo(phone, 'Settings', 'Support');
  await expect(phone.getByText('Staff line 0100')).toBeVisible();
  await button(phone, 'Back').click();
  await goTo(phone, 'Settings', 'Organisation');
  await button(phone, /^Your team/).click();
  await phone.getByRole('radio', { name: 'Days' }).click();
  await button(phone, 'Save').click();
  await expect(button(phone, /^Your team From Monday .* Days/)).toBeVisible();

  const { inviteCode } = await admin.api.post('/org/rejoin');
  await phone.goto('/');
  await expect(phone.getByRole('dialog', { name: 'Ward 7 has asked everyone to rejoin' })).toBeVisible();
  await phone.goto(link.replace(/code=\w+/, `code=${inviteCode}`));
  await button(phone, 'Join').click();
  await expect(phone.getByText('You are a member of Ward 7')).toBeVisible();
  await expect(phone.getByText(/asked to rejoin/)).toBeHidden();
  expect((await admin.api.get('/org')).rejoining.waiting).toBe(0);
});

test("a member's figure follows their journal from any device, and goes when they pause, leave or delete", async ({
  page,
  teams,
  newDevice,
}) => {
  const { inviteCode } = await teams.found();
  const person = await teams.stack.api.registerWithoutPassword({ onboarded: true });
  await person.api.push(entriesFrom(run('2026-03-01', [all(3), all(3), all(3)])));
  await person.api.post('/org/join', { inviteCode });
  const stored = (...figures: number[]) => expect.poll(() => teams.storedFigures()).toEqual(figures);
  let sent = 0;
  page.on('request', (request) => (sent += Number(request.url().endsWith('/org/contribution'))));
  await setClock(page, NOW);
  await signIn(page, person);
  await stored(50);
  await expect.poll(() => storedValues(page, person.userId)).toHaveProperty(['value/weekly-figures']);
  await page.reload();
  await checkIn(page, 'Evening check-in', { day: 1, recovery: 1 });
  await stored(55);
  expect(sent).toBe(2);

  const other = await newDevice();
  await setClock(other, NOW);
  await signIn(other, person);
  await goTo(other, 'Settings', 'Organisation');
  const pause = other.getByRole('switch', { name: /^Pause contributing/ });
  await pause.click();
  await expect(other.getByText(/^You have paused contributing/)).toBeVisible();
  await stored();
  await pause.click();
  await stored(55);
  await button(other, 'Leave organisation').click();
  await button(other, 'Leave').click();
  await stored();

  await person.api.post('/org/join', { inviteCode });
  await contribute(person, 55);
  await goTo(page, 'Settings', 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await stored();
});

/** The server gets the next such request, and the browser never hears back. */
const loseAnswer = (page: Page, path: string) =>
  page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a lost answer to Join, Create or Regenerate leaves the truth on the screen', async ({
  page,
  api,
  account,
}) => {
  const { inviteCode } = await (await api.registerWithoutPassword()).api.post('/org', { name: 'Ward 7' });
  await signIn(page, account);
  await goTo(page, 'Settings', 'Organisation');
  await page.getByLabel('Invite code').fill(inviteCode);
  await button(page, 'Check the code').click();
  await loseAnswer(page, '/org/join');
  await button(page, 'Join').click();
  await button(page, 'Leave organisation').click();
  await button(page, 'Leave').click();

  await page.getByLabel('Organisation name').fill('Ward 8');
  await loseAnswer(page, '/org');
  await button(page, 'Create organisation').click();
  await button(page, 'Regenerate code').click();
  await loseAnswer(page, '/org/invite-code');
  await button(page, 'Regenerate').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText((await account.api.get('/org')).inviteCode)).toBeVisible();
});

test('an admin replaces the code, brings in a second admin, and the last one is warned', async ({
  page,
  context,
  api,
  account,
  newDevice,
}) => {
  const { inviteCode } = await account.api.post('/org', { name: 'Ward 7' });
  const second = await api.registerWithoutPassword({ onboarded: true });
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
  await goTo(page, 'Team');
  await button(page, /^Manage/).click();
  await button(page, 'Make a one-time admin code').click();
  const adminCode = await page.getByText(/^[A-Z2-9]{12}$/).innerText();

  const other = await newDevice();
  await signIn(other, second);
  await expect(button(other, 'Team')).toBeHidden();
  await goTo(other, 'Settings', 'Organisation', 'I have an admin code');
  await other.getByLabel('Admin code').fill(adminCode);
  await button(other, 'Check the code').click();
  await button(other, 'Join as an admin').click();
  await expect(other.getByText('You are an admin of Ward 7')).toBeVisible();

  await page.reload();
  await expect(page.getByText(second.email)).toBeVisible();
  await expect(page.getByText(adminCode)).toBeHidden();

  // The question opens before this browser hears that the other admin has gone.
  await button(page, 'Back').click();
  await goTo(page, 'Settings', 'Organisation', 'Leave organisation');
  await page.route('/org', (route) => route.abort());
  await second.api.post('/org/leave');
  await button(page, 'Leave').click();
  await expect(page.getByText('You are the last admin of Ward 7', { exact: true })).toBeVisible();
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
  const admin = await api.registerWithoutPassword({ onboarded: true });
  const { inviteCode } = await admin.api.post('/org', { name: 'Ward 7' });
  await account.api.post('/org/join', { inviteCode });
  await signIn(page, account);
  await admin.api.request('DELETE', '/account', { endOrganisation: true });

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
  await signIn(page, await teams.stack.api.registerWithoutPassword({ onboarded: true }));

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
  await expect(page.getByRole('listitem')).toContainText('Taken on 4 Mar, from 5 people');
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
