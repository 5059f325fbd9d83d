import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  heading,
  newEmail,
  PASSWORD,
  press,
  signIn,
  test,
} from '../support';
import { NEW_PASSWORD } from '../support/keys';

test.use({ withPassword: true });

test.use({ viewport: { width: 320, height: 568 } });

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string | RegExp) => press(page, button(page, name), 'Enter');
const chooseInDialog = (page: Page, name: string) =>
  press(page, page.getByRole('dialog').getByRole('button', { name, exact: true }), 'Enter');

async function type(page: Page, name: string, text: string, ...keys: string[]) {
  await press(page, field(page, name), 'ControlOrMeta+a');
  await page.keyboard.insertText(text);
  for (const key of keys) await page.keyboard.press(key);
}

async function expectScreen(page: Page, title: string) {
  await expect(heading(page, title)).toBeVisible();
  await expectAccessible(page);
}

test('Welcome, its dialogs and the deletion address work by keyboard', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await choose(page, 'Forgot your password?');
  await expectScreen(page, 'Reset your password');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Forgot your password?')).toBeFocused();

  await type(page, 'Email', email, 'Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a password.');
  await type(page, 'Password', PASSWORD, 'Enter');
  await chooseInDialog(page, 'Create account');
  await expect(button(page, 'Copy')).toBeVisible();
  await expectScreen(page, 'Save your recovery key');
  await choose(page, "I've saved it");
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();

  await page.goto('/app/delete-account');
  await expectScreen(page, 'Delete account');
  await expect(button(page, 'Export a copy first')).toBeHidden();
  await type(page, 'Type DELETE to confirm', 'DELETE');
  await choose(page, 'Delete my account');
  await expect(page.getByText('have been deleted')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/app/delete-account');
  await expectScreen(page, 'Delete your account');
});

test('the account screens work by keyboard, and lead to signing in once the session has ended', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await account.api.post('/auth/logout-all');
  await page.goto('/app/account');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expectScreen(page, 'Your account');
  await choose(page, 'Sign in again');
  await type(page, 'Password', PASSWORD, 'Enter');
  await expect(heading(page, 'Your account')).toBeFocused();
  await expect(page.getByText('Your session has ended')).toBeHidden();

  await choose(page, 'Change password');
  await type(page, 'Current password', PASSWORD);
  await type(page, 'New password', NEW_PASSWORD, 'Enter');
  await expect(heading(page, 'Your account')).toBeFocused();

  await choose(page, 'Back');
  await choose(page, /^Saved\. /);
  await choose(page, 'Sync now');
  await expect(page.getByText('Sync finished')).toBeVisible();
  await expectScreen(page, 'Sync');

  await page.goto('/app/account');
  await choose(page, /^Sign out everywhere/);
  await expectScreen(page, 'Sign out everywhere?');
  await chooseInDialog(page, 'Sign out');
  await expect(button(page, 'Continue')).toBeVisible();
});
