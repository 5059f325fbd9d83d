import { figure, type LocalDate } from '../../calendar';
import { cleanText, foldName, LIMITS, shorten, type Tag, type TagKind } from '../../journal';
import { idOf } from '../../store';
import { FILE_LIMITS, refuseOver } from './limits';
import { isMissing } from './numbers';
import { quoted, type Reading } from './reading';

/** Adds a remark about the cell that is being read. */
export type Note = (list: 'notes' | 'shortened', reason: string) => void;

/** Cuts text to its limit, and says so. */
export function cutToLimit(text: string, limit: number, what: string, note: Note): string {
  // A cell can be megabytes long, so it is cut roughly first. A character is at most two UTF-16 units.
  const short = shorten(text.slice(0, 2 * limit), limit);
  if (short === text) return text;
  note('shortened', `${what} will be shortened to ${figure(limit)} characters`);
  return cleanText(short);
}

export const plainName = (written: string) => cleanText(written.replace(/[\s\p{Cc}]+/gu, ' '));

/** Turns names into one tag each, and at most one log a day. */
export class TagCollector {
  private readonly tags = new Map<string, { tag: Tag; dates: Set<LocalDate> }>();
  private readonly said = new Set<string>();
  private namesRead = 0;

  constructor(private readonly reading: Reading) {}

  /** The names in a cell such as `Walk | Lunch outside`. */
  namesIn(cell: string, separator: string | RegExp = '|'): string[] {
    if (!cell) return [];
    const parts = cell.split(separator);
    refuseOver((this.namesRead += parts.length), FILE_LIMITS.entries, 'logs of boosters and drainers');
    return parts.map(plainName).filter((name) => !isMissing(name));
  }

  log(written: string, kind: TagKind, localDate: LocalDate, note: Note): void {
    const noteOnce: Note = (list, reason) => {
      if (!this.said.has(reason)) note(list, reason);
      this.said.add(reason);
    };
    const name =
      written.length > LIMITS.tagName
        ? cutToLimit(written, LIMITS.tagName, quoted(written), noteOnce)
        : written;
    // A full stop after a name, wide letters or curly marks are slips of typing and make no second tag.
    const key = foldName(name.normalize('NFKC'))
      .replace(/[.,;]+$/, '')
      .replace(/[–—]/g, '-')
      .replace(/[‘’]/g, "'");
    let known = this.tags.get(key);
    if (!known) {
      // The id comes from the name, so that the tag is known in a newer export even after a rename here.
      known = { tag: { id: idOf(`imported tag/${key}`), name, kind, archived: false }, dates: new Set() };
      this.tags.set(key, known);
      refuseOver(this.reading.entries.tags.push(known.tag), FILE_LIMITS.tags, 'different tags');
    }
    if (known.tag.kind !== kind)
      noteOnce('notes', `${quoted(name)} came first as a ${known.tag.kind}, and stays one`);
    if (known.dates.has(localDate)) return;
    known.dates.add(localDate);
    this.reading.entries.taglogs.push({ tagId: known.tag.id, localDate });
  }
}
