import {
  all,
  button,
  checkIn,
  dial,
  entriesFrom,
  expect,
  expectAccessible,
  goTo,
  rate,
  run,
  saveCheckIn,
  setClock,
  signIn,
  test,
} from '../support';

const tag = (number, name, kind) => ({
  id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
  name,
  kind,
  archived: false,
});

test('the chips open the whole breakdown, and a carried score says how old it is', async ({
  page,
  account,
}) => {
  await account.api.push(
    entriesFrom({
      '2026-03-02': { energy: 4, mood: 4, sleep: 3, day: 3, recovery: 4 },
      '2026-03-03': { energy: 2, mood: 3, sleep: 2, health: { sleepMinutes: 300, steps: 7210 } },
    }),
  );
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);

  await expect(dial(page)).toHaveAccessibleName(/score 48 /);
  await expect(page.getByText('Carried over from your last check-in, yesterday.')).toBeVisible();
  await expect(button(page, / \+\d+ /)).toHaveText([
    /^Energy \+21/,
    /^Short sleep \+8/,
    /^Sleep quality \+8/,
  ]);
  await button(page, 'Energy +21 worse than usual').click();
  await expect(page.getByText('Strain on Monday 2 March')).toBeVisible();
  await expect(page.getByText('of which 30% reaches the score')).toBeVisible();
  await expect(page.getByText('7,210 steps')).toBeVisible();
  await expectAccessible(page);
});

test('a score grows old, and after four weeks starts afresh', async ({ page, account }) => {
  await account.api.push(entriesFrom(run('2026-03-02', [all(4), all(4)])));
  await setClock(page, '2026-03-11T07:00:00Z');
  await signIn(page, account);
  await expect(dial(page)).toHaveAccessibleName(/^Old score 25 /);
  await expect(page.getByText(/^This score is from 8 days ago/)).toBeVisible();
  await expect(page.getByText(/recovering well|What moved it/)).toBeHidden();
  await expectAccessible(page);

  await setClock(page, '2026-04-11T07:00:00Z');
  await page.reload();
  await expect(page.getByText('Your last score, 25 on 3 March, is too old to build on.')).toBeVisible();
  await checkIn(page, 'Morning check-in', { energy: 1, mood: 1, sleep: 1 });
  await expect(page.getByText('1 of 3 so far')).toBeVisible();
  await expect(button(page, 'Find support')).toBeVisible();
});

test('the high band points to a professional', async ({ page, account }) => {
  await account.api.push(entriesFrom(run('2026-03-02', [all(1), all(2)])));
  await setClock(page, '2026-03-03T20:00:00Z');
  await signIn(page, account);
  await expect(page.getByText('Consider real rest and support')).toBeVisible();
  await expect(page.getByText('talk to a doctor or a qualified professional')).toBeVisible();
  await expectAccessible(page);
});

test('a goal set in the morning can be ticked, and one that is too long is kept until shortened', async ({
  page,
  account,
}) => {
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);
  await button(page, /^Morning check-in/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose at least one rating.')).toBeVisible();

  await rate(page, { mood: 4 });
  await page.getByLabel('Goal', { exact: true }).fill('🌿'.repeat(121));
  await button(page, 'Save').click();
  await expect(page.getByText('Shorten it by 1.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Goal', { exact: true }).fill('🌿'.repeat(120));
  await saveCheckIn(page);

  await page.getByRole('checkbox', { name: /🌿/ }).click();
  await expect.poll(() => account.api.rows('goals')).toMatchObject([{ text: '🌿'.repeat(120), done: true }]);
});

test('a rating can be dragged and cleared', async ({ page, account }) => {
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);
  await button(page, /^Morning check-in/).click();
  const energy = page.getByRole('slider', { name: 'Energy' });

  await page.getByTestId('energy-1').hover();
  await page.mouse.down();
  const end = await page.getByTestId('energy-4').boundingBox();
  await page.mouse.move(end.x + end.width / 2, end.y + end.height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(energy).toHaveAttribute('aria-valuetext', '4 of 5, Fine');

  await button(page, 'Clear energy').click();
  await expect(energy).toHaveAttribute('aria-valuetext', 'Not rated');
});

test('the evening offers the most used tags first and makes a new one in place', async ({
  page,
  account,
}) => {
  const tags = [tag(1, 'Bath', 'booster'), tag(2, 'Walk', 'booster')];
  await account.api.push({ tags, taglogs: [{ tagId: tags[1].id, localDate: '2026-03-01' }] });
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await button(page, /^Evening check-in/).click();
  await expect(page.getByRole('checkbox')).toHaveText([
    ...['Walk', 'Bath', 'Exercise', 'Proper break'],
    ...['Worked late', 'Back-to-back meetings', 'Night shift', 'Short-staffed'],
  ]);

  await rate(page, { day: 3 });
  await page.getByRole('checkbox', { name: 'Walk' }).click();
  await button(page, 'New drainer').click();
  await page.getByLabel('Name', { exact: true }).fill(' Late meeting ');
  await expectAccessible(page);
  await button(page, 'Add').click();
  await expect(page.getByRole('checkbox', { name: 'Late meeting' })).toBeChecked();
  await page.getByLabel('Reflection').fill('<b>Long</b> day');
  await expectAccessible(page);
  await saveCheckIn(page);

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Walk', 'Late meeting']);
  await expect.poll(() => account.api.rows('taglogs')).toHaveLength(3);
  // Today logs one in place.
  await page.getByRole('checkbox', { name: 'Bath' }).click();
  await expect.poll(() => account.api.rows('taglogs')).toHaveLength(4);
  expect(await account.api.rows('reflections')).toMatchObject([{ text: '<b>Long</b> day' }]);
});

test('a first evening offers starters, each one tap, and keeps only those that were used', async ({
  page,
  account,
}) => {
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await button(page, /^Evening check-in/).click();
  const chips = page.getByRole('checkbox');
  await expect(chips).toHaveCount(8);
  const offered = await chips.allTextContents();
  await page.getByRole('checkbox', { name: 'Time outside' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Time outside']);
  await expect(chips).toHaveText(offered);
  await rate(page, { day: 4 });
  await saveCheckIn(page);
  await expect.poll(() => account.api.rows('taglogs')).toHaveLength(1);
  expect(await account.api.rows('tags')).toMatchObject([{ name: 'Time outside', kind: 'booster' }]);
});

test('the day start takes a time as people type it', async ({ page, account }) => {
  await signIn(page, account);
  await goTo(page, 'Settings');
  await expectAccessible(page);
  await goTo(page, 'Settings', 'Day start');
  const field = page.getByLabel('My day starts at');
  await field.fill('teatime');
  await field.press('Enter');
  await expect(page.getByText('Type a time such as')).toBeVisible();
  await expectAccessible(page);

  await field.fill('2.30 pm');
  await field.press('Enter');
  await expect(page.getByText('02:30 to 14:29')).toBeVisible();
  await expect.poll(() => account.api.rows('settings')).toMatchObject([{ dayStart: '14:30' }]);
});
