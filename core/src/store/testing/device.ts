import { randomUUID } from 'node:crypto';
import { createLock, Replica, Synchroniser } from '..';
import { NO_RATINGS } from '../../journal';

export class MemoryStorage {
  values = new Map();
  reads = [];
  writes = [];
  /** Called with `before` and `after` around each write. Throwing is a failed write, or a crash. */
  onWrite = (_moment) => undefined;

  getAllKeys = async () => [...this.values.keys()];
  getMany = async (keys) => {
    this.reads.push(...keys);
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  };
  setMany = async (entries) => {
    this.onWrite('before');
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
    this.writes.push(Object.keys(entries));
    this.onWrite('after');
  };
  removeMany = async (keys) => keys.forEach((key) => this.values.delete(key));
  clear = async () => this.values.clear();
}

/** A storage, a clock and a line to the server, on which the app can be opened any number of times. */
export class Device {
  storage = new MemoryStorage();
  lock = createLock();
  /** How far its clock is ahead of the server's. */
  skew = 0;
  /** Replace it to lose, repeat or hold up requests. */
  line = (request) => this.server.transport(request);

  constructor(
    public server,
    private newId = randomUUID,
  ) {}

  /** A launch or another tab, not yet loaded. It hears nothing from the others. */
  newReplica(overrides = {}) {
    return new Replica({
      storage: this.storage,
      lock: this.lock,
      pause: async () => undefined,
      settle: async () => undefined,
      now: () => this.server.now() + this.skew,
      newId: this.newId,
      announce: () => undefined,
      ...overrides,
    });
  }

  async launch() {
    const replica = this.newReplica();
    const synchroniser = new Synchroniser(replica, (request) => this.line(request));
    await replica.open();
    return Object.assign(replica, {
      device: this,
      sync: () => synchroniser.run(),
      /** Undoes a weak save, given its changes or their removals. */
      removeWeak: (changes) =>
        replica.save(
          changes.map(({ table, put, remove = put }) => ({ table, remove })),
          { weak: true },
        ),
      unsent: () => replica.store.unsentCount(),
      day: (date) => replica.journal.get().days.find((day) => day.localDate === date),
    });
  }
}

/** The app on a new device, after its first sync. */
export async function signedIn(server) {
  const app = await new Device(server).launch();
  await app.sync();
  return app;
}

/** Syncs each in turn, twice, so that all hear of all. */
export async function syncAll(...apps) {
  for (const app of [...apps, ...apps]) await app.sync();
}

export const reflect = (localDate, text) => ({ table: 'reflections', put: { localDate, text } });
export const unreflect = (localDate) => ({ table: 'reflections', remove: { localDate } });
export const morning = (localDate, energy = 4) => ({
  table: 'checkins',
  put: { localDate, kind: 'morning', ...NO_RATINGS, energy },
});
export const tagId = (digit) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
export const tag = (id, name, fields = {}) => ({
  table: 'tags',
  put: { id, name, kind: 'booster', archived: false, ...fields },
});
export const untag = (id) => ({ table: 'tags', remove: { id } });
export const log = (tagId, localDate) => ({ table: 'taglogs', put: { tagId, localDate } });
