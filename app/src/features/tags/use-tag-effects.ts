import type { TagEffect } from '@burnout/core/tags';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { knownEffects } from './known-effects';

export function useTagEffects(): TagEffect[] {
  return knownEffects(useJournal(), useHistory(), useNow().localDate);
}
