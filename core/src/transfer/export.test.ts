import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { addDays } from '../calendar';
import { cleanText, DEFAULT_SETTINGS, foldName, journalOf, NO_RATINGS } from '../journal';
import { historyOf, scoresOf } from '../scoring';
import { countOf, exportFiles, planImport, RESTORED_TABLES, takenSettings, zipOf } from '.';
import { longSpreadsheet, noEntries, PROFILE, read } from './testing/files';

const NOW = '2026-06-01T10:00:00.000Z';
const filesOf = async (entries) =>
  Object.fromEntries(
    [...exportFiles({ ...noEntries(), ...entries }, PROFILE, NOW)].map(({ name, text }) => [name, text]),
  );

test('every table comes as JSON and CSV, also when empty, with a description and the version', async () => {
  const files = await filesOf({});
  const names = [...RESTORED_TABLES, 'imports', 'scores', 'profile'];
  expect(Object.keys(files).sort()).toEqual(
    [...names.flatMap((name) => [`${name}.csv`, `${name}.json`]), 'README.txt', 'manifest.json'].sort(),
  );
  expect(files['README.txt']).toContain('format version 2');
  for (const name of names) expect(files['README.txt']).toContain(`\n${name} `);
  expect(files['goals.csv']).toBe('\ufeffid,localDate,text,done,updatedAt\r\n');
  expect(JSON.parse(files['profile.json'])).toEqual({ ...PROFILE, ...DEFAULT_SETTINGS });
});

test.each(['=SUM(A1:A9), "quoted"\nsecond line, café 🙂', '+1', '-2\n-3', '@here', ' =1', '＝1'])(
  'a reflection such as %j reads back whole, and a spreadsheet runs no formula',
  async (text) => {
    const files = await filesOf({ reflections: [{ localDate: '2026-03-04', text }] });
    expect(JSON.parse(files['reflections.json'])[0].text).toBe(text);
    expect(Papa.parse(files['reflections.csv'], { header: true }).data[0].text).toBe(`'${text}`);
  },
);

const rating = fc.integer({ min: 1, max: 5 });
const text = (maxLength) => fc.string({ unit: 'binary', maxLength }).map(cleanText);
const localDate = fc.nat(25).map((day) => addDays('2026-02-20', day));
const id = fc.uuid({ version: 4 });
const createdAt = fc.constant('2026-02-01T07:30:00.123Z');
const record = (model) => fc.record(model, { noNullPrototype: true });
const dated = (model) =>
  fc.uniqueArray(record({ localDate, ...model }), { selector: (row) => row.localDate });
const checkIns = (kind, ratings) =>
  dated({ id, createdAt, ...ratings }).map((rows) => rows.map((row) => ({ ...NO_RATINGS, ...row, kind })));
const tags = fc.uniqueArray(
  record({
    id,
    name: text(40).filter(Boolean),
    kind: fc.constantFrom('booster', 'drainer'),
    archived: fc.boolean(),
  }),
  { comparator: (a, b) => a.id === b.id || foldName(a.name) === foldName(b.name), maxLength: 4 },
);
const journals = tags.chain((tags) =>
  record({
    tags: fc.constant(tags),
    taglogs: fc
      .tuple(...tags.map((tag) => dated({ id, tagId: fc.constant(tag.id) })))
      .map((logs) => logs.flat()),
    checkins: fc
      .tuple(
        checkIns('morning', { energy: rating, mood: fc.option(rating), sleep: fc.option(rating) }),
        checkIns('evening', { day: fc.option(rating), recovery: rating }),
      )
      .map((kinds) => kinds.flat()),
    goals: dated({ id, text: text(120), done: fc.boolean() }),
    reflections: dated({ id, text: text(1000) }),
    healthdays: dated({
      sleepMinutes: fc.option(fc.nat(1440)),
      steps: fc.option(fc.nat(1_000_000)),
      exerciseMinutes: fc.option(fc.nat(1440)),
      hrvMs: fc.option(fc.double({ min: 0, max: 1000, noNaN: true })),
      hrvMethod: fc.constantFrom('rmssd', 'sdnn'),
    }),
    insights: dated({
      id,
      createdAt,
      state: fc.constantFrom('new', 'tried', 'dismissed'),
      topic: fc.constant('lowSleep'),
      suggestionId: fc.constant('easy-walk'),
      answeredOn: fc.option(localDate),
    }),
  }),
);

test(
  'an export restores every entry and score to a new account, and adds nothing to its own',
  () =>
    fc.assert(
      fc.asyncProperty(journals, async (rows) => {
        const settings = { dayStart: '15:00', eveningReminder: '07:45' };
        const entries = {
          ...noEntries(),
          ...rows,
          settings: [{ ...DEFAULT_SETTINGS, ...settings, healthLinked: true }],
        };
        const files = [...exportFiles(entries, PROFILE, NOW)];
        const reading = await read(zipOf(files));
        const plan = planImport(reading.entries, noEntries());

        expect([...reading.problems, ...reading.notes]).toEqual([]);
        for (const table of RESTORED_TABLES)
          expect(new Set(plan.additions[table])).toEqual(new Set(entries[table]));
        expect(takenSettings(plan.settings)).toEqual(settings);
        const scores = JSON.parse(files.find(({ name }) => name === 'scores.json').text);
        expect(scores).toEqual(scoresOf(historyOf(journalOf(entries).days)));
        expect(scoresOf(historyOf(journalOf(plan.additions).days))).toEqual(scores);
        expect(countOf(planImport(reading.entries, entries).additions)).toBe(0);
      }),
      { seed: 11, numRuns: 60 },
    ),
  30_000,
);

test.each([0, 256 * 1024, 700_000])(
  'a file of %i bytes is packed whole, however it falls into slices',
  async (length) => {
    const text = longSpreadsheet(700, '2026-03-04').slice(0, length);
    expect(text).toHaveLength(length);
    expect(strFromU8(unzipSync(zipOf([{ name: 'a', text }])).a)).toBe(text);
  },
);
