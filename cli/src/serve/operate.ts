import { ensureServer } from '../build/server';
import { Cluster } from '../postgres/cluster';
import { Problem } from '../system/problem';
import { start } from '../system/process';
import { wantedAddress, urlOf } from './address';
import type { Store } from './data-folder';
import { lockFolder } from './lock';
import { serverEnvironment } from './server';

/** Runs one of the server's own commands on the store that `serve` uses, whether or not that is running. */
export async function operate(args: string[], { dataDir, databaseUrl }: Store): Promise<void> {
  const cluster = new Cluster(dataDir);
  // These commands end in a moment, so whoever comes next waits for them.
  const lock = await lockFolder(dataDir, () => ({ stopping: true }));
  try {
    if (!databaseUrl && !cluster.exists)
      throw new Problem(
        `There is no data in ${dataDir}. Give the BURNOUT_DATA_DIR or DATABASE_URL that the server runs with.`,
      );
    const program = await ensureServer();
    if (!databaseUrl && 'release' in lock) await cluster.start();
    const address = ('holder' in lock && lock.holder.address) || urlOf(wantedAddress());
    const env = {
      BURNOUT_PUBLIC_URL: address,
      ...process.env,
      ...serverEnvironment(dataDir, databaseUrl ?? cluster.url),
    };
    const outcome = await start(program, args, { env, stdio: ['ignore', 'inherit', 'inherit'] }).exited;
    process.exitCode = typeof outcome === 'number' ? outcome : 1;
  } finally {
    await cluster.close();
    if ('release' in lock) lock.release();
  }
}
