import { addDays, between, indexOfDate, isAway, type LocalDate } from '../calendar';
import type { Journal, Tag } from '../journal';
import { atLeast, round, type History } from '../scoring';
import { countedDays, type CountedDay } from './counted-days';
import { evidenceFor, testTags, type Evidence, type TagTest } from './evidence';
import { EFFECT_WINDOW_DAYS, EVIDENCE_WINDOW_DAYS, MATTERS_POINTS, MIN_DAYS_EACH_SIDE } from './limits';
import { logCounts } from './usage';

export interface TagEffect {
  tag: Tag;
  /** Every log in the journal, however old. */
  logCount: number;
  /** The days of the window that count, with and without the tag. */
  loggedDays: number;
  unloggedDays: number;
  /** Mean next-day strain on each side. Null with too few days. */
  means: { logged: number; unlogged: number } | null;
  /** Their difference, rounded. Above 0, the next day is harder. */
  effect: number | null;
  matters: boolean;
  /** Null unless the tag matters. */
  evidence: Evidence | null;
  /** It matters, but as a booster before harder days or a drainer before easier ones. */
  againstKind: boolean;
  /** Null until there are enough days to test on. */
  test: TagTest | null;
}

/** Where each tag was logged among the days, by tag id. */
function positionsOfLogs(tags: readonly Tag[], days: readonly CountedDay[]): Map<string, number[]> {
  const positions = new Map(tags.map((tag) => [tag.id, [] as number[]]));
  days.forEach((day, at) => {
    for (const id of day.tagIds) positions.get(id)?.push(at);
  });
  return positions;
}

const known = new WeakMap<Journal, { history: History; today: LocalDate; effects: readonly TagEffect[] }>();

/**
 * What follows each tag, archived ones included, in the order of `journal.tags`. Cards and several screens ask
 * for it, and a journal is never mutated, so it is worked out once for each.
 */
export function tagEffects(journal: Journal, history: History, today: LocalDate): TagEffect[] {
  let last = known.get(journal);
  if (last?.history !== history || last.today !== today) {
    last = { history, today, effects: effectsOn(journal, history, today) };
    known.set(journal, last);
  }
  return [...last.effects];
}

function effectsOn(journal: Journal, history: History, today: LocalDate): TagEffect[] {
  const longer = countedDays(journal, history, today, EVIDENCE_WINDOW_DAYS);
  const days = longer.slice(indexOfDate(longer, addDays(today, 1 - EFFECT_WINDOW_DAYS)));
  const entered = between(journal.days, addDays(today, 1 - EVIDENCE_WINDOW_DAYS), today);
  const tests = testTags(
    journal.tags,
    entered.filter(({ localDate }) => !isAway(journal, localDate)),
    longer,
  );
  const positions = positionsOfLogs(journal.tags, days);
  const counts = logCounts(journal.days);
  const total = days.reduce((sum, day) => sum + day.nextStrain, 0);

  return journal.tags.map((tag) => {
    const logged = positions.get(tag.id)!;
    const loggedDays = logged.length;
    const unloggedDays = days.length - loggedDays;
    const afterLogs = logged.reduce((sum, at) => sum + days[at]!.nextStrain, 0);
    const means =
      Math.min(loggedDays, unloggedDays) >= MIN_DAYS_EACH_SIDE
        ? { logged: afterLogs / loggedDays, unlogged: (total - afterLogs) / unloggedDays }
        : null;
    const difference = means ? means.logged - means.unlogged : 0;
    const matters = atLeast(Math.abs(difference), MATTERS_POINTS);
    const test = tests.get(tag.id) ?? null;
    return {
      tag,
      logCount: counts.get(tag.id) ?? 0,
      loggedDays,
      unloggedDays,
      means,
      effect: means && round(difference),
      matters,
      evidence: matters ? evidenceFor(difference, test) : null,
      againstKind: matters && difference > 0 === (tag.kind === 'booster'),
      test,
    };
  });
}

/** Whether a tag keeps its badge: it matters, and that is not probably chance. */
export function hasBadge({ evidence }: TagEffect): boolean {
  return evidence === 'confirmed' || evidence === 'early';
}

/** For sorting: confirmed tags, then early ones, each with the largest effect first, then the rest. */
export function strongestFirst(a: TagEffect, b: TagEffect): number {
  const rank = (found: TagEffect) => (found.evidence === 'confirmed' ? 2 : Number(hasBadge(found)));
  return rank(b) - rank(a) || (hasBadge(a) ? Math.abs(b.effect ?? 0) - Math.abs(a.effect ?? 0) : 0);
}
