import { FILE_LIMITS, refuseOver } from './limits';
import { quoted, UnreadableFile, type Reading, type ReadOptions } from './reading';
import { keyOf, tableOf, type Row } from './table';
import { isHeader, noHeader, readTable } from './table-formats';
import { sheetsOf } from './xlsx';

const HEADER_SEARCH_ROWS = 100;

/** A sheet stores no empty cells at the end of a row, and a short row would look as if it had lost one. */
function underHeader(rows: Row[], { cells: { length: width } }: Row): Row[] {
  refuseOver(rows.length * width, FILE_LIMITS.cells, 'cells');
  for (const { cells } of rows) while (cells.length < width) cells.push('');
  return rows;
}

/** Reads the first sheet that has a header, as its CSV would be read. */
export async function readWorkbook(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  let firstRow: Row | undefined;
  let reading: Reading | undefined;
  for (const { name, rows } of sheetsOf(bytes)) {
    firstRow ??= rows[0];
    const at = rows.slice(0, HEADER_SEARCH_ROWS).findIndex(({ cells }) => isHeader(cells.map(keyOf)));
    const header = rows[at];
    if (!header) continue;
    const reason = `only the first sheet of ratings is read, so ${quoted(name)} is not imported`;
    if (reading) reading.notes.push({ line: header.line, reason });
    else reading = await readTable(tableOf(header, underHeader(rows.slice(at + 1), header), false), options);
  }
  if (reading) return reading;
  throw firstRow ? noHeader(firstRow.cells) : new UnreadableFile('empty', 'This workbook is empty.');
}
