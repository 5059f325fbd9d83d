//! Valid rows, for tests to push or to spoil.

use chrono::{Days, NaiveDate};
use serde_json::{Value, json};

pub const DATE: &str = "2026-03-04";
pub const STAMP: &str = "2026-03-04T07:00:00.000Z";
pub const LATER: &str = "2026-03-04T08:00:00.000Z";
pub const ID: &str = "0b9f6c1e-52d4-4c57-9d0e-3f6a1b7c8d90";

/// One row for each table, with every field, as it also comes back.
pub fn one_of_each() -> Value {
    let rows = json!({
        "checkins": { "id": ID, "localDate": DATE, "kind": "morning", "energy": 4, "mood": 3, "sleep": null,
            "day": null, "recovery": null, "createdAt": STAMP },
        "goals": { "id": ID, "localDate": DATE, "text": "Leave on time", "done": true },
        "reflections": { "id": ID, "localDate": DATE, "text": "A \"long\" day,\n'); -- \\ 😮‍💨" },
        "tags": { "id": ID, "name": "Late meeting", "kind": "drainer", "archived": false },
        "taglogs": { "id": ID, "tagId": ID, "localDate": DATE },
        "healthdays": { "localDate": DATE, "sleepMinutes": 395, "steps": 7210, "exerciseMinutes": null,
            "hrvMs": 41.2, "hrvMethod": "sdnn" },
        "scores": { "localDate": DATE, "value": 48, "band": "watch", "trend": "unknown",
            "factors": [{ "key": "energy", "points": -21 }] },
        "insights": { "id": ID, "localDate": DATE, "createdAt": STAMP, "pattern": "Three short nights",
            "suggestion": "Wind down earlier", "state": "dismissed", "topic": "lowSleep", "suggestionId": "wind-down",
            "evidence": "early", "dismissedOn": DATE },
        "settings": { "timezone": "Europe/London", "dayStart": "15:00", "morningReminder": "16:30",
            "eveningReminder": null, "healthLinked": true, "onboarded": true, "country": "GB" },
    });
    let stamped = |row: &Value| json!([with(row, json!({ "updatedAt": STAMP }))]);
    rows.as_object().unwrap().iter().map(|(table, row)| (table.clone(), stamped(row))).collect()
}

pub fn row(table: &str, changes: Value) -> Value {
    with(&one_of_each()[table][0], changes)
}

pub fn with(row: &Value, changes: Value) -> Value {
    let mut row = row.clone();
    row.as_object_mut().unwrap().extend(changes.as_object().unwrap().clone());
    row
}

pub fn reflection(date: &str, text: &str, stamp: &str) -> Value {
    json!({ "id": ID, "localDate": date, "text": text, "updatedAt": stamp })
}

pub fn tombstone(date: &str, stamp: &str) -> Value {
    json!({ "localDate": date, "deleted": true, "updatedAt": stamp })
}

/// Distinct dates in the past, in order.
pub fn day(index: usize) -> String {
    (NaiveDate::from_ymd_opt(2000, 1, 1).unwrap() + Days::new(index as u64)).to_string()
}

pub fn reflections(days: std::ops::Range<usize>, text: &str) -> Value {
    json!({ "reflections": days.map(|index| reflection(&day(index), text, STAMP)).collect::<Vec<_>>() })
}
