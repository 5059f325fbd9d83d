import { addDays } from '@burnout/core/calendar';
import { teamReport } from '@burnout/core/transfer';
import { readFile } from 'node:fs/promises';
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  heading,
  press,
  setClock,
  signIn,
} from '../support';
import { storedValues } from '../support/device-storage';
import { contribute, figure, NOW, test } from '../support/team';

test('an HR lead finds the strained team, records an action, and takes away a CSV and a report', async ({
  page,
  teams,
}) => {
  const first = '2026-01-19';
  await teams.setClock(`${first}T17:00:00Z`);
  const { admin, inviteCode } = await teams.found('=Ward 7');
  const departments = [
    { name: '<b>Nights</b>', size: 10, medians: [40, 40, 45, 50, 60, 68, 70] },
    { name: 'Days', size: 6, medians: [30, 30, 30, 30, 30, 30, 30] },
    { name: 'Office', size: 2, medians: [20, 20, 20, 20, 20, 20, 20] },
  ];
  const people = [];
  for (const { name, size, medians } of departments) {
    const { id } = await admin.api.post('/org/teams', { name });
    for (let count = 0; count < size; count++)
      people.push({ medians, member: await teams.colleague(inviteCode, id) });
  }
  for (let week = 0; week < 7; week++) {
    const weekStart = addDays(first, 7 * week);
    await teams.setClock(`${weekStart}T17:00:00Z`);
    await Promise.all(people.map(({ member, medians }) => contribute(member, medians[week], weekStart)));
  }
  await teams.closeWeeksAt(NOW);

  await page.setViewportSize({ width: 1280, height: 900 });
  await signIn(page, admin);
  await goTo(page, 'Team');
  await expect(page.getByText('Most strain: <b>Nights</b>, at 68 and rising')).toBeInViewport();
  await expect(button(page, /^Office: Pooled/)).toBeVisible();
  await expect(button(page, /^Days: Pooled/)).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Band shares' })).toHaveAttribute(
    'aria-valuetext',
    /^Week of 23 February 2026: About \d+% Low, .* 18 contributors, give or take 11 points$/,
  );
  await button(page, 'What an employer can do').click();
  await expect(page.getByText('Take something off the list')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^<b>Nights<\/b>: 68, Elevated/).click();
  await expect(heading(page, '<b>Nights</b>')).toBeVisible();
  await button(page, 'Record an action').click();
  await page.getByLabel('What changed').fill('No meetings on Fridays');
  await page.getByLabel('From', { exact: true }).fill('2026-02-30');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/^Write the date like/);
  await expectAccessible(page);
  await page.getByLabel('From', { exact: true }).fill('2026-02-16');
  await button(page, 'Save').click();
  await expect(
    button(page, /Median 44 over the 4 weeks before, and 64 over the 2 weeks after/),
  ).toBeVisible();
  await button(page, 'Back').click();

  const downloading = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  const lines = (await readFile(await (await downloading).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(1 + 7 + 4 * 6);
  expect(lines[5]).toMatch(/^"'=Ward 7",2026-02-16,closed,18,60,(\d+,){4},,,11,No meetings on Fridays$/);
  expect(lines[7]).toContain('2026-03-02,in progress,18,70,,,,,"Taken on 4 Mar, from 18 people"');
  expect(lines.find((line) => line.includes('Office'))).toMatch(/closed,,,,,,,"Pooled/);

  // The page is taken away once it has been printed.
  await page.addInitScript(() => (window.print = () => undefined));
  await page.reload();
  await button(page, 'Quarterly report').click();
  await button(page, 'Print or save as PDF').click();
  const report = page.frameLocator('#page-to-print');
  await expect(report.locator('main')).toContainText(
    /January to March 2026.*<b>Nights<\/b>.*No meetings on Fridays/s,
  );

  await page.setViewportSize({ width: 320, height: 640 });
  await expectAccessible(page);
});

test('the fullest report prints on one page', async ({ page }) => {
  const long = (text: string, length: number) => text.padEnd(length, ' and more');
  const group = (medianScore: number) => ({
    contributors: 1234,
    medianScore,
    bandPct: { low: 20, watch: 40, elevated: 30, high: 10 },
  });
  const teams = Array.from({ length: 40 }, (_, at) => ({
    id: at + 1,
    name: long(`Team ${at}`, 80),
    firstWeek: '2020-01-06',
    lastWeek: null,
  }));
  const weeks = Array.from({ length: 20 }, (_, at) => ({
    weekStart: addDays('2026-09-07', 7 * at),
    closed: true,
    ...group(30 + at),
    teams: teams.map(({ id }) => ({ id, ...group(id + 2 * at) })),
    pool: group(40),
  }));
  const actions = teams.map(({ id }) => ({
    id: String(id),
    teamId: id,
    date: addDays('2026-10-20', id),
    text: long('Action', 120),
  }));
  await page.setContent(
    teamReport(
      long('Firm', 80),
      { memberCount: 1, contributorsThisWeek: 0, weeks, teams, actions },
      'October to December 2026',
    ),
  );
  for (const format of ['A4', 'Letter'])
    expect((await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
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

  await goOffline(context);
  await expect(label).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText(/fetched on 4 March 2026 at 20:0\d. Can't reach the server/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(cache).toMatch(/"medianScore":30.*?"errorUpdateCount":1/);

  // The page itself still loads, as it does on a phone or from the service worker.
  await context.route(/\d\/(org|account|auth|sync)\b/, (route) => route.abort());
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
  const admin = await teams.stack.api.registerWithoutPassword({ onboarded: true });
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
  await enter(/^Manage/);
  await press(page, page.getByLabel('New team'), ...'Nights', 'Enter');
  await enter('Rename Nights');
  await page.getByLabel('Team name').fill('Late shift');
  await enter('Save');
  await enter('Make a one-time admin code');
  await expect(page.getByText(/^[A-Z2-9]{12}$/)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByText(/^[A-Z2-9]{12}$/)).toBeVisible();
  await enter('Cancel it');
  await expect(page.getByText(/^[A-Z2-9]{12}$/)).toBeHidden();
  await enter('Retire Late shift');
  await enter('Retire');
  await expect(button(page, 'Retire Late shift')).toBeHidden();

  // On Monday the new week has no median yet, so the chart opens on the last one that has.
  await teams.setClock('2026-03-09T09:00:00Z');
  await page.goto(`${teams.stack.api.url}/app/team`);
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
