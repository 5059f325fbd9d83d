import { useEffect } from 'react';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';

const SETTLE_MS = 1000;

/** Works out the tags' effects whenever the journal has come to rest, so that their screen opens at once. It draws nothing. */
export function TagsWarmUp() {
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  useEffect(() => {
    if (!journal.complete || journal.tags.length === 0) return;
    const timer = setTimeout(() => {
      // If the code cannot be fetched now, the screen fetches it when it is opened.
      import('../../data/tag-effects').then(
        ({ knownEffects }) => knownEffects(journal, history, today),
        () => undefined,
      );
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [journal, history, today]);
  return null;
}
