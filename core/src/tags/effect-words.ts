import { counted } from '../journal';
import { round } from '../scoring';
import type { TagEffect } from './effects';
import type { Evidence } from './evidence';
import { EFFECT_WINDOW_DAYS, MATTERS_POINTS, MIN_DAYS_EACH_SIDE } from './limits';

export const EVIDENCE_NAMES: Record<Evidence, string> = {
  early: 'Early sign',
  confirmed: 'Confirmed',
  unlikely: 'Probably chance',
};

/** `6 days with, 12 without` */
export function dayCountWords({ loggedDays, unloggedDays }: TagEffect): string {
  return `${counted(loggedDays, 'day')} with, ${unloggedDays} without`;
}

/** `Needs 3 more days with it`, or null when the tag has enough. */
export function progressWords({ loggedDays, unloggedDays }: TagEffect): string | null {
  const withIt = MIN_DAYS_EACH_SIDE - loggedDays;
  const without = MIN_DAYS_EACH_SIDE - unloggedDays;
  if (withIt <= 0) return without > 0 ? `Needs ${counted(without, 'more day')} without it` : null;
  return `Needs ${counted(withIt, 'more day')} with it${without > 0 ? ` and ${without} without` : ''}`;
}

/** What the days show, in one sentence that claims no cause. */
export function effectSentence(found: TagEffect): string {
  const { tag, effect, loggedDays, unloggedDays } = found;
  if (effect === null)
    return `${progressWords(found)} for a comparison. Only the last ${EFFECT_WINDOW_DAYS} days count.`;
  const opening = `In the last ${EFFECT_WINDOW_DAYS} days, your`;
  const withIt = `after the ${loggedDays} days with “${tag.name}”`;
  const without = `after the ${unloggedDays} without`;
  if (!found.matters) {
    return `${opening} average next-day strain ${withIt} and ${without} was less than ${MATTERS_POINTS} points apart.`;
  }
  const size = `${Math.abs(effect)} points ${effect > 0 ? 'higher' : 'lower'}`;
  return `${opening} next-day strain averaged ${size} ${withIt} than ${without}.`;
}

/** How far a tag that matters can be believed. Null for the others. */
export function evidenceSentence({ evidence, test }: TagEffect): string | null {
  if (!evidence) return null;
  if (!test) return 'This may be chance: there are too few days yet to check it.';
  if (!test.estimate) {
    return 'This may be down to when it happens: it cannot yet be told apart from the weekday, the kind of day or how those days already were.';
  }
  const allowing = 'allowing for the kind of day and how hard those days already were';
  return {
    confirmed: `The link holds over ${test.days} days, ${allowing}.`,
    early: `This may be chance: after ${allowing}, the gap is about ${counted(round(Math.abs(test.estimate.effect)), 'point')}, and ${test.days} days are too few to be sure of it.`,
    unlikely: `This is probably chance: over the ${test.days} days when you were logging it, no clear link is left after ${allowing}.`,
  }[evidence];
}

/** Null unless the effect runs against the tag's kind. */
export function againstKindSentence({ tag, againstKind, evidence }: TagEffect): string | null {
  if (!againstKind || evidence === 'unlikely') return null;
  return `You listed it as a ${tag.kind}, yet the days after it were ${tag.kind === 'booster' ? 'harder' : 'easier'}.`;
}
