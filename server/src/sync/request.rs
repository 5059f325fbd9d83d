//! The body of `POST /sync`. Rows stay unparsed here, so that a bad one can be refused alone.

use std::{collections::BTreeMap, fmt, num::NonZeroU64};

use serde::{
    Deserialize, Deserializer,
    de::{Error, MapAccess, SeqAccess, Visitor},
};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{MAX_REQUEST_ROWS, cursor::Cursor, schema};

const MAX_TABLES: usize = 32;
const MAX_TABLE_NAME_BYTES: usize = 64;

#[derive(Deserialize, ToSchema)]
pub struct SyncRequest<'a> {
    /// The last one received, or null at first.
    #[schema(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
    /// The most rows wanted in this page, for a slow connection. A page never holds over 2,000.
    #[schema(value_type = Option<u64>, minimum = 1)]
    pub limit: Option<NonZeroU64>,
    #[serde(borrow)]
    #[schema(schema_with = schema::changes_input, required = false)]
    pub changes: Option<Pushed<'a>>,
}

/// Rows by the name of their table.
#[derive(Default)]
pub struct Pushed<'a>(pub BTreeMap<String, Vec<&'a RawValue>>);

impl Pushed<'_> {
    pub fn has_too_many_rows(&self) -> bool {
        self.0.values().map(Vec::len).sum::<usize>() > MAX_REQUEST_ROWS
    }
}

// The two visitors stop collecting at the limits, so that megabytes of tiny items take no memory.

impl<'de: 'a, 'a> Deserialize<'de> for Pushed<'a> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_map(Pushed::default())
    }
}

impl<'de: 'a, 'a> Visitor<'de> for Pushed<'a> {
    type Value = Self;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("rows by table")
    }

    fn visit_map<A: MapAccess<'de>>(mut self, mut map: A) -> Result<Self, A::Error> {
        while let Some(name) = map.next_key::<String>()? {
            if self.0.len() == MAX_TABLES || name.len() > MAX_TABLE_NAME_BYTES {
                return Err(Error::custom("names tables that do not exist"));
            }
            let rows = map.next_value::<Option<Rows>>()?.unwrap_or_default();
            if self.0.insert(name, rows.0).is_some() {
                return Err(Error::custom("names a table twice"));
            }
        }
        Ok(self)
    }
}

#[derive(Default)]
struct Rows<'a>(Vec<&'a RawValue>);

impl<'de> Deserialize<'de> for Rows<'de> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_seq(Rows::default())
    }
}

impl<'de> Visitor<'de> for Rows<'de> {
    type Value = Self;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("a list of rows")
    }

    fn visit_seq<A: SeqAccess<'de>>(mut self, mut items: A) -> Result<Self, A::Error> {
        while let Some(row) = items.next_element()? {
            if self.0.len() <= MAX_REQUEST_ROWS {
                self.0.push(row);
            }
        }
        Ok(self)
    }
}
