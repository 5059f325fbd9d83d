import fc from 'fast-check';
import { addDays } from '../calendar';
import { journalOf } from '../journal';
import { all, daysFrom, entriesFrom, run } from '../journal/testing/builders';
import {
  bandOf,
  explainedFactors,
  factorWords,
  historyOf,
  lastScoreBy,
  leadingFactors,
  round,
  scoresOf,
  standingOn,
  trendWords,
} from '.';

const FIRST = '2026-03-02';
const historyFrom = (days) => historyOf(daysFrom(run(FIRST, days)));
const lastOf = (days) => historyFrom(days).rated.at(-1);
function chipsOf(days) {
  const history = historyFrom(days);
  const factors = leadingFactors(explainedFactors(history, history.rated.at(-1)));
  return factors.map(factorWords).map(({ label, direction }) => `${label}, ${direction}`);
}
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
    expect(chipsOf([all(5), { ...all(1), health: { sleepMinutes: 300, steps: 10 } }])).toEqual([
      'Energy +25, worse than usual',
      'Sleep quality +20, worse than usual',
      'Recovery +20, worse than usual',
      'Short sleep +8, more strain',
    ]);
  });

  test('say which way they point', () => {
    expect(
      chipsOf([
        { energy: 1, mood: 3 },
        { energy: 2, mood: 3, health: { exerciseMinutes: 30 } },
      ]),
    ).toEqual(['Energy −16, better than usual', 'Exercise −4, less strain', 'Mood 0, as usual']);
  });

  test('give way to the lowest ratings where there is nothing to compare with', () => {
    const evening = { day: 4, recovery: 4 };
    expect(chipsOf([evening, evening, { energy: 2, mood: 1, sleep: 3, ...evening }])).toEqual([
      'Mood 1 of 5, awful',
      'Energy 2 of 5, drained',
      'Sleep quality 3 of 5, patchy',
    ]);
  });
});

describe('after a break', () => {
  const BAD_MONTH = times(30, all(1));
  const afterBad = (age) => addDays(FIRST, 29 + age);

  test('of 28 days, scoring starts as for a new person', () => {
    const fresh = [all(5), all(4), ...times(12, all(3)), all(1), all(3)];
    const history = historyFrom([...BAD_MONTH, ...times(28, null), ...fresh]);
    const newPerson = historyOf(daysFrom(run(afterBad(29), fresh)));
    expect(history.rated.slice(30)).toEqual(newPerson.rated);
    for (const { localDate } of newPerson.rated) {
      expect(standingOn(history, localDate)).toEqual(standingOn(newPerson, localDate));
    }
    expect(lastScoreBy(history, afterBad(29))).toMatchObject({ localDate: afterBad(0), value: 100 });
  });

  test('of 27 days, it carries on', () => {
    expect(lastOf([...BAD_MONTH, ...times(27, null), all(5)]).value).toBe(70);
  });

  test('the score is old from 7 days, and gone once it would start afresh', () => {
    const history = historyFrom(BAD_MONTH);
    const ages = [6, 7, 28, 29].map((age) => standingOn(history, afterBad(age))?.old);
    expect(ages).toEqual([false, true, true, undefined]);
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

  test.each([
    ['20 above the next worst', { ...all(1), sleep: 5 }, true],
    ['under 20 above it', { ...all(1), energy: 4 }, false],
  ])('with a day of 1s %s', (_, nextWorst, isOneHardDay) => {
    const history = historyFrom([...times(29, all(4)), all(1), ...times(3, all(4)), nextWorst]);
    const { trend, oneHardDay } = standingOn(history, addDays(FIRST, 33));
    expect([trend, oneHardDay !== null]).toEqual(['rising', isOneHardDay]);
  });

  test('never calls a rise in the high band one hard day', () => {
    const usual = { ...all(2), energy: 3, mood: 3, sleep: 3 };
    const history = historyFrom([...times(25, usual), all(1)]);
    expect(standingOn(history, addDays(FIRST, 28))).toMatchObject({
      band: 'high',
      trend: 'rising',
      oneHardDay: null,
    });
  });

  test('never calls a slow climb one hard day', () => {
    const keys = Object.keys(all(4));
    // Every third day, one more rating drops by a stop.
    const climb = Array.from({ length: 36 }, (_, day) =>
      Object.fromEntries(keys.map((key, at) => [key, 4 - Math.floor((Math.floor(day / 3) + at) / 5)])),
    );
    const history = historyFrom([...times(14, all(4)), ...climb]);
    const rising = history.rated.filter(({ trend }) => trend === 'rising');
    expect(rising.length).toBeGreaterThan(20);
    expect(rising.filter(({ localDate }) => standingOn(history, localDate).oneHardDay)).toEqual([]);
  });

  test.each([
    [[...times(20, 4), 2], 'Steady over the week, but worse just now'],
    [[...times(20, 2), 4], 'Steady over the week, but better just now'],
    [[...times(20, 4), 2, 2, 2, 4, 5, 5, 5], 'A worse week, but your score is back down'],
    [[...times(20, 3), 5, 5, 5, 3, 2, 2, 2], 'A better week, but your score is back up'],
  ])('says so when the weekly means hide where the score is now (%#)', (ratings, headline) => {
    const standing = standingOn(historyFrom(ratings.map(all)), addDays(FIRST, ratings.length - 1));
    expect(trendWords(standing).headline).toBe(headline);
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
