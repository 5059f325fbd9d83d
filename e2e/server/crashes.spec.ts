import { addDays } from '@burnout/core/calendar';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { all, entriesFrom, expect, run, test, type Api, type Stack } from '../support';

test.use({ ownPostgres: true });

/** A device that saves one new record after another, and never sends one twice. */
class Writer {
  readonly acknowledged: string[] = [];
  readonly surprises: unknown[] = [];
  private running = true;
  private readonly finished: Promise<void>;

  constructor(readonly api: Api) {
    this.finished = this.write();
  }

  private async write() {
    let cursor = null;
    for (let day = 0; this.running; day++) {
      const key = `day/${addDays('1900-01-01', day)}`;
      const records = [{ key, base: null, sealed: btoa('Saved.') }];
      const answer = await this.api.request('POST', '/sync', { cursor, records }).catch(() => null);
      if (answer?.status === 200 && !answer.body.reset) {
        this.acknowledged.push(key);
        cursor = answer.body.cursor;
        continue;
      }
      if (answer && answer.status !== 503) this.surprises.push(answer.body);
      await sleep(20);
    }
  }

  stop() {
    this.running = false;
    return this.finished;
  }
}

/** Killing only the postmaster would let its children finish their work. */
async function killPostgres(stack: Stack) {
  const children = await stack.sql('SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()');
  for (const { pid } of children) {
    try {
      process.kill(pid, 'SIGKILL');
    } catch (error) {
      // Postgres ends the rest itself once it sees one die.
      if (error.code !== 'ESRCH') throw error;
    }
  }
  await stack.postgres.stop('SIGKILL');
}

test('kill -9 of the server and of Postgres under load loses no acknowledged record', async ({
  startStack,
}) => {
  const stack = await startStack();
  const accounts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => stack.api.registerWithoutPassword()));
  const writers = accounts.map(({ api }) => new Writer(api));
  const everyoneSavesMore = async () => {
    const before = writers.map((writer) => writer.acknowledged.length);
    await expect
      .poll(() => writers.every((writer, n) => writer.acknowledged.length > before[n] + 15), {
        timeout: 60_000,
      })
      .toBe(true);
  };

  try {
    await everyoneSavesMore();
    await stack.server.kill();
    await stack.server.start();

    await everyoneSavesMore();
    await killPostgres(stack);
    await stack.postgres.start();

    await everyoneSavesMore();
    await killPostgres(stack);
    await stack.server.kill();
    await stack.postgres.start();
    await stack.server.start();
    await everyoneSavesMore();
  } finally {
    await Promise.all(writers.map((writer) => writer.stop()));
  }

  for (const { api, acknowledged, surprises } of writers) {
    const stored = new Set<string>();
    for (let page = { cursor: null, more: true, records: [] }; page.more;) {
      page = await api.post('/sync', { cursor: page.cursor });
      for (const { key } of page.records) stored.add(key);
    }
    expect(acknowledged.filter((key) => !stored.has(key))).toEqual([]);
    expect(surprises).toEqual([]);
  }
});

test('the server answers 503 while Postgres is away, then carries on as before', async ({ startStack }) => {
  const stack = await startStack();
  const {
    api,
    email,
    signInSecret: password,
    refreshToken,
  } = await stack.api.registerWithoutPassword({ onboarded: true });
  const journal = api.newDevice().cipher.journalId;
  const { cursor } = await api.post('/sync', { journal });

  await stack.postgres.stop();
  const answers = await Promise.all([
    api.request('GET', '/healthz'),
    api.request('POST', '/sync', { cursor }),
    api.request('POST', '/auth/login', { email, password }),
    api.request('POST', '/auth/refresh', { refreshToken }),
    api.request('DELETE', '/account'),
  ]);
  for (const answer of answers)
    expect(answer).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });

  await stack.postgres.start();
  await api.push(entriesFrom(run('2026-03-02', [all(4)])));
  expect(await api.post('/sync', { journal, cursor })).toMatchObject({
    reset: false,
    records: [{ key: 'day/2026-03-02' }],
  });
  await api.post('/auth/refresh', { refreshToken });
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} lets a request in progress finish`, async ({ startStack }) => {
    const stack = await startStack();
    const { api } = await stack.api.registerWithoutPassword({ onboarded: true });
    const blocker = new pg.Client(stack.postgres.adminUrl);
    await blocker.connect();
    await blocker.query('BEGIN; SELECT FROM journals FOR UPDATE');
    const saving = api.push(entriesFrom(run('2026-03-02', [all(4)])));
    await expect.poll(() => stack.sql('SELECT FROM pg_locks WHERE NOT granted')).toHaveLength(1);

    process.kill(stack.server.pid, signal);
    await expect.poll(() => stack.server.log.join()).toContain('"stopping"');
    await blocker.end();
    await saving;
    await expect.poll(() => stack.server.log.join()).toContain('"stopped"');
  });
}
