import { cardsOnShow, type Card } from '@burnout/core/insights';
import { dateForGoal } from '@burnout/core/journal';
import { useMemo } from 'react';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

/** The insight cards on show, the most pressing first. It brings the rules with it, so Today loads it lazily. */
export function useCards(): Card[] {
  const journal = useJournal();
  const history = useHistory();
  const now = useNow();
  const today = now.localDate;
  const adviceDate = dateForGoal(now);
  return useMemo(
    () => cardsOnShow(journal, history, today, adviceDate),
    [journal, history, today, adviceDate],
  );
}
