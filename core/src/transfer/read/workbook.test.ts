import { sumUp } from '..';
import { entriesIn, named, read } from '../testing/files';
import { workbookOf } from '../testing/workbooks';

const HEADER = ['Date', 'Energy', 'Boosters', 'HRV (ms)'];

test('the first sheet with a header reads as its CSV would, and a later one is pointed out', async () => {
  const workbook = workbookOf({
    Notes: [['Filled in each night']],
    March: [
      ['My month'],
      [],
      HEADER,
      [new Date('2026-03-04'), 4, 'Walk | Café', 41.2],
      ['5 March 2026', '2', null],
    ],
    April: [HEADER, [new Date('2026-04-01'), 1]],
  });
  const csv = 'date,energy,boosters,hrv_ms\n2026-03-04,4,Walk | Café,41.2\n2026-03-05,2,,\n';
  expect(named(await entriesIn(workbook))).toEqual(named(await entriesIn(csv)));
  expect(sumUp((await read(workbook)).notes)).toEqual([expect.stringContaining('“April” is not imported')]);
});

test('a wrong cell is listed by its row', async () => {
  const { problems } = await read(workbookOf({ Days: [HEADER, [], [new Date('2026-03-04'), 7]] }));
  expect(sumUp(problems)).toEqual(['line 3, column 2 (Energy): “7” is not a whole number from 1 to 5']);
});

test('a diary that was saved as a workbook keeps its times', async () => {
  const rows = [
    ['full_date', 'time', 'mood'],
    [new Date('2026-03-04'), new Date('1899-12-30T16:00Z'), 'good'],
    [new Date('2026-03-04'), new Date('1899-12-30T00:00Z'), 'bad'],
  ];
  expect((await entriesIn(workbookOf({ Diary: rows }))).checkins).toMatchObject([
    { localDate: '2026-03-04', day: 4 },
    { localDate: '2026-03-03', day: 2 },
  ]);
});
