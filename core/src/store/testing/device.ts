import { randomBytes, randomUUID } from 'node:crypto';
import { createLock, MemoryStorage, Replica } from '..';
import { NO_RATINGS } from '../../journal';
import { recordCipher } from '../../keys';
import { Exchange } from '../../sync';

export const cipherOf = (seed: number) => recordCipher(new Uint8Array(32).fill(seed), randomBytes);
export const CIPHER = cipherOf(1);

/** Storage that notes its use, can be made to fail, and has the limit of Android 8 to 11. */
export class WatchedStorage extends MemoryStorage {
  reads = [];
  writes = [];
  /** Called with `before` and `after` around each write. Throwing is a failed write, or a crash. */
  onWrite = (_moment) => undefined;

  private bind(keys) {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys;
  }

  async getMany(keys) {
    this.reads.push(...this.bind(keys));
    return super.getMany(keys);
  }

  async setMany(entries) {
    const keys = this.bind(Object.keys(entries));
    this.onWrite('before');
    await super.setMany(entries);
    this.writes.push(keys);
    this.onWrite('after');
  }

  async removeMany(keys) {
    return super.removeMany(this.bind(keys));
  }
}

/** A storage, a clock and a line to the server, on which the app can be opened any number of times. */
export class Device {
  storage = new WatchedStorage();
  lock = createLock();
  cipher = CIPHER;
  /** Set for a journal that began with readable rows. */
  check = undefined;
  /** How far its clock is ahead of the server's. */
  skew = 0;
  /** Replace it to lose, repeat or hold up requests. */
  line = (request) => this.server.sync(request);

  constructor(
    public server,
    private newId = randomUUID,
  ) {}

  /** The server as this device reaches it. */
  get connection() {
    const { readableRows, eraseReadableRows } = this.server;
    return { readableRows, eraseReadableRows, sync: (request) => this.line(request) };
  }

  /** A launch or another tab, not yet loaded. It hears nothing from the others. */
  newReplica(overrides = {}) {
    return new Replica({
      storage: this.storage,
      lock: this.lock,
      now: () => this.server.now() + this.skew,
      newId: this.newId,
      announce: () => undefined,
      ...overrides,
    });
  }

  async launch() {
    const replica = this.newReplica();
    const exchange = new Exchange(replica, this.connection);
    await replica.open();
    return Object.assign(replica, {
      device: this,
      sync: () => exchange.run(this.cipher, this.check),
      unsent: () => replica.unsentChanges().length,
      day: (date) => replica.journal.get().days.find((day) => day.localDate === date),
      set: (part) =>
        replica.save([{ table: 'settings', put: { ...replica.journal.get().settings, ...part } }]),
    });
  }
}

/** The app on a new device, after its first sync. */
export async function signedIn(server, check?) {
  const app = await Object.assign(new Device(server), { check }).launch();
  await app.sync();
  return app;
}

/** Syncs each in turn, twice, so that all hear of all. */
export async function syncAll(...apps) {
  for (const app of [...apps, ...apps]) await app.sync();
}

export const reflect = (localDate, text, startedFrom?) => ({
  table: 'reflections',
  put: { localDate, text },
  startedFrom,
});
export const unreflect = (localDate) => ({ table: 'reflections', remove: { localDate } });
export const checkIn = (localDate, kind, ratings) => ({
  table: 'checkins',
  put: { localDate, kind, ...NO_RATINGS, ...ratings },
});
export const morning = (localDate, energy = 4) => checkIn(localDate, 'morning', { energy });
export const tagId = (digit) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
export const tag = (id, name, fields = {}) => ({
  table: 'tags',
  put: { id, name, kind: 'booster', archived: false, ...fields },
});
export const untag = (id) => ({ table: 'tags', remove: { id } });
export const log = (tagId, localDate) => ({ table: 'taglogs', put: { tagId, localDate } });
export const unlog = (tagId, localDate) => ({ table: 'taglogs', remove: { tagId, localDate } });
