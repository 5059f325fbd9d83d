import type { Tag } from '../journal';
import type { CountedDay } from './counted-days';
import { FALSE_DISCOVERY_RATE, MIN_DAYS_EACH_SIDE, MIN_DAYS_TO_CONFIRM } from './limits';
import { tagRegression } from './regression';

/** The longer look at a tag, which allows for the weekday, the day's own strain and the number of tags. */
export interface TagTest {
  loggedDays: number;
  unloggedDays: number;
  /** Null when the tag cannot be told apart from the weekday or the day's own strain. */
  effect: number | null;
  survives: boolean;
}

/** Benjamini–Hochberg: the largest p-value that counts as a finding among these, or −1 when none does. */
export function discoveryCut(pValues: readonly number[], rate: number): number {
  const sorted = [...pValues].sort((a, b) => a - b);
  return sorted.filter((p, rank) => p <= (rate * (rank + 1)) / sorted.length).pop() ?? -1;
}

/** Where each tag was logged among the days, by tag id. */
export function positionsOfLogs(tags: readonly Tag[], days: readonly CountedDay[]): Map<string, number[]> {
  const positions = new Map(tags.map((tag) => [tag.id, [] as number[]]));
  days.forEach((day, at) => {
    for (const id of day.tagIds) positions.get(id)?.push(at);
  });
  return positions;
}

/** Tests every tag that has enough days, archived ones too, so that archiving changes no other's evidence. */
export function testTags(tags: readonly Tag[], days: readonly CountedDay[]): Map<string, TagTest> {
  if (days.length < MIN_DAYS_TO_CONFIRM) return new Map();
  const estimate = tagRegression(days);
  const tested = [...positionsOfLogs(tags, days)]
    .filter(([, logged]) => Math.min(logged.length, days.length - logged.length) >= MIN_DAYS_EACH_SIDE)
    .map(([id, logged]) => ({
      id,
      loggedDays: logged.length,
      ...(estimate(logged) ?? { effect: null, p: 1 }),
    }));
  const cut = discoveryCut(
    tested.map(({ p }) => p),
    FALSE_DISCOVERY_RATE,
  );
  return new Map(
    tested.map(({ id, loggedDays, effect, p }) => [
      id,
      { loggedDays, unloggedDays: days.length - loggedDays, effect, survives: p <= cut },
    ]),
  );
}
