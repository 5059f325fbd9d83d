import { mean } from 'jstat';
import { assignmentOn, drawPlan, newExperiment, resultOf } from '..';
import { addDays, between } from '../../calendar';
import { seeded } from '../../tags/testing/seeded';

/** Days after a week that was 5 or more above the person's mean, a week apart, with most of what follows rated. */
function startsAfterHardWeeks({ rated }, length) {
  const usual = mean(rated.map(({ strain }) => strain));
  const starts = [];
  for (const { localDate } of rated) {
    const week = between(rated, addDays(localDate, -7), addDays(localDate, -1)).map(({ strain }) => strain);
    const ahead = between(rated, localDate, addDays(localDate, length));
    const apart = starts.length === 0 || addDays(starts.at(-1), 7) <= localDate;
    if (apart && week.length >= 5 && mean(week) >= usual + 5 && ahead.length >= 0.8 * length)
      starts.push(localDate);
  }
  return starts;
}

/**
 * The percentage of each verdict over experiments begun after people's hard weeks, where a "do it" day moves the
 * next day's strain by `effect`. `beforeAfter` is how often a plain comparison with the hard week shows 5 points less.
 */
export function verdictRates(people, { effect, length = 28, draws = 10, workdaysOnly = false }) {
  const random = seeded(1);
  const counts = { helped: 0, harmed: 0, unclear: 0, beforeAfter: 0 };
  let total = 0;
  for (const { journal, history } of people) {
    for (const localDate of startsAfterHardWeeks(history, length)) {
      const days = between(history.rated, localDate, addDays(localDate, length));
      const week = between(history.rated, addDays(localDate, -7), addDays(localDate, -1));
      for (let draw = 0; draw < draws; draw++) {
        const plan = drawPlan(length, () => random() < 0.5);
        const experiment = newExperiment({ localDate, action: 'Walk', plan, workdaysOnly });
        const rated = days.map((day) => {
          const followsOn = assignmentOn(experiment, journal, addDays(day.localDate, -1)) === 'on';
          return { ...day, strain: day.strain + (followsOn ? effect : 0) };
        });
        counts[resultOf(experiment, journal, { ...history, rated }).verdict]++;
        const [before, after] = [week, rated].map((list) => mean(list.map(({ strain }) => strain)));
        if (before - after >= 5) counts.beforeAfter++;
        total++;
      }
    }
  }
  const rates = Object.entries(counts).map(([name, count]) => [
    name,
    Number(((100 * count) / total).toFixed(1)),
  ]);
  return { ...Object.fromEntries(rates), experiments: total };
}
