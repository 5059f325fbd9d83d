import { addDays, indexOfDate, type LocalDate } from '../calendar';
import type { Insight, Journal, Tag } from '../journal';
import { atLeast, round, type History } from '../scoring';
import { countedDays } from './counted-days';
import { positionsOfLogs, testTags, type TagTest } from './evidence';
import { EFFECT_WINDOW_DAYS, EVIDENCE_WINDOW_DAYS, MATTERS_POINTS, MIN_DAYS_EACH_SIDE } from './limits';
import { logCounts } from './usage';

export type Evidence = NonNullable<Insight['evidence']>;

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

/** What follows each tag, archived ones included, in the order of `journal.tags`. */
export function tagEffects(journal: Journal, history: History, today: LocalDate): TagEffect[] {
  const longer = countedDays(journal, history, today, EVIDENCE_WINDOW_DAYS);
  const days = longer.slice(indexOfDate(longer, addDays(today, 1 - EFFECT_WINDOW_DAYS)));
  const tests = testTags(journal.tags, longer);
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
    const confirmed = !!test?.survives && (test.effect ?? 0) * difference > 0;
    return {
      tag,
      logCount: counts.get(tag.id) ?? 0,
      loggedDays,
      unloggedDays,
      means,
      effect: means && round(difference),
      matters,
      evidence: matters ? (confirmed ? 'confirmed' : 'early') : null,
      againstKind: matters && difference > 0 === (tag.kind === 'booster'),
      test,
    };
  });
}

/** For sorting: confirmed tags, then early ones, each with the largest effect first, then the rest. */
export function strongestFirst(a: TagEffect, b: TagEffect): number {
  const rank = ({ evidence }: TagEffect) => (evidence === 'confirmed' ? 2 : evidence === 'early' ? 1 : 0);
  return rank(b) - rank(a) || (a.matters ? Math.abs(b.effect ?? 0) - Math.abs(a.effect ?? 0) : 0);
}
