import type { Argon2id } from '@burnout/core/keys';

/** A worker for each use keeps the page responsive, and gives its 64 MiB back afterwards. */
export const argon2id: Argon2id = (input) => {
  const worker = new Worker(new URL('./worker.web.ts', import.meta.url), { type: 'module' });
  return new Promise<Uint8Array>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Uint8Array>) => resolve(data);
    worker.onerror = (event) => {
      event.preventDefault();
      // As `fetch` does, a failed download rejects with a TypeError.
      reject(event.message ? new Error(event.message) : new TypeError('The worker could not be fetched.'));
    };
    worker.postMessage(input);
  }).finally(() => worker.terminate());
};
