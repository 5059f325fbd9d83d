import { sortBy } from 'es-toolkit/array';
import { addDays, dayNumber, daysBetween, weekdayOf, type LocalDate } from './local-date';

/** A `night` is the date on which a night shift starts. */
export const DAY_KINDS = ['work', 'night', 'off', 'leave', 'sick'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const DAY_KIND_NAMES: Record<DayKind, string> = {
  work: 'Work',
  night: 'Night',
  off: 'Off',
  leave: 'Leave',
  sick: 'Sick',
};

/** The kinds that a rota is made of, by their letter in its cycle. */
export const ROTA_LETTERS = { W: 'work', N: 'night', O: 'off' } as const;
export type RotaLetter = keyof typeof ROTA_LETTERS;
export const LONGEST_CYCLE_DAYS = 12 * 7;

/** A pattern that repeats from its date until the next rota's. A usual week is a rota of seven days. */
export interface Rota {
  localDate: LocalDate;
  /** A letter for each day, from that date: `WWNNOOOO`. An empty cycle makes the kinds unknown again. */
  cycle: string;
}

/** One date whose kind was set by hand, whatever the rota says. */
export interface DayMark {
  localDate: LocalDate;
  kind: DayKind;
}

/** The rotas and marks that give each date its kind, in any order. A Journal fits this. */
export interface DayKinds {
  rotas: readonly Rota[];
  daymarks: readonly DayMark[];
}

export const NO_DAY_KINDS: DayKinds = { rotas: [], daymarks: [] };

/** A journal's lists are never mutated, so each is indexed once. */
function oncePerList<Item, Index>(build: (list: readonly Item[]) => Index) {
  const indexes = new WeakMap<readonly Item[], Index>();
  return (list: readonly Item[]): Index => {
    if (!indexes.has(list)) indexes.set(list, build(list));
    return indexes.get(list)!;
  };
}

const newestFirst = oncePerList((rotas: readonly Rota[]) => sortBy(rotas, ['localDate']).reverse());
const marksByDate = oncePerList(
  (marks: readonly DayMark[]) => new Map(marks.map(({ localDate, kind }) => [localDate, kind])),
);

/** The rota that applies on a date, if any. */
export function rotaOn({ rotas }: DayKinds, date: LocalDate): Rota | null {
  const rota = newestFirst(rotas).find(({ localDate }) => localDate <= date);
  return rota?.cycle ? rota : null;
}

/** What the rota alone says of a date. */
export function rotaKindOf(kinds: DayKinds, date: LocalDate): DayKind | null {
  const rota = rotaOn(kinds, date);
  return (
    rota && ROTA_LETTERS[rota.cycle[daysBetween(rota.localDate, date) % rota.cycle.length] as RotaLetter]
  );
}

export function markOn({ daymarks }: DayKinds, date: LocalDate): DayKind | null {
  return marksByDate(daymarks).get(date) ?? null;
}

/** Null where neither a mark nor a rota says. */
export function kindOf(kinds: DayKinds, date: LocalDate): DayKind | null {
  return markOn(kinds, date) ?? rotaKindOf(kinds, date);
}

/** Off, leave or sick. Where the kind is unknown, Saturday and Sunday stand in. */
export function isDayOff(kinds: DayKinds, date: LocalDate): boolean {
  const kind = kindOf(kinds, date);
  return kind ? kind !== 'work' && kind !== 'night' : weekdayOf(dayNumber(date)) >= 5;
}

/** Leave or sick. Such a day counts in the score, and in nothing that looks for a pattern. */
export function isAway(kinds: DayKinds, date: LocalDate): boolean {
  const kind = markOn(kinds, date);
  return kind === 'leave' || kind === 'sick';
}

/** Whether a date says nothing about its next day's strain, because one of the two is leave or sick. */
export function isAwayThatDayOrNext(kinds: DayKinds, date: LocalDate): boolean {
  return kinds.daymarks.length > 0 && (isAway(kinds, date) || isAway(kinds, addDays(date, 1)));
}

export function followsNight(kinds: DayKinds, date: LocalDate): boolean {
  return kindOf(kinds, addDays(date, -1)) === 'night';
}

export function hasNights({ rotas, daymarks }: DayKinds): boolean {
  return rotas.some(({ cycle }) => cycle.includes('N')) || daymarks.some(({ kind }) => kind === 'night');
}
