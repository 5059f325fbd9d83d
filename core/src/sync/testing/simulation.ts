import assert from 'node:assert/strict';
import { foldName, TABLES } from '../../journal';
import { scoresOf } from '../../scoring';
import { idOf } from '../rows';
import { Device, log, morning, reflect, tag, untag } from './device';
import { Ledger } from './ledger';

const DATES = ['2026-03-02', '2026-03-03', '2026-03-04', '2026-03-05'];
const NAMES = ['Walk', 'walk', 'Meeting', 'Commute'];
const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
const SKEWS = [0, 0, 2 * MINUTE, -40 * MINUTE, 50 * MINUTE, 3 * YEAR, -3 * YEAR, -55 * YEAR];
const STEPS = 70;

class Mishap extends Error {}

function generator(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return (count) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * count);
  };
}

/** Three devices, one with two tabs, on bad clocks and worse lines. */
class Simulation {
  ledger = new Ledger();
  /** By tag id: its folded name. */
  names = new Map();
  /** Names whose deletion was tried, and tags whose deletion was saved. */
  deletedNames = new Set();
  deleted = new Map();
  /** Tags that a device knew of as it deleted one of their name. */
  doomed = new Set();
  delayed = [];
  apps = [];
  restore;

  constructor(
    private server,
    private below,
    private steady,
  ) {
    this.devices = [0, 1, 2].map(() => new Device(server, this.newId));
  }

  pick = (items) => items[this.below(items.length)];
  hex = (length) => Array.from({ length }, () => this.below(16).toString(16)).join('');
  newId = () => `${this.hex(8)}-${this.hex(4)}-4000-8000-${this.hex(12)}`;

  async play() {
    for (const device of this.devices) device.skew = this.pick(SKEWS);
    for (const device of [...this.devices, this.devices[0]]) this.apps.push(await device.launch());
    if (this.steady) for (const app of this.apps) await app.sync();

    for (let step = 0; step < STEPS; step++) {
      const at = this.below(this.apps.length);
      const roll = this.below(100);
      if (roll < 52) await this.mayCrash(at, () => this.edit(at));
      else if (roll < 85) await this.mayCrash(at, () => this.syncBadly(at));
      else if (roll < 89) await this.relaunch(at);
      else if (roll < 93) await this.deliverLate();
      else if (roll < 96 && !this.steady) this.apps[at].device.skew = this.pick(SKEWS);
      else if (roll < 98) this.restore = this.server.backUp?.();
      else this.restore?.();
    }
    while (this.delayed.length > 0) await this.deliverLate();
    for (let round = 0; round < 3; round++) for (const app of this.apps) await app.sync();
  }

  async relaunch(at) {
    this.apps[at] = await this.apps[at].device.launch();
  }

  async deliverLate() {
    const [request] = this.delayed.splice(this.below(this.delayed.length), 1);
    if (request) await this.server.transport(request);
  }

  /** The app may die just before or just after any write. */
  async mayCrash(at, task) {
    const { storage } = this.apps[at].device;
    let countdown = this.below(6) === 0 ? this.below(6) : Infinity;
    storage.onWrite = () => {
      if (countdown-- === 0) throw new Mishap();
    };
    await task().catch((error) => {
      if (!(error instanceof Mishap)) throw error;
    });
    storage.onWrite = () => undefined;
    if (countdown < 0) await this.relaunch(at);
  }

  async syncBadly(at) {
    const { device } = this.apps[at];
    const { line } = device;
    device.line = async (request) => {
      this.server.advance?.(1000);
      const roll = this.below(16);
      if (roll <= 1) this.delayed.push(request);
      if (roll === 0) throw new Mishap();
      const answer = await line(request);
      if (roll === 2) throw new Mishap();
      if (roll === 3) return line(request);
      if (roll === 4 && !this.steady) await this.edit(at);
      return answer;
    };
    await this.apps[at].sync().finally(() => (device.line = line));
  }

  async edit(at) {
    this.server.advance?.(1000 * (1 + this.below(200)));
    const app = this.apps[at];
    const { tags } = await app.whenComplete();
    const date = this.pick(DATES);
    const name = this.pick(NAMES);
    const known = this.pick(tags.filter((each) => foldName(each.name) === foldName(name)));
    const roll = this.below(20);

    if (roll < 7) return this.change(app, reflect(date, 'A long day'), this.below(4) === 0);
    if (roll < 13) return this.change(app, morning(date, 1 + this.below(5)), this.below(4) === 0);
    if (!known) {
      const id = this.newId();
      this.names.set(id, foldName(name));
      return app.save([tag(id, name)], { weak: this.below(4) === 0 });
    }
    if (roll < 19) return this.change(app, log(known.id, date), false);
    if (this.below(2) === 0) return;
    this.deletedNames.add(foldName(name));
    for (const { entry } of app.store.contents.rowsOf('tags'))
      if (this.names.get(entry.id) === foldName(name)) this.doomed.add(entry.id);
    await app.save([untag(known.id)]);
    this.deleted.set(known.id, foldName(name));
  }

  /** Puts a new version of a row or removes it, and notes what came of that. */
  async change(app, { table, put }, weak) {
    const key = idOf({ table, entry: put });
    const shown = async () =>
      (await app.rows())[table].find((entry) => idOf({ table, entry }) === key)?.id ?? null;
    const saw = await shown();
    const change =
      this.below(4) === 0 ? { table, remove: put } : { table, put: { ...put, id: this.newId() } };
    let saved = false;
    try {
      await app.save([change], { weak });
      saved = true;
    } finally {
      const version = await shown();
      if (saved && !weak) assert.equal(version, change.put?.id ?? null, `A save of ${key} does not show`);
      if (version !== saw)
        this.ledger.note(key, { device: this.devices.indexOf(app.device), version, saw, weak });
    }
  }

  async check() {
    const rows = {};
    for (const table of TABLES) {
      const id = (entry) => idOf({ table, entry });
      rows[table] = [...(await this.server.rows(table))].sort((a, b) => (id(a) < id(b) ? -1 : 1));
    }
    for (const app of [...this.apps, await this.devices[1].launch()]) {
      assert.deepEqual(await app.rows(), rows, 'A device and the server differ');
      assert.equal(app.store.contents.unsent.size, 0, 'Something is still unsent');
    }
    const scores = rows.scores.map(({ updatedAt, ...score }) => score);
    assert.deepEqual(scores, scoresOf(this.apps[0].history()), 'The scores are not those of the entries');

    const survivors = new Map(rows.tags.map(({ id, name }) => [foldName(name), id]));
    assert.equal(survivors.size, rows.tags.length, 'Two tags have one name');
    for (const [id, name] of this.deleted) {
      const alone = [...this.names.values()].filter((other) => other === name).length === 1;
      assert.ok(!alone || survivors.get(name) !== id, `The deleted tag ${name} came back`);
    }
    for (const key of this.ledger.keys()) {
      const [table, localDate, tagId] = key.split('/');
      const find = (id) => rows[table].find((entry) => idOf({ table, entry }) === id)?.id ?? null;
      const name = this.names.get(tagId);
      const namesakes = [...this.names].filter(([, other]) => other === name).map(([id]) => id);
      if (table !== 'taglogs' || (namesakes.length === 1 && !this.deletedNames.has(name))) {
        this.ledger.check(key, find(key), this.steady);
      } else if (!this.doomed.has(tagId)) {
        const logs = namesakes.map((id) => `taglogs/${localDate}/${id}`);
        const removed = (other) => this.ledger.wasRemoved(other) || this.doomed.has(other.split('/')[2]);
        const unlogged = this.ledger.keys().some((other) => logs.includes(other) && removed(other));
        assert.ok(unlogged || find(`taglogs/${localDate}/${survivors.get(name)}`), `A merge lost ${key}`);
      }
    }
  }
}

/**
 * Plays one seeded run against an empty account, and throws unless the devices converge with nothing lost
 * or brought back. The server needs `transport`, `now` and `rows`. With `advance`, every other run keeps its
 * clocks steady, and the last edit must win. With `backUp`, it is also restored from backups.
 */
export async function simulate(seed, server) {
  const simulation = new Simulation(server, generator(seed), Boolean(server.advance) && seed % 2 === 0);
  try {
    await simulation.play();
    await simulation.check();
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  }
  return simulation.ledger.keys().length;
}
