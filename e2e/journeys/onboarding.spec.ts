import type { Page } from '@playwright/test';
import {
  all,
  button,
  checkIn,
  dial,
  entriesFrom,
  expect,
  expectAccessible,
  heading,
  run,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';

test.use({ withPassword: true });

const settingsOf = (account) => expect.poll(async () => (await account.api.rows('settings'))[0]);

async function enterTime(page: Page, label: string, typed: string) {
  await page.getByLabel(label).fill(typed);
  await page.getByLabel(label).press('Enter');
}

test.describe('a new account', () => {
  test.use({ onboarded: false, timezoneId: 'Europe/Berlin' });

  test('puts its reminder times in a calendar where it cannot ring, skips the rest, and is not asked again on any device', async ({
    page,
    account,
    newDevice,
  }) => {
    await page.goto('/');
    await submitWelcome(page, account);
    await expect(page.getByText('Step 1 of 2')).toBeVisible();
    await expect(page.getByText(/Notifications are blocked/)).toBeVisible();

    await page.getByLabel('Morning time').fill('5 pm');
    await button(page, 'Add to my calendar').click();
    await expect(page.getByRole('alert')).toContainText('open from 04:00 to 15:59');
    await expectAccessible(page);

    await page.getByLabel('Morning time').fill('7.15');
    await page.getByLabel('Evening time').fill('9:30 pm');
    const download = page.waitForEvent('download');
    await button(page, 'Add to my calendar').click();
    expect((await download).suggestedFilename()).toBe('check-in-reminders.ics');
    await expect(heading(page, 'Join your organisation')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByLabel('Evening time')).toHaveValue('21:30');
    await button(page, 'Skip').click();
    await expectAccessible(page);
    await button(page, 'Skip').click();
    await expect(heading(page, 'Today')).toBeVisible();
    await expect(page).toHaveURL(/\/app\/today$/);

    await settingsOf(account).toMatchObject({
      onboarded: true,
      morningReminder: '07:15',
      eveningReminder: '21:30',
      timezone: 'Europe/Berlin',
    });
    await signIn(await newDevice(), account);
  });

  test('saves no times that nothing will ring, and is led to a first score at once', async ({
    page,
    account,
  }) => {
    await setClock(page, '2026-03-04T08:00:00Z');
    await page.goto('/');
    await submitWelcome(page, account);
    for (const title of ['Set your reminders', 'Join your organisation']) {
      await expect(heading(page, title)).toBeVisible();
      await button(page, 'Skip').click();
    }
    await expect(page.getByText('Fill in yesterday to see it now.')).toBeVisible();
    await expect(heading(page, 'Check-ins')).toBeHidden();
    await checkIn(page, 'Morning check-in', { mood: 4 });
    await expect(heading(page, 'Check-ins')).toBeVisible();
    await expect(button(page, 'Add yesterday’s evening')).toBeInViewport();
    await expectAccessible(page);
    await checkIn(page, 'Add yesterday’s evening', { day: 4 });
    await checkIn(page, 'Add yesterday’s morning', { mood: 4 });
    await expect(dial(page)).toHaveAccessibleName(/^Burnout score 25/);
    await settingsOf(account).toMatchObject({
      onboarded: true,
      morningReminder: null,
      eveningReminder: null,
    });
  });
});

test('reminder times are changed in Settings, and one that a new day start strands is flagged', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await button(page, 'Settings').click();
  await button(page, /^Reminders\s*Off/).click();
  await page.getByRole('switch', { name: /Morning reminder/ }).click();
  await enterTime(page, 'Morning time', 'soon');
  await expect(page.getByRole('alert')).toContainText('Type a time');
  await enterTime(page, 'Morning time', '0645');
  await settingsOf(account).toMatchObject({ morningReminder: '06:45', eveningReminder: null });
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, /^Day start/).click();
  await page.getByRole('checkbox', { name: /Nights/ }).click();
  await expect(button(page, 'Change reminders')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Reminders\s*Needs a new time/).click();
  await expect(page.getByRole('alert')).toContainText('open from 15:00 to 02:59');
});

test('a browser shows the health link and removes its data, but never links or unlinks', async ({
  page,
  account,
}) => {
  const [settings] = await account.api.rows('settings');
  await account.api.push({
    ...entriesFrom(run('2026-03-02', [all(4), { ...all(4), health: { sleepMinutes: 300 } }])),
    settings: [{ ...settings, healthLinked: true, updatedAt: '2026-03-01T00:00:00.000Z' }],
  });
  await setClock(page, '2026-03-03T20:00:00Z');
  await signIn(page, account);
  await expect(button(page, 'Short sleep +8 more strain')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(button(page, /^App lock/)).toHaveCount(0);
  await button(page, /^Health link\s*Linked/).click();
  await expect(page.getByText('Health summaries for 1 day.')).toBeVisible();
  await expect(button(page, /^Link/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Remove my health data').click();
  await button(page, 'Remove').click();
  await expect.poll(() => account.api.rows('healthdays')).toEqual([]);
  await expect.poll(() => account.api.rows('scores')).toMatchObject([{ value: 25 }]);
  await settingsOf(account).toMatchObject({ healthLinked: true, timezone: 'UTC' });
});

test('the privacy page opens with no account', async ({ page }) => {
  await page.goto('/app/privacy');
  await expect(heading(page, 'Health data')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
});
