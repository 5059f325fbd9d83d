//! Records for tests to push. The server cannot tell that they are not sealed.

use std::ops::Range;

use base64::{Engine, prelude::BASE64_STANDARD};
use chrono::{Days, NaiveDate};
use serde_json::{Value, json};

pub const JOURNAL: &str = "0b9f6c1e52d44c579d0e3f6a1b7c8d90";

pub fn sealed(text: &str) -> String {
    BASE64_STANDARD.encode(text)
}

pub fn record(key: &str, base: Option<i64>, text: &str) -> Value {
    json!({ "key": key, "base": base, "sealed": sealed(text) })
}

/// The keys of distinct days, in order.
pub fn day(index: usize) -> String {
    format!("day/{}", NaiveDate::from_ymd_opt(2000, 1, 1).unwrap() + Days::new(index as u64))
}

/// A new record for each of these days.
pub fn days(range: Range<usize>, text: &str) -> Value {
    range.map(|index| record(&day(index), None, text)).collect()
}

pub fn keys_of(records: &Value) -> Vec<String> {
    records.as_array().unwrap().iter().map(|record| record["key"].as_str().unwrap().to_owned()).collect()
}
