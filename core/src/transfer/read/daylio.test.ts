import { addDays, steadySchedule } from '../../calendar';
import { describeRemark, entriesOf, placeMoods } from '..';
import { DAYLIO } from '../testing/diaries';
import { entriesIn, named, read } from '../testing/files';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
const diary = (...rows) => [HEADER, ...rows].join('\n');
const ratingsOf = ({ checkins }) =>
  checkins.map((entry) => [entry.localDate, entry.kind, entry.mood ?? entry.day]);

test.each([
  'year,date,weekday,time,mood,activities,note\n2017,September 7,Thursday,21:10,good,swim,Cold',
  'year,date,weekday,time,mood,activities,note\n2017,7 września,czwartek,21:10,dobrze,swim,Cold',
  'full_date,date,weekday,time,mood,activities,note\n2017-09-07,7 September,Thursday,9:05 pm,Good ,swim ,Cold',
  `${HEADER}\n2017-09-07,7. September,Donnerstag,9:05\u202fPM,gut,swim,"",Cold`,
  `${HEADER}\n2017-09-07,September 7,Thursday,21:10,good,swim,Cold`,
  `${HEADER}\n2017-09-07,September 7,Thursday,21:10,good,swim,,,Cold`,
  `${HEADER}\n2017-09-07,September 7, 2017,Thursday,21:10,good,swim,,Cold`,
  `${HEADER}\n2017-09-07,September 7,21:10,good,swim,,Cold`,
  'full_date,date,weekday,time,mood,activities,scales,note_title,note\n2017-09-07,,,21:10,bien,swim,Sleep: 7,,Cold',
  'full_date,date,weekday,time,mood,activities,scales,note_title,note\n2017-09-07,,,21:10,bene,swim,Cold,',
  'full_date;mood;activities;note\n07.09.2017;good;swim;Cold',
])('each layout gives the same entry: %j', async (text) => {
  const entries = named(await entriesIn(text));
  expect(ratingsOf(entries)).toEqual([['2017-09-07', 'evening', 4]]);
  expect(entries.taglogs).toEqual(['2017-09-07 swim']);
  expect(entries.reflections).toEqual([{ localDate: '2017-09-07', text: 'Cold' }]);
});

test('an entry falls on the day and check-in that its time gives, and several are averaged', async () => {
  const text = diary(
    '2026-03-05,,,4:00 am,rad,,,',
    '2026-03-05,,,12:30 AM,awful,,,',
    '2026-03-04,,,16:00,bad,,,',
    '2026-03-04,,,15:59,meh,,,',
  );
  const { checkins } = await entriesIn(text);
  expect(checkins).toMatchObject([
    { localDate: '2026-03-05', kind: 'morning', mood: 5, day: null },
    { localDate: '2026-03-04', kind: 'evening', mood: null, day: 2 },
    { localDate: '2026-03-04', kind: 'morning', mood: 3, day: null },
  ]);
  expect(ratingsOf(await entriesIn(text, { schedule: steadySchedule('15:00') }))).toEqual([
    ['2026-03-04', 'evening', 5],
    ['2026-03-04', 'morning', 2],
  ]);
});

test('moods are listed with their counts, and the person can place or move any', async () => {
  const reading = await read(
    diary('2026-03-03,,,,Solid,,,', '2026-03-02,,,,meh,,,', '2026-03-01,,,, solid ,,,'),
  );
  expect(reading.moods).toEqual([
    { name: 'Solid', count: 2, rating: null },
    { name: 'meh', count: 1, rating: 3 },
  ]);
  const moods = placeMoods(reading.moods, new Map(Object.entries({ 'SOLID ': 4, meh: 2 })));
  expect(ratingsOf(entriesOf(reading, moods)).map(([, , rating]) => rating)).toEqual([4, 2, 4]);
});

test('titles and notes become one plain reflection, in the order written', async () => {
  const { reflections } = await entriesIn(
    diary(
      '2026-03-05,,,1:00 am,good,,,Late &amp; tired <3 a<b',
      '2026-03-04,,,9:00 am,good,,Start,"<b>Bold</b> move,<br>then tea"',
    ),
  );
  expect(reflections).toEqual([
    { localDate: '2026-03-04', text: 'Start\nBold move,\nthen tea\n\nLate & tired <3 a<b' },
  ]);
});

test('an activity on or before hard days is suggested as a drainer', async () => {
  const week = ['meh,wine', 'awful,', 'rad,swim', 'good,', 'awful,overtime', 'meh,', 'meh,'];
  const rows = Array.from({ length: 28 }, (_, day) => `${addDays('2026-03-02', day)},,,,${week[day % 7]},,`);
  expect(named(await entriesIn(diary(...rows))).tags).toEqual([
    { name: 'wine', kind: 'drainer' },
    { name: 'swim', kind: 'booster' },
    { name: 'overtime', kind: 'drainer' },
  ]);
});

test('a row with a wrong time is listed', async () => {
  const { problems, taken } = await read(diary('2026-03-04,,,25:00,good,,,', '2026-03-03,,,20:00,good,,,'));
  expect(problems.map(describeRemark)).toEqual([
    'line 2, column 4 (time): “25:00” is not a time, such as 21:10 or 9:05 PM',
  ]);
  expect(taken).toBe(1);
});

test('a spreadsheet of numeric moods is not taken for a diary', async () => {
  expect((await read('year,date,weekday,mood\n2026,2026-03-04,Wednesday,4\n')).format).toBe('spreadsheet');
});

test('a scale is left out until it is given a rating, and can be reversed', async () => {
  const reading = await read(DAYLIO);
  expect(reading.scales).toMatchObject([
    { name: 'Stress', low: 1, high: 5 },
    { name: 'Pep', low: 1, high: 10 },
  ]);
  expect(reading.notes.map(describeRemark)).toEqual([
    'line 2, column 7 (scales): “Bed: 6:30” is not a rating, and is not imported',
  ]);
  expect(entriesOf(reading).checkins).toMatchObject([{ recovery: null }, { recovery: null }]);
  const uses = new Map([
    ['stress', { key: 'recovery', reversed: true }],
    ['Pep', { key: 'energy', reversed: false }],
  ]);
  expect(entriesOf(reading, reading.moods, uses).checkins).toMatchObject([
    { localDate: '2026-03-04', day: 4, recovery: 2 },
    { localDate: '2026-03-03', day: 3, recovery: 5 },
    { localDate: '2026-03-04', kind: 'morning', energy: 4 },
  ]);
});
