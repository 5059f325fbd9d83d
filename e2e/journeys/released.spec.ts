import { expect, heading } from '../support';
import { giveStorage, storedValues } from '../support/device-storage';
import { giveReleasedStorage, RELEASED, test } from '../support/released';

test('a browser left by 0.1.0 opens signed in, with its unsent edit and its draft', async ({
  page,
  context,
  startReleased,
}) => {
  const stack = await startReleased();
  await giveReleasedStorage(context, stack.url);
  await page.goto(stack.url);
  await expect(heading(page, 'Today')).toBeVisible();
  await page.goto(`${stack.url}/app/day/2026-03-02`);
  await expect(page.getByText('A long Monday. Edited offline.')).toBeVisible();
  await page.goto(`${stack.url}/app/check-in/2026-03-03/evening`);
  await expect(page.getByLabel('Reflection')).toHaveValue('Quieter today. And a draft');

  const closed = RELEASED.teamWeeks.filter((week) => week.closed);
  expect(await stack.sql('SELECT median_score FROM team_weeks ORDER BY week_start')).toEqual(
    closed.map((week) => ({ median_score: week.medianScore })),
  );
});

test('what 0.1.0 kept for someone who signed in earlier goes once their account is deleted', async ({
  page,
  api,
}) => {
  const [deleted, staying] = [await api.registerWithoutPassword(), await api.registerWithoutPassword()];
  await deleted.api.delete('/account');
  const unsent = { 'value/drafts': 'Unsent' };
  await page.goto('/healthz');
  await giveStorage(page, {
    burnout: { session: JSON.stringify({ version: 1, user: null }) },
    [`burnout-${deleted.userId}`]: unsent,
    [`burnout-${staying.userId}`]: unsent,
  });
  await page.goto('/');
  await expect.poll(() => storedValues(page, deleted.userId)).toEqual({});
  expect(await storedValues(page, staying.userId)).toEqual(unsent);
});
