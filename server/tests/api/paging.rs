use std::collections::BTreeSet;

use serde_json::{Value, json};

use crate::support::{
    Person, TestServer,
    records::{day, days, keys_of, record},
    side_by_side,
};

/// Pulls until there is no more, moving `cursor` along, and returns each page's keys.
fn pull(person: &Person, cursor: &mut Value) -> Vec<Vec<String>> {
    let mut pages = Vec::new();
    loop {
        let answer = person.sync(cursor, json!([]));
        assert_eq!(answer["reset"], false);
        *cursor = answer["cursor"].clone();
        pages.push(keys_of(&answer["records"]));
        if answer["more"] == false {
            return pages;
        }
    }
}

fn list(person: &Person) -> Vec<Vec<String>> {
    let (mut pages, mut after) = (Vec::new(), Some(String::new()));
    while let Some(start) = after {
        let page = person.get(&format!("/users/{}/records?after={start}", person.id)).ok();
        pages.push(keys_of(&page["rows"]));
        after = page["next"].as_str().map(str::to_owned);
    }
    pages
}

fn sizes(pages: Vec<Vec<String>>) -> Vec<usize> {
    pages.iter().map(Vec::len).collect()
}

#[test]
fn pulls_and_listings_turn_the_page_after_1000_records() {
    let server = TestServer::start();
    let person = server.register();
    let mut from_empty = person.push(json!([]))["cursor"].clone();
    person.push(days(1..1001, "x"));
    assert_eq!([sizes(pull(&person, &mut Value::Null)), sizes(list(&person))], [[1000], [1000]]);

    person.push(days(0..1, "x"));
    assert_eq!(sizes(pull(&person, &mut Value::Null)), [1000, 1]);
    assert_eq!(sizes(pull(&person, &mut from_empty)), [1000, 1]);
    assert_eq!(list(&person).concat(), (0..1001).map(day).collect::<Vec<_>>());
}

#[test]
fn a_page_of_long_records_ends_at_2_mib() {
    let server = TestServer::start();
    let person = server.register();
    person.push(days(0..10, &"x".repeat(512 * 1024)));
    assert_eq!([sizes(pull(&person, &mut Value::Null)), sizes(list(&person))], [[4, 4, 2], [4, 4, 2]]);
    let stale = person.sync(&Value::Null, days(0..10, "x"));
    assert_eq!(stale["conflicts"].as_array().unwrap().len(), 10);
    assert_eq!((keys_of(&stale["records"]), &stale["more"]), ((0..4).map(day).collect(), &json!(true)));
}

#[test]
fn a_first_pull_brings_the_newest_days_first_and_then_what_changed_meanwhile() {
    let server = TestServer::start();
    let person = server.register();
    person.push(json!([record("settings", None, "x")]));
    person.push(days(0..4, "x"));
    let first = person.post("/sync", json!({ "limit": 2 })).ok();
    assert_eq!(keys_of(&first["records"]), ["settings".into(), day(3)]);

    person.push(json!([
        record(&day(1), Some(3), "y"),
        record(&day(3), Some(5), "y"),
        record("tags/a", None, "y")
    ]));
    let rest = pull(&person, &mut first["cursor"].clone());
    assert_eq!(rest, [vec![day(2), day(0)], vec![day(1), day(3), "tags/a".into()]]);
}

#[test]
fn a_long_journal_is_not_walked_for_each_record_when_most_are_short() {
    let mut server = TestServer::start();
    let person = server.register();
    server.database.execute(
        "ALTER TABLE records SET (autovacuum_enabled = off);
         SET session_replication_role = replica;
         INSERT INTO records SELECT gen_random_uuid(), gen_random_uuid(), 1, 'settings', 'x'
         FROM generate_series(1, 1000);
         ANALYZE records",
    );
    let mut cursor = person.push(days(0..500, "first"))["cursor"].clone();
    for index in 0..50 {
        let edit = record(&day(index), Some(index as i64 + 1), "second");
        cursor = person.sync(&cursor, json!([edit]))["cursor"].clone();
    }

    // A connection reports its counts as it ends.
    server.stop();
    let others = "SELECT pid FROM pg_stat_activity WHERE usename = current_database()";
    while !server.database.query(others).is_empty() {}
    let read =
        server.database.query("SELECT sum(idx_tup_read) FROM pg_stat_user_indexes WHERE relname = 'records'");
    assert!((500..2_000).contains(&read[0]["sum"].as_i64().unwrap()), "{read:?}");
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
                    person.push(days(start..start + 1 + device * 13, "x"));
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
    let before_backup = person.push(days(0..2, "kept"))["cursor"].clone();
    let for_each_table = |statement: &str| {
        for table in ["users", "sessions", "journals", "journal_runs", "records"] {
            server.database.execute(&statement.replace("{table}", table));
        }
    };
    for_each_table("CREATE TABLE saved_{table} AS TABLE {table}");
    let after_backup = person.push(days(2..4, "lost"))["cursor"].clone();
    server.database.execute("TRUNCATE users CASCADE");
    for_each_table("INSERT INTO {table} TABLE saved_{table}");
    let resets =
        || [&before_backup, &after_backup].map(|cursor| person.sync(cursor, json!([]))["reset"].clone());
    assert_eq!(resets(), [false, true]);

    // Another device takes the counter past the old cursor.
    person.push(days(10..20, "new"));
    assert_eq!(resets(), [false, true]);

    let restarted = person.sync(&after_backup, days(2..4, "lost"));
    assert_eq!(
        (keys_of(&restarted["records"]).len(), &restarted["conflicts"]),
        (12, &json!([day(2), day(3)]))
    );
    let healed = person.sync(&restarted["cursor"], days(2..4, "lost"));
    assert_eq!((&healed["reset"], keys_of(&healed["records"])), (&json!(false), vec![day(2), day(3)]));
}

#[test]
fn a_cursor_that_cannot_be_read_starts_the_pull_again() {
    let server = TestServer::start();
    let person = server.register();
    person.push(days(0..1, "x"));
    for cursor in ["yesterday", "v1.0.0.0", "v2.5.4.0.", "v2.0.0.0.\0"] {
        let answer = person.sync(&json!(cursor), days(1..2, "x"));
        assert_eq!((&answer["reset"], keys_of(&answer["records"])), (&json!(true), vec![day(0)]), "{cursor}");
    }
}

#[test]
fn a_device_can_ask_for_smaller_pages_but_not_for_larger_ones() {
    let server = TestServer::start();
    let person = server.register();
    person.push(days(0..1_000, "first"));
    person.push(days(1_000..1_004, "more"));
    let page =
        |cursor: &Value, limit: Value| person.post("/sync", json!({ "cursor": cursor, "limit": limit }));
    let size = |page: &Value| (page["records"].as_array().unwrap().len(), page["more"] == true);

    let first = page(&Value::Null, json!(3)).ok();
    assert_eq!(size(&first), (3, true));
    let second = page(&first["cursor"], json!(u64::MAX)).ok();
    assert_eq!(size(&second), (1_000, true));
    assert_eq!(size(&page(&second["cursor"], json!(1)).ok()), (1, false));
    for limit in [json!(0), json!(-1), json!(1.5), json!("3")] {
        let refused = page(&Value::Null, limit);
        assert_eq!((refused.failure(), refused.field()), ((400, "invalid_request"), &json!("limit")));
    }
}
