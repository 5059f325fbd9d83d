import fc from 'fast-check';
import { answerChange, cardsOnShow, findingsOn, insightWords, newInsight, tagIdOf, topicOf } from '.';
import { addDays, datesEnding, onDate } from '../calendar';
import { NO_RATINGS } from '../journal';
import { historyOf, longViewOn, longViewWords, round, standingOn } from '../scoring';
import { tagEffects } from '../tags';
import { FIRST, followedBy, IRREGULAR, person, strain, tag, times } from '../tags/testing/people';
import { simulatePerson } from '../tags/testing/simulation';

/** The cards of a person who has an unanswered insight on each topic, the first being the newest. */
function cards(topics, days, tags = []) {
  const insights = topics.map((topic, at) =>
    newInsight(addDays(FIRST, days.length - 1 - at), topic, 'music'),
  );
  return cardsOnShow(...person(days, { tags, insights }));
}

test('a run of low sleep lasts into a morning not yet rated, and goes when a night is corrected', () => {
  const poor = { ...strain(25), sleep: 2 };
  expect(cards(['lowSleep'], [poor, poor, poor, null])).toMatchObject([
    {
      pattern: expect.stringMatching(
        /^You rated your sleep poor or awful on 3 nights in a row, up to [A-Z]\w+day\.$/,
      ),
    },
  ]);
  expect(cards(['lowSleep'], [poor, poor, strain(25)])).toEqual([]);
  expect(cards(['lowSleep'], [poor, poor, poor, null, null])).toEqual([]);
});

describe('a card about a tag', () => {
  const days = followedBy(IRREGULAR, ['X'], 40, 25);

  test('takes its present name', () => {
    expect(cards(['drainer:X'], days, [tag('X', 'drainer', { name: 'Commute' })])).toMatchObject([
      {
        title: 'Commute: a drainer to watch',
        pattern: 'Days after “Commute” averaged 15 points harder.',
        evidence: 'confirmed',
      },
    ]);
  });

  test.each([
    ['made a booster', [tag('X', 'booster')]],
    ['archived', [tag('X', 'drainer', { archived: true })]],
    ['deleted', []],
  ])('goes when it is %s', (_, tags) => expect(cards(['drainer:X'], days, tags)).toEqual([]));

  test('goes when a lapsed booster is logged again', () => {
    const lapsed = [...followedBy(IRREGULAR.slice(0, 34), ['X'], 25, 40), ...times(6, strain(40))];
    const tags = [tag('X', 'booster')];
    expect(cards(['booster:X'], lapsed, tags)).toHaveLength(1);
    expect(cards(['booster:X'], [...lapsed, { tagIds: ['X'] }], tags)).toEqual([]);
  });

  test('sits below an older card about a larger effect', () => {
    const both = times(61, (at) => ({
      ...strain(25 + (IRREGULAR[at - 1] === 'x' ? 25 : 0) + ((at - 1) % 3 === 0 ? 10 : 0)),
      tagIds: [...(IRREGULAR[at] === 'x' ? ['Large'] : []), ...(at % 3 === 0 ? ['Small'] : [])],
    }));
    const shown = cards(['drainer:Small', 'drainer:Large'], both, [tag('Small'), tag('Large')]);
    expect(shown.map(({ subject }) => subject)).toEqual(['Large', 'Small']);
  });
});

test('a card leaves after a fortnight or an answer, and returns when the answer is taken back', () => {
  const days = times(20, { ...strain(25), sleep: 1 });
  const today = addDays(FIRST, 19);
  const made = (ago) => newInsight(addDays(today, -ago), 'lowSleep', 'wind-down');
  const count = (...insights) => cardsOnShow(...person(days, { insights })).length;
  const dismissed = answerChange(made(1), 'dismissed', today).put;
  expect([count(made(14)), count(made(15)), count(dismissed), count(made(1), made(2))]).toEqual([1, 0, 0, 1]);
  expect(answerChange(dismissed, 'new', today).put).toEqual(made(1));
});

test('an old insight has words without figures, and none names a deleted tag', () => {
  const insight = newInsight(FIRST, 'drainer:X', 'easy-walk');
  expect(insightWords(insight, [tag('X')])).toEqual({
    pattern: 'X: a drainer to watch',
    suggestion: 'Go for an easy walk. There is no distance to reach.',
  });
  expect(insightWords(insight, []).pattern).toBe('A drainer to watch');
});

describe('after any edit', () => {
  const ago = fc.oneof(fc.nat(3), fc.nat(70));
  const which = fc.nat(3);
  const rating = fc.integer({ min: 1, max: 5 });
  const edits = fc.oneof(
    fc.record({ type: fc.constant('rate'), ago, rating }),
    fc.record({ type: fc.constant('erase'), ago }),
    fc.record({ type: fc.constant('log'), ago, which }),
    fc.record({ type: fc.constantFrom('rename', 'flip', 'archive', 'delete'), which }),
    fc.record({ type: fc.constant('wait') }),
  );

  function edited([journal, today], { type, ago = 0, which, rating }) {
    const localDate = addDays(today, -ago);
    const id = `tag-${which}`;
    const withDay = (change) => {
      const day = change(onDate(journal.days, localDate) ?? { localDate, tagIds: [] });
      const days = [...journal.days.filter((other) => other.localDate !== localDate), day];
      return [{ ...journal, days: days.sort((a, b) => a.localDate.localeCompare(b.localDate)) }, today];
    };
    const withTag = (change) => [
      { ...journal, tags: journal.tags.flatMap((other) => (other.id === id ? change(other) : other)) },
      today,
    ];
    const morning = { localDate, kind: 'morning', ...NO_RATINGS, energy: rating, sleep: rating };
    const toggled = (ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
    return {
      rate: () => withDay((day) => ({ ...day, morning })),
      erase: () => withDay(({ insight }) => ({ localDate, insight, tagIds: [] })),
      log: () => withDay((day) => ({ ...day, tagIds: toggled(day.tagIds) })),
      rename: () => withTag((old) => ({ ...old, name: `${old.name}!` })),
      flip: () => withTag((old) => ({ ...old, kind: old.kind === 'booster' ? 'drainer' : 'booster' })),
      archive: () => withTag((old) => ({ ...old, archived: true })),
      delete: () => withTag(() => []),
      wait: () => [journal, addDays(today, 1)],
    }[type]();
  }

  /** Holds a card against the entries themselves, or against the figures that another screen shows. */
  function expectTrue({ kind, title, pattern, evidence, insight }, journal, history, today) {
    const standing = standingOn(history, today);
    if (tagIdOf(insight)) {
      const page = tagEffects(journal, history, today).find((found) => found.tag.id === tagIdOf(insight));
      expect(page).toMatchObject({ tag: { kind, archived: false }, evidence });
      expect(title).toContain(`${page.tag.name}:`);
      const direction = page.effect > 0 ? 'harder' : 'easier';
      expect(pattern).toContain(`“${page.tag.name}” averaged ${Math.abs(page.effect)} points ${direction}`);
      expect(pattern.includes('may be chance')).toBe(evidence === 'early');
      const logs = datesEnding(today, 7).filter((date) =>
        onDate(journal.days, date)?.tagIds.includes(page.tag.id),
      );
      if (kind === 'booster') expect(logs).toEqual([]);
    } else if (kind === 'lowSleep') {
      const last = pattern.includes(', up to ') ? addDays(today, -1) : today;
      const [before, ...run] = datesEnding(last, Number(/(\d+) nights/.exec(pattern)[1]) + 1).map(
        (date) => onDate(journal.days, date)?.morning?.sleep ?? 5,
      );
      expect([before > 2, run.length >= 3, Math.max(...run) <= 2]).toEqual([true, true, true]);
    } else if (kind === 'highWeek') {
      for (const date of datesEnding(today, 7)) expect(standingOn(history, date).band).toBe('high');
    } else if (kind === 'rising') {
      expect(standing).toMatchObject({ trend: 'rising', oneHardDay: null });
      expect(pattern).toContain(`averaged ${round(standing.means.recent)} over the last 7 days`);
      expect(title.includes('may')).toBe(evidence === 'early');
    } else if (kind === 'climbing') {
      expect(longViewOn(journal, history, today).direction).toBe('climbing');
      expect(pattern).toBe(longViewWords(longViewOn(journal, history, today)).detail);
    } else {
      expect(findingsOn(journal, history, today).map((found) => found.pattern)).toContain(pattern);
    }
  }

  test('every card on show is true of the journal', () => {
    const [shown, gone] = [new Set(), new Set()];
    fc.assert(
      fc.property(fc.nat(10_000), fc.array(edits, { minLength: 4, maxLength: 10 }), (seed, changes) => {
        const { journal, history, today } = simulatePerson(seed, {
          days: 90,
          tagCount: 4,
          real: [0, 1, 2, 3],
          shift: (day) => (day >= [90, 82, 65][seed % 3] ? 30 : 0),
          records: (day, { kind }) => kind === 'drainer' || day < 78,
        });
        findingsOn(journal, history, today).forEach((finding, at) => {
          const day = journal.days.at(-1 - at);
          day.insight = newInsight(day.localDate, topicOf(finding), 'music');
        });
        let state = [journal, today];
        let before = cardsOnShow(journal, history, today);
        for (const change of changes) {
          state = edited(state, change);
          const facts = [state[0], historyOf(state[0].days), state[1]];
          const after = cardsOnShow(...facts);
          for (const card of after) expectTrue(card, ...facts);
          for (const { kind } of before) (after.some((card) => card.kind === kind) ? shown : gone).add(kind);
          before = after;
        }
      }),
      { seed: 1, numRuns: 60 },
    );
    const kinds = ['booster', 'climbing', 'drainer', 'highWeek', 'lowSleep', 'rising'];
    expect([...shown]).toEqual(expect.arrayContaining(kinds));
    expect([...gone]).toEqual(expect.arrayContaining(kinds));
  }, 120_000);
});

test('a card does not suggest what an experiment is testing', () => {
  const days = times(5, { ...strain(25), sleep: 1 });
  const insights = [newInsight(addDays(FIRST, 4), 'lowSleep', 'wind-down')];
  const suggested = (experiments) => cardsOnShow(...person(days, { insights, experiments }))[0].suggestion;
  const { id, action } = suggested([]);
  expect(id).toBe('wind-down');
  expect(suggested([{ localDate: FIRST, action, plan: '01'.repeat(14), stoppedOn: null }]).id).not.toBe(id);
});

test('a fortnight of low sleep is worth mentioning to a doctor', () => {
  const patternAfter = (nights) => cards(['lowSleep'], times(nights, { ...strain(25), sleep: 1 }))[0].pattern;
  expect(patternAfter(13)).not.toContain('doctor');
  expect(patternAfter(14)).toContain('doctor');
});
