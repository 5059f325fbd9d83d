import { isInsightDue } from '@burnout/core/insights';
import { useDeferredValue, useEffect } from 'react';
import { useNow } from '../../data/clock';
import { useHistory, useJournal, useJournalStore } from '../../data/journal';
import { useFirstPull } from '../../data/sync';

/** Makes the day's insight once an evening check-in is in. It draws nothing. */
export function InsightMaker() {
  // Deferred, so that a saved check-in is back on Today before the rules run.
  const journal = useDeferredValue(useJournal());
  const history = useDeferredValue(useHistory());
  const store = useJournalStore();
  const today = useNow().localDate;
  // Before the first pull has ended, the journal lacks both days and the insights that the limits count.
  const { pulledOnce } = useFirstPull();

  useEffect(() => {
    if (!pulledOnce || !isInsightDue(journal, today)) return;
    let current = true;
    const make = async () => {
      const { nextInsight } = await import('../../data/findings');
      const insight = current && nextInsight(journal, history, today);
      // Generated, so that it never replaces a card that was already answered on another device.
      if (insight) await store.save([{ table: 'insights', put: insight }], { generated: true });
    };
    // Nothing of the person's is lost if this fails, and the next change to the journal tries again.
    make().catch(() => undefined);
    return () => {
      current = false;
    };
  }, [journal, history, today, pulledOnce, store]);
  return null;
}
