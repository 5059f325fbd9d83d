import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, checkIn, expect, goTo, heading, setClock, signIn, test } from '../support';

test.use({ serviceWorkers: 'allow' });

const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/**
 * Comes back to the tab, and waits for the release that the app then finds to take over. Chromium holds it back if
 * a request wakes the old worker at that moment, and never lets a worker under automation go idle, so this stops it.
 */
async function returnToNewRelease(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('ServiceWorker.enable');
  const old = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(async () => {
      if (await page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
        await session.send('ServiceWorker.stopAllWorkers');
      return page.evaluate((old) => navigator.serviceWorker.controller !== old, old);
    })
    .toBe(true);
  await installed(page);
}

test('once visited, the app opens on any screen with the server gone', async ({ page, startStack }) => {
  const stack = await startStack();
  await setClock(page, '2026-03-04T21:00:00Z');
  await signIn(page, await stack.api.registerWithoutPassword({ onboarded: true }));
  await installed(page);
  await stack.server.kill();

  await page.goto(`${stack.url}/app/settings`);
  await expect(heading(page, 'Settings')).toBeVisible();
  await goTo(page, 'Today');
  await checkIn(page, 'Evening check-in', { day: 2 });
  await page.goto(stack.url);
  await expect(page.getByText("Today's strain is 75.")).toBeVisible();
});

test('the browser finds a manifest that it can install', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/today' });
  for (const { src, type } of manifest.icons) {
    expect((await page.request.get(src)).headers()['content-type']).toContain(type);
  }
});

test('a new release arrives without costing a draft or an unsent entry', async ({ page, startStack }) => {
  const folder = mkdtempSync(join(tmpdir(), 'burnout-release-'));
  cpSync(process.env.E2E_WEB_DIR, folder, { recursive: true });
  for (const twin of readdirSync(folder).filter((name) => /\.(br|gz)$/.test(name)))
    rmSync(join(folder, twin));
  const rewrite = (name, from, to) =>
    writeFileSync(join(folder, name), readFileSync(join(folder, name), 'utf8').replace(from, to));
  try {
    const stack = await startStack({ BURNOUT_WEB_DIR: folder });
    const account = await stack.api.registerWithoutPassword({ onboarded: true });
    await setClock(page, '2026-03-04T21:00:00Z');
    await page.addInitScript(() => {
      const send = window.fetch;
      window.fetch = (url, options) =>
        sessionStorage.noSync && String(url.url ?? url).endsWith('/sync')
          ? Promise.reject(new TypeError('Failed to fetch'))
          : send(url, options);
    });
    await signIn(page, account);
    await installed(page);
    await page.evaluate(() => sessionStorage.setItem('noSync', 'on'));
    await checkIn(page, 'Morning check-in', { mood: 2 });
    await button(page, /^Evening check-in/).click();
    await page.getByLabel('Reflection').fill('Half a thought');

    await stack.server.stop();
    rewrite('index.html', '<html', '<html data-release="next"');
    rewrite('sw.js', /(url:"index.html",revision:")/, '$1next');
    await stack.server.start();
    await returnToNewRelease(page);
    await expect(page.locator('html')).not.toHaveAttribute('data-release');

    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await expect(page.getByLabel('Reflection')).toHaveValue('Half a thought');
    expect(await account.api.rows('checkins')).toEqual([]);
    await page.evaluate(() => sessionStorage.clear());
    await page.reload();
    await expect.poll(() => account.api.rows('checkins')).toMatchObject([{ mood: 2 }]);
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test('the browser is asked once to keep the storage, since Firefox prompts at each request', async ({
  page,
  account,
}) => {
  let requests = 0;
  await page.exposeFunction('countRequest', () => void requests++);
  await page.addInitScript(() => (navigator.storage.persist = window.countRequest));
  await signIn(page, account);
  await page.reload();
  await goTo(page, 'Settings');
  expect(requests).toBe(1);
});
