import { mean } from 'es-toolkit/math';
import { addDays, between, indexOfDate, mondayOf, type LocalDate } from '../calendar';
import { round, type History } from '../scoring';

/** What the server says of a member's open weeks. */
export interface OpenWeeks {
  firstOpenWeek: LocalDate;
  /** The open weeks for which the server holds this member's figure. */
  countedWeeks: LocalDate[];
}

export interface WeeklyFigure {
  weekStart: LocalDate;
  /** Null withdraws the week. */
  value: number | null;
}

/** The mean of the week's scored days, rounded. */
export function weeklyFigure({ rated }: History, weekStart: LocalDate): number | null {
  const values = between(rated, weekStart, addDays(weekStart, 6)).flatMap(({ value }) => value ?? []);
  return values.length > 0 ? round(mean(values)) : null;
}

/** The open weeks in which the server lacks the journal's figure, oldest first. `sent` is what this device last sent. */
export function figuresToSend(
  history: History,
  { firstOpenWeek, countedWeeks }: OpenWeeks,
  sent: Record<LocalDate, number | null>,
): WeeklyFigure[] {
  const openDays = history.rated.slice(indexOfDate(history.rated, firstOpenWeek));
  return [...new Set([...countedWeeks, ...openDays.map(({ localDate }) => mondayOf(localDate))])]
    .sort()
    .map((weekStart) => ({ weekStart, value: weeklyFigure(history, weekStart) }))
    .filter(({ weekStart, value }) =>
      countedWeeks.includes(weekStart) ? value === null || value !== sent[weekStart] : value !== null,
    );
}

/** The secret under which a member's devices all send one week's figure. */
export function weekSecret(
  cipher: { secretFor(purpose: string): string },
  orgId: string,
  weekStart: LocalDate,
): { weekStart: LocalDate; secret: string } {
  return { weekStart, secret: cipher.secretFor(`weekly-figure/${orgId}/${weekStart}`) };
}
