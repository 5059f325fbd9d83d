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

/** Android 8 to 11 allow a statement 999 variables, and the library binds one for each key. */
function bind(keys) {
  if (keys.length > 999) throw new Error('too many SQL variables (code 1 SQLITE_ERROR)');
}

export const RNAsyncStorage = {
  async getValues(name, keys) {
    bind(keys);
    if (keys.includes(storage.unreadable)) throw new Error('disk I/O error');
    return keys.map((key) => ({ key, value: database(name).get(key) ?? null }));
  },
  async setValues(name, values) {
    bind(values);
    if (storage.full) throw new Error('database or disk is full');
    for (const { key, value } of values) database(name).set(key, value);
    return values;
  },
  async removeValues(name, keys) {
    bind(keys);
    for (const key of keys) database(name).delete(key);
  },
  getKeys: async (name) => [...database(name).keys()],
  clearStorage: async (name) => database(name).clear(),
};
