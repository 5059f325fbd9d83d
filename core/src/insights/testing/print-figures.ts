import { REAL_TAGS, tagRates } from '../../tags/testing/simulation';
import { patternRates, SHIFTS } from './simulation';

// Prints the simulation figures of docs/scoring.md.
const percent = (value) => Number(value.toFixed(1));
const cases = { none: [], ...REAL_TAGS, 'three random': [0, 3, 6], 'one of each': [0, 1, 2] };

console.log('Tags of 2,000 people, by which tags have a true effect (%)');
console.table(
  Object.entries(cases).map(([name, positions]) => {
    const { idle, real } = tagRates(2000, positions);
    return {
      real: name,
      'idle badged': percent(idle.badged),
      'idle confirmed': percent(idle.confirmed),
      ...(positions.length && {
        'real badged': percent(real.badged),
        'real confirmed': percent(real.confirmed),
      }),
    };
  }),
);

console.log('Of 200 people, those for whom a pattern holds on any evening (%)');
console.table(
  Object.fromEntries(Object.entries(SHIFTS).map(([name, shift]) => [name, patternRates(200, shift)])),
);
