import type { Page } from '@playwright/test';
import {
  button,
  checkIn,
  expect,
  expectAccessible,
  goTo,
  heading,
  PASSWORD,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';
import { keepRecoveryKey, killAfter, NEW_PASSWORD, resetLink, submitReset } from '../support/keys';

const TEXT = 'Written before the reset';

async function start(startStack) {
  const stack = await startStack();
  const account = await stack.api.register();
  await account.api.push({ reflections: [{ localDate: '2026-03-02', text: TEXT }] });
  return { stack, account, renewed: { ...account, password: NEW_PASSWORD } };
}

async function expectWhole(page: Page, stack) {
  await page.goto(`${stack.url}/app/day/2026-03-02`);
  await expect(page.getByText(TEXT)).toBeVisible();
}

async function makeRecoveryKey(page: Page) {
  await goTo(page, 'Settings', 'Password and sign-out', 'Recovery key', 'Make a new key');
  await page.getByRole('dialog').getByRole('button', { name: 'Make a new key' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return keepRecoveryKey(page);
}

async function unlockWithKey(page: Page, key: string) {
  await page.getByLabel('Your recovery key').fill(key);
  await button(page, 'Open my journal').click();
}

async function typeEarlierPassword(page: Page, password: string) {
  await page.getByRole('radio', { name: 'Earlier password' }).click();
  await page.getByLabel('Your earlier password').fill(password);
  await page.keyboard.press('Enter');
}

async function startEmpty(page: Page) {
  await button(page, 'I have none of these').click();
  await button(page, 'Start empty').click();
  const key = await keepRecoveryKey(page);
  await button(page, 'Skip').click();
  await expect(page.getByText(/^Step 2 of/)).toBeVisible();
  await button(page, 'Skip').click();
  await expect(heading(page, 'Today')).toBeVisible();
  return key;
}

test('a device that still holds the journal brings it back everywhere', async ({
  page,
  newDevice,
  startStack,
}) => {
  const { stack, account, renewed } = await start(startStack);
  await signIn(page, account);
  const other = await newDevice();
  await other.goto(stack.url);
  await button(other, 'Forgot your password?').click();
  await expect(other.getByText('Whoever runs it can print a reset link')).toBeVisible();
  await submitReset(other, await resetLink(stack, account.email));
  await expect(heading(other, 'Open your journal')).toBeVisible();
  await expectAccessible(other);

  await page.goto(`${stack.url}/app/sign-in`);
  await submitWelcome(page, renewed);
  await expect(heading(page, 'Today')).toBeVisible();
  await signIn(other, renewed);
  await expectWhole(other, stack);
});

test('the newest recovery key opens the journal, and an earlier one or a typo does not', async ({
  page,
  newDevice,
  startStack,
}) => {
  const { stack, account } = await start(startStack);
  await signIn(page, account);
  const replaced = await makeRecoveryKey(page);
  await page.goto(stack.url);
  const key = await makeRecoveryKey(page);

  const other = await newDevice();
  await submitReset(other, await resetLink(stack, account.email));
  await unlockWithKey(other, `${key[0] === 'A' ? 'B' : 'A'}${key.slice(1)}`);
  await expect(other.getByRole('alert')).toContainText('typo');
  await unlockWithKey(other, replaced);
  await expect(other.getByRole('alert')).toContainText('has been replaced');
  await unlockWithKey(other, key.toLowerCase().replaceAll('-', ' '));
  await expect(heading(other, 'Today')).toBeVisible();
  await expectWhole(other, stack);
});

test('the earlier password opens the journal, after a kill at each step of the reset', async ({
  page,
  newDevice,
  startStack,
}) => {
  const { stack, account, renewed } = await start(startStack);
  const link = await resetLink(stack, account.email);
  for (const request of ['POST /auth/reset', 'POST /auth/login', 'GET /account/keys'])
    await killAfter(page, request, (tab) => submitReset(tab, link));
  await killAfter(page, 'POST /account/keys', async (tab) => {
    await submitReset(tab, link);
    await typeEarlierPassword(tab, 'not the one that it was');
    await expect(tab.getByRole('alert')).toContainText("doesn't open it");
    await typeEarlierPassword(tab, PASSWORD);
  });
  await signIn(page, renewed);
  await expectWhole(page, stack);

  // Its wrapping has gone, so after another reset only the second password counts as earlier.
  const other = await newDevice();
  await submitReset(other, await resetLink(stack, account.email), 'lantern moss orbit pickle');
  await typeEarlierPassword(other, PASSWORD);
  await expect(other.getByRole('alert')).toContainText("doesn't open it");
  await typeEarlierPassword(other, NEW_PASSWORD);
  await expect(heading(other, 'Today')).toBeVisible();
});

test('an empty journal takes in the locked one later, whose recovery key goes on working', async ({
  page,
  newDevice,
  startStack,
}) => {
  const { stack, account } = await start(startStack);
  const first = await newDevice();
  await signIn(first, account);
  const key = await makeRecoveryKey(first);
  await first.close();

  await setClock(page, '2026-03-04T21:00:00Z');
  await submitReset(page, await resetLink(stack, account.email));
  await startEmpty(page);
  await checkIn(page, 'Evening check-in', { day: 2 });
  await goTo(page, 'Settings', 'Locked journal');
  await expect(page.getByText('Entries of 2 March 2026.')).toBeVisible();
  await expectAccessible(page);
  await page.goto('about:blank');
  await killAfter(page, 'POST /account/keys', async (tab) => {
    await tab.goto(`${stack.url}/app/account/locked-journal`);
    await typeEarlierPassword(tab, PASSWORD);
  });
  await page.goto(`${stack.url}/app/account/locked-journal`);
  await expect(page.getByText('Nothing is locked')).toBeVisible();
  await expectWhole(page, stack);

  const other = await newDevice();
  await submitReset(other, await resetLink(stack, account.email), 'lantern moss orbit pickle');
  await unlockWithKey(other, key);
  await expect(heading(other, 'Today')).toBeVisible();
  await expectWhole(other, stack);
  const { api } = await stack.api.signIn({ ...account, password: 'lantern moss orbit pickle' });
  expect(await api.rows('checkins')).toMatchObject([{ day: 2 }]);
  expect((await api.get('/account/keys')).journals).toHaveLength(1);
});

test('a device that turns up later merges the locked journal in', async ({ page, newDevice, startStack }) => {
  const { stack, account, renewed } = await start(startStack);
  const drawer = await newDevice();
  await signIn(drawer, account);
  await drawer.goto('about:blank');
  await account.api.push({ goals: [{ localDate: '2026-03-02', text: 'Only the server has this' }] });
  await submitReset(page, await resetLink(stack, account.email));
  await startEmpty(page);

  await drawer.goto(`${stack.url}/app/sign-in`);
  await submitWelcome(drawer, renewed);
  const { api } = await stack.api.signIn(renewed);
  await expect.poll(async () => (await api.get('/account/keys')).journals).toHaveLength(1);
  await expectWhole(page, stack);
  await expect(page.getByText('Only the server has this')).toBeVisible();
});

test('a locked journal stays until its owner deletes it', async ({ page, startStack }) => {
  const { stack, account, renewed } = await start(startStack);
  await submitReset(page, await resetLink(stack, account.email));
  await startEmpty(page);
  const { api } = await stack.api.signIn(renewed);
  expect((await api.get('/account/keys')).keys).toHaveLength(2);
  await goTo(page, 'Settings', 'Locked journal', 'Delete it');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Nothing is locked')).toBeVisible();
  expect(await api.get('/account/keys')).toMatchObject({ keys: [{}], journals: [{}] });
});
