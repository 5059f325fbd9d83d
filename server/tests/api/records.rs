use serde_json::{Value, json};

use crate::support::{
    TestServer,
    records::{JOURNAL, day, days, keys_of, record, sealed},
    side_by_side,
};

fn codes(answer: &Value) -> Value {
    answer["rejected"].as_array().unwrap().iter().map(|item| json!([item["index"], item["code"]])).collect()
}

#[test]
fn a_record_is_replaced_only_by_a_writer_who_names_its_version() {
    let server = TestServer::start();
    let person = server.register();
    let first = person.push(json!([record("settings", None, "one")]));
    assert_eq!(first["records"], json!([{ "key": "settings", "version": 1, "sealed": sealed("one") }]));
    let second = person.sync(&first["cursor"], json!([record("settings", Some(1), "two")]));
    assert_eq!(second["records"], json!([{ "key": "settings", "version": 2, "sealed": sealed("two") }]));

    for base in [None, Some(1), Some(3)] {
        let stale = person.sync(&second["cursor"], json!([record("settings", base, "lost")]));
        assert_eq!((&stale["conflicts"], &stale["records"]), (&json!(["settings"]), &second["records"]));
        assert_eq!((&stale["cursor"], &stale["more"]), (&second["cursor"], &json!(false)));
    }
    let mixed = person.sync(
        &first["cursor"],
        json!([record("gone", Some(1), "x"), record("settings", None, "x"), record("new", None, "x")]),
    );
    assert_eq!(mixed["conflicts"], json!(["gone", "settings"]));
    assert_eq!(keys_of(&mixed["records"]), ["settings", "new"]);
}

#[test]
fn of_writers_who_race_from_one_version_exactly_one_wins() {
    let server = TestServer::start();
    let person = server.register();
    for base in [None, Some(1)] {
        let answers =
            side_by_side(6, |n| person.sync(&Value::Null, json!([record("settings", base, &n.to_string())])));
        assert_eq!(answers.iter().filter(|answer| answer["conflicts"] == json!([])).count(), 1);
        assert!(answers.iter().all(|answer| answer["records"] == answers[0]["records"]));
    }
}

#[test]
fn a_bad_record_is_refused_alone() {
    let server = TestServer::start();
    let person = server.register();
    let mib = "x".repeat(1024 * 1024);
    let answer = person.sync(
        &Value::Null,
        json!([
            record("a", None, &mib),
            record("b", None, &format!("{mib}x")),
            record("a", None, "twice"),
            record("Day/1", None, "x"),
            record(&"k".repeat(65), None, "x"),
            { "key": "c", "sealed": "not base64" },
            { "key": "d", "base": "one", "sealed": sealed("x") },
            record("e", None, ""),
            7,
            record(&"k".repeat(64), None, "x"),
        ]),
    );
    let invalid = (2..9).map(|index| json!([index, "invalid"]));
    assert_eq!(codes(&answer), [json!([1, "too_large"])].into_iter().chain(invalid).collect::<Value>());
    assert_eq!(keys_of(&json!(person.records())), ["a".to_owned(), "k".repeat(64)]);
}

#[test]
fn a_full_account_takes_edits_that_do_not_grow_it() {
    let server = TestServer::start();
    let person = server.register();
    person.push(days(0..1, "first"));
    server.database.execute("UPDATE journals SET bytes = 512 * 1024 * 1024 - 300");
    let answer = person.sync(&Value::Null, days(1..3, "only one fits"));
    assert_eq!(codes(&answer), json!([[1, "account_full"]]));
    let elsewhere = person.post("/sync", json!({ "journal": JOURNAL, "records": days(0..1, "x") })).ok();
    assert_eq!(codes(&elsewhere), json!([[0, "account_full"]]));

    server.database.execute("UPDATE journals SET bytes = bytes + 1000");
    person.push(json!([record(&day(0), Some(1), "edit")]));
}

#[test]
fn a_journal_counts_the_bytes_that_it_holds() {
    let server = TestServer::start();
    let person = server.register();
    person.push(days(0..3, &"x".repeat(20_000)));
    person.push(json!([record(&day(0), Some(1), "short"), record(&day(1), Some(2), &"x".repeat(30_000))]));
    assert_eq!(server.database.query("SELECT bytes FROM journals"), [json!({ "bytes": 50_005 + 3 * 256 })]);
}

#[test]
fn journals_are_kept_apart_and_can_be_erased() {
    let server = TestServer::start();
    let person = server.register();
    let named = |cursor: &Value, records| {
        person.post("/sync", json!({ "journal": JOURNAL, "cursor": cursor, "records": records })).ok()
    };
    let default_cursor = person.push(json!([record("settings", None, "default")]))["cursor"].clone();
    let cursor = named(&Value::Null, days(3..6, "named"))["cursor"].clone();
    assert_eq!(named(&default_cursor, json!([]))["reset"], true);
    assert_eq!(
        person.get("/account/keys").ok()["journals"],
        json!([
            { "id": "0".repeat(32), "records": 1, "firstDate": null, "lastDate": null },
            { "id": JOURNAL, "records": 3, "firstDate": "2000-01-04", "lastDate": "2000-01-06" },
        ])
    );
    let listed = person.get(&format!("/users/{}/records?journal={JOURNAL}", person.id)).ok();
    assert_eq!(listed["rows"], json!(person.records()[1..]));

    for _ in 0..2 {
        person.delete(&format!("/account/journals/{JOURNAL}")).ok();
    }
    assert_eq!(person.records().len(), 1);
    assert_eq!(named(&cursor, days(0..1, "x"))["reset"], true);
    named(&Value::Null, days(0..9, "made again"));
    assert_eq!(named(&cursor, json!([]))["reset"], true);
}

#[test]
fn an_account_has_at_most_20_journals() {
    let server = TestServer::start();
    let person = server.register();
    let answers = side_by_side(24, |n| {
        codes(
            &person.post("/sync", json!({ "journal": format!("{n:032x}"), "records": days(0..1, "x") })).ok(),
        )
    });
    assert_eq!(answers.iter().filter(|&codes| codes == &json!([[0, "account_full"]])).count(), 4);
    assert_eq!(person.records().len(), 20);
}

#[test]
fn the_sync_of_the_first_release_is_told_to_upgrade() {
    let server = TestServer::start();
    let answer = server.register().post("/sync", json!({ "cursor": "v1.0.0.0", "changes": {} }));
    assert_eq!(answer.failure(), (400, "upgrade_needed"));
}
