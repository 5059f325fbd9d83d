import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  // Not the default export, which is the legacy store and whose batches are not atomic.
  open: createAsyncStorage,
  // The library cannot list them.
  names: async () => [],
  // A phone does not evict an app's databases.
  keep: () => undefined,
};
