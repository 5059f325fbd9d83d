import { expect, heading } from '../support';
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
