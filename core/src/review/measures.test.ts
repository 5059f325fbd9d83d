import { daysFrom, run } from '../journal/testing/builders';
import { measureWords, periodAround, stretchesOf } from '.';

const TODAY = '2026-03-04';
const week = periodAround(7, TODAY, TODAY);
const DAYS = daysFrom(
  run('2026-02-23', [
    ...Array(3).fill({ energy: 4 }),
    { energy: 2, health: { sleepMinutes: 400 } },
    null,
    { energy: 3, health: { sleepMinutes: 0 } },
    { mood: 1, health: { sleepMinutes: 440 } },
  ]),
);

test('a measure is averaged over the days that have it, beside the period before', () => {
  expect(measureWords(DAYS, week, 'energy', TODAY)).toEqual({
    headline: 'Energy averaged 2.5 of 5',
    detail: 'From 2 days. In 3 of the 7 days before it was 4.0. Here, higher is better.',
  });
  expect(measureWords(DAYS, week, 'sleepMinutes', TODAY)).toEqual({
    headline: 'Time asleep averaged 7 h 0 min',
    detail: 'From 2 nights.',
  });
  expect(measureWords(DAYS, week, 'recovery', TODAY).headline).toBe('Recovery: nothing in these days');
});

test('a week is drawn by day, and a year in sevens that end today and miss nothing', () => {
  expect(stretchesOf(DAYS, week).map(({ days }) => days.length)).toEqual([1, 0, 1, 1, 0, 0, 0]);
  const year = stretchesOf(DAYS, periodAround('year', TODAY, TODAY));
  expect([year[0].first, year.at(-1).first, year.at(-1).last]).toEqual(['2025-04-01', '2026-02-26', TODAY]);
  expect(year.flatMap(({ days }) => days)).toEqual(DAYS);
});
