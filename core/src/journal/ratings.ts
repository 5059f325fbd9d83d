import type { CheckInKind } from '../calendar';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const RATING_KEYS = ['energy', 'mood', 'sleep', 'day', 'recovery'] as const;
export type RatingKey = (typeof RATING_KEYS)[number];
export type Ratings = Record<RatingKey, Rating | null>;

export const NO_RATINGS: Ratings = { energy: null, mood: null, sleep: null, day: null, recovery: null };

export const RATINGS_OF: Record<CheckInKind, readonly RatingKey[]> = {
  morning: ['energy', 'mood', 'sleep'],
  evening: ['day', 'recovery'],
};

export const RATING_NAMES: Record<RatingKey, string> = {
  energy: 'Energy',
  mood: 'Mood',
  sleep: 'Sleep quality',
  day: 'How the day went',
  recovery: 'Recovery',
};

/** An ordinary, fine day. */
export const FINE_RATING = 4;

// All 3s already read as elevated, so the words make an ordinary, fine day a 4.
const STOP_WORDS: Record<RatingKey, readonly [string, string, string, string, string]> = {
  energy: ['Empty', 'Drained', 'Tired', 'Fine', 'Lively'],
  mood: ['Awful', 'Low', 'Flat', 'Fine', 'Bright'],
  sleep: ['Awful', 'Poor', 'Patchy', 'Fine', 'Deep'],
  day: ['Awful', 'Hard', 'A strain', 'Fine', 'Great'],
  recovery: ['None', 'Barely', 'Partly', 'Enough', 'Fully'],
};

export function ratingWord(key: RatingKey, rating: Rating): string {
  return STOP_WORDS[key][rating - 1]!;
}
