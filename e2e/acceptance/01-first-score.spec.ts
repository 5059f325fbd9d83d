import { checkIn, dial, expect, expectAccessible, setClock, signIn, test } from '../support';

const MESSAGE = 'Complete 3 check-ins to see your first score.';

test('the third check-in gives the first score, and a second browser shows the same', async ({
  page,
  account,
  newDevice,
}) => {
  await setClock(page, '2026-03-04T20:00:00Z');
  await signIn(page, account);
  await expect(page.getByText(MESSAGE)).toBeVisible();
  await expectAccessible(page);

  await checkIn(page, 'Evening check-in', { day: 2, recovery: 2 });
  await checkIn(page, 'Morning check-in', { energy: 2, mood: 2, sleep: 2 });
  await expect(page.getByText('2 of 3 so far')).toBeVisible();
  await expect(page.getByText(MESSAGE)).toBeVisible();

  await checkIn(page, 'Backfill Yesterday evening', { day: 4, recovery: 4 });
  await expect(dial(page)).toHaveAccessibleName('Burnout score 40 out of 100, Watch band');
  await expect(page.getByText('Some strain is building')).toBeVisible();
  await expect(page.getByText(MESSAGE)).toBeHidden();
  await expectAccessible(page);
  await expect
    .poll(() => account.api.rows('scores'))
    .toMatchObject([{ localDate: '2026-03-04', value: 40, band: 'watch' }]);

  const second = await newDevice();
  await setClock(second, '2026-03-04T20:05:00Z');
  await signIn(second, account);
  await expect(dial(second)).toHaveAccessibleName('Burnout score 40 out of 100, Watch band');
});
