import { mean } from 'jstat';
import { addDays, between, dayNumber, isAway, type LocalDate } from '../calendar';
import { hasCheckIn, type Journal } from '../journal';
import type { History } from '../scoring';
import { groupOf } from './day-groups';

/** A day that can be used to compare tags: the person entered something, and the next day has a strain. */
export interface CountedDay {
  localDate: LocalDate;
  /** Its weekday or kind of day. */
  group: string;
  tagIds: readonly string[];
  /** Null when only tags were entered. */
  strain: number | null;
  nextStrain: number;
  /** The mean strain of the days around these two, which tells a hard spell from an easy one. */
  surroundingStrain: number | null;
}

/** Offsets from a day. The day itself and the next one are left out. */
const SURROUNDING_DAYS = [-3, -2, -1, 2, 3, 4];

/** The counted days among the `windowDays` that end today, oldest first. Leave and sick days are left out. */
export function countedDays(
  journal: Journal,
  history: History,
  today: LocalDate,
  windowDays: number,
): CountedDay[] {
  const first = addDays(today, 1 - windowDays);
  const rated = between(history.rated, addDays(first, SURROUNDING_DAYS[0]!), addDays(today, 1));
  const strains = new Map(
    rated.filter((day) => !isAway(journal, day.localDate)).map((day) => [day.dayNumber, day.strain]),
  );
  const known = new Set(journal.tags.map((tag) => tag.id));
  const counted: CountedDay[] = [];
  for (const day of between(journal.days, first, today)) {
    const { localDate, tagIds } = day;
    const number = dayNumber(localDate);
    const nextStrain = strains.get(number + 1);
    if (nextStrain === undefined || isAway(journal, localDate)) continue;
    if (!(hasCheckIn(day) || tagIds.some((id) => known.has(id)))) continue;
    const around = SURROUNDING_DAYS.flatMap((offset) => strains.get(number + offset) ?? []);
    counted.push({
      localDate,
      group: groupOf(journal, localDate),
      tagIds,
      strain: strains.get(number) ?? null,
      nextStrain,
      surroundingStrain: around.length > 0 ? mean(around) : null,
    });
  }
  return counted;
}
