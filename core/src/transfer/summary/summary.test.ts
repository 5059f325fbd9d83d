import { addDays } from '../../calendar';
import { journalOf } from '../../journal';
import { all, entriesFrom, run } from '../../journal/testing/builders';
import { historyOf } from '../../scoring';
import { comparisonsOf, glanceOf, summaryOf, summaryPage } from '..';

const times = (count, day) => Array(count).fill(day);
const TAG = { id: 'tag', name: '<img src=x> & "co"', kind: 'drainer', archived: false };

/** 30 calm days to 30 January, then 30 in which every third day follows the tag and is bad, with a gap. */
function summary(extra = {}) {
  const calm = Array(30).fill({ ...all(4), health: { sleepMinutes: 450 } });
  const cycle = [{ ...all(4), tagIds: ['tag'] }, { ...all(1), health: { sleepMinutes: 300 } }, all(4)];
  const days = [...calm, ...Array(4).fill(cycle).flat(), null, null, null, ...Array(5).fill(cycle).flat()];
  const journal = journalOf({ ...entriesFrom(run('2026-01-01', days)), tags: [TAG], ...extra });
  return summaryOf(journal, historyOf(journal.days), '2026-03-01', 30);
}

test('the period is set beside the one before', () => {
  const { ratings, strain, sleep } = comparisonsOf(summary());
  expect(ratings[0]).toEqual({ name: 'Energy', now: '3.0', before: '4.0' });
  expect(strain[0].before).toBe('25');
  expect(strain[1]).toMatchObject({ now: '27', before: '30' });
  expect(sleep).toMatchObject([
    { now: '5 h 0 min', before: '7 h 30 min' },
    { now: '9 of 9', before: '0 of 30' },
  ]);
});

test('the page has the evidence, the method and the notice, and its line breaks at missing days', () => {
  const page = summaryPage(summary(), new Set());
  expect(page).toMatch(/<td>\+75<\/td><td>9 days with, \d+ without<\/td><td>(Confirmed|Early sign)/);
  expect(page).toContain('energy 25%');
  expect(page).toContain('not a medical device');
  expect(/<path d="([^"]*)" fill="none"/.exec(page)[1].match(/M/g)).toHaveLength(2);
});

test.each([
  [[...times(40, 4), ...times(3, 3)], 'None of 30 scored days.'],
  [[...times(10, 4), ...times(40, 1)], '30 of 30 scored days. Without a break since 23 January.'],
  [
    [...times(30, 4), ...times(4, 1), ...times(6, 4), ...times(4, 1)],
    '4 of 30 scored days. First on 18 February, and without a break since 28 February. 5 other days elevated.',
  ],
  [
    [...times(30, 4), ...times(4, 1), ...times(6, 4)],
    '2 of 30 scored days. First on 22 February, last on 23 February. 3 other days elevated.',
  ],
])('it opens with how many days were high, and since when (%#)', (ratings, text) => {
  const journal = journalOf(entriesFrom(run(addDays('2026-03-01', 1 - ratings.length), ratings.map(all))));
  const lines = glanceOf(summaryOf(journal, historyOf(journal.days), '2026-03-01', 30));
  expect(lines[0]).toEqual({ name: 'High strain', text });
});

test('it says what leave did, counts sick days so far, and lists what was tried', () => {
  const marks = (kind, dates) => dates.map((day) => ({ localDate: `2026-${day}`, kind }));
  const journal = journalOf({
    ...entriesFrom(run('2026-01-01', [...times(39, 2), ...times(7, 4), ...times(14, 2)].map(all))),
    daymarks: [
      ...marks('leave', ['02-09', '02-10', '02-11', '02-12', '02-13']),
      ...marks('sick', ['01-05', '02-03', '02-24', '02-25', '03-04']),
    ],
    experiments: [
      { localDate: '2026-01-10', action: 'Lunch outside', plan: '10'.repeat(14), stoppedOn: null },
      { localDate: '2026-02-20', action: 'Home by six', plan: '10'.repeat(14), stoppedOn: null },
    ],
    insights: [{ localDate: '2026-02-02', state: 'tried', topic: 'rising', suggestionId: 'daylight' }],
  });
  const lines = glanceOf(summaryOf(journal, historyOf(journal.days), '2026-03-01', 30)).slice(-3);
  expect(lines.map(({ text }) => text)).toEqual([
    '5 days. 9 February to 13 February: the score fell from 75 to 29. It was back near 75 after 8 days.',
    '3, in 2 spells. The last was 25 February.',
    expect.stringMatching(
      /^“Lunch outside”, unclear: .*\. “Home by six”, being tested now\. “Get ten minutes of daylight”\.$/,
    ),
  ]);
});

test('the long view, a name and a request come before the chart, as text', () => {
  const page = summaryPage(summary(), new Set(), { name: 'Jo <b>', help: 'Sleep & <i>work' });
  expect(page).toMatch(/Jo &lt;b&gt;[^]*Sleep &amp; &lt;i&gt;work[^]*Climbing[^]*<svg/);
  expect(summaryPage(summary(), new Set(), { name: ' ', help: '' })).not.toMatch(/<bdi|help with/);
});

test('only ticked reflections appear, and what people wrote stays text', () => {
  const reflections = [
    { localDate: '2026-02-10', text: '</p><script>alert(1)</script>' },
    { localDate: '2026-02-11', text: 'Private' },
  ];
  expect(summaryPage(summary({ reflections }), new Set())).not.toMatch(/alert|Private|Selected reflections/);
  const page = summaryPage(summary({ reflections }), new Set(['2026-02-10']));
  expect(page).toContain('&lt;/p&gt;&lt;script&gt;');
  expect(page).toContain('&lt;img src=x&gt; &amp; &quot;co&quot;');
  expect(page).not.toMatch(/<script|<img|Private/);
});

test('an empty journal gives a page with no broken figures', () => {
  const page = summaryPage(summaryOf(journalOf({}), historyOf([]), '2026-03-01', 90), new Set());
  expect(page).toContain('too few recent check-ins');
  expect(page).not.toMatch(/NaN|undefined|null/);
});
