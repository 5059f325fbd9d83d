export { FIRST_RELEASE } from './first-release';
export { createLock, type KeyValueStore, type Lock, type ReplicaHost } from './host';
export { MemoryStorage } from './memory-storage';
export { Observable } from './observable';
export { FIRST_DAYS, hasFirstDays, Replica, type LoadState, type Unsent } from './replica';
export { idOf, type StampedEntries } from './stamped-entries';
export { wipeReplica, wipeSent } from './wipe';
