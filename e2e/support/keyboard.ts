import { expect, type Locator, type Page } from '@playwright/test';

/** Presses Tab until the target has the focus. */
async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${target}`);
}

/** Reaches the target by Tab alone, then presses these keys. */
export async function press(page: Page, target: Locator, ...keys: string[]) {
  await tabTo(page, target);
  for (const key of keys) await page.keyboard.press(key);
}
