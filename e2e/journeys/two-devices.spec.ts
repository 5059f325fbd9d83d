import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goTo,
  rate,
  saveCheckIn,
  setClock,
  signIn,
  test,
} from '../support';

const EVENING = '2026-03-04T21:00:00Z';
const saved = (page) => page.getByText('Saved', { exact: true });
const reflection = (page) => page.getByRole('textbox', { name: 'Reflection' });

async function writeEvening(page, ratings, text) {
  await button(page, /^Evening check-in/).click();
  await rate(page, ratings);
  await reflection(page).fill(text);
}

let laptop;
test.beforeEach(async ({ page, newDevice, account }) => {
  laptop = await newDevice();
  for (const device of [page, laptop]) {
    await setClock(device, EVENING);
    await signIn(device, account);
    await expect(saved(device)).toBeVisible();
  }
});

test('an evening saved on two devices keeps both ratings and both texts, which can then be tidied', async ({
  page,
  context,
  account,
}) => {
  await goOffline(context);
  await writeEvening(page, { day: 1 }, 'A very long day.');
  await saveCheckIn(page);
  await writeEvening(laptop, { recovery: 4 }, 'ok');
  await saveCheckIn(laptop);
  await expect.poll(() => account.api.rows('reflections')).toHaveLength(1);
  await context.setOffline(false);

  await button(page, /^Two reflections, both kept/).click();
  await expect(reflection(page)).toHaveValue('A very long day.\n\nok');
  await expect(page.getByText('Written in two places')).toBeVisible();
  await expectAccessible(page);
  await reflection(page).fill('A very long day, then ok.');
  await saveCheckIn(page);
  await expect(button(page, /^Two reflections/)).toBeHidden();
  await expect
    .poll(() => account.api.rows('reflections'))
    .toMatchObject([{ text: 'A very long day, then ok.' }]);
  expect(await account.api.rows('checkins')).toMatchObject([{ day: 1, recovery: 4 }]);
});

test('a draft left on a laptop does not replace what was then written on the phone', async ({
  page,
  account,
}) => {
  await writeEvening(laptop, { day: 3 }, 'Tod');
  await writeEvening(page, { recovery: 2 }, 'Today was too much.');
  await saveCheckIn(page);
  await expect.poll(() => account.api.rows('reflections')).toHaveLength(1);
  await laptop.evaluate(() => dispatchEvent(new Event('online')));
  await expect(laptop.getByRole('slider', { name: /Recovery/ })).toHaveAttribute('aria-valuenow', '2');
  await saveCheckIn(laptop);
  await expect
    .poll(() => account.api.rows('reflections'))
    .toMatchObject([{ text: 'Today was too much.\n\nTod' }]);
});

test('a failing server and a full account are not called being offline', async ({ page, context }) => {
  const error = { code: 'internal', message: 'Something went wrong on the server.', field: null };
  await context.route('**/sync', (route) => route.fulfill({ status: 500, json: { error } }));
  await writeEvening(page, { day: 2 }, '');
  await saveCheckIn(page);
  await goTo(page, 'Today', 'Check\\. The server could not save just now');

  await context.route('**/sync', async (route) => {
    const { records, ...request } = route.request().postDataJSON();
    const answer = await (await route.fetch({ postData: { ...request, records: [] } })).json();
    const rejected = records.map((_, index) => ({
      index,
      code: 'account_full',
      reason: 'This account is full.',
    }));
    await route.fulfill({ json: { ...answer, rejected } });
  });
  await expect(page.getByRole('main').getByText('1 entry could not be saved to your account.')).toBeVisible({
    timeout: 30_000,
  });
  await expect(page.getByText('This account is full.')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Not everything could be synced')).toBeVisible();
});
