import { BANDS } from '../journal';
import {
  actionsFor,
  actionsIn,
  departmentsOf,
  medianNote,
  sharesMargin,
  sharesNote,
  type Action,
  type GroupWeek,
  type TeamFigures,
} from '../teams';
import { csvOf } from './export';

const SHARES = BANDS.map((band) => `${band}Pct`);
const FIELDS = [
  'organisation',
  'weekStart',
  'status',
  'contributors',
  'medianScore',
  ...SHARES,
  'medianNote',
  'sharesNote',
  'team',
  'sharesMargin',
  'actions',
];

/**
 * The dashboard as a spreadsheet: the whole organisation's weeks, with no `team`, and then each team's. What is
 * withheld is an empty cell, with the reason beside it.
 */
export function teamWeeksCsv(organisation: string, figures: TeamFigures): string {
  const rowsOf = (team: string | null, weeks: readonly GroupWeek[], actions: Action[]) =>
    weeks.map((week) => ({
      ...week,
      ...Object.fromEntries(BANDS.map((band, at) => [SHARES[at], week.bandPct?.[band]])),
      organisation,
      team,
      status: week.closed ? 'closed' : 'in progress',
      medianNote: week.closed && week.medianScore !== null ? null : medianNote(week),
      sharesNote: week.bandPct ? null : sharesNote(week),
      sharesMargin: week.bandPct && sharesMargin(week.contributors!),
      actions: actionsIn(actions, week)
        .map(({ text }) => text)
        .join('; '),
    }));
  return csvOf(FIELDS, [
    ...rowsOf(null, figures.weeks, figures.actions),
    ...departmentsOf(figures).flatMap(({ id, name, weeks }) =>
      rowsOf(name, weeks, actionsFor(figures.actions, id)),
    ),
  ]);
}
