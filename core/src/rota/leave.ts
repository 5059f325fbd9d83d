import {
  addDays,
  between,
  spanInWords,
  daysBetween,
  isDayOff,
  kindOf,
  type DayKinds,
  type LocalDate,
} from '../calendar';
import { counted } from '../journal';
import type { History } from '../scoring';

/** Shorter leave is not reported, as it hardly moves a running average. */
const SHORTEST_LEAVE_DAYS = 3;
/** How long after leave the score is watched. */
export const DAYS_WATCHED = 28;
/** A score stands for the start or the end of leave when it is from within this many days of it. */
const NEAR_DAYS = 3;
const CHANGE_POINTS = 5;
/** The score has come back once it is within this of where it was. */
const BACK_WITHIN_POINTS = 3;

export interface Spell {
  first: LocalDate;
  last: LocalDate;
}

/** Each unbroken spell of leave or sickness, oldest first. Days off between two such days do not break it. */
export function spellsOf(kinds: DayKinds, kind: 'leave' | 'sick'): Spell[] {
  const spells: Spell[] = [];
  const dates = kinds.daymarks.flatMap((mark) => (mark.kind === kind ? mark.localDate : [])).sort();
  for (const date of dates) {
    const spell = spells[spells.length - 1];
    if (spell && lastDayOff(kinds, spell.last, date) === date) spell.last = date;
    else spells.push({ first: date, last: date });
  }
  return spells;
}

/** The end of the days off that follow a date, but no later than `limit`. */
function lastDayOff(kinds: DayKinds, date: LocalDate, limit: LocalDate): LocalDate {
  let last = date;
  while (last < limit && isDayOff(kinds, addDays(last, 1))) last = addDays(last, 1);
  return last;
}

export interface LeaveEffect extends Spell {
  /** The score as leave began, and as work began again. */
  before: number;
  after: number;
  /** Days from the end of the break until the score was back, if it fell and has come back. */
  backAfter: number | null;
  /** The last score within `DAYS_WATCHED`, and before any more leave. */
  latest: { value: number; daysOn: number } | null;
}

function effectOf(kinds: DayKinds, history: History, spell: Spell, today: LocalDate): LeaveEffect | null {
  const end = lastDayOff(kinds, spell.last, today);
  if (end >= today || daysBetween(spell.first, end) + 1 < SHORTEST_LEAVE_DAYS) return null;
  const scores = (first: LocalDate, last: LocalDate) =>
    between(history.rated, first, last < today ? last : today).flatMap(({ localDate, value }) =>
      value === null ? [] : { localDate, value, daysOn: daysBetween(end, localDate) },
    );

  const before = scores(addDays(spell.first, -NEAR_DAYS), addDays(spell.first, -1)).pop();
  // Many people do not check in on leave, so the first check-in afterwards stands in.
  const after =
    scores(addDays(end, 1 - NEAR_DAYS), end).pop() ?? scores(addDays(end, 1), addDays(end, NEAR_DAYS))[0];
  if (!before || !after) return null;

  let watchedUntil = end;
  while (daysBetween(end, watchedUntil) < DAYS_WATCHED && kindOf(kinds, addDays(watchedUntil, 1)) !== 'leave')
    watchedUntil = addDays(watchedUntil, 1);
  const since = scores(addDays(after.localDate, 1), watchedUntil).filter(({ daysOn }) => daysOn > 0);
  const fell = before.value - after.value >= CHANGE_POINTS;
  const back = fell ? since.find(({ value }) => value >= before.value - BACK_WITHIN_POINTS) : undefined;
  const latest = since.pop();
  return {
    ...spell,
    before: before.value,
    after: after.value,
    backAfter: back?.daysOn ?? null,
    latest: latest ? { value: latest.value, daysOn: latest.daysOn } : null,
  };
}

/** What each finished spell of leave that ended from `first` to `last` did to the score, newest first. */
export function leaveEffects(
  kinds: DayKinds,
  history: History,
  { first, last }: Spell,
  today: LocalDate,
): LeaveEffect[] {
  return spellsOf(kinds, 'leave')
    .filter((spell) => first <= spell.last && spell.last <= last)
    .flatMap((spell) => effectOf(kinds, history, spell, today) ?? [])
    .reverse();
}

/** `3 August to 14 August`, and `The score fell from 62 to 31. It was back near 62 after 9 days.` */
export function leaveWords(effect: LeaveEffect, today: LocalDate): { dates: string; sentence: string } {
  const { first, last, before, after, backAfter, latest } = effect;
  const dates = spanInWords(first, last, today);
  if (after - before >= CHANGE_POINTS)
    return { dates, sentence: `The score rose from ${before} to ${after}.` };
  if (before - after < CHANGE_POINTS) return { dates, sentence: `The score stayed near ${before}.` };
  const since =
    backAfter !== null
      ? ` It was back near ${before} after ${counted(backAfter, 'day')}.`
      : latest
        ? ` It was ${latest.value} after ${counted(latest.daysOn, 'day')} back.`
        : '';
  return { dates, sentence: `The score fell from ${before} to ${after}.${since}` };
}
