import { expect } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureWebKit } from '../../../cli/src/system/browsers';
import { start } from '../../../cli/src/system/process';
import { deadEndProxy, listen } from './sockets';
import type { EngineOptions, Tab } from './tab';

/** WebDriver's name for the field that holds an element's id. */
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

/** This browser would ask where to save, in a dialog that no driver reaches, so the link's file is taken instead. */
const CATCH_DOWNLOAD = `void (window.downloaded = new Promise((resolve) => {
  const blobs = new Map();
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => { const url = createObjectURL(blob); blobs.set(url, blob); return url; };
  HTMLAnchorElement.prototype.click = function () { resolve(blobs.get(this.href).arrayBuffer()); };
}))`;

async function command<T>(method: string, url: string, body?: object): Promise<T> {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = (await response.json()) as { value: T };
  if (!response.ok) throw new Error(`WebKit refused ${url}: ${JSON.stringify(value)}`);
  return value;
}

async function freePort() {
  const { port, close } = await listen(() => {});
  await close();
  return port;
}

/** WebKitGTK's own small browser on a virtual display, driven over WebDriver. Resizing it there can hang. */
export async function launchWebKit({ zone = 'UTC' }: EngineOptions = {}): Promise<Tab> {
  const program = await ensureWebKit();
  const [proxy, port] = [await deadEndProxy(), await freePort()];
  const home = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    TMPDIR: home,
    TZ: zone,
    LANG: 'C.UTF-8',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  };
  const driver = start(
    'xvfb-run',
    ['--auto-servernum', '--server-args=-screen 0 1024x1024x24', program, `--port=${port}`],
    { env },
  );
  async function close() {
    // The display, the driver and the browser share one process group.
    if (!driver.hasExited()) process.kill(-driver.child.pid!, 'SIGTERM');
    await driver.exited;
    await proxy.close();
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  }

  let session = `http://127.0.0.1:${port}/session`;
  try {
    await expect(() => command('GET', `http://127.0.0.1:${port}/status`)).toPass({
      timeout: 30_000,
      intervals: [100],
    });
    const address = `127.0.0.1:${proxy.port}`;
    const alwaysMatch = {
      proxy: {
        proxyType: 'manual',
        httpProxy: address,
        sslProxy: address,
        noProxy: ['127.0.0.1', 'localhost'],
      },
    };
    session += `/${(await command<{ sessionId: string }>('POST', session, { capabilities: { alwaysMatch } })).sessionId}`;
  } catch (cause) {
    await close();
    throw new Error(`WebKit did not start.\n${driver.output()}`, { cause });
  }

  const post = <T>(path: string, body = {}) => command<T>('POST', `${session}/${path}`, body);
  const evaluate = <T>(expression: string) =>
    post<T>('execute/sync', { script: `return ${expression}`, args: [] });
  async function reach(xpath: string) {
    const element = await post<Record<string, string>>('element', { using: 'xpath', value: xpath });
    // The driver scrolls only the page, and screens scroll inside it.
    await post('execute/sync', {
      script: `arguments[0].scrollIntoView({ block: 'center' })`,
      args: [element],
    });
    return `element/${element[ELEMENT]}`;
  }
  return {
    goto: (url) => post('url', { url }),
    evaluate,
    click: async (xpath) => post(`${await reach(xpath)}/click`),
    type: async (xpath, text) => post(`${await reach(xpath)}/value`, { text }),
    async download(start) {
      await evaluate(CATCH_DOWNLOAD);
      await start();
      return Buffer.from(await evaluate<number[]>('downloaded.then((bytes) => [...new Uint8Array(bytes)])'));
    },
    close,
  };
}
