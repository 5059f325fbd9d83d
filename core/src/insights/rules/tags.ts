import { addDays, between, datesEnding, daysBetween, isAway } from '../../calendar';
import { hasCheckIn, type Day } from '../../journal';
import { EFFECT_WINDOW_DAYS, effectSentence, evidenceSentence, strongestFirst, tagEffects } from '../../tags';
import type { Finding, Rule } from '../finding';

/** A drainer that has not come up for this long needs no advice. */
const DRAINER_RECENT_DAYS = 28;
const LAPSE = { days: 7, usualGaps: 2, daysCheckedIn: 4 };

/** A booster has lapsed after twice its usual gap, and at least a week, but only if the person went on checking in. */
function hasLapsed(logs: readonly Day[], daysSince: number, window: readonly Day[]): boolean {
  const last = logs[logs.length - 1]!.localDate;
  const usualGap = daysBetween(logs[0]!.localDate, last) / (logs.length - 1);
  const checkedIn = window.filter((day) => day.localDate > last && hasCheckIn(day)).length;
  return daysSince >= Math.max(LAPSE.days, LAPSE.usualGaps * usualGap) && checkedIn >= LAPSE.daysCheckedIn;
}

export const tagsThatMatter: Rule = ({ journal, history, today }) => {
  const window = between(journal.days, addDays(today, 1 - EFFECT_WINDOW_DAYS), today);
  const ordinary = window.filter(({ localDate }) => !isAway(journal, localDate));
  return tagEffects(journal, history, today)
    .sort(strongestFirst)
    .flatMap((found): Finding[] => {
      const { tag, effect, evidence } = found;
      if (!effect || !evidence || evidence === 'unlikely' || found.againstKind || tag.archived) return [];
      const logs = window.filter((day) => day.tagIds.includes(tag.id));
      const daysSince = daysBetween(logs[logs.length - 1]!.localDate, today);
      const basis = `${effectSentence(found)} ${evidenceSentence(found)} A link is not proof of a cause.`;
      const finding = { kind: tag.kind, subject: tag.id, tag, evidence, basis };
      const pattern =
        `Days after “${tag.name}” averaged ${Math.abs(effect)} points ${effect > 0 ? 'harder' : 'easier'}.` +
        (evidence === 'early' ? ' This may be chance.' : '');
      const ordinaryDaysSince = datesEnding(today, daysSince).filter((date) => !isAway(journal, date)).length;
      if (tag.kind === 'drainer')
        return ordinaryDaysSince <= DRAINER_RECENT_DAYS ? [{ ...finding, pattern }] : [];
      if (!hasLapsed(logs, ordinaryDaysSince, ordinary)) return [];
      return [{ ...finding, pattern: `${pattern} You last logged it ${daysSince} days ago.` }];
    });
};
