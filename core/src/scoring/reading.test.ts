import { addDays, NO_DAY_KINDS } from '../calendar';
import { all, daysFrom, run } from '../journal/testing/builders';
import { historyOf, longChangeOn, readingCaveat, standingOn } from '.';

const TODAY = '2026-03-04';
const times = (count, day) => Array(count).fill(day);
const WATCH = { ...all(4), energy: 3, recovery: 3 };

test.each([
  ['a fall into Watch', [...times(14, all(2)), ...times(7, WATCH)], 'Though less so than last week.'],
  [
    'an easier month in Watch',
    [...times(28, all(2)), ...times(28, WATCH)],
    'Though less so than last month.',
  ],
  ['a rise within Low', [...times(14, all(5)), ...times(7, all(4))], 'Though less well than last week.'],
  ['a rise into Watch', [...times(14, all(5)), ...times(7, WATCH)], null],
  ['a level life', times(56, WATCH), null],
  ['a fall within High', [...times(14, all(1)), ...times(7, all(2))], null],
])('what follows the reading after %s', (_, days, caveat) => {
  const history = historyOf(daysFrom(run(addDays(TODAY, 1 - days.length), days)));
  expect(readingCaveat(standingOn(history, TODAY), longChangeOn(NO_DAY_KINDS, history, TODAY))).toBe(caveat);
});
