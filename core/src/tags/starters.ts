import { foldName, TAG_KINDS, type Tag, type TagKind, type TagTheme } from '../journal';

export type StarterTag = Required<Pick<Tag, 'name' | 'kind' | 'theme'>>;

const STARTERS: Record<TagKind, Record<string, TagTheme>> = {
  booster: {
    Walk: 'movement',
    Exercise: 'movement',
    'Proper break': 'breaks',
    'Time outside': 'outdoors',
    'Time with friends': 'people',
    'Finished on time': 'hours',
    'Early night': 'sleep',
    Hobby: 'rest',
  },
  drainer: {
    'Worked late': 'hours',
    'Back-to-back meetings': 'meetings',
    'Night shift': 'nights',
    'Short-staffed': 'cover',
    'Skipped break': 'breaks',
    Conflict: 'conflict',
    Alcohol: 'alcohol',
    'Screens in bed': 'screens',
  },
};

export const STARTER_TAGS: readonly StarterTag[] = TAG_KINDS.flatMap((kind) =>
  Object.entries(STARTERS[kind]).map(([name, theme]) => ({ name, kind, theme })),
);

/** The starters whose names the person does not have yet. */
export function startersLeft(tags: readonly Tag[]): StarterTag[] {
  const taken = new Set(tags.map((tag) => foldName(tag.name)));
  return STARTER_TAGS.filter((starter) => !taken.has(foldName(starter.name)));
}
