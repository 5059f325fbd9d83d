import { addDays, between, indexOfDate, type LocalDate } from '../../calendar';
import { RATING_KEYS, type Day, type Journal, type RatingKey } from '../../journal';
import { meanOf, valuesOf } from '../../review';
import { leaveEffects, spellsOf, type LeaveEffect, type Spell } from '../../rota';
import {
  bandOf,
  isShortSleep,
  longViewOn,
  standingOn,
  type History,
  type LongView,
  type Standing,
} from '../../scoring';
import { hasBadge, strongestFirst, tagEffects, type TagEffect } from '../../tags';
import { triedSince, type Tried } from './tried';

export const SUMMARY_LENGTHS = [30, 90] as const;
export type SummaryLength = (typeof SUMMARY_LENGTHS)[number];

/** More would push the summary onto a second page. */
const MAX_TAGS = 4;

/** Means are null where there is nothing to average. */
export interface Period {
  first: LocalDate;
  last: LocalDate;
  checkInDays: number;
  scores: { localDate: LocalDate; value: number }[];
  meanScore: number | null;
  meanRatings: Record<RatingKey, number | null>;
  /** Nights with a measured length. */
  nights: number;
  shortNights: number;
  meanSleepMinutes: number | null;
}

export interface Summary {
  length: SummaryLength;
  period: Period;
  before: Period;
  standing: Standing | null;
  longView: LongView | null;
  /** Where the score is high: the first scored day of its present run, which may be before the period. */
  highSince: LocalDate | null;
  /** Each spell as far as it lies in the period, oldest first, and the days marked. */
  away: Record<'leave' | 'sick', { spells: Spell[]; days: number }>;
  /** Newest first. */
  leaveEffects: LeaveEffect[];
  tried: Tried[];
  /** The tags that matter and fit on the page, strongest first. */
  tags: TagEffect[];
  /** How many more matter. */
  weakerTags: number;
  /** The period's reflections, for the person to choose from. */
  reflections: { localDate: LocalDate; text: string }[];
}

function highSince({ rated }: History, today: LocalDate): LocalDate | null {
  let since = null;
  for (let at = indexOfDate(rated, addDays(today, 1)) - 1; bandOf(rated[at]?.value ?? 0) === 'high'; at--) {
    since = rated[at]!.localDate;
  }
  return since;
}

function awayIn(journal: Journal, kind: 'leave' | 'sick', { first, last }: Period) {
  return {
    spells: spellsOf(journal, kind)
      .filter((spell) => spell.first <= last && spell.last >= first)
      .map((spell) => ({
        first: spell.first > first ? spell.first : first,
        last: spell.last < last ? spell.last : last,
      })),
    days: journal.daymarks.filter(
      (mark) => mark.kind === kind && mark.localDate >= first && mark.localDate <= last,
    ).length,
  };
}

function periodOf(allDays: readonly Day[], history: History, last: LocalDate, length: number): Period {
  const first = addDays(last, 1 - length);
  const days = between(allDays, first, last);
  const rated = between(history.rated, first, last);
  const scores = rated.flatMap(({ localDate, value }) => (value === null ? [] : [{ localDate, value }]));
  const nights = days.filter((day) => day.health?.sleepMinutes);
  const meanRatings = RATING_KEYS.map((key) => [key, meanOf(valuesOf(days, key))]);
  return {
    first,
    last,
    checkInDays: rated.length,
    scores,
    meanScore: meanOf(scores.map(({ value }) => value)),
    meanRatings: Object.fromEntries(meanRatings) as Period['meanRatings'],
    nights: nights.length,
    shortNights: nights.filter((day) => isShortSleep(day.health)).length,
    meanSleepMinutes: meanOf(valuesOf(days, 'sleepMinutes')),
  };
}

/** The last 30 or 90 days, beside as many before them. */
export function summaryOf(
  journal: Journal,
  history: History,
  today: LocalDate,
  length: SummaryLength,
): Summary {
  const period = periodOf(journal.days, history, today, length);
  const mattering = tagEffects(journal, history, today).filter(hasBadge).sort(strongestFirst);
  return {
    length,
    period,
    before: periodOf(journal.days, history, addDays(today, -length), length),
    standing: standingOn(history, today),
    longView: longViewOn(journal, history, today),
    highSince: highSince(history, today),
    away: { leave: awayIn(journal, 'leave', period), sick: awayIn(journal, 'sick', period) },
    leaveEffects: leaveEffects(journal, history, period, today),
    tried: triedSince(journal, history, period.first, today),
    tags: mattering.slice(0, MAX_TAGS),
    weakerTags: mattering.slice(MAX_TAGS).length,
    reflections: between(journal.days, period.first, today).flatMap(({ localDate, reflection }) =>
      reflection?.text ? [{ localDate, text: reflection.text }] : [],
    ),
  };
}
