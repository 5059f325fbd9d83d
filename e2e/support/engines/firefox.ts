import { expect } from '@playwright/test';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import puppeteer from 'puppeteer-core';
import { ensureFirefox } from '../../../cli/src/system/browsers';
import { deadEndProxy } from './sockets';
import type { EngineOptions, Tab } from './tab';

interface Options extends EngineOptions {
  /** Further `about:config` settings, which win over ours. */
  preferences?: Record<string, string | number | boolean>;
}

const proxyPreferences = (port: number) => ({
  'network.proxy.type': 1,
  'network.proxy.http': '127.0.0.1',
  'network.proxy.http_port': port,
  'network.proxy.ssl': '127.0.0.1',
  'network.proxy.ssl_port': port,
  // Firefox's own services would otherwise go round a proxy that fails them, or look their hosts up.
  'network.proxy.failover_direct': false,
  'network.proxy.allow_bypass': false,
  'network.dns.disabled': true,
});

/** The system's Firefox with a new profile. `page` is Puppeteer's, for whatever a `Tab` cannot do. */
export async function launchFirefox({ zone = 'UTC', preferences }: Options = {}) {
  const executablePath = await ensureFirefox();
  const proxy = await deadEndProxy();
  const downloads = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath,
    defaultViewport: { width: 390, height: 844 },
    env: { ...process.env, TZ: zone },
    extraPrefsFirefox: {
      ...proxyPreferences(proxy.port),
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
      ...preferences,
    },
  });
  const page = await browser.newPage();
  const tab: Tab = {
    goto: async (url) => void (await page.goto(url)),
    evaluate: <T>(expression: string) => page.evaluate(expression) as Promise<T>,
    click: (xpath) => page.click(`xpath/${xpath}`),
    type: (xpath, text) => page.type(`xpath/${xpath}`, text),
    async download(start) {
      await start();
      // Firefox makes the file empty, and moves the finished download over it.
      const finished = () =>
        readdirSync(downloads)
          .filter((name) => !name.endsWith('.part'))
          .map((name) => readFileSync(join(downloads, name)))
          .find((content) => content.length > 0);
      await expect.poll(finished).toBeDefined();
      return finished()!;
    },
    async close() {
      await browser.close();
      await proxy.close();
      rmSync(downloads, { recursive: true, force: true });
    },
  };
  return { ...tab, page };
}
