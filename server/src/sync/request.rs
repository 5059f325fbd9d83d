//! The body of `POST /sync`. Each record is read by itself, so that a bad one is refused alone.

use std::{fmt, num::NonZeroU64};

use base64::{Engine, prelude::BASE64_STANDARD};
use serde::{
    Deserialize, Deserializer, Serialize,
    de::{IgnoredAny, SeqAccess, Visitor},
};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{JournalId, MAX_RECORD_BYTES, MAX_REQUEST_RECORDS, record::is_key};
use crate::{http::parse, push::RingTimes};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRequest<'a> {
    /// When absent, the account's default journal.
    pub journal: Option<JournalId>,
    /// The last one received, or null at first.
    pub cursor: Option<String>,
    /// The most records wanted in this page, for a slow connection.
    #[schema(value_type = Option<u64>, minimum = 1)]
    pub limit: Option<NonZeroU64>,
    #[serde(borrow)]
    #[schema(value_type = Option<Vec<SentRecord>>)]
    pub records: Option<RawRecords<'a>>,
    /// Replaces the times at which the account's browsers ring. Not kept unless one is subscribed.
    pub ring_times: Option<RingTimes>,
    /// What 0.1.0 sends.
    #[schema(ignore, value_type = Option<Object>)]
    pub changes: Option<IgnoredAny>,
}

#[derive(Deserialize, ToSchema)]
struct SentRecord {
    #[schema(pattern = "^[a-z][a-z0-9/-]{0,63}$")]
    key: String,
    /// The version that this one was merged from, or null for a new record.
    base: Option<i64>,
    /// Base64, of at most 1 MiB.
    sealed: String,
}

/// A record that was not stored. The rest of its request was.
#[derive(Serialize, ToSchema)]
pub struct Rejection {
    /// The record's place in the request, from 0.
    pub index: usize,
    pub code: RejectionCode,
    /// A sentence for a person.
    pub reason: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RejectionCode {
    AccountFull,
    TooLarge,
    Invalid,
}

/// The valid records of a request, as the parallel arrays that Postgres takes, and the rest.
#[derive(Default)]
pub struct Batch {
    pub indexes: Vec<usize>,
    pub keys: Vec<String>,
    pub bases: Vec<Option<i64>>,
    pub sealed: Vec<Vec<u8>>,
    pub rejected: Vec<Rejection>,
}

impl Batch {
    pub fn read(records: RawRecords) -> Self {
        let mut batch = Self::default();
        for (index, json) in records.0.into_iter().enumerate() {
            if let Err((code, reason)) = batch.add(index, json) {
                batch.rejected.push(Rejection { index, code, reason });
            }
        }
        batch
    }

    fn add(&mut self, index: usize, json: &RawValue) -> Result<(), (RejectionCode, String)> {
        let invalid = |fault: &str| (RejectionCode::Invalid, format!("The record is not valid ({fault})."));
        let record: SentRecord = parse(json.get().as_bytes()).map_err(|fault| invalid(&fault.to_string()))?;
        if !is_key(&record.key) {
            return Err(invalid("key: must match [a-z][a-z0-9/-]{0,63}"));
        }
        if self.keys.contains(&record.key) {
            return Err(invalid("key: is in this request twice"));
        }
        let sealed = BASE64_STANDARD.decode(record.sealed).map_err(|_| invalid("sealed: is not base64"))?;
        if sealed.is_empty() {
            return Err(invalid("sealed: is empty"));
        }
        if sealed.len() > MAX_RECORD_BYTES {
            return Err((RejectionCode::TooLarge, "A record may hold at most 1 MiB.".into()));
        }
        self.indexes.push(index);
        self.keys.push(record.key);
        self.bases.push(record.base);
        self.sealed.push(sealed);
        Ok(())
    }
}

/// Collects one record past the limit and no more, so that megabytes of tiny items take no memory.
#[derive(Default)]
pub struct RawRecords<'a>(Vec<&'a RawValue>);

impl RawRecords<'_> {
    pub fn is_too_long(&self) -> bool {
        self.0.len() > MAX_REQUEST_RECORDS
    }
}

impl<'de: 'a, 'a> Deserialize<'de> for RawRecords<'a> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_seq(RawRecords::default())
    }
}

impl<'de: 'a, 'a> Visitor<'de> for RawRecords<'a> {
    type Value = Self;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("a list of records")
    }

    fn visit_seq<A: SeqAccess<'de>>(mut self, mut items: A) -> Result<Self, A::Error> {
        while let Some(record) = items.next_element()? {
            if !self.is_too_long() {
                self.0.push(record);
            }
        }
        Ok(self)
    }
}
