export {
  createLock,
  forEachPausing,
  type KeyValueStore,
  type Lock,
  type Pause,
  type ReplicaHost,
} from './host';
export { Observable } from './observable';
export { Replica, type LoadState, type StampedEntries } from './replica';
export { SyncLoop, type SyncStatus } from './sync-loop';
export { Synchroniser } from './synchroniser';
export type { Unsent } from './unsent';
export { wipeReplica, wipeSent } from './wipe';
export type { SyncRequest, Transport } from './wire';
