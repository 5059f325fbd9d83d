export { Exchange } from './exchange';
export { markSealed } from './readable-rows';
export { takeJournal } from './take-journal';
export { SyncLoop, type SyncProblem, type SyncStatus } from './sync-loop';
export { SyncError, type SyncRequest, type SyncServer } from './wire';
