//! Storing and handing back a person's sealed records. Their versions are compared in Postgres
//! (`sync_records` and `save_records`, in migrations/0007_sealed_records.sql).

mod cursor;
pub mod exchange;
mod record;
mod request;
mod save_queue;

pub use {
    record::{JournalId, StoredRecord},
    save_queue::SaveQueue,
};

const MIB: usize = 1024 * 1024;
const MAX_REQUEST_BYTES: usize = 8 * MIB;
const MAX_REQUEST_RECORDS: usize = 1_000;
const MAX_RECORD_BYTES: usize = MIB;
pub const PAGE_RECORDS: i32 = 1_000;
/// A page ends early at this size, so that it arrives within the app's timeout on a poor signal.
pub const PAGE_BYTES: i32 = 2 * MIB as i32;
const MAX_JOURNALS: i32 = 20;
/// Fifty years of ordinary days come to 35 MB, and with a page of writing on each to 110 MB.
const MAX_ACCOUNT_BYTES: i64 = 512 * MIB as i64;
