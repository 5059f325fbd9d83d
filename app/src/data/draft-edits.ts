import type { Day, Rating, RatingKey } from '@burnout/core/journal';
import { useMemo, useRef, useState } from 'react';
import { storedText, useDrafts, type Draft, type Form } from './drafts';

/**
 * A form's draft, stored at every edit. Mount it once the drafts have loaded. `rate` and `switchTag` keep their
 * identity, so a key press redraws no rating or tag. `report` is handed each write, to tell of one that fails.
 */
export function useDraftEdits(form: Form, day: Day | undefined, report: (write: Promise<void>) => unknown) {
  const { keep, draftOf } = useDrafts();
  const [restored] = useState(() => draftOf(form));
  // The form has its own copy, so that a failed write takes nothing off the screen.
  const [draft, setDraft] = useState<Draft>(restored ?? { ...form, ratings: {}, startedFrom: '', tags: {} });
  const latest = useRef(draft);
  const { change, ...edits } = useMemo(() => {
    const change = (part: Partial<Draft>) => {
      latest.current = { ...latest.current, ...part };
      setDraft(latest.current);
      report(keep(latest.current));
    };
    return {
      change,
      rate: (key: RatingKey, rating: Rating | null) =>
        change({ ratings: { ...latest.current.ratings, [key]: rating } }),
      switchTag: (id: string, logged: boolean) => change({ tags: { ...latest.current.tags, [id]: logged } }),
    };
  }, [keep, report]);

  // Until the person types, the field follows what is stored, and so does the text that they start from.
  const startedFrom = draft.text === undefined ? storedText(form.kind, day) : draft.startedFrom;
  return {
    draft: { ...draft, text: draft.text ?? startedFrom, startedFrom },
    restored: !!restored,
    write: (text: string) => change({ text, startedFrom }),
    ...edits,
  };
}

/** A draft as its form shows it, with a text whether or not the person has typed. */
export type OpenDraft = ReturnType<typeof useDraftEdits>['draft'];
