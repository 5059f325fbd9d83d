import { addDays } from '@burnout/core/calendar';
import { BANDS } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { readFile } from 'node:fs/promises';
import { button, expect, expectAccessible, goTo, heading, press, setClock, signIn } from '../support';
import { storedValues } from '../support/device-storage';
import { figure, NOW, scoreRow, test } from '../support/team';

test('the dashboard reads the direction, says what is withheld and downloads as CSV', async ({
  page,
  teams,
}) => {
  const first = '2026-01-19';
  await teams.setClock(`${first}T17:00:00Z`);
  const { admin, inviteCode } = await teams.found('=Ward 7');
  // Both edges of every band as core has them, which holds the server's bands to the app's.
  const edges = [...BANDS.flatMap((band) => [BAND_DETAILS[band].from, BAND_DETAILS[band].to]), 60, 60];
  const weeks = [
    Array(10).fill(30),
    Array(4).fill(30),
    Array(6).fill(32),
    edges,
    edges,
    edges,
    Array(5).fill(61),
  ];
  for (let person = 0; person < 10; person++) {
    const scores = weeks.flatMap((values, week) =>
      person < values.length ? [scoreRow(addDays(first, 7 * week), values[person])] : [],
    );
    await teams.member(inviteCode, scores);
  }
  await teams.setClock(NOW);
  await teams.stack.server.command('close-weeks');

  await page.setViewportSize({ width: 1280, height: 900 });
  await signIn(page, admin);
  await goTo(page, 'Team');
  await expect(page.getByText('Strain in the team is rising')).toBeVisible();
  await expect(page.getByText('Take something off the list')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Low 20%, Watch 20%, Elevated 40%, High 20%' })).toHaveCount(3);
  await expect(page.getByText('Withheld: nearly everyone was in one band')).toBeVisible();
  await button(page, 'Read as a list').click();
  await expect(page.getByText('Withheld: 4 contributors, fewer than 5')).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  const lines = (await readFile(await (await downloading).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(8);
  expect(lines[2]).toMatch(/^"'=Ward 7",2026-01-26,closed,4,,,,,,"Withheld/);
  expect(lines[4]).toBe(`"'=Ward 7",2026-02-09,closed,10,55,20,20,40,20,,`);
  expect(lines[7]).toContain('2026-03-02,in progress,5,61,,,,,"So far, from 5 people"');

  await page.setViewportSize({ width: 320, height: 640 });
  await expectAccessible(page);
});

test('the last figures stay, marked Offline, after a failed refetch and after a week away', async ({
  page,
  context,
  teams,
}) => {
  const { admin, inviteCode } = await teams.found();
  await teams.contributors(inviteCode, [10, 20, 30, 40, 50]);
  const label = page.getByRole('main').getByText('Offline', { exact: true });
  const median = figure(page, 'Median score so far');
  const cache = async () => {
    const values = Object.entries(await storedValues(page, admin.userId));
    return values.find(([key]) => key.includes('query-cache'))?.[1] ?? '';
  };
  await setClock(page, NOW);
  await signIn(page, admin);
  await goTo(page, 'Team');
  await expect(median).toHaveText(/^30/);
  await expect(label).toBeHidden();

  await context.setOffline(true);
  await expect(label).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText(/fetched on 4 March 2026 at 20:0\d. Can't reach the server/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(cache).toMatch(/"medianScore":30.*?"errorUpdateCount":1/);

  // The page itself still loads, as it does on a phone or from the service worker.
  await context.route(/\/(org|account|auth|sync)\b/, (route) => route.abort());
  await context.setOffline(false);
  await setClock(page, '2026-03-12T09:00:00Z');
  await page.reload();
  await expect(median).toHaveText(/^30/);
  await expect(label).toBeVisible();
  await expect(page.getByText(/fetched on 4 March 2026/)).toBeVisible();
  await expect(page.getByText(inviteCode)).toBeVisible();

  await teams.contributors(inviteCode, [90]);
  await context.unrouteAll();
  await button(page, 'Try again').click();
  await expect(figure(page, 'Contributors this week')).toHaveText(/^6/);
  await expect(label).toBeHidden();
});

test('an admin creates an organisation and works the dashboard by keyboard', async ({
  page,
  context,
  teams,
}) => {
  const admin = await teams.stack.api.register();
  const enter = (name: string | RegExp) => press(page, button(page, name), 'Enter');
  const currentCode = async () => (await admin.api.get('/org')).inviteCode;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize({ width: 1280, height: 900 });
  await signIn(page, admin);

  await enter('Settings');
  await enter(/^Organisation/);
  await press(page, page.getByLabel('Organisation name'), ...'Ward 7', 'Enter');
  await expect(heading(page, 'Team')).toBeFocused();
  const first = await currentCode();
  await enter('Regenerate code');
  await expectAccessible(page);
  await enter('Regenerate');
  await expect(page.getByText(first)).toBeHidden();
  await expect(button(page, 'Regenerate code')).toBeFocused();
  await enter('Share the invite code');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(await currentCode());

  await teams.contributors(await currentCode(), [10, 20, 30, 40, 50]);
  await page.reload();
  const chart = page.getByRole('slider', { name: 'Weekly median score' });
  await press(page, chart, 'End');
  await expect(chart).toHaveAttribute('aria-valuetext', /^Week of 2 March 2026: 30, Watch/);
  const downloading = page.waitForEvent('download');
  await enter('Download CSV');
  expect((await downloading).suggestedFilename()).toBe('team-weeks-2026-03-02.csv');
  await enter('Make a one-time admin code');
  await expect(page.getByText(/^[A-Z2-9]{12}$/)).toBeVisible();
  await expectAccessible(page);

  // On Monday the new week has no median yet, so the chart opens on the last one that has.
  await teams.setClock('2026-03-09T09:00:00Z');
  await page.reload();
  await expect(page.getByText(/Earlier weeks are below/)).toBeVisible();
  await expect(chart).toHaveAttribute('aria-valuetext', /^Week of 2 March 2026: 30, Watch/);
});

test('an admin whose account cannot be fetched is told that, and can try again', async ({
  page,
  account,
}) => {
  await account.api.post('/org', { name: 'Ward 7' });
  await page.route('/account', (route) => route.abort());
  await signIn(page, account);
  await page.goto('/app/team');
  await expect(page.getByText("Couldn't fetch your organisation")).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(figure(page, 'Members')).toHaveText(/^1/);
});
