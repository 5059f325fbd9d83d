import { addDays, datesEnding } from '../calendar';
import { suggestionsAbout } from '../insights';
import { journalOf } from '../journal';
import { all, daysFrom, entriesFrom, run } from '../journal/testing/builders';
import { historyOf } from '../scoring';
import { focusOffers, isReviewFresh, lastEndedWeek, weakestWords, weekReviewOf, weekWords } from '.';

const MONDAY = '2026-03-02';
const EMPTY = journalOf({});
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
  expect(focusOffers(EMPTY, review).map(({ reason }) => reason)).toEqual([
    'You logged “Worked late” on your hardest day.',
    'Your weakest rating was sleep quality.',
  ]);
  expect(suggestionsAbout('hours', 'watch').map(({ action }) => action)).toContain(
    focusOffers(EMPTY, review)[0].text,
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
  expect(focusOffers(EMPTY, reviewOf(weeks(1, 5)))).toHaveLength(1);
  expect(focusOffers(EMPTY, reviewOf(weeks(1, 1)))[0].text).toBe('Tell one person how things really are');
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

const offersOf = (days, extra) => focusOffers(journalOf(extra), reviewOf(days, extra));
const leaveUpTo = (last) => datesEnding(last, 7).map((localDate) => ({ localDate, kind: 'leave' }));
const LATE = { id: 'late', name: 'Worked late', kind: 'drainer', archived: false };

test('the hardest day names the drainers of the day before', () => {
  const { extremes } = reviewOf([{ ...all(5), tagIds: ['late'] }, 2, 4], { tags: [LATE] });
  expect(extremes.hardest).toMatchObject({ tags: [], dayBefore: [LATE] });
});

describe('on two days, two nights and four off', () => {
  const rotas = [{ localDate: MONDAY, cycle: 'WWNNOOOO' }];

  test.each([
    [[3, 3, 2, 2, 3, 4, 4], 'Nights were its hardest part.'],
    [[3, 3, 3, 3, 4, 4, 4], 'It eased on your days off.'],
    [[4, 4, 4, 4, 3, 3, 4], 'Your days off were no easier.'],
  ])('the shape of %j is: %s', (days, shape) => {
    expect(weekWords(reviewOf(days, { rotas })).detail).toContain(shape);
  });

  test('hard nights get advice about nights, and poor sleep none about a steady bedtime', () => {
    const days = [3, 3, 2, 2, 3, 4, 4].map((rating) => ({ ...all(rating), sleep: 2 }));
    const [nights, sleep] = offersOf(days, { rotas });
    expect(suggestionsAbout('nights', 'elevated').map(({ action }) => action)).toContain(nights.text);
    expect(sleep.reason).toBe('Your weakest rating was sleep quality.');
    expect(sleep.text).not.toMatch(/bedtime/);
  });
});

test('leave is not compared with work, and the focus follows it', () => {
  const onLeave = { daymarks: leaveUpTo(addDays(MONDAY, 6)) };
  expect(weekWords(reviewOf([...weeks(1, 3), ...weeks(1, 5)], onLeave)).headline).toBe(
    'A good week, on leave',
  );
  expect(offersOf(weeks(1, 5), onLeave)).toMatchObject([{ text: 'Keep your first days back light' }]);

  const back = reviewOf([...weeks(1, 5), ...weeks(1, 3)], { daymarks: leaveUpTo(addDays(MONDAY, -1)) });
  expect(weekWords(back)).toEqual({
    headline: 'A hard week, back from leave',
    detail: 'The days were much alike. Strain averaged 50, and 0 on leave the week before.',
  });

  const cover = { ...LATE, name: 'Short-staffed' };
  const ahead = { tags: [cover], daymarks: leaveUpTo(addDays(MONDAY, 13)) };
  const texts = offersOf(weeks(1, { ...all(3), tagIds: ['late'] }), ahead).map(({ text }) => text);
  expect(texts[0]).toBe('Leave work alone while you are away');
  expect(texts.join()).not.toMatch(/short/i);
});

test('no focus repeats what an experiment is testing', () => {
  const days = weeks(1, { ...all(3), tagIds: ['late'] });
  const [{ text: action }] = offersOf(days, { tags: [LATE] });
  const experiments = [{ localDate: MONDAY, action, plan: '10'.repeat(14), stoppedOn: null }];
  const offers = offersOf(days, { tags: [LATE], experiments });
  expect(offers[0].reason).toMatch(/Worked late/);
  expect(offers.map(({ text }) => text)).not.toContain(action);
});

test('a sick day explains itself, and no drainer is set beside it', () => {
  const daymarks = [{ localDate: addDays(MONDAY, 5), kind: 'sick' }];
  const review = reviewOf([{ ...all(4), tagIds: ['late'] }, 1, 4], { tags: [LATE], daymarks });
  expect(review.extremes.hardest.dayBefore).toEqual([]);
  expect(weekWords(review).detail).toMatch(/^You were sick on 1 day\./);
});
