import { addDays } from '@burnout/core/calendar';
import { exportFiles, zipOf } from '@burnout/core/transfer';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAYLIO } from '../../../core/src/transfer/testing/diaries';
import { entriesIn, PROFILE } from '../../../core/src/transfer/testing/files';
import { analyseCommand } from '.';

const EXAMPLE = `date,energy,mood,sleep,day,recovery,sleep_minutes,steps
2026-03-02,4,4,3,3,4,,
2026-03-03,2,3,2,,,300,7210
2026-03-05,,,,1,2,,
`;
const folder = mkdtempSync(join(tmpdir(), 'analyse-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(content, name = 'days.csv') {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

async function analyse(...args) {
  const [log, error] = ['log', 'error'].map((method) => jest.spyOn(console, method).mockImplementation());
  try {
    const command = analyseCommand()
      .exitOverride()
      .configureOutput({ writeErr() {} });
    await command.parseAsync(args, { from: 'user' });
    return { lines: log.mock.calls.flat(), errors: error.mock.calls.join('\n'), code: process.exitCode ?? 0 };
  } finally {
    process.exitCode = 0;
    jest.restoreAllMocks();
  }
}
const json = async (...args) => JSON.parse((await analyse('--json', ...args)).lines[0]);

test('the worked example scores as documented, from a spreadsheet and from an export', async () => {
  const result = await json(file(EXAMPLE));
  expect(result.scores).toMatchObject([
    { localDate: '2026-03-03', strain: 76.75, value: 48, band: 'watch', trend: 'unknown' },
    { localDate: '2026-03-05', strain: 87.5, value: 60, band: 'elevated' },
  ]);
  expect(result.scores[0].factors.map(({ key, points }) => `${key} ${points}`).join()).toBe(
    'energy 21,shortSleep 8,sleep 8,mood 6,steps 0',
  );
  const zip = zipOf(exportFiles(await entriesIn(EXAMPLE), PROFILE, '2026-03-06T08:00:00.000Z'));
  expect(await json(file(zip, 'export.zip'))).toEqual(result);
});

test('--today leaves out later days and carries the score', async () => {
  const { lines, code } = await analyse('--today', '2026-03-04', file(EXAMPLE));
  expect(lines[0]).toContain('48, watch: Some strain is building (from yesterday)');
  expect(code).toBe(0);
  await expect(analyse('--today', '2026-02-30', file(EXAMPLE))).rejects.toThrow('a date that exists');
});

const days = (first, ratings) =>
  ratings.map((rating, day) => [addDays(first, day), ...Array(5).fill(rating)].join());
const diary = (rows) => file(['date,energy,mood,sleep,day,recovery', ...rows].join('\n'));

test('the long view and one hard day are in the summary and the JSON', async () => {
  const path = diary(days('2026-01-01', [...Array(28).fill(4), ...Array(26).fill(3), 1, 3, 3, 3, 3]));
  expect(await json(path)).toMatchObject({ longView: 'climbing', oneHardDay: '2026-02-24' });
  expect((await analyse(path)).lines[0]).toContain('Climbing: harder than the month before');
  expect(await json(file(EXAMPLE))).toMatchObject({ longView: null, oneHardDay: null });
});

test('an old diary has no part in a new score, and an old score gets no reading', async () => {
  const path = diary([...days('2021-01-01', Array(30).fill(1)), ...days('2026-03-02', [5, 5])]);
  expect((await json(path)).scores.at(-1)).toMatchObject({ value: 0, trend: 'unknown' });
  expect((await analyse(path)).lines[0]).toContain('64 check-ins on 32 days');
  expect((await analyse('--today', '2026-03-11', path)).lines[0]).toContain(
    '0, low: an old score, from 8 days ago',
  );
  expect((await analyse('--today', '2026-03-02', path)).lines[0]).toContain(
    'The last was 100, on 30 January 2021',
  );
});

test('tags come with their effect and evidence', async () => {
  const rows = Array.from({ length: 13 }, (_, day) => {
    const rest = day % 2 ? '2,4,4,4,4,' : '4,4,4,4,4,';
    return `${addDays('2026-03-02', day)},${rest}${day % 2 || day === 12 ? '' : 'Late meeting'},${day ? '' : 'Walk'}`;
  });
  const path = file(['date,sleep,energy,mood,day,recovery,drainers,boosters', ...rows].join('\n'));
  expect((await json(path)).tags).toEqual([
    { name: 'Walk', kind: 'booster', logCount: 1, effect: null, matters: false, evidence: null },
    { name: 'Late meeting', kind: 'drainer', logCount: 6, effect: 10, matters: true, evidence: 'early' },
  ]);
  expect((await analyse(path)).lines[0]).toContain(
    '“Late meeting” (drainer): +10 next-day strain; early sign',
  );
});

test('an experiment gets its verdict once it has finished', async () => {
  const plan = '1001101011001001101001001011';
  const rows = [...plan, ''].map((mark, day) =>
    [addDays('2026-01-05', day), plan[day - 1] === '1' ? 4 : 3, { 1: 'on', 0: 'off' }[mark] ?? ''].join(),
  );
  const upTo = (count) => file(['date,energy,experiment', ...rows.slice(0, count)].join('\n'));
  expect((await json(upTo(29))).experiment).toEqual({ verdict: 'helped', effect: -25, low: -27, high: -23 });
  expect((await analyse(upTo(28))).lines[0]).toContain('Experiment helped: next-day strain −25');
  expect((await json(upTo(14))).experiment).toBeNull();
  expect((await json('--today', '2026-01-31', upTo(29))).experiment).toBeNull();
});

test('a bad file gets its lines and columns, fails the run, and holds up no other', async () => {
  const bad = file('date,energy\n2026-03-02,7\n2026-02-30,3\n2026-03-04,3\n', 'bad.csv');
  const { lines, errors, code } = await analyse('--json', bad, join(folder, 'absent.csv'), file(EXAMPLE));
  expect(errors).toContain('bad.csv: line 2, column 2 (energy): “7”');
  expect(errors).toContain('bad.csv: line 3, column 1 (date): “2026-02-30”');
  expect(errors).toContain('absent.csv: This file cannot be opened: no such file or directory');
  expect(lines.map((line) => Object.keys(JSON.parse(line))[0])).toEqual(['errors', 'errors', 'scores']);
  expect(code).toBe(1);
});

test('moods that cannot be placed are named, until --moods places them', async () => {
  const path = file('full_date,mood\n2026-03-03,"Fine, really"\n2026-03-02,solid\n2026-03-01,good\n');
  expect(await analyse(path)).toMatchObject({
    code: 1,
    errors: expect.stringMatching(/“Fine, really”.*“solid”.*--moods/),
  });
  expect((await json('--moods', 'Solid = 4, fine, really=2', path)).scores).toMatchObject([
    { strain: 75, value: 40 },
  ]);
  expect((await analyse('--moods', 'solid=4,fine, really=2,godo=5', path)).errors).toMatch(
    /no mood is named “godo”$/,
  );
  await expect(analyse('--moods', 'solid=7', path)).rejects.toThrow('from 1 to 5');
});

test('doubtful dates need --date-order', async () => {
  const path = file('date,mood,day\n01/02/2026,4,4\n01/03/2026,4,4\n');
  expect(await analyse(path)).toMatchObject({ code: 1, errors: expect.stringContaining('--date-order') });
  expect((await json('--date-order', 'month-first', path)).scores[0].localDate).toBe('2026-01-03');
});

test.each(['2072-03-04', '9999-12-31'])(
  'a row mistyped as %s is named, and never becomes today',
  async (date) => {
    expect(await analyse(file(`${EXAMPLE}${date},1,1,1,1,1,,\n`))).toMatchObject({
      code: 1,
      errors: expect.stringMatching(/line 5, column 1 \(date\): .* is in the future$/),
    });
  },
);

test('a last date that stands alone in the past is pointed out, unless --today is given', async () => {
  const path = file(`${EXAMPLE.replaceAll('2026', '2023')}2024-03-06,1,1,1,1,1,,\n`);
  expect((await analyse(path)).errors).toContain('6 March 2024, after no entry for 366 days');
  expect(await analyse('--today', '2023-03-05', path)).toMatchObject({ code: 0, errors: '' });
});

test('a problem that repeats is summed up', async () => {
  const { errors } = await analyse(file(`date,mood\n${'soon,3\n'.repeat(5000)}`));
  expect(errors).toMatch(/^.*line 2, .*; 4,999 more like this, on lines 3 to 5001$/);
});

test('--scales takes a Daylio scale as a rating', async () => {
  const path = file(`${DAYLIO}2026-03-02,,,21:00,good,,,,\n`);
  expect((await analyse(path)).errors).toContain('the scale “Stress” is left out');
  expect((await json(path)).scores[0].strain).toBe(25);
  expect((await json('--scales', 'stress=-day', path)).scores[0].strain).toBe(50);
  await expect(analyse('--scales', 'Stress=calm', path)).rejects.toThrow('one of energy');
});

test('a goal for tomorrow does not move today, and --day-start moves a diary’s days', async () => {
  const { lines } = await analyse(file('date,mood,goal\n2026-03-04,3,\n2026-03-05,,Rest\n'));
  expect(lines[0]).toContain('up to 4 March 2026');
  const diary = file('full_date,time,mood\n2026-03-04,12:00,good\n');
  expect((await analyse('--day-start', '15:00', diary)).lines[0]).toContain('up to 3 March 2026');
});

test('a fortnight’s leave after five weeks of work leaves the findings as they were', async () => {
  // A run is followed by an easier day, and being on call by nothing.
  const work = Array.from({ length: 35 }, (_, day) => {
    const rating = day % 3 === 1 ? 3 : 2;
    return `${rating},${rating},${day % 3 === 0 ? 'Run' : ''},${day % 4 === 0 ? 'On call' : ''},work`;
  });
  const after = (rows) =>
    json(
      file(
        [
          'date,energy,day,boosters,drainers,day_kind',
          ...rows.map((row, day) => `${addDays('2026-01-05', day)},${row}`),
        ].join('\n'),
      ),
    );
  const findings = ({ tags, longView }) => ({
    tags: tags.map(({ name, effect, matters }) => ({ name, effect, matters })),
    longView,
  });

  const before = await after(work);
  const onLeave = await after([...work, ...Array(14).fill('5,5,,,leave')]);
  const unmarked = await after([...work, ...Array(14).fill('5,5,,,')]);
  expect(before.tags).toMatchObject([
    { name: 'Run', matters: true },
    { name: 'On call', matters: false },
  ]);
  expect(findings(onLeave).tags).toEqual(findings(before).tags);
  expect(findings(unmarked).tags).not.toEqual(findings(before).tags);
  expect([onLeave.longView, unmarked.longView]).toEqual(['level', 'easing']);
  expect(onLeave.scores).toEqual(unmarked.scores);
});
