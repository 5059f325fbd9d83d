import { all, entriesFrom, expect, run, test } from '../support';
import { startPgBouncer } from '../support/pgbouncer';

/** Notes how the server's connection is set up at the moment that it writes. */
const WATCH = `
  CREATE TABLE seen (guarded boolean, time_limit text);
  GRANT INSERT ON seen TO PUBLIC;
  CREATE FUNCTION watch() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO seen VALUES (row_security_active('records'), current_setting('statement_timeout'));
    RETURN NULL;
  END $$;
  CREATE TRIGGER watch AFTER INSERT ON records EXECUTE FUNCTION watch()`;

test('through PgBouncer, row security and the time limit hold, or the server does not start', async ({
  startStack,
}) => {
  const stack = await startStack();
  await stack.server.stop();
  const bySession = await startPgBouncer(stack.postgres.url, 'session');
  const byTransaction = await startPgBouncer(stack.postgres.url, 'transaction');
  try {
    await stack.server.start({ DATABASE_URL: bySession.url });
    await stack.sql(WATCH);
    const accounts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => stack.api.registerWithoutPassword()));
    await Promise.all(accounts.map(({ api }) => api.push(entriesFrom(run('2026-03-02', [all(4)])))));
    expect(await stack.sql('SELECT DISTINCT * FROM seen')).toEqual([{ guarded: true, time_limit: '8s' }]);

    await expect(stack.addServer({ DATABASE_URL: byTransaction.url })).rejects.toThrow(
      'set its pool mode to session',
    );
  } finally {
    await Promise.all([bySession.stop(), byTransaction.stop()]);
  }
});
