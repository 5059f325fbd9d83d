import { indexedDbStorage } from './indexed-db';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  open: indexedDbStorage,
  // Only secure origins have `navigator.storage`. A refusal changes nothing that we could act on.
  keep: () => void navigator.storage?.persist().catch(() => false),
};
