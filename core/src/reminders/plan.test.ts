import fc from 'fast-check';
import { addDays, clockTimeOf, minutesOf, NO_DAY_KINDS, slotAt } from '../calendar';
import { DEFAULT_SETTINGS } from '../journal';
import { daysFrom } from '../journal/testing/builders';
import {
  MAX_PENDING_REMINDERS,
  planReminders,
  reminderId,
  reminderTimeProblem,
  slotOfReminder,
  slotToOpen,
  remindersStillOpen,
  suggestedReminderTime,
} from '.';

const BOTH = { morningReminder: '08:00', eveningReminder: '21:00' };
const journal = (settings, byDate = {}) => ({
  ...NO_DAY_KINDS,
  days: daysFrom(byDate),
  settings: { ...DEFAULT_SETTINGS, ...settings },
});
const clock = (date, time) => ({ date, minutes: minutesOf(time) });
const lines = (plan) => plan.map(({ id, at }) => `${id} at ${at.date} ${clockTimeOf(at.minutes)}`);

describe('the plan', () => {
  test('is empty when both reminders are off', () => {
    expect(planReminders(journal({}), clock('2026-03-02', '07:00'))).toEqual([]);
  });

  test('rings on each of ten days while the app stays shut, and on up to 24', () => {
    const plan = planReminders(journal(BOTH), clock('2026-03-02', '07:00'));
    const expected = Array.from({ length: 24 }, (_, day) => addDays('2026-03-02', day)).flatMap((date) => [
      `${date}/morning at ${date} 08:00`,
      `${date}/evening at ${date} 21:00`,
    ]);
    expect(lines(plan)).toEqual(expected);
  });

  test('leaves out a time that has come and a check-in that is done', () => {
    const plan = planReminders(journal(BOTH, { '2026-03-02': { day: 3 } }), clock('2026-03-02', '08:00'));
    expect(plan[0].id).toBe('2026-03-03/morning');
  });

  test('rings after midnight for the evening before', () => {
    const plan = planReminders(journal({ eveningReminder: '01:30' }), clock('2026-03-03', '00:30'));
    expect(lines(plan)[0]).toBe('2026-03-02/evening at 2026-03-03 01:30');
  });

  test('keeps a night shift on one date', () => {
    const settings = { dayStart: '15:00', morningReminder: '16:30', eveningReminder: '07:30' };
    expect(lines(planReminders(journal(settings), clock('2026-03-02', '15:10'))).slice(0, 2)).toEqual([
      '2026-03-02/morning at 2026-03-02 16:30',
      '2026-03-02/evening at 2026-03-03 07:30',
    ]);
  });

  test('drops a time that a new day start has left outside its window', () => {
    const plan = planReminders(journal({ ...BOTH, dayStart: '08:30' }), clock('2026-03-02', '09:00'));
    expect(new Set(plan.map(({ slot }) => slot.kind))).toEqual(new Set(['evening']));
  });

  test('is always ahead, in order, within the cap, and rings when its own check-in is due', () => {
    const minute = fc.integer({ min: 0, max: 1439 });
    const intoWindow = fc.integer({ min: 0, max: 719 });
    fc.assert(
      fc.property(minute, intoWindow, intoWindow, minute, (start, morning, evening, minutes) => {
        const dayStart = clockTimeOf(start);
        const settings = {
          dayStart,
          morningReminder: clockTimeOf(start + morning),
          eveningReminder: clockTimeOf(start + 720 + evening),
        };
        const plan = planReminders(journal(settings), { date: '2026-12-20', minutes });
        const moments = [`2026-12-20 ${clockTimeOf(minutes)}`, ...lines(plan).map((line) => line.slice(-16))];
        expect(plan).toHaveLength(MAX_PENDING_REMINDERS);
        expect(moments).toEqual([...new Set(moments)].sort());
        expect(plan.map(({ at }) => slotAt(at, journal(settings)))).toEqual(plan.map(({ slot }) => slot));
      }),
      { seed: 6, numRuns: 100 },
    );
  });
});

describe('a reminder that has rung', () => {
  const monday = { localDate: '2026-03-02', kind: 'evening' };

  test('opens Monday evening when tapped on Tuesday morning', () => {
    const tapped = slotOfReminder(reminderId(monday));
    expect(slotToOpen(tapped, { localDate: '2026-03-03', kind: 'morning' })).toEqual(monday);
  });

  test('opens the due check-in once its own is too old to backfill', () => {
    const due = { localDate: '2026-03-05', kind: 'morning' };
    expect(slotToOpen(monday, due)).toEqual(due);
  });

  test('stays only while its check-in is open and not done', () => {
    const entered = journal(BOTH, { '2026-03-02': { energy: 4, day: 4 }, '2026-03-03': { mood: 3 } });
    expect(remindersStillOpen(entered, clock('2026-03-04', '09:00'))).toEqual([
      '2026-03-04/morning',
      '2026-03-03/evening',
    ]);
  });

  test.each(['', 'other', '2026-02-30/morning', '2026-03-02/noon'])('is not %p', (id) => {
    expect(slotOfReminder(id)).toBeNull();
  });
});

describe('a reminder time', () => {
  test.each([
    ['morning', '04:00', true],
    ['morning', '15:59', true],
    ['morning', '16:00', false],
    ['morning', '03:59', false],
    ['evening', '16:00', true],
    ['evening', '03:59', true],
    ['evening', '04:00', false],
  ])('for the %s at %s fits its window: %s', (kind, time, fits) => {
    expect(reminderTimeProblem(kind, time, '04:00') === null).toBe(fits);
  });

  test('outside its window is refused with the window', () => {
    expect(reminderTimeProblem('morning', '17:00', '04:00')).toContain('from 04:00 to 15:59');
  });

  test('is suggested from the day start', () => {
    expect(suggestedReminderTime('morning', '04:00')).toBe('08:00');
    expect(suggestedReminderTime('evening', '15:00')).toBe('08:00');
  });
});
