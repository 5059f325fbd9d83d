export { Exchange } from './exchange';
export { fetchReadableRows, takeReadableRows, type RowsCheck } from './readable-rows';
export { takeJournal } from './take-journal';
export { SyncLoop, type SyncProblem, type SyncStatus } from './sync-loop';
export { SyncError, type SyncRequest, type SyncServer } from './wire';
