import { ALL_BEGUN_LATE, LIVES, REAL_TAGS, tagRates } from '../../tags/testing/simulation';
import { patternRates, SHIFTS } from './simulation';

// Prints the simulation figures of docs/scoring.md.
const percents = (prefix, rates) =>
  Object.entries(rates).map(([grade, value]) => [`${prefix} ${grade}`, Number(value.toFixed(1))]);
const cases = [
  ...Object.entries(LIVES).map(([name, life]) => [name, REAL_TAGS.random, life]),
  ['steady, real tags tied to a weekday', REAL_TAGS.weekday],
  ['steady, real tags in streaks', REAL_TAGS.streaky],
  ['hard spell, real tags begin too', REAL_TAGS.random, ALL_BEGUN_LATE],
];

console.log('Tags of 2,000 people (%)');
console.table(
  Object.fromEntries(
    cases.map(([name, positions, life]) => {
      const { idle, real } = tagRates(2000, positions, life);
      return [name, Object.fromEntries([...percents('idle', idle), ...percents('real', real)])];
    }),
  ),
);

console.log('Of 200 people, those who get a card on any evening (%)');
for (const [name, shift] of Object.entries(SHIFTS)) {
  const span = name.startsWith('strain rises') ? { from: 140 } : {};
  console.log(name, patternRates(200, shift, span));
}
