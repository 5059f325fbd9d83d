import { newInsight } from '@burnout/core/insights';
import { all, button, checkIn, expect, expectAccessible, goTo, setClock, signIn, test } from '../support';
import { daysUpTo, followedBy, newTag, strain, times } from '../support/history';

const TODAY = '2026-03-04';
const YESTERDAY = '2026-03-03';
test.beforeEach(({ page }) => setClock(page, `${TODAY}T20:00:00Z`));

test('the evening check-in brings one insight, which stays findable once tried', async ({
  page,
  account,
}) => {
  const tag = newTag('Late meeting');
  await account.api.push({
    tags: [tag],
    ...daysUpTo(YESTERDAY, followedBy('x.x.x.x.x.x', [tag.id], 35, 25)),
  });
  await signIn(page, account);
  await goTo(page, 'Insights');
  await expect(page.getByText('A pattern appears here')).toBeVisible();

  await goTo(page, 'Today');
  await checkIn(page, 'Evening check-in', { day: 4, recovery: 4 });
  await goTo(page, 'Insights');
  const card = page.getByRole('article', { name: 'Late meeting: a drainer to watch' });
  await expect(card).toContainText('Early sign');
  await expect(card).toContainText('Days after “Late meeting” averaged 10 points harder');
  await expect(card).toContainText('This may be chance');
  await button(page, 'How sure?').click();
  await expect(page.getByRole('dialog')).toContainText('10 points higher after the 6 days');
  await button(page, 'Close').click();
  await expectAccessible(page);

  await card.getByRole('button', { name: 'Dismiss' }).click();
  await expect(card).toHaveCount(0);
  await button(page, /^Undo/).click();

  await card.getByRole('button', { name: 'Tried it' }).click();
  await expect(card).toHaveCount(0);
  await expect
    .poll(() => account.api.rows('insights'))
    .toMatchObject([{ localDate: TODAY, state: 'tried', topic: `drainer:${tag.id}` }]);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Tried' })).toBeVisible();
});

test('a card goes when the entry behind it is corrected', async ({ page, account }) => {
  await account.api.push(daysUpTo(TODAY, times(3, { ...all(4), sleep: 2 })));
  await signIn(page, account);
  await expect(button(page, /^A run of low sleep/)).toBeVisible();
  await account.api.push(daysUpTo(TODAY, [all(4)]));
  await page.reload();
  await goTo(page, 'Insights');
  await expect(page.getByText('A pattern appears here')).toBeVisible();
});

test('an evening that is filled in the next morning brings an insight', async ({ page, account }) => {
  const { checkins } = daysUpTo(TODAY, [{ sleep: 1 }, { sleep: 1, day: 3 }, { sleep: 1 }]);
  await account.api.push({ checkins: checkins.map((row) => ({ ...row, createdAt: `${TODAY}T07:00:00Z` })) });
  await signIn(page, account);
  await goTo(page, 'Insights');
  await expect(page.getByRole('article', { name: 'A run of low sleep' })).toBeVisible();
});

test('a card that went unanswered for a fortnight can still be marked as tried', async ({
  page,
  account,
}) => {
  const insight = newInsight('2026-02-01', 'lowSleep', 'wind-down');
  await account.api.push({ insights: [insight] });
  await signIn(page, account);
  await goTo(page, 'Insights', 'Show 1: earlier insights', 'Tried it');
  await expect(page.getByRole('heading', { name: 'Tried' })).toBeVisible();
  await expect.poll(() => account.api.rows('insights')).toMatchObject([{ state: 'tried' }]);
});

test("a dismissal holds when another device makes the same day's insight", async ({
  page,
  account,
  newDevice,
}) => {
  const sleepless = { ...strain(25), sleep: 1 };
  await account.api.push(daysUpTo(YESTERDAY, times(2, sleepless)));
  await account.api.push(daysUpTo(TODAY, [{ sleep: 1 }]));
  const other = await newDevice();
  await setClock(other, `${TODAY}T20:00:00Z`);
  const lowSleep = (device) => device.getByRole('article', { name: 'A run of low sleep' });
  await signIn(other, account);
  await expect(other.getByRole('img', { name: /^Burnout score/ })).toBeVisible();
  await other.route('**/sync', (route) => route.abort());

  await signIn(page, account);
  await checkIn(page, 'Evening check-in', { day: 4 });
  await goTo(page, 'Insights');
  await lowSleep(page).getByRole('button', { name: 'Dismiss' }).click();
  const dismissed = [{ state: 'dismissed', answeredOn: TODAY }];
  await expect.poll(() => account.api.rows('insights')).toMatchObject(dismissed);

  await checkIn(other, 'Evening check-in', { day: 3 });
  await goTo(other, 'Insights');
  await expect(lowSleep(other)).toContainText('each of the last 3 nights');
  await other.unroute('**/sync');
  await other.reload();
  await expect(other.getByText('A pattern appears here')).toBeVisible();
  expect(await account.api.rows('insights')).toMatchObject(dismissed);
});

test('a week in the high band points to a professional, and the suggestions follow the band', async ({
  page,
  account,
}) => {
  await account.api.push(daysUpTo(TODAY, times(9, all(2))));
  await signIn(page, account);
  await goTo(page, 'Insights');
  const card = page.getByRole('article', { name: 'A week in the high band' });
  await expect(card).toContainText('Book a talk with a doctor or counsellor');
  await button(page, 'All suggestions').click();
  await expect(page.getByRole('radio', { name: 'High' })).toBeChecked();

  const effortful = page.getByText('Do half an hour of exercise that you enjoy');
  await page.getByRole('button', { name: 'more: after work' }).click();
  await expect(button(page, /^Tell someone you trust/)).toBeVisible();
  await expect(effortful).toHaveCount(0);
  await page.getByRole('radio', { name: 'Low' }).click();
  await expect(effortful).toBeVisible();

  await card.getByRole('button', { name: 'Find support' }).click();
  await expect(button(page, 'Call 116 123')).toBeVisible();
});

test("one tap makes a suggestion today's goal, and a goal is replaced only after asking", async ({
  page,
  account,
}) => {
  await setClock(page, `${TODAY}T08:00:00Z`);
  await signIn(page, account);
  await goTo(page, 'Insights');
  await button(page, 'All suggestions').click();
  await page.getByRole('button', { name: 'more: before work' }).click();
  const goal = (text: string) => page.getByRole('checkbox', { name: `Today's goal: ${text}` });
  const [first, second] = ['Get ten minutes of daylight', 'Sit down to eat before work'];
  await goal(first).click();
  await expect(goal(first)).toBeChecked();

  await goal(second).click();
  await expect(page.getByRole('dialog')).toContainText(`Today's goal is “${first}”`);
  await button(page, 'Keep my goal').click();
  await expect(goal(first)).toBeChecked();

  await goal(second).click();
  await button(page, 'Replace it').click();
  await goTo(page, 'Today');
  await expect(page.getByRole('checkbox', { name: second, exact: true })).not.toBeChecked();
  await expect.poll(() => account.api.rows('goals')).toMatchObject([{ localDate: TODAY, text: second }]);
});
