import { foldName } from '../journal';
import { sameEntry, tombstoneOf, type LiveRow, type Row, type RowOf } from './rows';
import { isWeak, nextMarks } from './stamps';
import type { Transaction } from './transaction';

type TagRow = LiveRow<'tags'>;

const tagWith = (transaction: Transaction, id: string) =>
  transaction.get({ table: 'tags', entry: { id } }) as RowOf<'tags'> | undefined;

/** The lowest id survives, so two devices that merge at once cannot delete each other's survivor. */
function mergeNamesakes(transaction: Transaction, namesakes: TagRow[]): void {
  const [survivor, ...others] = namesakes.sort((a, b) => (a.entry.id < b.entry.id ? -1 : 1));
  if (!survivor) return;
  const latest = others.reduce((a, b) => (b.stamp > a.stamp ? b : a), survivor);
  const entry = { ...latest.entry, id: survivor.entry.id };
  const adopted = isWeak(survivor) && !others.every(isWeak);
  if (adopted || !sameEntry(entry, survivor.entry))
    transaction.set({ table: 'tags', entry, ...nextMarks(survivor, latest.stamp) });
  for (const other of others)
    transaction.set({ ...tombstoneOf(other, nextMarks(other)), mergedInto: entry.id } as Row);
}

/** Follows merges to the tag that a log belongs to now. */
function heirOf(transaction: Transaction, tag: RowOf<'tags'>): RowOf<'tags'> | undefined {
  // Our merges always lead to a lower id. Holding to that rules out loops.
  if (!tag.deleted || !tag.mergedInto || tag.mergedInto >= tag.entry.id) return tag;
  const next = tagWith(transaction, tag.mergedInto);
  return next && heirOf(transaction, next);
}

function moveLog(transaction: Transaction, log: LiveRow<'taglogs'>, tagId: string, newId: () => string) {
  const entry = { id: newId(), tagId, localDate: log.entry.localDate };
  const there = transaction.get({ table: 'taglogs', entry });
  if (!there || there.stamp < log.stamp)
    transaction.set({ table: 'taglogs', entry, ...nextMarks(there, log.stamp) });
}

/**
 * Makes one tag of those with the same name, and leaves no log on a deleted tag. Its rows are stamped just
 * after those that they replace, so they undo nothing that the person has done since.
 */
export function tidyTags(transaction: Transaction, newId: () => string): void {
  const byName = new Map<string, TagRow[]>();
  for (const tag of transaction.contents.liveRowsOf('tags')) {
    const name = foldName(tag.entry.name);
    byName.set(name, [...(byName.get(name) ?? []), tag]);
  }
  for (const namesakes of byName.values()) if (namesakes.length > 1) mergeNamesakes(transaction, namesakes);

  const heirs = new Map<string, RowOf<'tags'> | undefined>();
  for (const { entry } of transaction.contents.rowsOf('tags')) {
    const tag = tagWith(transaction, entry.id);
    if (tag?.deleted) heirs.set(entry.id, heirOf(transaction, tag));
  }
  if (heirs.size === 0) return;
  for (const log of transaction.contents.liveRowsOf('taglogs')) {
    const heir = heirs.get(log.entry.tagId);
    if (!heir) continue;
    if (!heir.deleted) moveLog(transaction, log, heir.entry.id, newId);
    transaction.set(tombstoneOf(log, nextMarks(log)));
  }
}
