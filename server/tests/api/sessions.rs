use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{EncodingKey, Header, dangerous::insecure_decode_claims};
use serde_json::{Value, json};

use crate::support::{Answer, PASSWORD, Person, TestServer, side_by_side};

fn next_token(answer: Answer) -> String {
    answer.ok()["refreshToken"].as_str().unwrap().to_owned()
}

/// The person's access token as the server would have signed it, with another expiry.
pub fn access_token_expiring(person: &Person, expiry: i64) -> String {
    let key = Hmac::<sha2::Sha256>::new_from_slice(TestServer::TOKEN_SECRET.as_bytes()).unwrap();
    let key = key.chain_update("token\0access").finalize().into_bytes();
    let mut claims: Value = insecure_decode_claims(&person.access_token).unwrap();
    claims["exp"] = expiry.into();
    jsonwebtoken::encode(&Header::default(), &claims, &EncodingKey::from_secret(&key).unwrap()).unwrap()
}

#[test]
fn only_an_unexpired_access_token_from_this_server_is_taken() {
    let server = TestServer::start();
    let person = server.register();
    let claims: Value = insecure_decode_claims(&person.access_token).unwrap();
    let expiry = claims["exp"].as_i64().unwrap();
    assert_eq!((&claims["sub"], expiry - claims["iat"].as_i64().unwrap()), (&json!(person.id), 900));
    server.client().with_token(&access_token_expiring(&person, expiry + 1)).get("/account").ok();

    let foreign =
        jsonwebtoken::encode(&Header::default(), &claims, &EncodingKey::from_secret(b"other").unwrap());
    // The header is {"alg":"none"}.
    let unsigned = format!("eyJhbGciOiJub25lIn0.{}.", person.access_token.split('.').nth(1).unwrap());
    let expired = access_token_expiring(&person, expiry - 901);
    for token in ["", "nonsense", &foreign.unwrap(), &unsigned, &expired, &person.refresh_token] {
        assert_eq!(server.client().with_token(token).get("/account").failure(), (401, "token_expired"));
    }
    assert_eq!(server.client().refresh(&person.access_token).failure(), (401, "session_ended"));
}

#[test]
fn a_lost_answer_can_be_asked_for_again_even_days_later() {
    let server = TestServer::start();
    let (person, client) = (server.register(), server.client());
    let lost = next_token(client.refresh(&person.refresh_token));
    assert_ne!(lost, person.refresh_token);
    server.database.execute("UPDATE sessions SET refreshed_at = now() - interval '30 days'");

    let retried = side_by_side(4, |_| next_token(client.refresh(&person.refresh_token)));
    assert!(retried.iter().all(|token| *token == lost));
    client.refresh(&lost).ok();
}

#[test]
fn a_replayed_older_token_ends_that_session_only() {
    let server = TestServer::start();
    let (person, client) = (server.register(), server.client());
    let other_device = server.sign_in(&person);
    let current = next_token(client.refresh(&next_token(client.refresh(&person.refresh_token))));

    assert_eq!(client.refresh(&person.refresh_token).failure(), (401, "session_ended"));
    assert_eq!(client.refresh(&current).failure(), (401, "session_ended"));
    assert_eq!(person.post("/sync", json!({})).failure(), (401, "session_ended"));
    client.refresh(&other_device.refresh_token).ok();
}

#[test]
fn a_session_unused_for_a_year_ends() {
    let server = TestServer::start();
    let person = server.register();
    server.database.execute("UPDATE sessions SET refreshed_at = now() - interval '366 days'");
    assert_eq!(server.client().refresh(&person.refresh_token).failure(), (401, "session_ended"));
}

#[test]
fn the_database_holds_no_refresh_token() {
    let server = TestServer::start();
    let person = server.register();
    let claims: Value = insecure_decode_claims(&person.refresh_token).unwrap();
    assert!(server.database.tables_holding(claims["secret"].as_str().unwrap()).is_empty());
    assert_eq!(server.database.tables_holding(claims["sid"].as_str().unwrap()), ["sessions"]);
}

#[test]
fn signing_out_stops_one_device_and_signing_out_everywhere_stops_all() {
    let server = TestServer::start();
    let (first, stranger) = (server.register(), server.register());
    let (second, third) = (server.sign_in(&first), server.sign_in(&first));
    let is_signed_out = |device: &Person| {
        device.get(&format!("/users/{}/records", device.id)).failure() == (401, "session_ended")
            && server.client().refresh(&device.refresh_token).failure() == (401, "session_ended")
    };

    for _ in 0..2 {
        server.client().post("/auth/logout", json!({ "refreshToken": first.refresh_token })).ok();
    }
    assert!(is_signed_out(&first));
    second.send("POST", "/auth/logout-all", b"").ok();
    assert!(is_signed_out(&second) && is_signed_out(&third));
    stranger.get("/account").ok();
}

#[test]
fn a_browser_keeps_its_refresh_token_in_a_cookie_that_scripts_cannot_read() {
    let server = TestServer::start_with(&[("BURNOUT_PUBLIC_URL", "https://checkin.example.com")]);
    let body = json!({ "email": "ada@example.com", "password": PASSWORD, "cookie": true,
        "invitation": server.run(&["invitation-link"]) });
    let made = server.client().post("/auth/register", body);
    for attribute in ["HttpOnly", "SameSite=Strict", "Secure", "Path=/auth"] {
        assert!(made.header("set-cookie").split("; ").any(|part| part == attribute), "{attribute}");
    }
    let browser_after = |answer: &Answer| {
        server.client().with_header("cookie", answer.header("set-cookie").split(';').next().unwrap())
    };

    let refreshed = browser_after(&made).send("POST", "/auth/refresh", b"");
    assert_ne!(refreshed.header("set-cookie"), made.header("set-cookie"));
    for answer in [&made, &refreshed] {
        assert!(answer.body["accessToken"].is_string() && answer.body.get("refreshToken").is_none());
    }
    let browser = browser_after(&refreshed);
    assert!(browser.post("/auth/logout", json!({})).header("set-cookie").contains("Max-Age=0"));
    assert_eq!(browser.post("/auth/refresh", json!({})).failure(), (401, "session_ended"));
}

#[test]
fn a_cookie_bound_to_a_key_refreshes_only_with_it_and_signs_out_without() {
    let server = TestServer::start();
    let body = json!({ "email": "ada@example.com", "password": PASSWORD, "cookie": true, "key": "right" });
    let cookie_of = |answer: Answer| answer.header("set-cookie").split(';').next().unwrap().to_owned();
    let browser = |cookie: &str| server.client().with_header("cookie", cookie);
    let with_key = |cookie: &str| browser(cookie).post("/auth/refresh", json!({ "key": "right" }));
    let first = cookie_of(server.client().post("/auth/register", body));
    let cookie = cookie_of(with_key(&first));

    let token = cookie.split_once('=').unwrap().1;
    for body in [json!({}), json!({ "key": "wrong" }), json!({ "refreshToken": token })] {
        assert_eq!(browser(&cookie).post("/auth/refresh", body).failure(), (401, "session_ended"));
    }
    with_key(&cookie).ok();
    browser(&cookie).post("/auth/logout", json!({}));
    assert_eq!(with_key(&cookie).failure(), (401, "session_ended"));
}

#[test]
fn two_stores_on_one_host_do_not_share_a_cookie() {
    let other_secret = [("BURNOUT_TOKEN_SECRET", "the secret of another store, such as the demo")];
    let [one, other] = [TestServer::start(), TestServer::start_with(&other_secret)].map(|server| {
        let answer = server.client().post("/auth/logout", json!({}));
        answer.header("set-cookie").split_once('=').unwrap().0.to_owned()
    });
    assert_ne!(one, other);
}
