import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  open: createAsyncStorage,
  // Only secure origins have `navigator.storage`. A refusal changes nothing that we could act on.
  keep: () => void navigator.storage?.persist().catch(() => false),
};
