import { findingsOn } from '..';
import { addDays } from '../../calendar';
import { simulatePerson } from '../../tags/testing/simulation';

/** True patterns to add to a simulated person's 180 days. */
export const SHIFTS = {
  noise: () => 0,
  'Wednesdays 10 harder': (_, weekday) => (weekday === 2 ? 10 : 0),
  'Wednesdays 15 harder': (_, weekday) => (weekday === 2 ? 15 : 0),
  'weekends 20 easier, then no easier': (day, weekday) => (weekday < 5 ? 0 : day < 140 ? -12 : 8),
  'strain rises by 10': (day) => (day < 140 ? 0 : 10),
  'strain rises by 20': (day) => (day < 140 ? 0 : 20),
  'strain rises by 30': (day) => (day < 140 ? 0 : 30),
  'strain climbs by 40 over 80 days': (day) => Math.max(0, day - 100) / 2 - 15,
  'strain drops by 20': (day) => (day < 140 ? 10 : -10),
};

/** The percentage of people for whom each pattern holds on any evening of a span, by kind and by `kind evidence`. */
export function patternRates(people, shift, { from = 0, to = 180 } = {}) {
  const counts = {};
  for (let seed = 0; seed < people; seed++) {
    const { journal, history, first } = simulatePerson(seed, { tagCount: 0, shift });
    const seen = new Set();
    for (let day = from; day < to; day++) {
      for (const { kind, evidence, slight } of findingsOn(journal, history, addDays(first, day))) {
        if (slight) continue;
        seen.add(kind).add(`${kind} ${evidence ?? 'counted'}`);
        if (kind === 'rising' || kind === 'climbing') seen.add('rising or climbing');
      }
    }
    for (const key of seen) counts[key] = (counts[key] ?? 0) + 1;
  }
  return Object.fromEntries(Object.entries(counts).map(([key, count]) => [key, (100 * count) / people]));
}
