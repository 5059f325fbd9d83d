import { addDays, NO_DAY_KINDS } from '../calendar';
import { suggestionsAbout } from '../insights';
import { journalOf } from '../journal';
import { all, daysFrom, entriesFrom, run } from '../journal/testing/builders';
import { historyOf } from '../scoring';
import { focusOffers, isReviewFresh, lastEndedWeek, weakestWords, weekReviewOf, weekWords } from '.';

const MONDAY = '2026-03-02';
const weeks = (count, rating) => Array(7 * count).fill(rating);

/** The review of the last seven of the days, which are ratings, whole test days or 0 for none. */
function reviewOf(days, extra = {}) {
  const entered = days.map((day) => (typeof day === 'number' ? day && all(day) : day));
  const journal = journalOf({ ...entriesFrom(run(addDays(MONDAY, 7 - days.length), entered)), ...extra });
  return weekReviewOf(journal, historyOf(journal.days), MONDAY);
}

test('a first week has its hardest and best day, weakest rating and goals', () => {
  const tag = { id: 'late', name: 'Worked late', kind: 'drainer', archived: false };
  const review = reviewOf([4, { ...all(3), sleep: 1 }, { ...all(2), tagIds: ['late'] }, 3, 0, 5, 4], {
    tags: [tag],
    reflections: [{ localDate: '2026-03-04', text: 'Left at nine' }],
    goals: ['2026-03-01', '2026-03-08', '2026-03-09'].map((localDate) => ({
      localDate,
      text: 'Walk',
      done: true,
    })),
  });
  expect(review).toMatchObject({
    extremes: {
      hardest: { localDate: '2026-03-04', strain: 75, tags: [tag], reflection: 'Left at nine' },
      best: { localDate: '2026-03-07', strain: 0, tags: [], reflection: null },
    },
    weakest: { key: 'sleep' },
    logged: [{ tag, days: 1 }],
    goals: [{ localDate: '2026-03-08' }],
  });
  expect(weakestWords(review.weakest)).toBe('Nearest to “patchy”.');
  expect(focusOffers(NO_DAY_KINDS, review).map(({ reason }) => reason)).toEqual([
    'You logged “Worked late” on your hardest day.',
    'Your weakest rating was sleep quality.',
  ]);
  expect(suggestionsAbout('hours', 'watch').map(({ action }) => action)).toContain(
    focusOffers(NO_DAY_KINDS, review)[0].text,
  );
  expect(weekWords(review)).toEqual({
    headline: 'A fair week',
    detail: 'It built up midweek, and eased at the weekend. Strain averaged 39 over 6 days.',
  });
});

test('a level, fine week has no hardest day and no weak rating', () => {
  expect(reviewOf(weeks(1, 4))).toMatchObject({ extremes: null, weakest: null });
});

test.each([
  [[...weeks(1, 1), ...weeks(1, 2)], 'A very hard week, though easier than the one before'],
  [[...weeks(1, 5), ...weeks(1, 4)], 'A good week, though harder than the one before'],
  [[...weeks(1, 3), ...weeks(1, 4)], 'A good week, and easier than the one before'],
  [[...weeks(1, 4), 4, 4, 2, 4, 4, 4, 4], 'A fair week, though a little harder than the one before'],
  [weeks(9, 3), 'A hard week, much like the one before'],
  [[...weeks(1, 2), ...weeks(7, 4), ...weeks(1, 3)], 'A hard week, and your hardest in 8 weeks'],
  [[...weeks(7, 4), ...weeks(1, 0), ...weeks(1, 3)], 'A hard week'],
  [[...weeks(1, 4), 1, 0, 0, 0, 0, 0, 0], '1 day to go on'],
  [weeks(1, 0), 'No check-ins in this week'],
])('week %# is headed truly', (days, headline) => {
  expect(weekWords(reviewOf(days)).headline).toBe(headline);
});

test.each([
  [[4, 4, 3, 3, 3, 2, 2], 'It got harder as it went on.'],
  [[2, 2, 3, 3, 3, 4, 4], 'It eased as it went on.'],
  [[3, 3, 3, 3, 3, 4, 4], 'It eased at the weekend.'],
  [[4, 4, 4, 4, 4, 2, 2], 'The weekend was its hardest part.'],
  [[4, 4, 2, 2, 2, 2, 2], 'It got harder as it went on.'],
])('the shape of %j is: %s', (days, shape) => {
  expect(weekWords(reviewOf(days)).detail).toContain(shape);
});

test('every week has a focus to offer, and a very hard one begins with telling someone', () => {
  expect(focusOffers(NO_DAY_KINDS, reviewOf(weeks(1, 5)))).toHaveLength(1);
  expect(focusOffers(NO_DAY_KINDS, reviewOf(weeks(1, 1)))[0].text).toBe(
    'Tell one person how things really are',
  );
});

test('a review is offered from Sunday’s evening check-in until Wednesday', () => {
  const upToSunday = (sunday) => daysFrom(run(MONDAY, [...Array(6).fill(all(4)), sunday]));
  expect(isReviewFresh(upToSunday({ energy: 4 }), '2026-03-08')).toBe(false);
  const days = upToSunday(all(4));
  expect(lastEndedWeek(days, '2026-03-08')).toBe(MONDAY);
  expect(['08', '11', '12', '16'].map((day) => isReviewFresh(days, `2026-03-${day}`))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
