import type { LocalDate } from '../calendar';
import type { Insight, Journal } from '../journal';
import type { History } from '../scoring';
import type { PatternKind } from './topics';

/** What a rule may look at. */
export interface Facts {
  journal: Journal;
  history: History;
  today: LocalDate;
}

export interface Finding {
  kind: PatternKind;
  subject?: string;
  /** The person's own numbers, in words that claim no cause. */
  pattern: string;
  /** Null for a plain count, which needs no test. */
  evidence: Insight['evidence'];
}

export type Rule = (facts: Facts) => Finding[];
