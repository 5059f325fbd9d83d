import { cleanText } from '../../journal';
import type { Note } from './collect';
import { FILE_LIMITS, refuseOver } from './limits';
import { BadCell, NOTHING_TO_IMPORT, quoted, UnreadableFile, type Reading, type Remark } from './reading';

export interface Row {
  /** The line on which the row starts. */
  line: number;
  cells: string[];
  /** Set when a stray quote ran cells together, and perhaps lines too. */
  damage?: string;
}

/** The rows under a header, without the empty ones. */
export interface Table {
  header: Row;
  /** The header's names without case, spaces or punctuation: `Sleep (minutes)` is `sleepminutes`. */
  keys: string[];
  rows: Row[];
  endsMidLine: boolean;
}

/** A scale after a name, as in `Mood (1-5)`, is no part of it. */
export const keyOf = (name: string) =>
  name
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(1 to|out of) 5\b|[^a-z]/g, '');
export const isBlank = (cell: string) => cell.trim() === '';

export function tableOf(header: Row, rows: Row[], endsMidLine: boolean): Table {
  for (const { line, cells } of [header, ...rows]) {
    refuseOver(cells.length, FILE_LIMITS.columns, `cells on line ${line}`);
    const longest = cells.reduce((most, cell) => Math.max(most, cell.length), 0);
    refuseOver(longest, FILE_LIMITS.cellCharacters, `characters in one cell, on line ${line}`);
  }
  return { header, keys: header.cells.map(keyOf), rows, endsMidLine };
}

/** Whether a row's date says that it sums up the others. */
export const isSummary = (date: string) => /^(grand total|totals?|sum|averages?|avg|mean):?$/i.test(date);

export const textIn = ({ cells }: Row, index: number) => cleanText(cells[index] ?? '');

export function refuseIfSlipped(table: Table, { cells }: Row): void {
  if (cells.slice(table.keys.length).every(isBlank)) return;
  throw new BadCell(undefined, 'this row has more cells than the header, so they may have slipped');
}

/** A last line that stops short, where no other does, has lost its end. */
export function refuseIfCutOff({ header, rows, endsMidLine }: Table, spareCells = 0): void {
  const width = header.cells.length;
  const isShort = ({ cells, damage }: Row) => !damage && cells.length < width - spareCells;
  const last = rows[rows.length - 1];
  if (!last || !endsMidLine || rows.find(isShort) !== last) return;
  throw new UnreadableFile(
    'cutOff',
    `This file seems cut off: line ${last.line} stops after ${last.cells.length} of ${width} cells. Save or export it again.`,
  );
}

/** Where each of these columns is, or -1. Two of one name leave no way to choose. */
export function columnsOf<Name extends string>(table: Table, names: readonly Name[]): Record<Name, number> {
  const found = names.map((name) => {
    const index = table.keys.indexOf(keyOf(name));
    if (index === table.keys.lastIndexOf(keyOf(name))) return [name, index];
    throw new UnreadableFile(
      'unknownFormat',
      `Line ${table.header.line} has two columns named ${quoted(name)}. Rename or remove one.`,
    );
  });
  return Object.fromEntries(found) as Record<Name, number>;
}

export function remarkAt({ header }: Table, line: number, index: number | undefined, reason: string): Remark {
  const name = index === undefined ? undefined : header.cells[index];
  if (index === undefined || name === undefined) return { line, reason };
  return { line, column: { number: index + 1, name: quoted(name.trim()).slice(1, -1) }, reason };
}

export function notesFor(table: Table, reading: Reading): (line: number, index: number) => Note {
  return (line, index) => (list, reason) => void reading[list].push(remarkAt(table, line, index, reason));
}

/** Lists the named columns that are not among `used`. */
export function noteUnreadColumns(table: Table, reading: Reading, used: readonly number[]): void {
  table.header.cells.forEach((name, index) => {
    if (isBlank(name) || used.includes(index)) return;
    reading.notes.push(remarkAt(table, table.header.line, index, 'this column is not imported'));
  });
}

/**
 * Runs `take` on each row, and files the row as taken, noted or wrong. `take` returns whether it added anything or
 * why the row is not read, or throws a BadCell.
 */
export function takeRows(
  table: Table,
  reading: Reading,
  take: (row: Row) => boolean | { unread: string },
): void {
  const named = [...table.keys.entries()].filter(([, key]) => key);
  const isHeader = ({ cells }: Row) => named.every(([index, key]) => key === keyOf(cells[index] ?? ''));
  for (const row of table.rows) {
    try {
      if (row.damage) throw new BadCell(undefined, row.damage);
      const outcome = !isHeader(row) && take(row);
      if (outcome === true) reading.taken++;
      else reading.notes.push({ line: row.line, reason: outcome ? outcome.unread : NOTHING_TO_IMPORT });
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      reading.problems.push(remarkAt(table, row.line, error.index, error.reason));
    }
  }
}
