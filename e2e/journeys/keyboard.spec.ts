import { all, entriesFrom, expect, press, run, setClock, signIn, test } from '../support';

test('a person checks in and reads the trend by keyboard, and a screen reader is told each value', async ({
  page,
  account,
}) => {
  await account.api.push(entriesFrom(run('2026-02-26', [all(4), all(4), all(4), all(2), null, all(4)])));
  await setClock(page, '2026-03-04T08:00:00Z');
  await signIn(page, account);

  await press(page, page.getByRole('button', { name: /^Morning check-in Due now/ }), 'Enter');
  await expect(page.getByRole('heading', { name: 'Morning check-in' })).toBeFocused();
  const ratings = [
    ['Energy', ['ArrowRight', 'ArrowRight'], '2 of 5, Drained'],
    ['Mood', ['4'], '4 of 5, Fine'],
    ['Sleep quality', ['End', 'ArrowLeft', 'ArrowLeft'], '3 of 5, Patchy'],
  ] as const;
  for (const [name, keys, spoken] of ratings) {
    const slider = page.getByRole('slider', { name });
    await expect(slider).toHaveAttribute('aria-valuetext', 'Not rated');
    await press(page, slider, ...keys);
    await expect(slider).toHaveAttribute('aria-valuetext', spoken);
  }
  await press(page, page.getByRole('button', { name: 'Save', exact: true }), 'Enter');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeFocused();
  await expect(page.getByRole('img', { name: 'Burnout score 41 out of 100, Watch band' })).toBeVisible();

  await press(page, page.getByRole('navigation').getByRole('button', { name: 'Trend' }), 'Enter');
  await expect(page.getByRole('heading', { name: 'Trend', exact: true })).toBeFocused();
  await press(page, page.getByRole('radio', { name: '7 days' }), 'Space');
  const chart = page.getByRole('slider', { name: 'Score by day, 26 Feb to 4 Mar 2026' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Wednesday 4 March: 41, Watch');
  await press(page, chart, 'ArrowLeft', 'ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', 'Monday 2 March: 40, Watch. Carried over from 1 Mar');
  await press(page, chart, 'Home', 'ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', 'Thursday 26 February: No score yet');

  await press(page, page.getByRole('button', { name: 'Read as a list' }), 'Enter');
  const list = page.getByRole('list', { name: /^Score by day/ });
  await expect(list).toMatchAriaSnapshot(`
    - list:
      - listitem:
        - button "Wednesday 4 March 41, Watch"
      - listitem:
        - button "Tuesday 3 March 36, Watch"
      - listitem:
        - button "Monday 2 March Carried over from 1 Mar 40, Watch"
      - listitem:
        - button "Sunday 1 March 40, Watch"
      - listitem:
        - button "Saturday 28 February 25, Low"
      - listitem:
        - button "Friday 27 February 25, Low"
      - listitem:
        - button "Thursday 26 February No score yet"
  `);

  await press(page, list.getByRole('button', { name: /^Sunday 1 March/ }), 'Enter');
  await expect(page.getByRole('heading', { name: 'Sunday 1 March', level: 1 })).toBeFocused();
  await press(page, page.getByRole('button', { name: 'Delete an entry' }), 'Enter');
  const evening = page.getByRole('checkbox', { name: 'Evening check-in' });
  await press(page, evening, 'Space');
  await expect(evening).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Delete an entry' })).toBeFocused();
});
