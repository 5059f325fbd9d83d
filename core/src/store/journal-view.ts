import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { daysOf, DEFAULT_SETTINGS, journalOf, LIST_TABLES, type Day, type Journal } from '../journal';
import type { MergedTags } from '../tags/duplicates';
import { DAY_PREFIX, LIST_RECORDS, SETTINGS_RECORD, TAG_RECORDS } from './address';
import type { JournalRecord } from './record';
import { entriesIn, tagsIn } from './record-entries';

/** The earlier value if the new one is equal to it, so that screens and scoring see what has not changed. */
const reusing = <T>(before: T, value: T): T => (isEqual(before, value) ? before : value);

/** The journal that the records make, rebuilt only where they have changed. */
export class JournalView {
  private merged: MergedTags = { tags: [], mergeTargets: new Map() };
  private journal = journalOf({});
  private readonly changed = new Set<string>();
  /** By record, with the tags' ids as they were logged. */
  private readonly storedDays = new Map<string, Day | undefined>();
  private readonly shownDays = new Map<string, Day | undefined>();
  /** Day records whose stored day may differ from the one shown. */
  private readonly unshown = new Set<string>();

  constructor(private readonly records: ReadonlyMap<string, JournalRecord>) {}

  recordChanged = (name: string): void => void this.changed.add(name);

  /** The entries of a loaded day. Reading each as it loads spreads the work of a long history. */
  storedDay(name: string): Day | undefined {
    if (this.changed.delete(name)) {
      this.storedDays.set(name, daysOf(entriesIn(this.records, [name]))[0]);
      this.unshown.add(name);
    }
    return this.storedDays.get(name);
  }

  readChangedDays = (): void => {
    for (const name of this.changed) if (name.startsWith(DAY_PREFIX)) this.storedDay(name);
  };

  tags(): MergedTags {
    if (!this.takeChanged(TAG_RECORDS)) return this.merged;
    const { tags, mergeTargets } = tagsIn(this.records);
    const hasMoved = (id: string) => this.merged.mergeTargets.get(id) !== mergeTargets.get(id);
    for (const [name, day] of this.storedDays) if (day?.tagIds.some(hasMoved)) this.unshown.add(name);
    return (this.merged = { tags: reusing(this.merged.tags, tags), mergeTargets });
  }

  /** The journal now. Changes to day records that sort before `from` are left for a later call. */
  current(from = ''): Journal {
    const next: Journal = { ...this.journal, tags: this.tags().tags };
    if (this.takeChanged([SETTINGS_RECORD])) {
      const settings = entriesIn(this.records, [SETTINGS_RECORD]).settings?.[0] ?? DEFAULT_SETTINGS;
      next.settings = reusing(next.settings, settings);
    }
    if (this.takeChanged(LIST_RECORDS)) {
      const lists = entriesIn(this.records, LIST_RECORDS);
      const before: Record<string, unknown> = this.journal as Omit<Journal, never>;
      for (const table of LIST_TABLES)
        Object.assign(next, { [table]: reusing(before[table], lists[table] ?? []) });
    }
    this.readChangedDays();
    next.days = this.rebuildDays(from);
    return (this.journal = next);
  }

  /** Whether any of these records has changed since it was last asked. */
  private takeChanged(names: string[]): boolean {
    return names.filter((name) => this.changed.delete(name)).length > 0;
  }

  /** A log counts for the tag that its own is merged into, and not at all if that is deleted. */
  private withShownTags(day: Day | undefined): Day | undefined {
    if (!day) return undefined;
    const tagIds = uniq(day.tagIds.flatMap((id) => this.merged.mergeTargets.get(id) ?? [])).sort();
    const hasOtherEntries = Object.keys(day).some((field) => field !== 'localDate' && field !== 'tagIds');
    return hasOtherEntries || tagIds.length > 0 ? { ...day, tagIds } : undefined;
  }

  private rebuildDays(from: string): readonly Day[] {
    const replaced = new Set<Day | undefined>();
    const added: Day[] = [];
    for (const name of this.unshown) {
      if (name < from) continue;
      this.unshown.delete(name);
      const before = this.shownDays.get(name);
      const day = reusing(before, this.withShownTags(this.storedDays.get(name)));
      if (day === before) continue;
      this.shownDays.set(name, day);
      replaced.add(before);
      if (day) added.push(day);
    }
    if (replaced.size === 0) return this.journal.days;
    const kept = this.journal.days.filter((day) => !replaced.has(day));
    return kept.concat(added).sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
  }
}
