import { onDate, type LocalDate, type Slot } from '../calendar';
import type { Entries } from './changes';
import { DEFAULT_SETTINGS, definitionOf, TABLES } from './entries';
import type { CheckIn, Conflicted, Entry, Settings, Tag, TableWith } from './entries';
import type { TABLE_DEFINITIONS } from './tables';

type DailyTable = TableWith<{ dayField: string }>;
type ListTable = TableWith<{ storedIn: 'list' }>;

/** The tables with one entry a day, such as `goal` and `health`. */
type DailyEntries = {
  [T in DailyTable as (typeof TABLE_DEFINITIONS)[T]['dayField']]?: Entry<T> & Conflicted;
};
type Lists = { [T in ListTable]: readonly Entry<T>[] };

/** All that was entered on one date. Scores are not here: they are always derived. */
export interface Day extends DailyEntries {
  localDate: LocalDate;
  morning?: CheckIn;
  evening?: CheckIn;
  /** The tags logged on this date. */
  tagIds: readonly string[];
}

/** A person's entries. It is never mutated, and a day that has not changed keeps its identity. */
export interface Journal extends Lists {
  /** Only dates with an entry, oldest first. */
  days: readonly Day[];
  tags: readonly Tag[];
  settings: Settings;
}

const DAILY_TABLES = TABLES.filter((table) => definitionOf(table).dayField) as DailyTable[];
export const LIST_TABLES = TABLES.filter((table) => definitionOf(table).storedIn === 'list');

export function hasCheckIn(day: Day): boolean {
  return day.morning !== undefined || day.evening !== undefined;
}

export function isCheckedIn(days: readonly Day[], { localDate, kind }: Slot): boolean {
  return onDate(days, localDate)?.[kind] !== undefined;
}

/** Arranges dated entries, given in any order, by date. */
export function daysOf(entries: Partial<Entries>): Day[] {
  const days = new Map<LocalDate, Day & { tagIds: string[] }>();
  const dayOf = ({ localDate }: { localDate: LocalDate }) => {
    const day = days.get(localDate) ?? { localDate, tagIds: [] };
    days.set(localDate, day);
    return day;
  };
  for (const checkIn of entries.checkins ?? []) dayOf(checkIn)[checkIn.kind] = checkIn;
  for (const table of DAILY_TABLES) {
    const field = definitionOf(table).dayField!;
    for (const entry of entries[table] ?? []) Object.assign(dayOf(entry), { [field]: entry });
  }
  for (const log of entries.taglogs ?? []) dayOf(log).tagIds.push(log.tagId);
  return [...days.keys()].sort().map((date) => days.get(date)!);
}

export function journalOf(entries: Partial<Entries>): Journal {
  return {
    ...(Object.fromEntries(LIST_TABLES.map((table) => [table, entries[table] ?? []])) as unknown as Lists),
    days: daysOf(entries),
    tags: entries.tags ?? [],
    settings: entries.settings?.[0] ?? DEFAULT_SETTINGS,
  };
}
