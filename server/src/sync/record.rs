//! A sealed record, and the names of records and journals.

use base64::{Engine, prelude::BASE64_STANDARD};

use crate::prelude::*;

const MAX_KEY_BYTES: usize = 64;

/// 32 hexadecimal digits that the device chooses. The default journal's are all zeros.
#[derive(Clone, Copy, Default, Deserialize, Serialize, ToSchema)]
#[schema(value_type = String, pattern = "^[0-9a-f]{32}$")]
pub struct JournalId(#[serde(with = "uuid::serde::simple")] pub Uuid);

impl From<Uuid> for JournalId {
    fn from(id: Uuid) -> Self {
        Self(id)
    }
}

#[derive(Serialize, ToSchema)]
pub struct StoredRecord {
    key: String,
    /// Rises with each write to the journal.
    version: i64,
    /// Base64.
    sealed: String,
}

impl StoredRecord {
    pub fn new(key: String, version: i64, sealed: &[u8]) -> Self {
        Self { key, version, sealed: BASE64_STANDARD.encode(sealed) }
    }
}

pub fn is_key(text: &str) -> bool {
    text.len() <= MAX_KEY_BYTES
        && text.starts_with(|first: char| first.is_ascii_lowercase())
        && text.bytes().all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'/' | b'-'))
}
