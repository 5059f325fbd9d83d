import { ensureServer } from '../build/server';
import { Cluster } from '../postgres/cluster';
import { ensurePostgres } from '../postgres/programs';
import { Problem } from '../system/problem';
import { start } from '../system/process';
import { urlForOthers, wantedAddress } from './address';
import type { Store } from './data-folder';
import { lockFolder } from './lock';
import { serverEnvironment } from './server';

export interface OpenDatabase {
  url: string;
  /** The folder with pg_dump and its like. */
  programs(): Promise<string>;
  /** Runs one of the server's own commands, whose exit code becomes ours. */
  command(args: string[]): Promise<void>;
}

/**
 * Runs `work` on the database that `serve` uses, whether or not the server is running. To `replace` it, the server
 * must be stopped, and the database need not exist yet.
 */
export async function withDatabase(
  { dataDir, databaseUrl }: Store,
  purpose: 'use' | 'replace',
  work: (database: OpenDatabase) => Promise<void>,
): Promise<void> {
  const cluster = new Cluster(dataDir);
  // These commands end soon, so whoever comes next waits for them.
  const lock = await lockFolder(dataDir, () => ({ stopping: true }));
  try {
    if (purpose === 'replace' && 'holder' in lock)
      throw new Problem(
        `The data in ${dataDir} is in use (process ${lock.holder.pid}). Stop the server first.`,
      );
    if (purpose === 'use' && !databaseUrl && !cluster.exists)
      throw new Problem(
        `There is no data in ${dataDir}. Give the BURNOUT_DATA_DIR or DATABASE_URL that the server runs with.`,
      );
    if (!databaseUrl && 'release' in lock) await cluster.start();
    const url = databaseUrl ?? cluster.url;
    await work({
      url,
      programs: () => (databaseUrl ? ensurePostgres() : cluster.programs()),
      async command(args) {
        const env = {
          BURNOUT_PUBLIC_URL: ('holder' in lock && lock.holder.publicUrl) || urlForOthers(wantedAddress()),
          ...process.env,
          ...serverEnvironment(dataDir, url),
        };
        const running = start(await ensureServer(), args, { env, stdio: ['ignore', 'inherit', 'inherit'] });
        const outcome = await running.exited;
        process.exitCode = typeof outcome === 'number' ? outcome : 1;
      },
    });
  } finally {
    await cluster.close();
    if ('release' in lock) lock.release();
  }
}

export const operate = (args: string[], store: Store) =>
  withDatabase(store, 'use', ({ command }) => command(args));
