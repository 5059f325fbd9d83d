import {
  all,
  entriesFrom,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  run,
  setClock,
  signIn,
  test,
} from '../support';
import { downloadExport } from '../support/files';

const TAG = { id: '0b6f6c52-8f0e-4d57-9a53-3c1f5a1d2e01', name: 'Café', kind: 'booster', archived: false };

test('the export holds check-ins, tags, tag logs, reflections, goals and scores', async ({
  page,
  account,
}) => {
  await account.api.push({
    ...entriesFrom(run('2026-03-02', [all(4), { ...all(2), tagIds: [TAG.id], health: { steps: 7210 } }])),
    tags: [TAG],
    goals: [{ localDate: '2026-03-03', text: 'Leave by six', done: true }],
    reflections: [{ localDate: '2026-03-03', text: 'A long day' }],
  });
  await setClock(page, '2026-03-04T09:00:00Z');
  await signIn(page, account);
  await expect(page.getByText('Some strain is building')).toBeVisible();
  await goTo(page, 'Settings', 'Export');
  const { name, files } = await downloadExport(page);

  expect(name).toBe('burnout-tracker-2026-03-04.zip');
  for (const table of ['checkins', 'tags', 'taglogs', 'reflections', 'goals', 'healthdays'] as const) {
    const rows = JSON.parse(files[`${table}.json`]);
    expect(new Set(rows), table).toEqual(new Set(await account.api.rows(table)));
    expect(files[`${table}.csv`].trimEnd().split('\r\n'), table).toHaveLength(rows.length + 1);
  }
  expect(JSON.parse(files['scores.json'])).toMatchObject([
    { localDate: '2026-03-03', value: 40, band: 'watch' },
  ]);
  expect(files['scores.csv']).toContain('2026-03-03,40,watch');
  expect(files['taglogs.csv']).toContain('Café');
  expect(JSON.parse(files['profile.json'])).toMatchObject({ userId: account.userId, email: account.email });
  await expect(page.getByText('Sent to your downloads')).toBeVisible();
  await expectAccessible(page);
});

test('an offline export has an unsent reflection whole, and no formula to run', async ({
  page,
  account,
  context,
}) => {
  const text = '=SUM(A1:A9), "quoted"\nsecond line, café 🙂';
  await setClock(page, '2026-03-04T20:00:00Z');
  await signIn(page, account);
  await context.route('**/sync', (route) => route.abort());
  await page.goto('/app/check-in/2026-03-04/evening');
  await page.getByTestId('day-4').click();
  await page.getByLabel('Reflection').fill(text);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await goTo(page, 'Settings', 'Export');
  await expect(page.getByRole('button', { name: 'Download ZIP' })).toBeVisible();
  await goOffline(context);
  // As on plain HTTP, where no service worker has kept the code that packs in the background.
  await context.route('**/zip-worker*', (route) => route.abort());
  const { files } = await downloadExport(page);

  expect(JSON.parse(files['reflections.json'])).toMatchObject([{ localDate: '2026-03-04', text }]);
  expect(files['reflections.csv']).toMatch(/^\ufeff/);
  expect(files['reflections.csv']).toContain(`,"'=SUM(A1:A9), ""quoted""\nsecond line, café 🙂",`);
  expect(await account.api.rows('reflections')).toEqual([]);
});
