import { expect, type Page } from '@playwright/test';

type Ratings = Partial<Record<'energy' | 'mood' | 'sleep' | 'day' | 'recovery', number>>;

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
export const dial = (page: Page) =>
  page.getByRole('img', { name: /^(Burnout score|Old score|No score yet)/ });

/** One tap for each rating of the open form. */
export async function rate(page: Page, ratings: Ratings) {
  for (const [key, value] of Object.entries(ratings)) await page.getByTestId(`${key}-${value}`).click();
}

export async function saveCheckIn(page: Page) {
  await button(page, 'Save').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

/** From Today: opens a check-in by the start of its button's name, rates it and saves. */
export async function checkIn(page: Page, opener: string, ratings: Ratings) {
  await button(page, new RegExp(`^${opener}`)).click();
  await rate(page, ratings);
  await saveCheckIn(page);
}

/** Goes to a tab, then through the rows or buttons whose names start with these words. */
export async function goTo(page: Page, tab: string, ...rows: string[]) {
  await page.getByRole('navigation').getByRole('button', { name: tab, exact: true }).click();
  for (const row of rows)
    await page
      .getByRole('main')
      .getByRole('button', { name: new RegExp(`^${row}`) })
      .click();
}
