import { HEALTH_LINK_SCHEMA } from '@burnout/core/health';
import { healthStore, type HealthAvailability } from '../../platform/health';
import { useDeviceValue, useJournal } from '../journal';
import { systemAnswer } from './foreground';

const availability = systemAnswer<HealthAvailability>(
  async () => healthStore?.availability() ?? 'absent',
  'absent',
);

/** Undefined until the phone has answered. */
export const useHealthAvailability = availability.useAnswer;

/** Permission belongs to a phone, so each keeps its own link. */
export function useHealthLink() {
  return useDeviceValue('health-link', HEALTH_LINK_SCHEMA);
}

const STATUS_WORDS = { linked: 'Linked', revoked: 'Revoked', unlinked: 'Not linked' } as const;

/**
 * A phone's own status, or in a browser the account's. Null hides the option: on a phone that has no health
 * store, unless there is health data to remove.
 */
export function useHealthStatus(): string | null {
  const { settings, days } = useJournal();
  const available = useHealthAvailability();
  const link = useHealthLink().value;
  if (!healthStore) return STATUS_WORDS[settings.healthLinked ? 'linked' : 'unlinked'];
  if (!available || (available === 'absent' && !days.some((day) => day.health))) return null;
  return STATUS_WORDS[link?.state ?? 'unlinked'];
}
