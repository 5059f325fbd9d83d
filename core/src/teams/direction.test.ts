import { addDays } from '../calendar';
import { directionOf, employerActions, medianNote, whyNoShares } from '.';

const week = (fields) => ({
  weekStart: '2026-03-02',
  closed: true,
  contributors: 12,
  medianScore: 40,
  bandPct: null,
  nextMedianAt: null,
  ...fields,
});
const weeksOf = (...medians) =>
  medians.map((medianScore, at) => week({ weekStart: addDays('2026-03-02', 7 * at), medianScore }));

describe('the direction', () => {
  it.each([
    [[40, 40, 45, 45], 'rising'],
    [[40, 40, 45, 44], 'steady'],
    [[45, 45, 40, 40], 'falling'],
    [[90, 90, 40, 40, 40, 40, 41, 41, 41, 41], 'steady'],
    [[40, null, 40, null, 50, 50, null, null], 'rising'],
    [[40, 40, 50], 'unknown'],
    [[40, 40, 40, 40, null, null, null, 50], 'unknown'],
    [[], 'unknown'],
  ])('of %j is %s', (medians, trend) => {
    expect(directionOf(weeksOf(...medians)).trend).toBe(trend);
  });

  it('leaves out the week in progress', () => {
    const { trend, detail } = directionOf([
      ...weeksOf(40, 40, 41, 42),
      week({ closed: false, medianScore: 95 }),
    ]);
    expect(trend).toBe('steady');
    expect(detail).toContain('averaged 42 over the last 2 closed weeks, and 40 over the 2 before');
  });
});

it('asks an employer to cut the load when strain is rising or already elevated', () => {
  const first = (...medians) => employerActions(weeksOf(...medians))[0].title;
  expect(first(30, 30, 40, 40)).toBe('Take something off the list');
  expect(first(50, null)).toBe('Take something off the list');
  expect(first(49)).toBe('Protect breaks and evenings');
});

it('says how many people a median in progress stands on, not how many have come since', () => {
  expect(medianNote(week({ closed: false, contributors: 8, nextMedianAt: 10 }))).toBe(
    'So far, from 5 people',
  );
});

it('gives the reason for each thing that is withheld', () => {
  expect(medianNote(week({ contributors: 1, medianScore: null }))).toBe(
    'Withheld: 1 contributor, fewer than 5',
  );
  expect(whyNoShares(week({ closed: false }))).toBe('Shown once the week has closed');
  expect(whyNoShares(week({ contributors: 9 }))).toBe('Withheld: 9 contributors, fewer than 10');
  expect(whyNoShares(week({ contributors: 10 }))).toBe('Withheld: nearly everyone was in one band');
  expect(whyNoShares(week({ bandPct: { low: 50, watch: 50, elevated: 0, high: 0 } }))).toBeNull();
});
