import { groupBy, maxBy, sortBy } from 'es-toolkit/array';
import { foldName, type Change, type Tag } from '../journal';

/** A tag as one device made it. Two devices that are offline can each make a tag of the same name. */
export interface StoredTag {
  tag: Tag;
  createdAt: number;
  /** Zero if it has only been imported, so that the person's own choices come first. */
  editedAt: number;
}

export interface MergedTags {
  tags: Tag[];
  /** For each stored tag, the id under which it is shown. A deleted tag has none. */
  mergeTargets: Map<string, string>;
}

/**
 * Shows tags of one name as one: it has the id of the oldest, and all else from the last to be edited.
 * Nothing is rewritten, so no merge can race a rename or a deletion on another device.
 */
export function mergeDuplicateTags(stored: readonly StoredTag[]): MergedTags {
  const oldestFirst = sortBy(stored, ['createdAt', ({ tag }) => tag.id]);
  const mergeTargets = new Map<string, string>();
  const tags = Object.values(groupBy(oldestFirst, ({ tag }) => `name ${foldName(tag.name)}`)).map((group) => {
    const { id } = group[0]!.tag;
    for (const { tag } of group) mergeTargets.set(tag.id, id);
    return { ...maxBy(group, ({ editedAt }) => editedAt)!.tag, id };
  });
  return { tags: sortBy(tags, ['id']), mergeTargets };
}

/** Editing, deleting or unlogging a tag does the same to each tag that is shown as one with it. */
export function forEachDuplicate(change: Change, mergeTargets: MergedTags['mergeTargets']): Change[] {
  const idsShownAs = (id: string) => {
    const target = mergeTargets.get(id);
    return target ? [...mergeTargets.keys()].filter((other) => mergeTargets.get(other) === target) : [id];
  };
  if (change.table === 'tags') {
    return 'put' in change
      ? idsShownAs(change.put.id).map((id) => ({ table: 'tags', put: { ...change.put, id } }))
      : idsShownAs(change.remove.id).map((id) => ({ table: 'tags', remove: { id } }));
  }
  if (change.table !== 'taglogs' || 'put' in change) return [change];
  const { localDate } = change.remove;
  return idsShownAs(change.remove.tagId).map((tagId) => ({ table: 'taglogs', remove: { localDate, tagId } }));
}
