import { addDays, between, dayNumber, type LocalDate } from '../calendar';
import { hasCheckIn, type Journal } from '../journal';
import type { History } from '../scoring';

/** A day that says something about tags: the person entered something, and the next day has a strain. */
export interface CountedDay {
  localDate: LocalDate;
  dayNumber: number;
  tagIds: readonly string[];
  /** Null when only tags were entered. */
  strain: number | null;
  nextStrain: number;
}

/** The counted days among the `windowDays` that end today, oldest first. */
export function countedDays(
  journal: Journal,
  history: History,
  today: LocalDate,
  windowDays: number,
): CountedDay[] {
  const first = addDays(today, 1 - windowDays);
  const rated = between(history.rated, first, addDays(today, 1));
  const strains = new Map(rated.map((day) => [day.dayNumber, day.strain]));
  const known = new Set(journal.tags.map((tag) => tag.id));
  const counted: CountedDay[] = [];
  for (const day of between(journal.days, first, today)) {
    const { localDate, tagIds } = day;
    const number = dayNumber(localDate);
    const nextStrain = strains.get(number + 1);
    if (nextStrain === undefined || !(hasCheckIn(day) || tagIds.some((id) => known.has(id)))) continue;
    counted.push({ localDate, dayNumber: number, tagIds, strain: strains.get(number) ?? null, nextStrain });
  }
  return counted;
}
