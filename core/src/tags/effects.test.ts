import fc from 'fast-check';
import jStat from 'jstat';
import {
  againstKindSentence,
  countedDays,
  effectSentence,
  evidenceSentence,
  progressWords,
  tagEffects,
} from '.';
import { addDays, dayNumber, datesEnding, weekdayOf } from '../calendar';
import { findingsOn } from '../insights';
import { discoveryCut, observationOf } from './evidence';
import { chanceOf, estimateEffect } from './regression';
import { FIRST, followedBy, IRREGULAR, person, strain, tag, times } from './testing/people';
import { LIVES, REAL_TAGS, simulatePerson, tagRates } from './testing/simulation';

const effectOf = (days, tags = [tag('X')]) => tagEffects(...person(days, { tags }))[0];

describe('whether a tag matters', () => {
  test('six days with and six without, ten points apart, is an early +10', () => {
    const found = effectOf(followedBy('x.x.x.x.x.x.', ['X'], 35, 25));
    expect(found).toMatchObject({ logCount: 6, effect: 10, matters: true, evidence: 'early' });
    expect(effectSentence(found)).toBe(
      'In the last 60 days, your next-day strain averaged 10 points higher after the 6 days with “X” than after the 6 without.',
    );
  });

  test('exactly 5 matters, and what only rounds to 5 does not', () => {
    expect(effectOf(followedBy('xxxxx.....', ['X'], 30, 25))).toMatchObject({ effect: 5, matters: true });
    const days = followedBy('xxxxxxxxxx.....', ['X'], 30, 25);
    Object.assign(days[1], strain(25));
    expect(effectOf(days)).toMatchObject({ effect: 5, matters: false, evidence: null });
    expect(effectSentence(effectOf(days))).toContain('was less than 5 points apart');
  });

  test.each([
    ['xxxx......', 'Needs 1 more day with it'],
    ['xxxxxx...', 'Needs 2 more days without it'],
    ['xx.', 'Needs 3 more days with it and 4 without'],
  ])('short of days (%s) it shows its progress', (pattern, words) => {
    const found = effectOf(followedBy(pattern, ['X'], 50, 25));
    expect(found).toMatchObject({ effect: null, matters: false });
    expect(progressWords(found)).toBe(words);
  });

  test('a day counts when something was entered on it and the next day has a strain', () => {
    const fine = strain(25);
    const days = [
      ...[{ tagIds: ['X'] }, fine, null],
      ...[{ tagIds: ['Other'] }, fine, null],
      ...[{ tagIds: ['deleted'] }, fine, null],
      ...[{ health: { steps: 900 } }, { ...fine, tagIds: ['X'] }, { health: { steps: 900 } }],
    ];
    expect(effectOf(days, [tag('X'), tag('Other')])).toMatchObject({
      logCount: 2,
      loggedDays: 1,
      unloggedDays: 1,
    });
  });

  test('the window is today and the 59 days before', () => {
    const days = times(62, (at) => ({ ...strain(25), tagIds: at < 3 ? ['X'] : [] }));
    expect(effectOf(days)).toMatchObject({ logCount: 3, loggedDays: 1, unloggedDays: 58 });
  });

  test('an effect against its kind is shown as such', () => {
    const found = effectOf(followedBy('x.x.x.x.x.x.', ['X'], 25, 35));
    expect(found).toMatchObject({ effect: -10, matters: true, againstKind: true });
    expect(againstKindSentence(found)).toBe('You listed it as a drainer, yet the days after it were easier.');
  });
});

describe('evidence', () => {
  test('a steady link over two months is confirmed, for tags that always come together too', () => {
    const effects = tagEffects(
      ...person(followedBy(IRREGULAR, ['X', 'Y'], 40, 25), { tags: [tag('X'), tag('Y')] }),
    );
    expect(effects.map(({ evidence }) => evidence)).toEqual(['confirmed', 'confirmed']);
  });

  test('a tag logged every Sunday is not credited with hard Mondays', () => {
    const found = effectOf(followedBy('......x'.repeat(20), ['X'], 50, 25));
    expect(found).toMatchObject({ effect: 25, evidence: 'early', test: { estimate: null } });
    expect(evidenceSentence(found)).toContain('cannot yet be told apart from the weekday');
  });

  test('one hard spell is not put down to the tag that was logged during it', () => {
    const days = times(90, (at) => ({
      ...strain(at >= 60 && at < 75 ? 60 : 25),
      tagIds: at >= 60 && at < 75 ? ['X'] : [],
    }));
    expect(effectOf(days)).toMatchObject({ matters: true, evidence: 'early' });
  });

  test('a coin toss that began in a hard spell is probably chance, whatever the calm days before it', () => {
    const days = times(120, (at) => ({
      ...strain((at >= 85 ? 55 : 25) + 5 * (at % 3)),
      tagIds: at >= 85 && IRREGULAR[at - 85] === 'x' ? ['X'] : [],
    }));
    const found = effectOf(days);
    expect(found).toMatchObject({ matters: true, evidence: 'unlikely', test: { days: 34 } });
    expect(evidenceSentence(found)).toMatch(/^This is probably chance: over the 34 days/);
  });

  test('an early sign says how much of it is left beside the hard spell in which it began', () => {
    const isLogged = (at) => at >= 95 && 'xx.x...x..xxx...x.x..x.x'[at - 95] === 'x';
    const days = times(120, (at) => ({
      ...strain((at >= 85 ? 55 : 25) + (isLogged(at - 1) ? 10 : 0)),
      tagIds: isLogged(at) ? ['X'] : [],
    }));
    const found = effectOf(days);
    expect(found.effect).toBeGreaterThan(20);
    expect(evidenceSentence(found)).toMatch(/the gap is about 10 points, and 24 days are too few to be sure/);
  });

  test('the fit ends a week after the last log', () => {
    expect(effectOf([...followedBy(IRREGULAR, ['X'], 40, 25), ...times(20, strain(65))]).test.days).toBe(67);
  });

  test('a tag logged on every night of a rota is not credited with what follows nights', () => {
    const days = followedBy('..xx....'.repeat(12), ['X'], 50, 25);
    const rotas = [{ localDate: FIRST, cycle: 'WWNNOOOO' }];
    const [found] = tagEffects(...person(days, { tags: [tag('X')], rotas }));
    expect(found).toMatchObject({ effect: 25, evidence: 'early', test: { estimate: null } });
  });

  test("five weeks of work, then a fortnight's holiday with no tags: findings unchanged", () => {
    const tags = [tag('Run', 'booster'), tag('On call')];
    const work = followedBy(IRREGULAR.slice(0, 34), ['Run'], 40, 60).map((day, at) => ({
      ...day,
      tagIds: at % 3 === 0 ? [...day.tagIds, 'On call'] : day.tagIds,
    }));
    const daymarks = datesEnding(addDays(FIRST, 48), 14).map((localDate) => ({ localDate, kind: 'leave' }));
    const before = person(work, { tags });
    const after = person([...work, ...times(14, strain(25))], { tags, daymarks });
    expect(tagEffects(...before)[0]).toMatchObject({ effect: -20, evidence: 'confirmed' });
    expect(tagEffects(...after)).toEqual(tagEffects(...before));
    expect(findingsOn(...after).filter(({ subject }) => subject)).toEqual([]);
  });

  test('ratings that never vary give no effect', () => {
    expect(effectOf(followedBy(IRREGULAR, ['X'], 25, 25))).toMatchObject({
      effect: 0,
      test: { significant: false },
    });
  });

  test("the fit agrees with a library's full least-squares fit", () => {
    fc.assert(
      fc.property(fc.nat(10_000), fc.nat(9), (seed, which) => {
        const { journal, history, today } = simulatePerson(seed, { real: [0] });
        const days = countedDays(journal, history, today, 180);
        const logged = days.map((day) => Number(day.tagIds.includes(`tag-${which}`)));
        const full = jStat.models.ols(
          days.map((day) => day.nextStrain),
          days.map((day, at) => [
            logged[at],
            day.strain,
            day.surroundingStrain,
            ...times(7, (d) => Number(weekdayOf(dayNumber(day.localDate)) === d)),
          ]),
        );
        const shared = estimateEffect(days.map(observationOf), logged.map(Boolean));
        expect(shared.effect).toBeCloseTo(full.coef[0], 6);
        expect(2 * chanceOf(shared, shared.effect)).toBeCloseTo(full.t.p[0], 6);
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  test('the cut steps up past a p-value that would fail alone', () => {
    expect(discoveryCut([0.9, 0.03, 0.07, 0.04], 0.1)).toBe(0.07);
    expect(discoveryCut([0.9, 0.06], 0.1)).toBe(-1);
  });
});

describe('in simulation', () => {
  test.each(['steady', 'hard spell', 'holiday', 'slow drift'])(
    'in a %s life, at most 1.5% of idle tags and at least 80% of true 10-point effects are confirmed',
    (life) => {
      const { idle, real } = tagRates(250, REAL_TAGS.random, LIVES[life]);
      expect(idle.confirmed).toBeLessThanOrEqual(1.5);
      expect(real.confirmed).toBeGreaterThanOrEqual(80);
    },
    120_000,
  );

  test.each(Object.keys(REAL_TAGS))(
    'in a steady life, at most 12% of idle tags keep a badge and 10% of true %s ones are called chance',
    (habit) => {
      const { idle, real } = tagRates(100, REAL_TAGS[habit]);
      expect(idle.badged).toBeLessThanOrEqual(12);
      expect(real.unlikely).toBeLessThanOrEqual(10);
    },
    120_000,
  );

  test('150 idle tags are badged by the dozen, yet hardly one is confirmed', () => {
    const effects = times(10, (seed) => {
      const { journal, history, today } = simulatePerson(seed, { tagCount: 150 });
      return tagEffects(journal, history, today);
    }).flat();
    expect(effects.filter(({ matters }) => matters).length).toBeGreaterThan(300);
    expect(effects.filter(({ evidence }) => evidence === 'confirmed').length).toBeLessThanOrEqual(3);
  }, 120_000);
});
