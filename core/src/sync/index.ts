export { Exchange } from './exchange';
export { takeOtherJournal } from './other-journal';
export { SyncLoop, type SyncProblem, type SyncStatus } from './sync-loop';
export { SyncError, type SyncRequest, type SyncServer } from './wire';
