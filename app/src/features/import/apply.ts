import type { Change, Settings } from '@burnout/core/journal';
import {
  changesOf,
  entryRemovals,
  insightRemovals,
  settingsReverted,
  tagRemovals,
} from '@burnout/core/transfer';
import type { Additions, Receipt } from '@burnout/core/transfer';
import type { JournalStore } from '../../data/journal';
import { locks } from '../../platform/locks';

export type OnProgress = (share: number) => void;

/** Small enough that the screen stays live between saves, large enough that they cost little. */
const BATCH = 2000;

/** An import goes on after its screen has closed, so an undo must wait its turn. */
const oneAtATime = locks.named('import');

/**
 * Changes are weak, so that they lose to anything that the person entered on any device. Redrawing, scoring and
 * syncing wait for the last batch: after each one, they would go over all the earlier ones again.
 */
async function saveInBatches(store: JournalStore, changes: Change[], onProgress: OnProgress) {
  try {
    for (let from = 0; from < changes.length; from += BATCH) {
      onProgress(from / changes.length);
      await locks.pause();
      await store.save(changes.slice(from, from + BATCH), { importId: 'import', quiet: true });
    }
    onProgress(1);
  } finally {
    await store.whenComplete();
  }
}

export function applyImport(
  store: JournalStore,
  additions: Additions,
  settings: Partial<Settings>,
  onProgress: OnProgress,
) {
  return oneAtATime(async () => {
    if (Object.keys(settings).length > 0) {
      const current = (await store.whenComplete()).settings;
      await store.save([{ table: 'settings', put: { ...current, ...settings } }]);
    }
    await saveInBatches(store, changesOf(additions), onProgress);
  });
}

export function undoImport(store: JournalStore, receipt: Receipt, onProgress: OnProgress) {
  return oneAtATime(async () => {
    await saveInBatches(store, entryRemovals(receipt), onProgress);
    await store.save(tagRemovals(receipt, await store.whenComplete()), { importId: 'import' });
    const remaining = await store.whenComplete();
    await store.save([
      ...insightRemovals(receipt, remaining),
      ...settingsReverted(receipt, remaining.settings),
    ]);
  });
}
