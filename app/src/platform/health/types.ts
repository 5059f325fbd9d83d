import type { LocalDate } from '@burnout/core/calendar';
import type { HealthKind, Readings, Span } from '@burnout/core/health';

export type HealthAvailability = 'available' | 'outdated' | 'absent';

/** The phone's health store. Nothing here writes to it. */
export interface HealthStore {
  name: string;
  /** Where a person changes what the app may read, as the end of "Allow access …". */
  accessPath: string;
  availability(): Promise<HealthAvailability>;
  /** Shows the system's permission sheet, if the system still will. A refusal is not an error. */
  requestAccess(): Promise<void>;
  /** What may be read now. Rejects when the store cannot tell, which is not a revocation. */
  allowedKinds(): Promise<HealthKind[]>;
  read: { [Kind in HealthKind]: (span: Span, dates: LocalDate[]) => Promise<NonNullable<Readings[Kind]>> };
  /** Opens the store, or the page that installs or updates it. */
  open(): Promise<void>;
}
