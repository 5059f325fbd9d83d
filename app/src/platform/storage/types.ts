import type { KeyValueStore } from '@burnout/core/store';

export interface DeviceStorage {
  /** A database of its own for each name. */
  open(name: string): KeyValueStore;
  /** The databases that exist. */
  names(): Promise<string[]>;
  /** Asks that nothing be evicted when the device runs short of space. */
  keep(): void;
}
