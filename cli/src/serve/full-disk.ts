import { statfsSync } from 'node:fs';
import { Problem } from '../system/problem';

/** Postgres cannot go on without room for another 16 MB file of its log. */
const NEEDED_BYTES = 32e6;

/** Adds what to do if the disk is full, since that fails in many ways and a restart mends none of them. */
export function blameFullDisk(error: unknown, dataDir: string): unknown {
  const said = error instanceof Error ? error.message : '';
  const { bavail, bsize } = statfsSync(dataDir);
  // A folder inside the data folder may be on another disk, and a quota does not show as a full one.
  if (bavail * bsize >= NEEDED_BYTES && !/no space left on device|disk quota exceeded/i.test(said))
    return error;
  return new Problem(
    `${said.replace(' Start again to carry on.', '')}\n\n` +
      `The disk is full. Free at least 100 MB for ${dataDir}, then start again. ` +
      'Delete nothing inside that folder: every saved entry is still there.',
  );
}
