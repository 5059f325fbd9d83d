// Checks of whole columns, which find one that holds something other than its name says.
import { RATINGS } from '../../journal';
import { isMissing, MOST_HOURS, numberIn } from './numbers';
import { quoted, UnreadableFile } from './reading';
import { describeRemark } from './remarks';
import { remarkAt, type Table } from './table';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)/i;
/**
 * A column is refused from this many odd values, and this share of its cells. Fewer are slips, which cost only
 * their own rows.
 */
const PATTERN = { count: 3, share: 0.1 };

function filledCells({ rows }: Table, index: number) {
  return rows
    .map(({ line, cells }) => ({ line, text: cells[index]?.trim() ?? '' }))
    .filter(({ text }) => !isMissing(text))
    .map((cell) => ({ ...cell, value: numberIn(cell.text) }));
}

/** `line 2, column 3 (sleep): “7.5”` */
const placeOf = (table: Table, index: number, { line, text }: { line: number; text: string }) =>
  describeRemark(remarkAt(table, line, index, quoted(text)));

export function holdsWords(table: Table, index: number): boolean {
  const cells = filledCells(table, index);
  return cells.filter(({ value }) => Number.isNaN(value)).length > cells.length / 2;
}

/** Many sheets have the weekday beside the date, under the same name as the evening's rating. */
export function holdsWeekdays(table: Table, index: number): boolean {
  const cells = filledCells(table, index);
  return cells.some(({ text }) => WEEKDAY.test(text)) && cells.every(({ value }) => Number.isNaN(value));
}

/** In a column out of 10, or in hours, the values up to 5 would pass as ratings and mean something else. */
export function refuseIfAnotherScale(table: Table, index: number): void {
  const cells = filledCells(table, index);
  const above = cells.filter(({ value }) => value > RATINGS.length);
  if (above.length < Math.max(PATTERN.count, PATTERN.share * cells.length)) return;
  throw new UnreadableFile(
    'unknownFormat',
    `Ratings go from 1 to 5, and one column has ${above.length} values above that, starting at ${placeOf(table, index, above[0]!)}. ` +
      'Convert that column, or rename it to leave it out.',
  );
}

/** Whole hours would pass as minutes, and make every night a short one. */
export function refuseIfHours(table: Table, index: number): void {
  const nights = filledCells(table, index).filter(({ value }) => value > 0);
  if (nights.length < PATTERN.count || nights.some(({ value }) => value > MOST_HOURS)) return;
  throw new UnreadableFile(
    'unknownFormat',
    `Sleep is read in minutes, and every value looks like hours, starting at ${placeOf(table, index, nights[0]!)}. ` +
      'Multiply that column by 60.',
  );
}
