import { DEFAULT_SETTINGS } from '@burnout/core/journal';
import { countOf, planImport } from '@burnout/core/transfer';
import type { Page } from '@playwright/test';
import { analysisOf, jsonOf } from '../../cli/src/analyse/analysis';
import { DAYLIO } from '../../core/src/transfer/testing/diaries';
import { workbookOf } from '../../core/src/transfer/testing/workbooks';
import { entriesIn, longDiary, longSpreadsheet, noEntries } from '../../core/src/transfer/testing/files';
import {
  button,
  entriesFrom,
  expect,
  expectAccessible,
  goTo,
  setClock,
  signIn,
  test,
  type Account,
} from '../support';
import { chooseFile, confirmImport, downloadExport } from '../support/files';

const TODAY = '2026-03-04';
const SHEET = `date,energy,day,boosters,drainers,reflection
2026-03-01,2,2,Walk,Email,From the file
2026-03-02,7,3,,,
2026-03-03,3,3,Walk,,${'x'.repeat(1001)}
`;

const choose = (page: Page, group: string, name: string) =>
  page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name }).click();
const count = (account: Account, table) => async () => (await account.api.rows(table)).length;

async function openImport(page: Page, account: Account) {
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);
  await button(page, /Import your history/).click();
}

test('a preview lists what is there and what is wrong, and the second import adds nothing', async ({
  page,
  account,
}) => {
  await account.api.push(entriesFrom({ '2026-03-01': { energy: 5 } }));
  await openImport(page, account);
  await chooseFile(page, 'Dear diary');
  await expect(page.getByRole('alert')).toContainText('needs a header row');
  await expectAccessible(page);

  await chooseFile(page, SHEET);
  await expect(page.getByText('1 March 2026 to 3 March 2026')).toBeVisible();
  await expect(page.getByText('1 already here, and left unchanged')).toBeVisible();
  await expect(
    page.getByText('Line 3, column 2 (energy): “7” is not a whole number from 1 to 5.'),
  ).toBeVisible();
  await expect(page.getByText('1 row will be left out.')).toBeVisible();
  await expectAccessible(page);
  expect(await account.api.rows('tags')).toEqual([]);

  await confirmImport(page);
  await expectAccessible(page);
  await expect.poll(count(account, 'checkins')).toBe(4);
  expect(await account.api.rows('checkins')).toContainEqual(
    expect.objectContaining({ localDate: '2026-03-01', energy: 5 }),
  );

  await page.reload();
  await chooseFile(page, SHEET);
  await expect(page.getByText('There is nothing new to add from this file.')).toBeVisible();
});

test('undo removes what the import added, and keeps what was edited or logged since', async ({
  page,
  account,
}) => {
  await openImport(page, account);
  await chooseFile(page, SHEET);
  await confirmImport(page);
  await page.goto('/app/check-in/2026-03-03/morning');
  await page.getByTestId('energy-5').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await page.goto(`/app/check-in/${TODAY}/evening`);
  await page.getByTestId('day-4').click();
  await page.getByRole('checkbox', { name: 'Email' }).click();
  await button(page, 'Save').click();
  await expect.poll(count(account, 'taglogs')).toBe(4);

  await goTo(page, 'Settings', 'Import');
  await button(page, /^Undo days.csv/).click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('The import is undone.')).toBeVisible();
  await expect.poll(() => account.api.rows('tags')).toMatchObject([{ name: 'Email' }]);
  expect(await account.api.rows('checkins')).toMatchObject([
    { localDate: '2026-03-03', energy: 5 },
    { localDate: TODAY, day: 4 },
  ]);
  expect(await account.api.rows('taglogs')).toMatchObject([{ localDate: TODAY }]);
  expect(await account.api.rows('reflections')).toEqual([]);
  await expect(button(page, /^Undo days.csv/)).toBeHidden();
});

test('an import that ran out of space says so, is finished by a second go, and is undone whole', async ({
  page,
  account,
}) => {
  const sheet = longSpreadsheet(800, TODAY);
  await openImport(page, account);
  await page.evaluate((lastRecord) => {
    const { put } = IDBObjectStore.prototype;
    // A full disk fails a transaction after its writes have been asked for, as adding a key twice does.
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key);
      if (key === lastRecord) this.add(value, key);
      return request;
    };
  }, `day/${TODAY}`);
  await chooseFile(page, sheet);
  await button(page, /^Import \d/).click();
  await expect(page.getByText('The import stopped')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Not finished. Choose the file again to add the rest.')).toBeVisible();
  await chooseFile(page, sheet);
  await expect(page.getByText(/\d{3} already here/).first()).toBeVisible();
  await confirmImport(page);
  const whole = planImport(await entriesIn(sheet), noEntries()).additions;
  await expect.poll(count(account, 'checkins')).toBe(whole.checkins.length);

  await page.reload();
  await expect(page.getByText(`${countOf(whole).toLocaleString('en')} entries, added on`)).toBeVisible();
  await button(page, /^Undo days.csv/).click();
  await button(page, 'Undo import').click();
  for (const table of ['checkins', 'taglogs', 'tags']) await expect.poll(count(account, table)).toBe(0);
});

test('a workbook and a diary with a scale and a long note are each undone, from another device', async ({
  page,
  account,
  newDevice,
}) => {
  const note = `${'The rota changed again. '.repeat(200)}Then the ferry.`;
  await openImport(page, account);
  await chooseFile(page, `date,mood\n${','.repeat(5_000_000)}`);
  await expect(page.getByRole('alert')).toContainText('over 4,000,000 cells');
  await chooseFile(
    page,
    Buffer.from(
      workbookOf({
        Days: [
          ['date', 'mood'],
          [new Date('2026-03-01'), 2],
        ],
      }),
    ),
    'days.xlsx',
  );
  await confirmImport(page);

  await page.reload();
  await chooseFile(page, DAYLIO.replace('Cold water', note), 'daylio.csv');
  await choose(page, 'Stress', 'Recovery');
  await expect(page.getByRole('checkbox', { name: /^High Stress is bad/ })).toBeChecked();
  await expectAccessible(page);
  await confirmImport(page);
  await page.goto(`/app/check-in/${TODAY}/evening`);
  await expect(page.getByLabel('Reflection')).toHaveValue(note);
  await page.getByLabel('Reflection').fill(`${note} Home.`);
  await button(page, 'Save').click();
  await expect.poll(() => account.api.rows('reflections')).toMatchObject([{ text: `${note} Home.` }]);
  expect(await account.api.rows('checkins')).toMatchObject([{ mood: 2 }, { recovery: 5 }, { recovery: 2 }]);

  const other = await newDevice();
  await setClock(other, `${TODAY}T20:00:00Z`);
  await signIn(other, account);
  await goTo(other, 'Settings', 'Import');
  for (const name of [/^Undo days.xlsx/, /^Undo daylio.csv/]) {
    await button(other, name).click();
    await button(other, 'Undo import').click();
    await expect(button(other, name)).toBeHidden();
  }
  await expect.poll(count(account, 'checkins')).toBe(0);
  expect(await account.api.rows('reflections')).toHaveLength(1);
});

test('the app asks whether day or month comes first', async ({ page, account }) => {
  await openImport(page, account);
  await chooseFile(page, 'date;mood\r\n01/02/2026;3,0\r\n01/03/2026;4,0\r\n');
  await expect(page.getByText('could be 1 February 2026 or 2 January 2026')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^The month/).click();
  await expect(page.getByText('2 January 2026 to 3 January 2026')).toBeVisible();
});

test('a Daylio diary with a mood of its own and 120 activities is placed, sorted and imported', async ({
  page,
  account,
}) => {
  await openImport(page, account);
  await chooseFile(page, longDiary(140, TODAY, 120), 'daylio_export.csv');
  await expect(button(page, 'Import')).toBeDisabled();
  await expectAccessible(page);
  await choose(page, 'solid', '4');
  await choose(page, 'meh', '1');
  await page.getByRole('checkbox', { name: /^Leave out the 40 logged on fewer than 5 days/ }).click();
  await page.getByLabel('Find one').fill('activity 119');
  await choose(page, 'activity 119', 'Drainer');
  await confirmImport(page);

  await expect.poll(count(account, 'checkins')).toBe(140);
  const tags = await account.api.rows('tags');
  expect(tags).toHaveLength(81);
  expect(tags).toContainEqual(expect.objectContaining({ name: 'activity 119', kind: 'drainer' }));
  expect((await account.api.rows('checkins')).slice(-7).map(({ day }) => day)).toEqual([4, 1, 4, 2, 4, 4, 5]);
});

test('export, delete the account, make a new one and import: every entry and score is the same', async ({
  page,
  api,
  account,
}) => {
  const entries = await entriesIn(longSpreadsheet(40, TODAY));
  await account.api.push({
    ...entries,
    goals: [{ localDate: TODAY, text: '- rest, "properly"', done: true }],
    settings: [{ ...DEFAULT_SETTINGS, onboarded: true, dayStart: '05:30', country: 'NZ' }],
  });
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);
  await expect.poll(count(account, 'scores')).toBe(39);
  await goTo(page, 'Settings', 'Export');
  const before = await downloadExport(page);

  await page.goto('/app/delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  const again = await api.register({ email: account.email });
  await signIn(page, again);
  await button(page, /Import your history/).click();
  await chooseFile(page, before.zip, before.name);
  await confirmImport(page);
  await page.goto('/app/export');
  const after = await downloadExport(page);

  const rowsIn = (text: string) => JSON.parse(text).map(({ updatedAt, ...row }) => row);
  for (const table of ['checkins', 'tags', 'taglogs', 'reflections', 'goals', 'healthdays', 'scores']) {
    expect(rowsIn(after.files[`${table}.json`]), table).toEqual(rowsIn(before.files[`${table}.json`]));
  }
  expect(rowsIn(after.files['insights.json'])).toEqual(
    expect.arrayContaining(rowsIn(before.files['insights.json'])),
  );
  expect(JSON.parse(after.files['profile.json'])).toMatchObject({ dayStart: '05:30', country: 'NZ' });
  await expect.poll(count(again, 'scores')).toBe(39);
});

test('ten years import with live progress, score as analyse does, and reach a second device', async ({
  page,
  account,
  newDevice,
}) => {
  test.slow();
  const sheet = longSpreadsheet(3653, TODAY);
  const { scores } = jsonOf(analysisOf(await entriesIn(sheet)));
  await openImport(page, account);
  await chooseFile(page, sheet);
  await expect(page.getByText('3,653 days')).toBeVisible({ timeout: 60_000 });

  // A frozen screen draws no frames, so it would show none of the steps.
  const shown = await page.evaluateHandle(() => {
    const steps = new Set();
    const look = () => {
      steps.add(document.querySelector('[role=progressbar]')?.getAttribute('aria-valuenow'));
      requestAnimationFrame(look);
    };
    look();
    return steps;
  });
  await confirmImport(page);
  expect(await shown.evaluate((steps) => steps.size)).toBeGreaterThan(4);
  await expect.poll(count(account, 'scores'), { timeout: 120_000, intervals: [1000] }).toBe(scores.length);
  expect(await account.api.rows('scores')).toMatchObject(scores.map(({ strain, ...score }) => score));

  const other = await newDevice();
  await setClock(other, `${TODAY}T20:00:00Z`);
  await signIn(other, account);
  await expect(
    other.getByRole('img', { name: new RegExp(`\\b${scores.at(-1).value} out of 100`) }),
  ).toBeVisible({ timeout: 120_000 });
  await goTo(other, 'Settings', 'Export');
  const { rows } = JSON.parse((await downloadExport(other)).files['manifest.json']);
  expect(rows).toMatchObject({ checkins: 2 * 3653, reflections: 3653, healthdays: 3653, tags: 50 });
});
