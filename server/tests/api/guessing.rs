use serde_json::json;

use crate::support::{Client, PASSWORD, TestServer, side_by_side};

fn behind_proxy() -> TestServer {
    TestServer::start_with(&[("BURNOUT_TRUSTED_PROXIES", "127.0.0.1")])
}

fn from(server: &TestServer, address: &str) -> Client {
    server.client().with_header("x-forwarded-for", address)
}

#[test]
fn ten_wrong_passwords_stop_the_guesser_for_a_while_but_not_the_owner() {
    let server = behind_proxy();
    let (person, guesser) = (server.register(), from(&server, "192.0.2.1"));
    let statuses = side_by_side(14, |_| guesser.login(&person.email, "a wrong guess").status);
    assert_eq!(statuses.iter().filter(|&&status| status == 401).count(), 10);

    let refused = guesser.login(&person.email, PASSWORD);
    assert_eq!(refused.failure(), (429, "rate_limited"));
    assert!((1..=900).contains(&refused.header("retry-after").parse().unwrap()));
    from(&server, "192.0.2.2").login(&person.email, PASSWORD).ok();

    server.database.execute("UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'");
    guesser.login(&person.email, PASSWORD).ok();
}

#[test]
fn right_passwords_use_up_nothing() {
    let server = TestServer::start();
    let (person, client) = (server.register(), server.client());
    assert_eq!(side_by_side(14, |_| client.login(&person.email, PASSWORD).status), [200; 14]);
}

#[test]
fn a_forged_forwarding_header_buys_no_more_guesses() {
    let server = TestServer::start();
    let person = server.register();
    let guess = |n| from(&server, &format!("192.0.2.{n}")).login(&person.email, "a wrong guess").status;
    assert_eq!((1..=11).map(guess).collect::<Vec<_>>()[9..], [401, 429]);
}

#[test]
fn guesses_from_many_addresses_are_limited_and_the_owner_still_gets_in_from_a_place_of_their_own() {
    let server = behind_proxy();
    let (person, home) = (server.register(), from(&server, "198.51.100.1"));
    home.refresh(&person.refresh_token).ok();
    server.client().login(&person.email, "a wrong guess");
    server.database.execute("UPDATE rate_limits SET used = 99");
    assert_eq!(from(&server, "192.0.2.1").login(&person.email, "a wrong guess").status, 401);
    assert_eq!(from(&server, "192.0.2.2").login(&person.email, PASSWORD).status, 429);
    assert_eq!(home.login(&person.email, "a wrong guess").status, 429);
    home.login(&person.email, PASSWORD).ok();
}

#[test]
fn repeating_a_refused_sign_in_uses_up_nothing_of_the_offices() {
    let server = behind_proxy();
    let (person, office) = (server.register(), from(&server, "192.0.2.1"));
    server.database.execute("DELETE FROM rate_limits");
    (0..40).for_each(|_| drop(office.login(&person.email, "a wrong guess")));
    assert_eq!(server.database.query("SELECT max(used) FROM rate_limits"), [json!({ "max": 11 })]);
}

#[test]
fn after_a_flood_from_an_office_colleagues_get_in_and_guesses_are_fewer() {
    let server = behind_proxy();
    let (person, target, office) = (server.register(), server.register(), from(&server, "192.0.2.1"));
    office.login(&server.register().email, "a wrong guess");
    server.database.execute("UPDATE rate_limits SET used = 3000");

    assert_eq!(office.login(&person.email, "a slip").status, 429);
    (0..5).for_each(|_| drop(office.login(&person.email, PASSWORD).ok()));
    (0..3).for_each(|_| drop(office.login(&target.email, "a wrong guess")));
    assert_eq!(office.login(&target.email, PASSWORD).status, 429);
}

#[test]
fn someone_elses_guesses_do_not_stop_a_signed_in_owner() {
    let server = TestServer::start();
    let person = server.register();
    assert!((0..11).any(|_| server.client().login(&person.email, "a wrong guess").status == 429));
    person.post("/auth/verify", json!({ "password": PASSWORD })).ok();
    person.post("/auth/password", json!({ "currentPassword": PASSWORD, "newPassword": PASSWORD })).ok();
}

#[test]
fn a_colleagues_guesses_do_not_hold_up_a_device_whose_session_has_ended() {
    let server = TestServer::start();
    let (person, colleague, office) = (server.register(), server.register(), server.client());
    let body = json!({ "email": person.email, "password": PASSWORD, "cookie": true });
    let signed_in = office.post("/auth/login", body);
    let browser = office.with_header("cookie", signed_in.header("set-cookie").split(';').next().unwrap());
    person.post("/auth/logout-all", json!({})).ok();
    let with_token = |token: &str, password| {
        office.post(
            "/auth/login",
            json!({ "email": person.email, "password": password, "refreshToken": token }),
        )
    };
    (0..10).for_each(|_| drop(office.login(&person.email, "a wrong guess")));

    assert_eq!(with_token(&colleague.refresh_token, PASSWORD).status, 429);
    browser.login(&person.email, PASSWORD).ok();
    with_token(&person.refresh_token, PASSWORD).ok();
    let guesses: Vec<_> =
        (0..11).map(|_| with_token(&person.refresh_token, "a wrong guess").status).collect();
    assert_eq!(guesses[9..], [401, 429]);
}

#[test]
fn an_office_of_500_can_sign_up_from_one_address_but_not_without_end() {
    // The second is behind a proxy that nobody has declared.
    for server in [behind_proxy(), TestServer::start()] {
        let office = from(&server, "192.0.2.1");
        let invitation = server.run(&["invitation-link"]);
        let join = |email| {
            let body = json!({ "email": email, "password": PASSWORD, "invitation": invitation });
            office.post("/auth/register", body).status
        };
        assert_eq!(join("first@example.com"), 200);
        // As if 500 people had each needed three tries.
        server.database.execute("UPDATE rate_limits SET used = used * 1500");
        assert_eq!(join("last@example.com"), 200);
        server.database.execute("UPDATE rate_limits SET used = 2000");
        assert_eq!(join("flood@example.com"), 429);
    }
}

#[test]
fn an_undeclared_proxy_is_reported_once() {
    let mut server = TestServer::start();
    (0..3).for_each(|_| drop(from(&server, "192.0.2.1").login("ada@example.com", PASSWORD)));
    assert_eq!(server.stop().join("\n").matches("BURNOUT_TRUSTED_PROXIES").count(), 1);
}

#[test]
fn a_stolen_session_cannot_guess_the_password_either() {
    let server = TestServer::start();
    let person = server.register();
    let body = json!({ "currentPassword": "a wrong guess", "newPassword": PASSWORD });
    let statuses: Vec<_> = (0..11).map(|_| person.post("/auth/password", body.clone()).status).collect();
    assert_eq!(statuses[9..], [403, 429]);
}
