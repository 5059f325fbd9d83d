import { markSealed } from '@burnout/core/sync';
import { randomBytes } from '../../platform/random';
import type { UserData } from '../user-data';

const RETRY_MS = 5000;

/** The journal opens and saves without the cipher, so its code is not in the first download. Returns what stops sync. */
export function startSync(
  { loop, replica }: UserData,
  journalKey: Uint8Array,
  registered: boolean,
): () => void {
  let stopped = false;
  const start = () =>
    Promise.all([import('@burnout/core/keys'), registered && replica.transact(markSealed)]).then(
      ([{ recordCipher }]) => stopped || loop.start(recordCipher(journalKey, randomBytes)),
      () => stopped || setTimeout(start, RETRY_MS),
    );
  void start();
  return () => {
    stopped = true;
    loop.stop();
  };
}
