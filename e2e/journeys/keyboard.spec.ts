import {
  all,
  button,
  entriesFrom,
  expect,
  expectAccessible,
  heading,
  press,
  run,
  setClock,
  signIn,
  test,
} from '../support';
import { daysUpTo, followedBy, IRREGULAR, newTag, times } from '../support/history';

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
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  const chart = page.getByRole('slider', { name: 'Score by day, 26 Feb to 4 Mar 2026' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Wednesday 4 March: 41, Watch');
  await press(page, chart, 'ArrowLeft', 'ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', 'Monday 2 March: 40, Watch. Carried over from 1 Mar');
  await press(page, chart, 'Home', 'ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', 'Thursday 26 February: No score');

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
        - button "Thursday 26 February No score"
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

const TODAY = '2026-03-04';

test('the year, a search and the method page work by keyboard', async ({ page, account }) => {
  const reflections = [{ localDate: '2026-02-10', text: 'Rain all day.' }];
  await account.api.push({ ...daysUpTo(TODAY, times(40, all(4))), reflections });
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);

  await press(page, page.getByRole('navigation').getByRole('button', { name: 'Trend' }), 'Enter');
  await press(page, page.getByRole('radio', { name: 'Year' }), 'Space');
  await press(page, page.getByRole('slider', { name: /^Band by day/ }), 'ArrowUp', 'ArrowRight');
  await expect(heading(page, 'Thursday 5 February')).toBeVisible();

  await press(page, button(page, 'Search reflections'), 'Enter');
  await press(page, page.getByRole('textbox', { name: 'Search' }), ...'rain');
  await press(page, button(page, 'Tuesday 10 February Rain all day.'), 'Enter');
  await expect(page.getByRole('heading', { name: 'Tuesday 10 February', level: 1 })).toBeFocused();

  await page.goto('/app/method');
  await expect(heading(page, 'How the score works')).toBeFocused();
  await page.keyboard.press('End');
  await expect(heading(page, 'What it is not')).toBeInViewport();
});

test('a tag is logged, read and renamed, and its insight answered, by keyboard', async ({
  page,
  account,
}) => {
  const tag = newTag('Late meeting');
  await account.api.push({ tags: [tag], ...daysUpTo(TODAY, followedBy(IRREGULAR, [tag.id], 40, 25)) });
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);
  const tab = (name: string) => page.getByRole('navigation').getByRole('button', { name });

  await press(page, tab('Boosters & Drainers'), 'Enter');
  const log = page.getByRole('checkbox', { name: 'Log Late meeting for today' });
  await press(page, log, 'Space');
  await expect(log).toBeChecked();
  await expectAccessible(page);

  await press(page, tab('Insights'), 'Enter');
  await press(page, button(page, 'How sure?'), 'Enter');
  await press(page, button(page, 'See the days'), 'Enter');
  await expect(heading(page, 'Late meeting')).toBeFocused();
  await expectAccessible(page);
  await press(page, button(page, 'Rename or change kind'), 'Enter');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeFocused();
  await page.keyboard.press('End');
  await page.keyboard.type('s\n');
  await expect(heading(page, 'Late meetings')).toBeVisible();
  await press(page, button(page, 'Back'), 'Enter');

  const card = page.getByRole('article', { name: /^Late meetings/ });
  await press(page, card.getByRole('checkbox'), 'Space');
  await expect(card.getByRole('checkbox')).toBeChecked();
  await press(page, card.getByRole('button', { name: 'Tried it' }), 'Enter');
  await expect(heading(page, 'Tried')).toBeVisible();
  await expectAccessible(page);
});
