import type { LocalDate } from '../calendar';
import { DEFAULT_SETTINGS, journalOf, type Day, type Entries, type Journal, type Table } from '../journal';
import {
  DAY_PREFIX,
  idOf,
  isUnsentEntry,
  sameEntry,
  SETTINGS_RECORD,
  TAG_RECORDS,
  type LiveRow,
  type Row,
  type RowOf,
} from './rows';

const NO_ROWS: readonly Row[] = [];
const DAY_ENTRIES = ['morning', 'evening', 'goal', 'reflection', 'health', 'insight'] as const;

const sameItems = <T>(a: readonly T[], b: readonly T[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

function dayOf(rows: readonly Row[]): Day | undefined {
  const entries: Partial<Record<Table, object[]>> = {};
  for (const row of rows) if (!row.deleted) (entries[row.table] ??= []).push(row.entry);
  const day = journalOf(entries as Partial<Entries>).days[0];
  return day && { ...day, tagIds: [...day.tagIds].sort() };
}

function sameDay(a: Day | undefined, b: Day | undefined): boolean {
  if (!a || !b) return a === b;
  return DAY_ENTRIES.every((field) => a[field] === b[field]) && sameItems(a.tagIds, b.tagIds);
}

/** The loaded rows, and the journal that they make. What has not changed keeps its identity. */
export class Contents {
  readonly unsent = new Map<string, Row>();
  private readonly records = new Map<string, readonly Row[]>();
  private readonly days = new Map<LocalDate, Day | undefined>();
  private readonly changedDates = new Set<LocalDate>();
  private built: Journal = { days: [], tags: [], settings: DEFAULT_SETTINGS };

  has(name: string): boolean {
    return this.records.has(name);
  }

  rowsIn(name: string): readonly Row[] {
    return this.records.get(name) ?? NO_ROWS;
  }

  allRows(): Row[] {
    const all: Row[] = [];
    for (const rows of this.records.values()) all.push(...rows);
    return all;
  }

  rowsOf<T extends Table>(table: T): RowOf<T>[] {
    const records = table === 'tags' ? TAG_RECORDS.map((name) => this.rowsIn(name)) : this.records.values();
    const found: Row[] = [];
    for (const rows of records) for (const row of rows) if (row.table === table) found.push(row);
    return found as RowOf<T>[];
  }

  liveRowsOf<T extends Table>(table: T): LiveRow<T>[] {
    return this.rowsOf(table).filter((row): row is LiveRow<T> => !row.deleted);
  }

  unsentEntries(): Row[] {
    return [...this.unsent.values()].filter(isUnsentEntry);
  }

  dayOn(date: LocalDate): Day | undefined {
    return this.days.get(date);
  }

  replace(name: string, incoming: readonly Row[]): void {
    const before = new Map(this.rowsIn(name).map((row) => [idOf(row), row]));
    for (const id of before.keys()) this.unsent.delete(id);
    const rows = before.size === 0 ? incoming : incoming.map((row) => reusing(row, before.get(idOf(row))));
    for (const row of rows) if (row.unsent) this.unsent.set(idOf(row), row);
    this.records.set(name, rows);

    if (!name.startsWith(DAY_PREFIX)) return;
    const date = name.slice(DAY_PREFIX.length);
    const day = dayOf(rows);
    if (sameDay(day, this.days.get(date))) return;
    this.days.set(date, day);
    this.changedDates.add(date);
  }

  allDays(): Day[] {
    return [...this.days.keys()].sort().flatMap((date) => this.days.get(date) ?? []);
  }

  /** Days before `from` are held back until it is asked for them. */
  journal(from: LocalDate = ''): Journal {
    const tags = this.liveRowsOf('tags')
      .map((row) => row.entry)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const [row] = this.rowsIn(SETTINGS_RECORD);
    this.built = {
      days: this.mergeDays([...this.changedDates].filter((date) => date >= from)),
      tags: sameItems(tags, this.built.tags) ? this.built.tags : tags,
      settings: row?.table === 'settings' && !row.deleted ? row.entry : DEFAULT_SETTINGS,
    };
    return this.built;
  }

  private mergeDays(dates: LocalDate[]): readonly Day[] {
    const old = this.built.days;
    if (dates.length === 0) return old;
    const merged: Day[] = [];
    let at = 0;
    for (const date of dates.sort()) {
      this.changedDates.delete(date);
      while (at < old.length && old[at]!.localDate < date) merged.push(old[at++]!);
      if (old[at]?.localDate === date) at++;
      const day = this.days.get(date);
      if (day) merged.push(day);
    }
    return merged.concat(old.slice(at));
  }
}

function reusing(row: Row, previous: Row | undefined): Row {
  if (!previous || previous.entry === row.entry || !sameEntry(previous.entry, row.entry)) return row;
  return { ...row, entry: previous.entry } as Row;
}
