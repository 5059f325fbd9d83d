import { chunk } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { VALUE_PREFIX } from './address';
import { MOST_KEYS_AT_ONCE, type ReplicaHost } from './host';
import { NO_RECORD, unsentRows } from './record';
import { recordNames } from './record-store';
import { newState, readState } from './replica-state';
import { decodeRecord, encode, readRecords } from './stored-format';

type Database = Pick<ReplicaHost, 'lock' | 'storage'>;

/** Removes a person's journal and values. Replicas that are still open refuse to write afterwards. */
export function wipeReplica({ lock, storage }: Database): Promise<void> {
  return lock(() => storage.clear());
}

/**
 * As `wipeReplica`, but keeps what may exist nowhere else: unsent rows, damaged records and the values named.
 * The next sync sends those rows and fetches the rest, as on a new device. It can be run again after a crash.
 */
export function wipeSent({ lock, storage }: Database, keptValues: string[], newId: () => string) {
  return lock(async () => {
    const keys = await storage.getAllKeys();
    const state = await readState(storage);
    const epoch = state.value?.epoch ?? -1;
    const records = await readRecords(
      storage,
      Object.values(await recordNames(storage)).flat(),
      decodeRecord,
    );
    const untouched = new Set(keptValues.map((name) => VALUE_PREFIX + name));
    const kept = new Map<string, string>();
    for (const { value = NO_RECORD, key, damagedKeys } of records.values()) {
      for (const damaged of damagedKeys) untouched.add(damaged);
      const unsent = unsentRows(value, epoch);
      if (unsent.length > 0) kept.set(key, encode({ rows: pick(value.rows, unsent), unsent }));
    }
    if (kept.size === 0 && !keys.some((key) => untouched.has(key))) return storage.clear();

    // The cursor is reset before any row is removed, or a crash would leave gaps that no pull fills.
    await storage.setMany({ [state.key]: encode(newState(newId(), epoch)) });
    for (const key of [state.key, ...state.damagedKeys]) untouched.add(key);
    for (const part of chunk([...kept], MOST_KEYS_AT_ONCE)) await storage.setMany(Object.fromEntries(part));
    const sent = keys.filter((key) => !kept.has(key) && !untouched.has(key));
    for (const part of chunk(sent, MOST_KEYS_AT_ONCE)) await storage.removeMany(part);
  });
}
