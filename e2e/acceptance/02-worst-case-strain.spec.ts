import { checkIn, expect, setClock, signIn, test } from '../support';

test('a morning of 1s is a strain of 100, five taps after opening the app', async ({ page, account }) => {
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await checkIn(page, 'Morning check-in', { energy: 1, mood: 1, sleep: 1 });

  await expect(page.getByText("Today's strain is 100.")).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(5);
});
