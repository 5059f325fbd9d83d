import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Cluster } from '../../cli/src/postgres/cluster';
import { withScratchCluster } from '../../cli/src/postgres/scratch';
import { Api, ownAddress, type Account } from './api';
import { watchForFaults } from './faults';
import { Mailbox } from './mail';
import { PushService } from './push-service';
import { sqlOn, type Sql } from './sql';
import { Stack } from './stack';

interface Fixtures {
  /** A client of the shared server that is not signed in. `api.register()` makes further accounts. */
  api: Api;
  /** A new account, past onboarding unless `test.use({ onboarded: false })`. */
  account: Account;
  onboarded: boolean;
  /** Whether `account` has a password. Only a test that types it needs one, and it is slow to make. */
  withPassword: boolean;
  /** SQL on the shared database, as the superuser. */
  sql: Sql;
  /** Opens another browser, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Starts a server on an empty database for this test alone, to kill, restore or configure. Call it once. */
  startStack: typeof Stack.start;
  /** Whether that stack gets a Postgres of its own. Only a test that stops Postgres needs one. */
  ownPostgres: boolean;
  /** A real SMTP server. `startStack(mailbox.env)` sends its mail there. */
  mailbox: Mailbox;
  /** A stand-in push service. `startStack(pushService.env)` sends its reminders there. */
  pushService: PushService;
  /** The test fails unless this ends empty. One that provokes a fault on purpose takes it out. */
  faults: string[];
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<Fixtures, { workersPostgres: Cluster }>({
  onboarded: [true, { option: true }],
  withPassword: [false, { option: true }],
  ownPostgres: [false, { option: true }],
  baseURL: ({}, use) => use(process.env.E2E_URL),
  extraHTTPHeaders: ({}, use) => use(ownAddress()),
  api: ({ baseURL }, use) => use(new Api(baseURL!)),
  sql: ({}, use) => use(sqlOn(process.env.E2E_ADMIN_DATABASE_URL!)),
  account: async ({ api, onboarded, withPassword }, use) =>
    use(await (withPassword ? api.register({ onboarded }) : api.registerWithoutPassword({ onboarded }))),

  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'faults in the browser').toEqual([]);
  },

  context: async ({ context, faults }, use) => {
    await watchForFaults(context, faults);
    await use(context);
  },

  newDevice: async ({ browser, faults }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ extraHTTPHeaders: ownAddress(), ...options });
      await watchForFaults(context, faults);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
  },

  mailbox: async ({}, use) => {
    const mailbox = await Mailbox.start();
    await use(mailbox);
    await mailbox.close();
  },

  pushService: async ({}, use) => {
    const service = await PushService.start();
    await use(service);
    await service.close();
  },

  workersPostgres: [({}, use) => withScratchCluster(use), { scope: 'worker' }],

  startStack: async ({ ownPostgres, workersPostgres }, use) => {
    const stacks: Stack[] = [];
    await use(async (env, prepare) => {
      const stack = await Stack.start(
        { BURNOUT_WEB_DIR: process.env.E2E_WEB_DIR!, ...env },
        prepare,
        ownPostgres ? undefined : workersPostgres,
      );
      stacks.push(stack);
      return stack;
    });
    await Promise.all(stacks.map((stack) => stack.close()));
  },
});
