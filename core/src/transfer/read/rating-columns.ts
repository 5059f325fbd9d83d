import { WEEKDAY_NAMES } from '../../calendar';
import { RATINGS } from '../../journal';
import { numberIn } from './numbers';
import { describeRemark, quoted, UnreadableFile } from './reading';
import { remarkAt, type Table } from './table';

const WEEKDAY = new RegExp(`^\\s*(${WEEKDAY_NAMES.map((name) => name.slice(0, 3)).join('|')})`, 'i');
/** Fewer values than this above the top rating are slips, and cost only their own rows. */
const ANOTHER_SCALE = { count: 3, share: 0.1 };

function cellsUnder({ rows }: Table, index: number) {
  return rows.map(({ line, cells }) => ({ line, text: cells[index] ?? '' }));
}

/** Many sheets have the weekday beside the date, under the same name as the evening's rating. */
export function holdsWeekdays(table: Table, index: number): boolean {
  const cells = cellsUnder(table, index);
  return cells.some(({ text }) => WEEKDAY.test(text)) && !cells.some(({ text }) => numberIn(text) >= 0);
}

/** In a column out of 10, or in hours, the values up to 5 would pass as ratings and mean something else. */
export function refuseIfAnotherScale(table: Table, index: number): void {
  const numbers = cellsUnder(table, index).filter(({ text }) => numberIn(text) >= 0);
  const above = numbers.filter(({ text }) => numberIn(text) > RATINGS.length);
  if (above.length < Math.max(ANOTHER_SCALE.count, ANOTHER_SCALE.share * numbers.length)) return;
  const { line, text } = above[0]!;
  const first = describeRemark(remarkAt(table, line, index, quoted(text.trim())));
  throw new UnreadableFile(
    'unknownFormat',
    `Ratings go from 1 to 5, and one column has ${above.length} values above that, starting at ${first}. ` +
      'Convert that column, or rename it to leave it out.',
  );
}
