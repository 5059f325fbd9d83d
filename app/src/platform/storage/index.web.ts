import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keep } from './keep.web';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  open: createAsyncStorage,
  keep,
};
