import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, heading, setClock, signIn, submitWelcome } from '../support';
import { keepRecoveryKey, killAfter, NEW_PASSWORD, resetLink, submitReset } from '../support/keys';
import { giveReleasedStorage, RELEASED, test } from '../support/released';

const { person } = RELEASED;
const renewed = { ...person, password: NEW_PASSWORD };
const ENTERED = ['checkins', 'goals', 'reflections', 'tags', 'taglogs', 'healthdays'];

async function submitUpgrade(page: Page, next = NEW_PASSWORD, old = person.password) {
  await page.getByLabel('Old password', { exact: true }).fill(old);
  await page.getByLabel('New password', { exact: true }).fill(next);
  await button(page, 'Encrypt my journal').click();
}

/** The account holds these rows, sealed, and nothing readable. */
async function expectSealed(stack, expected) {
  const { api } = await stack.api.signIn(renewed);
  await expect.poll(async () => (await api.get('/account/keys')).readableRows).toBe(false);
  for (const table of ENTERED) {
    const rows = expected[table].map(({ id, ...row }) => expect.objectContaining(row));
    await expect.poll(() => api.rows(table)).toEqual(expect.arrayContaining(rows));
    expect(await api.rows(table)).toHaveLength(rows.length);
  }
  expect(await api.rows('settings')).toMatchObject(expected.settings);
  const insights = expected.insights.map(({ localDate, state, topic, suggestionId, dismissedOn }) =>
    expect.objectContaining({ localDate, state, topic, suggestionId, answeredOn: dismissedOn }),
  );
  expect(await api.rows('insights')).toEqual(expect.arrayContaining(insights));
}

async function expectUnsentEdit(page: Page, stack) {
  await page.goto(`${stack.url}/app/day/2026-03-02`);
  await expect(page.getByText('A long Monday. Edited offline.')).toBeVisible();
}

test('a signed-in browser works until it is upgraded, and sends the old password once', async ({
  page,
  context,
  startReleased,
}) => {
  const stack = await startReleased();
  await giveReleasedStorage(context, stack.url);
  const asTyped = [];
  context.on('request', (request) => {
    const body = request.postData() ?? '';
    if (body.includes(person.password) || body.includes(NEW_PASSWORD)) asTyped.push(request.url());
  });
  await expectUnsentEdit(page, stack);
  await page.goto(stack.url);
  await expectAccessible(page);
  await button(page, 'Choose a new password').click();
  await submitUpgrade(page, `${person.password} 2`);
  await expect(page.getByRole('alert')).toContainText('too like your old password');
  await expectAccessible(page);
  await submitUpgrade(page);
  await button(page, 'Later').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page.getByText('Save your recovery key')).toBeHidden();

  await expectSealed(stack, RELEASED.merged);
  expect(asTyped).toEqual([`${stack.url}/auth/upgrade`]);
  // The device has replaced the figure that the migration made for this person, who still counts once.
  await expect.poll(async () => (await stack.sql('SELECT FROM migrated_figures')).length).toBe(6);
  expect((await (await stack.api.signIn(renewed)).api.get('/org/published')).weeks).toMatchObject(
    RELEASED.teamWeeks.map((week) => (week.closed ? week : { contributors: week.contributors })),
  );
  await page.goto(`${stack.url}/app/check-in/2026-03-03/evening`);
  await expect(page.getByLabel('Reflection')).toHaveValue('Quieter today. And a draft');
  await page.goto(`${stack.url}/app/check-in/2026-03-04/morning`);
  await expect(page.getByRole('textbox', { name: /goal/i })).toHaveValue('A draft goal');
});

test('a kill at each step of the upgrade loses nothing', async ({ page, context, startReleased }) => {
  const stack = await startReleased();
  await giveReleasedStorage(context, stack.url);
  const upgrade = async (tab: Page) => {
    await expectUnsentEdit(tab, stack);
    await tab.goto(`${stack.url}/app/upgrade`);
    await submitUpgrade(tab);
  };
  for (const request of [
    'POST /auth/upgrade',
    'POST /auth/login',
    'GET /account/keys',
    'GET /account/readable-rows',
    'POST /account/keys',
    // The journal is made by now, so this is its first sync.
    'GET /account/readable-rows',
  ])
    await killAfter(page, request, upgrade);
  for (const request of ['POST /sync', 'DELETE /account/readable-rows'])
    await killAfter(page, request, (tab) => tab.goto(stack.url));
  await page.goto(stack.url);
  await keepRecoveryKey(page);
  await expectSealed(stack, RELEASED.merged);
});

test('a new device upgrades the account, and the old browser follows with the new password', async ({
  page,
  context,
  newDevice,
  startReleased,
}) => {
  const stack = await startReleased();
  const other = await newDevice();
  await setClock(other, RELEASED.now);
  await other.goto(stack.url);
  await submitWelcome(other, person);
  await button(other, 'Replace my old password').click();
  await submitUpgrade(other);
  await keepRecoveryKey(other);
  await expect(heading(other, 'Today')).toBeVisible();
  await expectSealed(stack, RELEASED.server);

  await giveReleasedStorage(context, stack.url);
  await page.goto(stack.url);
  await button(page, 'Choose a new password').click();
  await button(page, 'Sign in again').click();
  await submitWelcome(page, renewed);
  await expect(heading(page, 'Today')).toBeVisible();
  await expectSealed(stack, RELEASED.merged);
});

test('someone who forgot their password before upgrading gets everything back from a reset link', async ({
  page,
  newDevice,
  startReleased,
}) => {
  const stack = await startReleased();
  await setClock(page, RELEASED.now);
  await submitReset(page, await resetLink(stack, person.email));
  await keepRecoveryKey(page);
  await expect(heading(page, 'Today')).toBeVisible();
  await expectSealed(stack, RELEASED.server);
  await signIn(await newDevice(), { ...renewed, api: stack.api });
});

test('after a reset that was cut short, another device asks once and brings everything back', async ({
  page,
  newDevice,
  startReleased,
}) => {
  const stack = await startReleased();
  const link = await resetLink(stack, person.email);
  await killAfter(page, 'POST /auth/reset', (tab) => submitReset(tab, link));
  const other = await newDevice();
  await setClock(other, RELEASED.now);
  await other.goto(stack.url);
  await submitWelcome(other, renewed);
  await expect(button(other, 'Encrypt them')).toBeVisible();
  await expectAccessible(other);
  await button(other, 'Encrypt them').click();
  await keepRecoveryKey(other);
  await expect(heading(other, 'Today')).toBeVisible();
  await expectSealed(stack, RELEASED.server);
});

test('a backup from 0.1.0 with other entries, restored after the upgrade, loses none of them', async ({
  page,
  startReleased,
}) => {
  const stack = await startReleased();
  const backup = await stack.dump();
  await stack.sql(`DELETE FROM readable_rows WHERE table_name = 'goals'`);
  await setClock(page, RELEASED.now);
  await submitReset(page, await resetLink(stack, person.email));
  await keepRecoveryKey(page);
  await expectSealed(stack, { ...RELEASED.server, goals: [] });

  await stack.restore(backup);
  await page.goto(`${stack.url}/app/sign-in`);
  await submitWelcome(page, person);
  await button(page, 'Replace my old password').click();
  await submitUpgrade(page);
  await keepRecoveryKey(page);
  await expectSealed(stack, RELEASED.server);

  // A reset does not say that the account is from 0.1.0, so a device with a journal asks.
  await page.goto('about:blank');
  await stack.restore(backup);
  await submitReset(page, await resetLink(stack, person.email));
  await button(page, 'Encrypt them').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expectSealed(stack, RELEASED.server);
});

test('a browser that has not heard of the upgrade does not send the new password as the old one', async ({
  page,
  context,
  newDevice,
  startReleased,
}) => {
  const stack = await startReleased();
  await giveReleasedStorage(context, stack.url);
  const heard = page.waitForResponse('**/account');
  await page.goto(stack.url);
  await heard;
  await button(page, 'Choose a new password').click();
  const other = await newDevice();
  await submitReset(other, await resetLink(stack, person.email));
  await keepRecoveryKey(other);

  const bodies = [];
  page.on('request', (request) => bodies.push(request.postData()));
  await submitUpgrade(page, 'lantern moss orbit pickle', NEW_PASSWORD);
  await expect(page.getByRole('alert')).toBeVisible();
  expect(bodies.join()).not.toContain(NEW_PASSWORD);
  await expect(page.getByRole('alert')).toContainText('needs no replacing');
});
