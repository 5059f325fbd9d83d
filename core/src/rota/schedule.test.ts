import fc from 'fast-check';
import { runInThisContext } from 'node:vm';
import {
  addDays,
  clockAfter,
  clockTimeOf,
  DAY_KINDS,
  datesEnding,
  instantOf,
  isAway,
  isDayOff,
  isSameSlot,
  kindOf,
  minutesOf,
  nextSlot,
  slotAt,
  steadySchedule,
  wallClockAt,
  windowMinutes,
  windowOn,
} from '../calendar';
import { DEFAULT_SETTINGS, journalOf } from '../journal';
import { planReminders } from '../reminders';
import { checkIn, log, morning, signedIn, syncAll, tag, tagId } from '../store/testing/device';
import { ModelServer } from '../sync/testing/model-server';
import {
  cycleAsWeek,
  markChanges,
  moveChanges,
  rotaName,
  strandedBetween,
  unmarkChanges,
  weekAsCycle,
} from '.';

// A test's own `process.env` is only a copy, which Date does not read.
const { env } = runInThisContext('process');
const firstZone = env.TZ;
afterEach(() => (firstZone === undefined ? delete env.TZ : (env.TZ = firstZone)));

const MINUTE = 60_000;
const MONDAY = '2026-03-02';
const ROTA = { localDate: MONDAY, cycle: 'WWNNOOOO' };
const REMINDING = { ...DEFAULT_SETTINGS, morningReminder: '07:00', eveningReminder: '20:00' };
const clock = (date, time) => ({ date, minutes: minutesOf(time) });
const named = ({ localDate, kind }) => `${localDate.slice(8)} ${kind}`;

describe('kinds', () => {
  test('a mark beats the rota, a new rota leaves earlier dates alone, and an empty one ends it', () => {
    const journal = journalOf({
      rotas: [{ localDate: '2026-03-09', cycle: '' }, { localDate: '2026-03-06', cycle: 'NO' }, ROTA],
      daymarks: [{ localDate: '2026-03-03', kind: 'sick' }],
    });
    expect(
      datesEnding('2026-03-09', 9)
        .map((date) => kindOf(journal, date) ?? '?')
        .join(' '),
    ).toBe('? work sick night night night off night ?');
  });

  test('the weekend stands in only where the kind is unknown', () => {
    const journal = journalOf({ rotas: [{ localDate: '2026-03-08', cycle: 'WO' }] });
    expect(datesEnding('2026-03-09', 4).map((date) => isDayOff(journal, date))).toEqual([
      false,
      true,
      false,
      true,
    ]);
  });

  test('a usual week keeps its weekdays whichever date it starts on', () => {
    for (const localDate of datesEnding(MONDAY, 7)) {
      const rota = { localDate, cycle: weekAsCycle('OWWWWWO', localDate) };
      expect(kindOf(journalOf({ rotas: [rota] }), '2026-03-07')).toBe('work');
      expect([cycleAsWeek(rota), rotaName(rota)]).toEqual(['OWWWWWO', 'Tue to Sat']);
    }
  });

  test('what the rota already says needs no mark, and unmarking its day off makes a working day', () => {
    const journal = journalOf({ rotas: [ROTA], daymarks: [{ localDate: '2026-03-07', kind: 'sick' }] });
    expect(markChanges(journal, datesEnding('2026-03-07', 3), 'off')).toEqual([
      { table: 'daymarks', put: { localDate: '2026-03-05', kind: 'off' } },
      { table: 'daymarks', remove: { localDate: '2026-03-07' } },
    ]);
    expect(unmarkChanges(journal, '2026-03-06', 'off')[0].put.kind).toBe('work');
  });
});

describe('two days, two nights, four off', () => {
  const journal = journalOf({ rotas: [ROTA], settings: [REMINDING] });

  test('asks about sleep on waking and about the day before bed, on every day of the cycle', () => {
    const wakings = [
      '02 05:45',
      '03 05:45',
      '04 09:00',
      '05 14:30',
      '06 13:15',
      '07 08:00',
      '08 08:00',
      '09 08:00',
    ];
    const bedtimes = [
      '02 22:00',
      '03 22:30',
      '05 08:15',
      '06 08:15',
      '06 23:00',
      '08 00:30',
      '08 23:00',
      '09 21:30',
    ];
    const asked = (moment) => named(slotAt(clock(`2026-03-${moment.slice(0, 2)}`, moment.slice(3)), journal));
    const dates = datesEnding('2026-03-09', 8);
    expect(wakings.map(asked)).toEqual(dates.map((localDate) => named({ localDate, kind: 'morning' })));
    expect(bedtimes.map(asked)).toEqual(dates.map((localDate) => named({ localDate, kind: 'evening' })));
  });

  test('opens an evening 12 hours before the day ends, or half-way through a short day', () => {
    const opens = (localDate) => windowOn({ localDate, kind: 'evening' }, journal).opens;
    expect(datesEnding('2026-03-07', 5).map(opens)).toEqual(['16:00', '01:00', '01:00', '20:30', '16:00']);
  });

  test('rings no reminder during a shift or the sleep after it', () => {
    const plan = planReminders(journal, clock('2026-03-04', '05:00')).slice(0, 7);
    expect(
      plan.map(({ slot, at }) => `${named(slot)} on ${at.date.slice(8)} at ${clockTimeOf(at.minutes)}`),
    ).toEqual([
      '04 morning on 04 at 07:00',
      '04 evening on 05 at 08:00',
      '05 morning on 05 at 15:00',
      '05 evening on 06 at 08:00',
      '06 morning on 06 at 15:00',
      '06 evening on 06 at 20:30',
      '07 morning on 07 at 07:00',
    ]);
  });
});

test('reminders rest on leave and sick days unless the person says otherwise', () => {
  const daymarks = datesEnding('2026-05-31', 90).map((localDate, at) => ({
    localDate,
    kind: at ? 'leave' : 'sick',
  }));
  const first = (remindWhenAway) =>
    planReminders(
      journalOf({ daymarks, settings: [{ ...REMINDING, remindWhenAway }] }),
      clock(MONDAY, '21:00'),
    )[0].id;
  expect([first(false), first(true)]).toEqual(['2026-06-01/morning', '2026-03-03/morning']);
});

test('a day start inside the repeated hour starts the day once', () => {
  env.TZ = 'Europe/London';
  const dateAt = (utc) =>
    slotAt(wallClockAt(new Date(`2026-10-25T${utc}Z`)), steadySchedule('01:30')).localDate;
  expect(['00:29', '00:30', '01:00', '01:29', '01:30'].map(dateAt).map((date) => date.slice(8))).toEqual([
    '24',
    '25',
    '25',
    '25',
    '25',
  ]);
});

/** Each zone, with the dates on which its clocks change. */
const CLOCK_CHANGES = Object.entries({
  'Europe/London': ['2026-03-29', '2026-10-25'],
  'America/New_York': ['2026-03-08', '2026-11-01'],
  'America/Santiago': ['2026-04-05', '2026-09-06'],
  'America/Havana': ['2026-03-08', '2026-11-01'],
  'Australia/Lord_Howe': ['2026-04-05', '2026-10-04'],
  'Pacific/Chatham': ['2026-04-05', '2026-09-27'],
  'Antarctica/Troll': ['2026-03-29', '2026-10-25'],
}).flatMap(([zone, dates]) => dates.map((date) => ({ zone, date })));

const anyTime = fc.nat(1439).map(clockTimeOf);
const anyCycle = fc.string({ unit: fc.constantFrom('W', 'N', 'O'), maxLength: 84, size: 'medium' });
/** Half of the day starts fall in the hours in which clocks change. */
const anyStart = fc.oneof(anyTime, fc.nat(239).map(clockTimeOf));
const byDate = (shape, days) =>
  fc.uniqueArray(fc.record({ offset: fc.integer(days), ...shape }), {
    selector: ({ offset }) => offset,
    maxLength: 3,
  });
const anySchedule = fc.record({
  rotas: byDate({ cycle: anyCycle }, { min: -100, max: 1 }),
  daymarks: byDate({ kind: fc.constantFrom(...DAY_KINDS) }, { min: -3, max: 3 }),
  dayStart: anyStart,
  startAfterNight: anyTime,
});

function entriesAround(date, { rotas, daymarks, ...settings }) {
  const dated = ({ offset, ...rest }) => ({ localDate: addDays(date, offset), ...rest });
  return {
    rotas: rotas.map(dated),
    daymarks: daymarks.map(dated),
    settings: [{ ...DEFAULT_SETTINGS, ...settings }],
  };
}

test('with any rota, in any zone and across a change of the clocks, every instant is in exactly one window, in order', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CLOCK_CHANGES), anySchedule, ({ zone, date }, schedule) => {
      env.TZ = zone;
      const journal = journalOf(entriesAround(date, schedule));
      const [start, end] = [-1, 2].map((days) => instantOf(clock(addDays(date, days), '00:00')));
      expect(start.getTimezoneOffset()).not.toBe(end.getTimezoneOffset());

      const windows = datesEnding(addDays(date, 2), 6).flatMap((localDate) =>
        ['morning', 'evening'].map((kind) => {
          const midnight = Date.parse(localDate) / MINUTE;
          const { from, until } = windowMinutes({ localDate, kind }, journal);
          return { localDate, kind, from: midnight + from, until: midnight + until };
        }),
      );
      const faults = [];
      let last = slotAt(wallClockAt(start), journal);
      for (let time = +start; time < +end; time += 7 * MINUTE) {
        const reading = wallClockAt(new Date(time));
        const minute = Date.parse(reading.date) / MINUTE + reading.minutes;
        const holding = windows.filter(({ from, until }) => from <= minute && minute < until);
        const slot = slotAt(reading, journal);
        const inOrder = isSameSlot(slot, last) || isSameSlot(slot, nextSlot(last));
        if (holding.length !== 1 || !isSameSlot(holding[0], slot) || !inOrder) faults.push(new Date(time));
        last = slot;
      }
      expect(faults).toEqual([]);
    }),
    { seed: 15, numRuns: 100 },
  );
});

test('with any rota, each reminder rings in its own window, and none on a day away', () => {
  const intoWindow = fc.nat(719);
  const chosen = fc.option(anyTime);
  fc.assert(
    fc.property(anySchedule, intoWindow, intoWindow, chosen, chosen, (schedule, early, late, bed, wake) => {
      const after = (minutes) => clockTimeOf(minutesOf(schedule.dayStart) + minutes);
      const times = {
        morningReminder: after(early),
        eveningReminder: after(720 + late),
        bedReminderAfterNight: bed,
        wakeReminderAfterNight: wake,
      };
      const journal = journalOf(entriesAround(MONDAY, { ...schedule, ...times }));
      const plan = planReminders(journal, clockAfter(MONDAY, -3000));
      expect(plan.map(({ at }) => slotAt(at, journal))).toEqual(plan.map(({ slot }) => slot));
      expect(plan.filter(({ slot }) => isAway(journal, slot.localDate))).toEqual([]);
    }),
    { seed: 15, numRuns: 100 },
  );
});

test('changing a rota moves no stored entry, here or on another device, and rewrites no day’s record', async () => {
  const server = new ModelServer();
  const [phone, laptop] = [await signedIn(server), await signedIn(server)];
  await phone.save(
    datesEnding(addDays(MONDAY, 3), 7).flatMap((date) => [
      morning(date),
      checkIn(date, 'evening', { day: 2 }),
    ]),
  );
  await syncAll(phone, laptop);
  const { days } = phone.journal.get();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...CLOCK_CHANGES), anySchedule, async ({ zone }, schedule) => {
      env.TZ = zone;
      phone.device.storage.writes = [];
      const entries = Object.entries(entriesAround(MONDAY, schedule));
      await phone.save(entries.flatMap(([table, rows]) => rows.map((put) => ({ table, put }))));
      await syncAll(phone, laptop);
      expect(laptop.journal.get()).toEqual({ ...phone.journal.get(), days });
      expect(phone.journal.get().days).toEqual(days);
      expect(phone.device.storage.writes.flat().filter((key) => key.startsWith('day/'))).toEqual([]);
    }),
    { seed: 15, numRuns: 15 },
  );
});

describe('a check-in at 08:00, and then a day start of 15:00', () => {
  const TUESDAY = '2026-03-03';
  const [was, now] = ['04:00', '15:00'].map((start) =>
    slotAt(clock(TUESDAY, '08:10'), steadySchedule(start)),
  );
  const goal = (localDate, text) => ({ table: 'goals', put: { localDate, text, done: false } });

  async function moved(earlier) {
    const app = await signedIn(new ModelServer());
    await app.save([
      ...earlier,
      morning(TUESDAY, 2),
      goal(TUESDAY, 'Walk'),
      tag(tagId(1), 'Run'),
      log(tagId(1), TUESDAY),
    ]);
    const { days } = app.journal.get();
    const [stranded, ...others] = strandedBetween(days, now, was);
    expect(others).toEqual([]);
    await app.save(moveChanges(days, stranded));
    return { replaces: stranded.replaces, days: app.journal.get().days };
  }

  test('moves with its goal and tags, which frees the coming night’s check-in', async () => {
    expect(await moved([])).toMatchObject({
      replaces: false,
      days: [{ localDate: MONDAY, morning: { energy: 2 }, goal: { text: 'Walk' }, tagIds: [tagId(1)] }],
    });
  });

  test('says when it would replace a check-in, and keeps both goals', async () => {
    expect(await moved([morning(MONDAY, 5), goal(MONDAY, 'Ring Mum')])).toMatchObject({
      replaces: true,
      days: [{ morning: { energy: 2 }, goal: { text: 'Ring Mum\n\nWalk' } }],
    });
  });

  test('is not stranded by going back to 04:00', () => {
    const { days } = journalOf({ checkins: [morning(TUESDAY).put] });
    expect(strandedBetween(days, was, now)).toEqual([]);
  });
});
