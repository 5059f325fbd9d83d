import { counted, entryCount } from '@burnout/core/journal';
import { countOf, exportFiles, exportNameAt, zipOf } from '@burnout/core/transfer';
import { randomUUID } from 'node:crypto';
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import * as v from 'valibot';
import { Problem } from '../system/problem';
import { asDevice, type SignInOptions } from './sign-in';

const ACCOUNT = v.object({
  userId: v.string(),
  email: v.string(),
  createdAt: v.nullish(v.string(), null),
  role: v.nullish(v.string(), null),
  org: v.nullish(v.object({ name: v.string() })),
});

/** Only its owner can read it, and an earlier export of that name is replaced only by a whole one. */
async function writePrivately(path: string, content: Uint8Array): Promise<void> {
  const earlier = await stat(path).catch(() => undefined);
  // A pipe or a device is written to directly, as it cannot be replaced.
  if (earlier && !earlier.isFile()) return writeFile(path, content);
  const partial = `${path}.${randomUUID().slice(0, 8)}.partial`;
  try {
    await writeFile(partial, content, { mode: 0o600, flag: 'wx' });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

export function exportJournal(options: SignInOptions & { out?: string }): Promise<void> {
  return asDevice(options, async (device, connection) => {
    const damaged = await device.read();
    const { org, ...account } = v.parse(ACCOUNT, await connection.send('GET', '/account'));
    const entries = await device.replica.rows();
    const now = new Date();
    const path = options.out ?? exportNameAt(now);
    const files = exportFiles(entries, { ...account, organisation: org?.name ?? null }, now.toISOString());
    await writePrivately(path, zipOf(files));
    console.error(`Saved ${entryCount(countOf(entries))} in ${path}.`);
    if (damaged > 0) {
      throw new Problem(
        `The export lacks ${counted(damaged, 'record')} that did not open. Export from a device that has the whole journal.`,
      );
    }
  });
}
