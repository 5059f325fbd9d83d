import type { Lock } from '@burnout/core/store';

const STORE = 'lock';

function open(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(`${name}/lock`);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/**
 * A lock across tabs for a server reached over plain HTTP on a local network, where two tabs could
 * otherwise save over each other. IndexedDB runs the write transactions of a store one at a time, keeps
 * one open while it has a request pending, and ends it if its tab dies.
 */
export function databaseLock(name: string): Lock {
  return async <T>(task: () => Promise<T>) => {
    const database = await open(name);
    const transaction = database.transaction(STORE, 'readwrite');
    // WebKit freezes a page that is left, which would hold the lock against every later page.
    const abort = () => transaction.abort();
    addEventListener('pagehide', abort, { once: true });
    let held = true;
    try {
      await new Promise((granted, reject) => {
        transaction.onabort = () => reject(transaction.error);
        const hold = () => {
          transaction.objectStore(STORE).count().onsuccess = () => {
            granted(undefined);
            if (held) hold();
          };
        };
        hold();
      });
      return await task();
    } finally {
      held = false;
      removeEventListener('pagehide', abort);
      database.close();
    }
  };
}
