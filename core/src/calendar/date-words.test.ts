import {
  daysAgo,
  figure,
  fullDate,
  longDate,
  nearDayName,
  parseClockTime,
  setLocale,
  shortDate,
  timeInWords,
} from '.';

const WEDNESDAY = '2026-03-04';

test.each([
  ['2026-03-03', 'Wednesday at 21:00', WEDNESDAY, '04:00', 'Yesterday'],
  ['2026-03-05', 'Wednesday at 21:00', WEDNESDAY, '04:00', 'Tomorrow'],
  ['2026-03-02', 'Wednesday at 21:00', WEDNESDAY, '04:00', 'Monday'],
  ['2026-03-03', 'Thursday at 03:50', '2026-03-05', '04:00', 'Tuesday'],
  ['2026-03-05', 'Thursday at 03:50', '2026-03-05', '04:00', 'Thursday'],
  ['2026-03-03', 'Wednesday on nights', WEDNESDAY, '15:00', 'Tuesday'],
])('the name of %s, seen on %s', (date, _when, calendarDate, dayStart, name) => {
  expect(nearDayName(date, WEDNESDAY, calendarDate, dayStart)).toBe(name);
});

test('after midnight, a recent day is named and not counted back to', () => {
  const [tuesday, longAgo] = ['2026-03-03', '2026-02-20'];
  expect([WEDNESDAY, tuesday, longAgo].map((date) => daysAgo(date, WEDNESDAY, false))).toEqual([
    'today',
    'on Tuesday',
    '12 days ago',
  ]);
  expect(daysAgo(tuesday, WEDNESDAY)).toBe('yesterday');
});

describe('local formats', () => {
  afterEach(() => setLocale());

  test.each([
    [undefined, 'Friday 4 December|4 Dec|4 December 2026|04:00|00:30|15:05|12,345.5'],
    ['en-GB', 'Friday 4 December|4 Dec|4 December 2026|04:00|00:30|15:05|12,345.5'],
    ['en-US', 'Friday, December 4|Dec 4|December 4, 2026|4:00 AM|12:30 AM|3:05 PM|12,345.5'],
    ['en-AU', 'Friday 4 December|4 Dec|4 December 2026|4:00 am|12:30 am|3:05 pm|12,345.5'],
    ['de-DE', 'Friday 4 December|4 Dec|4 December 2026|04:00|00:30|15:05|12.345,5'],
    ['ja-JP', 'Friday, December 4|Dec 4|December 4, 2026|04:00|00:30|15:05|12,345.5'],
    ['fa-IR', 'Friday 4 December|4 Dec|4 December 2026|04:00|00:30|15:05|12,345.5'],
    ['th-TH-u-ca-buddhist-nu-thai', 'Friday 4 December|4 Dec|4 December 2026|04:00|00:30|15:05|12,345.5'],
    ['ar-EG', 'Friday 4 December|4 Dec|4 December 2026|4:00 am|12:30 am|3:05 pm|12,345.5'],
  ])('%s has its own order, clock and separators, in English and the Gregorian calendar', (locale, words) => {
    setLocale(locale);
    const date = '2026-12-04';
    const times = ['04:00', '00:30', '15:05'];
    const shown = [longDate(date, date), shortDate(date), fullDate(date), ...times.map(timeInWords)];
    expect([...shown, figure(12345.5)].join('|').replace(/\s/g, ' ')).toBe(words);
    expect(times.map(timeInWords).map(parseClockTime)).toEqual(times);
  });
});
