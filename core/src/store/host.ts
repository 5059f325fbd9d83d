/** Text under keys. One `setMany` is written whole or not at all. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** Android 8 to 11 allow a statement 999 variables, and async-storage takes one for each key. */
export const MOST_KEYS_AT_ONCE = 500;

/** Runs tasks one at a time, in order, across everything that shares the storage. */
export type Lock = <T>(task: () => Promise<T>) => Promise<T>;

export interface ReplicaHost {
  storage: KeyValueStore;
  lock: Lock;
  /** The device's clock in milliseconds, however wrong. */
  now(): number;
  newId(): string;
  /** Tells other tabs to call `refresh`. Nothing is lost if they miss it. */
  announce(): void;
}

/** A lock within one JavaScript runtime. */
export function createLock(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
