import { chunk } from 'es-toolkit/array';
import type { LocalDate } from '../calendar';
import { cleanText, LIMITS, shorten, type Entry, type Settings } from '../journal';
import type { Replica } from '../store';
import { chosenEntries, type Choices } from './choices';
import { changesOf, countOf, planImport, withTagChoices } from './plan';
import { FILE_LIMITS } from './read/limits';
import type { Reading } from './read/reading';
import type { EntryHistory } from './known-by-logs';

export type ImportStore = Pick<
  Replica,
  'save' | 'rows' | 'whenComplete' | keyof EntryHistory | 'undoImport' | 'importedCounts'
>;

export interface ImportJob {
  /** A new UUID. */
  id: string;
  fileName: string;
  reading: Reading;
  choices: Choices;
  now: Date;
  today: LocalDate;
  onProgress?(share: number): void;
}

/**
 * Changes in one save: few enough for the screen to show progress between saves, and enough for the saves to cost
 * little.
 */
const BATCH = 4000;

/** Adds what the journal lacks, under an entry in its list of imports. Resolves with how many entries that was. */
export async function applyImport(store: ImportStore, job: ImportJob): Promise<number> {
  const { reading, choices } = job;
  // Planned again, for entries that arrived from another device while the preview was open.
  const existing = await store.rows();
  const plan = planImport(chosenEntries(reading, choices), existing, store);
  const additions = withTagChoices(plan.additions, choices.tags);
  const added = countOf(additions);
  const { settings } = await store.whenComplete();
  const restored = Object.keys(choices.settings) as (keyof Settings)[];
  if (added + restored.length === 0) return 0;

  const fileName = shorten(cleanText(job.fileName), LIMITS.fileName);
  // Importing the file of an unfinished import continues that one, so that one undo removes both parts.
  const stopped = existing.imports.find((earlier) => !earlier.finished && earlier.fileName === fileName);
  const id = stopped?.id ?? job.id;
  const listed: Entry<'imports'> = {
    id,
    fileName,
    format: reading.format,
    importedAt: job.now.toISOString(),
    importedOn: stopped?.importedOn ?? job.today,
    lastDate: plan.span?.last ?? null,
    count: added + (store.importedCounts().get(id) ?? 0),
    finished: false,
    settings: [
      ...(stopped?.settings ?? []),
      ...restored.map((key) => ({ key, before: settings[key], after: choices.settings[key] })),
    ],
    joinedTags: Object.fromEntries(Object.entries(plan.joinedTags).slice(0, FILE_LIMITS.tags)),
    leftOutTags: plan.additions.tags
      .map((tag) => tag.id)
      .filter((tag) => choices.tags.get(tag) === 'leaveOut'),
    moods: [...choices.moods].map(([name, rating]) => ({ name, rating })),
    scales: [...choices.scales].map(([name, use]) => ({ name, ...use })),
  };
  // Listed first, so that an import that is interrupted can be undone too. Every save is quiet: redrawing,
  // scoring and syncing wait for the end, since after each batch they would go over all the earlier ones again.
  await store.save(
    [
      { table: 'imports', put: listed },
      ...(restored.length > 0
        ? [{ table: 'settings' as const, put: { ...settings, ...choices.settings } }]
        : []),
    ],
    { quiet: true },
  );
  try {
    for (const [index, batch] of chunk(changesOf(additions), BATCH).entries()) {
      job.onProgress?.((index * BATCH) / added);
      await store.save(batch, { importId: id, quiet: true });
    }
    job.onProgress?.(1);
    await store.save([{ table: 'imports', put: { ...listed, finished: true } }], { quiet: true });
  } finally {
    await store.whenComplete();
  }
  return added;
}
