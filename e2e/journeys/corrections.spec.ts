import {
  all,
  button,
  entriesFrom,
  expect,
  expectAccessible,
  goTo,
  heading,
  rate,
  run,
  saveCheckIn,
  setClock,
  signIn,
  test,
} from '../support';
import { storedValues } from '../support/device-storage';

test('an old entry can be corrected, and an old day still cannot be rated', async ({ page, account }) => {
  await account.api.push({
    ...entriesFrom({ '2024-05-06': { energy: 2 }, '2024-05-07': { energy: 2, day: 2 } }),
    reflections: [{ localDate: '2024-05-06', text: 'A lnog day' }],
    goals: [{ localDate: '2024-05-06', text: 'Walk', done: false }],
  });
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);
  await goTo(page, 'Trend');
  await page.getByRole('radio', { name: 'Year' }).click();
  await button(page, 'Read as a list').click();
  await expect(page.getByRole('listitem').last()).toContainText('May 2024');

  await page.goto('/app/day/2024-05-06');
  await button(page, /^Morning check-in/).click();
  await rate(page, { energy: 4 });
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Walk' }).click();
  await expect(button(page, /^Evening check-in/)).toHaveCount(0);
  await button(page, 'Edit reflection').click();
  await page.getByRole('textbox', { name: 'Reflection' }).fill('A long day');
  await expect(page.getByRole('slider')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect.poll(() => account.api.rows('reflections')).toMatchObject([{ text: 'A long day' }]);
  expect(await account.api.rows('goals')).toMatchObject([{ done: true }]);
  const checkIns = await account.api.rows('checkins');
  expect(checkIns.filter(({ localDate }) => localDate === '2024-05-06')).toMatchObject([{ energy: 4 }]);
  await expectAccessible(page);
});

test("goals: yesterday's is ticked, a draft outlasts a reload, and an evening's suggestion is tomorrow's", async ({
  page,
  account,
}) => {
  await account.api.push({
    goals: [
      { localDate: '2026-03-03', text: 'Walk', done: false },
      { localDate: '2026-03-04', text: 'Swim', done: true },
    ],
  });
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await page.getByRole('checkbox', { name: "Walk Yesterday's goal" }).click();
  await button(page, 'Edit goal').click();
  await page.getByRole('textbox', { name: 'Goal' }).fill('Read');
  await button(page, 'Finish later').click();
  await expect
    .poll(async () => JSON.parse((await storedValues(page, account.userId))['value/drafts'] ?? '[]'))
    .toMatchObject([{ text: 'Read', startedFrom: 'Swim' }]);
  await page.reload();
  await button(page, /^Unsaved goal draft/).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Read' })).not.toBeChecked();
  await expect(button(page, /draft/)).toHaveCount(0);

  await goTo(page, 'Insights');
  await page
    .getByRole('checkbox', { name: /^Tomorrow's goal/ })
    .first()
    .click();
  await goTo(page, 'Today');
  await expect(button(page, "Edit Tomorrow's goal")).toBeVisible();
  await expect
    .poll(async () =>
      (await account.api.rows('goals')).map(({ localDate, done }) => `${localDate} ${done}`).sort(),
    )
    .toEqual(['2026-03-03 true', '2026-03-04 false', '2026-03-05 false']);
  await goTo(page, 'Trend');
  await expect(heading(page, 'Wednesday 4 March')).toBeVisible();
});

test('no draft outlives its save or brings back what was deleted', async ({ page, account }) => {
  const localDate = '2026-03-04';
  await account.api.push({
    ...entriesFrom(run(localDate, [all(3)])),
    reflections: [{ localDate, text: 'Private' }],
    tags: [{ id: crypto.randomUUID(), name: 'Bath', kind: 'booster', archived: false }],
  });
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await expect(button(page, /^Saved\./)).toBeVisible();
  // As 0.1.0 left it when it was closed between saving the form and discarding its draft.
  const leftover = { localDate, kind: 'evening', ratings: { day: 3 }, text: 'Private', tags: {} };
  await storedValues(page, account.userId, { 'value/drafts': JSON.stringify([leftover]) });
  await page.reload();
  await expect.poll(async () => 'value/drafts' in (await storedValues(page, account.userId))).toBe(false);
  await expect(button(page, /draft/)).toHaveCount(0);

  await button(page, /^Evening check-in/).click();
  await page.getByRole('textbox', { name: 'Reflection' }).fill('Private, and more');
  await button(page, 'New drainer').click();
  await page.getByLabel('Name', { exact: true }).fill('bath');
  await button(page, 'Add').click();
  await expect(page.getByText('“Bath” is one of your boosters.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Unsaved evening draft/)).toBeVisible();

  await goTo(page, 'Trend');
  await button(page, 'Delete an entry').click();
  await page.getByRole('checkbox', { name: 'Reflection' }).click();
  await button(page, 'Delete 1 entry').click();
  await goTo(page, 'Today', 'Evening check-in');
  await expect(page.getByRole('textbox', { name: 'Reflection' })).toHaveValue('');
  await saveCheckIn(page);
  await expect.poll(() => account.api.rows('reflections')).toEqual([]);
});
