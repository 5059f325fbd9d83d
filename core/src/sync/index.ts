export {
  createLock,
  forEachPausing,
  type KeyValueStore,
  type Lock,
  type Pause,
  type ReplicaHost,
} from './host';
export { Observable } from './observable';
export { Replica, wipeReplica, type LoadState, type StampedEntries } from './replica';
export { SyncLoop, type Refusal, type SyncStatus } from './sync-loop';
export { Synchroniser } from './synchroniser';
export type { SyncRequest, Transport } from './wire';
