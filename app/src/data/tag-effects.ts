import { tagEffects, type TagEffect } from '@burnout/core/tags';
import { useMemo } from 'react';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

export function useTagEffects(): TagEffect[] {
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  return useMemo(() => tagEffects(journal, history, today), [journal, history, today]);
}
