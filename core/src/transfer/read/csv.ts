import Papa from 'papaparse';
import { FILE_LIMITS, refuseOver } from './limits';
import { UnreadableFile, type Reading, type ReadOptions } from './reading';
import { isBlank, keyOf, tableOf, type Row } from './table';
import { isHeader, noHeader, readTable } from './table-formats';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 20_000;

/** Counts a sign in a text, and stops as soon as the count passes `most`. */
function countIn(text: string, sign: string, most = Infinity): number {
  let count = 0;
  for (let at = text.indexOf(sign); at >= 0 && count <= most; at = text.indexOf(sign, at + 1)) count++;
  return count;
}

/** Counted before parsing, because the parser builds a whole row before it can be stopped. */
function refuseIfRepeated(text: string, sign: string, limit: number, what: string): void {
  refuseOver(countIn(text, sign, limit), limit, what);
}

const cellsOf = (line: string, delimiter?: string) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];

function rowsOf(text: string, delimiter: string, firstLine: number): Row[] {
  refuseIfRepeated(text, delimiter, FILE_LIMITS.cells, 'cells');
  refuseIfRepeated(text, '"', FILE_LIMITS.cells, 'quotation marks');
  const rows: Row[] = [];
  let line = firstLine;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      if (errors.some(({ code }) => code === 'MissingQuotes')) {
        throw new UnreadableFile(
          'cutOff',
          `This file is cut off, or a quote that opens on line ${line} never closes. Save or export it again.`,
        );
      }
      const last = cells.reduce((sum, cell) => sum + countIn(cell, '\n'), line);
      if (errors.length > 0) {
        const swallowed = last > line ? `, so lines ${line} to ${last} cannot be read` : '';
        rows.push({ line, cells: [], damage: `a quote is out of place${swallowed}` });
      } else if (!cells.every(isBlank)) rows.push({ line, cells });
      line = last + 1;
    },
  });
  return rows;
}

/** Finds the delimiter and the header together, since a title above the header misleads a guess. */
export function readCsv(saved: string, options: ReadOptions): Promise<Reading> {
  for (const end of '\r\n') refuseIfRepeated(saved, end, FILE_LIMITS.lines, 'lines');
  const text = saved.replace(/\r\n?/g, '\n');
  const lines = text.slice(0, HEADER_SEARCH_CHARACTERS).split('\n');
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    offset += line.length + 1;
    for (const delimiter of DELIMITERS.filter((sign) => line.includes(sign))) {
      const cells = cellsOf(line, delimiter);
      if (!isHeader(cells.map(keyOf))) continue;
      const rows = rowsOf(text.slice(offset), delimiter, index + 2);
      return readTable(tableOf({ line: index + 1, cells }, rows, !text.endsWith('\n')), options);
    }
  }
  throw noHeader(cellsOf(lines.find((line) => !isBlank(line)) ?? ''));
}
