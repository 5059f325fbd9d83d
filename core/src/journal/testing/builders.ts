import { addDays } from '../../calendar';
import { journalOf, NO_RATINGS, RATINGS_OF } from '..';

export const NO_HEALTH = {
  sleepMinutes: null,
  steps: null,
  exerciseMinutes: null,
  hrvMs: null,
  hrvMethod: 'rmssd',
};

/** Every rating the same. */
export const all = (rating) => ({
  energy: rating,
  mood: rating,
  sleep: rating,
  day: rating,
  recovery: rating,
});

/** Entries from `{ '2026-03-02': { energy: 4, day: 3, health: { steps: 900 }, tagIds: [id] } }`. */
export function entriesFrom(byDate) {
  const entries = { checkins: [], healthdays: [], taglogs: [] };
  for (const [localDate, { health, tagIds = [], ...ratings }] of Object.entries(byDate)) {
    for (const [kind, keys] of Object.entries(RATINGS_OF)) {
      const given = keys.filter((key) => ratings[key]).map((key) => [key, ratings[key]]);
      if (given.length)
        entries.checkins.push({ localDate, kind, ...NO_RATINGS, ...Object.fromEntries(given) });
    }
    if (health) entries.healthdays.push({ localDate, ...NO_HEALTH, ...health });
    entries.taglogs.push(...tagIds.map((tagId) => ({ localDate, tagId })));
  }
  return entries;
}

/** Consecutive dates from `first`, as input for `entriesFrom`. A null is a day with nothing entered. */
export function run(first, days) {
  return Object.fromEntries(days.flatMap((day, index) => (day ? [[addDays(first, index), day]] : [])));
}

export const daysFrom = (byDate) => journalOf(entriesFrom(byDate)).days;
