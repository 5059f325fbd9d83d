import {
  DAY_KIND_NAMES,
  formatDate,
  isAway,
  longDate,
  markOn,
  shortDate,
  type DayKinds,
  type LocalDate,
} from '@burnout/core/calendar';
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
  kinds: DayKinds;
  onPick: (date: LocalDate) => void;
}

/** What the line and the year are both drawn from. */
export interface PictureProps extends PageProps {
  scores: DayScore[];
}

type Context = Pick<PageProps, 'period' | 'today' | 'marking' | 'kinds'>;

export function namesOf(
  date: LocalDate,
  { period, today }: Pick<Context, 'period' | 'today'>,
): Pick<ChartPoint, 'name' | 'tick'> {
  return {
    name: longDate(date, today),
    tick: period.span === 7 ? formatDate(date, 'shortWeekday') : shortDate(date),
  };
}

export function noteOf(...parts: (string | false | null | undefined)[]): string | undefined {
  return parts.filter(Boolean).join('. ') || undefined;
}

/** `Leave` or `Sick`, on a day that is shaded. */
export function awayName(kinds: DayKinds, date: LocalDate): string | false {
  return isAway(kinds, date) && DAY_KIND_NAMES[markOn(kinds, date)!];
}

export function pointOf({ localDate, value, carriedFrom }: DayScore, context: Context): ChartPoint {
  const since = carriedFrom && shortDate(carriedFrom);
  const marked = context.marking?.dates.has(localDate);
  const away = awayName(context.kinds, localDate);
  return {
    ...namesOf(localDate, context),
    value,
    carried: !!since,
    marked,
    shaded: !!away,
    note: noteOf(
      away,
      value === null && 'No score',
      since && `Carried over from ${since}`,
      marked && context.marking?.name,
    ),
  };
}
