import { foldName, type Tag, type TagTheme } from '../journal';
import { STARTER_TAGS } from './starters';

export const THEME_NAMES: Record<TagTheme, string> = {
  workload: 'Workload',
  hours: 'Working hours',
  meetings: 'Meetings',
  cover: 'Staffing',
  nights: 'Night shifts',
  conflict: 'Conflict',
  breaks: 'Breaks',
  sleep: 'Sleep',
  screens: 'Screens',
  alcohol: 'Alcohol',
  movement: 'Movement',
  outdoors: 'Outdoors',
  people: 'People',
  rest: 'Rest and fun',
  other: 'Something else',
};

/** What a tag is about: as the person said, or as built in for a starter's name. Undefined until they are asked. */
export function themeOf({ theme, name }: Pick<Tag, 'theme' | 'name'>): TagTheme | undefined {
  return theme ?? STARTER_TAGS.find((starter) => foldName(starter.name) === foldName(name))?.theme;
}
