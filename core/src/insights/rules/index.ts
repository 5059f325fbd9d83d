import type { LocalDate } from '../../calendar';
import type { Journal } from '../../journal';
import type { History } from '../../scoring';
import type { Finding, Rule } from '../finding';
import { highWeek, improvement, risingTrend, slowClimb } from './score';
import { lowSleep } from './sleep';
import { tagsThatMatter } from './tags';
import { harderWeekday, weekendsNotRestoring } from './week';

/** The most pressing first. */
const RULES: readonly Rule[] = [
  highWeek,
  lowSleep,
  slowClimb,
  risingTrend,
  tagsThatMatter,
  weekendsNotRestoring,
  harderWeekday,
  improvement,
];

/** Every pattern that holds today, in the order of offering: early signs come after all else. */
export function findingsOn(journal: Journal, history: History, today: LocalDate): Finding[] {
  return RULES.flatMap((rule) => rule({ journal, history, today })).sort(
    (a, b) => Number(a.evidence === 'early') - Number(b.evidence === 'early'),
  );
}
