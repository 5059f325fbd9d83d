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
  /** A few sentences to open the talk with. */
  script?: string;
  /** At most 30. */
  minutes: number;
  moment: Moment;
  bands: readonly Band[];
  /** Absent when it suits any work. Others are offered only where a tag's theme or the rota points to them. */
  work?: keyof typeof WORK_NAMES;
  /** The days that it suits. If absent, they follow from `moment`. */
  days?: 'any' | 'working' | 'off' | 'night' | 'notNight';
  /** It makes no sense on a rota with nights. */
  steadyHours?: true;
  /** It can be done day after day, and nobody comes to harm without it, so it can be an experiment. */
  daily?: true;
  /** It asks so little that it suits the high band or a sick day. */
  gentle?: true;
  /** It presumes something, such as drinking or a quarrel, so it waits for a tag about that. */
  situational?: true;
  /** The patterns whose cards may carry it, where no theme decides. */
  answers: readonly PatternKind[];
  /** The published advice that it follows. docs/scoring.md lists these. */
  guidance:
    | 'cdc'
    | 'everyturn'
    | 'foundation'
    | 'hse'
    | 'hseStandards'
    | 'mind'
    | 'nhsBreathing'
    | 'nhsBusters'
    | 'healthwatch'
    | 'nimh'
    | 'sleepReview'
    | 'tuc';
}

// Suggestions that take effort are not offered in the higher bands.
export const ANY_BAND = BANDS;
export const CALMER: readonly Band[] = ['low', 'watch'];
export const UP_TO_ELEVATED: readonly Band[] = ['low', 'watch', 'elevated'];
export const FROM_WATCH: readonly Band[] = ['watch', 'elevated', 'high'];
export const STRAINED: readonly Band[] = ['elevated', 'high'];
