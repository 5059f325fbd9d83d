import { datesEnding } from '../../core/src/calendar';
import {
  all,
  button,
  checkIn,
  entriesFrom,
  expect,
  expectAccessible,
  goTo,
  heading,
  run,
  setClock,
  signIn,
  test,
} from '../support';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const times = (count, day) => Array(count).fill(day);

test('after a night shift the day is asked about before bed, and sleep on waking', async ({
  page,
  account,
}) => {
  await account.api.push({
    settings: [{ onboarded: true, morningReminder: '07:00', eveningReminder: '21:00' }],
  });
  await setClock(page, '2026-03-04T10:00:00Z');
  await signIn(page, account);
  await goTo(page, 'Settings', 'Work and leave', 'Set your usual week or rota');
  await page.getByRole('radio', { name: 'Rota', exact: true }).click();
  await button(page, /^Its first day/).click();
  await tick(page, 'Monday 2 March').click();
  await button(page, 'Monday 9 March, Off').click();
  await expect(button(page, 'Monday 9 March, Work')).toBeVisible();
  await page.getByRole('radio', { name: '2 days, 2 nights, 4 off' }).click();
  await expectAccessible(page);
  await button(page, 'Save pattern').click();
  await expect(tick(page, 'Thursday 12 March, Night')).toBeVisible();
  await expect
    .poll(() => account.api.rows('rotas'))
    .toMatchObject([{ localDate: '2026-03-02', cycle: 'WWNNOOOO' }]);

  await page.goto('/app/settings/reminders');
  await expect(page.getByLabel('Before bed')).toHaveValue('08:00');

  await setClock(page, '2026-03-05T08:15:00Z');
  await page.goto('/app/today');
  await expect(page.getByText('Wednesday 4 March, night shift')).toBeVisible();
  await checkIn(page, 'Evening check-in', { day: 2 });
  await expect(page.getByText('Next: morning, from 13:00.')).toBeVisible();
  await setClock(page, '2026-03-05T14:30:00Z');
  await page.reload();
  await checkIn(page, 'Morning check-in', { sleep: 3 });
  await expect
    .poll(() => account.api.rows('checkins'))
    .toMatchObject([
      { localDate: '2026-03-04', kind: 'evening' },
      { localDate: '2026-03-05', kind: 'morning' },
    ]);
});

test('a check-in that a new day start would hide can be moved', async ({ page, account }) => {
  await account.api.push({
    ...entriesFrom({ '2026-03-04': { energy: 2 } }),
    goals: [{ localDate: '2026-03-04', text: 'Walk home' }],
  });
  await setClock(page, '2026-03-04T08:10:00Z');
  await signIn(page, account);
  await goTo(page, 'Settings', 'Day start');
  await tick(page, 'Nights, 15:00').click();
  await button(page, 'Move it to Tuesday').click();
  await button(page, 'Back').click();
  await goTo(page, 'Today');
  await expect(tick(page, 'Walk home')).toBeVisible();
  await expect
    .poll(() => account.api.rows('checkins'))
    .toMatchObject([{ localDate: '2026-03-03', energy: 2 }]);
});

test('leave is marked afterwards and a sick day in one tap, and Trend says what they did', async ({
  page,
  account,
}) => {
  await account.api.push({
    ...entriesFrom(run('2026-02-02', [...times(28, all(2)), ...times(7, all(4)), ...times(12, all(2))])),
    rotas: [{ localDate: '2026-02-02', cycle: 'WWWWWOO' }],
  });
  await setClock(page, '2026-03-20T20:00:00Z');
  await signIn(page, account);
  await tick(page, 'Sick').click();
  await expect(tick(page, 'Sick')).toBeChecked();
  await button(page, 'Work and leave calendar').click();
  await tick(page, 'Friday 6 March, Work').click();
  await tick(page, 'Monday 2 March, Work').click();
  await expectAccessible(page);
  await tick(page, 'Leave').click();
  const marked = async () =>
    Object.fromEntries((await account.api.rows('daymarks')).map((mark) => [mark.localDate, mark.kind]));
  await expect.poll(marked).toEqual({
    ...Object.fromEntries(datesEnding('2026-03-06', 5).map((date) => [date, 'leave'])),
    '2026-03-20': 'sick',
  });

  await button(page, 'Back').click();
  await goTo(page, 'Trend');
  await expect(
    page.getByText('The score fell from 75 to 29. It was back near 75 after 8 days.'),
  ).toBeVisible();
  await expect(heading(page, 'Strain by kind of day')).toBeVisible();
  await expect(page.getByText('Leave, 5 days')).toBeVisible();
  expect((await page.getByTestId('shade').getAttribute('d')).match(/z/g)).toHaveLength(6);
});

for (const [locale, date, time, firstDay] of [
  ['en-US', 'Friday, December 4', /^Opens at 4:00\sPM$/, 'Sun'],
  ['fa-IR', 'Friday 4 December', /^Opens at 16:00$/, 'Sat'],
] as const) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });
    test('dates, times and calendars follow the region, in English', async ({ page, account }) => {
      await setClock(page, '2026-12-04T09:00:00Z');
      await signIn(page, account);
      await expect(page.getByText(date, { exact: true })).toBeVisible();
      await expect(page.getByText(time)).toBeVisible();
      await button(page, 'Work and leave calendar').click();
      await expect(page.getByRole('group', { name: 'December 2026' })).toHaveText(new RegExp(`^${firstDay}`));
    });
  });
}
