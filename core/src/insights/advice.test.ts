import { readFileSync } from 'node:fs';
import {
  cardsOnShow,
  daysFor,
  fewSuggestions,
  gentleThingOn,
  leastRecent,
  lowestRatingLately,
  newInsight,
  nextInsight,
  PATTERN_TITLES,
  suggestionsAbout,
  suggestionsFor,
  SUGGESTIONS,
  suitsDay,
} from '.';
import { addDays, datesEnding, DAY_KINDS, NO_DAY_KINDS } from '../calendar';
import { actionProblem } from '../experiments';
import { BANDS, LIMITS, TAG_THEMES } from '../journal';
import { STARTER_TAGS, themeOf } from '../tags';
import { FIRST, followedBy, IRREGULAR, person, strain, tag, times } from '../tags/testing/people';

describe('the catalogue', () => {
  test('holds at least 40 short actions, each fit to be a goal and traced to guidance in the docs', () => {
    const docs = readFileSync(`${__dirname}/../../../docs/scoring.md`, 'utf8');
    expect(new Set(SUGGESTIONS.map(({ id }) => id)).size).toBe(SUGGESTIONS.length);
    expect(SUGGESTIONS.length).toBeGreaterThanOrEqual(40);
    for (const { action, minutes, guidance } of SUGGESTIONS) {
      expect(minutes).toBeLessThanOrEqual(30);
      expect(action.length).toBeLessThanOrEqual(LIMITS.goal);
      expect(docs).toContain(`\`${guidance}\``);
    }
  });

  test.each(BANDS)('answers every pattern in the %s band, whatever the work', (band) => {
    for (const kind of Object.keys(PATTERN_TITLES).filter((kind) => kind !== 'highWeek' || band === 'high')) {
      expect(suggestionsFor({ kind }, band).length).toBeGreaterThan(0);
      expect(suggestionsFor({ kind }, band).filter(({ work }) => work)).toEqual([]);
    }
  });

  test.each(STARTER_TAGS)('has two actions that fit “$name” in every band', ({ name, kind }) => {
    for (const band of BANDS) {
      const fitting = suggestionsFor({ kind, tag: tag(name, kind) }, band);
      expect(fitting.length).toBeGreaterThanOrEqual(2);
      expect(suggestionsAbout(themeOf({ name }), band)).toEqual(expect.arrayContaining(fitting));
    }
  });

  test('has something for every theme, and words to open a talk about workload, hours and cover', () => {
    const themes = TAG_THEMES.filter((theme) => theme !== 'other');
    expect(themes.filter((theme) => suggestionsAbout(theme, 'high').length < 2)).toEqual([]);
    for (const theme of ['workload', 'hours', 'cover'])
      expect(suggestionsAbout(theme, 'elevated').some(({ script }) => script)).toBe(true);
  });

  test('offers as experiments nothing that is treatment, support or a matter of safety', () => {
    const daily = SUGGESTIONS.filter(({ daily }) => daily);
    expect(daily.filter(({ action }) => actionProblem(action))).toEqual([]);
    const never = [
      'book-doctor',
      'work-support',
      'tell-someone',
      'pull-over',
      'ride-home',
      'first-night-nap',
    ];
    expect(daily.filter(({ id }) => never.includes(id))).toEqual([]);
  });

  test('offers a doctor for a high week, and something else when a pattern returns', () => {
    expect(leastRecent(suggestionsFor({ kind: 'highWeek' }, 'high'), []).id).toBe('book-doctor');
    const [first, second] = suggestionsFor({ kind: 'lowSleep' }, 'watch');
    expect(leastRecent([first, second], [{ suggestionId: first.id }])).toBe(second);
  });
});

describe("a card's suggestion", () => {
  const days = followedBy(IRREGULAR, ['X'], 40, 25);
  const FRIDAY = addDays(FIRST, 60);
  const cardFor = (more, date) => {
    const insights = [newInsight(FRIDAY, 'drainer:X', 'finish-on-time')];
    return cardsOnShow(...person(days, { tags: [tag('X', 'drainer', more)], insights }), date)[0];
  };

  test('for working late is to finish on time, and names the tag', () => {
    const tags = [tag('X', 'drainer', { name: 'worked LATE' })];
    expect(nextInsight(...person(days, { tags })).suggestionId).toBe('finish-on-time');
    expect(cardFor({ name: 'Worked late' })).toMatchObject({
      suggestion: { id: 'finish-on-time' },
      purpose: 'To ease “Worked late”',
    });
  });

  test('follows the theme that the person gives, and suits the day that it is for', () => {
    expect(cardFor({}).suggestion.answers).toContain('drainer');
    expect(cardFor({ theme: 'screens' }).suggestion.id).toBe('phone-out');
    expect(cardFor({ theme: 'hours' }, addDays(FRIDAY, 1)).suggestion.id).toBe('work-free');
    expect(cardFor({ theme: 'cover' }, addDays(FRIDAY, 1)).purpose).toBe(
      'To ease “X”, when you are next at work',
    );
  });
});

test.each(DAY_KINDS)('a %s day gets three suggestions and a gentle thing that suit it', (kind) => {
  for (const date of datesEnding(FIRST, 14)) {
    const kinds = { ...NO_DAY_KINDS, experiments: [], daymarks: [{ localDate: date, kind }] };
    for (const band of BANDS) {
      const few = fewSuggestions(kinds, { band, date, lowest: 'day' });
      expect(few.filter((one) => suitsDay(one, kinds, date) && one.bands.includes(band))).toHaveLength(3);
      if (kind !== 'work' && kind !== 'night') expect(few.map(daysFor)).not.toContain('working');
    }
    expect(gentleThingOn(kinds, date).bands).toContain('high');
  }
});

test('before any pattern, the lowest rating of the week leads the suggestions', () => {
  const [journal, , today] = person(times(4, { ...strain(25), sleep: 3 }));
  expect(lowestRatingLately(journal, today)).toEqual({ key: 'sleep', mean: 3 });
  const [first] = fewSuggestions(journal, { band: 'watch', date: today, lowest: 'sleep' });
  expect(suggestionsAbout('sleep', 'watch')).toContain(first);
  expect(lowestRatingLately(person(times(4, strain(25)))[0], today)).toBeNull();
});

test('in the low band, a slightly low rating prompts no talk with a manager', () => {
  const [journal] = person([]);
  for (const date of datesEnding(FIRST, 14))
    expect(
      fewSuggestions(journal, { band: 'low', date, lowest: 'day' }).filter(({ script }) => script),
    ).toEqual([]);
});

test('no suggestion repeats what an experiment is testing', () => {
  const situation = { band: 'watch', date: FIRST, lowest: 'sleep' };
  const [{ action }] = fewSuggestions(person([])[0], situation);
  const experiments = [{ localDate: FIRST, action, plan: '01'.repeat(14), stoppedOn: null }];
  const few = fewSuggestions(person([], { experiments })[0], situation);
  expect(few).toHaveLength(3);
  expect(few.map((suggestion) => suggestion.action)).not.toContain(action);
});

test('a slow climb is first met with a change to the job', () => {
  expect(suggestionsFor({ kind: 'climbing' }, 'elevated')[0].script).toBeDefined();
});
