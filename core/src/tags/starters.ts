import { foldName, type Tag } from '../journal';

export type StarterTag = Pick<Tag, 'name' | 'kind'>;

const BOOSTERS = [
  'Walk',
  'Exercise',
  'Proper break',
  'Time outside',
  'Time with friends',
  'Finished on time',
  'Early night',
  'Hobby',
];
const DRAINERS = [
  'Worked late',
  'Back-to-back meetings',
  'Night shift',
  'Short-staffed',
  'Skipped break',
  'Conflict',
  'Alcohol',
  'Screens in bed',
];

export const STARTER_TAGS: readonly StarterTag[] = [
  ...BOOSTERS.map((name) => ({ name, kind: 'booster' as const })),
  ...DRAINERS.map((name) => ({ name, kind: 'drainer' as const })),
];

/** The starters whose names the person does not have yet. */
export function startersLeft(tags: readonly Tag[]): StarterTag[] {
  const taken = new Set(tags.map((tag) => foldName(tag.name)));
  return STARTER_TAGS.filter((starter) => !taken.has(foldName(starter.name)));
}
