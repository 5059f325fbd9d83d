import { addDays, formatDate, type LocalDate } from '../calendar';
import type { TeamFigures } from './figures';

/** `January to March 2026`. A week belongs to the quarter of its Thursday, which has most of its days. */
export function quarterOf(weekStart: LocalDate): string {
  const thursday = addDays(weekStart, 3);
  const [year, first] = [thursday.slice(0, 4), 3 * Math.floor((Number(thursday.slice(5, 7)) - 1) / 3) + 1];
  const month = (number: number) => formatDate(`${year}-${String(number).padStart(2, '0')}-01`, 'month');
  return `${month(first)} to ${month(first + 2)} ${year}`;
}

/** The quarters that have a closed week, newest first, and how many each has. */
export function quartersOf({ weeks }: TeamFigures): { name: string; weeks: number }[] {
  const names = weeks.filter(({ closed }) => closed).map(({ weekStart }) => quarterOf(weekStart));
  return [...new Set(names)]
    .reverse()
    .map((name) => ({ name, weeks: names.filter((each) => each === name).length }));
}
