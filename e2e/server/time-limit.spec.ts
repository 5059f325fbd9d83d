import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { all, entriesFrom, expect, run, test, type Account } from '../support';

const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };
const WAITING = 'SELECT pid FROM pg_stat_activity WHERE cardinality(pg_blocking_pids(pid)) > 0';

/** A sync whose body stops half-way until `resume` settles. Resolves with its status. */
function slowSync(url: string, token: string, resume: Promise<unknown>) {
  return new Promise((resolve, reject) => {
    const headers = { authorization: `Bearer ${token}` };
    const sending = request(`${url}/sync`, { method: 'POST', headers }, (answer) =>
      resolve(answer.resume().statusCode),
    );
    sending.on('error', reject).write('{"cursor":');
    resume.then(() => sending.end('null}'), reject);
  });
}

test('a request that Postgres leaves waiting gets 503, and a slow upload does not', async ({
  startStack,
}) => {
  const stack = await startStack();
  const [frozen, locked, slow] = await Promise.all(
    [1, 2, 3].map(() => stack.api.registerWithoutPassword({ onboarded: true })),
  );
  const blocker = new pg.Client(stack.postgres.adminUrl);
  await blocker.connect();
  await blocker.query('BEGIN; SELECT FROM journals FOR UPDATE');
  const save = ({ api }: Account) =>
    api.request('POST', '/sync', {
      journal: api.newDevice().cipher.journalId,
      // Its base is wrong, so it waits for the lock and then stores nothing.
      records: [{ key: 'day/2026-03-02', base: 99, sealed: btoa('Rest') }],
    });

  const unanswered = save(frozen);
  await expect.poll(() => stack.sql(WAITING)).toHaveLength(1);
  // A stopped process cannot time itself out, so only the server's own limit can end this one.
  const [{ pid }] = await stack.sql(WAITING);
  process.kill(pid, 'SIGSTOP');
  try {
    const blocked = save(locked);
    const upload = slowSync(
      stack.url,
      slow.accessToken,
      blocked.then(() => sleep(1000)),
    );
    expect(await unanswered).toMatchObject(UNAVAILABLE);
    expect(await blocked).toMatchObject(UNAVAILABLE);
    expect(await upload).toBe(200);
    // Postgres has given up on the blocked statement too, so retries cannot use up the connections.
    await expect.poll(() => stack.sql(WAITING)).toEqual([{ pid }]);
  } finally {
    process.kill(pid, 'SIGCONT');
    await blocker.end();
  }

  for (const { api } of [frozen, locked]) {
    await api.push(entriesFrom(run('2026-03-02', [all(4)])));
    expect(await api.rows('checkins')).toHaveLength(2);
  }
});
