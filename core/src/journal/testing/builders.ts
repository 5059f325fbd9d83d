import { addDays, CHECK_IN_KINDS, type LocalDate } from '../../calendar';
import { journalOf, NO_RATINGS, RATINGS_OF, type Entries, type HealthDay, type RatingKey } from '..';

export type TestDay = Partial<Record<RatingKey, number>> & { health?: Partial<HealthDay>; tagIds?: string[] };

export const NO_HEALTH = {
  sleepMinutes: null,
  steps: null,
  exerciseMinutes: null,
  hrvMs: null,
  hrvMethod: 'rmssd',
} as const;

/** Every rating the same. */
export const all = (rating: number) => ({
  energy: rating,
  mood: rating,
  sleep: rating,
  day: rating,
  recovery: rating,
});

/** Entries from `{ '2026-03-02': { energy: 4, day: 3, health: { steps: 900 }, tagIds: [id] } }`. */
export function entriesFrom(byDate: Record<LocalDate, TestDay>) {
  const entries: Pick<Entries, 'checkins' | 'healthdays' | 'taglogs'> = {
    checkins: [],
    healthdays: [],
    taglogs: [],
  };
  for (const [localDate, { health, tagIds = [], ...ratings }] of Object.entries(byDate)) {
    for (const kind of CHECK_IN_KINDS) {
      const given = RATINGS_OF[kind].filter((key) => ratings[key]).map((key) => [key, ratings[key]]);
      if (given.length)
        entries.checkins.push({ localDate, kind, ...NO_RATINGS, ...Object.fromEntries(given) });
    }
    if (health) entries.healthdays.push({ localDate, ...NO_HEALTH, ...health });
    entries.taglogs.push(...tagIds.map((tagId) => ({ localDate, tagId })));
  }
  return entries;
}

/** Consecutive dates from `first`, as input for `entriesFrom`. A null is a day with nothing entered. */
export function run(first: LocalDate, days: (TestDay | null)[]): Record<LocalDate, TestDay> {
  return Object.fromEntries(days.flatMap((day, index) => (day ? [[addDays(first, index), day]] : [])));
}

export const daysFrom = (byDate: Record<LocalDate, TestDay>) => journalOf(entriesFrom(byDate)).days;
