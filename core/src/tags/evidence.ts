import { addDays, between, type LocalDate } from '../calendar';
import type { Day, Tag } from '../journal';
import type { CountedDay } from './counted-days';
import {
  DAYS_AFTER_LAST_LOG,
  FALSE_DISCOVERY_RATE,
  MAX_CHANCE_TO_SUPPORT,
  MIN_DAYS_EACH_SIDE,
  MIN_DAYS_TO_CONFIRM,
  MIN_DAYS_TO_TEST,
} from './limits';
import { chanceOf, estimateEffect, orMissing, type Estimate, type Observation } from './regression';

export type Evidence = 'confirmed' | 'early' | 'unlikely';

/** The regression test of a tag, over the days when the person was recording it. */
export interface TagTest {
  days: number;
  /** Null when the tag cannot be told apart from the weekday or from how the days already were. */
  estimate: Estimate | null;
  /** It stands out, allowing for the number of tags tested. */
  significant: boolean;
}

/** Benjamini–Hochberg: the largest p-value that counts as a finding among these, or −1 when none does. */
export function discoveryCut(pValues: readonly number[], rate: number): number {
  const sorted = [...pValues].sort((a, b) => a - b);
  return sorted.filter((p, rank) => p <= (rate * (rank + 1)) / sorted.length).pop() ?? -1;
}

export function observationOf(day: CountedDay): Observation {
  return {
    group: day.group,
    covariates: [...orMissing(day.strain), ...orMissing(day.surroundingStrain)],
    outcome: day.nextStrain,
  };
}

/** The first and last date on which each tag was logged, by tag id. */
function spansOf(days: readonly Day[]): Map<string, { first: LocalDate; last: LocalDate }> {
  const spans = new Map<string, { first: LocalDate; last: LocalDate }>();
  for (const { localDate, tagIds } of days) {
    for (const id of tagIds) {
      const span = spans.get(id);
      if (span) span.last = localDate;
      else spans.set(id, { first: localDate, last: localDate });
    }
  }
  return spans;
}

/**
 * Tests every tag that has enough days, archived ones too, so that archiving changes no other's evidence.
 * `entered` is all the days of the window, and `counted` those of them that count.
 */
export function testTags(
  tags: readonly Tag[],
  entered: readonly Day[],
  counted: readonly CountedDay[],
): Map<string, TagTest> {
  const spans = spansOf(entered);
  const observed = counted.map((day) => ({ ...day, ...observationOf(day) }));
  const tested = tags.flatMap(({ id }) => {
    const span = spans.get(id);
    // Outside this span the person was not recording the tag, so its absence there says nothing.
    const days = span ? between(observed, span.first, addDays(span.last, DAYS_AFTER_LAST_LOG)) : [];
    const logged = days.map((day) => day.tagIds.includes(id));
    const logs = logged.filter(Boolean).length;
    if (days.length < MIN_DAYS_TO_TEST || Math.min(logs, days.length - logs) < MIN_DAYS_EACH_SIDE) return [];
    const estimate = estimateEffect(days, logged);
    return [{ id, days: days.length, estimate, p: estimate ? 2 * chanceOf(estimate, estimate.effect) : 1 }];
  });
  const cut = discoveryCut(
    tested.map(({ p }) => p),
    FALSE_DISCOVERY_RATE,
  );
  return new Map(
    tested.map(({ id, days, estimate, p }) => [
      id,
      { days, estimate, significant: p <= cut && days >= MIN_DAYS_TO_CONFIRM },
    ]),
  );
}

/** Grades the plain `difference` between the days after a tag and the others, by how well the test supports it. */
export function evidenceFor(difference: number, test: TagTest | null): Evidence {
  if (!test?.estimate) return 'early';
  if (chanceOf(test.estimate, difference) > MAX_CHANCE_TO_SUPPORT) return 'unlikely';
  return test.significant ? 'confirmed' : 'early';
}
