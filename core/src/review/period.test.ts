import fc from 'fast-check';
import { addDays } from '../calendar';
import {
  trimmedToHistory,
  lengthOf,
  monthsOf,
  periodAfter,
  periodAround,
  periodBefore,
  periodName,
} from './period';

const TODAY = '2026-03-04';

test.each([
  [7, TODAY, '26 Feb to 4 Mar 2026'],
  [7, '2026-02-25', '19 Feb to 25 Feb 2026'],
  [90, TODAY, '5 Dec 2025 to 4 Mar 2026'],
  ['month', '2024-02-10', 'February 2024'],
  ['year', TODAY, 'Apr 2025 to Mar 2026'],
  ['year', '2025-03-31', 'Apr 2024 to Mar 2025'],
])('the page of %s around %s is %s', (span, date, name) => {
  expect(periodName(periodAround(span, date, TODAY))).toBe(name);
});

test('a year is twelve months that end with today, leap day included', () => {
  const months = monthsOf(periodAround('year', '2024-03-04', '2024-03-04'));
  expect(months.map(lengthOf)).toEqual([30, 31, 30, 31, 31, 30, 31, 30, 31, 31, 29, 4]);
});

test('a page is trimmedToHistory to the history, down to a week', () => {
  const lengths = [200, 19, 1].map((age) =>
    lengthOf(trimmedToHistory(periodAround(90, TODAY, TODAY), addDays(TODAY, -age))),
  );
  expect(lengths).toEqual([90, 20, 7]);
});

test('pages hold their date, meet without overlap and stop at today', () => {
  const spans = fc.constantFrom(7, 30, 90, 'month', 'year');
  fc.assert(
    fc.property(spans, fc.nat(800), fc.nat(4000), (span, later, age) => {
      const today = addDays(TODAY, later);
      const date = addDays(today, -age);
      const period = periodAround(span, date, today);
      expect(period.first <= date && date <= period.last && period.last <= today).toBe(true);
      const before = periodBefore(period, today);
      expect(addDays(before.last, 1)).toBe(period.first);
      expect(periodAfter(before, today)).toEqual(period);
      expect(periodAfter(period, today) === null).toBe(period.last === today);
    }),
    { seed: 1 },
  );
});
