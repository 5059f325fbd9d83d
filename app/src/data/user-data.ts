import type { RecordCipher } from '@burnout/core/keys';
import { Replica } from '@burnout/core/store';
import { SyncLoop } from '@burnout/core/sync';
import { crossTab } from '../platform/cross-tab';
import { newId } from '../platform/random';
import { storage } from '../platform/storage';
import type { Api } from './api/client';
import { journalDatabase } from './databases';
import { DeviceValues } from './journal/device-values';
import { createQueryClient, persistenceIn } from './query-cache';
import { readableRowsFrom, syncRequestTo } from './sync/sync-request';
import { inForeground, onWaking } from './wakings';

/** All that belongs to the signed-in person. Making it starts nothing. */
export function createUserData(userId: string, api: Api) {
  const { name, ...database } = journalDatabase(userId);
  const valuesTopic = `${name}/values`;
  const replica = new Replica({
    ...database,
    now: () => Date.now(),
    newId,
    announce: () => crossTab.announce(name),
  });
  const values = new DeviceValues(replica, () => crossTab.announce(valuesTopic));
  const loop: SyncLoop = new SyncLoop(replica, {
    server: {
      sync: syncRequestTo(api, replica, () => loop.wake()),
      readableRows: readableRowsFrom(api),
      eraseReadableRows: () => api.DELETE('/account/readable-rows'),
    },
    lock: crossTab.lock(`${name}/sync`),
    after(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
    random: Math.random,
    inForeground,
  });
  // A failure shows in the load state, or in the next save.
  const load = () => void replica.open().catch(() => undefined);
  const refresh = () => void replica.refresh().catch(() => undefined);

  return {
    api,
    replica,
    values,
    loop,
    queryClient: createQueryClient(),
    persistence: persistenceIn(replica),
    load,
    mergeJournal: (other: RecordCipher) => loop.mergeJournal(other),

    /** Loads the journal and follows other tabs. Returns what stops that. */
    open(): () => void {
      load();
      storage.keep();
      const stops = [
        crossTab.listen(name, refresh),
        crossTab.listen(valuesTopic, () => values.reload()),
        onWaking(refresh),
        onWaking(loop.wake),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type UserData = ReturnType<typeof createUserData>;
