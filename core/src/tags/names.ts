import { characterCount, cleanText, foldName, LIMITS, type Tag } from '../journal';

export type NameCheck =
  | { problem: null; name: string }
  | { problem: 'empty' | 'tooLong'; message: string }
  | { problem: 'taken' | 'archived'; message: string; twin: Tag };

/** Checks a typed name for a new tag, or for the tag `ownId` when it is being renamed. */
export function checkTagName(typed: string, tags: readonly Tag[], ownId?: string): NameCheck {
  const name = cleanText(typed);
  if (!name) return { problem: 'empty', message: 'Give it a name.' };
  if (characterCount(name) > LIMITS.tagName) {
    return { problem: 'tooLong', message: `Keep the name to ${LIMITS.tagName} characters.` };
  }
  const folded = foldName(name);
  const twin = tags.find((tag) => tag.id !== ownId && foldName(tag.name) === folded);
  if (!twin) return { problem: null, name };
  return twin.archived
    ? { problem: 'archived', twin, message: `“${twin.name}” is archived. Restore it to use it again.` }
    : { problem: 'taken', twin, message: `You already have a ${twin.kind} called “${twin.name}”.` };
}

/** Whether a tag's name holds what was typed into a search field. */
export function nameMatches(tag: Tag, search: string): boolean {
  return foldName(tag.name).includes(foldName(search));
}
