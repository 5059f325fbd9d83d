import { all, button, checkIn, expect, expectAccessible, heading, setClock, signIn, test } from '../support';
import { daysUpTo, newTag } from '../support/history';

test('a first week ends in a review, whose focus Today carries for a week on every device', async ({
  page,
  account,
  newDevice,
}) => {
  const late = newTag('Worked late');
  await account.api.push({
    ...daysUpTo('2026-03-07', [all(4), all(3), { ...all(2), tagIds: [late.id] }, all(3), null, all(4)]),
    tags: [late],
    reflections: [{ localDate: '2026-03-04', text: 'Left at <b>nine</b>' }],
    goals: [{ localDate: '2026-03-02', text: 'Lunch outside', done: true }],
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await setClock(page, '2026-03-08T20:00:00Z');
  await signIn(page, account);
  await checkIn(page, 'Evening check-in', { day: 5, recovery: 5 });
  await button(page, 'Your weekly review is ready').click();

  await expect(heading(page, 'A fair week')).toBeVisible();
  await expect(button(page, /^Hardest: Wednesday Worked late “Left at <b>nine<\/b>” 75$/)).toBeVisible();
  await expect(button(page, 'Friday: no check-in')).toBeVisible();
  await expect(page.getByText('Lunch outside')).toBeVisible();
  await page.getByRole('checkbox', { name: /Worked late/ }).click();
  await button(page, 'Write your own').click();
  await page.getByLabel('Focus', { exact: true }).fill('Home by six');
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Home by six']);
  await expectAccessible(page);
  await expect.poll(() => account.api.rows('reviews')).toMatchObject([{ focus: 'Home by six' }]);

  const other = await newDevice();
  await setClock(other, '2026-03-13T08:00:00Z');
  await signIn(other, account);
  await expect(button(other, 'Home by six Your focus')).toBeVisible();
  await checkIn(other, 'Morning check-in', { energy: 4 });
  await setClock(other, '2026-03-16T08:00:00Z');
  await other.reload();
  await expect(button(other, /^Morning check-in/)).toBeVisible();
  await expect(button(other, 'Home by six Your focus')).toBeHidden();

  await button(other, 'Trend').click();
  await button(other, /^Weekly reviews/).click();
  await button(other, 'Earlier week').click();
  await expect(other.getByText('Home by six')).toBeVisible();
  await button(other, 'Earlier week').click();
  await expect(heading(other, 'A fair week')).toBeVisible();
  await expect(button(other, 'Earlier week')).toBeDisabled();
});
