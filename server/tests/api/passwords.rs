use serde_json::json;

use crate::support::{PASSWORD, TestServer};

const NEW_PASSWORD: &str = "tea and toast at midnight";

fn reset_token(server: &TestServer, email: &str) -> String {
    let link = server.run(&["reset-link", email]);
    link.trim().split_once("/app/reset-password#token=").unwrap().1.split('&').next().unwrap().to_owned()
}

#[test]
fn a_password_has_12_to_256_characters_of_any_kind() {
    let server = TestServer::start();
    for (length, status) in [(11, 400), (12, 200), (256, 200), (257, 400)] {
        let body = json!({ "email": format!("{length}@example.com"), "password": "🌙".repeat(length) });
        let answer = server.client().post("/auth/register", body);
        assert_eq!(answer.status, status, "{length}");
        assert_eq!(answer.field() == "password", status == 400);
    }
}

#[test]
fn a_password_is_stored_as_argon2id_and_matches_however_its_accents_are_typed() {
    let server = TestServer::start();
    let body = json!({ "email": "ada@example.com", "password": "caf\u{e9} by the river" });
    server.client().post("/auth/register", body).ok();
    server.client().login("ada@example.com", "cafe\u{301} by the river").ok();
    assert_eq!(server.database.tables_holding("$argon2id$v=19$m=19456,t=2,p=1$"), ["users"]);
    assert!(server.database.tables_holding("by the river").is_empty());
}

#[test]
fn changing_the_password_needs_the_old_one_and_ends_other_sessions() {
    let server = TestServer::start();
    let here = server.register();
    let elsewhere = server.sign_in(&here);
    let change =
        |current, new| here.post("/auth/password", json!({ "currentPassword": current, "newPassword": new }));

    assert_eq!(change("wrong", NEW_PASSWORD).failure(), (403, "wrong_password"));
    assert_eq!(change(PASSWORD, "short").field(), "newPassword");
    elsewhere.get("/account").ok();

    change(PASSWORD, NEW_PASSWORD).ok();
    here.get("/account").ok();
    assert_eq!(elsewhere.get("/account").failure(), (401, "session_ended"));
    assert_eq!(server.client().login(&here.email, PASSWORD).status, 401);
    server.client().login(&here.email, NEW_PASSWORD).ok();
}

#[test]
fn a_reset_link_works_once_and_ends_every_session_and_other_link() {
    let server = TestServer::start();
    let person = server.register();
    let (token, spare) = (reset_token(&server, &person.email), reset_token(&server, &person.email));
    let reset = |token: &str| {
        server.client().post("/auth/reset", json!({ "token": token, "password": NEW_PASSWORD }))
    };
    assert!(server.database.tables_holding(&token[32..]).is_empty());

    for wrong in ["", "é".repeat(40).as_str(), &token[..32], &format!("{token}0")] {
        assert_eq!(reset(wrong).failure(), (400, "invalid_code"));
    }
    reset(&token).ok();
    assert_eq!(reset(&token).failure(), (400, "invalid_code"));
    assert_eq!(reset(&spare).failure(), (400, "invalid_code"));
    assert_eq!(person.get("/account").failure(), (401, "session_ended"));
    server.client().login(&person.email, NEW_PASSWORD).ok();
}

#[test]
fn someone_who_locked_themselves_out_can_sign_in_straight_after_a_reset() {
    let server = TestServer::start();
    let (person, client) = (server.register(), server.client());
    assert!((0..11).any(|_| client.login(&person.email, "was it this one?").status == 429));
    let token = reset_token(&server, &person.email);
    client.post("/auth/reset", json!({ "token": token, "password": NEW_PASSWORD })).ok();
    client.login(&person.email, NEW_PASSWORD).ok();
}

#[test]
fn a_reset_link_expires() {
    let server = TestServer::start();
    let token = reset_token(&server, &server.register().email);
    server.database.execute("UPDATE password_resets SET expires_at = expires_at - interval '61 minutes'");
    let answer = server.client().post("/auth/reset", json!({ "token": token, "password": NEW_PASSWORD }));
    assert_eq!(answer.failure(), (400, "invalid_code"));
}
