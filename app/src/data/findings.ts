import { whyNoExperiment } from '@burnout/core/experiments';
import { cardsOnShow, type Card } from '@burnout/core/insights';
import { dateForGoal } from '@burnout/core/journal';
import { tagEffects, type TagEffect } from '@burnout/core/tags';
import { useDeferredValue, useMemo } from 'react';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

// What the rules and their statistics find in the journal. They are large, so the first screen imports this lazily.

export { nextInsight } from '@burnout/core/insights';

/**
 * The insight cards on show, the most pressing first.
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

export function useTagEffects(): TagEffect[] {
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  return useMemo(() => tagEffects(journal, history, today), [journal, history, today]);
}

/** Whether to offer "Find out if it helps". */
export function useMayExperiment(): boolean {
  return !whyNoExperiment(useJournal(), useHistory(), useNow().localDate);
}
