import fc from 'fast-check';
import {
  addDays,
  clockTimeOf,
  isLocalDate,
  minutesOf,
  mondayOf,
  openSlots,
  parseClockTime,
  slotAt,
  steadySchedule,
  windowOf,
} from '.';

const slot = (date, time, dayStart = '04:00') =>
  Object.values(slotAt({ date, minutes: minutesOf(time) }, steadySchedule(dayStart))).join(' ');

test.each([
  ['03:59', '2026-02-28 evening'],
  ['04:00', '2026-03-01 morning'],
  ['15:59', '2026-03-01 morning'],
  ['16:00', '2026-03-01 evening'],
])('%s on 1 March belongs to %s', (time, expected) => {
  expect(slot('2026-03-01', time)).toBe(expected);
});

test('a night shift has both check-ins on one date', () => {
  expect(slot('2026-03-04', '16:30', '15:00')).toBe('2026-03-04 morning');
  expect(slot('2026-03-05', '07:30', '15:00')).toBe('2026-03-04 evening');
  expect(windowOf('evening', '15:00')).toEqual({ opens: '03:00', closes: '14:59' });
});

test('backfill reaches two days back, and never a window that has not opened', () => {
  const slots = openSlots({ localDate: '2026-03-01', kind: 'morning' });
  expect(slots.map(({ localDate, kind }) => `${localDate.slice(5)} ${kind}`)).toEqual([
    '03-01 morning',
    '02-28 evening',
    '02-28 morning',
    '02-27 evening',
    '02-27 morning',
  ]);
});

test('with any day start, every minute of the 24 hours after it is on one date, the first half morning', () => {
  fc.assert(
    fc.property(fc.nat(1439), fc.nat(1439), (start, elapsed) => {
      const date = addDays('2026-12-31', Math.floor((start + elapsed) / 1440));
      expect(slot(date, clockTimeOf(start + elapsed), clockTimeOf(start))).toBe(
        `2026-12-31 ${elapsed < 720 ? 'morning' : 'evening'}`,
      );
    }),
    { seed: 7 },
  );
});

test('only dates that exist are dates', () => {
  expect(['2024-02-29', '2026-02-29', '2026-13-01', '2026-3-1'].map(isLocalDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(['2026-03-08', '2026-03-09', '1936-01-01'].map(mondayOf)).toEqual([
    '2026-03-02',
    '2026-03-09',
    '1935-12-30',
  ]);
});

test.each([
  ['7', '07:00'],
  [' 7.30 ', '07:30'],
  ['0730', '07:30'],
  ['730', '07:30'],
  ['21:10:00', '21:10'],
  ['9:05\u202fPM', '21:05'],
  ['12 a.m.', '00:00'],
  ['24:00', null],
  ['13 pm', null],
  ['7:5', null],
])('the typed time %j is %s', (typed, time) => {
  expect(parseClockTime(typed)).toBe(time);
});

test('each month has its own length', () => {
  const twoDigits = Array.from({ length: 34 }, (_, number) => String(number).padStart(2, '0'));
  const lengths = twoDigits
    .slice(0, 14)
    .map((month) => twoDigits.filter((day) => isLocalDate(`2026-${month}-${day}`)).length);
  expect(lengths).toEqual([0, 31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 0]);
});
