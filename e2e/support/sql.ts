import pg from 'pg';

export type Sql = (text: string, values?: unknown[]) => Promise<pg.QueryResultRow[]>;

/** Each call has a connection of its own, so it works across restarts of Postgres. Dates come back as text. */
export function sqlOn(connectionString: string): Sql {
  return async (text, values) => {
    const client = new pg.Client({ connectionString });
    client.setTypeParser(pg.types.builtins.DATE, String);
    await client.connect();
    try {
      return (await client.query(text, values)).rows;
    } finally {
      await client.end();
    }
  };
}
