import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { SERVER_SOURCES } from '../build/server';
import { buildIfStale } from '../build/staleness';
import { ensurePostgres } from '../postgres/programs';
import { withScratchCluster } from '../postgres/scratch';
import { inProject } from '../project';
import { Problem } from '../system/problem';
import { start, succeed } from '../system/process';
import { findCargo } from '../system/rust';

/** What Postgres says of each of the server's queries. The compiler checks them against this, with no database. */
export const SQL_DATA = inProject('server/.sqlx');

const filesIn = (folder: string) =>
  new Map(readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), 'utf8')]));

/** Compiles the server against a freshly migrated database, and returns the files that sqlx writes. */
export function describeQueries(): Promise<Map<string, string>> {
  return withScratchCluster(async ({ url }, folder) => {
    const migrations = [...filesIn(inProject('server/migrations')).keys()].sort();
    const psql = [
      '--no-psqlrc',
      '--quiet',
      '--set=ON_ERROR_STOP=1',
      ...migrations.map((name) => `--file=${name}`),
    ];
    await succeed(
      start(join(await ensurePostgres(), 'psql'), [...psql, url], { cwd: inProject('server/migrations') }),
      'A migration failed.',
    );
    const described = join(folder, 'sqlx');
    mkdirSync(described);
    const env = { ...process.env, DATABASE_URL: url, SQLX_OFFLINE_DIR: described };
    await succeed(
      start(findCargo(), ['check', '--release', '--lib', '--quiet', '--features=describe-queries'], {
        cwd: inProject('server'),
        env,
      }),
      'The server does not compile against its migrations.',
    );
    return filesIn(described);
  });
}

/** Skipped while the server is unchanged since the last check. */
export async function checkSqlData(): Promise<string> {
  const product = inProject('server/target/sql-data/checked');
  await buildIfStale({
    root: inProject('server'),
    sources: SERVER_SOURCES,
    product,
    async build() {
      if (!isDeepStrictEqual(await describeQueries(), filesIn(SQL_DATA)))
        throw new Problem('server/.sqlx is out of date. Run `npm run sql-data`, and commit what it writes.');
      mkdirSync(product, { recursive: true });
    },
  });
  return SQL_DATA;
}
