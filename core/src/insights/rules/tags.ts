import { addDays, between, daysBetween } from '../../calendar';
import { hasCheckIn, type Day } from '../../journal';
import {
  EFFECT_WINDOW_DAYS,
  effectSentence,
  EVIDENCE_WINDOW_DAYS,
  evidenceSentence,
  MATTERS_POINTS,
  strongestFirst,
  tagEffects,
  type TagEffect,
} from '../../tags';
import type { Finding, Rule } from '../finding';

/** A drainer that has not come up for this long needs no advice. */
const DRAINER_RECENT_DAYS = 28;
const LAPSE = { days: 7, usualGaps: 2, daysCheckedIn: 4 };

/** An early sign is not worth a card when the longer look already explains most of it away. */
function isWorthAdvice({ tag, matters, againstKind, evidence, test }: TagEffect): boolean {
  if (!matters || againstKind || tag.archived) return false;
  if (evidence === 'confirmed' || !test || test.effect === null) return true;
  return test.effect * (tag.kind === 'drainer' ? 1 : -1) >= MATTERS_POINTS / 2;
}

/** A weekly booster has not lapsed after a week, and none has while the person was away from the app. */
function hasLapsed(logs: readonly Day[], daysSince: number, window: readonly Day[]): boolean {
  const last = logs[logs.length - 1]!.localDate;
  const usualGap = daysBetween(logs[0]!.localDate, last) / (logs.length - 1);
  const checkedIn = window.filter((day) => day.localDate > last && hasCheckIn(day)).length;
  return daysSince >= Math.max(LAPSE.days, LAPSE.usualGaps * usualGap) && checkedIn >= LAPSE.daysCheckedIn;
}

export const tagsThatMatter: Rule = ({ journal, history, today }) => {
  const window = between(journal.days, addDays(today, 1 - EFFECT_WINDOW_DAYS), today);
  // Older days would add only to the log counts, which no rule reads.
  const days = between(journal.days, addDays(today, -EVIDENCE_WINDOW_DAYS), today);
  return tagEffects({ ...journal, days }, history, today)
    .filter(isWorthAdvice)
    .sort(strongestFirst)
    .flatMap((found): Finding[] => {
      const { tag, evidence } = found;
      const logs = window.filter((day) => day.tagIds.includes(tag.id));
      const daysSince = daysBetween(logs[logs.length - 1]!.localDate, today);
      const finding = { kind: tag.kind, subject: tag.id, evidence };
      const pattern = `${effectSentence(found)} ${evidenceSentence(found)}`;
      if (tag.kind === 'drainer') return daysSince <= DRAINER_RECENT_DAYS ? [{ ...finding, pattern }] : [];
      if (!hasLapsed(logs, daysSince, window)) return [];
      return [{ ...finding, pattern: `You last logged “${tag.name}” ${daysSince} days ago. ${pattern}` }];
    });
};
