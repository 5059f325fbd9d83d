import { button, expect, setClock, signIn, test } from '../support';

test.use({ timezoneId: 'America/New_York' });

test('at 17:00 the evening is due and the morning can only be backfilled', async ({ page, account }) => {
  await setClock(page, '2026-03-04T17:00:00-05:00');
  await signIn(page, account);

  await expect(button(page, /^Evening check-in/)).toContainText('Due now');
  await expect(button(page, /^Morning check-in/)).toHaveAccessibleName(
    'Morning check-in Not entered Backfill',
  );
  await button(page, /^Morning check-in/).click();
  await expect(page.getByText('Backfill for Wednesday 4 March')).toBeVisible();
});

test('a check-in whose window has not opened, or is over two days old, cannot be made', async ({
  page,
  account,
}) => {
  await setClock(page, '2026-03-04T15:00:00-05:00');
  await signIn(page, account);
  await expect(page.getByText('Opens at 16:00')).toBeVisible();
  await expect(button(page, /^Evening check-in/)).toHaveCount(0);

  for (const path of ['2026-03-04/evening', '2026-03-01/evening', 'soon/lunch']) {
    await page.goto(`/app/check-in/${path}`);
    await expect(page.getByText("This check-in isn't open")).toBeVisible();
  }
});
