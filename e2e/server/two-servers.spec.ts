import { join } from 'node:path';
import { all, entriesFrom, expect, run, test } from '../support';

test('two servers share entries, sessions, limits and deletions', async ({ startStack }) => {
  const stack = await startStack();
  // With a data folder of its own, so that only the database connects the two.
  const second = await stack.addServer({ BURNOUT_DATA_DIR: join(stack.dataDir, 'second') });
  const servers = [stack.api, second.api];
  const { api: here, email, refreshToken } = await stack.api.registerWithoutPassword({ onboarded: true });
  const there = here.at(second.url);

  await test.step('a cursor from one works on the other', async () => {
    const journal = here.newDevice().cipher.journalId;
    const { cursor } = await here.post('/sync', { journal });
    await Promise.all([
      here.push(entriesFrom(run('2026-03-02', [all(4)]))),
      there.push(entriesFrom(run('2026-03-03', [all(2)]))),
    ]);
    const answer = await there.post('/sync', { journal, cursor });
    expect(answer.reset).toBe(false);
    expect(answer.records.map(({ key }) => key).sort()).toEqual(['day/2026-03-02', 'day/2026-03-03']);
  });

  await test.step('a refresh sent to both gives one token', async () => {
    const [one, other] = await Promise.all(servers.map((api) => api.post('/auth/refresh', { refreshToken })));
    expect(one.refreshToken).toBe(other.refreshToken);
  });

  await test.step('guesses add up', async () => {
    const statuses = [];
    for (let n = 0; n < 12; n++)
      statuses.push(
        (await servers[n % 2].request('POST', '/auth/login', { email, password: 'wrong' })).status,
      );
    expect(statuses.slice(9)).toEqual([401, 429, 429]);
  });

  await test.step('a deletion stops tokens on both', async () => {
    await here.delete('/account');
    expect((await there.request('POST', '/sync', {})).body.error.code).toBe('account_deleted');
  });
});

test('servers that start together on an empty database all come up', async ({ startStack }) => {
  const stack = await startStack();
  await stack.server.stop();
  await stack.sql('DROP SCHEMA public CASCADE; CREATE SCHEMA public AUTHORIZATION pg_database_owner');

  const [first, ...others] = await Promise.all([1, 2, 3].map(() => stack.addServer()));
  const { api } = await first.api.registerWithoutPassword({ onboarded: true });
  for (const server of others) expect(await api.at(server.url).rows('settings')).toHaveLength(1);
});
