import { nearDayName } from './date-words';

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
