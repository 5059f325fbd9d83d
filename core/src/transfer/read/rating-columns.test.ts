import { addDays } from '../../calendar';
import { read } from '../testing/files';

const sheet = (header, rows) =>
  `date,${header}\n${rows.map((row, day) => `${addDays('2026-03-02', day)},${row}\n`).join('')}`;

test('a day column of weekdays is left out, and the ratings beside it are taken', async () => {
  const { entries, problems, notes } = await read(sheet('Day,energy', ['Monday,4', 'Tue,2', ',3']));
  expect(entries.checkins).toMatchObject([4, 2, 3].map((energy) => ({ kind: 'morning', energy })));
  expect(problems).toEqual([]);
  expect(notes).toMatchObject([{ column: { name: 'Day' }, reason: 'this column is not imported' }]);
});

test('a weekday among the ratings of the day is a wrong cell', async () => {
  expect((await read(sheet('day', ['4', 'Tuesday']))).problems).toMatchObject([{ line: 3 }]);
});

test.each([
  ['ratings out of 10', 'mood', [4, 8, 5, 7, 9], 'line 3, column 2 (mood): “8”'],
  ['sleep in hours', 'sleep', [7.5, 5, 6, 8], 'line 2, column 2 (sleep): “7.5”'],
])('a column of %s is refused, and its low values are not taken as ratings', async (_, name, rows, place) => {
  await expect(read(sheet(name, rows))).rejects.toThrow(`3 values above that, starting at ${place}`);
});

test('a few slips in a long column cost only their own rows', async () => {
  const { taken, problems } = await read(sheet('mood', [44, 7, 33, ...Array(40).fill(4)]));
  expect([taken, problems.length]).toEqual([40, 3]);
});
