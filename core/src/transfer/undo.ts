import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { addDays, between, indexOfDate } from '../calendar';
import { findingsOn, topicOf } from '../insights';
import { type Change, type Entry, type Journal, type Settings } from '../journal';
import { historyOf } from '../scoring';
import { FIRST_RELEASE } from '../store';
import { EVIDENCE_WINDOW_DAYS } from '../tags';
import type { ImportStore } from './apply';

type Import = Entry<'imports'>;

export interface UndoableImport {
  id: string;
  title: string;
  count: number;
  /** It stopped before all its entries were saved. */
  unfinished?: boolean;
  /** Absent for what 0.1.0 imported, and for entries that arrived after their import was undone. */
  listed?: Import;
}

/** Newest first. Every imported entry that the person has not edited belongs to one of these. */
export function undoableImports({ imports }: Journal, counts: ReadonlyMap<string, number>): UndoableImport[] {
  const unlisted = [...counts].filter(([id]) => !imports.some((listed) => listed.id === id));
  return [
    ...sortBy(imports, ['importedAt'])
      .reverse()
      .map((listed) => ({
        id: listed.id,
        title: listed.fileName,
        count: listed.count,
        unfinished: !listed.finished && (counts.get(listed.id) ?? 0) < listed.count,
        listed,
      })),
    ...unlisted.map(([id, count]) => ({
      id,
      title: id === FIRST_RELEASE ? 'All imports made with version 0.1.0' : 'The rest of an import',
      count,
    })),
  ];
}

/**
 * Removes the insights that depended on the import: those made since it, while its entries were within a rule's
 * reach, whose pattern the remaining entries do not show. Answered ones go too.
 */
function insightRemovals({ importedOn, lastDate }: Import, remaining: Journal): Change[] {
  const since = lastDate ? between(remaining.days, importedOn, addDays(lastDate, EVIDENCE_WINDOW_DAYS)) : [];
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

/** Puts back each setting that the import changed and the person has not changed since. */
function settingsReverted({ settings }: Import, current: Settings): Change[] {
  const unchanged = settings.filter(({ key, after }) => isEqual(current[key as keyof Settings], after));
  const earlier = Object.fromEntries(unchanged.map(({ key, before }) => [key, before]));
  return unchanged.length > 0 ? [{ table: 'settings', put: { ...current, ...earlier } }] : [];
}

/** The import leaves the list last, so that an undo that is interrupted can be asked for again. */
export async function undoImport(store: ImportStore, id: string): Promise<void> {
  await store.undoImport(id);
  const remaining = await store.whenComplete();
  const listed = remaining.imports.find((candidate) => candidate.id === id);
  if (!listed) return;
  await store.save([
    ...insightRemovals(listed, remaining),
    ...settingsReverted(listed, remaining.settings),
    { table: 'imports', remove: { id } },
  ]);
}
