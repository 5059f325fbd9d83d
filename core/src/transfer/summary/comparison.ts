import { RATING_KEYS, RATING_NAMES } from '../../journal';
import { meanInWords } from '../../review';
import { round, SHORT_SLEEP_MINUTES } from '../../scoring';
import type { Period, Summary } from './summary';

/** One measure in words, for the period and the one before. Null where it was not recorded. */
export interface Comparison {
  name: string;
  now: string | null;
  before: string | null;
}

const worded = (value: number | null, words: (value: number) => string) =>
  value === null ? null : words(value);

/** The figures of a summary, as both the screen and the page show them. */
export function comparisonsOf({
  period,
  before,
}: Summary): Record<'ratings' | 'strain' | 'sleep', Comparison[]> {
  const compare = (name: string, words: (period: Period) => string | null): Comparison => ({
    name,
    now: words(period),
    before: words(before),
  });
  return {
    ratings: RATING_KEYS.map((key) =>
      compare(RATING_NAMES[key], ({ meanRatings }) =>
        worded(meanRatings[key], (mean) => meanInWords(key, mean)),
      ),
    ),
    strain: [
      compare('Average score', ({ meanScore }) => worded(meanScore, (mean) => String(round(mean)))),
      compare('Days with a check-in', ({ checkInDays }) => String(checkInDays)),
    ],
    sleep: [
      compare('Average sleep', ({ meanSleepMinutes }) =>
        worded(meanSleepMinutes, (mean) => meanInWords('sleepMinutes', mean)),
      ),
      compare(`Nights under ${SHORT_SLEEP_MINUTES / 60} hours`, ({ nights, shortNights }) =>
        nights ? `${shortNights} of ${nights}` : null,
      ),
    ],
  };
}
