import { expect, type BrowserContext, type CDPSession, type Page } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';
import type { Account } from './api';
import { giveSession } from './session';

interface Credentials {
  email: string;
  password: string;
}

/** Fills in and sends Welcome's form, on the page as it stands. */
export async function submitWelcome(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

/** Opens the app of the account's own server and waits for Today. An account with a password uses the form. */
export async function signIn(page: Page, account: Account | (Credentials & { api?: { url: string } })) {
  if (!account.password) await giveSession(page, account as Account);
  await page.goto(account.api?.url ?? '/');
  if (account.password) await submitWelcome(page, account);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible({ timeout: 30_000 });
}

/**
 * Sets the device's clock, which runs on from there. Give an instant, such as `2026-03-04T07:00:00Z`; the zone
 * is UTC unless the test sets one.
 */
export async function setClock(page: Page, instant: string | Date) {
  await page.clock.setSystemTime(new Date(instant));
}

const sessions = new WeakMap<Page, CDPSession>();

/**
 * Moves an open page to another zone, as travel does. Chromium allows one override at a time, so the test needs
 * `test.use({ timezoneId: '' })`. For a zone that stays, `test.use({ timezoneId })` is enough.
 */
export async function setZone(page: Page, timezoneId: string) {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}

/** Cuts the connection. The app's own files still load, as they do from a phone or the service worker. */
export async function goOffline(context: BrowserContext) {
  await context.route('**/assets/*', (route) =>
    route.fulfill({ path: join(process.env.E2E_WEB_DIR!, new URL(route.request().url()).pathname) }),
  );
  await context.setOffline(true);
}

const AXE_RULES = {
  dark: ['color-contrast', 'link-in-text-block'],
  light: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'],
};

/** Runs axe's WCAG 2.2 AA and best-practice rules on what the page shows now, and its colour rules in dark too. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Retried, because a change of colours or a fade that is still under way has no settled contrast.
    await expect(async () => {
      const found = await page.evaluate(async (runOnly) => {
        await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
        const { violations } = await (window as Window & { axe?: typeof axe }).axe!.run({
          runOnly,
          resultTypes: ['violations'],
        });
        return violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
        );
      }, AXE_RULES[colorScheme]);
      expect(found, `axe in ${colorScheme} mode`).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}
