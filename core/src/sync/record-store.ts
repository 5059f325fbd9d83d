import { Contents } from './contents';
import { forEachPausing, type ReplicaHost } from './host';
import { decodeRows, encode, readRecords, SUCCESSOR } from './records';
import { afterWrite, newState, readState, writtenSince, type ReplicaState } from './replica-state';
import { DAY_PREFIX, isUnsentEntry, SETTINGS_RECORD, TAG_RECORDS, type Row } from './rows';
import { Transaction } from './transaction';

/** Records read between two pauses. */
export const READ_SLICE = 50;
export const UNDATED_RECORDS = [SETTINGS_RECORD, ...TAG_RECORDS];

export const isDayRecord = (key: string) => key.startsWith(DAY_PREFIX) && !key.endsWith(SUCCESSOR);

const countUnsent = (rows: readonly Row[]) => rows.filter(isUnsentEntry).length;

/** Keeps the rows in memory equal to those in storage, which other tabs write to as well. */
export class RecordStore {
  readonly contents = new Contents();
  /** Every damaged key that has been met. */
  readonly damagedKeys = new Set<string>();
  state = newState('');
  /** Whether every record has been loaded. */
  complete = false;
  private stateKey = '';
  private readonly successors = new Map<string, string>();

  constructor(private readonly host: ReplicaHost) {}

  /** Runs a task under the lock, with memory brought up to date first. */
  locked<T>(task: () => Promise<T>): Promise<T> {
    return this.host.lock(async () => {
      await this.catchUp();
      return task();
    });
  }

  /** Newest first. */
  async dayRecords(): Promise<string[]> {
    return (await this.host.storage.getAllKeys()).filter(isDayRecord).sort().reverse();
  }

  /** Call it under the lock. Once all are loaded, a record that is not in memory is not in storage either. */
  async load(names: Iterable<string>): Promise<void> {
    if (!this.complete) await this.read([...names].filter((name) => !this.contents.has(name)));
  }

  /** Call it under the lock, with the records loaded that the task touches. */
  async write(task: (transaction: Transaction) => void | Promise<void>): Promise<void> {
    const transaction = new Transaction(this.contents, this.state);
    await task(transaction);
    const records = transaction.changedRecords();
    if (records.size === 0 && transaction.state === this.state) return;

    const texts: Record<string, string> = {};
    let unsent = this.unsentCount();
    await forEachPausing(records, this.host.pause, ([name, rows]) => {
      texts[this.successors.get(name) ?? name] = encode({ rows });
      unsent += countUnsent(rows) - countUnsent(this.contents.rowsIn(name));
    });
    const state = afterWrite({ ...transaction.state, unsent }, [...records.keys()]);
    texts[this.stateKey] = encode(state);
    await this.host.storage.setMany(texts);

    await forEachPausing(records, this.host.pause, ([name, rows]) => this.contents.replace(name, rows));
    this.state = state;
    this.host.announce();
  }

  unsentCount(): number {
    return this.complete ? this.contents.unsentEntries().length : this.state.unsent;
  }

  /** Damaged keys whose rows have not been fetched again. */
  unrepaired(): string[] {
    return [...this.damagedKeys].filter((key) => !this.state.repaired.includes(key));
  }

  private async catchUp(): Promise<void> {
    const { value, key, damagedKeys } = await readState(this.host.storage);
    this.stateKey = key;
    for (const damaged of damagedKeys) this.damagedKeys.add(damaged);
    if (this.state.instance === '') {
      this.state = value ?? (await this.create());
      return;
    }
    if (value?.instance !== this.state.instance)
      throw new Error('The entries of this account have been removed from this device.');
    if (value.revision === this.state.revision) return;
    const written = writtenSince(value, this.state.revision);
    await this.read(written ?? [...UNDATED_RECORDS, ...(await this.dayRecords())]);
    this.state = value;
  }

  private async create(): Promise<ReplicaState> {
    const state = newState(this.host.newId());
    await this.host.storage.setMany({ [this.stateKey]: encode(state) });
    return state;
  }

  private async read(names: readonly string[]): Promise<void> {
    for (let at = 0; at < names.length; at += READ_SLICE) {
      const records = await readRecords(this.host.storage, names.slice(at, at + READ_SLICE), decodeRows);
      for (const [name, { value = [], key, damagedKeys }] of records) {
        this.contents.replace(name, value);
        if (key !== name) this.successors.set(name, key);
        for (const damaged of damagedKeys) this.damagedKeys.add(damaged);
      }
    }
  }
}
