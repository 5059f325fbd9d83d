import { groupBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { foldName, journalOf, NO_RATINGS, RATINGS_OF } from '../../journal';
import type { CheckIn, Entries, Rating, RatingKey, Tag } from '../../journal';
import { historyOf, round } from '../../scoring';
import { isDiary, type Mood, type Reading } from './reading';

/** The rating that a scale stands for. It is reversed if a high number is bad, as with stress. */
export interface ScaleUse {
  key: RatingKey;
  reversed: boolean;
}

/** By the scale's name. A scale that is not here is not imported. */
export type ScaleUses = ReadonlyMap<string, ScaleUse>;

/** A diary has one mood where a day has two check-ins. */
export const MOOD_RATINGS = { morning: 'mood', evening: 'day' } as const;

/** The person's own placings, by name in any case, go before the defaults. */
export function placeMoods(moods: readonly Mood[], placed: ReadonlyMap<string, Rating>): Mood[] {
  const byName = new Map([...placed].map(([name, rating]) => [foldName(name), rating]));
  return moods.map((mood) => ({ ...mood, rating: byName.get(foldName(mood.name)) ?? mood.rating }));
}

function moodRatings({ moodLogs }: Reading, moods: readonly Mood[]): Reading['ratingLogs'] {
  const ratings = new Map(moods.map(({ name, rating }) => [name, rating]));
  return moodLogs.flatMap(({ localDate, kind, mood }) => {
    const value = ratings.get(mood);
    return value ? [{ localDate, key: MOOD_RATINGS[kind], value }] : [];
  });
}

function scaleRatings({ scales }: Reading, uses: ScaleUses): Reading['ratingLogs'] {
  const byName = new Map([...uses].map(([name, use]) => [foldName(name), use]));
  return scales.flatMap(({ name, low, high, logs }) => {
    const use = byName.get(foldName(name));
    if (!use) return [];
    return logs.map(({ localDate, value }) => {
      const share = (use.reversed ? high - value : value - low) / (high - low);
      return { localDate, key: use.key, value: 1 + 4 * share };
    });
  });
}

/** Several values for one rating are averaged. */
function checkInsOf(logs: Reading['ratingLogs']): CheckIn[] {
  const checkIns = new Map<string, CheckIn>();
  for (const values of Object.values(groupBy(logs, ({ localDate, key }) => localDate + key))) {
    const { localDate, key } = values[0]!;
    const kind = RATINGS_OF.morning.includes(key) ? 'morning' : 'evening';
    const checkIn = checkIns.get(localDate + kind) ?? { localDate, kind, ...NO_RATINGS };
    checkIns.set(localDate + kind, { ...checkIn, [key]: round(meanBy(values, ({ value }) => value)) });
  }
  return [...checkIns.values()];
}

/**
 * A drainer is an activity whose days were harder than the person's average. The next day counts half:
 * a late night shows only then, but most of what lifts or flattens shows at once.
 */
function withSuggestedKinds({ tags, taglogs }: Entries, checkins: CheckIn[]): Tag[] {
  const { rated } = historyOf(journalOf({ checkins }).days);
  const mean = meanBy(rated, (day) => day.strain);
  const excess = new Map(
    rated.map((day, index) => {
      const next = rated[index + 1];
      const after = next?.dayNumber === day.dayNumber + 1 ? next.strain - mean : 0;
      return [day.localDate, day.strain - mean + after / 2];
    }),
  );
  const totals = new Map<string, number>();
  for (const { tagId, localDate } of taglogs) {
    totals.set(tagId, (totals.get(tagId) ?? 0) + (excess.get(localDate) ?? 0));
  }
  return tags.map((tag) => ({ ...tag, kind: round(totals.get(tag.id) ?? 0) > 0 ? 'drainer' : 'booster' }));
}

/** A file's entries, given where its moods are placed and what its scales stand for. Only a diary has those. */
export function entriesOf(
  reading: Reading,
  moods: readonly Mood[] = reading.moods,
  uses: ScaleUses = new Map(),
): Entries {
  if (!isDiary(reading)) return reading.entries;
  const checkins = checkInsOf([
    ...moodRatings(reading, moods),
    ...reading.ratingLogs,
    ...scaleRatings(reading, uses),
  ]);
  return { ...reading.entries, checkins, tags: withSuggestedKinds(reading.entries, checkins) };
}
