import { chunk } from 'es-toolkit/array';
import { DAY_PREFIX, isRecordName } from './address';
import { MOST_KEYS_AT_ONCE, type KeyValueStore, type ReplicaHost } from './host';
import { isSynced, NO_RECORD, type JournalRecord } from './record';
import { afterWrite, newState, readState, writtenSince, type ReplicaState } from './replica-state';
import { decodeRecord, encode, readRecords } from './stored-format';
import { Transaction } from './transaction';

/** The name of every stored record, of kinds that this release does not know too. Newest days come first. */
export async function recordNames(storage: KeyValueStore): Promise<{ days: string[]; others: string[] }> {
  const names = (await storage.getAllKeys()).filter(isRecordName);
  const isDay = (name: string) => name.startsWith(DAY_PREFIX);
  return { days: names.filter(isDay).sort().reverse(), others: names.filter((name) => !isDay(name)) };
}

/** Keeps the records in memory equal to those in storage, which other tabs write to as well. */
export class RecordStore {
  readonly records = new Map<string, JournalRecord>();
  /** Every damaged key that has been met. */
  readonly damagedKeys = new Set<string>();
  state = newState('');
  /** Whether every record has been loaded. */
  complete = false;
  private stateKey = '';
  private readonly successors = new Map<string, string>();
  /** The records that have changed since they were last found synced in this epoch. */
  private toCheck = { epoch: 0, names: new Set<string>() };

  constructor(
    private readonly host: ReplicaHost,
    private readonly onRecord: (name: string) => void,
  ) {}

  /** Runs a task under the lock, with memory brought up to date first. */
  locked<T>(task: () => Promise<T>): Promise<T> {
    return this.host.lock(async () => {
      await this.catchUp();
      return task();
    });
  }

  /** Call it under the lock. Once all are loaded, a record that is not in memory is not in storage either. */
  async load(names: Iterable<string>): Promise<void> {
    if (!this.complete) await this.read([...names].filter((name) => !this.records.has(name)));
  }

  /**
   * Call it under the lock, with the records loaded that the task touches. More records than storage takes at
   * once go in parts, and the state's changes with the last: a cursor never gets ahead of its records.
   */
  async write(task: (transaction: Transaction) => void): Promise<void> {
    const transaction = new Transaction(this.records, this.state);
    task(transaction);
    if (transaction.changed.size === 0 && transaction.state === this.state) return;
    const parts = chunk([...transaction.changed], MOST_KEYS_AT_ONCE);
    const last = parts.pop() ?? [];
    for (const part of parts) await this.writePart(part, this.state);
    const { revision, recent } = this.state;
    await this.writePart(last, { ...transaction.state, revision, recent });
  }

  /** Damaged keys for which a full pull has not been started yet. */
  unrepaired(): string[] {
    return [...this.damagedKeys].filter((key) => !this.state.repaired.includes(key));
  }

  /** The loaded records that the server may not have as they are. Synced records are not looked at. */
  unsynced(): [name: string, record: JournalRecord][] {
    const { epoch } = this.state;
    if (this.toCheck.epoch !== epoch) this.toCheck = { epoch, names: new Set(this.records.keys()) };
    const { names } = this.toCheck;
    for (const name of names) if (isSynced(this.records.get(name)!, epoch)) names.delete(name);
    return Array.from(names, (name) => [name, this.records.get(name)!]);
  }

  private async writePart(records: [string, JournalRecord][], before: ReplicaState): Promise<void> {
    const names = records.map(([name]) => name);
    const state = afterWrite(before, names);
    const texts = { [this.stateKey]: encode(state) };
    for (const [name, record] of records) texts[this.successors.get(name) ?? name] = encode(record);
    await this.host.storage.setMany(texts);
    for (const [name, record] of records) this.keep(name, record);
    this.state = state;
    this.host.announce();
  }

  private async catchUp(): Promise<void> {
    const { value, key, damagedKeys } = await readState(this.host.storage);
    this.stateKey = key;
    for (const damaged of damagedKeys) this.damagedKeys.add(damaged);
    if (this.state.instance === '') {
      this.state = value ?? (await this.create(damagedKeys.length > 0));
      return;
    }
    if (value?.instance !== this.state.instance)
      throw new Error('The entries of this account have been removed from this device.');
    if (value.revision === this.state.revision) return;
    const written = writtenSince(value, this.state.revision);
    await this.read(written ?? Object.values(await recordNames(this.host.storage)).flat());
    this.state = value;
  }

  /** A state that replaces a damaged one needs an epoch that no record has, so it takes the time. */
  private async create(replacesDamage: boolean): Promise<ReplicaState> {
    const state = newState(this.host.newId(), replacesDamage ? Math.round(this.host.now()) : 0);
    await this.host.storage.setMany({ [this.stateKey]: encode(state) });
    return state;
  }

  private async read(names: readonly string[]): Promise<void> {
    for (const [name, stored] of await readRecords(this.host.storage, names, decodeRecord)) {
      this.keep(name, stored.value ?? NO_RECORD);
      if (stored.key !== name) this.successors.set(name, stored.key);
      for (const damaged of stored.damagedKeys) this.damagedKeys.add(damaged);
    }
  }

  private keep(name: string, record: JournalRecord): void {
    const before = this.records.get(name);
    this.records.set(name, record);
    this.toCheck.names.add(name);
    if (before?.rows !== record.rows) this.onRecord(name);
  }
}
