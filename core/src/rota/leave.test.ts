import { addDays, datesEnding } from '../calendar';
import { journalOf } from '../journal';
import { all, entriesFrom, run } from '../journal/testing/builders';
import { historyOf } from '../scoring';
import { leaveEffects, leaveWords, spellsOf, strainByKind } from '.';

const MONDAY = '2026-06-01';
const times = (count, day) => Array(count).fill(day);
const marks = (kind, first, count) =>
  datesEnding(addDays(first, count - 1), count).map((localDate) => ({ localDate, kind }));
/** Two working weeks, with the weekends left unmarked. */
const FORTNIGHT = [...marks('leave', '2026-06-15', 5), ...marks('leave', '2026-06-22', 5)];

function lived(days, more = {}) {
  const journal = journalOf({ ...entriesFrom(run(MONDAY, days)), daymarks: FORTNIGHT, ...more });
  return { journal, history: historyOf(journal.days), today: addDays(MONDAY, days.length - 1) };
}

function said(days) {
  const { journal, history, today } = lived(days);
  return leaveEffects(journal, history, { first: MONDAY, last: today }, today).map(
    (effect) => leaveWords(effect, today).sentence,
  );
}

test('a weekend does not break a spell of leave, and a working day does', () => {
  const { journal } = lived([], { daymarks: [...marks('leave', '2026-06-30', 1), ...FORTNIGHT] });
  expect(spellsOf(journal, 'leave')).toEqual([
    { first: '2026-06-15', last: '2026-06-26' },
    { first: '2026-06-30', last: '2026-06-30' },
  ]);
});

const HARD = times(14, all(2));
test.each([
  ['says nothing until work begins again', [...HARD, ...times(14, all(4))], []],
  [
    'says how far the score fell and how fast it came back',
    [...HARD, ...times(14, all(4)), ...HARD],
    ['The score fell from 75 to 25. It was back near 75 after 8 days.'],
  ],
  [
    'says where a score that has not come back stands',
    [...HARD, ...times(14, all(4)), ...times(10, all(3))],
    ['The score fell from 75 to 25. It was 49 after 10 days back.'],
  ],
  [
    'takes the first check-in back, when there was none on leave',
    [...HARD, ...times(14, null), all(4)],
    ['The score fell from 75 to 60.'],
  ],
  ['does not call a level score a fall', times(30, all(2)), ['The score stayed near 75.']],
  ['owns up to a rise', [...times(14, all(4)), ...HARD, all(2)], ['The score rose from 25 to 75.']],
  [
    'says nothing with no score from just before',
    [...times(9, all(2)), ...times(5, null), ...times(20, all(4))],
    [],
  ],
])('after leave it %s', (_name, days, sentences) => {
  expect(said(days)).toEqual(sentences);
});

test('strain by kind is of each day’s own ratings, and leaves out days of no known kind', () => {
  const { journal, history, today } = lived([all(5), all(3), all(3), all(1), null, all(4), all(5)], {
    rotas: [{ localDate: '2026-06-02', cycle: 'WWNNOOOO' }],
  });
  expect(strainByKind(journal, history, { first: MONDAY, last: today })).toEqual([
    { kind: 'work', days: 2, mean: 50 },
    { kind: 'night', days: 1, mean: 100 },
    { kind: 'off', days: 2, mean: 13 },
  ]);
});
