//! One record from a device that is up to date, which the server stores together with other people's.

use actix_web::rt::System;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, Connection, PgConnection};

use crate::support::{
    Person, TestServer,
    records::{JOURNAL, day, days, keys_of, record},
    side_by_side,
};

/// A person with one record, and their cursor.
fn up_to_date(server: &TestServer) -> (Person, Value) {
    let person = server.register();
    let cursor = person.push(days(0..1, "first"))["cursor"].clone();
    (person, cursor)
}

#[test]
fn many_peoples_saves_each_reach_their_own_journal_without_a_full_sync() {
    let server = TestServer::start();
    let people = side_by_side(12, |_| up_to_date(&server));
    let rename = |from, to| server.database.execute(&format!("ALTER FUNCTION {from} RENAME TO {to}"));
    rename("sync_records", "out_of_reach");
    let cursors = side_by_side(people.len(), |index| {
        let (person, mut cursor) = (&people[index].0, people[index].1.clone());
        for version in 2..12 {
            // A morning makes the day's record, and the evening replaces it.
            let (base, text) =
                ((version % 2 == 1).then_some(version - 1), person.id.repeat(version as usize));
            let sent = record(&day(version as usize / 2), base, &text);
            let answer = person.sync(&cursor, json!([sent]));
            assert_eq!(
                answer["records"],
                json!([{ "key": sent["key"], "version": version, "sealed": sent["sealed"] }])
            );
            cursor = answer["cursor"].clone();
        }
        cursor
    });
    rename("out_of_reach", "sync_records");

    for ((person, _), cursor) in people.iter().zip(cursors) {
        let all = person.push(json!([]));
        assert_eq!((&all["cursor"], keys_of(&all["records"]).len()), (&cursor, 6));
        assert_eq!(all["records"][0]["sealed"], record("", None, &person.id.repeat(11))["sealed"]);
    }
    let miscounted = "SELECT FROM journals j WHERE bytes <> (SELECT sum(record_bytes(sealed)) FROM records WHERE user_id = j.user_id)";
    assert!(server.database.query(miscounted).is_empty());
}

#[test]
fn of_devices_that_race_from_one_cursor_exactly_one_wins() {
    let server = TestServer::start();
    let (person, cursor) = up_to_date(&server);
    let answers =
        side_by_side(8, |n| person.sync(&cursor, json!([record(&day(0), Some(1), &n.to_string())])));
    assert_eq!(answers.iter().filter(|answer| answer["conflicts"] == json!([])).count(), 1);
    assert!(answers.iter().all(|answer| answer["records"] == answers[0]["records"]));
}

#[test]
fn a_save_needs_room_and_a_session() {
    let server = TestServer::start();
    let (person, cursor) = up_to_date(&server);
    person.post("/sync", json!({ "journal": JOURNAL, "records": days(0..1, "x") })).ok();
    let fill = |bytes| {
        server.database.execute(&format!("UPDATE journals SET bytes = {bytes} WHERE id = '{JOURNAL}'"))
    };
    fill(512 * 1024 * 1024 - 300);
    assert_eq!(person.sync(&cursor, days(1..2, "x"))["rejected"][0]["code"], "account_full");
    fill(0);
    person.post("/auth/logout-all", json!({})).ok();
    let late = person.post("/sync", json!({ "cursor": cursor, "records": days(1..2, "x") }));
    assert_eq!(late.failure(), (401, "session_ended"));
    assert_eq!(server.sign_in(&person).records().len(), 2);
}

#[test]
fn a_locked_journal_holds_up_nobody_else() {
    let server = TestServer::start();
    let people = side_by_side(9, |_| up_to_date(&server));
    let save = |index: usize| keys_of(&people[index].0.sync(&people[index].1, days(1..2, "x"))["records"]);
    let system = System::new();
    let mut holder = system.block_on(PgConnection::connect(&server.database.superuser_url())).unwrap();
    let lock = format!("BEGIN; SELECT FROM journals WHERE user_id = '{}' FOR UPDATE", people[8].0.id);
    system.block_on(sqlx::raw_sql(AssertSqlSafe(lock)).execute(&mut holder)).unwrap();
    std::thread::scope(|scope| {
        let held = scope.spawn(|| save(8));
        let waiting =
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        while server.database.query(waiting).is_empty() {}
        assert_eq!(side_by_side(8, save), vec![[day(1)]; 8]);
        system.block_on(holder.close()).unwrap();
        assert_eq!(held.join().unwrap(), [day(1)]);
    });
}
