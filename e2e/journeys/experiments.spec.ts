import { addDays } from '@burnout/core/calendar';
import {
  all,
  button,
  expect,
  expectAccessible,
  goTo,
  heading,
  rate,
  setClock,
  signIn,
  test,
} from '../support';
import { daysUpTo, followedBy, IRREGULAR, newTag, times } from '../support/history';

const MONDAY = '2026-03-02';
const wordsOnScreen = async (page) =>
  (await page.getByRole('main').last().innerText()).split(/\s+/).filter((word) => /\w/.test(word)).length;

test('a card gets advice that fits, and leads to an experiment that runs to a verdict', async ({
  page,
  account,
}) => {
  const tag = newTag('Doomscrolling');
  await account.api.push({ tags: [tag], ...daysUpTo(MONDAY, followedBy(IRREGULAR, [tag.id], 40, 25)) });
  await setClock(page, `${MONDAY}T20:00:00Z`);
  await signIn(page, account);
  await goTo(page, 'Today', 'Doomscrolling: a drainer to watch', 'Get advice that fits');
  await page.getByRole('radio', { name: 'Screens' }).click();
  const card = page.getByRole('article');
  await expect(card).toContainText(/To ease “Doomscrolling”.*Charge your phone outside the bedroom/);
  await expect(button(page, 'Get advice that fits')).toHaveCount(0);
  expect(await wordsOnScreen(page)).toBeLessThan(150);

  await button(page, 'Tried it').click();
  await expect(card).toHaveCount(0);
  await button(page, 'Find out if it helps').click();
  await expect(page.getByLabel('What will you do?')).toHaveValue('Charge your phone outside the bedroom');
  await expectAccessible(page);
  await button(page, 'Start tomorrow').dblclick();
  await expect(page.getByText('Starts tomorrow. Tall marks')).toBeVisible();
  await expect.poll(() => account.api.rows('experiments')).toHaveLength(1);
  const [{ localDate, plan }] = await account.api.rows('experiments');
  expect(localDate).toBe(addDays(MONDAY, 1));

  const doIt = addDays(localDate, plan.indexOf('1'));
  await setClock(page, `${doIt}T20:00:00Z`);
  await page.goto('/app/today');
  await expect(button(page, /^Today is a “do it” day/)).toBeVisible();
  await goTo(page, 'Today', 'Evening check-in');
  await rate(page, { day: 4 });
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect(page.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => account.api.rows('experimentdays'))
    .toMatchObject([{ localDate: doIt, done: true }]);

  const dayAfter = addDays(localDate, 28);
  await account.api.push(daysUpTo(dayAfter, followedBy(plan.replaceAll('1', 'x'), [], 25, 40)));
  await setClock(page, `${dayAfter}T21:00:00Z`);
  await page.reload();
  await goTo(page, 'Today', 'The result is ready');
  await expect(page.getByText(/^It helped: .* about 15 points easier/)).toBeVisible();
  await expect(page.getByText('did it on 1 of 1 “do it” day')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep the habit').click();
  await button(page, 'Back').click();
  await expect(button(page, /A habit you kept$/)).toBeVisible();
});

test("an experiment in the person's own words can be stopped and deleted, and is never about treatment", async ({
  page,
  account,
}) => {
  await setClock(page, `${MONDAY}T08:00:00Z`);
  await signIn(page, account);
  await goTo(page, 'Insights', 'Find out if something helps');
  await page.getByLabel('What will you do?').fill('Skip my medication');
  await button(page, 'Start today').click();
  await expect(page.getByRole('alert')).toContainText('Talk any change over with a doctor');
  await page.getByLabel('What will you do?').fill('Play the piano');
  await button(page, 'Start today').click();
  await expect(page.getByText('Day 1 of 28. Tall marks')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Stop the experiment').click();
  await button(page, 'Stop').click();
  await expect(page.getByText('Stopping is fine.')).toBeVisible();
  await expect.poll(() => account.api.rows('experiments')).toMatchObject([{ stoppedOn: MONDAY }]);
  await button(page, 'Delete').click();
  await button(page, 'Delete for good').click();
  await expect.poll(() => account.api.rows('experiments')).toEqual([]);
});

test('in the high band Today offers one gentle thing, and nothing offers an experiment', async ({
  page,
  account,
}) => {
  await account.api.push(daysUpTo(MONDAY, times(3, all(2))));
  await setClock(page, `${MONDAY}T08:00:00Z`);
  await signIn(page, account);
  await expect(heading(page, 'One gentle thing for today')).toBeVisible();
  await goTo(page, 'Insights');
  await expect(heading(page, 'Recovery suggestions')).toBeVisible();
  await expect(page.getByText(/^Find out/)).toHaveCount(0);
  await page.goto('/app/new-experiment');
  await expect(page.getByText('Rest comes first')).toBeVisible();
});
