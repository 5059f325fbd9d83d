import { execFileSync } from 'node:child_process';
import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { all, entriesFrom, expect, run, test, type Api, type Stack } from '../support';

test.use({ ownPostgres: true });

const days = (from: string, count: number) => entriesFrom(run(from, Array(count).fill(all(4))));
const pull = (api: Api, cursor: string | null) =>
  api.post('/sync', { journal: api.newDevice().cipher.journalId, cursor });
const cursorOf = async (api: Api) => (await pull(api, null)).cursor;
const refusalOf = async (api: Api) => (await api.request('POST', '/sync', {})).body.error.code;

test('after a restore, devices are told what to do and deleted accounts go again', async ({ startStack }) => {
  const stack = await startStack();
  const [person, leaver] = [
    await stack.api.registerWithoutPassword({ onboarded: true }),
    await stack.api.registerWithoutPassword({ onboarded: true }),
  ];
  const refresh = async (refreshToken: string) =>
    (await stack.api.post('/auth/refresh', { refreshToken })).refreshToken;
  await person.api.push(days('2026-03-02', 1));
  await leaver.api.push(days('2026-03-02', 1));
  const beforeBackup = await cursorOf(person.api);

  const backup = await stack.dump();
  await person.api.push(days('2026-03-03', 1));
  const afterBackup = await cursorOf(person.api);
  const rotated = await refresh(await refresh(await refresh(person.refreshToken)));
  await leaver.api.delete('/account');
  const newcomer = await stack.api.registerWithoutPassword({ onboarded: true });
  await stack.restore(backup);

  await test.step('the deleted account is gone before any request', async () => {
    expect(await stack.sql('SELECT id FROM users')).toEqual([{ id: person.userId }]);
    expect(await stack.sql('SELECT DISTINCT user_id FROM records')).toEqual([{ user_id: person.userId }]);
    expect(await refusalOf(leaver.api)).toBe('account_deleted');
  });

  await test.step('an account made since is missing, not deleted', async () => {
    expect(await refusalOf(newcomer.api)).toBe('session_ended');
  });

  await test.step('a session that has rotated since stays signed in', () => refresh(rotated));

  await test.step('a cursor from after the backup is reset, even once the counter has passed it', async () => {
    await person.api.push(days('2026-03-10', 5));
    expect(await pull(person.api, beforeBackup)).toMatchObject({ reset: false });
    const answer = await pull(person.api, afterBackup);
    expect(answer.reset).toBe(true);
    expect(answer.records).toHaveLength(7);
    expect(await pull(person.api, answer.cursor)).toMatchObject({ reset: false });
  });
});

/** Postgres's own tools, run as the database's plain owner. */
async function ownersBackup(stack: Stack) {
  const file = join(stack.dataDir, 'backup.dump');
  await stack.postgresTool('pg_dump', '--format=custom', `--file=${file}`, stack.postgres.url);
  const options = ['--clean', '--if-exists', '--single-transaction', '--no-owner', '--no-acl'];
  return () => stack.postgresTool('pg_restore', ...options, `--dbname=${stack.postgres.url}`, file);
}

test('the owner can restore in place, and the same backup twice is noticed twice', async ({ startStack }) => {
  const stack = await startStack();
  const { api } = await stack.api.registerWithoutPassword({ onboarded: true });
  const restore = await ownersBackup(stack);

  for (let round = 0; round < 2; round++) {
    await api.push(days('2026-03-02', 1));
    const cursor = await cursorOf(api);
    await stack.server.stop();
    await restore();
    await stack.server.start();
    await api.push(days('2026-03-10', 2));
    expect(await pull(api, cursor)).toMatchObject({ reset: true });
    expect(await api.rows('checkins')).toHaveLength(4);
  }
});

test('putting back a copy of the files of Postgres is noticed too', async ({ startStack }) => {
  const stack = await startStack();
  const { api } = await stack.api.registerWithoutPassword({ onboarded: true });
  const [files, copy] = ['postgres', 'copy'].map((name) => join(stack.dataDir, name));
  async function whileStopped(work: () => unknown) {
    await stack.server.stop();
    await stack.postgres.stop();
    work();
    await stack.postgres.start();
    await stack.server.start();
  }

  const beforeBackup = await cursorOf(api);
  await whileStopped(() => execFileSync('cp', ['-a', files, copy]));
  await api.push(days('2026-03-02', 1));
  const afterBackup = await cursorOf(api);
  await whileStopped(() => {
    rmSync(files, { recursive: true });
    renameSync(copy, files);
  });

  await api.push(days('2026-03-10', 2));
  expect(await pull(api, beforeBackup)).toMatchObject({ reset: false });
  expect(await pull(api, afterBackup)).toMatchObject({ reset: true });
});
