import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Cluster } from './cluster';

/** Runs `work` with a new, empty cluster and a folder, and removes both afterwards. */
export async function withScratchCluster<T>(
  work: (cluster: Cluster, folder: string) => Promise<T>,
): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  const cluster = new Cluster(folder);
  try {
    await cluster.start();
    return await work(cluster, folder);
  } finally {
    await cluster.close();
    rmSync(folder, { recursive: true, force: true });
  }
}
