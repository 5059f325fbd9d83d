import { BANDS, type Band } from '../../journal';
import type { PatternKind } from '../topics';

/** Named by the work and not by the clock, so that they fit a night shift too. */
export const MOMENT_NAMES = {
  beforeWork: 'Before work',
  duringWork: 'During work',
  afterWork: 'After work',
  beforeSleep: 'Before sleep',
  dayOff: 'On a day off',
} as const;
export type Moment = keyof typeof MOMENT_NAMES;

export const WORK_NAMES = { desk: 'Desk work', shift: 'Shift work' } as const;

export interface Suggestion {
  /** Stored in insights, so it never changes. */
  id: string;
  /** Short enough to be a daily goal. */
  action: string;
  how: string;
  /** At most 30. */
  minutes: number;
  moment: Moment;
  bands: readonly Band[];
  /** Absent when it suits any work. Only those go on cards, since the app does not know a person's job. */
  work?: keyof typeof WORK_NAMES;
  /** The patterns whose cards may carry it. */
  answers: readonly PatternKind[];
  /** The published advice that it follows. docs/scoring.md lists these. */
  guidance:
    | 'cdc'
    | 'everyturn'
    | 'foundation'
    | 'hse'
    | 'mind'
    | 'nhsBreathing'
    | 'nhsBusters'
    | 'healthwatch'
    | 'nimh'
    | 'sleepReview';
}

// Anything that takes effort is kept from people who have none to spare.
export const ANY_BAND = BANDS;
export const CALMER: readonly Band[] = ['low', 'watch'];
export const UP_TO_ELEVATED: readonly Band[] = ['low', 'watch', 'elevated'];
export const FROM_WATCH: readonly Band[] = ['watch', 'elevated', 'high'];
export const STRAINED: readonly Band[] = ['elevated', 'high'];
