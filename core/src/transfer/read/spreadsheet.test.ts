import { describeRemark } from '..';
import { entriesIn, named, read } from '../testing/files';

const HEADER =
  'date,energy,mood,sleep,day,recovery,boosters,drainers,reflection,goal,sleep_minutes,steps,exercise_minutes,hrv_ms'.split(
    ',',
  );
const ROWS = [
  [
    '2026-03-04',
    '4',
    '4',
    '3',
    '2',
    '3',
    'Walk | Café',
    'Late meeting',
    'Long; day, "really"\nlong',
    'Leave by six',
    '395',
    '7210',
    '25',
    '41.2',
  ],
  ['2026-03-25', '', '', '', '5', '', 'walk', '', '', '', '0', '', '0', ''],
];
const quote = (cell) => (/[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const csv = (rows = [HEADER, ...ROWS], delimiter = ',') =>
  rows.map((row) => `${row.map(quote).join(delimiter)}\n`).join('');
const withCells = (change, delimiter = ',') =>
  csv([HEADER, ...ROWS.map((row) => row.map(change))], delimiter);
const withDates = (...dates) => csv([HEADER, ...ROWS.map((row, index) => [dates[index], ...row.slice(1)])]);
const problemsIn = async (text, options = {}) => (await read(text, options)).problems.map(describeRemark);

test('a row becomes check-ins, tags, texts and health values', async () => {
  const none = { energy: null, mood: null, sleep: null, day: null, recovery: null };
  expect(named(await entriesIn(csv()))).toMatchObject({
    checkins: [
      { ...none, localDate: '2026-03-04', kind: 'morning', energy: 4, mood: 4, sleep: 3 },
      { ...none, localDate: '2026-03-04', kind: 'evening', day: 2, recovery: 3 },
      { ...none, localDate: '2026-03-25', kind: 'evening', day: 5 },
    ],
    tags: [
      { name: 'Walk', kind: 'booster' },
      { name: 'Café', kind: 'booster' },
      { name: 'Late meeting', kind: 'drainer' },
    ],
    taglogs: ['2026-03-04 Walk', '2026-03-04 Café', '2026-03-04 Late meeting', '2026-03-25 Walk'],
    reflections: [{ localDate: '2026-03-04', text: 'Long; day, "really"\nlong' }],
    goals: [{ localDate: '2026-03-04', text: 'Leave by six', done: false }],
    healthdays: [
      { sleepMinutes: 395, steps: 7210, exerciseMinutes: 25, hrvMs: 41.2 },
      { sleepMinutes: null, steps: null, exerciseMinutes: 0, hrvMs: null },
    ],
  });
});

test.each(
  Object.entries({
    'semicolons and decimal commas': withCells((cell) => cell.replace('41.2', '41,2'), ';'),
    tabs: csv(undefined, '\t'),
    'numbers such as 3.0': withCells((cell) => (/^\d+$/.test(cell) ? `${cell}.0` : cell)),
    'thousands with a comma': withCells((cell) => cell.replace('7210', '7,210')),
    'thousands with a dot': withCells((cell) => cell.replace('7210', '7.210'), ';'),
    'units and wide digits': withCells((cell) =>
      cell.replace('41.2', '41.2 ms').replace('395', '３９５ min'),
    ),
    'N/A for a missing number': withCells((cell, column) => (!cell && column < 6 ? '#N/A' : cell)),
    'a byte-order mark and CRLF': `\ufeff${csv().replaceAll('\n', '\r\n')}`,
    'old Mac line ends': csv().replaceAll('\n', '\r'),
    'no final line break': csv().trimEnd(),
    'empty rows': csv([[], HEADER, HEADER.map(() => ''), ROWS[0], [], ROWS[1], []]),
    'a title above the header': `My mood, by date, 2026\n\n${csv(undefined, ';')}`,
    'a total under the rows': `${csv()}Average,4\n`,
    'extra columns': csv(
      [HEADER, ...ROWS].map((row, at) => [at ? '2026' : 'Year', ...row, at ? 'x' : 'Activities']),
    ),
    'columns in another order and case': csv(
      [HEADER.map((name) => ` ${name.toUpperCase().replace('_', ' ')} `), ...ROWS].map((row) =>
        [...row].reverse(),
      ),
    ),
    'a tag typed another way': withCells((cell) => cell.replace('walk', 'ｗａｌｋ.')),
    'a row saved twice': csv([HEADER, ...ROWS, ROWS[0]]),
    'day-first dates': withDates('04/03/2026', '25/03/2026'),
    'month-first dates': withDates('3/4/26', '3/25/26'),
    'dotted dates': withDates('4.3.2026', '25.03.2026'),
    'named months': withDates('Wednesday, 4th March 2026', 'Mar 25, 2026'),
    'named months in other languages': withDates('4. März 2026', '25 de marzo de 2026'),
    'short dates from Excel': withDates('04-Mar-26', '2026/3/25'),
    'dates with a time': withDates('2026-03-04T00:00:00Z', '25/03/2026 00:00'),
    'dates as serial numbers': withDates('46085', '46106'),
  }),
)('a file with %s reads as the clean one does', async (_, text) => {
  expect(await problemsIn(text)).toEqual([]);
  expect(named(await entriesIn(text))).toEqual(named(await entriesIn(csv())));
});

describe('day and month', () => {
  const doubtful = withDates('04/03/2026', '05/03/2026');

  test('are never guessed', async () => {
    await expect(read(doubtful)).rejects.toMatchObject({
      code: 'ambiguousDates',
      message: expect.stringContaining('“04/03/2026” on line 2 could be 4 March 2026 or 3 April 2026'),
    });
    await expect(read(withDates('25/03/2026', '03/26/2026'))).rejects.toThrow('written in two ways');
  });

  test.each([
    ['day-first', '2026-03-04'],
    ['month-first', '2026-04-03'],
  ])('follow the order given: %s', async (dateOrder, localDate) => {
    expect((await entriesIn(doubtful, { dateOrder })).checkins[0].localDate).toBe(localDate);
  });
});

test('a wrong row is left out whole, and listed with its line and column', async () => {
  const text = [
    'Title',
    'date,energy,reflection,sleep_minutes',
    '2026-03-01,4,"two\nlines",',
    '2026-03-02,7,kept out,',
    '2026-02-30,3,,',
    '2026-03-03,3.5,,',
    '2026-03-01,2,,',
    '2026-03-04,3,,7.5',
    '2026-03-05,3,a,b,c',
    '2026-03-11,3,,',
    '1899-03-11,3,,',
    ',3,,',
  ].join('\n');
  const reading = await read(text, { today: '2026-03-10' });
  expect(reading.problems.map(describeRemark)).toEqual([
    'line 5, column 2 (energy): “7” is not a whole number from 1 to 5',
    'line 6, column 1 (date): “2026-02-30” is not a date that exists, such as 2026-03-04',
    'line 7, column 2 (energy): “3.5” is not a whole number from 1 to 5',
    'line 8, column 1 (date): line 3 has a different morning check-in for the same date',
    'line 9, column 4 (sleep_minutes): “7.5” looks like hours, and this column takes minutes',
    'line 10: this row has more cells than the header, so they may have slipped',
    'line 11, column 1 (date): 11 March 2026 is in the future',
    'line 12, column 1 (date): 11 March 1899 is before 1900',
    'line 13, column 1 (date): the date is missing',
  ]);
  expect(reading.entries.checkins).toHaveLength(1);
  expect(reading.entries.reflections).toEqual([{ localDate: '2026-03-01', text: 'two\nlines' }]);
});

test('the experiment column makes one experiment, whatever the order of the rows', async () => {
  const rows = [
    '2026-03-04,4,Off',
    '2026-03-02,4,on',
    '2026-03-03,4,',
    '2026-03-05,4,maybe',
    '2024-03-05,4,on',
  ];
  const text = ['date,energy,experiment', ...rows].join('\n');
  expect((await entriesIn(text)).experiments).toMatchObject([
    { localDate: '2026-03-02', plan: '1-0'.padEnd(28, '-') },
  ]);
  expect(await problemsIn(text)).toEqual([
    'line 5, column 3 (experiment): “maybe” is not on or off',
    'line 6, column 3 (experiment): a file holds one experiment, and this day is over a year from its others',
  ]);
});

test('a stray quote names every line that it swallows', async () => {
  const text =
    'date,day,reflection\n2026-03-01,4,"No" he said\n2026-03-02,3,\n2026-03-03,3,"ok"\n2026-03-04,2,\n';
  expect(await problemsIn(text)).toEqual(['line 2: a quote is out of place, so lines 2 to 4 cannot be read']);
});

test('long text is shortened by whole characters, and that is said', async () => {
  const { entries, shortened } = await read(
    `date,day,reflection,boosters\n2026-03-01,4,${'é🙂'.repeat(25_001)},${'w'.repeat(41)}\n`,
  );
  expect(entries.reflections[0].text).toBe('é🙂'.repeat(25_000));
  expect(entries.tags[0].name).toBe('w'.repeat(40));
  expect(shortened.map(({ line, column }) => [line, column.name])).toEqual([
    [2, 'reflection'],
    [2, 'boosters'],
  ]);
});

test('a misspelt column and an unfilled row are pointed out', async () => {
  const { notes } = await read('date,day,enrgy\n2026-03-01,4,2\n2026-03-02,,\n');
  expect(notes.map(describeRemark)).toEqual([
    'line 1, column 3 (enrgy): this column is not imported',
    'line 3: this row has nothing to import',
  ]);
});
