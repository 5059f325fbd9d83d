import { strFromU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { FILE_LIMITS, refuseOver } from './limits';
import { quoted, UnreadableFile, type Reading, type ReadOptions } from './reading';
import { isBlank, keyOf, tableOf, type Row } from './table';
import { isHeader, noHeader, readTable } from './table-formats';
import { unpack } from './zip-file';

const NEEDED_PART = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;
/** A row's or a cell's address, and the end of its tag if it holds nothing. */
const ADDRESS = /\br\s*=\s*["']([^"']{0,12})["']?((?: [\w:]+="[^"<>]*"){0,20} ?\/>)?/g;
const HEADER_SEARCH_ROWS = 100;

const damaged = () =>
  new UnreadableFile('cutOff', 'This workbook is damaged. Open it and save it again, or save it as CSV.');

/** The library fills in every cell up to the last one used, so a single far corner would take gigabytes. */
function cellsSpannedBy(sheet: string): number {
  let [rows, usedRows, usedColumns] = [0, 0, 0];
  for (const [, address, isEmpty] of sheet.matchAll(ADDRESS)) {
    const [, letters, row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address!) ?? [];
    if (letters === undefined) throw damaged();
    rows = Math.max(rows, Number(row));
    if (isEmpty) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    usedRows = Math.max(usedRows, Number(row));
    usedColumns = Math.max(usedColumns, column);
  }
  return Math.max(rows, usedRows * usedColumns);
}

async function sheetsOf(bytes: Uint8Array) {
  const parts = unpack(bytes, (path) => NEEDED_PART.test(path), FILE_LIMITS.bytes);
  let cells = 0;
  for (const content of Object.values(parts)) {
    const xml = strFromU8(content);
    if (xml.includes('sheetData')) refuseOver((cells += cellsSpannedBy(xml)), FILE_LIMITS.cells, 'cells');
  }
  // Packed again without compression: the library would unpack in a web worker, which a phone does not have.
  const stored = zipSync(parts, { level: 0, mtime: '2000-01-01' });
  return readXlsxFile(stored.buffer as ArrayBuffer, { trim: false }).catch(() => {
    throw damaged();
  });
}

/** A cell as a CSV file would hold it. */
function textOf(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // A time is stored as a fraction of a day, and can fall just short of its second.
  const stamp = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '';
  const [date, time] = [stamp.slice(0, 10), stamp.slice(11, 16)];
  // A time with no date falls on the first day of the workbook's calendar.
  if (date === '1899-12-30' || date === '1904-01-01') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function rowsOf(sheet: readonly unknown[][]): Row[] {
  let characters = 0;
  return sheet.flatMap((values, index) => {
    const cells = values.map(textOf);
    // One long text can fill any number of cells, at a few bytes each.
    for (const cell of cells) characters += cell.length;
    refuseOver(characters, FILE_LIMITS.bytes, 'characters');
    return cells.every(isBlank) ? [] : [{ line: index + 1, cells }];
  });
}

/** Reads the first sheet that has a header. A row's number stands for its line. */
export async function readWorkbook(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  let firstRow: Row | undefined;
  const sheets = (await sheetsOf(bytes)).map(({ sheet, data }) => {
    const rows = rowsOf(data ?? []);
    firstRow ??= rows[0];
    const at = rows.slice(0, HEADER_SEARCH_ROWS).findIndex(({ cells }) => isHeader(cells.map(keyOf)));
    return { name: sheet, header: rows[at], rows: rows.slice(at + 1) };
  });
  if (!firstRow) throw new UnreadableFile('empty', 'This workbook is empty.');
  const [first, ...others] = sheets.filter(({ header }) => header);
  if (!first?.header) throw noHeader(firstRow.cells);
  refuseOver(first.rows.length, FILE_LIMITS.lines, 'rows');
  const reading = await readTable(tableOf(first.header, first.rows, false), options);
  for (const { name, header } of others) {
    const reason = `only the first sheet of ratings is read, so ${quoted(name)} is not imported`;
    reading.notes.push({ line: header!.line, reason });
  }
  return reading;
}
