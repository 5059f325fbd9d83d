import fc from 'fast-check';
import { addDays, instantOf, minutesOf, steadySchedule } from '../calendar';
import { daysFrom, NO_HEALTH } from '../journal/testing/builders';
import { datesToRead, healthChanges, healthDeletion, healthRemovals, spanToRead, summarise } from '.';
import { lengthOf, subtract, union } from './spans';

/** `3 23:00` is 23:00 on 3 February 2026, on the local clock. */
const at = (text) => instantOf({ date: `2026-02-0${text[0]}`, minutes: minutesOf(text.slice(2)) }).getTime();
const span = (from, to) => ({ start: at(from), end: at(to) });
const sample = (from, to, state = 'session') => ({ ...span(from, to), state });
const DATES = ['2026-02-03', '2026-02-04', '2026-02-05'];
const column = (key, readings, dayStart = '04:00') =>
  summarise(readings, DATES, steadySchedule(dayStart)).map((day) => day[key]);
const slept = (sleep, dayStart) => column('sleepMinutes', { sleep }, dayStart);

describe('sleep', () => {
  test('in sessions of 307 and 271 minutes is 578, and a night with none is null', () => {
    expect(slept([sample('3 22:00', '4 03:07'), sample('4 03:30', '4 08:01')])).toEqual([null, 578, null]);
  });

  test('recorded by two apps counts once', () => {
    expect(slept([sample('3 23:00', '4 03:40'), sample('3 23:00', '4 06:05')])).toEqual([null, 425, null]);
  });

  test('before midnight belongs to the day on which the night ends', () => {
    expect(slept([sample('3 21:30', '3 23:30'), sample('4 00:30', '4 06:00')])).toEqual([null, 450, null]);
  });

  test('that ends just before the day starts belongs to that day', () => {
    expect(slept([sample('3 21:00', '4 03:30')])).toEqual([null, 390, null]);
  });

  test('after a night shift belongs to the day that follows it', () => {
    expect(slept([sample('3 08:00', '3 14:30'), sample('4 09:00', '4 16:30')], '15:00')).toEqual([
      390,
      450,
      null,
    ]);
  });

  test('is the time in bed only in a night with nothing better, however that is broken up', () => {
    const inBed = [sample('3 22:00', '3 22:40', 'inBed'), sample('3 23:00', '4 06:00', 'inBed')];
    expect(slept(inBed)[1]).toBe(460);
    expect(slept([...inBed, sample('4 01:00', '4 05:30', 'asleep')])[1]).toBe(270);
    expect(slept([...inBed, sample('4 14:00', '4 14:30', 'asleep')])[1]).toBe(490);
  });

  test('leaves out time awake, unless another app saw sleep then', () => {
    const night = [sample('3 23:00', '4 07:00'), sample('4 02:00', '4 03:00', 'awake')];
    expect(slept(night)[1]).toBe(420);
    expect(slept([...night, sample('4 02:30', '4 05:00', 'asleep')])[1]).toBe(450);
  });

  test('includes a nap beside a night, but a nap alone is not a short night', () => {
    const sleep = [sample('3 23:30', '4 05:00'), sample('4 14:00', '4 14:40'), sample('5 14:00', '5 14:40')];
    expect(slept(sleep)).toEqual([null, 370, null]);
  });

  test('on the sofa, before a night with the watch on its charger, is not a short night', () => {
    expect(slept([sample('4 20:30', '4 21:15')])).toEqual([null, null, null]);
  });

  test('of two hours from just before midnight is a short night', () => {
    expect(slept([sample('3 23:30', '4 01:30')])).toEqual([null, 120, null]);
  });

  test('of two hours in the night is a short night', () => {
    expect(slept([sample('4 03:00', '4 05:00')])[1]).toBe(120);
  });
});

test('a store with nothing in it gives nulls, never zeros', () => {
  const steps = DATES.map((localDate) => ({ localDate, count: 0 }));
  const hrv = { method: 'rmssd', samples: [{ time: at('4 05:00'), ms: 0 }] };
  expect(summarise({ sleep: [], steps, exercise: [], hrv }, DATES, steadySchedule())).toEqual(
    DATES.map((localDate) => ({ localDate, ...NO_HEALTH })),
  );
});

test('a value past its limit is left out', () => {
  expect(column('steps', { steps: [{ localDate: DATES[0], count: 2e6 }] })).toEqual([null, null, null]);
});

test('a workout recorded twice counts once, on the day that it began', () => {
  const exercise = [span('3 18:00', '3 18:25'), span('3 18:05', '3 18:30'), span('5 01:00', '5 01:20')];
  expect(column('exerciseMinutes', { exercise })).toEqual([30, 20, null]);
});

test('HRV is the mean of a day, with the whole of its night, and keeps its method', () => {
  const samples = [
    { time: at('3 15:00'), ms: 30 },
    { time: at('3 23:30'), ms: 40 },
    { time: at('4 04:00'), ms: 42.45 },
  ];
  const readings = { sleep: [sample('3 23:00', '4 07:00')], hrv: { method: 'sdnn', samples } };
  expect(column('hrvMs', readings)).toEqual([30, 41.2, null]);
  expect(column('hrvMethod', readings)[1]).toBe('sdnn');
});

test('joining and cutting spans agrees with counting their moments', () => {
  const spans = fc.array(fc.record({ start: fc.nat(60), end: fc.nat(60) }), { maxLength: 8 });
  const covers = (list, moment) => list.some(({ start, end }) => start <= moment && moment < end);
  const count = (test) => Array.from({ length: 61 }, (_, moment) => moment).filter(test).length;
  fc.assert(
    fc.property(spans, spans, (kept, holes) => {
      expect(lengthOf(union(kept))).toBe(count((moment) => covers(kept, moment)));
      expect(lengthOf(subtract(kept, holes))).toBe(
        count((moment) => covers(kept, moment) && !covers(holes, moment)),
      );
    }),
    { seed: 6, numRuns: 500 },
  );
});

describe('what is read', () => {
  test.each([
    [null, '2026-02-02'],
    ['2026-03-02', '2026-02-27'],
    ['2026-02-20', '2026-02-17'],
    ['2025-01-01', '2026-02-02'],
    ['2026-04-01', '2026-02-27'],
  ])('on 2 March after a last read on %s begins on %s', (lastRead, first) => {
    const { dates, recent } = datesToRead('2026-03-02', lastRead);
    expect([recent, dates.at(-1)]).toEqual([first, '2026-03-02']);
  });

  test('begins early enough to hold the first night', () => {
    expect(spanToRead('2026-02-04', at('5 09:00'))).toEqual(span('3 12:00', '5 09:00'));
  });
});

describe('what is saved', () => {
  const DATE = '2026-02-04';
  const steps = (count) => ({ steps: [{ localDate: DATE, count }] });
  const hrv = { hrv: { method: 'rmssd', samples: [{ time: at('4 06:00'), ms: 50 }] } };
  /** What a read on `today` does to a journal with this summary, after an earlier read on the day itself. */
  function changesAt(readings, health, { earlier = {}, today = DATE, dayStart = undefined } = {}) {
    const { seen } = healthChanges(earlier, datesToRead(DATE, null), { ...steadySchedule(), days: [] }, {});
    const journal = { ...steadySchedule(dayStart), days: health ? daysFrom({ [DATE]: { health } }) : [] };
    return healthChanges(readings, datesToRead(today, addDays(today, -1)), journal, seen).changes;
  }
  const put = (values) => [{ table: 'healthdays', put: { localDate: DATE, ...NO_HEALTH, ...values } }];
  const LATER = '2026-02-25';

  test('is nothing for an empty day or an unchanged one', () => {
    expect([changesAt(steps(0)), changesAt(steps(900), { steps: 900 })]).toEqual([[], []]);
  });

  test('keeps stored values that this phone never read', () => {
    const stored = { sleepMinutes: 400, hrvMs: 50, hrvMethod: 'sdnn' };
    expect(changesAt({ ...steps(900), sleep: [] }, stored)).toEqual(put({ ...stored, steps: 900 }));
    expect(changesAt(steps(0), { steps: 700 }, { earlier: steps(900) })).toEqual([]);
  });

  test('takes the method of a new HRV value', () => {
    expect(changesAt(hrv, { hrvMs: 50, hrvMethod: 'sdnn' })).toEqual(put({ hrvMs: 50, hrvMethod: 'rmssd' }));
  });

  test.each([DATE, LATER])('on %s follows a deletion or a correction in the store', (today) => {
    const since = { earlier: steps(900), today };
    expect(changesAt(steps(0), { steps: 900 }, since)).toEqual([
      { table: 'healthdays', remove: { localDate: DATE } },
    ]);
    expect(changesAt(steps(0), { steps: 900, hrvMs: 50 }, since)).toEqual(put({ hrvMs: 50 }));
    expect(changesAt(steps(400), { steps: 900 }, since)).toEqual(put({ steps: 400 }));
  });

  test('erases nothing after a failed or refused read, or a new day start', () => {
    const earlier = steps(900);
    expect(changesAt({}, { steps: 900 }, { earlier })).toEqual([]);
    expect(changesAt(steps(0), { steps: 900 }, { earlier, dayStart: '09:00' })).toEqual([]);
  });

  test('leaves an older day alone while the store has not changed', () => {
    expect(changesAt(steps(900), { steps: 700 }, { earlier: steps(900), today: LATER })).toEqual([]);
    expect(
      changesAt(steps(400), { steps: 900 }, { earlier: steps(900), today: LATER, dayStart: '09:00' }),
    ).toEqual([]);
  });

  test('is nothing for a day whose summary the person deleted while linked', () => {
    expect(changesAt(steps(900), healthDeletion(DATE, true).put)).toEqual([]);
  });

  test('can be removed, leaving other entries', () => {
    const days = daysFrom({ '2026-02-03': { mood: 3 }, '2026-02-04': { mood: 3, health: { steps: 1 } } });
    expect(healthRemovals(days)).toEqual([{ table: 'healthdays', remove: { localDate: '2026-02-04' } }]);
  });
});
