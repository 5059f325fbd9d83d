import { pageOpener } from '../../platform/page-opener';
import { randomBytes } from '../../platform/random';
import type { UserData } from '../user-data';

const RETRY_MS = 5000;

/** The journal opens and saves without the cipher, so its code is not in the first download. Returns what stops sync. */
export function startSync(
  { loop }: UserData,
  journalKey: Uint8Array,
  rowsMac: string | undefined,
): () => void {
  let stopped = false;
  const { openPage, close } = pageOpener(journalKey);
  const start = () =>
    import('@burnout/core/keys').then(
      ({ recordCipher, rowsCheck }) =>
        stopped ||
        loop.start({ ...recordCipher(journalKey, randomBytes), openPage }, rowsCheck(journalKey, rowsMac)),
      () => stopped || setTimeout(start, RETRY_MS),
    );
  void start();
  return () => {
    stopped = true;
    loop.stop();
    close();
  };
}
