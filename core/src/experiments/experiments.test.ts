import fc from 'fast-check';
import {
  actionProblem,
  assignmentOn,
  daysOfExperiment,
  dayWords,
  doneSentence,
  drawPlan,
  experimentAskedOn,
  experimentFrom,
  experimentRemovals,
  ideasFor,
  finishedExperiments,
  newExperiment,
  rangeSentence,
  resultOf,
  runningExperiment,
  statusOf,
  verdictSentence,
  whyNoExperiment,
} from '.';
import { addDays, NO_DAY_KINDS } from '../calendar';
import { all } from '../journal/testing/builders';
import { FIRST, followedBy, person, strain, tag, times } from '../tags/testing/people';
import { seeded } from '../tags/testing/seeded';
import { simulatePerson } from '../tags/testing/simulation';
import { verdictRates } from './testing/simulation';

const PLAN = '1001101011001001101001001011';
const experiment = newExperiment({ localDate: FIRST, action: 'Walk', plan: PLAN, workdaysOnly: false });
const day = (number) => addDays(FIRST, number - 1);
const lived = (after, otherwise, more = {}) =>
  person(followedBy(PLAN.replaceAll('1', 'x'), [], after, otherwise), { experiments: [experiment], ...more });
const resultAfter = (...how) => finishedExperiments(...lived(...how))[0].result;

describe('the plan', () => {
  test('makes each weekday a "do it" day in one week of each fortnight', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(28, 42), (seed, length) => {
        const random = seeded(seed);
        const plan = drawPlan(length, () => random() < 0.5);
        expect(plan).toHaveLength(length);
        for (let at = 0; at < length; at++)
          if (at % 14 < 7) expect([plan[at], plan[at + 7]].sort()).toEqual(['0', '1']);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('skips leave, and days off when the action needs a working day', () => {
    const assigned = (more, kinds) =>
      times(
        8,
        (at) => assignmentOn({ ...experiment, ...more }, { ...NO_DAY_KINDS, ...kinds }, day(at)) ?? '-',
      ).join(' ');
    expect(assigned({}, { daymarks: [{ localDate: day(2), kind: 'leave' }] })).toBe(
      '- on - off on on off on',
    );
    expect(assigned({ workdaysOnly: true })).toBe('- on off off on on - -');
    const rotas = [{ localDate: FIRST, cycle: 'OOWWNNO' }];
    expect(assigned({ workdaysOnly: true }, { rotas })).toBe('- - - off on on off -');
  });

  test('from a spreadsheet keeps its gaps, and runs on if it has not reached its fourth week', () => {
    const upTo = (last) =>
      experimentFrom(
        new Map([
          [day(last), 'off'],
          [FIRST, 'on'],
        ]),
      ).plan;
    expect(upTo(26)).toBe(`1${'-'.repeat(24)}0`);
    expect(upTo(3)).toBe('1-0'.padEnd(28, '-'));
  });
});

describe('its course', () => {
  test('has no verdict until the day after its last is complete', () => {
    const [journal, history] = lived(25, 35);
    expect(finishedExperiments(journal, history, day(28))).toEqual([]);
    expect(statusOf(experiment, journal, day(29))).toBe('finished');
    delete journal.days[28].evening;
    expect([29, 30].map((at) => statusOf(experiment, journal, day(at)))).toEqual(['running', 'finished']);
    expect([0, 1, 2, 29].map((at) => dayWords(experiment, journal, day(at)).headline)).toEqual([
      'Tomorrow is a “do it” day',
      'Today is a “do it” day',
      'Today is an “as usual” day',
      'The result comes after this evening’s check-in',
    ]);
  });

  test('ends with no verdict and no more questions when stopped, or when another takes its place', () => {
    const stopped = lived(25, 35, { experiments: [{ ...experiment, stoppedOn: day(5) }] });
    expect(finishedExperiments(...stopped)).toEqual([]);
    expect([4, 5].map((at) => !!experimentAskedOn(stopped[0], day(at)))).toEqual([true, false]);

    const later = { ...experiment, localDate: day(3) };
    const [journal] = lived(25, 35, { experiments: [later, experiment] });
    expect(statusOf(experiment, journal, day(4))).toBe('stopped');
    expect(runningExperiment(journal, day(4))).toBe(later);
  });

  test('is deleted with its own answers, and not those of the next', () => {
    const experimentdays = [2, 3].map((at) => ({ localDate: day(at), done: true }));
    const [journal] = lived(25, 35, {
      experiments: [experiment, { ...experiment, localDate: day(3) }],
      experimentdays,
    });
    expect(experimentRemovals(experiment, journal)).toEqual([
      { table: 'experiments', remove: { localDate: FIRST } },
      { table: 'experimentdays', remove: { localDate: day(2) } },
    ]);
  });

  test('starts from a booster itself, or from what eases a drainer, but never from treatment', () => {
    const first = (...named) => ideasFor({ tag: tag(...named) }, 'watch')[0];
    expect(first('Choir', 'booster')).toEqual({ action: 'Make time for “Choir”', workdaysOnly: false });
    expect(first('Skipped break')).toEqual({ action: 'Take your whole meal break', workdaysOnly: true });
    expect(first('Therapy', 'booster').action).not.toContain('Therapy');
  });

  test('is not offered beside another, or in the high band', () => {
    expect(whyNoExperiment(...person(times(5, all(4))))).toBeNull();
    expect(whyNoExperiment(...person(times(5, all(4)), { experiments: [experiment] }))).toBe('running');
    expect(whyNoExperiment(...person(times(5, all(1))))).toBe('high');
  });

  test.each([
    ['Halve my sertraline to 25mg', /doctor/],
    ['Take my meds in the evening', /doctor/],
    ['Skip lunch', /never takes away/],
    ['  ', /say what you will do/],
  ])('refuses to try %j', (action, problem) => expect(actionProblem(action)).toMatch(problem));

  test.each(['No lunch at my desk', 'No eating in front of a screen'])('allows %j', (action) =>
    expect(actionProblem(action)).toBeNull(),
  );
});

describe('the verdict', () => {
  test('gives the effect and its range', () => {
    const helped = resultAfter(25, 35);
    expect(helped).toMatchObject({
      verdict: 'helped',
      estimate: { effect: -10, low: -12, high: -8 },
      compared: 28,
    });
    expect(verdictSentence(helped)).toBe(
      'It helped: the day after a “do it” day was about 10 points easier.',
    );
    expect(rangeSentence(helped)).toBe('The likely range is 8 to 12 points easier.');
    expect(resultAfter(35, 25).verdict).toBe('harmed');
  });

  test('when unclear, says what could still be true', () => {
    expect(verdictSentence(resultAfter(25, 25))).toBe(
      'Unclear: it could make the next day anything from 2 points easier to 2 points harder.',
    );
    const few = resultOf(experiment, ...person(times(4, strain(25))));
    expect(verdictSentence(few)).toBe('Unclear: 3 days could be compared, which is too few to tell.');
  });

  test('compares days as assigned, and says how often it was done', () => {
    const experimentdays = [1, 2, 4].map((at) => ({ localDate: day(at), done: at === 1 }));
    const result = resultAfter(25, 35, { experimentdays });
    expect(result.estimate).toEqual(resultAfter(25, 35).estimate);
    expect(doneSentence(result)).toBe(
      'Counting the days you answered, you did it on 1 of 2 “do it” days and 0 of 1 “as usual” day.',
    );
    expect(daysOfExperiment(experiment, lived(25, 35, { experimentdays })[0])[2].done).toBeNull();
  });

  test('leaves out a sick day, as the day and as the day after', () => {
    expect(resultAfter(25, 35, { daymarks: [{ localDate: day(10), kind: 'sick' }] }).compared).toBe(26);
  });

  test('after a hard week, rarely credits a useless action and mostly finds a 10-point one', () => {
    // Real ratings vary less than the usual simulated person's: strain has an SD near 8.
    const people = times(20, (seed) => simulatePerson(seed, { tagCount: 0, sd: 8 }));
    const useless = verdictRates(people, { effect: 0, draws: 5 });
    expect(useless.helped).toBeLessThanOrEqual(7);
    expect(useless.beforeAfter).toBeGreaterThan(40);
    expect(verdictRates(people, { effect: -10, draws: 5 }).helped).toBeGreaterThanOrEqual(70);
  }, 120_000);
});
