import { maxBy, minBy } from 'es-toolkit/array';
import {
  addDays,
  between,
  datesEnding,
  isAway,
  kindOf,
  onDate,
  type DayKind,
  type DayKinds,
  type LocalDate,
} from '../calendar';
import {
  FINE_RATING,
  RATING_KEYS,
  type Goal,
  type Journal,
  type RatingKey,
  type Tag,
  type TagKind,
} from '../journal';
import { atLeast, type History, type RatedDay } from '../scoring';
import { meanOf, valuesOf } from './measures';

/** Days whose strains lie closer than this have no best and no hardest. */
const ALIKE_POINTS = 10;
/** A week with fewer check-in days is not set against another. */
export const DAYS_TO_COMPARE_WEEKS = 3;
/** How far back a week is ranked. */
const WEEKS_RANKED = 26;
const MOST_OF_A_WEEK = 4;

export interface NotableDay {
  localDate: LocalDate;
  strain: number;
  tags: Tag[];
  /** The drainers logged the day before the hardest day, or the boosters logged the day before the best. */
  dayBefore: Tag[];
  reflection: string | null;
}

/** Monday to Sunday, from plain counts and means. */
export interface WeekReview {
  monday: LocalDate;
  sunday: LocalDate;
  /** Seven, with null for a day with no check-in. */
  strains: { localDate: LocalDate; strain: number | null; kind: DayKind | null }[];
  /** Most of this week was leave, or most of the one before and not of this. */
  leave: 'during' | 'before' | null;
  ratedDays: number;
  meanStrain: number | null;
  /** Mean strains of the weeks before, newest first, up to the first that has too few days. */
  earlierMeans: number[];
  /** Null when the days were much alike. */
  extremes: { hardest: NotableDay; best: NotableDay } | null;
  /** The rating with the lowest mean, unless even that was fine. */
  weakest: { key: RatingKey; mean: number; before: number | null } | null;
  /** Most logged first. */
  logged: { tag: Tag; days: number }[];
  goals: Goal[];
}

const weekOf = <T extends { localDate: LocalDate }>(list: readonly T[], monday: LocalDate) =>
  between(list, monday, addDays(monday, 6));
const meanStrainOf = (days: RatedDay[]) => meanOf(days.map(({ strain }) => strain));

export function weekReviewOf(journal: Journal, history: History, monday: LocalDate): WeekReview {
  const sunday = addDays(monday, 6);
  const days = weekOf(journal.days, monday);
  const rated = weekOf(history.rated, monday);
  return {
    monday,
    sunday,
    strains: datesEnding(sunday, 7).map((localDate) => ({
      localDate,
      strain: onDate(rated, localDate)?.strain ?? null,
      kind: kindOf(journal, localDate),
    })),
    leave: isWeekOfLeave(journal, monday)
      ? 'during'
      : isWeekOfLeave(journal, addDays(monday, -7))
        ? 'before'
        : null,
    ratedDays: rated.length,
    meanStrain: meanStrainOf(rated),
    earlierMeans: earlierMeansOf(history, monday),
    extremes: extremesOf(journal, rated),
    weakest: weakestOf(journal, monday),
    logged: journal.tags
      .map((tag) => ({ tag, days: days.filter((day) => day.tagIds.includes(tag.id)).length }))
      .filter((log) => log.days > 0)
      .sort((a, b) => b.days - a.days || a.tag.name.localeCompare(b.tag.name)),
    goals: days.flatMap(({ goal }) => goal ?? []),
  };
}

export function isWeekOfLeave(kinds: DayKinds, monday: LocalDate): boolean {
  const dates = datesEnding(addDays(monday, 6), 7);
  return dates.filter((date) => kindOf(kinds, date) === 'leave').length >= MOST_OF_A_WEEK;
}

/** Work from Monday to Friday and the weekend off, as far as is known. */
export function isUsualWeek(strains: WeekReview['strains']): boolean {
  return strains.every(({ kind }, at) => !kind || kind === (at < 5 ? 'work' : 'off'));
}

/** The mean strain of the week's days of some kinds. */
export function strainOfKinds({ strains }: WeekReview, ...kinds: DayKind[]): number | null {
  return meanOf(strains.flatMap(({ kind, strain }) => (kind && kinds.includes(kind) ? (strain ?? []) : [])));
}

export function wereNightsHardest(review: WeekReview): boolean {
  const [nights, ...others] = (['night', 'work', 'off'] as const).map((kind) => strainOfKinds(review, kind));
  const known = others.flatMap((strain) => strain ?? []);
  return typeof nights === 'number' && known.length > 0 && atLeast(nights - Math.max(...known), ALIKE_POINTS);
}

function earlierMeansOf({ rated }: History, monday: LocalDate): number[] {
  const means: number[] = [];
  while (means.length < WEEKS_RANKED - 1) {
    const days = weekOf(rated, addDays(monday, -7 * (means.length + 1)));
    if (days.length < DAYS_TO_COMPARE_WEEKS) break;
    means.push(meanStrainOf(days)!);
  }
  return means;
}

function extremesOf(journal: Journal, rated: RatedDay[]): WeekReview['extremes'] {
  const { days, tags } = journal;
  const [hardest, best] = [maxBy(rated, ({ strain }) => strain), minBy(rated, ({ strain }) => strain)];
  if (!hardest || !best || !atLeast(hardest.strain - best.strain, ALIKE_POINTS)) return null;
  const notable = ({ localDate, strain }: RatedDay, kind: TagKind): NotableDay => {
    const before = isAway(journal, localDate) ? [] : (onDate(days, addDays(localDate, -1))?.tagIds ?? []);
    const { tagIds, reflection } = onDate(days, localDate)!;
    return {
      localDate,
      strain,
      tags: tags.filter(({ id }) => tagIds.includes(id)),
      dayBefore: tags.filter((tag) => tag.kind === kind && before.includes(tag.id)),
      reflection: reflection?.text || null,
    };
  };
  return { hardest: notable(hardest, 'drainer'), best: notable(best, 'booster') };
}

function weakestOf({ days }: Journal, monday: LocalDate): WeekReview['weakest'] {
  const meanIn = (week: LocalDate, key: RatingKey) => meanOf(valuesOf(weekOf(days, week), key));
  const means = RATING_KEYS.map((key) => ({ key, mean: meanIn(monday, key) ?? Infinity }));
  const lowest = minBy(means, ({ mean }) => mean);
  return lowest && lowest.mean < FINE_RATING
    ? { ...lowest, before: meanIn(addDays(monday, -7), lowest.key) }
    : null;
}
