import { datesEnding } from '@burnout/core/calendar';
import {
  all,
  button,
  checkIn,
  dial,
  entriesFrom,
  expect,
  expectAccessible,
  heading,
  run,
  setClock,
  signIn,
  test,
} from '../support';

test('the Sync screen names what is waiting, and says how a try went', async ({ page, context, account }) => {
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await context.route('**/sync', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await checkIn(page, 'Backfill Yesterday morning', { energy: 2 });
  await button(page, /^Offline: /).click();
  const sync = page.getByRole('main');
  await expect(sync).toContainText(/Waiting to be sent.*Morning check-inTuesday 3 March/);
  await button(page, 'Sync now').click();
  await expect(page.getByText("Can't reach the server yet.")).toBeVisible();
  await expectAccessible(page);

  await context.unrouteAll();
  await button(page, 'Sync now').click();
  await expect(sync).toContainText('Everything is saved to your account.');
  await expect(heading(page, 'Waiting to be sent')).toBeHidden();
});

test('a new device on a line that drops long answers says that history is missing, and gets it in the end', async ({
  page,
  account,
}) => {
  const dates = datesEnding('2026-03-03', 300);
  await account.api.push(
    entriesFrom(
      run(
        dates[0],
        dates.map(() => all(4)),
      ),
    ),
  );
  await page.addInitScript(() => {
    const send = window.fetch;
    window.fetch = async (...request) => {
      const answer = await send(...request);
      const { records } = await answer
        .clone()
        .json()
        .catch(() => ({}));
      if (records?.length > (window.recordsThatFit ?? 0)) throw new TypeError('Failed to fetch');
      return answer;
    };
  });
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, account);
  await expect(page.getByText('may not all have arrived')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => {
    new MutationObserver(() => {
      if (document.body.textContent.includes('Opening your journal'))
        reportError(new Error('The app closed.'));
    }).observe(document, { subtree: true, childList: true });
  });
  await button(page, /^Offline. You can/).click();
  await page.evaluate(() => (window.recordsThatFit = 150));
  await button(page, 'Sync now').click();
  await button(page, 'Back').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible({ timeout: 45_000 });
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score:? 25/);
  await expect(page.getByText('may not all have arrived')).toBeHidden();
});
