import { expect, expectAccessible, goTo, setClock, signIn, test } from '../support';
import { daysUpTo, followedBy, newTag } from '../support/history';

test('a drainer with six days on each side and ten points between them matters, at +10', async ({
  page,
  account,
}) => {
  const tag = newTag('Late meeting');
  await account.api.push({
    tags: [tag],
    ...daysUpTo('2026-03-04', followedBy('x.x.x.x.x.x.', [tag.id], 35, 25)),
  });
  await setClock(page, '2026-03-04T20:00:00Z');
  await signIn(page, account);
  await goTo(page, 'Boosters & Drainers');

  const row = page.getByRole('button', { name: /^Late meeting/ });
  await expect(row).toContainText('6 logs');
  await expect(row).toContainText('Matters +10');
  await expect(row).toContainText('Early sign');
  await expectAccessible(page);

  await row.click();
  await expect(
    page.getByText('averaged 10 points higher after the 6 days with “Late meeting” than after the 6 without'),
  ).toBeVisible();
  await expect(page.getByText('Average 35')).toBeVisible();
  await expect(page.getByText('Average 25')).toBeVisible();
  await page.getByRole('button', { name: 'Show 1 more: days with it' }).click();
  await expect(page.getByRole('button', { name: 'Next day 35' })).toHaveCount(6);
  await expectAccessible(page);
});
