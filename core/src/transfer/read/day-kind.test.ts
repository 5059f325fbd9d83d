import { describeRemark } from '..';
import { read } from '../testing/files';

test('kinds of day are read as people write them, also ahead of time, and a wrong one is named', async () => {
  const rows = [
    '02,3,work',
    '03,,Night shift',
    '04,3, Sick-leave ',
    '05,3,-',
    '06,3,Friday',
    '20,,HOLIDAY',
    '21,3,leave',
  ];
  const { entries, problems } = await read(
    `date,mood,Day kind\n${rows.map((row) => `2026-03-${row}`).join('\n')}`,
    { today: '2026-03-10' },
  );
  expect(entries.daymarks.map(({ localDate, kind }) => `${localDate.slice(8)} ${kind}`)).toEqual([
    '02 work',
    '03 night',
    '04 sick',
    '20 leave',
  ]);
  expect(entries.checkins).toHaveLength(3);
  expect(problems.map(describeRemark)).toEqual([
    expect.stringMatching(/line 6.*“Friday” is not work, night, off, leave or sick/),
    expect.stringMatching(/line 8.*in the future/),
  ]);
});
