import type { LocalDate } from '@burnout/core/calendar';
import type { Journal } from '@burnout/core/journal';
import type { History } from '@burnout/core/scoring';
import { tagEffects, type TagEffect } from '@burnout/core/tags';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

const known = new WeakMap<Journal, { today: LocalDate; effects: TagEffect[] }>();

/** `tagEffects`, worked out once for as long as the journal and the date are unchanged. */
export function knownEffects(journal: Journal, history: History, today: LocalDate): TagEffect[] {
  const last = known.get(journal);
  if (last?.today === today) return last.effects;
  const effects = tagEffects(journal, history, today);
  known.set(journal, { today, effects });
  return effects;
}

export function useTagEffects(): TagEffect[] {
  return knownEffects(useJournal(), useHistory(), useNow().localDate);
}
