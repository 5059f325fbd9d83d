import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  heading,
  signIn,
  submitWelcome,
  test,
} from '../support';

test.describe('in Toronto, with a device that speaks US English', () => {
  test.use({ timezoneId: 'America/Toronto', locale: 'en-US' });

  test('support opens offline with the local line, and another country is remembered', async ({
    page,
    account,
  }) => {
    await signIn(page, account);
    await goTo(page, 'Settings');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await goOffline(page.context());
    await page.getByRole('button', { name: /^Support/ }).click();
    await expect(page.getByText('Canada')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Call 988' })).toBeVisible();
    await expect(page.getByText('Talk to a doctor or another qualified professional')).toBeVisible();

    await page.getByRole('button', { name: 'Change country' }).click();
    await page.getByRole('radio', { name: 'Ireland' }).click();
    await expect(page.getByRole('button', { name: 'Call 116 123' })).toBeVisible();
    await expectAccessible(page);
    await page.context().setOffline(false);
    await expect
      .poll(() => account.api.rows('settings'), { timeout: 40_000 })
      .toMatchObject([{ country: 'IE' }]);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Call 116 123' })).toBeVisible();
  });
});

test.describe('in a country with no line listed', () => {
  test.use({ timezoneId: 'America/Sao_Paulo', locale: 'en-US' });

  test('support needs no account, and gives the general advice', async ({ page }) => {
    await page.goto('/app/support');
    await expect(page.getByText('call your local emergency number')).toBeVisible();
    await expect(page.getByRole('button', { name: 'findahelpline.com' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Call/ })).toHaveCount(0);
  });
});

test.describe('for someone new, on a computer', () => {
  test.use({ onboarded: false, withPassword: true, permissions: ['clipboard-read', 'clipboard-write'] });

  test('a country chosen while signed out is kept, and onboarding leads to its number to copy', async ({
    page,
    account,
  }) => {
    await page.goto('/app/support');
    await button(page, 'Change country').click();
    await page.getByRole('radio', { name: 'Puerto Rico' }).click();
    await button(page, 'Copy 988').click();
    await expect(page.getByText('988 copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('988');
    await page.reload();
    await expect(page.getByText('Línea PAS')).toBeVisible();

    await page.goto('/');
    await submitWelcome(page, account);
    await expect(heading(page, 'Set your reminders')).toBeVisible();
    await button(page, 'Support').click();
    await expect(page.getByText('Línea PAS')).toBeVisible();
    await expect.poll(() => account.api.rows('settings')).toMatchObject([{ country: 'PR' }]);
  });
});

test('Settings explains how the score works', async ({ page, account }) => {
  await signIn(page, account);
  await goTo(page, 'Settings');
  await page.getByRole('button', { name: 'How the score works' }).click();
  await expect(page.getByText('From 30, a hard day of 80 takes it only to 45.')).toBeVisible();
  await expectAccessible(page);
});
