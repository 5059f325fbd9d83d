import { BAND_DETAILS } from '../scoring';
import { directionOf, SWING_POINTS } from './direction';
import type { GroupWeek, Team, TeamFigures, TeamWeek } from './figures';

/** Stands for the pool where a team's id is wanted. Teams count from 1. */
export const POOL = 0;
const POOL_NAME = 'Pooled teams';

export interface Department {
  id: number;
  name: string;
  retired: boolean;
  /** The closed weeks in which it existed, oldest first. */
  weeks: GroupWeek[];
  /** Its median in the newest closed week of the organisation. */
  latest: number | null;
}

const WITHHELD = { contributors: null, medianScore: null, bandPct: null };

export function departmentOf(team: Team, closed: readonly TeamWeek[]): Department {
  const weeks = closed
    .filter(({ weekStart }) => weekStart >= team.firstWeek && weekStart <= (team.lastWeek ?? weekStart))
    .map(({ weekStart, teams }) => ({
      weekStart,
      closed: true,
      ...(teams.find(({ id }) => id === team.id) ?? WITHHELD),
    }));
  const newest = weeks.find(({ weekStart }) => weekStart === closed[closed.length - 1]?.weekStart);
  return {
    id: team.id,
    name: team.name,
    retired: team.lastWeek !== null,
    weeks,
    latest: newest?.medianScore ?? null,
  };
}

/**
 * The teams of these weeks, the most strained first, and then the pool. There are none with only one team, whose
 * figures would repeat the organisation's.
 */
export function departmentsOf({ weeks, teams }: Pick<TeamFigures, 'weeks' | 'teams'>): Department[] {
  const closed = weeks.filter((week) => week.closed);
  const departments = teams
    .map((team) => departmentOf(team, closed))
    .filter((team) => !team.retired || team.weeks.some((week) => week.medianScore !== null))
    .sort((a, b) => (b.latest ?? -1) - (a.latest ?? -1) || a.name.localeCompare(b.name));
  if (departments.length < 2) return [];
  if (!closed.some((week) => week.pool)) return departments;
  const pooled = closed.map(({ weekStart, pool }) => ({
    weekStart,
    closed: true,
    contributors: 0,
    medianScore: null,
    bandPct: null,
    ...pool,
  }));
  const latest = pooled[pooled.length - 1]!.medianScore;
  return [...departments, { id: POOL, name: POOL_NAME, retired: false, weeks: pooled, latest }];
}

/** What an HR lead should know first. Null until two groups have a median in the newest closed week. */
export function departmentsReading(
  figures: Pick<TeamFigures, 'weeks' | 'teams'>,
): { headline: string; detail: string } | null {
  const known = departmentsOf(figures)
    .filter(({ latest }) => latest !== null)
    .sort((a, b) => b.latest! - a.latest!);
  const whole = figures.weeks.filter((week) => week.closed).pop()?.medianScore ?? null;
  const [top] = known;
  if (!top || known.length < 2 || whole === null) return null;
  const strained = known.filter(({ latest }) => latest! >= BAND_DETAILS.elevated.from);
  if (strained.length === 0 && top.latest! - whole < SWING_POINTS) {
    const detail = `In the last closed week, medians ran from ${known[known.length - 1]!.latest} to ${top.latest}.`;
    return { headline: 'No team stands out', detail };
  }
  const rising = directionOf(top.weeks).trend === 'rising' ? ' and rising' : '';
  const others = strained.length - 1;
  const also =
    others > 0
      ? ` ${others === 1 ? `${strained[1]!.name} is` : `${others} others are`} at ${BAND_DETAILS.elevated.from} or more too.`
      : '';
  return {
    headline: `Most strain: ${top.name}, at ${top.latest}${rising}`,
    detail: `The whole organisation closed the same week at ${whole}.${also}`,
  };
}
