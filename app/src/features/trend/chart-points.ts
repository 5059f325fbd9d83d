import { formatDate, longDate, shortDate, type LocalDate } from '@burnout/core/calendar';
import { type DayScore, type Period } from '@burnout/core/review';
import type { ChartPoint } from '../../ui/charts';

export interface Marking {
  name: string;
  dates: ReadonlySet<LocalDate>;
}

export interface PageProps {
  period: Period;
  today: LocalDate;
  picked: LocalDate;
  /** The tag whose days are marked. */
  marking: Marking | null;
  onPick: (date: LocalDate) => void;
}

/** What the line and the year are both drawn from. */
export interface PictureProps extends PageProps {
  scores: DayScore[];
}

type Context = Pick<PageProps, 'period' | 'today' | 'marking'>;

export function namesOf(
  date: LocalDate,
  { period, today }: Omit<Context, 'marking'>,
): Pick<ChartPoint, 'name' | 'tick'> {
  return {
    name: longDate(date, today),
    tick: period.span === 7 ? formatDate(date, 'shortWeekday') : shortDate(date),
  };
}

export function noteOf(...parts: (string | false | null | undefined)[]): string | undefined {
  return parts.filter(Boolean).join('. ') || undefined;
}

export function pointOf({ localDate, value, carriedFrom }: DayScore, context: Context): ChartPoint {
  const since = carriedFrom && shortDate(carriedFrom);
  const marked = context.marking?.dates.has(localDate);
  return {
    ...namesOf(localDate, context),
    value,
    carried: !!since,
    marked,
    note: noteOf(
      value === null && 'No score',
      since && `Carried over from ${since}`,
      marked && context.marking?.name,
    ),
  };
}
