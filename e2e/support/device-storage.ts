import type { Page } from '@playwright/test';

/** Reads a person's IndexedDB database, after writing `entries` into it as a fault on the device would. */
export function storedValues(page: Page, userId: string, entries: Record<string, string> = {}) {
  return page.evaluate(
    async ([name, entries]) => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise((resolve, reject) =>
          Object.assign(request, { onsuccess: resolve, onerror: reject }),
        ).then(() => request.result);
      const database = await result(indexedDB.open(name));
      const transaction = database.transaction('entries', 'readwrite');
      const committed = new Promise((resolve) => (transaction.oncomplete = resolve));
      const store = transaction.objectStore('entries');
      for (const [key, text] of Object.entries(entries)) store.put(text, key);
      const [keys, texts] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
      await committed;
      database.close();
      return Object.fromEntries(keys.map((key, at) => [key, texts[at]])) as Record<string, string>;
    },
    [`burnout-${userId}`, entries] as const,
  );
}

/** Makes IndexedDB databases, given by name, in the page's origin. It must not have them yet. */
export function giveStorage(page: Page, databases: Record<string, Record<string, string>>) {
  return page.evaluate(async (databases) => {
    for (const [name, entries] of Object.entries(databases)) {
      const opening = indexedDB.open(name, 1);
      opening.onupgradeneeded = () => {
        const store = opening.result.createObjectStore('entries');
        for (const [key, text] of Object.entries(entries)) store.put(text, key);
      };
      await new Promise((onsuccess, onerror) => Object.assign(opening, { onsuccess, onerror }));
      opening.result.close();
    }
  }, databases);
}
