use std::fs;

use serde_json::json;

use crate::{
    sessions::access_token_expiring,
    support::{PASSWORD, TestServer, records::days, side_by_side},
};

#[test]
fn deletion_leaves_no_trace_in_any_table_and_spares_other_people() {
    let server = TestServer::start();
    let (person, other) = (server.register(), server.register());
    person.push(days(0..1, "x"));
    other.push(days(0..1, "x"));
    person.post("/account/keys", json!({ "keys": "wrapped" })).ok();
    server.run(&["reset-link", &person.email]);
    server.client().login(&person.email, "a wrong guess");
    assert!(server.database.tables_holding(&person.id).len() >= 6);

    assert_eq!(person.delete("/account").status, 204);
    assert_eq!(server.database.tables_holding(&person.id), [""; 0]);
    assert_eq!(server.database.tables_holding(&person.email), [""; 0]);
    assert_eq!(other.records().len(), 1);

    let again =
        server.client().post("/auth/register", json!({ "email": person.email, "password": PASSWORD })).ok();
    assert_ne!(again["userId"], json!(person.id));
    assert!(server.sign_in(&person).records().is_empty());
}

#[test]
fn every_column_that_names_a_person_is_cleared_by_deleting_them() {
    let server = TestServer::start();
    let left_behind = server.database.query(
        "WITH RECURSIVE cleared (relation, attribute) AS (
           SELECT attrelid, attnum FROM pg_attribute WHERE attrelid = 'users'::regclass AND attname = 'id'
           UNION
           SELECT conrelid, conkey[array_position(confkey, attribute)] FROM pg_constraint JOIN cleared
             ON confrelid = relation AND attribute = ANY (confkey) AND confdeltype IN ('c', 'n')
         )
         SELECT relname, attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
         WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND attname ~ '(user_id|_by)$'
           AND NOT EXISTS (SELECT FROM cleared WHERE relation = attrelid AND attribute = attnum)",
    );
    assert_eq!(json!(left_behind), json!([]));
}

#[test]
fn every_token_of_a_deleted_account_says_so() {
    let server = TestServer::start();
    let person = server.register();
    let other_device = server.sign_in(&person);
    person.delete("/account").ok();

    let expired = server.client().with_token(&access_token_expiring(&other_device, 1));
    assert_eq!(expired.post("/sync", json!({})).failure(), (401, "account_deleted"));
    let other =
        server.client().post("/auth/register", json!({ "email": person.email, "password": PASSWORD })).ok();
    let still_says_so = || {
        let asked = server.client().post("/auth/deleted", json!({ "userIds": [other["userId"], person.id] }));
        assert_eq!(asked.ok()["deleted"], json!([person.id]));
        assert_eq!(other_device.post("/sync", json!({})).failure(), (401, "account_deleted"));
        assert_eq!(server.client().refresh(&other_device.refresh_token).failure(), (401, "account_deleted"));
    };
    still_says_so();
    // As on a server that does not share the data folder.
    fs::remove_dir_all(&server.data_dir).unwrap();
    still_says_so();
}

#[test]
fn an_account_that_is_merely_missing_is_not_called_deleted() {
    let server = TestServer::start();
    let person = server.register();
    server.database.execute("DELETE FROM users");
    assert_eq!(
        server.client().post("/auth/deleted", json!({ "userIds": [person.id] })).ok()["deleted"],
        json!([])
    );
    assert_eq!(person.post("/sync", json!({})).failure(), (401, "session_ended"));
    assert_eq!(server.client().refresh(&person.refresh_token).failure(), (401, "session_ended"));
}

#[test]
fn nothing_is_deleted_if_the_deletion_cannot_be_listed() {
    let server = TestServer::start();
    let person = server.register();
    person.push(days(0..1, "x"));
    fs::remove_dir_all(&server.data_dir).unwrap();
    assert_eq!(person.delete("/account").failure(), (503, "unavailable"));
    assert_eq!(person.records().len(), 1);
}

#[test]
fn syncs_that_race_with_deletion_leave_nothing() {
    let server = TestServer::start();
    let person = server.register();
    side_by_side(5, |device| {
        if device == 0 {
            person.push(days(20..220, "first"));
            return drop(person.delete("/account").ok());
        }
        loop {
            let answer = person.post("/sync", json!({ "records": days(0..20, "racing") }));
            if answer.status != 200 {
                return assert_eq!(answer.failure(), (401, "account_deleted"));
            }
        }
    });
    assert_eq!(server.database.tables_holding(&person.id), [""; 0]);
}

#[test]
fn a_deleted_account_that_comes_back_under_a_running_server_cannot_sign_in() {
    let server = TestServer::start();
    let person = server.register();
    server.database.execute("CREATE SCHEMA backup; CREATE TABLE backup.users AS TABLE users");
    person.delete("/account").ok();
    server.database.execute("INSERT INTO users TABLE backup.users; DELETE FROM deletion_marks");

    assert_eq!(server.client().login(&person.email, PASSWORD).failure(), (401, "unknown_account"));
    assert_eq!(server.database.tables_holding(&person.id), [""; 0]);
}
