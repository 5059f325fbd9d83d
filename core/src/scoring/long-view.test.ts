import { addDays, datesEnding } from '../calendar';
import { all, daysFrom, run } from '../journal/testing/builders';
import { historyOf, longViewOn, longViewWords } from '.';

const TODAY = '2026-03-04';
const times = (count, day) => Array(count).fill(day);
const viewOf = (days, daymarks = []) =>
  longViewOn({ rotas: [], daymarks }, historyOf(daysFrom(run(addDays(TODAY, 1 - days.length), days))), TODAY);
/** Strains of 25, 35 and 33.75. */
const [CALM, TEN_MORE, NEARLY] = [all(4), { ...all(4), sleep: 2 }, { ...all(4), sleep: 3, mood: 3 }];

test('ten points is the edge, either way', () => {
  expect(viewOf([...times(28, CALM), ...times(28, TEN_MORE)]).direction).toBe('climbing');
  expect(viewOf([...times(28, TEN_MORE), ...times(28, CALM)]).direction).toBe('easing');
  expect(viewOf([...times(28, CALM), ...times(28, NEARLY)]).direction).toBe('level');
});

test('it needs 14 days with a check-in in each period, and looks no further back', () => {
  const month = (count, day) => [...times(count, day), ...times(28 - count, null)];
  expect(viewOf([all(1), ...month(14, CALM), ...month(14, all(3))])).toEqual({
    direction: 'climbing',
    recent: 50,
    previous: 25,
    turned: false,
    withoutAway: false,
  });
  expect(viewOf([all(1), ...month(13, CALM), ...month(14, all(3))])).toBeNull();
  expect(viewOf([...month(14, CALM), ...month(13, all(3))])).toBeNull();
});

test('its words give both averages', () => {
  expect(longViewWords(viewOf([...times(28, CALM), ...times(28, all(3))]))).toEqual({
    headline: 'Climbing: harder than the month before',
    detail: 'Strain averaged 50 over the last four weeks, and 25 in the four before.',
  });
});

test('a change that the last week has undone is not spoken of as going on', () => {
  const headline = (usual, spell) =>
    longViewWords(viewOf([...times(28, usual), ...times(21, spell), ...times(7, usual)])).headline;
  expect(headline(CALM, all(2))).toBe('A harder month, but an easier last week');
  expect(headline(all(2), CALM)).toBe('An easier month, but a harder last week');
});

test.each([
  ['leave', all(5), 'easing'],
  ['sick', all(1), 'climbing'],
])('a fortnight of %s is no change in how life is', (kind, day, unmarked) => {
  const days = [...times(42, all(3)), ...times(14, day)];
  const marks = datesEnding(TODAY, 14).map((localDate) => ({ localDate, kind }));
  expect(viewOf(days).direction).toBe(unmarked);
  expect(viewOf(days, marks)).toMatchObject({ direction: 'level', recent: 50, previous: 50 });
  expect(longViewWords(viewOf(days, marks)).detail).toContain('leaving out leave and sick days');
});
