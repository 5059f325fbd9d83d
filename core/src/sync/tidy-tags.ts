import { foldName } from '../journal';
import { sameEntry, tombstoneOf, type LiveRow, type Row, type RowOf } from './rows';
import { enteredMarks, isWeak, nextMarks } from './stamps';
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

const currentTags = (transaction: Transaction) =>
  transaction.contents.rowsOf('tags').map(({ entry }) => tagWith(transaction, entry.id)!);

/**
 * Completes the deletions that this transaction has made. A tag takes with it the logs and the merged tags
 * that this device knows of, and no others: a merge that still points to it is one that its deleter never saw.
 */
export function clearDeletedTags(transaction: Transaction): void {
  const ids = transaction.contents.liveRowsOf('tags').map(({ entry }) => entry.id);
  const deleted = new Set(ids.filter((id) => tagWith(transaction, id)!.deleted));
  const merged = currentTags(transaction).filter(
    (tag) => tag.deleted && tag.mergedInto && deleted.has(heirOf(transaction, tag)?.entry.id ?? ''),
  );
  for (const tag of merged) transaction.set(tombstoneOf(tag, enteredMarks(tag, 0)));
  for (const log of transaction.contents.liveRowsOf('taglogs'))
    if (deleted.has(log.entry.tagId)) transaction.set(tombstoneOf(log, nextMarks(log)));
}

/**
 * Brings back each tag that was deleted on one device while another merged a namesake into it, since it now
 * holds logs that nobody deleted. Of those two devices, the one that syncs second still knows its name.
 * Returns the tags that this device cannot bring back.
 */
function reviveHeirs(transaction: Transaction): Set<string> {
  const tags = currentTags(transaction);
  const wanted = new Set<string>();
  for (const tag of tags) {
    const heir = heirOf(transaction, tag);
    if (heir?.deleted && heir !== tag) wanted.add(heir.entry.id);
  }
  for (const tag of tags) {
    if (!tag.deleted || !tag.was) continue;
    if (wanted.delete(tag.entry.id)) transaction.set({ table: 'tags', entry: tag.was, ...nextMarks(tag) });
    else transaction.set({ ...tag, was: undefined });
  }
  return wanted;
}

/**
 * Makes one tag of those with the same name, and leaves no log on a deleted tag. Its rows are stamped just
 * after those that they replace, so they undo nothing that the person has done since.
 */
export function tidyTags(transaction: Transaction, newId: () => string): void {
  const toBeRevived = reviveHeirs(transaction);
  const byName = new Map<string, TagRow[]>();
  for (const tag of currentTags(transaction)) {
    if (tag.deleted) continue;
    const name = foldName(tag.entry.name);
    byName.set(name, [...(byName.get(name) ?? []), tag]);
  }
  for (const namesakes of byName.values()) if (namesakes.length > 1) mergeNamesakes(transaction, namesakes);

  const heirs = new Map<string, RowOf<'tags'>>();
  for (const tag of currentTags(transaction)) {
    if (!tag.deleted) continue;
    const heir = heirOf(transaction, tag);
    if (!heir || toBeRevived.has(heir.entry.id)) continue;
    heirs.set(tag.entry.id, heir);
    // A merge points straight to the tag that has its logs, whatever becomes of those in between.
    if (tag.mergedInto && heir !== tag && tag.mergedInto !== heir.entry.id)
      transaction.set({ ...tag, mergedInto: heir.entry.id, ...nextMarks(tag) });
  }
  if (heirs.size === 0) return;
  for (const log of transaction.contents.liveRowsOf('taglogs')) {
    const heir = heirs.get(log.entry.tagId);
    if (!heir) continue;
    if (!heir.deleted) moveLog(transaction, log, heir.entry.id, newId);
    transaction.set(tombstoneOf(log, nextMarks(log)));
  }
}
