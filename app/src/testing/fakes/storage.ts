/** The native side of async-storage 3, with its named databases. */
export const storage = {
  databases: new Map<string, Map<string, string>>(),
  /** While true, every write fails. */
  full: false,
  /** A key that fails any read which asks for it. */
  unreadable: null as string | null,
  reset() {
    this.databases.clear();
    this.full = false;
    this.unreadable = null;
  },
};

function database(name) {
  if (!storage.databases.has(name)) storage.databases.set(name, new Map());
  return storage.databases.get(name);
}

export const RNAsyncStorage = {
  async getValues(name, keys) {
    if (keys.includes(storage.unreadable)) throw new Error('disk I/O error');
    return keys.map((key) => ({ key, value: database(name).get(key) ?? null }));
  },
  async setValues(name, values) {
    if (storage.full) throw new Error('database or disk is full');
    for (const { key, value } of values) database(name).set(key, value);
    return values;
  },
  removeValues: async (name, keys) => keys.forEach((key) => database(name).delete(key)),
  getKeys: async (name) => [...database(name).keys()],
  clearStorage: async (name) => database(name).clear(),
};
