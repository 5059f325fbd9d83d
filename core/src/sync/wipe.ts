import type { ReplicaHost } from './host';
import { isDayRecord, UNDATED_RECORDS } from './record-store';
import { decodeRows, encode, readRecords } from './records';
import { newState, STATE_RECORD } from './replica-state';
import { isUnsentEntry, VALUE_PREFIX } from './rows';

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
    const records = await readRecords(storage, [...UNDATED_RECORDS, ...keys.filter(isDayRecord)], decodeRows);
    const untouched = new Set(keptValues.map((name) => VALUE_PREFIX + name));
    const texts: Record<string, string> = {};
    let unsent = 0;
    for (const { value = [], key, damagedKeys } of records.values()) {
      for (const damaged of damagedKeys) untouched.add(damaged);
      const rows = value.filter(isUnsentEntry);
      if (rows.length > 0) texts[key] = encode({ rows });
      unsent += rows.length;
    }
    if (unsent === 0 && !keys.some((key) => untouched.has(key))) return storage.clear();

    // The cursor goes before the rows do, or a crash would leave gaps that no pull fills.
    texts[STATE_RECORD] = encode({ ...newState(newId()), unsent });
    await storage.setMany(texts);
    await storage.removeMany(keys.filter((key) => !(key in texts) && !untouched.has(key)));
  });
}
