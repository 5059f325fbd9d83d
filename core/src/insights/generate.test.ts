import fc from 'fast-check';
import { answerChange, nextInsight, titleOf } from '.';
import { addDays, daysBetween, instantOf } from '../calendar';
import { LIMITS, parseEntry } from '../journal';
import { followedBy, FIRST, IRREGULAR, person, strain, tag, times } from '../tags/testing/people';
import { simulatePerson } from '../tags/testing/simulation';

const sleepless = times(40, { ...strain(25), sleep: 1 });
const TODAY = addDays(FIRST, 39);
const made = (ago, more = {}) => ({
  localDate: addDays(TODAY, -ago),
  topic: `other-${ago}`,
  state: 'new',
  ...more,
});
const next = (insights, days = sleepless) => nextInsight(...person(days, { insights }));

describe('the limits', () => {
  test('an insight waits for the evening check-in, and a day has one', () => {
    expect(next([])).toMatchObject({ localDate: TODAY, topic: 'lowSleep', state: 'new' });
    expect(next([], [...sleepless.slice(1), { sleep: 1 }])).toBeNull();
    expect(next([made(0)])).toBeNull();
  });

  test.each([
    ['yesterday, filled in this morning', 1, { date: TODAY, minutes: 7 * 60 }, TODAY],
    ['two days ago, filled in this morning', 2, { date: TODAY, minutes: 7 * 60 }, TODAY],
    ['yesterday, entered before the day began', 1, { date: TODAY, minutes: 3 * 60 }, undefined],
    ['last week, imported this morning', 7, { date: TODAY, minutes: 7 * 60 }, undefined],
  ])('the evening of %s', (_, ago, clock, dated) => {
    const [journal, history] = person([...sleepless.slice(1), { sleep: 1 }]);
    journal.days.at(-1 - ago).evening.createdAt = instantOf(clock).toISOString();
    expect(nextInsight(journal, history, TODAY)?.localDate).toBe(dated);
  });

  test('any seven days in a row hold three, dismissed ones and those dated ahead included', () => {
    expect(next([made(6, { state: 'dismissed' }), made(3), made(1)])).toBeNull();
    expect(next([made(3), made(2), made(-1)])).toBeNull();
    expect(next([made(7), made(3), made(1)])).not.toBeNull();
  });

  test.each([
    ['dismissed', 14, (ago) => made(35, { state: 'dismissed', answeredOn: addDays(TODAY, -ago) })],
    // Its card lasts a day longer, so that the next follows with no gap.
    ['on show', 13, (ago) => made(ago)],
    ['tried', 28, (ago) => answerChange(made(35), 'tried', addDays(TODAY, -ago)).put],
  ])('a pattern that is %s stays quiet for %i days', (_, days, earlier) => {
    expect(next([{ ...earlier(days), topic: 'lowSleep' }])).toBeNull();
    expect(next([{ ...earlier(days + 1), topic: 'lowSleep' }])).not.toBeNull();
  });

  test('they hold over months of evenings, and every insight can be stored', () => {
    fc.assert(
      fc.property(fc.nat(10_000), (seed) => {
        const simulated = simulatePerson(seed, { days: 120, real: [0, 1, 2, 3] });
        const tags = simulated.journal.tags.map((each) => ({
          ...each,
          name: each.name.padEnd(LIMITS.tagName, 'w'),
        }));
        const journal = { ...simulated.journal, tags };
        const insights = [];
        for (const day of journal.days) {
          day.insight = nextInsight(journal, simulated.history, day.localDate) ?? undefined;
          if (day.insight) insights.push(day.insight);
        }
        expect(insights.filter((insight) => !parseEntry('insights', insight).success)).toEqual([]);
        expect(insights.length).toBeGreaterThan(0);
        for (const { localDate, topic } of insights) {
          const within = (days) =>
            insights.filter(
              (other) => other.localDate >= localDate && daysBetween(localDate, other.localDate) < days,
            );
          expect(within(7).length).toBeLessThanOrEqual(3);
          expect(within(14).filter((other) => other.topic === topic)).toHaveLength(1);
        }
      }),
      { seed: 1, numRuns: 8 },
    );
  }, 120_000);
});

test('a confirmed finding comes before a larger early one', () => {
  const days = followedBy(IRREGULAR, ['Steady'], 40, 25).map((day, at) => ({
    ...day,
    ...(at % 7 === 0 && { energy: 1, mood: 1 }),
    tagIds: at % 7 === 6 ? [...day.tagIds, 'Sundays'] : day.tagIds,
  }));
  const tags = [tag('Sundays'), tag('Steady')];
  expect(nextInsight(...person(days, { tags }))).toMatchObject({
    topic: 'drainer:Steady',
  });
});

test('the heading of an early rise claims no more than its text', () => {
  expect(titleOf({ topic: 'rising' }, [], 'early')).toBe('Strain may be rising');
  expect(titleOf({ topic: 'rising' }, [], 'confirmed')).toBe('Strain is rising');
});
