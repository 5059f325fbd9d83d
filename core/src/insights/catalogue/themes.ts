import type { RatingKey, TagTheme } from '../../journal';

/** The ids of the suggestions for each theme, the best fit first. A tag about something else gets general ones. */
export const THEME_SUGGESTIONS: Record<Exclude<TagTheme, 'other'>, readonly string[]> = {
  workload: ['one-priority', 'workload-talk', 'hand-back', 'say-no', 'work-free'],
  hours: ['finish-on-time', 'hours-talk', 'close-work', 'work-free'],
  meetings: ['meeting-gap', 'decline-meeting', 'protect-break'],
  cover: ['cover-talk', 'report-short', 'one-priority'],
  nights: ['day-sleep', 'first-night-nap', 'rota-talk', 'after-nights', 'ride-home'],
  conflict: ['third-person', 'clear-the-air', 'pause-after'],
  breaks: ['full-break', 'protect-break', 'break-walk'],
  sleep: ['same-time', 'wind-down', 'dark-room', 'last-caffeine'],
  screens: ['phone-out', 'wind-down'],
  alcohol: ['skip-alcohol', 'evening-plan'],
  movement: ['easy-walk', 'break-walk', 'exercise', 'brisk-walk'],
  outdoors: ['daylight', 'green-space', 'break-walk'],
  people: ['call-friend', 'colleague', 'book-booster'],
  rest: ['small-booster', 'book-booster', 'music'],
};

/** Where to start when a rating is the lowest of the five. */
export const RATING_THEMES = {
  energy: 'outdoors',
  mood: 'people',
  sleep: 'sleep',
  day: 'workload',
  recovery: 'rest',
} as const satisfies Record<RatingKey, TagTheme>;
