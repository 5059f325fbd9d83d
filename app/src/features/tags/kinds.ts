import type { TagKind } from '@burnout/core/journal';

export const KIND_WORDS: Record<TagKind, { one: string; many: string; meaning: string }> = {
  booster: { one: 'Booster', many: 'Boosters', meaning: 'Things that lift you' },
  drainer: { one: 'Drainer', many: 'Drainers', meaning: 'Things that flatten you' },
};
