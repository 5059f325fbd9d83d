import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { all, entriesFrom, expect, run, type Api } from '../support';
import { test } from '../support/launcher';
import { loadDump, RELEASED } from '../support/released';
import { Stack } from '../support/stack';

const day = (date: string) => entriesFrom(run(date, [all(4)]));
const codeOf = async (answer: ReturnType<Api['request']>) => (await answer).body.error?.code;

for (const database of ['the private Postgres', 'DATABASE_URL']) {
  test(`backup and restore with ${database} bring back entries, and no session, code or leaver`, async ({
    npmStart,
    startStack,
    home,
  }) => {
    const env: Record<string, string> = {};
    if (database === 'DATABASE_URL') {
      const stack = await startStack();
      await stack.server.stop();
      env.DATABASE_URL = stack.postgres.url;
    }
    const command = (...args: string[]) => npmStart(env, ...args).ended();
    const launch = npmStart(env);
    const api = await launch.ready();
    const [admin, leaver] = [await api.register(), await api.register()];
    const { inviteCode } = await admin.api.post('/org', { name: 'Ward 7' });
    await leaver.api.post('/org/join', { inviteCode });
    await admin.api.push(day('2026-03-02'));

    const file = join(home, 'a backup.dump');
    expect(await command('backup', file)).toMatchObject({ exit: 0 });
    expect(statSync(file).mode & 0o777).toBe(0o600);
    await admin.api.push(day('2026-03-03'));
    await leaver.api.post('/org/leave', {});
    expect(await command('restore', file)).toEqual({
      exit: 1,
      output: expect.stringContaining('Stop the server'),
    });
    launch.pressCtrlC();
    await launch.ended();

    expect(await command('restore', file)).toEqual({ exit: 0, output: expect.stringContaining('Restored') });
    const whole = readFileSync(file);
    for (const spoiled of ['a shopping list', whole.subarray(0, whole.length - 200)]) {
      writeFileSync(file, spoiled);
      expect(await command('restore', file)).toEqual({
        exit: 1,
        output: expect.stringMatching(/nothing has changed/i),
      });
    }

    await npmStart({ ...env, PORT: new URL(api.url).port }).ready();
    expect(await codeOf(admin.api.request('GET', '/account'))).toBe('session_ended');
    expect(await (await api.signIn(admin)).api.rows('checkins')).toHaveLength(2);
    const { api: again } = await api.signIn(leaver);
    expect(await again.get('/account')).toMatchObject({ org: null });
    expect(await codeOf(again.request('POST', '/org/join', { inviteCode }))).toBe('not_found');
  });
}

test('a backup made with 0.1.0 restores into a new data folder, and again over the present release', async ({
  npmStart,
  home,
}) => {
  const file = join(home, 'released.dump');
  const source = await Stack.start({}, async (stack) => {
    await loadDump(stack);
    copyFileSync(await stack.dump(), file);
  });
  await source.close();
  for (let round = 0; round < 2; round++)
    expect(await npmStart({}, 'restore', file).ended()).toMatchObject({ exit: 0 });

  const api = await npmStart().ready();
  const person = api.withToken((await api.post('/auth/login', RELEASED.person)).accessToken);
  expect(await person.get('/account/keys')).toMatchObject({ readableRows: true });
  expect(await codeOf(person.request('POST', '/org/lookup', { inviteCode: RELEASED.inviteCode }))).toBe(
    'not_found',
  );
});
