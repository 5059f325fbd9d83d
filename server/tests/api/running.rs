use serde_json::json;

use crate::support::{
    PASSWORD, TestServer,
    records::{days, sealed},
};

fn complaint(server: &TestServer, name: &str, value: &str) -> String {
    let output = server.command().env(name, value).output().unwrap();
    let text = String::from_utf8(output.stderr).unwrap();
    assert!(!output.status.success() && text.lines().count() == 1, "{text}");
    text
}

#[test]
fn a_bad_setting_or_taken_port_is_explained_in_one_line() {
    let server = TestServer::start();
    assert!(complaint(&server, "PORT", &server.port.to_string()).contains("already in use"));
    for (name, value) in [
        ("PORT", "eighty"),
        ("BURNOUT_TOKEN_SECRET", "short"),
        ("BURNOUT_DATA_DIR", ""),
        ("BURNOUT_TRUSTED_PROXIES", "the proxy"),
        ("BURNOUT_PUBLIC_URL", "example.com"),
        ("BURNOUT_PUBLIC_URL", "https://example.com/checkin/"),
        ("BURNOUT_WEB_DIR", "no such folder"),
        ("DATABASE_URL", "postgres"),
    ] {
        assert!(complaint(&server, name, value).contains(name));
    }
}

#[test]
fn the_committed_description_is_current() {
    let committed = include_str!("../../openapi.json").trim_end();
    assert!(committed == burnout_server::routes::description(), "run: cargo run -- openapi > openapi.json");
}

#[test]
fn logs_hold_nothing_personal_even_at_debug_level() {
    let mut server = TestServer::start_with(&[("RUST_LOG", "debug")]);
    let person = server.register();
    person.push(days(0..1, "Late meeting"));
    person.records();
    person.post("/sync", json!({ "cursor": "Late meeting" }));
    person.get("/account").ok();

    let log = server.stop().join("\n");
    assert!(log.contains("/users/{userId}/"));
    for private in [
        &person.email,
        &person.id,
        &person.access_token,
        &person.refresh_token,
        PASSWORD,
        "Late meeting",
        &sealed("Late meeting"),
    ] {
        assert!(!log.contains(private), "{private}");
    }
}

#[test]
fn a_database_restored_without_its_grants_works_after_a_start() {
    let mut server = TestServer::start();
    let person = server.register();
    server.database.execute("REVOKE ALL ON ALL TABLES IN SCHEMA public FROM pg_database_owner");
    server.restart();
    server.sign_in(&person).push(days(0..1, "x"));
}

#[test]
fn expired_counts_are_removed_and_live_ones_kept() {
    let mut server = TestServer::start();
    server.database.execute(
        "INSERT INTO rate_limits VALUES ('a', 1, now() - interval '1 second'), ('b', 2, now() + interval '1 hour')",
    );
    server.restart();
    assert_eq!(server.database.query("SELECT used FROM rate_limits"), [json!({ "used": 2 })]);
}

#[test]
fn records_can_be_partitioned_with_no_change_to_the_server() {
    let mut server = TestServer::start();
    let person = server.register();
    let cursor = person.push(days(0..1, "x"))["cursor"].clone();
    let script = include_str!("../../operations/partition-records.sql");
    server.database.execute(&format!("SET ROLE {}; {script}", server.database.name));
    server.restart();

    let person = server.sign_in(&person);
    assert_eq!(person.sync(&cursor, days(1..2, "x"))["reset"], false);
    assert_eq!(person.records().len(), 2);
    person.delete("/account").ok();
    assert!(server.database.query("SELECT key FROM records").is_empty());
}
