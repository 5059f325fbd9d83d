import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ensureServer } from '../../cli/src/build/server';
import { DOMAIN, PASSWORD as DEMO_PASSWORD } from '../../cli/src/demo/accounts';
import { PROJECT_ROOT, VERSION } from '../../cli/src/project';
import { start } from '../../cli/src/system/process';
import { expect } from '../support';
import { Launch, test } from '../support/launcher';

test('the packed tarball installs into an empty folder as a working command', async ({ home, dataDir }) => {
  const run = async (program: string, ...args: string[]) =>
    (await promisify(execFile)(program, args, { cwd: home })).stdout.trim();
  await promisify(execFile)('npm', ['pack', '--pack-destination', home], { cwd: PROJECT_ROOT });
  await run('npm', 'install', '--offline', '--prefix', home, `./burnout-tracker-${VERSION}.tgz`);
  const command = join(home, 'node_modules/.bin/burnout-tracker');

  expect(await run(command, '--version')).toBe(VERSION);
  expect(await run(command, '--help')).toMatch(/serve[^]*analyse/);
  await expect(run(command, 'anlyse')).rejects.toThrow('Did you mean analyse?');
  writeFileSync(join(home, 'days.csv'), 'date,energy,day\n2026-03-02,1,1\n2026-03-03,1,1\n');
  expect(JSON.parse(await run(command, 'analyse', '--json', 'days.csv')).scores).toMatchObject([
    { localDate: '2026-03-03', value: 100 },
  ]);

  // A reader that leaves early breaks the pipe, which is no fault to report.
  expect(await run('sh', '-c', '{ "$0" analyse days.csv days.csv days.csv | true; } 2>&1', command)).toBe('');

  // Compiling the packed source again would take minutes, so it is compared with the checkout's instead.
  for (const folder of ['server/src', 'server/migrations']) {
    const filesOf = (root: string) => readdirSync(join(root, folder), { recursive: true }).sort();
    expect(filesOf(join(home, 'node_modules/burnout-tracker'))).toEqual(filesOf(PROJECT_ROOT));
  }
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    BURNOUT_DATA_DIR: dataDir,
    BURNOUT_POSTGRES_BIN: process.env.BURNOUT_POSTGRES_BIN,
    BURNOUT_SERVER_BIN: await ensureServer(),
  };
  const launch = new Launch(start(command, ['--demo'], { cwd: home, env }));
  try {
    const api = await launch.ready();
    expect(await api.get('/app/today')).toContain('<script type="module"');
    await api.signIn({ email: `person@${DOMAIN}`, password: DEMO_PASSWORD });
  } finally {
    await launch.running.stop();
  }
});
