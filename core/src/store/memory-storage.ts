import type { KeyValueStore } from './host';

/** Storage for a device that keeps nothing, such as the command line. */
export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    for (const [key, text] of Object.entries(entries)) this.values.set(key, text);
  }

  async removeMany(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }

  async clear() {
    this.values.clear();
  }
}
