import { CHECK_IN_KINDS, isSameSlot, type Slot } from '@burnout/core/calendar';
import { RATING_KEYS, RATINGS } from '@burnout/core/journal';
import { useMemo } from 'react';
import * as v from 'valibot';
import { DRAFTS } from './databases';
import { useDeviceValue } from './journal';

const draftSchema = v.object({
  localDate: v.string(),
  kind: v.picklist(CHECK_IN_KINDS),
  ratings: v.record(v.picklist(RATING_KEYS), v.nullable(v.picklist(RATINGS))),
  /** The morning's goal or the evening's reflection. */
  text: v.optional(v.string()),
  /** Tags switched on or off, by id. */
  tags: v.record(v.string(), v.boolean()),
});
const draftsSchema = v.array(draftSchema);

/** Only what the person changed in a form, so that saving it cannot undo an edit made elsewhere. */
export type Draft = v.InferOutput<typeof draftSchema>;

/** Unfinished check-ins. They stay on this device, with their dates, until saved or discarded. */
export function useDrafts() {
  const { value, loaded, current, set } = useDeviceValue(DRAFTS, draftsSchema);
  const writes = useMemo(() => {
    // Not this render's: a form discards its draft after a save, and another tab may have kept one meanwhile.
    const others = (slot: Slot) => (current() ?? []).filter((draft) => !isSameSlot(draft, slot));
    return {
      keep: (draft: Draft) => set([...others(draft), draft]),
      discard(slot: Slot) {
        const left = others(slot);
        return set(left.length > 0 ? left : null);
      },
    };
  }, [current, set]);
  const drafts = value ?? [];
  return {
    loaded,
    drafts,
    draftOf: (slot: Slot) => drafts.find((draft) => isSameSlot(draft, slot)),
    ...writes,
  };
}
