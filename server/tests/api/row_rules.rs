use chrono::{Days, Utc};
use serde_json::{Value, json};

use crate::support::{
    TestServer,
    rows::{self, row},
};

fn days_ahead(days: u64) -> String {
    (Utc::now().date_naive() + Days::new(days)).to_string()
}

#[test]
fn a_bad_row_is_refused_alone_and_its_field_is_named() {
    let server = TestServer::start();
    let person = server.register();
    let faults = [
        ("checkins", "energy", json!(6)),
        ("checkins", "energy", json!(0)),
        ("checkins", "mood", json!(2.5)),
        ("checkins", "mood", json!("3")),
        ("checkins", "recovery", json!(3)),
        ("checkins", "kind", json!("noon")),
        ("checkins", "id", json!("7")),
        ("checkins", "localDate", json!("2026-02-30")),
        ("checkins", "localDate", json!("2026-3-4")),
        ("checkins", "localDate", json!("1899-12-31")),
        // Four, since midnight may pass while the test runs.
        ("checkins", "localDate", json!(days_ahead(4))),
        ("checkins", "updatedAt", json!("2026-03-04 07:00")),
        ("checkins", "updatedAt", Value::Null),
        ("goals", "text", json!("x".repeat(121))),
        ("reflections", "text", json!("🌙".repeat(1001))),
        ("reflections", "text", json!("a\0b")),
        ("tags", "name", json!("  ")),
        ("tags", "name", json!("x".repeat(41))),
        ("taglogs", "tagId", json!(person.id)),
        ("healthdays", "sleepMinutes", json!(1441)),
        ("healthdays", "steps", json!(-1)),
        ("healthdays", "hrvMs", json!(1000.5)),
        ("scores", "value", json!(101)),
        ("scores", "factors", json!([{ "key": "\0", "points": 1 }])),
        ("insights", "pattern", json!("x".repeat(501))),
        ("insights", "topic", json!("\0")),
        ("settings", "dayStart", json!("24:00")),
        ("settings", "morningReminder", json!("7:30")),
        ("settings", "country", json!("gb")),
    ];
    for (table, field, value) in faults {
        let mut changes = rows::one_of_each();
        changes[table].as_array_mut().unwrap().push(row(table, json!({ field: value })));
        let answer = person.sync(&Value::Null, changes);
        let [rejection] = &answer["rejected"].as_array().unwrap()[..] else {
            panic!("{table} {field} {value}")
        };
        assert_eq!((&rejection["table"], &rejection["index"]), (&json!(table), &json!(1)));
        assert!(rejection["reason"].as_str().unwrap().starts_with(field), "{rejection}");
        assert_eq!(answer["changes"], rows::one_of_each());
    }
}

#[test]
fn rows_at_their_limits_are_kept() {
    let server = TestServer::start();
    let person = server.register();
    let changes = json!({
        "goals": [row("goals", json!({ "text": "🌙".repeat(120), "localDate": "1900-01-01" }))],
        "reflections": [row("reflections", json!({ "text": "🌙".repeat(1000), "localDate": days_ahead(2) }))],
        "tags": [row("tags", json!({ "name": "🌙".repeat(40) }))],
        "healthdays": [row("healthdays", json!({ "sleepMinutes": 1440, "steps": 1_000_000, "hrvMs": 0.1 + 0.2 }))],
    });
    let answer = person.push(changes.clone());
    for (table, rows) in changes.as_object().unwrap() {
        assert_eq!(answer["changes"][table], *rows);
    }
}

#[test]
fn rows_that_are_empty_misshapen_or_of_no_table_are_refused_alone() {
    let server = TestServer::start();
    let person = server.register();
    let unrated = row("checkins", json!({ "energy": null, "mood": null }));
    let body = json!({ "changes": {
        "checkins": [unrated, null, 7, [], {}, "DEEP", row("checkins", json!({}))],
        "reflections": [row("reflections", json!({ "text": "HALF" }))],
        "users": [{ "role": "admin" }],
    }});
    let body = body
        .to_string()
        .replace("HALF", r"\ud83d")
        .replace(r#""DEEP""#, &("[".repeat(50_000) + &"]".repeat(50_000)));
    let answer = person.send("POST", "/sync", body.as_bytes()).ok();
    assert_eq!(answer["rejected"].as_array().unwrap().len(), 8);
    assert_eq!(answer["changes"]["checkins"], rows::one_of_each()["checkins"]);
}
