import type { Page } from '@playwright/test';
import {
  all,
  button,
  expect,
  expectAccessible,
  goTo,
  heading,
  press,
  setClock,
  signIn,
  test,
} from '../support';
import { daysUpTo } from '../support/history';
import { expectKeyboardReach } from '../support/keyboard';

const TODAY = '2026-03-04';
const DIARY = `date,time,mood,activities,note
03/02/2026,21:10,solid,walk | email,Fine
02/02/2026,soon,good,,
01/02/2026,21:10,bad,email,
`;

test.use({ viewport: { width: 320, height: 568 } });

async function expectUsable(page: Page, title: string) {
  await expect(heading(page, title)).toBeFocused();
  await expectAccessible(page);
  await expectKeyboardReach(page);
}

test('every step of an import and its undo works by keyboard and passes axe', async ({ page, account }) => {
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);
  await press(page, button(page, /Import your history/), 'Enter');
  await expectUsable(page, 'Import');
  const choosing = page.waitForEvent('filechooser');
  await press(page, button(page, 'Choose a file'), 'Enter');
  await (await choosing).setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(DIARY) });

  await expectUsable(page, 'Which comes first?');
  await press(page, button(page, /^The day/), 'Enter');
  await expectUsable(page, 'Preview');
  const choice = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });
  await press(page, choice('solid', '4'), 'Space');
  await press(page, choice('walk', 'Leave out'), 'Space');
  await press(page, button(page, 'Import 6 entries'), 'Enter');
  await expectUsable(page, 'Imported');
  await expect.poll(() => account.api.rows('checkins')).toMatchObject([{ day: 2 }, { day: 4 }]);

  await press(page, button(page, /^Undo \w+\.csv/), 'Enter');
  await expectAccessible(page);
  await press(page, button(page, 'Undo import'), 'Enter');
  await expect(heading(page, 'Import')).toBeFocused();
  await expect.poll(() => account.api.rows('checkins')).toEqual([]);
});

test('the export and the summary work by keyboard and pass axe', async ({ page, account }) => {
  await account.api.push({
    ...daysUpTo(TODAY, [all(4), all(2)]),
    reflections: [{ localDate: TODAY, text: 'Headaches again' }],
  });
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);

  await goTo(page, 'Settings', 'Export');
  await expectUsable(page, 'Export');
  const downloading = page.waitForEvent('download');
  await press(page, button(page, 'Download ZIP'), 'Enter');
  expect((await downloading).suggestedFilename()).toBe(`burnout-tracker-${TODAY}.zip`);
  await expect(page.getByRole('status').filter({ hasText: 'Sent to your downloads' })).toBeVisible();
  await expect(button(page, 'Download ZIP')).toBeFocused();

  await press(page, button(page, 'Back'), 'Enter');
  await press(page, button(page, /^Summary for a doctor/), 'Enter');
  await expectUsable(page, 'Summary for a doctor');
  await press(page, page.getByRole('radio', { name: 'Last 90 days' }), 'Space');
  await expect(page.getByText('5 December 2025 to 4 March 2026')).toBeVisible();
  await press(page, page.getByRole('checkbox', { name: /Headaches again/ }), 'Space');
  await expect(page.getByText('1 of 1 included')).toBeVisible();
});
