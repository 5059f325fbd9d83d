import { isSameSlot, type Slot } from '@burnout/core/calendar';
import { whyNoExperiment } from '@burnout/core/experiments';
import { cardsOnShow, type Card } from '@burnout/core/insights';
import { dateForGoal, type Journal } from '@burnout/core/journal';
import type { History } from '@burnout/core/scoring';
import { tagEffects, type TagEffect } from '@burnout/core/tags';
import { useDeferredValue, useMemo } from 'react';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

// What the rules and their statistics find in the journal. They are large, so the first screen imports this lazily.

export { nextInsight } from '@burnout/core/insights';

const known = new WeakMap<Journal, { now: Slot; cards: Card[] }>();

/** Today and Insights show the same cards, so the rules run once for each journal and check-in. */
function cardsOf(journal: Journal, history: History, now: Slot): Card[] {
  const last = known.get(journal);
  if (last && isSameSlot(last.now, now)) return last.cards;
  const cards = cardsOnShow(journal, history, now.localDate, dateForGoal(now));
  known.set(journal, { now, cards });
  return cards;
}

/**
 * The insight cards on show, the most pressing first.
 * With `later`, a change to the journal is on the screen before the rules run again.
 */
export function useCards({ later = false } = {}): Card[] {
  const [journal, history] = [useJournal(), useHistory()];
  const latest = useMemo(() => ({ journal, history }), [journal, history]);
  const deferred = useDeferredValue(latest);
  const from = later ? deferred : latest;
  return cardsOf(from.journal, from.history, useNow());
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
