import type { PageOpener } from './types';

/** The worker starts with the first page that it is given, and answers in order. */
export const pageOpener: PageOpener = (journalKey) => {
  let worker: Worker | undefined;
  const waiting: { resolve(texts: (string | null)[]): void; reject(error: Error): void }[] = [];

  function close() {
    worker?.terminate();
    worker = undefined;
    for (const { reject } of waiting.splice(0)) reject(new Error('The worker has stopped.'));
  }

  return {
    close,
    openPage: (records) =>
      new Promise((resolve, reject) => {
        worker ??= new Worker(new URL('./worker.web.ts', import.meta.url), { type: 'module' });
        worker.onmessage = ({ data }: MessageEvent<(string | null)[]>) => waiting.shift()?.resolve(data);
        worker.onerror = close;
        worker.postMessage({ journalKey, records });
        waiting.push({ resolve, reject });
      }),
  };
};
