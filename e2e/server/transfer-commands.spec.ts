import { unzipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { PROJECT_ROOT } from '../../cli/src/project';
import { BEARABLE } from '../../core/src/transfer/testing/diaries';
import { expect, test, type Account } from '../support';

test.use({ withPassword: true });

function run({ api, email, password }: Account, ...args: string[]) {
  const env = { ...process.env, BURNOUT_PASSWORD: password };
  const all = ['start', '-s', '--', ...args, '--server', api.url, '--email', email];
  return new Promise((resolve) =>
    execFile('npm', all, { cwd: PROJECT_ROOT, env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test('a script imports a file, exports the journal privately, and restores it elsewhere', async ({
  api,
  account,
}, { outputDir }) => {
  test.slow();
  mkdirSync(outputDir, { recursive: true });
  const [csv, zip] = [`${outputDir}/diary.csv`, `${outputDir}/out.zip`];
  writeFileSync(csv, `${BEARABLE}"31st Feb 2026","","","Mood","5","",""\n`);

  expect(await run(account, 'import', csv, '--dry-run')).toMatchObject({
    stdout: expect.stringContaining('Would add 8'),
  });
  expect(await account.api.rows('checkins')).toEqual([]);
  expect(await run(account, 'import', csv)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('Added 8 entries'),
    stderr: expect.stringContaining('line 13, column 1 (date)'),
  });
  expect(await account.api.rows('imports')).toMatchObject([{ fileName: 'diary.csv', finished: true }]);

  writeFileSync(zip, 'an earlier export', { mode: 0o644 });
  expect(await run({ ...account, password: 'not the password' }, 'export', '--out', zip)).toMatchObject({
    status: 1,
  });
  expect(await run(account, 'export', '--out', zip)).toMatchObject({ status: 0 });
  expect(statSync(zip).mode & 0o777).toBe(0o600);
  expect(Buffer.from(unzipSync(readFileSync(zip))['profile.json']).toString()).toContain(account.email);

  const other = await api.register();
  expect(await run(other, 'import', zip)).toMatchObject({ status: 0 });
  const reflections = (await account.api.rows('reflections')).map(({ updatedAt, ...row }) => row);
  expect(await other.api.rows('reflections')).toMatchObject(reflections);
});

test('an export that lacks a damaged record says so', async ({ account }, { outputDir }) => {
  mkdirSync(outputDir, { recursive: true });
  const { journalId, seal } = account.api.newDevice().cipher;
  const records = [{ key: 'day/2026-03-02', base: null, sealed: seal('another/name', '{}') }];
  await account.api.post('/sync', { journal: journalId, cursor: null, records });
  expect(await run(account, 'export', '--out', `${outputDir}/out.zip`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('lacks 1 record'),
  });
});
