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

test.each(['Mood (1-5)', 'Mood (1 to 5)', 'mood out of 5', 'Mood /5'])(
  '%s is the mood column',
  async (name) => {
    expect((await read(sheet(`energy,${name}`, ['2,4']))).entries.checkins).toMatchObject([{ mood: 4 }]);
  },
);

test('whole hours under sleep_minutes are refused, and one very short night is not', async () => {
  const nights = (...values) =>
    read(
      sheet(
        'mood,sleep_minutes',
        values.map((value) => `4,${value}`),
      ),
    );
  await expect(nights(7, 8, 6)).rejects.toThrow('looks like hours, starting at line 2, column 3');
  expect((await nights(420, 20, 390)).entries.healthdays).toHaveLength(3);
});

test('a dash among numbered moods does not make a sheet a diary, and “None” is no tag', async () => {
  const rows = ['Mon,4,None', 'Tue,-,N/A', 'Wed,2,Walk'];
  const { format, entries } = await read(sheet('weekday,mood,boosters', rows));
  expect(format).toBe('spreadsheet');
  expect(entries).toMatchObject({ checkins: [{ mood: 4 }, { mood: 2 }], tags: [{ name: 'Walk' }] });
});

test('dates that start with a two-digit year are refused, and those that end with one are read', async () => {
  await expect(read('date,mood\n26-03-04,4\n26-03-05,3\n')).rejects.toThrow('in full, as in 2026-03-04');
  const { checkins } = (await read('date,mood\n30-12-25,4\n31-12-25,3\n01-01-26,3\n')).entries;
  expect(checkins.map(({ localDate }) => localDate)).toEqual(['2025-12-30', '2025-12-31', '2026-01-01']);
});
