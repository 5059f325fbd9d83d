// The formats that come as a table, whether in a CSV file or in a workbook's sheet.
import { clamp } from 'es-toolkit/math';
import { RATING_KEYS } from '../../journal';
import { UnreadableFile, type Reading, type ReadOptions } from './reading';
import type { Table } from './table';
import { holdsWords } from './whole-columns';

const DAYLIO_HEADERS = [
  'full_date,date,weekday,time,mood,activities,note',
  'full_date,date,weekday,time,mood,activities,note_title,note',
  'full_date,date,weekday,time,mood,activities,scales,note_title,note',
];

const has = (keys: string[], ...wanted: string[]) => wanted.every((key) => keys.includes(key));

const isBearable = (keys: string[]) =>
  has(keys, 'category', 'ratingamount') && (has(keys, 'date') || has(keys, 'dateformatted'));

function isHowWeFeel({ keys, rows }: Table): boolean {
  const hasOwnColumn = keys.some((key) => /^tags(people|places|events)$/.test(key));
  const hasOwnDates = /^\s*\d{4} \p{L}+ \p{L}+ \d/u.test(rows[0]?.cells[keys.indexOf('date')] ?? '');
  return has(keys, 'date', 'mood') && (hasOwnColumn || hasOwnDates);
}

/** A header with `date` and `mood` could be a spreadsheet's too: a diary's moods are words. */
function isDaylio(table: Table): boolean {
  const { keys } = table;
  if (has(keys, 'fulldate', 'mood')) return true;
  if (RATING_KEYS.some((key) => key !== 'mood' && has(keys, key))) return false;
  const hasDiaryColumn = ['year', 'weekday', 'time', 'activities'].some((key) => has(keys, key));
  return hasDiaryColumn && holdsWords(table, keys.indexOf('mood'));
}

export const isHeader = (keys: string[]) =>
  isBearable(keys) || has(keys, 'fulldate', 'mood') || RATING_KEYS.some((key) => has(keys, 'date', key));

/** Why no header was found, judged from the cells of the first row. */
export function noHeader(cells: readonly string[]): UnreadableFile {
  const [first = '', , , fourth = ''] = cells.map((cell) => cell.trim().slice(0, 40));
  const refusal = (message: string) => new UnreadableFile('unknownFormat', message);
  if (/\d{4}/.test(first) && /^\d\d?:\d\d/.test(fourth) && cells.length >= 5) {
    const header = DAYLIO_HEADERS[clamp(cells.length, 7, 9) - 7]!;
    const line = first.length === 4 ? header.replace('full_date', 'year') : header;
    return refusal(
      `This looks like a Daylio CSV that has lost its header. Export it again, or add this first line: ${line}`,
    );
  }
  if (/^(id|localDate|tagName|\[)$/.test(first)) {
    return refusal('This looks like one file from an export. Choose the whole ZIP instead.');
  }
  return refusal(
    'This is not a spreadsheet, or an export from this app, Daylio, Bearable, How We Feel or Pixy. A spreadsheet ' +
      'needs a header row with “date” and at least one of energy, mood, sleep, day and recovery.',
  );
}

export async function readTable(table: Table, options: ReadOptions): Promise<Reading> {
  if (table.rows.length === 0) throw new UnreadableFile('empty', 'This file has a header, but no rows.');
  if (isBearable(table.keys)) return (await import('./bearable')).readBearable(table, options);
  if (isHowWeFeel(table)) return (await import('./how-we-feel')).readHowWeFeel(table, options);
  if (isDaylio(table)) return (await import('./daylio')).readDaylio(table, options);
  return (await import('./spreadsheet')).readSpreadsheet(table, options);
}
