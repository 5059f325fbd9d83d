import fc from 'fast-check';
import { addDays, NO_DAY_KINDS } from '../calendar';
import { all, daysFrom, run } from '../journal/testing/builders';
import { historyOf, standingOn } from '../scoring';
import { periodAround } from './period';
import { periodWords } from './period-words';
import { dayScores, tallyOf } from './scores';

const TODAY = '2026-03-04';
const times = (count, rating) => Array(count).fill(rating);
/** Ratings for the days up to today. A 0 is a day with no check-in. */
const historyEnding = (ratings) =>
  historyOf(
    daysFrom(
      run(
        addDays(TODAY, 1 - ratings.length),
        ratings.map((rating) => rating && all(rating)),
      ),
    ),
  );
const said = (ratings, span, date = TODAY) =>
  periodWords(NO_DAY_KINDS, historyEnding(ratings), periodAround(span, date, TODAY), TODAY);

test('before the first score there is no line', () => {
  expect(said([4], 7)).toEqual({
    headline: 'No score in these days',
    detail: 'Scores begin with your third check-in.',
    trend: null,
  });
});

test('a first score is only itself', () => {
  expect(said([4, 4], 30)).toMatchObject({
    headline: 'Your score was 25, in the Low band',
    trend: 'Too early for a trend.',
  });
});

test('a week with no check-in is not called steady', () => {
  expect(said([...times(20, 3), ...times(8, 0)], 7)).toMatchObject({
    headline: 'No check-ins in these days',
    detail: 'Your score of 50 is carried over from 24 February.',
    trend: 'No recent trend. There has been no check-in in the last 7 days.',
  });
});

test('a flat line says how much of it is carried', () => {
  expect(said([4, 4, 4, 0, 0, 4, 4, 4], 7)).toMatchObject({
    headline: 'Your score stayed at 25, in the Low band',
    detail: 'On 2 days with no check-in, it was carried over.',
  });
});

test('a week gives its ends, and its peak when the ends hide it', () => {
  expect(said([4, 4, 4, 4, 4, 4, 2, 2], 7)).toMatchObject({
    headline: 'Your score went from 25 to 51',
    detail: '',
  });
  expect(said([4, 4, 4, 4, 2, 2, 4, 4], 7)).toMatchObject({
    headline: 'Your score went from 25 to 37',
    detail: 'Its lowest was 25 and its highest 51, on 2 March.',
  });
});

test('a month is set against the month before, on scored days alone', () => {
  expect(said([...times(29, 4), 3, 3, ...times(27, 4), 0, 0, 0], 30)).toMatchObject({
    headline: 'Your score averaged 26, in the Low band',
    detail:
      'That is the same as in the 30 days before. Its lowest was 25 and its highest 34, on 3 February. The average leaves out 3 days with no check-in.',
  });
});

test('a period before that is mostly unknown is not spoken of as a whole', () => {
  const after = (days) => said([...times(days, 4), ...times(90, 3)], 90).detail;
  expect(after(46)).toContain('That is up from 25 in the 90 days before.');
  expect(after(14)).toContain('That is up from 25 in 13 of the 90 days before.');
  expect(after(10)).not.toContain('before');
});

test('one all-1s day in a calm month heads the week, and no longer page', () => {
  const ratings = [...times(27, 4), 1, 4, 4];
  expect(said(ratings, 7)).toMatchObject({
    headline: 'One hard day, not a trend',
    detail: expect.stringMatching(/^Without Monday 2 Mar, your score would not be rising\. Your score /),
    trend: null,
  });
  for (const span of [30, 90]) {
    expect(said(ratings, span)).toMatchObject({
      headline: expect.stringMatching(/^Your score averaged/),
      trend: expect.stringMatching(/^This week: one hard day, not a trend\. Without Monday 2 Mar/),
    });
  }
});

test('a climb over months heads the longer pages, and is told on the others', () => {
  const ratings = [...times(28, 4), ...times(28, 3)];
  for (const span of [30, 90]) expect(said(ratings, span).headline).toMatch(/^Climbing/);
  for (const span of [7, 'year']) expect(said(ratings, span).trend).toMatch(/Climbing.* averaged 50 .* 25/);
});

test('an old diary is not carried into the present', () => {
  expect(said([...times(20, 1), ...times(60, 0)], 30)).toMatchObject({
    headline: 'No score in these days',
    detail: expect.stringContaining('start afresh'),
  });
});

test('a hard week is called rising', () => {
  expect(said([...times(23, 4), ...times(7, 2)], 30).trend).toMatch(/^Rising/);
});

test('a score that lags is called worse, not more strained, and its averages explain a falling line', () => {
  expect(said([...times(20, 4), ...times(3, 1), ...times(7, 3)], 7)).toMatchObject({
    headline: 'Your score went from 67 to 52',
    trend:
      'Rising: a worse score than the week before. Your score averaged 57 over the last 7 days, and 41 the week before.',
  });
});

test('a week with no check-in is not spoken of as if it were known', () => {
  expect(said([...times(20, 4), ...times(7, 0), ...times(7, 4)], 7).trend).toBe(
    'Steady: much like before the gap. Your score averaged 25 over the last 7 days, and was 25 before a gap in your check-ins.',
  );
});

test('a steady trend whose averages round to 5 apart says why it is steady', () => {
  expect(said([...times(20, 4), 2, 4, 4], 7).trend).toBe(
    'Steady: much like the week before. Your score averaged 30 over the last 7 days, and 25 the week before. That is just short of a rise.',
  );
});

test('a peak is dated to a day with a check-in', () => {
  expect(said([2, 2, 0, 4, 4, 5, 5, 5, 3], 7).detail).toContain('highest 75, carried over from 25 February.');
});

test('a hard day that began a hard month is not explained away afterwards', () => {
  const ratings = [...times(27, 4), 1, 4, 4, ...times(30, 1)];
  expect(said(ratings, 30, addDays(TODAY, -30))).toMatchObject({
    headline: expect.stringMatching(/^Your score averaged/),
    trend: null,
  });
});

test('the line is the standing of each day, and the figures are its own', () => {
  const ratings = fc.array(fc.nat(5), { minLength: 1, maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(ratings, fc.constantFrom(7, 30, 90, 'month', 'year'), fc.nat(130), (days, span, age) => {
      const history = historyEnding(days);
      const period = periodAround(span, addDays(TODAY, -age), TODAY);
      const line = dayScores(history, period);
      for (const { localDate, value, carriedFrom } of line.slice(-130)) {
        const standing = standingOn(history, localDate);
        expect([value, carriedFrom]).toEqual([
          standing?.value ?? null,
          standing?.age ? standing.source.localDate : null,
        ]);
      }
      const values = line.flatMap(({ value }) => value ?? []);
      const scored = line.filter((day) => day.value !== null && !day.carriedFrom);
      expect(tallyOf(history, period).scoredDays).toBe(scored.length);

      const { headline, detail } = periodWords(NO_DAY_KINDS, history, period, TODAY);
      const figures = (pattern) => pattern.exec(`${headline} ${detail}`)?.slice(1).map(Number);
      const claims = [
        [/went from (\d+) to (\d+)/, [values[0], values.at(-1)]],
        [/lowest was (\d+) and its highest (\d+)/, [Math.min(...values), Math.max(...values)]],
        [
          /score averaged (\d+)/,
          [Math.round(scored.reduce((sum, day) => sum + day.value, 0) / scored.length)],
        ],
        [/(\d+) days? with no check-in/, [values.length - scored.length]],
      ];
      for (const [pattern, truth] of claims) expect([undefined, truth]).toContainEqual(figures(pattern));
    }),
    { seed: 1, numRuns: 60 },
  );
});
