import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_SETTINGS, definitionOf, defaultsOf, TABLES } from '../journal';
import { signedIn, tagId } from '../store/testing/device';
import { ModelServer } from '../sync/testing/model-server';
import { countIn, exportFiles, RESTORED_TABLES, sumUp, zipOf } from '.';
import { PROFILE, read } from './testing/files';
import { importInto, TODAY } from './testing/store';

const localDate = '2026-03-02';

/** A new table needs a sample here, and a new field a value in one that is not its default. */
const SAMPLES = {
  tags: [{ id: tagId(1), name: 'Café', kind: 'drainer', archived: true, theme: 'people' }],
  checkins: [
    { localDate, kind: 'morning', energy: 1, mood: 2, sleep: 3 },
    { localDate, kind: 'evening', day: 4, recovery: 5 },
    { localDate: TODAY, kind: 'morning', energy: 2 },
  ],
  goals: [{ localDate: '2026-03-05', text: '=rest, "properly"', done: true }],
  reflections: [{ localDate, text: `Long 🙂\n${'day '.repeat(6000)}end` }],
  taglogs: [{ localDate, tagId: tagId(1) }],
  healthdays: [
    { localDate, sleepMinutes: 400, steps: 7210, exerciseMinutes: 0, hrvMs: 41.2, hrvMethod: 'sdnn' },
  ],
  insights: [
    {
      localDate,
      state: 'dismissed',
      topic: 'lowSleep',
      suggestionId: 'easy-walk',
      answeredOn: TODAY,
    },
  ],
  rotas: [{ localDate: '2026-04-06', cycle: 'WWNNOOOO' }],
  daymarks: [{ localDate: '2026-08-03', kind: 'leave' }],
  experiments: [
    { localDate, action: 'Walk', plan: '10-1', workdaysOnly: true, stoppedOn: TODAY, answer: 'closed' },
  ],
  experimentdays: [{ localDate, done: false }],
  reviews: [{ localDate: '2026-02-23', focus: 'Lunch outside' }],
  settings: [
    {
      dayStart: '02:00',
      morningReminder: '06:30',
      eveningReminder: '20:00',
      startAfterNight: '14:00',
      bedReminderAfterNight: '08:00',
      wakeReminderAfterNight: '15:00',
      remindWhenAway: true,
      country: 'NZ',
    },
  ],
};
/** The store gives the first two, and the others belong to a device. */
const NOT_SAMPLED = ['id', 'createdAt', 'timezone', 'healthLinked', 'onboarded'];

const newAccount = () => signedIn(new ModelServer());
const exported = async (app) => [...exportFiles(await app.rows(), PROFILE, `${TODAY}T20:00:00.000Z`)];

async function sampleAccount() {
  const app = await newAccount();
  await app.save(Object.entries(SAMPLES).flatMap(([table, rows]) => rows.map((put) => ({ table, put }))));
  return app;
}

/** The JSON files, less what tells when an entry was last stored and which imports an account has had. */
const journalIn = (files) =>
  Object.fromEntries(
    files
      .filter(({ name }) => name.endsWith('.json') && !['imports.json', 'manifest.json'].includes(name))
      .map(({ name, text }) => [
        name,
        JSON.parse(text, (key, value) => (key === 'updatedAt' ? undefined : value)),
      ]),
  );

test.each(TABLES.filter((table) => table !== 'imports'))('the samples fill every field of %s', (table) => {
  const isSet = (field) =>
    SAMPLES[table]?.some((row) => field in row && row[field] !== defaultsOf(table)[field]);
  const fields = Object.keys(definitionOf(table).fields).filter((field) => !NOT_SAMPLED.includes(field));
  expect(fields.filter((field) => !isSet(field))).toEqual([]);
});

test('export, import into a new account and export again gives the same journal', async () => {
  const [first, second] = [await sampleAccount(), await newAccount()];
  const before = await exported(first);
  const zip = zipOf(before);
  expect(await read(zip, { today: TODAY })).toMatchObject({ problems: [], notes: [] });
  await importInto(second, zip);

  const after = await exported(second);
  expect(journalIn(after)).toEqual(journalIn(before));
  for (const table of RESTORED_TABLES)
    expect(countIn(second.journal.get(), table)).toBe(SAMPLES[table].length);
  expect(after.find(({ name }) => name === 'imports.csv').text).toContain('days.csv,export');
  expect(await importInto(first, zip)).toBe(0);
});

test('the ZIP that 0.1.0 made imports whole', async () => {
  const zip = readFileSync(join(__dirname, '../../../e2e/released/export.zip'));
  const app = await newAccount();
  expect(await read(zip, { today: TODAY })).toMatchObject({ problems: [], notes: [] });
  await importInto(app, zip);

  const files = Object.entries(unzipSync(zip)).map(([name, bytes]) => ({ name, text: strFromU8(bytes) }));
  const [before, after] = [files, await exported(app)].map(journalIn);
  for (const table of ['tags', 'checkins', 'goals', 'reflections', 'taglogs', 'healthdays']) {
    expect(new Set(after[`${table}.json`])).toEqual(new Set(before[`${table}.json`]));
  }
  const answers = (rows) =>
    rows.map((row) => [row.localDate, row.topic, row.state, row.answeredOn ?? row.dismissedOn ?? null]);
  expect(answers(after['insights.json'])).toEqual(answers(before['insights.json']));
  const { dayStart, morningReminder, eveningReminder, country } = before['profile.json'];
  expect(app.journal.get().settings).toEqual({
    ...DEFAULT_SETTINGS,
    dayStart,
    morningReminder,
    eveningReminder,
    country,
  });
});

test('a later version’s ZIP opens, and what this version does not know is pointed out', async () => {
  const later = {
    'manifest.json': (text) =>
      text.replace('"version": 2', '"version": 3').replace('"crc32": {', '$&"naps.json": 1,'),
    'goals.json': (text) => text.replace('{', '{"priority":1,'),
  };
  const files = (await exported(await sampleAccount())).map(({ name, text }) => ({
    name,
    text: later[name]?.(text) ?? text,
  }));
  const { entries, notes } = await read(zipOf([...files, { name: 'naps.json', text: '[]' }]));
  expect(entries.goals).toMatchObject(SAMPLES.goals);
  expect(sumUp(notes).join()).toMatch(
    /goals.json.*fields are from a later version.*“naps.json” is from a later/,
  );
});
