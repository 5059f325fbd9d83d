import { fullDate, type LocalDate } from '../calendar';
import type { Band } from '../journal';

/** The server applies these. They are here so that the app can explain what it was not sent. */
export const CONTRIBUTORS_FOR_A_MEDIAN = 5;
export const CONTRIBUTORS_FOR_SHARES = 10;

export interface TeamWeek {
  weekStart: LocalDate;
  closed: boolean;
  contributors: number;
  medianScore: number | null;
  bandPct: Record<Band, number> | null;
  /** How many contributors it takes for a new median. Null once the week has closed. */
  nextMedianAt: number | null;
}

export interface TeamFigures {
  memberCount: number;
  contributorsThisWeek: number;
  /** Oldest first, this week last. */
  weeks: TeamWeek[];
}

/** `Week of 2 March 2026` */
export function weekName({ weekStart }: TeamWeek): string {
  return `Week of ${fullDate(weekStart)}`;
}
