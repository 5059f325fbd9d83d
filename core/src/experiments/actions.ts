import type { LocalDate } from '../calendar';
import { currentBand } from '../insights';
import { characterCount, cleanText, LIMITS, type Journal } from '../journal';
import type { History } from '../scoring';
import { runningExperiment } from './progress';

const TREATMENT =
  /\b(medic(ation|ine)s?|meds|pills?|tablets|dos(e|es|age)|\d*mg|prescri\w+|anti-?depressants?|ssris?|insulin|inhaler|therap(y|ist)|counsell?(ing|or)|treatment|doctor|gp)\b/i;
const GOING_WITHOUT =
  /\b(skip(ping)?|no|less|without|cut) (a |my |the )?(sleep|rest|breaks?|meals?|food|eating|breakfast|lunch|dinner)\b|\b(sleep|rest|eat) less\b|\ball-?nighter/i;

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
