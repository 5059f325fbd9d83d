import { addDays, mondayOf } from '../calendar';
import { counted } from '../journal';
import { departmentOf } from './departments';
import { meanMedian } from './direction';
import { mediansOf, type Action, type GroupWeek, type TeamFigures } from './figures';

const WEEKS_A_SIDE = 4;

/** A team's actions and the whole organisation's. With a null `teamId`, all of them. */
export function actionsFor(actions: readonly Action[], teamId: number | null): Action[] {
  return actions.filter((action) => teamId === null || action.teamId === null || action.teamId === teamId);
}

export function actionsIn(actions: readonly Action[], { weekStart }: GroupWeek): Action[] {
  return actions.filter(({ date }) => mondayOf(date) === weekStart);
}

/** The closed weeks on either side of an action. A week that it splits is on neither. */
export function beforeAndAfter({ date }: Action, weeks: readonly GroupWeek[]): string {
  const side = (from: number) =>
    weeks.filter(
      ({ closed, weekStart }) =>
        closed && weekStart >= addDays(date, from) && weekStart < addDays(date, from + 7 * WEEKS_A_SIDE),
    );
  const [before, after] = [side(-7 * WEEKS_A_SIDE - 6), side(0)].map((span) => {
    const count = mediansOf(span).length;
    return (
      count > 0 && `${meanMedian(span)} over the ${counted(count, 'week')}`.replace('over the 1 ', 'in the ')
    );
  });
  if (before && after) return `Median ${before} before, and ${after} after.`;
  if (before) return `Median ${before} before. No week since has closed with one.`;
  return after ? `Median ${after} after. No week before is on show.` : 'No medians around this date.';
}

/** Whom an action was for, and their weeks around it. */
export function describeAction(
  action: Action,
  { teams, weeks }: TeamFigures,
): { who: string; around: string } {
  const team = teams.find(({ id }) => id === action.teamId);
  const closed = weeks.filter((week) => week.closed);
  return {
    who: team?.name ?? 'Everyone',
    around: beforeAndAfter(action, team ? departmentOf(team, closed).weeks : closed),
  };
}

export const NO_CAUSE =
  'Much else changes from week to week, so these figures do not show what an action caused.';
