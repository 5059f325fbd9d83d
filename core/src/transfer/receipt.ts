import * as v from 'valibot';
import { dayNumber, fromDayNumber } from '../calendar';
import {
  DEFAULT_SETTINGS,
  ENTRY_SCHEMAS,
  KEY_FIELDS,
  type Change,
  type Entries,
  type Settings,
} from '../journal';
import { countOf, type Additions } from './plan';
import { DATED_TABLES } from './tables';

const series = v.object({
  table: v.picklist(DATED_TABLES),
  /** The rest of the key: a check-in's kind, or a log's tag. */
  of: v.nullable(v.string()),
  /** Each date as days since the one before, which keeps ten years of a busy diary in one small value. */
  steps: v.array(v.number()),
});

/** What an import added, kept so that it can be undone. */
export const RECEIPT = v.object({
  version: v.literal(1),
  fileName: v.string(),
  importedOn: v.string(),
  count: v.number(),
  tagIds: v.array(v.string()),
  series: v.array(series),
  settings: v.partial(ENTRY_SCHEMAS.settings),
});
export type Receipt = v.InferOutput<typeof RECEIPT>;

export function receiptOf(
  additions: Additions,
  fileName: string,
  importedOn: string,
  settings: Partial<Settings> = {},
): Receipt {
  const all = DATED_TABLES.flatMap((table) => {
    const groups = new Map<string | null, number[]>();
    for (const entry of additions[table]) {
      const of = 'tagId' in entry ? entry.tagId : 'kind' in entry ? entry.kind : null;
      const days = groups.get(of) ?? [];
      groups.set(of, days);
      days.push(dayNumber(entry.localDate));
    }
    return [...groups].map(([of, days]) => {
      const steps = days.sort((a, b) => a - b).map((day, index) => day - (days[index - 1] ?? 0));
      return { table, of, steps };
    });
  });
  const tagIds = additions.tags.map((tag) => tag.id);
  return { version: 1, fileName, importedOn, count: countOf(additions), tagIds, series: all, settings };
}

/** The first half of an undo: every dated entry that the import added, newest first. */
export function entryRemovals(receipt: Receipt): Change[] {
  return receipt.series
    .flatMap(({ table, of, steps }) => {
      const [, field] = KEY_FIELDS[table];
      let day = 0;
      return steps.map((step) => ({ table, day: (day += step), rest: field && { [field]: of } }));
    })
    .sort((a, b) => b.day - a.day)
    .map(({ table, day, rest }) => ({ table, remove: { localDate: fromDayNumber(day), ...rest } }) as Change);
}

/** The second half: the import's tags, except those that the person has logged since. */
export function tagRemovals(receipt: Receipt, remaining: Pick<Entries, 'taglogs'>): Change[] {
  const logged = new Set(remaining.taglogs.map((log) => log.tagId));
  return receipt.tagIds.filter((id) => !logged.has(id)).map((id) => ({ table: 'tags', remove: { id } }));
}

/** Puts back the default of each setting that the import changed and the person has not changed since. */
export function settingsReverted(receipt: Receipt, current: Settings): Change[] {
  const keys = (Object.keys(receipt.settings) as (keyof Settings)[]).filter(
    (key) => current[key] === receipt.settings[key],
  );
  const defaults = Object.fromEntries(keys.map((key) => [key, DEFAULT_SETTINGS[key]]));
  return keys.length > 0 ? [{ table: 'settings', put: { ...current, ...defaults } }] : [];
}
