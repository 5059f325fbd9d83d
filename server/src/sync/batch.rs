//! Turns pushed rows into entries to merge and a list of refusals.

use std::collections::BTreeMap;

use chrono::TimeDelta;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    keys::Key,
    request::Pushed,
    rows::{Defaults, Row},
    table::{Table, WithRow},
    values::{Clock, Stamp},
};
use crate::http::{Fault, parse, parse_valid};

/// A stamp further ahead than this comes from a wrong clock, and would otherwise win for years.
const CLOCK_TOLERANCE: TimeDelta = TimeDelta::hours(1);

/// A row that was not stored. The rest of its request was.
#[derive(Serialize, ToSchema)]
pub struct Rejection {
    pub table: String,
    /// The row's place in its table's list, from 0.
    pub index: usize,
    /// The field at fault, a colon, and what is wrong.
    pub reason: String,
}

/// One version of a row. The fields are in the order that decides between two versions.
#[derive(PartialEq, PartialOrd)]
pub struct Version {
    claimed_stamp: Stamp,
    pub deleted: bool,
    /// A JSON object with everything but `updatedAt`.
    pub fields: String,
    pub stamp: Stamp,
    pub tag: Option<String>,
}

impl Version {
    pub fn is_restamped(&self) -> bool {
        self.stamp != self.claimed_stamp
    }
}

pub struct Entry {
    pub version: Version,
    /// Where rows with this key stood in the request.
    pub indexes: Vec<usize>,
}

#[derive(Default)]
pub struct Batch {
    pub entries: BTreeMap<(Table, String), Entry>,
    pub rejected: Vec<Rejection>,
}

impl Batch {
    pub fn read(pushed: Pushed, user_id: Uuid, clock: &Clock) -> Self {
        let mut batch = Self::default();
        for (name, rows) in pushed.0 {
            let table = Table::named(&name);
            for (index, row) in rows.into_iter().enumerate() {
                let read = table.ok_or_else(|| Fault::new("table", "does not exist")).and_then(|table| {
                    let (key, version) =
                        table.with_row(ReadRow { json: row.get(), table, user_id, clock })?;
                    Ok(((table, key), version))
                });
                match read {
                    Ok((key, version)) => batch.add(key, version, index),
                    Err(fault) => {
                        batch.rejected.push(Rejection {
                            table: name.clone(),
                            index,
                            reason: fault.to_string(),
                        });
                    }
                }
            }
        }
        batch
    }

    fn add(&mut self, key: (Table, String), version: Version, index: usize) {
        match self.entries.get_mut(&key) {
            None => drop(self.entries.insert(key, Entry { version, indexes: vec![index] })),
            Some(entry) => {
                entry.indexes.push(index);
                if version > entry.version {
                    entry.version = version;
                }
            }
        }
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Envelope {
    updated_at: Stamp,
    deleted: Option<bool>,
}

#[derive(Serialize)]
struct Tombstone<K> {
    deleted: bool,
    #[serde(flatten)]
    key: K,
}

struct ReadRow<'a> {
    json: &'a str,
    table: Table,
    user_id: Uuid,
    clock: &'a Clock,
}

impl WithRow for ReadRow<'_> {
    type Output = Result<(String, Version), Fault>;

    fn run<R: Row>(self) -> Self::Output {
        let Self { json, table, user_id, clock } = self;
        let Envelope { updated_at: claimed_stamp, deleted } = parse(json.as_bytes())?;
        let far_ahead = claimed_stamp.time() > clock.now.time() + CLOCK_TOLERANCE;
        let stamp = if far_ahead { clock.now } else { claimed_stamp };
        let deleted = deleted == Some(true);

        let (key, fields, tag) = if deleted {
            let key: R::Key = parse_valid(json.as_bytes(), clock)?;
            (key.text(), serde_json::to_string(&Tombstone { deleted, key }), None)
        } else {
            let mut row: R = parse_valid(json.as_bytes(), clock)?;
            let key = row.key()?;
            // An insight's date can come from its `createdAt`, which nothing has limited so far.
            key.validate_with(clock).map_err(|_| Fault::new("localDate", "is more than two days ahead"))?;
            let key = key.text();
            row.complete(&Defaults { user_id, table: table.name(), key: &key, created_at: stamp })?;
            (key, serde_json::to_string(&row), row.tag().map(|id| id.to_string()))
        };
        let fields = fields.expect("a row has only text keys and finite numbers");
        Ok((key, Version { claimed_stamp, deleted, fields, stamp, tag }))
    }
}
