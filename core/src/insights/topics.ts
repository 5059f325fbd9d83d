import { match, P } from 'ts-pattern';
import type { Insight, Tag } from '../journal';
import type { Evidence } from '../tags';

export const PATTERN_TITLES = {
  highWeek: 'A week in the high band',
  lowSleep: 'A run of low sleep',
  drainer: 'A drainer to watch',
  rising: 'Strain is rising',
  climbing: 'Strain has been climbing',
  booster: 'A booster that has lapsed',
  weekends: 'Weekends have been harder',
  weekday: 'One day is harder',
  improvement: 'Things have eased',
} as const;

export type PatternKind = keyof typeof PATTERN_TITLES;

/** `lowSleep`, or with what the pattern is about: `weekday:Monday`, `drainer:<tag id>`. */
export function topicOf({ kind, subject }: { kind: PatternKind; subject?: string }): string {
  return subject === undefined ? kind : `${kind}:${subject}`;
}

/** Null for an insight that came with no topic, or with one that this version does not know. */
function patternKindOf({ topic }: Insight): PatternKind | null {
  const kind = topic?.split(':')[0] ?? '';
  return Object.hasOwn(PATTERN_TITLES, kind) ? (kind as PatternKind) : null;
}

export function tagIdOf(insight: Insight): string | null {
  const kind = patternKindOf(insight);
  return kind === 'drainer' || kind === 'booster' ? (insight.topic?.split(':')[1] ?? null) : null;
}

/** An insight's heading. One about a tag leads with the tag's present name, and a rise is a fact only once confirmed. */
export function titleOf(insight: Insight, tags: readonly Tag[], evidence: Evidence | null = null): string {
  const tagId = tagIdOf(insight);
  if (insight.topic === 'weekends:daysOff') return 'Days off have been harder';
  return match({ kind: patternKindOf(insight), evidence, name: tags.find(({ id }) => id === tagId)?.name })
    .with({ kind: 'rising', evidence: P.not('confirmed') }, () => 'Strain may be rising')
    .with(
      { kind: P.string, name: P.string },
      ({ kind, name }) => `${name}: ${PATTERN_TITLES[kind].toLowerCase()}`,
    )
    .with({ kind: P.string }, ({ kind }) => PATTERN_TITLES[kind])
    .otherwise(() => 'A pattern in your days');
}
