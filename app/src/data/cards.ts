import { cardsOnShow, type Card } from '@burnout/core/insights';
import { dateForGoal } from '@burnout/core/journal';
import { useDeferredValue, useMemo } from 'react';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

/**
 * The insight cards on show, the most pressing first. It brings the rules with it, so Today loads it lazily.
 * With `later`, a change to the journal is on the screen before the rules run again.
 */
export function useCards({ later = false } = {}): Card[] {
  const [journal, history] = [useJournal(), useHistory()];
  const latest = useMemo(() => ({ journal, history }), [journal, history]);
  const deferred = useDeferredValue(latest);
  const from = later ? deferred : latest;
  const now = useNow();
  const today = now.localDate;
  const adviceDate = dateForGoal(now);
  return useMemo(() => cardsOnShow(from.journal, from.history, today, adviceDate), [from, today, adviceDate]);
}
