use serde_json::json;

use crate::support::{PASSWORD, TestServer, side_by_side};

#[test]
fn a_new_account_is_signed_in_and_empty() {
    let server = TestServer::start();
    assert_eq!(server.client().get("/config").ok()["mail"], false);
    let person = server.register();
    let account = person.get("/account").ok();
    assert_eq!((&account["userId"], &account["email"]), (&json!(person.id), &json!(person.email)));
    assert_eq!((&account["role"], &account["org"]), (&json!("member"), &json!(null)));
    assert!(person.records().is_empty());
}

#[test]
fn addresses_ignore_case_and_outer_spaces() {
    let server = TestServer::start();
    let register =
        |email| server.client().post("/auth/register", json!({ "email": email, "password": PASSWORD }));
    let made = register(" Ada@Example.com ").ok();
    assert_eq!(server.client().login("ADA@example.COM\n", PASSWORD).ok()["userId"], made["userId"]);
    assert_eq!(register("ada@example.com").failure(), (409, "email_taken"));
    for email in
        ["", "ada", "ada@", "a da@example.com", "ada@example.com\r\nBcc: b@example.com", "a\0@example.com"]
    {
        let answer = register(email);
        assert_eq!(
            (answer.failure(), answer.field()),
            ((400, "invalid_request"), &json!("email")),
            "{email}"
        );
    }
}

#[test]
fn signing_up_twice_at_once_makes_one_account() {
    let server = TestServer::start();
    let (client, body) = (server.client(), json!({ "email": "ada@example.com", "password": PASSWORD }));
    let mut statuses = side_by_side(4, |_| client.post("/auth/register", body.clone()).status);
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409]);
}

#[test]
fn without_mail_an_unknown_address_is_told_from_a_wrong_password() {
    let server = TestServer::start();
    let person = server.register();
    assert_eq!(server.client().login("nobody@example.com", PASSWORD).failure(), (401, "unknown_account"));
    assert_eq!(server.client().login(&person.email, "wrong").failure(), (401, "invalid_credentials"));
}

#[cfg(target_os = "linux")]
#[test]
fn a_rush_of_sign_ups_takes_no_more_memory_than_a_few() {
    let server = TestServer::start();
    let client = server.client();
    for round in 0..3 {
        side_by_side(30, |n| {
            let body = json!({ "email": format!("{round}-{n}@example.com"), "password": PASSWORD });
            while client.post("/auth/register", body.clone()).body["error"]["code"] == "busy" {}
        });
    }
    assert_eq!(server.database.query("SELECT count(*) FROM users"), [json!({ "count": 90 })]);
    let status = std::fs::read_to_string(format!("/proc/{}/status", server.pid())).unwrap();
    let peak_kb: u32 =
        status.split("VmHWM:").nth(1).unwrap().split_whitespace().next().unwrap().parse().unwrap();
    assert!(peak_kb < 150_000, "{peak_kb} kB");
}
