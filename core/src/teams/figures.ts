import { fullDate, type LocalDate } from '../calendar';
import type { Band } from '../journal';

/** The server applies these. They are here so that the app can explain what it was not sent. */
export const CONTRIBUTORS_FOR_A_MEDIAN = 5;
export const CONTRIBUTORS_FOR_SHARES = 10;
/** Closed weeks on the dashboard until all are asked for. */
export const RECENT_WEEKS = 12;

export type Shares = Record<Band, number>;

/** The published figures of one group in one week. */
export interface Group {
  contributors: number;
  medianScore: number | null;
  bandPct: Shares | null;
}

/** A week of the whole organisation, a team or the pool. */
export interface GroupWeek extends Omit<Group, 'contributors'> {
  weekStart: LocalDate;
  closed: boolean;
  /** Null for a team that was pooled. */
  contributors: number | null;
  /** In a week in progress, 5 more than the contributors behind its median. */
  nextMedianAt?: number | null;
  medianTakenAt?: string | null;
}

export interface TeamWeek extends GroupWeek {
  contributors: number;
  /** The teams that are large enough to have figures of their own. */
  teams: (Group & { id: number })[];
  pool: Group | null;
}

export interface Team {
  id: number;
  name: string;
  firstWeek: LocalDate;
  /** Null until it is retired. */
  lastWeek: LocalDate | null;
}

/** Something that the employer did. */
export interface Action {
  id: string;
  /** Null for the whole organisation. */
  teamId: number | null;
  date: LocalDate;
  text: string;
}

export interface TeamFigures {
  memberCount: number;
  contributorsThisWeek: number;
  /** Oldest first, this week last. */
  weeks: TeamWeek[];
  teams: Team[];
  actions: Action[];
}

/** `Week of 2 March 2026` */
export function weekName({ weekStart }: GroupWeek): string {
  return `Week of ${fullDate(weekStart)}`;
}

export const mediansOf = (weeks: readonly GroupWeek[]) => weeks.flatMap((week) => week.medianScore ?? []);
