import fc from 'fast-check';
import { addDays } from '../calendar';
import { journalOf } from '../journal';
import { all, daysFrom, entriesFrom, run } from '../journal/testing/builders';
import { bandOf, historyOf, leadingFactors, round, scoresOf, standingOn } from '.';

const FIRST = '2026-03-02';
const historyFrom = (days) => historyOf(daysFrom(run(FIRST, days)));
const lastOf = (days) => historyFrom(days).rated.at(-1);
const keysOf = (factors) => factors.map((factor) => factor.key);
const times = (count, day) => Array(count).fill(day);

test('the worked example holds', () => {
  const history = historyFrom([
    { energy: 4, mood: 4, sleep: 3, day: 3, recovery: 4 },
    { energy: 2, mood: 3, sleep: 2, health: { sleepMinutes: 300, steps: 7210 } },
    null,
    { day: 1, recovery: 2 },
  ]);
  expect(standingOn(history, '2026-03-02')).toBeNull();
  expect(history.rated[1]).toMatchObject({
    strain: 76.75,
    value: 48,
    factors: [
      { key: 'energy', points: 21 },
      { key: 'shortSleep', points: 8 },
      { key: 'sleep', points: 8 },
      { key: 'mood', points: 6 },
      { key: 'steps', points: 0 },
    ],
  });
  expect(standingOn(history, '2026-03-04')).toMatchObject({ value: 48, age: 1 });
  expect(history.rated[2]).toMatchObject({ strain: 87.5, value: 60 });
  expect(scoresOf(history).map((score) => score.localDate)).toEqual(['2026-03-03', '2026-03-05']);
});

describe('strain', () => {
  test('is 100 for a morning of 1s, and stays within 0 to 100 with health data', () => {
    expect(lastOf([{ energy: 1, mood: 1, sleep: 1 }]).strain).toBe(100);
    expect(lastOf([{ ...all(1), health: { sleepMinutes: 200 } }]).strain).toBe(100);
    expect(lastOf([{ ...all(5), health: { exerciseMinutes: 60 } }]).strain).toBe(0);
  });

  test('does not exist for health data alone', () => {
    expect(historyFrom([{ health: { sleepMinutes: 200 } }]).rated).toEqual([]);
  });

  test.each([
    [{ sleepMinutes: 359 }, 58],
    [{ sleepMinutes: 360 }, 50],
    [{ sleepMinutes: 0, steps: 0, hrvMs: 0 }, 50],
    [{ exerciseMinutes: 19 }, 50],
    [{ exerciseMinutes: 20 }, 46],
  ])('with %j is %d', (health, strain) => {
    expect(lastOf([{ ...all(3), health }]).strain).toBe(strain);
  });

  test('counts HRV only when more than 15% below a median of seven days of the same method', () => {
    const withHrv = (before, health) => lastOf([...before, { ...all(3), health }]).strain;
    const week = times(7, { health: { hrvMs: 41 } });
    expect(withHrv(week, { hrvMs: 34.84 })).toBe(56);
    expect(withHrv(week, { hrvMs: 34.85 })).toBe(50);
    expect(withHrv(week.slice(1), { hrvMs: 20 })).toBe(50);
    expect(withHrv(week, { hrvMs: 20, hrvMethod: 'sdnn' })).toBe(50);
    expect(withHrv([...week, ...times(21, null)], { hrvMs: 20 })).toBe(56);
    expect(withHrv([...week, ...times(22, null)], { hrvMs: 20 })).toBe(50);
  });
});

describe('factors', () => {
  test('compare with the 28 days before and no further', () => {
    expect(lastOf([{ mood: 5 }, ...times(27, null), { mood: 3 }]).factors).toEqual([
      { key: 'mood', points: 50 },
    ]);
    expect(lastOf([{ mood: 5 }, ...times(28, null), { mood: 3 }]).factors).toEqual([
      { key: 'mood', points: 0 },
    ]);
  });

  test('lead with three, and keep a health adjustment that they crowd out', () => {
    const { factors } = lastOf([all(5), { ...all(1), health: { sleepMinutes: 300, steps: 10 } }]);
    expect(keysOf(leadingFactors(factors))).toEqual(['energy', 'sleep', 'recovery', 'shortSleep']);
  });
});

test('halves round away from zero, and bands change at 30, 50 and 70', () => {
  expect([2.5, -2.5, 0.49999999999999, -0.2].map(round)).toEqual([3, -3, 1, 0]);
  expect([29, 30, 49, 50, 69, 70].map(bandOf)).toEqual([
    'low',
    'watch',
    'watch',
    'elevated',
    'elevated',
    'high',
  ]);
});

describe('trend', () => {
  test('is unknown until ten days are scored', () => {
    expect(lastOf(times(10, all(4))).trend).toBe('unknown');
    expect(lastOf(times(11, all(4))).trend).toBe('steady');
  });

  test('reads one day of 1s in a calm month as one hard day', () => {
    const history = historyFrom([...times(25, all(4)), all(1), ...times(3, all(4))]);
    expect(standingOn(history, addDays(FIRST, 28))).toMatchObject({
      trend: 'rising',
      oneHardDay: addDays(FIRST, 25),
    });
  });

  test('reads a hard week as rising, and the week after it as falling', () => {
    const history = historyFrom([...times(20, all(4)), ...times(7, all(2)), ...times(9, all(4))]);
    expect(standingOn(history, addDays(FIRST, 26))).toMatchObject({ trend: 'rising', oneHardDay: null });
    expect(standingOn(history, addDays(FIRST, 35)).trend).toBe('falling');
  });
});

describe('any journal', () => {
  const rating = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 });
  const health = fc.record({ sleepMinutes: fc.nat(600), hrvMs: fc.nat(70), exerciseMinutes: fc.nat(40) });
  const day = fc.option(fc.record({ ...all(rating), health: fc.option(health) }), { freq: 4 });
  const days = fc.array(day, { minLength: 1, maxLength: 70, size: 'max' });
  const holds = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 100 });

  test('scores the same in whatever order it was entered', () => {
    holds(days, (list) => {
      const entries = entriesFrom(run(FIRST, list));
      const reversed = {
        checkins: entries.checkins.toReversed(),
        healthdays: entries.healthdays.toReversed(),
      };
      expect(historyOf(journalOf(reversed).days).rated).toEqual(historyFrom(list).rated);
    });
  });

  test('scores the same after an edit as from scratch', () => {
    holds(days, fc.nat(), day, (list, where, edited) => {
      const before = historyFrom(list);
      const date = addDays(FIRST, where % (list.length + 1));
      const after = [
        ...before.days.filter((kept) => kept.localDate < date),
        ...daysFrom(run(date, [edited])),
        ...before.days.filter((kept) => kept.localDate > date),
      ];
      expect(historyOf(after, before)).toEqual(historyOf(after));
    });
  });

  test('has the trend that whole-number sums over calendar days give', () => {
    holds(days, (list) => {
      const history = historyFrom(list);
      for (const { localDate, trend } of history.rated.filter((rated) => rated.scoredDays >= 10)) {
        const values = Array.from(
          { length: 14 },
          (_, age) => standingOn(history, addDays(localDate, -age))?.value,
        );
        const previous = values.slice(7).filter((value) => value !== undefined);
        const sum = (numbers) => numbers.reduce((a, b) => a + b);
        const change = sum(values.slice(0, 7)) * previous.length - sum(previous) * 7;
        const edge = 5 * 7 * previous.length;
        expect(trend).toBe(change >= edge ? 'rising' : change <= -edge ? 'falling' : 'steady');
      }
    });
  });
});
