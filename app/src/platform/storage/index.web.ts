import { indexedDbStorage } from './indexed-db';
import { keep } from './keep.web';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  open: indexedDbStorage,
  keep,
};
