import { unzipSync, zipSync } from 'fflate';
import { exportFiles, MAX_FILE_BYTES, sumUp, zipOf } from '..';
import { entriesIn, noEntries, PROFILE, read } from '../testing/files';
import { workbookOf, workbookParts, zipOfParts } from '../testing/workbooks';
import { FILE_LIMITS } from './limits';

const exported = (entries = noEntries()) => [...exportFiles(entries, PROFILE, '2026-06-01T10:00:00.000Z')];
const exportWith = async (name, text) =>
  zipOf([...(await exported()).filter((file) => file.name !== name), { name, text }]);
const sheet = (rows) => `date,mood,boosters\n${rows}\n`;
const names = (count) => Array.from({ length: count }, (_, at) => `t${at}`).join('|');

function workbookWith(row) {
  const parts = workbookParts({ Days: [['date', 'mood']] });
  const path = 'xl/worksheets/sheet1.xml';
  return zipOfParts({ ...parts, [path]: parts[path].replace('</sheetData>', `${row}$&`) });
}

/** A stored ZIP whose directory gives another unpacked size for one file. */
function claiming(zip, name, size) {
  const bytes = Buffer.from(zipSync(unzipSync(zip), { level: 0 }));
  bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 22);
  return bytes;
}

test.each([
  ['bytes', () => new Uint8Array(FILE_LIMITS.bytes + 1), '50 MB'],
  ['lines', () => `date,mood${'\n'.repeat(200_001)}`, '200,000 lines'],
  ['commas', () => sheet(','.repeat(4_000_001)), '4,000,000 cells'],
  ['cells in a row', () => sheet(`2026-03-04,3${','.repeat(1000)}`), '1,000 cells on line 2'],
  ['characters in a cell', () => sheet(`2026-03-04,3,${'a|'.repeat(50_001)}`), 'in one cell, on line 2'],
  ['tags', () => sheet(`2026-03-04,3,${names(2001)}`), '2,000 different tags'],
  ['logs', () => sheet(`2026-03-04,3,${'|'.repeat(99_000)}\n`.repeat(11)), '1,000,000 logs'],
  ['JSON values', () => exportWith('checkins.json', `[${'[0,0,0,0,0,0],'.repeat(900_000)}0]`), 'JSON values'],
  ['levels', () => exportWith('checkins.json', '['.repeat(51)), '50 levels'],
  ['entries', () => exportWith('checkins.json', `[${'0,'.repeat(1_000_000)}0]`), '1,000,000 entries'],
  ['Pixy items', () => `{"items":[${'0,'.repeat(200_000)}0]}`, '200,000 entries'],
  [
    'unpacked bytes',
    async () => claiming(zipOf(await exported()), 'goals.json', MAX_FILE_BYTES + 1),
    '250 MB',
  ],
  ['spaces', () => exportWith('goals.json', ' '.repeat(FILE_LIMITS.bytes + 1)), '100 times its packed size'],
  [
    'bytes in a sheet',
    () => claiming(workbookWith(''), 'xl/worksheets/sheet1.xml', FILE_LIMITS.bytes),
    '50 MB',
  ],
  [
    'cells up to a far corner',
    () => workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'cells',
  ],
])(
  'a file with too many %s is refused, with the limit',
  async (_, content, limit) => {
    await expect(read(await content())).rejects.toMatchObject({
      code: 'tooLarge',
      message: expect.stringContaining(limit),
    });
  },
  30_000,
);

test('formatting in a far corner of a workbook costs nothing', async () => {
  const rows = [
    ['date', 'mood'],
    ['2026-03-04', 3, null],
  ];
  expect((await read(workbookOf({ Days: rows }))).taken).toBe(1);
  const far =
    '<row r="2"><c r="A2"><v>46085</v></c><c r="B2"><v>3</v></c><c r="XFD2" s="1"/></row><row r="90000" ht="20"/>';
  expect((await read(workbookWith(far))).taken).toBe(1);
});

test('the files of an export that are never read do not count against its limit', async () => {
  const zip = zipOf(await exported(await entriesIn(sheet('2026-03-04,3,'))));
  expect((await entriesIn(claiming(zip, 'reflections.csv', MAX_FILE_BYTES + 1))).checkins).toHaveLength(1);
});

test('repeated problems are summed up by kind, with their lines', async () => {
  const rows = Array.from({ length: 40 }, (_, at) => (at === 20 ? '2026-03-04,9,' : `day ${at},3,`));
  const lines = sumUp((await read(sheet(rows.join('\n')))).problems);
  expect(lines).toHaveLength(4);
  expect(lines[2]).toMatch(/^line 4, .*“day 2”.*; 36 more like this, on lines 5 to 21, 23 to 41$/);
  expect(lines[3]).toContain('line 22, column 2 (mood)');
});
