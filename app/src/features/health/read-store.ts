import type { LocalDate } from '@burnout/core/calendar';
import { spanToRead, type HealthKind, type Readings } from '@burnout/core/health';
import type { HealthStore } from '../../platform/health';

/** Reads each kind on its own, so that one that fails does not cost the others. */
export async function readStore(store: HealthStore, kinds: HealthKind[], dates: LocalDate[]) {
  const span = spanToRead(dates[0]!, Date.now());
  const readings: Readings = {};
  let failed = false;
  for (const kind of kinds) {
    try {
      Object.assign(readings, { [kind]: await store.read[kind](span, dates) });
    } catch {
      failed = true;
    }
  }
  return { readings, failed };
}
