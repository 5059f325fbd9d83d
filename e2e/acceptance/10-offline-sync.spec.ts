import { checkIn, expect, expectAccessible, goOffline, setClock, signIn, test } from '../support';

test('an evening saved in airplane mode reaches the server on reconnecting', async ({
  page,
  context,
  account,
}) => {
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await goOffline(context);
  await checkIn(page, 'Evening check-in', { day: 3, recovery: 2 });
  await expect(page.getByText(/^Offline: \d+ changes? saved on this device only/)).toBeVisible();
  await expectAccessible(page);
  expect(await account.api.rows('checkins')).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(() => account.api.rows('checkins'), { timeout: 30_000 })
    .toMatchObject([{ localDate: '2026-03-04', kind: 'evening', day: 3, recovery: 2 }]);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});
