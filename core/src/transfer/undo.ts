import { sum } from 'es-toolkit/math';
import { between, fromDayNumber, indexOfDate } from '../calendar';
import { findingsOn, topicOf } from '../insights';
import { DEFAULT_SETTINGS, definitionOf, type Change, type Journal, type Settings } from '../journal';
import { historyOf } from '../scoring';
import { EVIDENCE_WINDOW_DAYS } from '../tags';
import { listedIn, type Receipt } from './receipt';

/** The first step of an undo: every dated entry that the import added, newest first. */
export function entryRemovals(receipt: Receipt): Change[] {
  return listedIn(receipt)
    .sort((a, b) => b.day - a.day)
    .map(({ table, of, day }) => {
      const [, field] = definitionOf(table).key;
      return { table, remove: { localDate: fromDayNumber(day), ...(field && { [field]: of }) } } as Change;
    });
}

/** The import's tags, except those that the person has logged since. */
export function tagRemovals(receipt: Receipt, remaining: Journal): Change[] {
  const logged = new Set(remaining.days.flatMap((day) => day.tagIds));
  return receipt.tagIds.filter((id) => !logged.has(id)).map((id) => ({ table: 'tags', remove: { id } }));
}

/**
 * The insights that were made from the import: those made since, and while its entries were within reach of a
 * rule, that the remaining entries do not bear out. An answered one goes too.
 */
export function insightRemovals({ importedOn, series }: Receipt, remaining: Journal): Change[] {
  const lastImported = series.reduce((last, { steps }) => Math.max(last, sum(steps)), 0);
  const since = between(remaining.days, importedOn, fromDayNumber(lastImported + EVIDENCE_WINDOW_DAYS));
  let history = historyOf([]);
  return since.flatMap(({ localDate, insight }): Change[] => {
    if (!insight) return [];
    const days = remaining.days.slice(0, indexOfDate(remaining.days, localDate) + 1);
    history = historyOf(days, history);
    const findings = findingsOn({ ...remaining, days }, history, localDate);
    const stands = findings.some((finding) => topicOf(finding) === insight.topic);
    return stands ? [] : [{ table: 'insights', remove: { localDate } }];
  });
}

/** Puts back the default of each setting that the import changed and the person has not changed since. */
export function settingsReverted(receipt: Receipt, current: Settings): Change[] {
  const keys = (Object.keys(receipt.settings) as (keyof Settings)[]).filter(
    (key) => current[key] === receipt.settings[key],
  );
  const defaults = Object.fromEntries(keys.map((key) => [key, DEFAULT_SETTINGS[key]]));
  return keys.length > 0 ? [{ table: 'settings', put: { ...current, ...defaults } }] : [];
}
