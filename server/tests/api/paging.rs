use std::collections::BTreeSet;

use serde_json::{Value, json};

use crate::support::{
    Person, TestServer,
    rows::{self, reflections},
    side_by_side,
};

fn dates(rows: &Value) -> Vec<String> {
    rows.as_array().unwrap().iter().map(|row| row["localDate"].as_str().unwrap().to_owned()).collect()
}

/// Pulls until there is no more, moving `cursor` along, and returns each page's dates.
fn pull(person: &Person, cursor: &mut Value) -> Vec<Vec<String>> {
    let mut pages = Vec::new();
    loop {
        let answer = person.sync(cursor, json!({}));
        assert_eq!(answer["reset"], false);
        *cursor = answer["cursor"].clone();
        pages.push(dates(&answer["changes"]["reflections"]));
        if answer["more"] == false {
            return pages;
        }
    }
}

#[test]
fn pulls_and_listings_turn_the_page_after_2000_rows() {
    let server = TestServer::start();
    let person = server.register();
    let path = format!("/users/{}/reflections", person.id);
    let page_sizes = || pull(&person, &mut Value::Null).iter().map(Vec::len).collect::<Vec<_>>();

    person.push(reflections(1..2001, "x"));
    assert_eq!(page_sizes(), [2000]);
    assert_eq!(person.get(&path).ok()["next"], Value::Null);

    person.push(reflections(0..1, "x"));
    assert_eq!(page_sizes(), [2000, 1]);
    let first = person.get(&path).ok();
    let second = person.get(&format!("{path}?after={}", first["next"].as_str().unwrap())).ok();
    assert_eq!(
        [dates(&first["rows"]), dates(&second["rows"])].concat(),
        (0..2001).map(rows::day).collect::<Vec<_>>()
    );
    assert_eq!(second["next"], Value::Null);
}

#[test]
fn a_page_of_long_rows_ends_early() {
    let server = TestServer::start();
    let person = server.register();
    person.push(reflections(0..600, &"🌙".repeat(1000)));
    let pages = pull(&person, &mut Value::Null);
    assert_eq!((pages.len(), pages.concat().len()), (3, 600));
}

#[test]
fn a_long_journal_is_not_walked_for_each_row_when_most_are_short() {
    let mut server = TestServer::start();
    let person = server.register();
    server.database.execute(
        "ALTER TABLE entries SET (autovacuum_enabled = off);
         SET session_replication_role = replica;
         INSERT INTO entries SELECT gen_random_uuid(), 1, now(), true, 'settings', 'settings', '{}'
         FROM generate_series(1, 1000);
         ANALYZE entries",
    );
    person.push(reflections(0..500, "b wins the tie"));
    person.push(reflections(0..500, "a loses it"));

    // A connection reports its counts as it ends.
    server.stop();
    let others = "SELECT pid FROM pg_stat_activity WHERE usename = current_database()";
    while !server.database.query(others).is_empty() {}
    let read =
        server.database.query("SELECT sum(idx_tup_read) FROM pg_stat_user_indexes WHERE relname = 'entries'");
    assert!((1_000..10_000).contains(&read[0]["sum"].as_i64().unwrap()), "{read:?}");
}

#[test]
fn a_device_that_pulls_during_other_devices_pushes_misses_nothing() {
    let server = TestServer::start();
    let person = server.register();
    let (mut cursor, mut seen) = (Value::Null, BTreeSet::new());
    std::thread::scope(|scope| {
        // Batches of different sizes, so that a slow commit would be overtaken by a quick one.
        let writers = scope.spawn(|| {
            side_by_side(4, |device| {
                for start in (0..10).map(|round| (device * 10 + round) * 100) {
                    person.push(reflections(start..start + 1 + device * 13, "x"));
                }
            })
        });
        while !writers.is_finished() {
            seen.extend(pull(&person, &mut cursor).concat());
        }
    });
    seen.extend(pull(&person, &mut cursor).concat());
    assert_eq!(seen.len(), 10 * (1 + 14 + 27 + 40));
    assert!(pull(&person, &mut cursor).concat().is_empty());
}

#[test]
fn a_cursor_is_reset_only_if_the_database_never_held_what_it_saw() {
    let server = TestServer::start();
    let person = server.register();
    let before_backup = person.push(reflections(0..2, "kept"))["cursor"].clone();
    let for_each_table = |statement: &str| {
        for table in ["users", "sessions", "journals", "journal_runs", "entries"] {
            server.database.execute(&statement.replace("{table}", table));
        }
    };
    for_each_table("CREATE TABLE saved_{table} AS TABLE {table}");
    let after_backup = person.push(reflections(2..4, "lost"))["cursor"].clone();
    server.database.execute("TRUNCATE users CASCADE");
    for_each_table("INSERT INTO {table} TABLE saved_{table}");
    let resets =
        || [&before_backup, &after_backup].map(|cursor| person.sync(cursor, json!({}))["reset"].clone());
    assert_eq!(resets(), [false, true]);

    // Another device takes the counter past the old cursor.
    person.push(reflections(10..20, "new"));
    assert_eq!(resets(), [false, true]);

    let restarted = person.sync(&after_backup, reflections(2..4, "lost"));
    assert_eq!(dates(&restarted["changes"]["reflections"]).len(), 14);
    assert_eq!(person.sync(&restarted["cursor"], json!({}))["reset"], false);
}

#[test]
fn a_device_can_ask_for_smaller_pages_but_not_for_larger_ones() {
    let server = TestServer::start();
    let person = server.register();
    person.push(rows::reflections(0..2_000, "first"));
    person.push(rows::reflections(2_000..2_004, "more"));
    let page =
        |cursor: &Value, limit: Value| person.post("/sync", json!({ "cursor": cursor, "limit": limit }));
    let size =
        |page: &Value| (page["changes"]["reflections"].as_array().unwrap().len(), page["more"] == true);

    let first = page(&Value::Null, json!(3)).ok();
    assert_eq!(size(&first), (3, true));
    let second = page(&first["cursor"], json!(u64::MAX)).ok();
    assert_eq!(size(&second), (2_000, true));
    assert_eq!(size(&page(&second["cursor"], json!(1)).ok()), (1, false));
    for limit in [json!(0), json!(-1), json!(1.5), json!("3")] {
        let refused = page(&Value::Null, limit);
        assert_eq!((refused.failure(), refused.field()), ((400, "invalid_request"), &json!("limit")));
    }
}
