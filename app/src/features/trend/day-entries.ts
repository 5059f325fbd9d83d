import { CHECK_IN_KINDS, CHECK_IN_NAMES } from '@burnout/core/calendar';
import { hasHealth, healthDeletion } from '@burnout/core/health';
import {
  RATING_NAMES,
  RATINGS_OF,
  ratingWord,
  type Change,
  type CheckIn,
  type Day,
  type Journal,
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

/** What a day holds that the person can delete. */
export function deletableEntries(day: Day, { tags, settings }: Journal): Deletable[] {
  const { localDate } = day;
  const checkIns = CHECK_IN_KINDS.filter((kind) => day[kind]).map((kind): Deletable => ({
    key: kind,
    name: CHECK_IN_NAMES[kind],
    removal: { table: 'checkins', remove: { localDate, kind } },
  }));
  const notes: Deletable[] = [];
  if (day.goal) {
    const removal: Change = { table: 'goals', remove: { localDate }, startedFrom: day.goal.text };
    notes.push({ key: 'goal', name: 'Goal', removal });
  }
  if (day.reflection) {
    const removal: Change = { table: 'reflections', remove: { localDate }, startedFrom: day.reflection.text };
    notes.push({ key: 'reflection', name: 'Reflection', removal });
  }
  if (hasHealth(day)) {
    notes.push({
      key: 'health',
      name: 'Health summary',
      detail: "Your phone's own records stay",
      removal: healthDeletion(localDate, settings.healthLinked),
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
