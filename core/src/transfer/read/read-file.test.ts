import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { parseEntry } from '../../journal';
import { entriesOf, exportFiles, UnreadableFile, zipOf } from '..';
import { entriesIn, longDiary, PROFILE, read } from '../testing/files';
import { BEARABLE, DAYLIO, HOW_WE_FEEL, PIXY } from '../testing/diaries';
import { workbookParts, zipOfParts } from '../testing/workbooks';

const SHEET =
  'date,energy,day,boosters,reflection,steps\n2026-03-04,4,2,Walk,"Long, day",7210\n05/13/2026,1,,Café,,\n';
const exported = async () => [...exportFiles(await entriesIn(SHEET), PROFILE, '2026-06-01T10:00:00.000Z')];
const edited = async (name, change) =>
  zipOf((await exported()).map((file) => (file.name === name ? { name, text: change(file.text) } : file)));

test.each([
  ['nothing', () => '\ufeff \r\n', 'is empty'],
  ['only a header', () => 'date,mood\n', 'no rows'],
  ['a letter', () => 'Dear diary,\nall is well\n', 'needs a header row'],
  ['Windows-1252', () => Buffer.from(SHEET, 'latin1'), 'CSV UTF-8'],
  ['UTF-16', () => Buffer.from(`\ufeff${SHEET}`, 'utf16le'), 'CSV UTF-8'],
  ['a cut inside a quote', () => SHEET.slice(0, SHEET.indexOf(' day')), 'cut off'],
  ['a cut between cells', () => SHEET.slice(0, -9), 'cut off'],
  ['two columns of one name', () => 'date,mood,Mood\n2026-03-04,1,5\n', 'two columns named “mood”'],
  ['a broken workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<x/>') }), 'workbook is damaged'],
  ['a Numbers workbook', () => zipSync({ 'Index/Document.iwa': strToU8('x') }), 'Save it as .xlsx'],
  ['an .xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx'],
  [
    'a diary’s rows and no header',
    () => DAYLIO.replace(/.*\n/, ''),
    `Daylio CSV that has lost its header. Export it again, or add this first line: ${DAYLIO.split('\n')[0]}`,
  ],
  ['half a Pixy export', () => PIXY.slice(0, 90), 'cut off'],
  ['other JSON', () => '{"entries": []}', 'not a Pixy export'],
  ['a Daylio backup', () => zipSync({ 'backup.daylio': strToU8('e30=') }), 'export your entries as CSV'],
  ['one file of an export', async () => (await exported())[3].text, 'whole ZIP'],
  ['half an export', async () => zipOf(await exported()).slice(0, 900), 'cut off'],
  ['an export without its tags', async () => zipOf((await exported()).slice(1)), 'tags.json is missing'],
  [
    'a newer export',
    () => edited('manifest.json', (text) => text.replace('"readableFrom": 2', '"readableFrom": 3')),
    'Update the app',
  ],
])('a file with %s is refused with its cause', async (_, content, cause) => {
  await expect(read(await content())).rejects.toThrow(cause);
});

test('an export that was unpacked and packed again in its folder still reads', async () => {
  const files = (await exported()).flatMap(({ name, text }) => [
    { name: `__MACOSX/export/._${name}`, text: '\0' },
    { name: `export/${name}`, text },
  ]);
  expect((await entriesIn(zipOf(files))).checkins).toHaveLength(3);
});

test('a wrong entry in an export is listed by file and line, and the rest is taken', async () => {
  const reading = await read(
    await edited('checkins.json', (text) => text.replace('"energy":4', '"energy":7')),
  );
  expect(reading.problems).toEqual([
    { file: 'checkins.json', line: 2, reason: 'energy is missing or not valid' },
  ]);
  expect(reading.entries.checkins).toHaveLength(2);
});

test('a change that still reads as an entry is pointed out', async () => {
  const { notes } = await read(
    await edited('checkins.json', (text) => text.replace('"energy":4', '"energy":5')),
  );
  expect(notes).toMatchObject([
    { file: 'checkins.json', reason: expect.stringContaining('edited or damaged') },
  ]);
});

describe('fuzzing', () => {
  const SETTINGS = { seed: 7, numRuns: 400 };
  const pieces = fc.oneof(
    fc.constantFrom(
      '',
      '"',
      ',',
      ';',
      '\n',
      '\r',
      '|',
      '\0',
      '<br>',
      '&#xD800;',
      '&#0;',
      '/',
      '.',
      '99',
      '🙂',
      'null',
      '[',
      '}',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), pieces), { minLength: 1, maxLength: 5 });
  const mutated = (sample, changes) =>
    changes.reduce((text, [at, cut, piece]) => {
      const place = at % (text.length + 1);
      return text.slice(0, place) + piece + text.slice(place + cut);
    }, sample);

  const usesOf = ({ scales }) =>
    new Map(scales.map(({ name }) => [name, { key: 'recovery', reversed: true }]));

  /** Either a refusal with a cause, or entries that the journal accepts. */
  async function soundReading(content) {
    const reading = await read(content).catch((error) => expect(error).toBeInstanceOf(UnreadableFile));
    for (const [table, rows] of Object.entries(
      reading ? entriesOf(reading, reading.moods, usesOf(reading)) : {},
    )) {
      expect(rows.filter((row) => !parseEntry(table, row).success)).toEqual([]);
      expect(JSON.stringify(rows)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
    }
    return reading;
  }

  test.each([
    ['a spreadsheet', SHEET],
    ['a diary', `${longDiary(3, '2026-03-04', 5)}A <b>note</b>`],
    ['a diary with scales', DAYLIO],
    ['a Bearable file', BEARABLE],
    ['a How We Feel file', HOW_WE_FEEL],
    ['a Pixy file', PIXY],
  ])('%s with random damage never crashes or gives a bad entry', (_, sample) =>
    fc.assert(
      fc.asyncProperty(edits, async (changes) => void (await soundReading(mutated(sample, changes)))),
      SETTINGS,
    ),
  );

  test('an export with damaged JSON or bytes never crashes or gives a bad entry', async () => {
    const files = await exported();
    const json = files.filter(({ name }) => name.endsWith('.json'));
    const zip = Buffer.from(zipOf(json)).toString('latin1');
    await fc.assert(
      fc.asyncProperty(edits, fc.nat(json.length - 1), async (changes, which) => {
        const damaged = json.map((file, at) =>
          at === which ? { ...file, text: mutated(file.text, changes) } : file,
        );
        await soundReading(zipOf(damaged));
        const inPlace = changes.map(([at, , piece]) => [at, piece.length, piece]);
        await soundReading(Buffer.from(mutated(zip, inPlace), 'latin1'));
      }),
      { ...SETTINGS, numRuns: 150 },
    );
  }, 30_000);

  test('a workbook with a damaged part never crashes or gives a bad entry', () => {
    const parts = workbookParts({
      Days: [
        ['date', 'mood', 'boosters'],
        [new Date('2026-03-04'), 4, 'Walk'],
      ],
    });
    return fc.assert(
      fc.asyncProperty(edits, fc.constantFrom(...Object.keys(parts)), async (changes, path) => {
        await soundReading(zipOfParts({ ...parts, [path]: mutated(parts[path], changes) }));
      }),
      SETTINGS,
    );
  }, 30_000);

  test.each([
    'date,mood,day,boosters,reflection',
    'full_date,time,mood,activities,note',
    'date,time of day,category,rating/amount,notes',
    'Date,Mood,Tags (Events),Steps,Notes',
  ])('under %s, every row is taken or listed with its line', (header) => {
    const dates = fc.constantFrom('2026-03-04', '2026-03-05', '6 Mar 2026', '2026-13-01', 'soon');
    const cells = fc.constantFrom('', '3', '0', '21:10', 'good', 'Mood', 'a | b', '"x\ny"');
    const rows = fc.array(fc.tuple(dates, fc.array(cells, { maxLength: 6 })), {
      minLength: 1,
      maxLength: 8,
    });
    return fc.assert(
      fc.asyncProperty(rows, async (picked) => {
        const lines = picked.map(([date, rest]) => `${[date, ...rest].join(',')}\n`);
        const starts = lines.map((_, at) => 1 + lines.slice(0, at).join('').split('\n').length);
        const { taken, problems, notes } = await read(`${header}\n${lines.join('')}`);
        const listed = [...problems, ...notes].map(({ line }) => line);
        expect(starts).toEqual(expect.arrayContaining(listed));
        expect(taken + new Set(listed).size).toBe(picked.length);
      }),
      SETTINGS,
    );
  });
});
