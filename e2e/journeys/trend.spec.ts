import { addDays } from '@burnout/core/calendar';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  type Account,
  all,
  button,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  heading,
  setClock,
  signIn,
  test,
} from '../support';
import { daysUpTo, times } from '../support/history';

const TODAY = '2026-03-04';
/** Ratings for the days up to today. A 0 is a day with no check-in. */
const ending = (ratings: number[]) =>
  daysUpTo(
    TODAY,
    ratings.map((rating) => rating && all(rating)),
  );

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const chartOf = (page: Page) => page.getByRole('slider', { name: / by day/ });
const expectPicked = (page: Page, spoken: string | RegExp) =>
  expect(chartOf(page)).toHaveAttribute('aria-valuetext', spoken);

async function start(page: Page, account: Account) {
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);
}

async function openTrend(page: Page) {
  await goTo(page, 'Trend');
  await expect(heading(page, 'Trend')).toBeVisible();
}

test('an empty Trend leads to the first check-in, whose day can be read before there is a score', async ({
  page,
  account,
}) => {
  await start(page, account);
  await openTrend(page);
  await expect(shown(page, 'Your line starts here')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Check in now').click();
  await page.getByTestId('day-2').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'No score in these days')).toBeVisible();
  await expect(shown(page, 'How the day went: 2, hard')).toBeVisible();
  await expect(page.getByTestId('dots')).toHaveAttribute('d', '');
});

test('points sit on the true band edges, 0 and 100 are whole, and carried days are dashed with no dot', async ({
  page,
  account,
}) => {
  // Scores: 100 for two days, carried for two, then exactly 70 (100 less 30%), and at last 0.
  await account.api.push(ending([1, 1, 1, 0, 0, ...times(24, 5)]));
  await start(page, account);
  await openTrend(page);
  const plot = page.getByTestId('plot');
  await expect(page.getByTestId('dots')).toHaveAttribute('d', /^(M[^M]+){26}$/);
  const line = plot.locator('svg').first();
  await expect(line.locator('path[stroke-dasharray]')).toHaveCount(1);

  const box = async (locator) => (await locator.boundingBox())!;
  const middle = ({ y, height }) => y + height / 2;
  const [low, watch, elevated, high] = await Promise.all(
    ['low', 'watch', 'elevated', 'high'].map((band) => box(page.getByTestId(`band-${band}`))),
  );
  const zero = low.y + low.height;
  const valueAt = (y: number) => (100 * (zero - y)) / (zero - high.y);
  expect([low.y, watch.y, elevated.y].map((y) => Math.round(valueAt(y)))).toEqual([30, 50, 70]);
  // The last stretch of the line falls from the carried 100, through 70, to 0.
  const fall = await line
    .locator('path')
    .last()
    .evaluate((path: SVGPathElement) =>
      [...path.getAttribute('d')!.matchAll(/[ML] ?([\d.]+) ([\d.]+)/g)].map(([, x, y]) => {
        const onPage = new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()!);
        return { x: onPage.x, y: onPage.y };
      }),
    );
  [100, 70, 0].forEach((value, at) =>
    expect(valueAt([fall[0], fall[1], fall.at(-1)!][at].y)).toBeCloseTo(value, 0),
  );
  for (const canvas of [await box(line), await box(plot.locator('svg').last())]) {
    expect(canvas.y).toBeLessThan(high.y - 4);
    expect(canvas.y + canvas.height).toBeGreaterThan(zero + 4);
  }

  await page.mouse.click(fall[1].x, fall[1].y);
  await expectPicked(page, 'Monday 9 February: 70, High');
  expect(valueAt(middle(await box(page.getByTestId('picked-point'))))).toBeCloseTo(70, 0);
  await expect(heading(page, 'Monday 9 February')).toBeVisible();
  await button(page, 'Day before').click();
  await expectPicked(page, 'Sunday 8 February: 100, High. Carried over from 6 Feb');
});

test('one all-1s day in a calm month reads as one hard day, on Today and on Trend', async ({
  page,
  account,
}) => {
  await account.api.push(ending([...times(27, 4), 1, 4, 4]));
  await start(page, account);
  for (const open of [async () => {}, () => openTrend(page)]) {
    await open();
    await expect(shown(page, /one hard day, not a trend/i)).toBeVisible();
    await expect(shown(page, /Without Monday 2 Mar, your score would not be rising/)).toBeVisible();
    await expect(shown(page, /Rising/)).toHaveCount(0);
  }
  await expect.poll(async () => (await account.api.rows('scores')).pop()?.trend).toBe('rising');
});

test('a day shows all that was entered, and can be edited and deleted from, offline too', async ({
  page,
  context,
  account,
}) => {
  const tag = { id: randomUUID(), name: 'Late meeting', kind: 'drainer', archived: false };
  const localDate = '2026-03-02';
  await account.api.push({
    ...ending(times(12, 4)),
    tags: [tag],
    taglogs: [{ tagId: tag.id, localDate }],
    goals: [{ localDate, text: 'Leave at five', done: true }],
    reflections: [{ localDate, text: 'Left at <b>nine</b>.' }],
    healthdays: [{ localDate, sleepMinutes: 300, steps: 7210, exerciseMinutes: null, hrvMs: 41.2 }],
  });
  await page.setViewportSize({ width: 1280, height: 900 });
  await start(page, account);
  await openTrend(page);
  await chartOf(page).press('ArrowLeft');
  await chartOf(page).press('ArrowLeft');
  await expectPicked(page, 'Monday 2 March: 27, Low');
  for (const text of [
    'Energy: 4, fine',
    'Late meeting',
    'Leave at five',
    'Left at <b>nine</b>.',
    'Short sleep',
    /^7,210$/,
    '41 ms',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  const [chart, details] = [
    await chartOf(page).boundingBox(),
    await heading(page, 'Monday 2 March').boundingBox(),
  ];
  expect(details!.x).toBeGreaterThan(chart!.x + chart!.width);
  await expectAccessible(page);

  await button(page, /^Morning check-in .*Edit$/).click();
  await page.getByTestId('energy-1').click();
  await button(page, 'Save').click();
  await expectPicked(page, 'Monday 2 March: 33, Watch');
  await button(page, 'Day before').click();
  await expect(heading(page, 'Sunday 1 March')).toBeVisible();
  await expect(button(page, /Edit$/)).toHaveCount(2);
  await button(page, 'Day after').click();
  await expect(heading(page, 'Monday 2 March')).toBeVisible();

  await goOffline(context);
  await button(page, 'Delete an entry').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toHaveText('Tick what you want to delete.');
  for (const name of ['Morning check-in', 'Evening check-in', 'Reflection', /^Late meeting/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expectAccessible(page);
  await button(page, 'Delete 4 entries').click();
  await expectPicked(page, 'Monday 2 March: 25, Low. Carried over from 1 Mar');
  await expect(shown(page, 'Leave at five')).toBeVisible();

  await context.setOffline(false);
  const left = async (table) =>
    (await account.api.rows(table)).filter((row) => row.localDate === localDate).length;
  await expect
    .poll(() => Promise.all(['checkins', 'scores', 'reflections', 'taglogs', 'goals'].map(left)), {
      timeout: 30_000,
    })
    .toEqual([0, 0, 0, 0, 1]);
});

for (const healthLinked of [false, true]) {
  test(`a day's health summary is deleted with its points, on an account ${healthLinked ? 'with' : 'without'} a link`, async ({
    page,
    account,
  }) => {
    const [settings] = await account.api.rows('settings');
    await account.api.push({
      ...daysUpTo(TODAY, [all(4), all(4), { ...all(4), health: { sleepMinutes: 120 } }]),
      settings: [{ ...settings, healthLinked }],
    });
    await start(page, account);
    await openTrend(page);
    await expectPicked(page, 'Wednesday 4 March: 27, Low');
    await button(page, 'Delete an entry').click();
    await page.getByRole('checkbox', { name: /^Health summary/ }).click();
    await button(page, 'Delete 1 entry').click();
    await expectPicked(page, 'Wednesday 4 March: 25, Low');
    await expect(heading(page, 'Health')).toHaveCount(0);
    await expect
      .poll(() => account.api.rows('healthdays'))
      .toMatchObject(healthLinked ? [{ localDate: TODAY, sleepMinutes: null }] : []);
  });
}

test('paging reaches the first entry and no further, and a year lists its months and their days', async ({
  page,
  account,
}) => {
  await account.api.push(ending([...times(40, 2), ...times(300, 0), ...times(60, 4)]));
  await page.setViewportSize({ width: 320, height: 640 });
  await start(page, account);
  await openTrend(page);
  await expect(button(page, 'Later')).toBeDisabled();
  await page.getByRole('radio', { name: '90 days' }).click();
  await button(page, 'Earlier').click();
  await expect(heading(page, 'No score in these days')).toBeVisible();
  for (let pages = 0; pages < 3; pages++) await button(page, 'Earlier').click();
  await expect(shown(page, '10 Dec 2024 to 9 Mar 2025').first()).toBeVisible();
  await expect(button(page, 'Earlier')).toBeDisabled();

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(heading(page, 'Your score stayed at 75, in the High band')).toBeVisible();
  await chartOf(page).press('ArrowUp');
  await expectPicked(page, 'Sunday 9 February 2025: 75, High');
  await button(page, 'Back to today').click();
  // The empty months before January are left out. This is the first of three rows, in the middle of its 31 days.
  const grid = (await chartOf(page).boundingBox())!;
  await chartOf(page).click({ position: { x: grid.width / 2, y: grid.height / 6 } });
  await expectPicked(page, /^Friday 16 January: /);

  await button(page, 'Read as a list').click();
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'February 2026 Average of 28 scored days 25, Low').click();
  await expect(page.getByRole('list', { name: 'February 2026' }).getByRole('listitem')).toHaveCount(28);
  await button(page, 'Saturday 14 February 25, Low').click();
  await expect(heading(page, 'Saturday 14 February')).toBeVisible();
});

test('a short history fills the chart, which can show a rating and mark a tag', async ({ page, account }) => {
  const tag = { id: randomUUID(), name: 'Late meeting', kind: 'drainer', archived: false };
  await account.api.push({
    ...ending([...times(10, 4), 0, 2]),
    tags: [tag],
    taglogs: ['2026-02-25', TODAY].map((localDate) => ({ tagId: tag.id, localDate })),
  });
  await start(page, account);
  await openTrend(page);
  await expect(chartOf(page)).toHaveAttribute('aria-valuemax', '12');
  await button(page, 'Show: Score').click();
  await page.getByRole('radio', { name: 'Energy' }).click();
  await expect(heading(page, 'Energy averaged 3.8 of 5')).toBeVisible();
  await button(page, 'Mark: no tag').click();
  await page.getByRole('radio', { name: 'Late meeting' }).click();
  await expect(page.getByTestId('marks')).toHaveAttribute('d', /^(M[^M]+){2}$/);
  await expectPicked(page, 'Wednesday 4 March: 2, drained. Late meeting');
  await chartOf(page).press('ArrowLeft');
  await expectPicked(page, 'Tuesday 3 March: Not recorded');
  await expectAccessible(page);
});

test('searching reflections ignores case and accents, and a result leads to its day', async ({
  page,
  account,
}) => {
  const reflections = Array.from({ length: 400 }, (_, age) => ({
    localDate: addDays(TODAY, -age),
    text: age === 399 ? `${'A slow start. '.repeat(30)}Coffee with Zoë at the CAFÉ.` : 'An ordinary day.',
  }));
  await account.api.push({ reflections });
  await start(page, account);
  await openTrend(page);
  await button(page, 'Search reflections').click();
  await expect(shown(page, /^400 reflections$/)).toBeVisible();
  await button(page, 'Show older ones').click();
  await expect(page.getByRole('listitem')).toHaveCount(40);

  const field = page.getByRole('textbox', { name: 'Search' });
  await field.fill('zoe tea');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await field.fill('zoe cafe');
  await expect(shown(page, /^1 reflection found$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Wednesday 29 January 2025 ….* Coffee with Zoë at the CAFÉ/).click();
  await expect(heading(page, 'Wednesday 29 January 2025')).toBeVisible();
  await expect(shown(page, reflections[399].text)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete an entry').click();
  await page.getByRole('checkbox', { name: 'Reflection' }).click();
  await button(page, 'Delete 1 entry').click();
  await button(page, 'Back').click();
  await expect(field).toHaveValue('zoe cafe');
  await expect(shown(page, 'Nothing found')).toBeVisible();

  await page.goto('/app/day/2026-02-30');
  await expect(shown(page, 'Nothing to show for that date')).toBeVisible();
});

test('a new device says that its history is still to come, and draws it once it arrives', async ({
  page,
  context,
  account,
}) => {
  await account.api.push(ending(times(12, 4)));
  await context.route('**/sync', (route) => route.abort());
  await start(page, account);
  await openTrend(page);
  await expect(shown(page, 'This device has not fetched your history yet')).toBeVisible();

  await context.unroute('**/sync');
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(heading(page, 'Your score stayed at 25, in the Low band')).toBeVisible({ timeout: 45_000 });
  await expect(shown(page, 'has not fetched')).toHaveCount(0);
});
