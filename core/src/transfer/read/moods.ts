import { groupBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { foldName, journalOf, NO_RATINGS, RATINGS } from '../../journal';
import type { CheckIn, Entries, Rating, Tag } from '../../journal';
import { historyOf, round } from '../../scoring';
import type { Mood, Reading } from './reading';

/** Daylio's own names in English, German, French, Italian and Polish. */
const DEFAULT_NAMES: Record<Rating, string[]> = {
  5: ['rad', 'super', 'alla grande', 'wspaniale'],
  4: ['good', 'gut', 'bien', 'bene', 'dobrze'],
  3: ['meh', 'ok', 'mouais', 'così così', 'tak sobie'],
  2: ['bad', 'schlecht', 'mauvais', 'male', 'źle'],
  1: ['awful', 'lausig', 'horrible', 'malissimo', 'okropnie'],
};

export function defaultRatingOf(name: string): Rating | null {
  return RATINGS.find((rating) => DEFAULT_NAMES[rating].includes(foldName(name))) ?? null;
}

/** The person's own placings, by name in any case, go before the defaults. */
export function placeMoods(moods: readonly Mood[], placed: ReadonlyMap<string, Rating>): Mood[] {
  const byName = new Map([...placed].map(([name, rating]) => [foldName(name), rating]));
  return moods.map((mood) => ({ ...mood, rating: byName.get(foldName(mood.name)) ?? mood.rating }));
}

function checkInsOf(logs: Reading['moodLogs'], moods: readonly Mood[]): CheckIn[] {
  const ratings = new Map(moods.map(({ name, rating }) => [name, rating]));
  const placed = logs.filter(({ mood }) => ratings.get(mood));
  return Object.values(groupBy(placed, ({ localDate, kind }) => localDate + kind)).map((inSlot) => {
    const { localDate, kind } = inSlot[0]!;
    const rating = round(meanBy(inSlot, ({ mood }) => ratings.get(mood)!));
    return { localDate, kind, ...NO_RATINGS, [kind === 'morning' ? 'mood' : 'day']: rating };
  });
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

/** A file's entries, given where its moods are placed. Only a diary has moods. */
export function entriesOf(reading: Reading, moods: readonly Mood[] = reading.moods): Entries {
  if (reading.format !== 'daylio') return reading.entries;
  const checkins = checkInsOf(reading.moodLogs, moods);
  return { ...reading.entries, checkins, tags: withSuggestedKinds(reading.entries, checkins) };
}
