import { expect } from '@playwright/test';
import type { Tab } from './tab';

/** Screens that were left stay in the page, hidden. The last match is the one on top, such as a dialog's. */
const shown = (xpath: string) => `(${xpath}[not(ancestor-or-self::*[@aria-hidden="true"])])[last()]`;

/** Steps that wait for what they need, in any engine. */
export function stepsIn(tab: Tab) {
  async function find(xpath: string) {
    const exists = `document.evaluate(${JSON.stringify(xpath)}, document, null, XPathResult.BOOLEAN_TYPE).booleanValue`;
    await expect(async () => {
      const [found, text] = await tab.evaluate<[boolean, string]>(`[${exists}, document.body.innerText]`);
      expect(found, `${xpath} on a page that reads:\n${text}`).toBe(true);
    }).toPass({ timeout: 30_000, intervals: [50] });
    return xpath;
  }
  const click = async (xpath: string) => tab.click(await find(xpath));
  return {
    click,
    see: (text: string) => find(shown(`//*[text()[starts-with(., "${text}")]]`)),
    saved: () => find(shown(`//*[(text() | @aria-label)[contains(., "Everything is saved")]]`)),
    press: (name: string) =>
      click(
        shown(
          `//*[self::button or @role="button"][starts-with(., "${name}") or starts-with(@aria-label, "${name}")]`,
        ),
      ),
    fill: async (label: string, text: string) =>
      tab.type(await find(shown(`//*[self::input or self::textarea][@aria-label="${label}"]`)), text),
  };
}
