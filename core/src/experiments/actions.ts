import { uniqBy } from 'es-toolkit/array';
import type { LocalDate } from '../calendar';
import { currentBand, daysFor, suggestionById, suggestionsAbout, type Suggestion } from '../insights';
import {
  characterCount,
  cleanText,
  LIMITS,
  type Band,
  type Experiment,
  type Journal,
  type Tag,
} from '../journal';
import type { History } from '../scoring';
import { themeOf } from '../tags';
import { runningExperiment } from './progress';

const TREATMENT =
  /\b(medic(ation|ine)s?|meds|pills?|tablets|dos(e|es|age)|\d*mg|prescri\w+|anti-?depressants?|ssris?|insulin|inhaler|therap(y|ist)|counsell?(ing|or)|treatment|doctor|gp)\b/i;
/** “No lunch at my desk” moves a meal, and does not skip it. */
const GOING_WITHOUT =
  /\b(skip(ping)?|no|less|without|cut) (a |my |the )?(sleep|rest|breaks?|meals?|food|eating|breakfast|lunch|dinner)\b(?! (at (my |the )?desk|in front of))|\b(sleep|rest|eat) less\b|\ball-?nighter/i;

/** What is wrong with an action in the person's own words, or null. The word lists catch the plain cases only. */
export function actionProblem(typed: string): string | null {
  const action = cleanText(typed);
  if (!action) return 'Choose something, or say what you will do.';
  if (characterCount(action) > LIMITS.goal) return `Keep it to ${LIMITS.goal} characters.`;
  if (TREATMENT.test(action))
    return 'Treatment and support should not be switched on and off. Talk any change over with a doctor.';
  if (GOING_WITHOUT.test(action))
    return 'An experiment never takes away rest, sleep or food. Try something that adds to them.';
  return null;
}

/** Why no experiment can be started today, or null. In the high band, rest and support come first. */
export function whyNoExperiment(
  journal: Journal,
  history: History,
  today: LocalDate,
): 'running' | 'high' | null {
  if (runningExperiment(journal, today)) return 'running';
  return currentBand(history, today) === 'high' ? 'high' : null;
}

export type Idea = Pick<Experiment, 'action' | 'workdaysOnly'>;
const IDEAS = 4;
const GENERAL_IDEAS = ['finish-on-time', 'easy-walk', 'wind-down', 'full-break'];

/**
 * Things to test, the best fit first: a suggestion that can be done daily, a booster itself, what fits a tag's
 * theme, and then general ones.
 */
export function ideasFor({ suggestion, tag }: { suggestion?: Suggestion; tag?: Tag }, band: Band): Idea[] {
  const theme = tag && themeOf(tag);
  const daily = (list: readonly Suggestion[]) =>
    list
      .filter((each) => each.daily)
      .map((each) => ({ action: each.action, workdaysOnly: daysFor(each) === 'working' }));
  const ideas = [
    ...daily(suggestion ? [suggestion] : []),
    ...(tag?.kind === 'booster' ? [{ action: `Make time for “${tag.name}”`, workdaysOnly: false }] : []),
    ...daily(suggestionsAbout(theme, band)),
    ...daily(GENERAL_IDEAS.map((id) => suggestionById(id)!)),
  ];
  return uniqBy(ideas, ({ action }) => action)
    .filter(({ action }) => !actionProblem(action))
    .slice(0, IDEAS);
}
