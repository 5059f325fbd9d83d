import { DEFAULT_SETTINGS } from '@burnout/core/journal';
import { reminderSeries } from '@burnout/core/reminders';
import { calendarFile } from './calendar-file';

const settings = { ...DEFAULT_SETTINGS, morningReminder: '08:00', eveningReminder: null };
const linesOf = (daymarks) => {
  const series = reminderSeries({ settings, rotas: [], daymarks }, { date: '2026-03-02', minutes: 600 });
  const lines = calendarFile(series, 'https://checkin.example.com').split('\r\n');
  return lines.filter((line) => /^(DTSTART|RRULE|EXDATE|TRIGGER)/.test(line));
};

test('a steady reminder repeats for ever, with an alarm at its time in whatever zone', () => {
  expect(linesOf([])).toEqual(['DTSTART:20260302T080000', 'RRULE:FREQ=DAILY', 'TRIGGER:PT0S']);
});

test('it rests on leave, and moves to waking after a night shift', () => {
  const daymarks = [
    { localDate: '2026-03-04', kind: 'night' },
    { localDate: '2026-03-10', kind: 'leave' },
  ];
  expect(linesOf(daymarks).filter((line) => !line.startsWith('TRIGGER'))).toEqual([
    'DTSTART:20260302T080000',
    'RRULE:FREQ=DAILY;COUNT=365',
    'EXDATE:20260305T080000,20260310T080000',
    'DTSTART:20260305T150000',
  ]);
});
