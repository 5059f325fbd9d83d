import { findingsOn } from '.';
import { addDays, datesEnding } from '../calendar';
import { all } from '../journal/testing/builders';
import { FIRST, followedBy, IRREGULAR, person, strain, tag, times } from '../tags/testing/people';
import { patternRates, SHIFTS } from './testing/simulation';

const findings = (days, tags = []) => findingsOn(...person(days, { tags }));
const said = (kind, days, tags) => findings(days, tags).find((finding) => finding.kind === kind)?.pattern;
const calm = (count) => times(count, strain(25));
const weeks = (count, points) => times(count * 7, (at) => strain(points[at % 7]));

test('one all-1s day in a calm month gives no finding on that day or any later one', () => {
  for (let since = 0; since < 50; since++)
    expect(findings([...calm(30), all(1), ...calm(since)])).toEqual([]);
});

describe('low sleep', () => {
  const poor = { ...strain(25), sleep: 2 };
  const short = { ...strain(25), health: { sleepMinutes: 359 } };

  test.each([
    [[poor, poor, poor], 'You rated your sleep poor or awful on each of the last 3 nights.'],
    [[short, short, short, short], 'You slept under 6 hours on each of the last 4 nights.'],
    [
      [poor, short, poor],
      'You slept under 6 hours, or rated your sleep poor or awful, on each of the last 3 nights.',
    ],
  ])('says which kind of night it counted', (days, pattern) => expect(said('lowSleep', days)).toBe(pattern));

  test.each([
    ['a missed day', null],
    ['exactly six hours', { ...short, health: { sleepMinutes: 360 } }],
    ['an unworn watch', { ...short, health: { sleepMinutes: 0 } }],
  ])('%s ends the run', (_, day) => expect(said('lowSleep', [poor, day, poor, poor])).toBeUndefined());
});

describe('the score', () => {
  test('a sharp rise is stated, and a slight one as a possible swing', () => {
    expect(said('rising', [...calm(28), ...times(7, strain(50))])).toBe(
      'Your score averaged 42 over the last 7 days, up from 25 the week before.',
    );
    expect(findings([...calm(7), ...times(7, strain(40))])).toMatchObject([
      {
        kind: 'rising',
        evidence: 'early',
        pattern: expect.stringContaining('It may pass by itself'),
        slight: false,
      },
    ]);
  });

  test('a climb too slow for the trend, and its easing, are told in the long view’s figures', () => {
    const climb = times(56, (at) => strain(25 + 5 * Math.floor(at / 10)));
    expect(findings(climb)).toMatchObject([
      {
        kind: 'climbing',
        pattern: 'Strain averaged 44 over the last four weeks, and 30 in the four before.',
      },
    ]);
    expect(said('improvement', climb.reverse())).toBe(
      'Strain averaged 30 over the last four weeks, and 44 in the four before.',
    );
  });

  test('a return to normal after an easy week is no rise', () => {
    expect(said('rising', [...times(28, strain(50)), ...calm(5), ...times(9, strain(50))])).toBeUndefined();
  });

  test('seven days in the high band come first and point to a professional', () => {
    expect(findings(times(8, all(2)))[0].pattern).toMatch(/each of the last 7 days, at 75\. .* doctor/);
    expect(said('highWeek', times(7, all(2)))).toBeUndefined();
  });

  test('a high score that was only carried is no week in the high band', () => {
    expect(said('highWeek', [...times(5, all(2)), ...times(9, null), all(2)])).toBeUndefined();
  });

  test('an improvement needs two easier weeks', () => {
    expect(said('improvement', [...times(28, strain(40)), ...calm(14)])).toContain(
      'averaged 25 over the last two weeks, down from 40',
    );
    expect(said('improvement', [...times(28, strain(55)), ...calm(3)])).toBeUndefined();
  });
});

describe('the week', () => {
  test('a reliably harder weekday is named with its numbers', () => {
    expect(said('weekday', weeks(6, [35, 35, 55, 35, 35, 25, 25]))).toBe(
      'Wednesday was harder than the average of your other weekdays in 6 of 6 recent weeks. Its strain averaged 55, against 35.',
    );
  });

  test('days off come from the rota, and a week of leave says nothing about them', () => {
    const rotas = [{ localDate: FIRST, cycle: 'OOWWWWW' }];
    const days = [...weeks(8, [30, 30, 50, 50, 50, 50, 50]), ...times(28, strain(50))];
    expect(findingsOn(...person(days, { rotas }))).toMatchObject([
      {
        kind: 'weekends',
        pattern: expect.stringContaining('days off averaged 50, against 50 on working days'),
      },
    ]);
    const daymarks = datesEnding(addDays(FIRST, 83), 7).map((localDate) => ({ localDate, kind: 'leave' }));
    expect(findingsOn(...person(days, { rotas, daymarks }))).toEqual([]);
  });

  test('easier weekends make no weekday hard', () => {
    expect(findings(weeks(16, [50, 50, 50, 50, 50, 25, 25]))).toEqual([]);
  });

  test('weekends that have become as hard as weekdays are named, and easier weekdays are not', () => {
    const before = weeks(8, [50, 50, 50, 50, 50, 30, 30]);
    expect(said('weekends', [...before, ...times(28, strain(50))])).toBe(
      'Strain on your last 4 weekends averaged 50, against 50 from Monday to Friday. In 8 earlier weeks it was 30, against 50. If Saturday and Sunday are your days off, they may be restoring you less.',
    );
    expect(said('weekends', [...before, ...times(28, strain(30))])).toBeUndefined();
  });
});

describe('tags', () => {
  const draining = followedBy('x.x.x.x.x.x.', ['X'], 35, 25);
  const lifting = followedBy(IRREGULAR.slice(0, 34), ['Walk'], 25, 40);

  test('an early drainer is worded as a possibility', () => {
    expect(said('drainer', draining, [tag('X')])).toMatch(/10 points harder.* may be chance/);
  });

  test('an archived tag, or an effect against its kind, prompts no advice', () => {
    expect(findings(draining, [tag('X', 'drainer', { archived: true })])).toEqual([]);
    expect(findings([...draining, ...calm(10)], [tag('X', 'booster')])).toEqual([]);
  });

  test('a booster is mentioned once it has lapsed, but not after time away from the app', () => {
    const tags = [tag('Walk', 'booster')];
    expect(said('booster', lifting, tags)).toBeUndefined();
    expect(said('booster', [...lifting, ...times(6, strain(40))], tags)).toMatch(
      /15 points easier.* You last logged it 9 days ago/,
    );
    expect(
      said('booster', [...followedBy('x.x.x.x.x.x', ['Walk'], 25, 40), ...times(9, null), strain(40)], tags),
    ).toBeUndefined();
  });
});

test('in half a year of noise, few people are ever told of a pattern that is not there', () => {
  const rates = patternRates(40, SHIFTS.noise);
  for (const pattern of [
    'weekday confirmed',
    'weekends early',
    'improvement confirmed',
    'rising confirmed',
  ]) {
    expect(rates[pattern] ?? 0).toBeLessThanOrEqual(10);
  }
  expect(rates['rising or climbing']).toBeLessThan(30);
  expect(patternRates(20, SHIFTS['strain rises by 20'], { from: 140 })['rising or climbing']).toBeGreaterThan(
    80,
  );
  expect(
    patternRates(10, SHIFTS['Wednesdays 15 harder'], { from: 140 })['weekday confirmed'],
  ).toBeGreaterThanOrEqual(80);
}, 120_000);
