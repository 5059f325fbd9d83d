use std::{
    io::{Read, Write},
    net::TcpStream,
};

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

#[test]
fn a_proxy_in_front_of_a_server_for_this_machine_opens_nothing() {
    let mut server = TestServer::start();
    let known = server.register().email;
    for (name, value) in [
        ("x-forwarded-for", "192.0.2.1"),
        ("x-forwarded-for", "127.0.0.1, 192.0.2.1"),
        ("x-forwarded-for", "unknown"),
        ("forwarded", "for=192.0.2.1"),
        ("x-real-ip", "192.0.2.1"),
        ("host", "checkin.example.com"),
        ("origin", "https://checkin.example.com"),
    ] {
        let visitor = server.client().with_header(name, value);
        assert_eq!(visitor.get("/config").ok()["invitationNeeded"], true, "{name}: {value}");
        for email in [&known, "nobody@example.com"] {
            let sign_up = visitor.post("/auth/register", json!({ "email": email, "password": PASSWORD }));
            assert_eq!(sign_up.failure(), (403, "invitation_needed"));
            assert_eq!(visitor.login(email, "a wrong guess").failure(), (401, "invalid_credentials"));
        }
    }

    // As nginx asks, when it is told nothing but where the server is.
    let (mut nginx, mut answer) = (TcpStream::connect(("127.0.0.1", server.port)).unwrap(), String::new());
    nginx.write_all(b"GET /config HTTP/1.0\r\nHost: 127.0.0.1\r\n\r\n").unwrap();
    nginx.read_to_string(&mut answer).unwrap();
    assert!(answer.contains(r#""invitationNeeded":true"#), "{answer}");

    let owner =
        server.client().with_header("host", "localhost:8080").with_header("origin", "http://[::1]:8080");
    assert_eq!(owner.login("nobody@example.com", PASSWORD).failure(), (401, "unknown_account"));
    assert_eq!(server.stop().join("\n").matches("BURNOUT_PUBLIC_URL").count(), 1);
}
