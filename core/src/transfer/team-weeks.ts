import { BANDS } from '../journal';
import { medianNote, whyNoShares, type TeamWeek } from '../teams';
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
];

/** The dashboard as a spreadsheet. What is withheld is an empty cell, with the reason beside it. */
export function teamWeeksCsv(organisation: string, weeks: readonly TeamWeek[]): string {
  const rows = weeks.map((week) => ({
    ...week,
    ...Object.fromEntries(BANDS.map((band, at) => [SHARES[at], week.bandPct?.[band]])),
    organisation,
    status: week.closed ? 'closed' : 'in progress',
    medianNote: week.closed && week.medianScore !== null ? null : medianNote(week),
    sharesNote: whyNoShares(week),
  }));
  return csvOf(FIELDS, rows);
}
