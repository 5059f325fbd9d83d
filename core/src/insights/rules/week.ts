import { mean } from 'jstat';
import {
  addDays,
  between,
  dayNumber,
  isAway,
  isDayOff,
  mondayOf,
  nameOfWeekday,
  rotaOn,
} from '../../calendar';
import { atLeast, BAND_DETAILS, round } from '../../scoring';
import { MATTERS_POINTS } from '../../tags';
import { chanceAboveZero, chanceOfGap } from '../chance';
import type { Facts, Rule } from '../finding';

const WEEKS = 16;
const MIN_WEEKS = 4;
/** `maxChance` is strict because seven weekdays are tested again every week. */
const HARDER = { points: 8, shareOfWeeks: 0.75, maxChance: 0.001 };
const RESTORING = { recentWeeks: 4, maxChance: 0.005 };

interface WeekDay {
  weekday: number;
  off: boolean;
  strain: number;
}
type Week = WeekDay[];
/** Two figures from one week. Comparing within a week keeps a hard month from looking like a hard weekday. */
interface Pair {
  own: number;
  working: number;
}

/** The last sixteen whole weeks, oldest first, without leave and sick days. */
function weeksOf({ journal, history, today }: Facts): Week[] {
  const nextMonday = mondayOf(addDays(today, 1));
  const first = addDays(nextMonday, -7 * WEEKS);
  const start = dayNumber(first);
  const weeks = Array.from({ length: WEEKS }, (): Week => []);
  for (const day of between(history.rated, first, addDays(nextMonday, -1))) {
    if (isAway(journal, day.localDate)) continue;
    const offset = day.dayNumber - start;
    weeks[Math.floor(offset / 7)]!.push({
      weekday: offset % 7,
      off: isDayOff(journal, day.localDate),
      strain: day.strain,
    });
  }
  return weeks;
}

/**
 * For each week, the mean strain of the chosen days and of the other working days. A week needs one of the first
 * and two of the second.
 */
function pairsOf(weeks: readonly Week[], isChosen: (day: WeekDay) => boolean): Pair[] {
  return weeks.flatMap((week) => {
    const own = week.filter(isChosen).map(({ strain }) => strain);
    const working = week.filter((day) => !day.off && !isChosen(day)).map(({ strain }) => strain);
    return own.length >= 1 && working.length >= 2 ? [{ own: mean(own), working: mean(working) }] : [];
  });
}

/** Without a rota, Monday to Friday stand in for working days, and the words must say so. */
const knowsKinds = ({ journal, today }: Facts) => rotaOn(journal, today) !== null;

const meanOf = (pairs: readonly Pair[], side: keyof Pair) => mean(pairs.map((pair) => pair[side]));

export const harderWeekday: Rule = (facts) => {
  const weeks = weeksOf(facts);
  const hardest = [0, 1, 2, 3, 4, 5, 6]
    .flatMap((weekday) => {
      const name = nameOfWeekday(weekday);
      const pairs = pairsOf(weeks, (day) => day.weekday === weekday);
      if (pairs.length < MIN_WEEKS) return [];
      const gaps = pairs.map(({ own, working }) => own - working);
      const harder = gaps.filter((gap) => !atLeast(0, gap)).length;
      const reliable =
        atLeast(mean(gaps), HARDER.points) &&
        harder >= HARDER.shareOfWeeks * pairs.length &&
        chanceAboveZero(gaps) <= HARDER.maxChance;
      return reliable ? [{ name, weekday, pairs, harder, gap: mean(gaps) }] : [];
    })
    .sort((a, b) => b.gap - a.gap)[0];
  if (!hardest) return [];

  const { name, weekday, pairs, harder } = hardest;
  const others = knowsKinds(facts)
    ? 'your other working days'
    : weekday < 5
      ? 'your other weekdays'
      : 'Monday to Friday';
  const pattern =
    `${name} was harder than the average of ${others} in ${harder} of ${pairs.length} recent weeks. ` +
    `Its strain averaged ${round(meanOf(pairs, 'own'))}, against ${round(meanOf(pairs, 'working'))}.`;
  const basis =
    'Each day was compared with others of its own week, and the gap is beyond your usual ups and downs.';
  return [{ kind: 'weekday', subject: name, pattern, evidence: 'confirmed', basis }];
};

export const weekendsNotRestoring: Rule = (facts) => {
  const weeks = weeksOf(facts);
  const isOff = (day: WeekDay) => day.off;
  const before = pairsOf(weeks.slice(0, -RESTORING.recentWeeks), isOff);
  const lately = pairsOf(weeks.slice(-RESTORING.recentWeeks), isOff);
  if (before.length < MIN_WEEKS || lately.length < RESTORING.recentWeeks) return [];

  const reliefs = (pairs: Pair[]) => pairs.map(({ own, working }) => working - own);
  const reliefGone =
    atLeast(mean(reliefs(before)), MATTERS_POINTS) && !atLeast(mean(reliefs(lately)), MATTERS_POINTS / 2);
  // The gap also closes when weekdays get easier, as on a holiday, and that is no warning.
  const weekendsHarder =
    atLeast(meanOf(lately, 'own') - meanOf(before, 'own'), MATTERS_POINTS) &&
    atLeast(meanOf(lately, 'own'), BAND_DETAILS.watch.from);
  if (!reliefGone || !weekendsHarder) return [];
  if (chanceOfGap(reliefs(before), reliefs(lately), 'weeks') > RESTORING.maxChance) return [];

  const figures = (pairs: Pair[]) =>
    `${round(meanOf(pairs, 'own'))}, against ${round(meanOf(pairs, 'working'))}`;
  const finding = {
    kind: 'weekends',
    evidence: 'early',
    basis: 'Four weeks is a short time, so this may be chance.',
  } as const;
  const earlier = `In ${before.length} earlier weeks it was ${figures(before)}.`;
  if (knowsKinds(facts)) {
    const pattern = `In the last ${lately.length} weeks, strain on days off averaged ${figures(lately)} on working days. ${earlier} They may be restoring you less.`;
    return [{ ...finding, subject: 'daysOff', pattern }];
  }
  const pattern =
    `Strain on your last ${lately.length} weekends averaged ${figures(lately)} from Monday to Friday. ` +
    `${earlier} If Saturday and Sunday are your days off, they may be restoring you less.`;
  return [{ ...finding, pattern }];
};
