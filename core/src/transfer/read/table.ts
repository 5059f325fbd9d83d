import Papa from 'papaparse';
import { forEachPausing, type Pause } from '../../store';
import type { Note } from './collect';
import { BadCell, quoted, UnreadableFile, type Reading, type Remark } from './reading';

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

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 20_000;
/** Over fifty years of a busy diary. */
const MAX_LINES = 200_000;

/** A scale after a name, as in `Mood (1-5)`, is no part of it. */
const keyOf = (name: string) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(1 to|out of) 5\b|[^a-z]/g, '');
export const isBlank = (cell: string) => cell.trim() === '';

/** Finds the delimiter and the header together, since a title above the header misleads a guess. */
export function tableOf(saved: string, isHeader: (keys: string[]) => boolean): Table | null {
  const text = saved.replace(/\r\n?/g, '\n');
  const lines = text.slice(0, HEADER_SEARCH_CHARACTERS).split('\n');
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
      const keys = cells.map(keyOf);
      if (!isHeader(keys)) continue;
      const rows = rowsOf(text.slice(offset + line.length + 1), delimiter, index + 2);
      return { header: { line: index + 1, cells }, keys, rows, endsMidLine: !text.endsWith('\n') };
    }
    offset += line.length + 1;
  }
  return null;
}

function rowsOf(text: string, delimiter: string, firstLine: number): Row[] {
  const rows: Row[] = [];
  let line = firstLine;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole file at once, before the limit on lines can stop it.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.some(({ code }) => code === 'MissingQuotes')) {
        throw new UnreadableFile(
          'cutOff',
          `This file is cut off, or a quote that opens on line ${line} never closes. Save or export it again.`,
        );
      }
      const last = cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), line);
      if (last > MAX_LINES) throw new UnreadableFile('tooLarge', 'This file has over 200,000 lines.');
      if (errors.length > 0) {
        const swallowed = last > line ? `, so lines ${line} to ${last} cannot be read` : '';
        rows.push({ line, cells, damage: `a quote is out of place${swallowed}` });
      } else if (!cells.every(isBlank)) rows.push({ line, cells });
      line = last + 1;
    },
  });
  return rows;
}

/** A last line that stops short, where no other does, has lost its end. */
export function refuseIfCutOff({ header, rows, endsMidLine }: Table, spareCells = 0): void {
  const width = header.cells.length;
  const last = rows[rows.length - 1];
  if (!last || !endsMidLine || rows.find((row) => row.cells.length < width - spareCells) !== last) return;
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

/** Accounts for every row: `take` throws a BadCell, says that there was nothing to take, or has taken it. */
export async function takeRows(
  table: Table,
  reading: Reading,
  pause: Pause,
  take: (row: Row) => boolean,
): Promise<void> {
  const isHeader = ({ cells }: Row) => table.keys.every((key, index) => key === keyOf(cells[index] ?? ''));
  await forEachPausing(table.rows, pause, (row) => {
    try {
      if (row.damage) throw new BadCell(undefined, row.damage);
      if (!isHeader(row) && take(row)) reading.taken++;
      else reading.notes.push({ line: row.line, reason: 'this row has nothing to import' });
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      reading.problems.push(remarkAt(table, row.line, error.index, error.message));
    }
  });
}
