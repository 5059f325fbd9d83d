import { CHECK_IN_KINDS, onDate } from '@burnout/core/calendar';
import { isRewritten, RATING_KEYS, RATINGS, type Change, type Day } from '@burnout/core/journal';
import { useEffect, useEffectEvent, useMemo } from 'react';
import * as v from 'valibot';
import { DRAFTS } from './databases';
import { useDeviceValue, useJournal } from './journal';

const draftSchema = v.object({
  localDate: v.string(),
  /** The form that it belongs to. The goal dialog's has only a text. */
  kind: v.picklist([...CHECK_IN_KINDS, 'goal']),
  ratings: v.record(v.picklist(RATING_KEYS), v.nullable(v.picklist(RATINGS))),
  /** The goal, or the evening's reflection. Absent until the person types. */
  text: v.optional(v.string()),
  /** What the field held when they began to type. 0.1.0 did not record it. */
  startedFrom: v.optional(v.string(), ''),
  /** Tags switched on or off, by id. */
  tags: v.record(v.string(), v.boolean()),
});
const draftsSchema = v.array(draftSchema);

/** Only what the person changed in a form, so that saving it cannot undo an edit made elsewhere. */
export type Draft = v.InferOutput<typeof draftSchema>;
export type Form = Pick<Draft, 'localDate' | 'kind'>;

export const isSameForm = (a: Form, b: Form) => a.localDate === b.localDate && a.kind === b.kind;

/** The saved text that a form edits. */
export function storedText(kind: Draft['kind'], day: Day | undefined): string {
  return (kind === 'evening' ? day?.reflection : day?.goal)?.text ?? '';
}

/** What a draft would still change, or null. Closing the app just after Save leaves one that changes nothing. */
function unsavedPart(draft: Draft, day: Day | undefined): Draft | null {
  const { kind, ratings, text, startedFrom, tags } = draft;
  if (text !== undefined && isRewritten(text, startedFrom, storedText(kind, day))) return draft;
  const checkIn = kind === 'goal' ? undefined : day?.[kind];
  const differs =
    RATING_KEYS.some((key) => ratings[key] !== undefined && ratings[key] !== (checkIn?.[key] ?? null)) ||
    Object.entries(tags).some(([id, logged]) => logged !== !!day?.tagIds.includes(id));
  return differs ? { ...draft, text: undefined } : null;
}

/** A draft without its copy of something that the person has deleted. */
function withoutDeleted(draft: Draft, change: Change): Draft {
  if (!('remove' in change) || !('localDate' in change.remove)) return draft;
  if (change.remove.localDate !== draft.localDate) return draft;
  if (change.table === (draft.kind === 'evening' ? 'reflections' : 'goals'))
    return { ...draft, text: undefined };
  if (change.table === 'checkins' && change.remove.kind === draft.kind) return { ...draft, ratings: {} };
  if (change.table !== 'taglogs') return draft;
  const { tagId } = change.remove;
  return { ...draft, tags: Object.fromEntries(Object.entries(draft.tags).filter(([id]) => id !== tagId)) };
}

/** Unfinished forms. They stay on this device, with their dates, until saved or discarded. */
export function useDrafts() {
  const { value, loaded, current, set } = useDeviceValue(DRAFTS, draftsSchema);
  const { days, complete } = useJournal();
  const writes = useMemo(() => {
    // Reads the drafts afresh: a form discards its draft after a save, and another tab may have stored one
    // meanwhile.
    const update = async (change: (drafts: Draft[]) => Draft[]) => {
      const before = current() ?? [];
      const after = change(before);
      if (JSON.stringify(after) !== JSON.stringify(before)) await set(after.length > 0 ? after : null);
    };
    const others = (drafts: Draft[], form: Form) => drafts.filter((draft) => !isSameForm(draft, form));
    return {
      update,
      keep: (draft: Draft) => update((drafts) => [...others(drafts, draft), draft]),
      discard: (form: Form) => update((drafts) => others(drafts, form)),
      /** Call it with what the person has deleted, so that no draft brings it back. */
      forget: (removals: Change[]) =>
        update((drafts) => drafts.map((draft) => removals.reduce(withoutDeleted, draft))),
    };
  }, [current, set]);
  const { update, ...actions } = writes;

  const unsaved = (drafts: Draft[]) =>
    drafts.flatMap((draft) => unsavedPart(draft, onDate(days, draft.localDate)) ?? []);
  // A draft that changes nothing is removed, not just hidden. It would differ from the journal again if its entry
  // were deleted elsewhere.
  const dropLeftovers = useEffectEvent(() => update(unsaved).catch(() => undefined));
  useEffect(() => {
    if (loaded && complete) void dropLeftovers();
  }, [loaded, complete]);

  const drafts = unsaved(value ?? []);
  return {
    loaded,
    drafts,
    draftOf: (form: Form) => drafts.find((draft) => isSameForm(draft, form)),
    ...actions,
  };
}
