import { chunk } from 'es-toolkit/array';
import { hasCheckIn, type Change, type Journal, type Key, type Table } from '../journal';
import { historyOf, type History } from '../scoring';
import { forEachDuplicate } from '../tags/duplicates';
import { addressOf, keyIn, TAG_RECORDS, VALUE_PREFIX } from './address';
import { addressOfChange, applyChange, type Author } from './apply-change';
import type { ReplicaHost } from './host';
import { JournalView } from './journal-view';
import { Observable } from './observable';
import { unsentRows } from './record';
import { recordNames, RecordStore } from './record-store';
import { isDeleted } from './row';
import { stampedEntries, type StampedEntries } from './stamped-entries';
import type { Transaction } from './transaction';
import { importedCounts, undoImport } from './undo-import';

/**
 * How many of the newest days load first: enough for every look-back window, and for older days not to affect the
 * score.
 */
export const FIRST_DAYS = 200;
const FIRST_RATED_DAYS = 130;
/** Records read at a time. The screen gets a turn while storage fetches the next. */
const READ_SLICE = 100;

/** Whether the newest days of a history are enough to give today's score. */
export const hasFirstDays = ({ days, rated }: History) =>
  days.length >= FIRST_DAYS && rated.length >= FIRST_RATED_DAYS;

export interface LoadState {
  status: 'loading' | 'ready' | 'failed';
  /** Damaged records that were not yet repaired when this launch met them. */
  damaged: number;
}

interface SaveOptions {
  /** The changes are this import's. They replace nothing, and bring back nothing that was deleted. */
  importId?: string;
  /** The app made the changes, as with an insight. Like an import's, they replace nothing. */
  generated?: boolean;
  /** The screen and the sync loop hear of it only at the next save or refresh, so a run of these costs one redraw. */
  quiet?: boolean;
  /** Runs in the same turn as the new journal is published, so that a screen can draw both as one change. */
  onSaved?: () => void;
}

/** An entry that the server does not have as it is here. */
export interface Unsent {
  table: Table;
  key: Record<string, string>;
  record: string;
  removed: boolean;
}

/** One person's journal on one device. */
export class Replica {
  readonly loadState = new Observable<LoadState>({ status: 'loading', damaged: 0 });
  readonly journal: Observable<Journal & { complete: boolean }>;
  /** Changes with every write from any tab, even one that only marks a record as sent. */
  readonly revision = new Observable({ number: -1, complete: false });
  readonly store: RecordStore;
  private readonly view: JournalView;
  private readonly reported = new Set<string>();
  private loading?: Promise<void>;
  private derived?: History;
  /** The oldest day record that loaded first. Older days are published together, once all have loaded. */
  private firstShown?: string;

  constructor(readonly host: ReplicaHost) {
    this.store = new RecordStore(host, (name) => this.view.recordChanged(name));
    this.view = new JournalView(this.store.records);
    this.journal = new Observable({ ...this.view.current(), complete: this.store.complete });
  }

  /** Loads everything, and turns `ready` part of the way. After a failure, call it again to retry. */
  open(): Promise<void> {
    this.loading ??= this.loadAll().catch((error: unknown) => {
      this.loading = undefined;
      this.loadState.set({ ...this.loadState.get(), status: 'failed' });
      throw error;
    });
    return this.loading;
  }

  history = (): History => (this.derived = historyOf(this.journal.get().days, this.derived));

  /** The time by the server's clock, as far as that is known. */
  now(): number {
    return Math.round(this.host.now() + this.store.state.clockOffset);
  }

  /** Durable once it resolves, and atomic for changes on up to 500 dates. */
  save = (changes: Change[], options: SaveOptions = {}): Promise<void> =>
    this.locked(async () => {
      await this.store.load(TAG_RECORDS);
      const { mergeTargets } = this.view.tags();
      const all = changes.flatMap((change) => forEachDuplicate(change, mergeTargets));
      const addresses = all.map(addressOfChange);
      await this.store.load(new Set(addresses.map(({ record }) => record)));
      const author = this.authorOf(options);
      await this.write((transaction) =>
        all.forEach((change, index) => applyChange(transaction, addresses[index]!, change, author)),
      );
      if (!options.onSaved) return;
      this.publish();
      options.onSaved();
    }, options.quiet);

  undoImport = (importId: string): Promise<void> =>
    this.transact((transaction) => undoImport(transaction, importId));

  /** Ask once the journal is complete. */
  importedCounts = (): Map<string, number> => importedCounts(this.store.records.values());

  /** Whether the person deleted this entry, so that no import will add it. Ask once the journal is complete. */
  wasDeleted = <T extends Table>(table: T, key: Key<T>): boolean => isDeleted(this.rowOf(table, key));

  /** The id of the import that added this entry, if one did. */
  importOf = <T extends Table>(table: T, key: Key<T>): string | undefined =>
    this.rowOf(table, key).find(({ origin }) => origin === 'imported')?.id;

  /** A deleted log keeps its key, so the tag's id and the date are still known. */
  logsOfDeletedTags = (): Key<'taglogs'>[] =>
    [...this.store.records.values()]
      .flatMap(({ rows }) => Object.keys(rows).map(keyIn))
      .flatMap((found) => (found?.table === 'taglogs' ? (found.key as Key<'taglogs'>) : []))
      .filter(({ tagId }) => this.wasDeleted('tags', { id: tagId }));

  private rowOf<T extends Table>(table: T, key: Key<T>) {
    const { record, row } = addressOf(table, key);
    return this.store.records.get(record)?.rows[row] ?? [];
  }

  unsentChanges = (): Unsent[] => {
    const changes: Unsent[] = [];
    for (const [name, record] of this.store.unsynced()) {
      for (const row of unsentRows(record, this.store.state.epoch)) {
        const found = keyIn(row);
        const removed = record.rows[row]?.every((edit) => edit.says !== 'present') ?? true;
        if (found) changes.push({ ...found, record: name, removed });
      }
    }
    return changes;
  };

  whenComplete = async (): Promise<Journal> => {
    await this.open();
    await this.refresh();
    return this.journal.get();
  };

  /** Every live entry, in key order. */
  rows = async (): Promise<StampedEntries> => {
    await this.whenComplete();
    return stampedEntries(this.store.records);
  };

  /** Takes in what other tabs have written. */
  refresh(): Promise<void> {
    return this.locked(async () => undefined);
  }

  /** A write that may touch any record. `quiet` is as for a save. */
  async transact(task: (transaction: Transaction) => void, quiet = false): Promise<void> {
    await this.open();
    await this.locked(() => this.write(task), quiet);
  }

  /** Values stay on this device, and are wiped with the journal. */
  async readValue(name: string): Promise<string | null> {
    const key = VALUE_PREFIX + name;
    return (await this.host.storage.getMany([key]))[key] ?? null;
  }

  writeValue(name: string, text: string | null): Promise<void> {
    const { storage } = this.host;
    const key = VALUE_PREFIX + name;
    return this.locked(() => (text === null ? storage.removeMany([key]) : storage.setMany({ [key]: text })));
  }

  private authorOf({ importId, generated }: SaveOptions): Author {
    const at = this.now();
    // An id need only differ from the others of its own row, and 12 random hex digits do.
    const newId = () => this.host.newId().slice(-12);
    if (importId) return { isPerson: false, newEdit: () => ({ id: importId, at, origin: 'imported' }) };
    if (generated) return { isPerson: false, newEdit: () => ({ id: newId(), at, origin: 'generated' }) };
    return { isPerson: true, newEdit: () => ({ id: newId(), at }) };
  }

  /** While storage works, the view reads the days of earlier quiet writes, which leaves less for the last redraw. */
  private async write(task: (transaction: Transaction) => void): Promise<void> {
    await Promise.all([this.store.write(task), Promise.resolve().then(this.view.readChangedDays)]);
  }

  private locked<T>(task: () => Promise<T>, quiet = false): Promise<T> {
    return this.store.locked(async () => {
      try {
        return await task();
      } finally {
        if (!quiet && this.loadState.get().status === 'ready') this.publish();
      }
    });
  }

  private async loadAll(): Promise<void> {
    this.loadState.set({ ...this.loadState.get(), status: 'loading' });
    const older = await this.store.locked(() => this.loadNewest());
    if (older.length === 0) return;
    for (const names of chunk(older, READ_SLICE)) await this.store.locked(() => this.loadDays(names));
    // A turn of its own, since scoring ten years follows in the next.
    await this.store.locked(async () => this.view.current());
    await this.locked(async () => {
      this.store.complete = true;
    });
  }

  /** Returns how many of them have a check-in. */
  private async loadDays(names: string[]): Promise<number> {
    await this.store.load(names);
    return names.map((name) => this.view.storedDay(name)).filter((day) => day && hasCheckIn(day)).length;
  }

  /** Returns the records that are left. */
  private async loadNewest(): Promise<string[]> {
    const { days, others } = await recordNames(this.host.storage);
    let count = Math.min(FIRST_DAYS, days.length);
    await this.store.load([...TAG_RECORDS, ...others, ...days.slice(0, count)]);
    let rated = await this.loadDays(days.slice(0, count));
    while (count < days.length && rated < FIRST_RATED_DAYS) {
      const names = days.slice(count, count + READ_SLICE);
      rated += await this.loadDays(names);
      count += names.length;
    }
    this.store.complete = count === days.length;
    this.firstShown = days[count - 1];
    this.publish();
    return days.slice(count);
  }

  private publish(): void {
    const { complete, state } = this.store;
    for (const key of this.store.unrepaired()) this.reported.add(key);
    this.journal.set({ ...this.view.current(complete ? undefined : this.firstShown), complete });
    this.loadState.set({ status: 'ready', damaged: this.reported.size });
    this.revision.set({ number: state.revision, complete });
  }
}
