import { sumUp } from '..';
import { entriesIn, named, read } from '../testing/files';
import { workbookOf, workbookParts, zipOfParts } from '../testing/workbooks';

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

test('other writers’ spellings read too: prefixes, no addresses, rich and inline text, formulas, 1904', async () => {
  const parts = workbookParts({ Days: [['date', 'mood', 'reflection', 'steps']] });
  const row = [
    '<x:c s="1"><x:v>44623</x:v></x:c>',
    '<x:c><x:f>AVERAGE(A1:A9)</x:f><x:v>2.9999999999999996</x:v></x:c>',
    '<x:c t="inlineStr"><x:is><x:r><x:t>Tea &amp; </x:t></x:r><x:r><x:t>&#x1F642;_x000D_\nok</x:t></x:r><x:rPh><x:t>no</x:t></x:rPh></x:is></x:c>',
    '<x:c s="2"><x:v>900</x:v></x:c>',
  ];
  const workbook = zipOfParts({
    ...parts,
    'xl/workbook.xml': parts['xl/workbook.xml'].replace('<sheets>', '<workbookPr date1904="1"/>$&'),
    'xl/styles.xml':
      '<styleSheet><numFmt numFmtId="164" formatCode="d mmm"/><numFmt numFmtId="165" formatCode="[Red]0 &quot;a day&quot;"/>' +
      '<cellXfs><xf/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': parts['xl/worksheets/sheet1.xml'].replace(
      '</sheetData>',
      `<x:row>${row.join('')}</x:row>$&`,
    ),
  });
  expect(await entriesIn(workbook)).toMatchObject({
    checkins: [{ localDate: '2026-03-04', mood: 3 }],
    reflections: [{ text: 'Tea & 🙂\nok' }],
    healthdays: [{ steps: 900 }],
  });
});
