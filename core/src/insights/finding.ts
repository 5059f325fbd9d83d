import type { LocalDate } from '../calendar';
import type { Journal, Tag } from '../journal';
import type { History } from '../scoring';
import type { PatternKind } from './topics';

/** What a rule may look at. */
export interface Facts {
  journal: Journal;
  history: History;
  today: LocalDate;
}

/** A pattern that holds today. */
export interface Finding {
  kind: PatternKind;
  subject?: string;
  /** For a pattern about a tag, whose id is the subject. */
  tag?: Tag;
  /** The person's own numbers, in words that claim no cause. */
  pattern: string;
  /** Null for a plain count or average, which needs no test. */
  evidence: 'early' | 'confirmed' | null;
  /** The answer to "How sure?". */
  basis: string;
  /** True, but too slight for a new card. One that is already on show stays. */
  slight?: boolean;
}

export type Rule = (facts: Facts) => Finding[];
