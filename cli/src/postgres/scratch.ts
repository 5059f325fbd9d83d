import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Cluster } from './cluster';

/** Runs `work` with a new, empty cluster and a folder, and removes both afterwards. */
export async function withScratchCluster<T>(
  work: (cluster: Cluster, folder: string) => Promise<T>,
): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  // Nothing here has to outlast a power cut, and dropping a database would otherwise wait a second for the disk.
  const cluster = new Cluster(folder, { fsync: 'off' });
  try {
    await cluster.start();
    return await work(cluster, folder);
  } finally {
    await cluster.close();
    rmSync(folder, { recursive: true, force: true });
  }
}
