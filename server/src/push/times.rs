use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::secret::ServerSecret;

const MAX_TIMES: usize = 64;
/// The start of the year 2200.
const LATEST: i64 = 7_258_118_400_000;
const SEALED_AS: &str = "ring times";

/// When to ring, in milliseconds since 1970. At most 64.
#[derive(Default, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "Vec<i64>")]
pub struct RingTimes(Vec<i64>);

impl TryFrom<Vec<i64>> for RingTimes {
    type Error = &'static str;

    fn try_from(mut times: Vec<i64>) -> Result<Self, Self::Error> {
        if times.len() > MAX_TIMES || times.iter().any(|time| !(1..LATEST).contains(time)) {
            return Err("must be at most 64 times, in milliseconds since 1970");
        }
        times.sort_unstable();
        times.dedup();
        Ok(Self(times))
    }
}

impl RingTimes {
    pub fn first(&self) -> Option<DateTime<Utc>> {
        DateTime::from_timestamp_millis(*self.0.first()?)
    }

    /// Drops the times that have come, and returns the latest of them.
    pub fn take_due(&mut self, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
        let due = self.0.partition_point(|&time| time <= now.timestamp_millis());
        DateTime::from_timestamp_millis(self.0.drain(..due).next_back()?)
    }

    pub fn still_to_come(mut self) -> Self {
        self.take_due(Utc::now());
        self
    }

    /// Always of one size. Gaps and late hours hint at leave and night shifts, so a dump must not show them.
    pub fn sealed(&self, secret: &ServerSecret) -> Vec<u8> {
        let mut bytes: Vec<u8> = self.0.iter().flat_map(|time| time.to_be_bytes()).collect();
        bytes.resize(MAX_TIMES * size_of::<i64>(), 0);
        secret.sealer(SEALED_AS).seal(&bytes)
    }

    /// There are none if the server's secret has changed since.
    pub fn open(secret: &ServerSecret, mut sealed: Vec<u8>) -> Self {
        let bytes = secret.sealer(SEALED_AS).open(&mut sealed).unwrap_or_default();
        let times = bytes.as_chunks().0.iter().map(|&bytes| i64::from_be_bytes(bytes));
        Self(times.filter(|&time| time != 0).collect())
    }
}
