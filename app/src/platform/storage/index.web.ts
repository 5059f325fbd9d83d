import { indexedDbStorage } from './indexed-db';
import { keep } from './keep.web';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  open: indexedDbStorage,
  names: async () => (await indexedDB.databases()).flatMap(({ name }) => name ?? []),
  keep,
};
