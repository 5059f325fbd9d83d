use serde_json::{Value, json};

use crate::support::{PASSWORD, TestServer};

const PUBLIC: (&str, &str) = ("BURNOUT_PUBLIC_URL", "https://checkin.example.com");

#[test]
fn only_a_server_that_others_can_reach_and_that_has_no_mail_needs_an_invitation() {
    let needs = |settings: &[_]| {
        TestServer::start_with(settings).client().get("/config").ok()["invitationNeeded"] == true
    };
    assert!(needs(&[PUBLIC]) && needs(&[("HOST", "0.0.0.0")]));
    assert!(!needs(&[]) && !needs(&[("BURNOUT_PUBLIC_URL", "http://localhost:8080")]));
    assert!(!needs(&[PUBLIC, ("SMTP_URL", "smtp://127.0.0.1:1"), ("MAIL_FROM", "a@example.com")]));
}

#[test]
fn without_an_invitation_nobody_can_sign_up_or_learn_who_has() {
    let server = TestServer::start_with(&[PUBLIC]);
    let client = server.client();
    let ask = |path, email, invitation: Value| {
        let password = if invitation.is_null() { "a wrong guess" } else { PASSWORD };
        let body = json!({ "email": email, "password": password, "invitation": invitation,
            "oldPassword": password, "keys": email, "code": "000000" });
        client.post(path, body)
    };
    let link = server.run(&["invitation-link"]);
    assert!(link.starts_with("https://checkin.example.com/#invitation="));
    ask("/auth/register", "ada@example.com", json!(link)).ok();

    for path in ["/auth/register", "/auth/confirm", "/auth/login", "/auth/upgrade", "/auth/reset/request"] {
        let [known, unknown] =
            ["ada@example.com", "nobody@example.com"].map(|email| ask(path, email, Value::Null));
        assert_eq!((known.status, known.body), (unknown.status, unknown.body), "{path}");
    }

    let replacement = server.run(&["invitation-link", "--new"]);
    for stale in [&link, "", "="] {
        assert_eq!(
            ask("/auth/register", "bo@example.com", json!(stale)).failure(),
            (403, "invitation_needed")
        );
    }
    let token = replacement.trim().split_once('=').unwrap().1;
    assert!(server.database.tables_holding(token).is_empty());
    ask("/auth/register", "bo@example.com", json!(token)).ok();
}
