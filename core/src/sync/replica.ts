import { hasCheckIn, TABLES, type Change, type Entry, type Journal, type Table } from '../journal';
import { historyOf, type History } from '../scoring';
import { addressOf, applyChange } from './edits';
import { forEachPausing, type ReplicaHost } from './host';
import { Observable } from './observable';
import { READ_SLICE, RecordStore, UNDATED_RECORDS } from './record-store';
import { DAY_PREFIX, idOf, recordOf, VALUE_PREFIX } from './rows';
import { clearDeletedTags } from './tidy-tags';
import type { Transaction } from './transaction';
import { describeUnsent, discardRefused, type Unsent } from './unsent';

/** Enough for every window that looks back from today, and for the average to forget its start. */
const FIRST_DAYS = 200;
const FIRST_RATED_DAYS = 130;
const DERIVE_SLICE = 400;

export interface LoadState {
  status: 'loading' | 'ready' | 'failed';
  /** Damaged records that were not yet repaired when this launch met them. */
  damaged: number;
}

interface SaveOptions {
  /** A weak change never touches a live row that was entered. */
  weak?: boolean;
  /** The screen and the sync loop hear of it only at the next save or refresh, so a run of these costs one redraw. */
  quiet?: boolean;
  /** Runs in the same turn as the new journal is published, so that a screen can draw both as one change. */
  onSaved?: () => void;
}

export type StampedEntries = { [T in Table]: (Entry<T> & { updatedAt: string })[] };

/** One person's journal on one device. */
export class Replica {
  readonly loadState = new Observable<LoadState>({ status: 'loading', damaged: 0 });
  readonly journal: Observable<Journal & { complete: boolean }>;
  /** Changes with every write, from whichever tab, marks included. */
  readonly revision = new Observable({ number: -1 });
  readonly store: RecordStore;
  private readonly reported = new Set<string>();
  private loading?: Promise<void>;
  private derived?: History;
  /** The oldest of the first days. The screen hears of older ones once, when all are in. */
  private firstDate?: string;

  constructor(readonly host: ReplicaHost) {
    this.store = new RecordStore(host);
    this.journal = new Observable({ ...this.store.contents.journal(), complete: this.store.complete });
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

  /** Atomic, and durable once it resolves. */
  save = async (changes: Change[], { weak = false, quiet, onSaved }: SaveOptions = {}): Promise<void> => {
    const deletesTag = changes.some((change) => change.table === 'tags' && 'remove' in change);
    // Its logs go in the same write, and may be on any date.
    if (deletesTag) await this.open();
    await this.locked(async () => {
      const { pause, newId } = this.host;
      const names = new Set(UNDATED_RECORDS);
      for (const change of changes) names.add(recordOf(addressOf(change)));
      await this.store.load(names);
      const edit = { weak, now: this.now(), newId };
      await this.store.write(async (transaction) => {
        await forEachPausing(changes, pause, (change) => applyChange(transaction, change, edit));
        if (deletesTag) clearDeletedTags(transaction);
      });
      if (!onSaved) return;
      this.publish();
      onSaved();
    }, quiet);
  };

  unsentChanges = (): Unsent[] => this.store.contents.unsentEntries().map(describeUnsent);

  /** Gives up changes that the server refused. One that has been edited or accepted since stays. */
  discard = (refused: readonly Unsent[]): Promise<void> =>
    this.transact((transaction) => refused.forEach((change) => discardRefused(transaction, change)));

  whenComplete = async (): Promise<Journal> => {
    await this.open();
    await this.refresh();
    return this.journal.get();
  };

  /** Every live row, in key order. */
  rows = async (): Promise<StampedEntries> => {
    await this.open();
    const all = await this.locked(async () => this.store.contents.allRows());
    const tagIds = new Set(this.journal.get().tags.map((tag) => tag.id));
    const found = new Map(TABLES.map((table) => [table, new Map<string, object>()]));
    await forEachPausing(all, this.host.pause, (row) => {
      if (row.deleted || (row.table === 'taglogs' && !tagIds.has(row.entry.tagId))) return;
      found.get(row.table)!.set(idOf(row), { ...row.entry, updatedAt: new Date(row.stamp).toISOString() });
    });
    const inOrder = (rows: Map<string, object>) => [...rows.keys()].sort().map((id) => rows.get(id));
    return Object.fromEntries([...found].map(([table, rows]) => [table, inOrder(rows)])) as StampedEntries;
  };

  /** Takes in what other tabs have written. */
  refresh(): Promise<void> {
    return this.locked(async () => undefined);
  }

  /** A write that may touch any row. */
  async transact(task: (transaction: Transaction) => void | Promise<void>): Promise<void> {
    await this.open();
    await this.locked(() => {
      // The task may read the journal, which must hold what other tabs have just written.
      this.publish();
      return this.store.write(task);
    });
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
    await this.host.settle();
    for (let at = 0; at < older.length; at += READ_SLICE) {
      await this.store.locked(() => this.store.load(older.slice(at, at + READ_SLICE)));
      await this.host.pause();
    }
    const history = await this.deriveInSlices();
    await this.locked(async () => {
      this.store.complete = true;
      this.derived = history;
    });
  }

  private async deriveInSlices(): Promise<History> {
    const days = this.store.contents.allDays();
    let history = historyOf([]);
    while (history.days.length < days.length) {
      history = historyOf(days.slice(0, history.days.length + DERIVE_SLICE), history);
      await this.host.pause();
    }
    return history;
  }

  /** Returns the records that are left. */
  private async loadNewest(): Promise<string[]> {
    const { store } = this;
    const names = await store.dayRecords();
    const isRated = (name: string) => {
      const day = store.contents.dayOn(name.slice(DAY_PREFIX.length));
      return day !== undefined && hasCheckIn(day);
    };
    let slice = names.slice(0, FIRST_DAYS);
    await store.load([...UNDATED_RECORDS, ...slice]);
    let count = slice.length;
    let rated = slice.filter(isRated).length;
    while (count < names.length && rated < FIRST_RATED_DAYS) {
      slice = names.slice(count, count + READ_SLICE);
      await store.load(slice);
      count += slice.length;
      rated += slice.filter(isRated).length;
    }
    store.complete = count === names.length;
    this.firstDate = names[count - 1]?.slice(DAY_PREFIX.length);
    this.publish();
    return names.slice(count);
  }

  private publish(): void {
    const { store } = this;
    for (const key of store.unrepaired()) this.reported.add(key);
    const { complete } = store;
    this.journal.set({ ...store.contents.journal(complete ? undefined : this.firstDate), complete });
    this.loadState.set({ status: 'ready', damaged: this.reported.size });
    this.revision.set({ number: store.state.revision });
  }
}
