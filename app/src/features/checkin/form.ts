import type { CheckInKind } from '@burnout/core/calendar';
import {
  goalChanges,
  LIMITS,
  NO_RATINGS,
  RATINGS_OF,
  reflectionChanges,
  type Change,
  type Day,
  type Ratings,
  type Tag,
} from '@burnout/core/journal';
import { tagLogChange } from '@burnout/core/tags';
import type { OpenDraft } from '../../data/draft-edits';
import type { Draft } from '../../data/drafts';

export const TEXTS = {
  morning: { label: 'Goal', limit: LIMITS.goal },
  evening: { label: 'Reflection', limit: LIMITS.reflection },
};

/** What the form shows: the draft's changes over what is stored. */
export function formRatings(kind: CheckInKind, draft: Draft, day: Day | undefined) {
  const ratings: Ratings = { ...NO_RATINGS };
  for (const key of RATINGS_OF[kind]) {
    const changed = draft.ratings[key];
    ratings[key] = changed === undefined ? (day?.[kind]?.[key] ?? null) : changed;
  }
  return { ratings, isRated: Object.values(ratings).some((rating) => rating !== null) };
}

/** The ids of the tags that the form shows as logged. */
export function loggedTags(switched: Draft['tags'], day: Day | undefined): Set<string> {
  return new Set([...(day?.tagIds ?? []), ...Object.keys(switched)].filter((id) => switched[id] !== false));
}

/** The rows that saving the form changes, and no others. */
export function formChanges(
  kind: CheckInKind,
  draft: OpenDraft,
  day: Day | undefined,
  tags: readonly Tag[],
): Change[] {
  const { localDate, text, startedFrom } = draft;
  const { ratings, isRated } = formRatings(kind, draft, day);
  const logged = loggedTags(draft.tags, day);
  const changes =
    kind === 'morning'
      ? goalChanges(localDate, day?.goal, text, startedFrom)
      : reflectionChanges(localDate, day?.reflection, text, startedFrom);
  if (isRated && RATINGS_OF[kind].some((key) => ratings[key] !== day?.[kind]?.[key])) {
    changes.push({ table: 'checkins', put: { localDate, kind, ...ratings } });
  }
  for (const { id } of tags) {
    if (logged.has(id) !== !!day?.tagIds.includes(id))
      changes.push(tagLogChange(id, localDate, logged.has(id)));
  }
  return changes;
}
