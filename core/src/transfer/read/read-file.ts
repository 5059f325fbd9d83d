import { isZip, readArchive } from './archive';
import { isDaylio, isDaylioHeader, readDaylio } from './daylio';
import { refuseIfTooLarge, UnreadableFile, type Reading, type ReadOptions } from './reading';
import { isSpreadsheetHeader, readSpreadsheet } from './spreadsheet';
import { tableOf } from './table';
import { textOf } from './text';

function unknownFormat(text: string): UnreadableFile {
  const message = /^(\[\s*\{)?"?(id|localDate)"?[,:]/.test(text)
    ? 'This looks like one file from an export. Choose the whole ZIP instead.'
    : 'This is not an export from this app, a Daylio CSV or a spreadsheet saved as CSV. A spreadsheet needs ' +
      'a header row with “date” and at least one of energy, mood, sleep, day and recovery.';
  return new UnreadableFile('unknownFormat', message);
}

/** Reads any file that can be imported, whatever its name, or throws an UnreadableFile. */
export async function readFile(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  refuseIfTooLarge(bytes.length);
  if (isZip(bytes)) return readArchive(bytes, options);

  const text = textOf(bytes);
  if (!/\S/.test(text)) throw new UnreadableFile('empty', 'This file is empty.');
  await options.pause();
  const table = tableOf(text, (keys) => isSpreadsheetHeader(keys) || isDaylioHeader(keys));
  if (!table) throw unknownFormat(text);
  if (table.rows.length === 0) throw new UnreadableFile('empty', 'This file has a header, but no rows.');
  return isDaylio(table) ? readDaylio(table, options) : readSpreadsheet(table, options);
}
