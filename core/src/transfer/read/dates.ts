import { addDays, fullDate, isLocalDate, type LocalDate } from '../../calendar';
import { monthNamed, wordsOf } from './month-names';
import { BadCell, quoted, UnreadableFile, type DateOrder, type ReadOptions } from './reading';

const EARLIEST: LocalDate = '1900-01-01';
/** Day 0 of the numbers that a spreadsheet shows for a date with no format. */
const SERIAL_EPOCH: LocalDate = '1899-12-30';
/** Later than any clock, for callers that give no date of their own. */
const LATEST: LocalDate = '2099-12-31';
const TIME_OF_DAY = /[T\s]\d{1,2}:\d\d.*$/;
const LONGEST_DATE = 80;

/** What a date means in each order. A spelling that leaves no doubt means the same in both. */
type Meanings = Record<DateOrder, LocalDate | null>;

interface DateCell {
  line: number;
  text: string;
}

function dateOf(year: string, month: string, day: string): LocalDate | null {
  const century = Number(year) < 70 ? '20' : '19';
  const date = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

const certain = (date: LocalDate | null): Meanings => ({ 'day-first': date, 'month-first': date });

function meaningsOf(cell: string): Meanings {
  if (isLocalDate(cell)) return certain(cell);
  if (cell.length > LONGEST_DATE) return certain(null);
  const text = cell.normalize('NFKC').replace(TIME_OF_DAY, '').trim();
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return certain(addDays(SERIAL_EPOCH, parseInt(text, 10)));

  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  if (numbers.length === 2) {
    // The last such word, because `mar.` before the day is a Tuesday in French.
    const month = wordsOf(text).map(monthNamed).filter(Boolean).pop();
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return certain(month ? dateOf(year, String(month), day) : null);
  }
  if (numbers.length !== 3) return certain(null);
  if (first.length === 4) return certain(dateOf(first, second, third));
  return { 'day-first': dateOf(third, second, first), 'month-first': dateOf(third, first, second) };
}

/** The order that the column proves, from dates such as 25/03/2026 that exist in only one. */
function orderOf(cells: readonly DateCell[]): DateOrder {
  const proofs: Partial<Record<DateOrder, string>> = {};
  let doubt: { place: string; dayFirst: LocalDate; monthFirst: LocalDate } | undefined;
  for (const { line, text } of cells) {
    if (/^\d{4}/.test(text)) continue;
    const { 'day-first': dayFirst, 'month-first': monthFirst } = meaningsOf(text);
    if (dayFirst === monthFirst) continue;
    const place = `${quoted(text)} on line ${line}`;
    if (!dayFirst || !monthFirst) proofs[dayFirst ? 'day-first' : 'month-first'] ??= place;
    // No country that writes dates with dots puts the month first.
    else if (!/\d\. ?\d+\. ?\d/.test(text)) doubt ??= { place, dayFirst, monthFirst };
  }
  if (proofs['day-first'] && proofs['month-first']) {
    throw new UnreadableFile(
      'ambiguousDates',
      `The dates are written in two ways: ${proofs['day-first']} has the day first, and ${proofs['month-first']} the month.`,
    );
  }
  if (proofs['month-first']) return 'month-first';
  if (proofs['day-first'] || !doubt) return 'day-first';
  throw new UnreadableFile(
    'ambiguousDates',
    `Day and month cannot be told apart: ${doubt.place} could be ${fullDate(doubt.dayFirst)} or ${fullDate(doubt.monthFirst)}.`,
  );
}

/** `26-03-04` and `26-03-05` read as two days a year apart, and are far more likely to be next to each other. */
function refuseIfYearFirst(cells: readonly DateCell[]): void {
  const short = cells.flatMap((cell) => {
    const [, first, second, third] = /^(\d\d)\D(\d\d?)\D(\d\d?)(?!\d)/.exec(cell.text) ?? [];
    return first && second && third ? { ...cell, first, third, yearFirst: dateOf(first, second, third) } : [];
  });
  const distinct = (part: 'first' | 'third') => new Set(short.map((cell) => cell[part])).size;
  const [example] = short;
  if (!example?.yearFirst || short.some(({ yearFirst }) => !yearFirst)) return;
  if (distinct('first') >= distinct('third')) return;
  throw new UnreadableFile(
    'unknownFormat',
    `The dates seem to start with a two-digit year, as ${quoted(example.text)} does on line ${example.line}. Write years in full, as in ${example.yearFirst}.`,
  );
}

/** The time that follows a date in one cell, or nothing. */
export const timeAfterDate = (cell: string) =>
  (cell.length > LONGEST_DATE ? '' : TIME_OF_DAY.exec(cell.normalize('NFKC'))?.[0].slice(1)) ?? '';

/** Why the journal cannot hold a date, if it cannot. */
export function outOfRange(date: LocalDate, latest: LocalDate = LATEST): string | null {
  if (date < EARLIEST) return `${fullDate(date)} is before 1900`;
  return date > latest ? `${fullDate(date)} is in the future` : null;
}

/** Looks at a whole column first, and gives a reader for its cells. */
export function dateReader(
  cells: readonly DateCell[],
  column: number,
  options: ReadOptions,
): (text: string) => LocalDate {
  refuseIfYearFirst(cells);
  const order = options.dateOrder ?? orderOf(cells);
  return (text) => {
    if (!text) throw new BadCell(column, 'the date is missing');
    const date = meaningsOf(text)[order];
    if (!date) throw new BadCell(column, `${quoted(text)} is not a date that exists, such as 2026-03-04`);
    return date;
  };
}
