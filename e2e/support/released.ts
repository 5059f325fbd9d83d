import type { BrowserContext } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../cli/src/project';
import { giveStorage } from './device-storage';
import { test as base } from './fixtures';
import type { Stack } from './stack';

type Rows = Record<string, Record<string, unknown>[]>;

interface Expected {
  userIds: Record<string, string>;
  inviteCode: string;
  teamWeeks: object[];
  /** The main person's rows in the dump, by table. */
  server: Rows;
  /** The same, once their browser has sent what it holds. */
  merged: Rows;
}

interface StoredInBrowser {
  cookie: { name: string; value: string };
  databases: Record<string, Record<string, string>>;
}

const fileOf = (name: string) => join(PROJECT_ROOT, 'e2e/released', name);
const read = <T>(name: string) => JSON.parse(readFileSync(fileOf(name), 'utf8')) as T;
const signInOf = (name: string) => ({ email: `${name}@example.com`, password: 'a quiet walk by the river' });

/** The cookie is signed with this, and named after it. */
const TOKEN_SECRET = 'a-made-up-secret-for-the-data-of-release-0.1.0';

/** What release 0.1.0 stored. e2e/released/README.md describes it. */
export const RELEASED = {
  /** Ten minutes after the files were made. */
  now: '2026-03-04T20:00:00Z',
  person: signInOf('person'),
  admin: signInOf('admin'),
  alone: signInOf('alone'),
  colleague: (number: number) => signInOf(`colleague-${number}`),
  exportZip: readFileSync(fileOf('export.zip')),
  ...read<Expected>('expected.json'),
};

/** Keeps the open week open and the browser's session alive, however old the dump has become. */
const STOP_TIME = `
  CREATE OR REPLACE FUNCTION team_clock() RETURNS timestamptz LANGUAGE sql STABLE
    AS $$ SELECT timestamptz '${RELEASED.now}' $$;
  UPDATE sessions SET refreshed_at = now()`;

export async function loadDump(stack: Stack) {
  const options = ['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1'];
  await stack.postgresTool('psql', ...options, `--file=${fileOf('database.sql')}`, stack.postgres.adminUrl);
  await stack.sql(STOP_TIME);
}

/** Makes a new context the main person's browser for this server, and sets its clock. The app is not yet open. */
export async function giveReleasedStorage(context: BrowserContext, serverUrl: string) {
  const { cookie, databases } = read<StoredInBrowser>('browser.json');
  const domain = new URL(serverUrl).hostname;
  await context.addCookies([{ ...cookie, domain, path: '/auth', httpOnly: true, sameSite: 'Strict' }]);
  await context.clock.setSystemTime(new Date(RELEASED.now));

  const page = await context.newPage();
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(serverUrl);
  await giveStorage(page, databases);
  await page.close();
}

interface Fixtures {
  /** Starts the present server on the database that 0.1.0 left, which it migrates. */
  startReleased: (env?: Record<string, string>) => Promise<Stack>;
}

export const test = base.extend<Fixtures>({
  startReleased: ({ startStack }, use) =>
    use((env) => startStack({ BURNOUT_TOKEN_SECRET: TOKEN_SECRET, ...env }, loadDump)),
});
