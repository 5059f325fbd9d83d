import { all, button, expect, expectAccessible, goTo, setClock, signIn, test } from '../support';
import { daysUpTo, newTag, times } from '../support/history';

const TODAY = '2026-03-04';
test.beforeEach(({ page }) => setClock(page, `${TODAY}T12:00:00Z`));

test('a tag is picked, logged, renamed, archived, restored and deleted', async ({ page, account }) => {
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await signIn(page, account);
  await goTo(page, 'Boosters & Drainers');
  await button(page, 'Add Walk').click();
  await page.getByRole('checkbox', { name: 'Log Walk for today' }).click();
  await expect(button(page, /^Walk/)).toContainText('1 log');
  await expect(button(page, /^Walk/)).toContainText('Needs 5 more days with it and 5 without');
  await expect.poll(() => account.api.rows('taglogs')).toMatchObject([{ localDate: TODAY }]);

  await button(page, 'Add your own').click();
  await nameField.fill(' WALK ');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('You already have a booster called “Walk”.');
  await expectAccessible(page);
  await button(page, 'Cancel').click();

  await button(page, /^Walk/).click();
  await page.getByRole('checkbox', { name: 'Yesterday' }).click();
  await button(page, 'Rename or change kind').click();
  await nameField.fill('Dog walk');
  await nameField.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dog walk' })).toBeVisible();
  await button(page, /^Archive/).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Restore Dog walk')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Log Dog walk for today' })).toHaveCount(0);

  await button(page, 'Add your own').click();
  await nameField.fill('dog walk');
  await button(page, 'Add').click();
  await button(page, 'Restore “Dog walk”').click();
  await expect(page.getByRole('checkbox', { name: 'Log Dog walk for today' })).toBeChecked();

  await button(page, /^Dog walk/).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('also deletes its 2 logs');
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('heading', { name: 'Boosters & Drainers' })).toBeVisible();
  await expect.poll(() => account.api.rows('tags')).toEqual([]);
  await expect.poll(() => account.api.rows('taglogs')).toEqual([]);
});

test('among 150 tags the most used lead, any can be found, and a new one is in view', async ({
  page,
  account,
}) => {
  const tags = times(150, (at) => newTag(`Thing ${at}`, at % 2 ? 'drainer' : 'booster'));
  await account.api.push({ tags, ...daysUpTo(TODAY, times(3, { ...all(4), tagIds: [tags[98].id] })) });
  await signIn(page, account);
  await goTo(page, 'Boosters & Drainers');
  const logs = page.getByRole('checkbox', { name: 'for today' });
  await expect(logs).toHaveCount(12);
  await expect(logs.first()).toHaveAccessibleName('Log Thing 98 for today');

  await page.getByLabel('Find by name').fill('NG 149');
  await expect(logs).toHaveCount(1);
  await logs.click();
  await expect(logs).toBeChecked();

  await page.getByLabel('Find by name').fill('Zumba');
  await page.getByRole('button', { name: 'Add your own' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(logs).toHaveCount(12);
  await expect(logs.first()).toHaveAccessibleName('Log Zumba for today');
});

test('a tag that was never logged shows no progress, however many days went without it', async ({
  page,
  account,
}) => {
  await account.api.push({ tags: [newTag('Conflict')], ...daysUpTo(TODAY, times(8, all(4))) });
  await signIn(page, account);
  await goTo(page, 'Boosters & Drainers', 'Conflict');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await expectAccessible(page);
});
