//! Accounts and rows as 0.1.0 left them.

use argon2::{Argon2, password_hash::PasswordHasher};
use serde_json::{Value, json};

use crate::support::{PASSWORD, Person, TestDatabase, TestServer, side_by_side};

const EMAIL: &str = "ada@example.com";
const SECRET: &str = "derived from the new password";
const REFLECTIONS: usize = 5_001;

fn start_on_released_database() -> TestServer {
    let database = TestDatabase::create();
    database.migrate_up_to(6);
    let hash = Argon2::default().hash_password(PASSWORD.as_bytes()).unwrap();
    database.execute(&format!(
        r#"INSERT INTO users VALUES (gen_random_uuid(), '{EMAIL}', '{hash}');
           INSERT INTO journals SELECT id FROM users;
           INSERT INTO entries SELECT id, n, now(), false, 'reflections', lpad(n::text, 5, '0'), '{{"n":' || n || '}}'
           FROM users, generate_series(1, {REFLECTIONS}) n;
           INSERT INTO entries SELECT id, 0, now(), true, name, 'a', '{{"deleted":true}}'
           FROM users, unnest('{{scores, tags}}'::text[]) name"#
    ));
    TestServer::start_on(database, &[])
}

fn upgrade(server: &TestServer) -> impl Fn(&str, &str) -> crate::support::Answer + Sync + use<> {
    let client = server.client();
    move |old, keys| {
        client.post(
            "/auth/upgrade",
            json!({ "email": EMAIL, "oldPassword": old, "password": SECRET, "keys": keys }),
        )
    }
}

fn readable_rows(person: &Person) -> Vec<Value> {
    let (mut rows, mut after) = (Vec::new(), Some(String::new()));
    while let Some(start) = after {
        let page = person.get(&format!("/account/readable-rows?after={start}")).ok();
        rows.extend(page["rows"].as_array().unwrap().clone());
        after = page["next"].as_str().map(str::to_owned);
    }
    rows
}

#[test]
fn an_upgrade_needs_the_old_password_ends_its_sessions_and_happens_once() {
    let server = start_on_released_database();
    let (client, upgrade) = (server.client(), upgrade(&server));
    let old_device = Person::new(server.client(), EMAIL.into(), &client.login(EMAIL, PASSWORD).ok());
    assert_eq!(client.get("/config").ok()["upgradesDue"], true);
    assert_eq!(upgrade("a wrong guess", "wrapped").failure(), (401, "invalid_credentials"));

    assert_eq!(side_by_side(3, |_| upgrade(PASSWORD, "wrapped").status), [200; 3]);
    assert_eq!([PASSWORD, SECRET].map(|old| upgrade(old, "other").status), [401; 2]);
    assert_eq!([PASSWORD, SECRET].map(|password| client.login(EMAIL, password).status), [401, 200]);
    assert_eq!(old_device.get("/account").failure(), (401, "session_ended"));
    assert_eq!(client.get("/config").ok()["upgradesDue"], false);
}

#[test]
fn readable_rows_outlast_a_reset_and_go_only_when_their_owner_erases_them() {
    let server = start_on_released_database();
    let link = server.run(&["reset-link", EMAIL]);
    let token = link.split_once("#token=").unwrap().1;
    server.client().post("/auth/reset", json!({ "token": token, "password": SECRET })).ok();
    assert_eq!(upgrade(&server)(SECRET, "wrapped").status, 401);
    let other = server.register();
    assert!(readable_rows(&other).is_empty());
    other.delete("/account/readable-rows").ok();

    let person = Person::new(server.client(), EMAIL.into(), &server.client().login(EMAIL, SECRET).ok());
    let reflections = (1..=REFLECTIONS).map(|n| json!({ "table": "reflections", "row": { "n": n } }));
    let tombstone = json!({ "table": "tags", "row": { "deleted": true } });
    assert!(readable_rows(&person) == reflections.chain([tombstone]).collect::<Vec<_>>());
    assert_eq!(person.get("/account/keys").ok()["readableRows"], true);

    person.delete("/account/readable-rows").ok();
    assert_eq!(person.get("/account/keys").ok()["readableRows"], false);
    assert!(server.database.query("SELECT key FROM readable_rows").is_empty());
}
