import { CHECK_IN_KINDS, CHECK_IN_NAMES } from '@burnout/core/calendar';
import {
  RATING_NAMES,
  RATINGS_OF,
  ratingWord,
  type Change,
  type CheckIn,
  type Day,
  type Tag,
} from '@burnout/core/journal';
import { tagLogChange } from '@burnout/core/tags';

/** `Energy: 4, fine`, a line for each rating given. */
export function ratingLines(checkIn: CheckIn): string {
  return RATINGS_OF[checkIn.kind]
    .flatMap((key) => {
      const rating = checkIn[key];
      return rating ? `${RATING_NAMES[key]}: ${rating}, ${ratingWord(key, rating).toLowerCase()}` : [];
    })
    .join('\n');
}

export interface Deletable {
  key: string;
  name: string;
  detail?: string;
  removal: Change;
}

/** What the person entered on a day, and can therefore delete. A health summary would only be read again. */
export function deletableEntries(day: Day, tags: readonly Tag[]): Deletable[] {
  const { localDate } = day;
  const checkIns = CHECK_IN_KINDS.filter((kind) => day[kind]).map((kind): Deletable => ({
    key: kind,
    name: CHECK_IN_NAMES[kind],
    removal: { table: 'checkins', remove: { localDate, kind } },
  }));
  const notes: Deletable[] = [];
  if (day.goal) notes.push({ key: 'goal', name: 'Goal', removal: { table: 'goals', remove: { localDate } } });
  if (day.reflection) {
    notes.push({
      key: 'reflection',
      name: 'Reflection',
      removal: { table: 'reflections', remove: { localDate } },
    });
  }
  const logs = tags
    .filter(({ id }) => day.tagIds.includes(id))
    .map(({ id, name, kind }) => ({
      key: id,
      name,
      detail: `This day's log of the ${kind}`,
      removal: tagLogChange(id, localDate, false),
    }));
  return [...checkIns, ...notes, ...logs];
}
