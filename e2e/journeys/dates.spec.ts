import { datesEnding, longDate } from '@burnout/core/calendar';
import type { Page } from '@playwright/test';
import { all, entriesFrom, expect, run, setClock, setZone, signIn, test } from '../support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
const due = (page: Page, kind: string) => button(page, new RegExp(`^${kind} check-in Due now`));
const slotsOf = (rows) => rows.map(({ localDate, kind }) => `${localDate} ${kind}`).sort();

async function rateAndSave(page: Page, stop: string) {
  await page.getByTestId(stop).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
}

async function weekAsListed(page: Page) {
  await page.getByRole('navigation').getByRole('button', { name: 'Trend' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await button(page, 'Read as a list').click();
  const rows = page.getByRole('listitem');
  await expect(rows).toHaveCount(7);
  const texts = await rows.allInnerTexts();
  await page.getByRole('navigation').getByRole('button', { name: 'Today' }).click();
  return texts;
}

async function setVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test.describe('travel', () => {
  test.use({ timezoneId: '' });

  test('flying from Auckland to Los Angeles moves no date or score, and a repeated date is an edit', async ({
    page,
    account,
  }) => {
    await account.api.push(entriesFrom(run('2026-03-01', [4, 3, 4, 2, 4, 5, 3, 4, 2].map(all))));
    await setZone(page, 'Pacific/Auckland');
    await setClock(page, '2026-03-10T07:00:00+13:00');
    await signIn(page, account);
    await due(page, 'Morning').click();
    await rateAndSave(page, 'energy-2');
    const dial = page.getByRole('img', { name: /^Burnout score/ });
    const score = await dial.getAttribute('aria-label');
    const week = await weekAsListed(page);
    await expect.poll(async () => (await account.api.rows('scores')).length).toBe(9);
    const stored = async () => [await account.api.rows('checkins'), await account.api.rows('scores')];
    const before = await stored();

    // Twelve hours later it is still the evening before.
    await setZone(page, 'America/Los_Angeles');
    await setClock(page, '2026-03-09T23:00:00-07:00');
    await page.reload();
    await expect(shown(page, 'Monday 9 March')).toBeVisible();
    await expect(dial).toHaveAttribute('aria-label', score!);
    expect(await weekAsListed(page)).toEqual(week);
    expect(await stored()).toEqual(before);

    await setClock(page, '2026-03-10T07:00:00-07:00');
    await page.reload();
    await button(page, /^Morning check-in Done/).click();
    await expect(shown(page, 'Editing Tuesday 10 March')).toBeVisible();
    await expect(page.getByRole('slider', { name: 'Energy' })).toHaveAttribute('aria-valuenow', '2');
    await rateAndSave(page, 'energy-5');
    await expect
      .poll(async () => (await account.api.rows('checkins')).filter((row) => row.localDate === '2026-03-10'))
      .toMatchObject([{ kind: 'morning', energy: 5 }]);
  });
});

test.describe('daylight saving', () => {
  test.use({ timezoneId: 'Europe/London' });
  const changes = [
    { hours: 23, saturday: '2025-03-29', sunday: '2025-03-30', monday: '2025-03-31', offset: '+01:00' },
    { hours: 25, saturday: '2025-10-25', sunday: '2025-10-26', monday: '2025-10-27', offset: '+00:00' },
  ];
  for (const { hours, saturday, sunday, monday, offset } of changes) {
    test(`after a ${hours}-hour day the week has seven dates, and both backfill days are offered`, async ({
      page,
      account,
    }) => {
      await account.api.push(entriesFrom(run(datesEnding(saturday, 10)[0], Array(7).fill(all(4)))));
      await setClock(page, `${monday}T00:30:00${offset}`);
      await signIn(page, account);

      const moments = [
        { time: '00:30', today: sunday, kind: 'Evening', earlier: ['Saturday', 'Friday'] },
        { time: '04:30', today: monday, kind: 'Morning', earlier: ['Yesterday', 'Saturday'] },
      ];
      for (const { time, today, kind, earlier } of moments) {
        await setClock(page, `${monday}T${time}:00${offset}`);
        await page.reload();
        await expect(shown(page, longDate(today, today))).toBeVisible();
        await expect(due(page, kind)).toBeVisible();
        for (const day of earlier) {
          await expect(button(page, new RegExp(`^Backfill ${day} (morning|evening)$`))).toHaveCount(2);
        }
        const names = (await weekAsListed(page)).map((row) => row.split('\n')[0]);
        expect(names.reverse()).toEqual(datesEnding(today, 7).map((date) => longDate(date, today)));
      }

      await button(page, 'Backfill Saturday evening').click();
      await rateAndSave(page, 'day-4');
      await expect
        .poll(async () => slotsOf(await account.api.rows('checkins')).pop())
        .toBe(`${saturday} evening`);
    });
  }
});

test('Today follows the clock through a night in the background and across 16:00', async ({
  page,
  account,
}) => {
  await setClock(page, '2026-03-03T21:55:00Z');
  await signIn(page, account);
  await expect(due(page, 'Evening')).toBeVisible();
  // The first sign-in saves the zone, and that would draw Today again at any later moment.
  await expect.poll(() => account.api.rows('settings')).toMatchObject([{ timezone: 'UTC' }]);
  await expect(button(page, /^Saved\./)).toBeVisible();

  // A sleeping phone runs no timers, so only the return to the foreground can move the screen on.
  await page.clock.pauseAt('2026-03-03T22:00:00Z');
  await setVisibility(page, 'hidden');
  await setClock(page, '2026-03-04T07:00:00Z');
  await expect(shown(page, 'Tuesday 3 March')).toBeVisible();
  await setVisibility(page, 'visible');
  await expect(shown(page, 'Wednesday 4 March')).toBeVisible();
  await expect(due(page, 'Morning')).toBeVisible();

  await page.clock.pauseAt('2026-03-04T15:59:00Z');
  await expect(due(page, 'Morning')).toBeVisible();
  await page.clock.fastForward('01:30');
  await expect(due(page, 'Evening')).toBeVisible();
  await expect(button(page, /^Morning check-in .*Backfill/)).toBeVisible();
  await expect(shown(page, 'Wednesday 4 March')).toBeVisible();
});

test('an evening form opened at 03:58 and saved at 04:02 keeps its date', async ({ page, account }) => {
  await setClock(page, '2026-03-04T03:50:00Z');
  await signIn(page, account);
  await setClock(page, '2026-03-04T03:58:00Z');
  await due(page, 'Evening').click();
  await page.getByLabel('Reflection').fill('A long night.');

  await page.clock.fastForward('04:00');
  await expect(shown(page, 'Tuesday 3 March')).toBeVisible();
  await rateAndSave(page, 'day-2');
  await expect(shown(page, 'Wednesday 4 March')).toBeVisible();
  await expect(due(page, 'Morning')).toBeVisible();
  await expect.poll(() => account.api.rows('reflections')).toMatchObject([{ localDate: '2026-03-03' }]);
  expect(slotsOf(await account.api.rows('checkins'))).toEqual(['2026-03-03 evening']);
});

test('with the day starting at 15:00, a night shift has both check-ins due on one date', async ({
  page,
  account,
}) => {
  await setClock(page, '2026-03-03T16:30:00Z');
  await signIn(page, account);
  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await button(page, /^Day start/).click();
  await page.getByRole('checkbox', { name: 'Nights, 15:00' }).click();
  await expect(shown(page, '15:00 to 02:59')).toBeVisible();

  await page.goto('/app/today');
  await due(page, 'Morning').click();
  await expect(shown(page, 'Tuesday 3 March, from 15:00')).toBeVisible();
  await rateAndSave(page, 'energy-4');

  await page.clock.fastForward('15:00:00');
  await expect(shown(page, 'Tuesday 3 March, from 15:00')).toBeVisible();
  await expect(button(page, 'Backfill Monday evening')).toBeVisible();
  await due(page, 'Evening').click();
  await expect(shown(page, 'Tuesday 3 March, from 15:00')).toBeVisible();
  await rateAndSave(page, 'day-3');
  await expect
    .poll(async () => slotsOf(await account.api.rows('checkins')))
    .toEqual(['2026-03-03 evening', '2026-03-03 morning']);
});

test('a long draft returns with its date, after going back and after the app is closed for days', async ({
  page,
  context,
  account,
}) => {
  const text = 'So much to say. '.repeat(49).padEnd(800, '.');
  await setClock(page, '2026-03-03T21:00:00Z');
  await signIn(page, account);
  await due(page, 'Evening').click();
  await page.getByTestId('recovery-2').click();
  await page.getByLabel('Reflection').fill(text.slice(0, -3));
  await page.getByLabel('Reflection').pressSequentially(text.slice(-3));
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await due(page, 'Evening').click();
  await expect(page.getByLabel('Reflection')).toHaveValue(text);
  await page.close();

  // By now the date is past backfilling.
  const reopened = await context.newPage();
  await setClock(reopened, '2026-03-08T08:00:00Z');
  await reopened.goto('/');
  await button(reopened, 'Unsaved evening draft Tuesday 3 March').click();
  await expect(reopened.getByLabel('Reflection')).toHaveValue(text);
  await rateAndSave(reopened, 'day-3');
  await expect.poll(() => account.api.rows('reflections')).toMatchObject([{ localDate: '2026-03-03', text }]);
  expect(await account.api.rows('checkins')).toMatchObject([
    { localDate: '2026-03-03', day: 3, recovery: 2 },
  ]);
  await expect(button(reopened, /draft/)).toHaveCount(0);
});
