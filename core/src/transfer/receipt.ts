import { groupBy } from 'es-toolkit/array';
import * as v from 'valibot';
import { dayNumber } from '../calendar';
import { TABLE_DEFINITIONS, type Entry, type Settings } from '../journal';
import { countOf, type Additions } from './plan';
import { DATED_TABLES, type DatedTable } from './tables';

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
  settings: v.partial(v.object(TABLE_DEFINITIONS.settings.fields)),
  /** Some of what it lists may not have been saved. */
  unfinished: v.optional(v.boolean()),
});
export type Receipt = v.InferOutput<typeof RECEIPT>;

const restOfKey = (entry: Entry<DatedTable>) =>
  'tagId' in entry ? entry.tagId : 'kind' in entry ? entry.kind : '';

export function receiptOf(
  additions: Additions,
  fileName: string,
  importedOn: string,
  settings: Partial<Settings> = {},
): Receipt {
  const all = DATED_TABLES.flatMap((table) =>
    Object.entries(groupBy<Entry<DatedTable>, string>(additions[table], restOfKey)).map(([of, entries]) => {
      const days = entries.map(({ localDate }) => dayNumber(localDate)).sort((a, b) => a - b);
      return { table, of: of || null, steps: days.map((day, index) => day - (days[index - 1] ?? 0)) };
    }),
  );
  const tagIds = additions.tags.map((tag) => tag.id);
  return { version: 1, fileName, importedOn, count: countOf(additions), tagIds, series: all, settings };
}

/** Each dated entry that a receipt lists, with its date as a day number. */
export function listedIn({ series }: Receipt) {
  return series.flatMap(({ table, of, steps }) => {
    let day = 0;
    return steps.map((step) => ({ table, of, day: (day += step) }));
  });
}

/** One receipt for the part that an unfinished import saved and for the rest of it, so that one undo takes both. */
export function resumedReceipt(
  unfinished: Receipt,
  existing: Additions,
  rest: Additions,
  settings: Partial<Settings>,
): Receipt {
  const listed = new Set(listedIn(unfinished).map(({ table, of, day }) => [table, of, day].join()));
  const saved = (table: DatedTable) =>
    existing[table].filter((entry) =>
      listed.has([table, restOfKey(entry), dayNumber(entry.localDate)].join()),
    );
  const whole = {
    tags: [...existing.tags.filter(({ id }) => unfinished.tagIds.includes(id)), ...rest.tags],
    ...Object.fromEntries(DATED_TABLES.map((table) => [table, [...saved(table), ...rest[table]]])),
  } as Additions;
  return receiptOf(whole, unfinished.fileName, unfinished.importedOn, {
    ...unfinished.settings,
    ...settings,
  });
}
