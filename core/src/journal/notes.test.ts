import { dateForGoal, goalChanges, goalTick, reflectionChanges, roomFor } from './notes';

const localDate = '2026-03-04';
const ticked = { localDate, text: 'Walk', done: true };

test('a ticked goal that is replaced is not done, and one whose case is mended still is', () => {
  expect(goalChanges(localDate, ticked, 'Swim')).toEqual([
    { table: 'goals', put: { localDate, text: 'Swim', done: false }, startedFrom: 'Walk' },
  ]);
  expect(goalChanges(localDate, ticked, 'walk')).toMatchObject([{ put: { done: true } }]);
  expect(goalTick(ticked, false)).toMatchObject({ put: { text: 'Walk', done: false }, startedFrom: 'Walk' });
});

describe.each([
  ['goals', goalChanges],
  ['reflections', reflectionChanges],
])('%s', (table, changes) => {
  const stored = { localDate, text: 'From elsewhere', done: false };

  test('a change names the text that the person saw, not the one stored since', () => {
    expect(changes(localDate, stored, 'Mine', 'Seen')).toMatchObject([
      { table, put: { text: 'Mine' }, startedFrom: 'Seen' },
    ]);
    expect(changes(localDate, stored, ' ', 'Seen')).toEqual([
      { table, remove: { localDate }, startedFrom: 'Seen' },
    ]);
  });

  test('a text left as it was undoes neither an edit nor a deletion made elsewhere', () => {
    expect(changes(localDate, stored, 'Seen ', 'Seen')).toEqual([]);
    expect(changes(localDate, undefined, 'Seen', 'Seen')).toEqual([]);
    expect(changes(localDate, stored, '', '')).toEqual([]);
  });
});

test('the limit binds only what is added to a text that is already past it', () => {
  expect(roomFor('🌿'.repeat(120), 120)).toBe(120);
  expect(roomFor('a'.repeat(20_000), 1000)).toBe(21_000);
});

test("a suggestion taken in the evening is tomorrow's goal", () => {
  expect(dateForGoal({ localDate, kind: 'morning' })).toBe(localDate);
  expect(dateForGoal({ localDate, kind: 'evening' })).toBe('2026-03-05');
});
