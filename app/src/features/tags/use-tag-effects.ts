import type { LocalDate } from '@burnout/core/calendar';
import type { Journal } from '@burnout/core/journal';
import { tagEffects, type TagEffect } from '@burnout/core/tags';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';

/** Shared by the list and a tag's screen, and kept between visits for as long as the journal is unchanged. */
const known = new WeakMap<Journal, { today: LocalDate; effects: TagEffect[] }>();

export function useTagEffects(): TagEffect[] {
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  const last = known.get(journal);
  if (last?.today === today) return last.effects;
  const effects = tagEffects(journal, history, today);
  known.set(journal, { today, effects });
  return effects;
}
