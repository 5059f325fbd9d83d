import { isEqual } from 'es-toolkit/predicate';
import { instantOf, minutesOf, onDate, startOf, type LocalDate, type Schedule } from '../calendar';
import type { Change, Day, HealthDay } from '../journal';
import type { LastSeen } from './link';
import { datesToRead, HEALTH_KINDS, type Readings } from './readings';
import { blankSummary, hasHealth, MEASURE_OF, summarise } from './summary';

/** It changes with the time zone, the day start and the rota, any of which can put a record on another date. */
const startInstant = (date: LocalDate, schedule: Schedule) =>
  instantOf({ date, minutes: minutesOf(startOf(schedule, date)) }).getTime();

/**
 * The changes that bring the journal up to date with a read, and what to remember of it for the next.
 *
 * A value that the store no longer has is erased only if this phone read that very value. Any other came from
 * another phone or an import. `recent` dates take whatever was read, and older ones only what has changed in the store.
 */
export function healthChanges(
  readings: Readings,
  { dates, recent }: ReturnType<typeof datesToRead>,
  journal: Schedule & { days: readonly Day[] },
  lastSeen: LastSeen,
): { changes: Change[]; seen: LastSeen } {
  const changes: Change[] = [];
  const oldest = datesToRead(dates.at(-1)!, null).dates[0]!;
  const seen = Object.fromEntries(Object.entries(lastSeen).filter(([date]) => date >= oldest));

  for (const fresh of summarise(readings, dates, journal)) {
    const { localDate } = fresh;
    const start = startInstant(localDate, journal);
    const before = lastSeen[localDate]?.start === start ? lastSeen[localDate].values : undefined;
    if (!before && localDate < recent) continue;

    const day = onDate(journal.days, localDate);
    const stored = day?.health;
    const put: HealthDay = { ...blankSummary(localDate), ...stored };
    const values = { ...before };
    for (const kind of HEALTH_KINDS.filter((kind) => readings[kind])) {
      const key = MEASURE_OF[kind];
      const value = (values[key] = fresh[key]);
      const isNew = value !== null && (localDate >= recent || value !== before?.[key]);
      const isDeleted = value === null && put[key] === before?.[key];
      if (!isNew && !isDeleted) continue;
      put[key] = value;
      if (kind === 'hrv' && isNew) put.hrvMethod = fresh.hrvMethod;
    }
    seen[localDate] = { start, values };

    // The person deleted this day's summary.
    if (stored && !hasHealth(day)) continue;
    if (!hasHealth({ health: put })) {
      if (stored) changes.push({ table: 'healthdays', remove: { localDate } });
    } else if (!isEqual(put, stored)) changes.push({ table: 'healthdays', put });
  }
  return { changes, seen };
}
