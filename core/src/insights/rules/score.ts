import { mean } from 'jstat';
import { addDays, between, datesEnding } from '../../calendar';
import { atLeast, BAND_DETAILS, round, standingOn, TREND_POINTS } from '../../scoring';
import { chanceOfGap } from '../chance';
import type { Facts, Rule } from '../finding';

const WEEK = 7;
/** With fewer, the week's scores are mostly carried and say little about it. */
const MIN_DAYS_OF_A_WEEK = 4;
const USUAL_DAYS = 28;
const MIN_USUAL_DAYS = 14;
/** Strict, because the rules are asked again every evening. */
const MAX_CHANCE = 0.001;
const MAX_CHANCE_EARLY = 0.05;
const IMPROVED = { days: 14, minDays: 10, points: 10 };

/** The strains of the last `days` days, and of the four weeks before them. */
function strainsOf({ history, today }: Facts, days: number): { recent: number[]; usual: number[] } {
  const from = (first: number, last: number) =>
    between(history.rated, addDays(today, -first), addDays(today, -last)).map((day) => day.strain);
  return { recent: from(days - 1, 0), usual: from(days + USUAL_DAYS - 1, days) };
}

export const highWeek: Rule = (facts) => {
  const values = datesEnding(facts.today, WEEK).map((date) => standingOn(facts.history, date)?.value ?? 0);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  if (lowest < BAND_DETAILS.high.from || strainsOf(facts, WEEK).recent.length < MIN_DAYS_OF_A_WEEK) return [];
  const range = lowest === highest ? `at ${lowest}` : `between ${lowest} and ${highest}`;
  const pattern =
    `Your score was in the high band on each of the last ${WEEK} days, ${range}. ` +
    'That is a lot to carry, and worth talking over with a doctor or another qualified professional.';
  return [{ kind: 'highWeek', pattern, evidence: null }];
};

export const risingTrend: Rule = (facts) => {
  const standing = standingOn(facts.history, facts.today);
  if (standing?.trend !== 'rising' || standing.oneHardDay || !standing.means) return [];
  const { recent, usual } = strainsOf(facts, WEEK);
  if (recent.length < MIN_DAYS_OF_A_WEEK) return [];
  const hasPassed = !atLeast(standing.value - standing.means.previous, TREND_POINTS);
  // Noise alone reads as rising about one day in five. Without a past to tell it by, a rise is an early sign.
  const chance = usual.length >= MIN_USUAL_DAYS ? chanceOfGap(recent, usual, 'days') : MAX_CHANCE_EARLY;
  if (hasPassed || chance > MAX_CHANCE_EARLY) return [];
  const standsOut = chance <= MAX_CHANCE;
  const pattern =
    `Your score averaged ${round(standing.means.recent)} over the last ${WEEK} days, up from ` +
    `${round(standing.means.previous)} the week before, and no single day accounts for it. ` +
    (standsOut
      ? 'That is beyond your usual ups and downs.'
      : 'Ordinary ups and downs often do this too, so it may pass by itself.');
  return [{ kind: 'rising', pattern, evidence: standsOut ? 'confirmed' : 'early' }];
};

export const improvement: Rule = (facts) => {
  const standing = standingOn(facts.history, facts.today);
  if (!standing || standing.trend === 'rising' || standing.band === 'high') return [];
  const { recent, usual } = strainsOf(facts, IMPROVED.days);
  if (recent.length < IMPROVED.minDays || usual.length < MIN_USUAL_DAYS) return [];
  if (!atLeast(mean(usual) - mean(recent), IMPROVED.points)) return [];
  if (chanceOfGap(usual, recent, 'days') > MAX_CHANCE) return [];
  const pattern =
    `Your daily strain averaged ${round(mean(recent))} over the last two weeks, down from ` +
    `${round(mean(usual))} in the four weeks before. That is beyond your usual ups and downs.`;
  return [{ kind: 'improvement', pattern, evidence: 'confirmed' }];
};
