import { mean } from 'jstat';
import { addDays, between, datesEnding, isAway } from '../../calendar';
import {
  atLeast,
  BAND_DETAILS,
  LONG_VIEW_DAYS,
  longViewOn,
  longViewWords,
  round,
  standingOn,
  TREND_POINTS,
  type LongView,
} from '../../scoring';
import { chanceOfGap } from '../chance';
import type { Facts, Finding, Rule } from '../finding';

const WEEK = 7;
/** With fewer, the week's scores are mostly carried and say little about it. */
const MIN_DAYS_OF_A_WEEK = 4;
const BEYOND_USUAL = 'That is beyond your usual ups and downs.';
const USUAL_DAYS = 28;
const MIN_USUAL_DAYS = 14;
/**
 * Significance levels for a confirmed card and for an early one. They are strict because the rules run again every
 * evening.
 */
const MAX_CHANCE = 0.001;
const MAX_CHANCE_EARLY = 0.003;
/**
 * The level at which a card that is on show stays. It is looser, so that a card does not come and go from day to
 * day.
 */
const MAX_CHANCE_TO_STAY = 0.05;
const IMPROVED = { days: 14, minDays: 10, points: 10 };

/** The strains of the last `days` days, and of the four weeks before them, without leave and sick days. */
function strainsOf({ journal, history, today }: Facts, days: number): { recent: number[]; usual: number[] } {
  const from = (first: number, last: number) =>
    between(history.rated, addDays(today, -first), addDays(today, -last))
      .filter(({ localDate }) => !isAway(journal, localDate))
      .map((day) => day.strain);
  return { recent: from(days - 1, 0), usual: from(days + USUAL_DAYS - 1, days) };
}

export const highWeek: Rule = (facts) => {
  const values = datesEnding(facts.today, WEEK).map((date) => standingOn(facts.history, date)?.value ?? 0);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const rated = between(facts.history.rated, addDays(facts.today, 1 - WEEK), facts.today);
  if (lowest < BAND_DETAILS.high.from || rated.length < MIN_DAYS_OF_A_WEEK) return [];
  const range = lowest === highest ? `at ${lowest}` : `between ${lowest} and ${highest}`;
  const pattern =
    `Your score was in the high band on each of the last ${WEEK} days, ${range}. ` +
    'That is a lot to carry, and worth talking over with a doctor or another qualified professional.';
  const basis = 'This is a count of your own scores. The score is a guide, and not a diagnosis.';
  return [{ kind: 'highWeek', pattern, evidence: null, basis }];
};

/**
 * A finding from the long view, if that has this direction. Noise alone moves it for half of people, so a new card
 * also needs a t-test.
 */
function longChange(facts: Facts, direction: LongView['direction']): Omit<Finding, 'kind'> | null {
  const view = longViewOn(facts.journal, facts.history, facts.today);
  if (view?.direction !== direction || view.turned) return null;
  const { recent, usual } = strainsOf(facts, LONG_VIEW_DAYS);
  if (Math.min(recent.length, usual.length) < MIN_USUAL_DAYS) return null;
  const chance =
    direction === 'climbing' ? chanceOfGap(recent, usual, 'days') : chanceOfGap(usual, recent, 'days');
  return {
    pattern: longViewWords(view).detail,
    evidence: null,
    basis: 'These are plain averages of your days, as on Trend. They show a change, and not its reason.',
    slight: chance > MAX_CHANCE_EARLY,
  };
}

export const slowClimb: Rule = (facts) => {
  const climb = longChange(facts, 'climbing');
  return climb ? [{ kind: 'climbing', ...climb }] : [];
};

export const risingTrend: Rule = (facts) => {
  const standing = standingOn(facts.history, facts.today);
  if (standing?.trend !== 'rising' || standing.oneHardDay || !standing.means) return [];
  const { recent, usual } = strainsOf(facts, WEEK);
  const hasPassed = !atLeast(standing.value - standing.means.previous, TREND_POINTS);
  if (hasPassed || Math.min(recent.length, usual.length) < MIN_DAYS_OF_A_WEEK) return [];
  // Noise alone reads as rising about one day in five, so the week must also stand out from those before.
  const chance = chanceOfGap(recent, usual, 'days');
  if (chance > MAX_CHANCE_TO_STAY) return [];
  const confirmed = chance <= MAX_CHANCE && usual.length >= MIN_USUAL_DAYS;
  const figures = `Your score averaged ${round(standing.means.recent)} over the last ${WEEK} days, up from ${round(standing.means.previous)} the week before.`;
  return [
    {
      kind: 'rising',
      pattern: confirmed ? figures : `${figures} It may pass by itself.`,
      evidence: confirmed ? 'confirmed' : 'early',
      basis: confirmed
        ? `This week was compared with the four before. ${BEYOND_USUAL}`
        : 'Ordinary ups and downs sometimes do this too. Another week will tell.',
      slight: chance > MAX_CHANCE_EARLY,
    },
  ];
};

export const improvement: Rule = (facts) => {
  const standing = standingOn(facts.history, facts.today);
  if (!standing || standing.trend === 'rising' || standing.band === 'high') return [];
  const easing = longChange(facts, 'easing');
  const fortnight = easierFortnight(facts);
  return easing && (!easing.slight || fortnight.length === 0)
    ? [{ kind: 'improvement', ...easing }]
    : fortnight;
};

/** A sharp drop shows in a fortnight, before the long view can see it. */
const easierFortnight: Rule = (facts) => {
  const { recent, usual } = strainsOf(facts, IMPROVED.days);
  if (recent.length < IMPROVED.minDays || usual.length < MIN_USUAL_DAYS) return [];
  if (!atLeast(mean(usual) - mean(recent), IMPROVED.points)) return [];
  if (chanceOfGap(usual, recent, 'days') > MAX_CHANCE) return [];
  const pattern =
    `Your daily strain averaged ${round(mean(recent))} over the last two weeks, down from ` +
    `${round(mean(usual))} in the four weeks before.`;
  return [{ kind: 'improvement', pattern, evidence: 'confirmed', basis: BEYOND_USUAL }];
};
