import type { Rating, RatingKey } from '@burnout/core/journal';
import { useMemo, useRef, useState } from 'react';
import { useDrafts, type Draft } from '../../data/drafts';
import { trySaving } from '../../ui';

/** A form's draft, stored at every edit. The edits keep their identity, so a key press redraws no rating or tag. */
export function useDraftEdits(first: Draft) {
  const { keep } = useDrafts();
  // The form has its own copy, so that a failed write takes nothing off the screen.
  const [draft, setDraft] = useState(first);
  const latest = useRef(draft);
  const edits = useMemo(() => {
    const change = (part: Partial<Draft>) => {
      latest.current = { ...latest.current, ...part };
      setDraft(latest.current);
      void trySaving(keep(latest.current));
    };
    return {
      rate: (key: RatingKey, rating: Rating | null) =>
        change({ ratings: { ...latest.current.ratings, [key]: rating } }),
      switchTag: (id: string, logged: boolean) => change({ tags: { ...latest.current.tags, [id]: logged } }),
      write: (text: string) => change({ text }),
    };
  }, [keep]);
  return { draft, ...edits };
}
