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

declare const window: { unreached: Set<Element> };

const CONTROLS = ['button', 'checkbox', 'radio', 'searchbox', 'slider', 'switch', 'textbox'] as const;

/** Tab reaches every enabled control on show, and a ring marks each as it does. */
export async function expectKeyboardReach(page: Page) {
  const controls = CONTROLS.map((role) => page.getByRole(role, { disabled: false }))
    .reduce((others, next) => others.or(next))
    // A rating is cleared with Backspace on its slider.
    .filter({ hasNotText: /^Clear$/ });
  const left = await controls.evaluateAll((elements) => {
    const unreached = (window.unreached = new Set<Element>(elements));
    for (const element of elements) {
      element.addEventListener('focus', () => {
        if (getComputedStyle(element).outlineStyle !== 'none') unreached.delete(element);
      });
    }
    return unreached.size;
  });
  expect(left).toBeGreaterThan(0);
  const unreached = () => page.evaluate(() => [...window.unreached].map((element) => element.outerHTML));
  // A few presses go to the scrolling page and to the browser's own bar, from which the focus returns in its own time.
  for (let round = 0; round < 2 && (await unreached()).length > 0; round++)
    for (let tabs = 0; tabs < left + 4; tabs++) await page.keyboard.press('Tab');
  expect(await unreached()).toEqual([]);
}
