import { once } from 'node:events';
import { existsSync, statSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { Cluster } from '../../cli/src/postgres/cluster';
import { all, entriesFrom, expect, run, type Api } from '../support';
import { expectGone, test } from '../support/launcher';
import { sqlOn } from '../support/sql';

const portOf = (api: Api) => new URL(api.url).port;
const modeOf = (path: string) => (statSync(path).mode & 0o777).toString(8);

async function checkIn(api: Api) {
  const account = await api.registerWithoutPassword({ onboarded: true });
  await account.api.push(entriesFrom(run('2026-03-02', [all(4)])));
  return account;
}

test('serves the app, stops everything on Ctrl-C, and keeps data and sessions', async ({ npmStart }) => {
  const first = npmStart();
  const api = await first.ready();
  expect(api.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await api.get('/')).toContain('<script type="module"');
  const account = await checkIn(api);

  const processes = first.processes();
  first.pressCtrlC();
  expect((await first.ended()).output).not.toMatch(/unexpected|error/i);
  await expectGone(processes);

  const second = npmStart({ PORT: portOf(api) });
  await second.ready();
  expect(await account.api.rows('checkins')).toHaveLength(2);
  expect(second.running.output()).not.toMatch(/Building|Installing/);
});

test('starts again with all its data after kill -9 of any of its parts', async ({ npmStart }) => {
  let launch = npmStart();
  const api = await launch.ready();
  const parts = {
    npm: /^npm/,
    launcher: /from-source\.mjs/,
    server: /burnout-server\S* serve/,
    Postgres: /\/postgres -c/,
    'all but Postgres': /^(?!.*postgres)/,
    everything: /./,
  };
  for (const [name, command] of Object.entries(parts)) {
    await test.step(name, async () => {
      const account = await checkIn(api);
      const processes = launch.processes();
      const victims = processes.filter((one) => command.test(one.command));
      expect(victims).not.toEqual([]);
      // Frozen first, so that none reacts to the death of another.
      for (const signal of ['SIGSTOP', 'SIGKILL']) for (const { pid } of victims) process.kill(pid, signal);
      if (name === 'server' || name === 'Postgres')
        expect(await launch.ended()).toEqual({ exit: 1, output: expect.stringContaining('unexpectedly') });

      launch = npmStart({ PORT: portOf(api) });
      await launch.ready();
      expect(await account.api.rows('checkins')).toHaveLength(2);
      await expectGone(processes);
    });
  }
});

test('keeps its database durable and private, and its secret too', async ({ npmStart, home, dataDir }) => {
  await checkIn(await npmStart().ready());
  const cluster = new Cluster(dataDir);
  const rows = await sqlOn(cluster.adminUrl)(`
    SELECT DISTINCT rolsuper, rolbypassrls, current_setting('fsync') AS fsync,
      current_setting('synchronous_commit') AS commits, current_setting('listen_addresses') AS tcp
    FROM pg_stat_activity JOIN pg_roles ON pg_roles.oid = usesysid
    WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()`);
  await cluster.close();

  expect(rows).toEqual([{ rolsuper: false, rolbypassrls: false, fsync: 'on', commits: 'on', tcp: '' }]);
  expect([home, dataDir, join(dataDir, 'postgres')].map(modeOf)).toEqual(['700', '700', '700']);
  expect(modeOf(join(dataDir, 'token-secret'))).toBe('600');
});

test('a second start on the same data points to the first and leaves it running', async ({ npmStart }) => {
  const api = await npmStart().ready();
  expect(await npmStart().ended()).toEqual({
    exit: 1,
    output: expect.stringContaining(`already running at ${api.url}`),
  });
  await checkIn(api);
});

test('explains a taken port, a bad port, a path in its address and a folder that it cannot make', async ({
  npmStart,
  home,
}) => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const { port } = other.address() as AddressInfo;
  writeFileSync(join(home, 'file'), '');
  for (const [env, message] of [
    [{ PORT: String(port) }, `Port ${port} is taken`],
    [{ BURNOUT_PUBLIC_URL: 'https://example.com/checkin/' }, 'needs an origin of its own'],
    [{ PORT: 'eighty' }, 'PORT must be a number'],
    [{ BURNOUT_DATA_DIR: join(home, 'file/data') }, 'BURNOUT_DATA_DIR'],
  ] as const) {
    const { exit, output } = await npmStart(env).ended();
    expect([exit, output]).toEqual([1, expect.stringContaining(message)]);
    expect(output).not.toMatch(/^\s+at /m);
  }
  other.close();
});

test('uses DATABASE_URL when it is set, but never for the demo', async ({
  npmStart,
  startStack,
  dataDir,
}) => {
  const stack = await startStack();
  const env = { DATABASE_URL: stack.postgres.url };
  const { email, signInSecret } = await (
    await npmStart(env).ready()
  ).registerWithoutPassword({ onboarded: true });
  const credentials = { email, password: signInSecret };
  expect((await stack.api.request('POST', '/auth/login', credentials)).status).toBe(200);
  expect(existsSync(join(dataDir, 'postgres'))).toBe(false);

  const demo = await npmStart(env, '--demo').ready();
  expect((await demo.request('POST', '/auth/login', credentials)).status).toBe(401);
});

test('prints a reset link whether or not the server is running', async ({ npmStart }) => {
  const launch = npmStart();
  const api = await launch.ready();
  const { email } = await api.registerWithoutPassword({ onboarded: true });
  const resetLink = async () => (await npmStart({ PORT: '8123' }, 'reset-link', email).ended()).output;

  expect(await resetLink()).toContain(`${api.url}/app/reset-password#token=`);
  launch.pressCtrlC();
  await launch.ended();
  expect(await resetLink()).toContain('http://127.0.0.1:8123/app/reset-password#token=');
});
