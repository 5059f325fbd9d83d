import { answerChange, nextInsight } from '../insights';
import { DEFAULT_SETTINGS } from '../journal';
import { FIRST_RELEASE } from '../store';
import {
  checkIn,
  log,
  morning,
  reflect,
  signedIn,
  syncAll,
  tag,
  tagId,
  unreflect,
  untag,
} from '../store/testing/device';
import { ModelServer } from '../sync/testing/model-server';
import { countOf, exportFiles, undoImport, zipOf } from '.';
import { longSpreadsheet, noEntries, PROFILE } from './testing/files';
import { importInto, importsOf, planFor, TODAY } from './testing/store';

const diary = (...rows) => ['full_date,time,mood,activities,note', ...rows, ''].join('\n');
const OLDER = ['2026-03-02,21:00,good,work | swim,Second', '2026-03-01,21:00,meh,work,First'];
const NEWER = diary('2026-03-03,21:00,rad,work | swim,Third', ...OLDER);

let server, app;
beforeEach(async () => (app = await signedIn((server = new ModelServer()))));

const tagNamed = (name) => app.journal.get().tags.find((found) => found.name === name);
const rename = (name, to) => app.save([{ table: 'tags', put: { ...tagNamed(name), name: to } }]);
const tagNames = () =>
  app.journal
    .get()
    .tags.map(({ name }) => name)
    .sort();

test('a day’s notes are kept whole, far past what the form takes', async () => {
  const notes = ['a', 'b', 'c'].map((letter) => `${letter} `.repeat(3300).trim());
  await importInto(app, diary(...notes.map((note, at) => `2026-03-02,${10 + at}:00,good,,${note}`)));
  expect(app.day('2026-03-02').reflection.text).toBe(notes.join('\n\n'));
});

describe('a newer export of the same diary', () => {
  test('adds only its new days, after a rename and a deletion', async () => {
    await importInto(app, diary(...OLDER));
    await rename('work', 'Job');
    await app.save([unreflect('2026-03-01'), untag(tagNamed('swim').id)]);

    expect((await planFor(app, NEWER)).deleted).toMatchObject({ reflections: 1, tags: 1, taglogs: 2 });
    expect(await importInto(app, NEWER)).toBe(3);
    expect(tagNames()).toEqual(['Job']);
    expect(app.day('2026-03-01').reflection).toBeUndefined();
    expect(app.day('2026-03-03').tagIds).toEqual([tagNamed('Job').id]);
    expect(await importInto(app, NEWER)).toBe(0);
    expect(importsOf(app)).toHaveLength(2);
  });

  test('knows a tag of the person’s own that it joined, after that is renamed', async () => {
    await app.save([tag(tagId(1), 'Work')]);
    await importInto(app, diary(...OLDER));
    await rename('Work', 'Job');
    await importInto(app, NEWER);
    expect(tagNames()).toEqual(['Job', 'swim']);
    expect(app.day('2026-03-03').tagIds).toContain(tagId(1));
  });

  test('has its moods placed, and its tags left out, as before', async () => {
    const swim = (await planFor(app, NEWER)).newTags.find(({ tag }) => tag.name === 'swim').tag.id;
    await importInto(app, diary(...OLDER), {
      moods: new Map([['rad', 4]]),
      tags: new Map([[swim, 'leaveOut']]),
    });
    await importInto(app, NEWER);
    expect(tagNames()).toEqual(['work']);
    expect(app.day('2026-03-03').evening.day).toBe(4);
  });
});

describe('undo', () => {
  const undoAll = async (on) => {
    for (const { id } of importsOf(on)) await undoImport(on, id);
  };

  test('takes out a file and its mended row one by one, on another device, and the file can come again', async () => {
    await importInto(app, NEWER.replace('21:00,meh', '25:00,meh'));
    await importInto(app, NEWER);
    const other = await signedIn(server);
    await syncAll(app, other);
    expect(importsOf(other).map(({ count }) => count)).toEqual([3, 10]);

    await undoImport(other, importsOf(other)[1].id);
    await syncAll(other, app);
    expect(app.journal.get().days.map(({ localDate }) => localDate)).toEqual(['2026-03-01']);
    expect(tagNames()).toEqual(['work']);
    await undoAll(app);
    expect(app.journal.get()).toMatchObject({ days: [], tags: [], imports: [] });
    expect(await importInto(app, NEWER)).toBe(13);
  });

  test('keeps what was edited or logged since', async () => {
    await importInto(app, NEWER);
    await app.save([reflect('2026-03-02', 'Mine'), log(tagNamed('swim').id, TODAY)]);
    await undoAll(app);
    expect(await app.rows()).toMatchObject({
      checkins: [],
      reflections: [{ text: 'Mine' }],
      tags: [{ name: 'swim' }],
      taglogs: [{ localDate: TODAY }],
    });
  });

  test('takes both halves of an import that stopped and was finished', async () => {
    const sheet = longSpreadsheet(800, TODAY);
    const onProgress = (share) => {
      if (share > 0) throw new Error('full');
    };
    const whole = countOf((await planFor(app, sheet)).additions);
    await expect(importInto(app, sheet, { onProgress })).rejects.toThrow('full');
    expect(importsOf(app)).toMatchObject([{ unfinished: true }]);
    expect(await importInto(app, sheet)).toBe(whole - 4000);
    expect(importsOf(app)).toMatchObject([{ count: whole, unfinished: false }]);
    await undoAll(app);
    expect(app.journal.get().days).toEqual([]);
  }, 30_000);

  test('is offered for entries that are in no listed import, such as those of 0.1.0', async () => {
    await app.save([morning('2026-03-01')], { importId: FIRST_RELEASE });
    expect(importsOf(app)).toMatchObject([{ title: 'All imports made with version 0.1.0', count: 1 }]);
    await undoAll(app);
    expect(importsOf(app)).toEqual([]);
    expect(app.journal.get().days).toEqual([]);
  });

  test('puts back the settings that are still as the import left them', async () => {
    const settings = { dayStart: '02:00', morningReminder: '06:00' };
    const entries = { ...noEntries(), settings: [{ ...DEFAULT_SETTINGS, ...settings }] };
    await app.set({ dayStart: '05:00' });
    await importInto(app, zipOf(exportFiles(entries, PROFILE, `${TODAY}T10:00:00Z`)), {
      settings,
    });
    expect(app.journal.get().settings).toMatchObject(settings);
    await app.set({ morningReminder: '07:00' });
    await undoAll(app);
    expect(app.journal.get().settings).toMatchObject({ dayStart: '05:00', morningReminder: '07:00' });
  });

  describe('of the nights that an insight may come from', () => {
    const POOR_NIGHTS = ['2026-03-02', '2026-03-03', TODAY];
    async function answerInsight() {
      const insight = nextInsight(app.journal.get(), app.history(), TODAY);
      await app.save([answerChange(insight, 'tried', TODAY)]);
    }

    test('takes the insight too, answered or not', async () => {
      await importInto(
        app,
        `date,sleep,energy,day\n${POOR_NIGHTS.map((date) => `${date},1,4,4\n`).join('')}`,
      );
      await answerInsight();
      await undoAll(app);
      expect((await app.rows()).insights).toEqual([]);
    });

    test('leaves one that the person’s own entries bear out', async () => {
      await app.save([
        ...POOR_NIGHTS.map((date) => checkIn(date, 'morning', { sleep: 1, energy: 4 })),
        checkIn(TODAY, 'evening', { day: 4 }),
      ]);
      await importInto(app, 'date,sleep\n2026-02-20,4\n');
      await answerInsight();
      await undoAll(app);
      expect((await app.rows()).insights).toMatchObject([{ topic: 'lowSleep' }]);
    });
  });
});

describe('a tag that 0.1.0 imported, under a random id', () => {
  beforeEach(async () => {
    const logs = [log(tagId(1), '2026-03-01'), log(tagId(1), '2026-03-02'), log(tagId(2), '2026-03-02')];
    await app.save([tag(tagId(1), 'work'), tag(tagId(2), 'swim'), ...logs], { importId: FIRST_RELEASE });
    await rename('swim', 'Pool');
  });

  test('is known after a rename, in this export and the next', async () => {
    await rename('work', 'Job');
    await app.save([log(tagId(2), '2026-03-01')]);
    await importInto(app, NEWER);
    await importInto(app, diary('2026-03-04,21:00,good,swim,'));
    expect(tagNames()).toEqual(['Job', 'Pool']);
    expect([app.day('2026-03-03').tagIds.length, app.day('2026-03-04').tagIds]).toEqual([2, [tagId(2)]]);
  });

  test('is known with a log deleted, which stays deleted', async () => {
    await rename('work', 'Job');
    await app.save([{ table: 'taglogs', remove: { tagId: tagId(1), localDate: '2026-03-01' } }]);
    await importInto(app, NEWER);
    expect([tagNames(), app.day('2026-03-01').tagIds]).toEqual([['Job', 'Pool'], []]);
  });

  test('stays deleted', async () => {
    await app.save([untag(tagId(2))]);
    await importInto(app, NEWER);
    expect([tagNames(), app.day('2026-03-03').tagIds]).toEqual([['work'], [tagId(1)]]);
  });

  test('is not taken for another diary’s tag of the same date', async () => {
    await importInto(app, diary('2026-03-02,21:00,good,cinema,', '2026-03-01,21:00,good,chess,'));
    expect(tagNames()).toEqual(['Pool', 'chess', 'cinema', 'work']);
  });
});
