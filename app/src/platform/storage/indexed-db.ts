import type { KeyValueStore } from '@burnout/core/store';
import { openDB, unwrap, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { hasLostLocks } from '../cross-tab/frozen-page';

const STORE = 'entries';
type Schema = { [STORE]: { key: string; value: string } };
type Store<Mode extends IDBTransactionMode> = IDBPObjectStore<Schema, [typeof STORE], typeof STORE, Mode>;

const connections = new Map<string, Promise<IDBPDatabase<Schema>>>();

function connect(name: string) {
  const connection =
    connections.get(name) ??
    openDB<Schema>(name, 1, { upgrade: (database) => database.createObjectStore(STORE) });
  connections.set(name, connection);
  return connection;
}

/** More than this are nearly always a run of days, and two requests for their range cost far less than one each. */
const FEW_KEYS = 50;

async function readEach(store: Store<'readonly'>, keys: string[]) {
  const texts = await Promise.all(keys.map((key) => store.get(key)));
  return new Map(keys.map((key, index) => [key, texts[index]]));
}

async function readRange(store: Store<'readonly'>, keys: string[]) {
  const sorted = [...keys].sort();
  const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const [found, texts] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  return new Map<string, string | undefined>(found.map((key, index) => [key, texts[index]]));
}

/**
 * A database laid out as async-storage's own for the web. That one keeps its connection for good, and Safari cuts
 * the connections of a background tab, so here a failure gets one more try on a new connection.
 */
export function indexedDbStorage(name: string): KeyValueStore {
  async function transact<Mode extends IDBTransactionMode, T>(
    mode: Mode,
    /** Makes all its requests at once. */
    task: (store: Store<Mode>) => Promise<T> | T,
  ) {
    const attempt = async () => {
      const transaction = (await connect(name)).transaction(STORE, mode);
      const requests = task(transaction.store);
      // WebKit freezes a page that is left, and a transaction that still waited on it would block every later page.
      transaction.commit();
      const [result] = await Promise.all([requests, transaction.done]);
      return result;
    };
    return attempt().catch(() => {
      void connections.get(name)?.then(
        (database) => database.close(),
        () => undefined,
      );
      connections.delete(name);
      return attempt();
    });
  }
  /** The transaction fails if any request does, so they need no promise each. */
  const write = async (task: (store: IDBObjectStore) => void) => {
    if (hasLostLocks()) throw new Error('This page is about to reload.');
    await transact('readwrite', (store) => task(unwrap(store)));
  };
  return {
    getAllKeys: () => transact('readonly', (store) => store.getAllKeys()),
    async getMany(keys) {
      const read = keys.length > FEW_KEYS ? readRange : readEach;
      const texts = await transact('readonly', (store) => read(store, keys));
      return Object.fromEntries(keys.map((key) => [key, texts.get(key) ?? null]));
    },
    setMany: (entries) =>
      write((store) => Object.entries(entries).forEach(([key, text]) => store.put(text, key))),
    removeMany: (keys) => write((store) => keys.forEach((key) => store.delete(key))),
    clear: () => write((store) => store.clear()),
  };
}
