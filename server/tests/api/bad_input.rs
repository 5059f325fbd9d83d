use std::{
    io::{BufRead, BufReader, Write},
    net::TcpStream,
};

use serde_json::{Value, json};

use crate::support::{
    TestServer,
    rows::{self, reflections},
};

fn awkward_values() -> Vec<Value> {
    let texts = [
        "",
        "\0",
        "'; DROP TABLE users; --",
        "+262143-01-01",
        "9999-12-31T23:59:60-23:59",
        "0000-01-01T00:00:00Z",
    ];
    let others = json!([null, true, -1, 1e308, u64::MAX, [], [[]], {}, "é".repeat(2000)]);
    texts.into_iter().map(Value::from).chain(others.as_array().unwrap().clone()).collect()
}

#[test]
fn no_value_in_any_field_of_any_row_fails_the_request() {
    let server = TestServer::start();
    let person = server.register();
    for (table, rows) in rows::one_of_each().as_object().unwrap() {
        let fields = rows[0].as_object().unwrap().keys().map(String::as_str).chain(["deleted", "mergedInto"]);
        let spoiled: Vec<_> = fields
            .flat_map(|field| {
                awkward_values().into_iter().map(move |value| rows::with(&rows[0], json!({ field: value })))
            })
            .collect();
        let answer = person.sync(&Value::Null, json!({ table: spoiled }));
        assert!(!answer["rejected"].as_array().unwrap().is_empty());
    }
}

/// Walks the published description, so that an endpoint added later is covered.
#[test]
fn no_body_gives_a_500_at_any_endpoint() {
    let server = TestServer::start();
    let api = server.client().get("/openapi.json").ok();
    for (path, item) in api["paths"].as_object().unwrap() {
        let reference = &item["post"]["requestBody"]["content"]["application/json"]["schema"]["$ref"];
        let Some(schema) = reference.as_str().and_then(|reference| api.pointer(&reference[1..])) else {
            continue;
        };
        let person = server.register();
        for malformed in [&b"{"[..], b"[]", b"null", b"\xff\xfe", b"{}{}", "[".repeat(10_000).as_bytes()] {
            assert_eq!(person.send("POST", path, malformed).failure(), (400, "invalid_request"), "{path}");
        }
        for field in schema["properties"].as_object().unwrap().keys() {
            for value in awkward_values() {
                let mut body = json!({ "email": person.email, "password": "a wrong password", "code": "000000",
                    "token": "0", "currentPassword": "wrong", "newPassword": "a new password" });
                body[field] = value;
                let answer = person.post(path, body);
                assert!(answer.status < 300 || answer.failure().0 < 500, "{path} {field}: {}", answer.body);
            }
        }
    }
}

#[test]
fn a_malformed_request_names_its_field() {
    let server = TestServer::start();
    let person = server.register();
    let cases = [
        ("/sync", json!({ "cursor": "yesterday" }), "cursor"),
        ("/sync", json!({ "cursor": "v1.5.4.0" }), "cursor"),
        ("/sync", json!({ "cursor": 5 }), "cursor"),
        ("/sync", json!({ "changes": [] }), "changes"),
        ("/sync", json!({ "changes": { "goals": {} } }), "changes.goals"),
        ("/auth/login", json!({ "email": person.email }), "password"),
    ];
    for (path, body, field) in cases {
        let answer = person.post(path, body);
        assert_eq!((answer.failure(), answer.field()), ((400, "invalid_request"), &json!(field)));
    }
    assert_eq!(person.get(&format!("/users/{}/goals?after=%00", person.id)).field(), "after");
}

#[test]
fn unknown_paths_and_methods_have_the_error_shape() {
    let server = TestServer::start();
    assert_eq!(server.client().get("/nothing").failure(), (404, "not_found"));
    let wrong_method = server.client().get("/sync");
    assert_eq!((wrong_method.failure(), wrong_method.header("allow")), ((405, "invalid_request"), "POST"));
}

#[test]
fn a_batch_past_2000_rows_is_refused_whole() {
    let server = TestServer::start();
    let person = server.register();
    let mut changes = reflections(0..2000, "x");
    changes["goals"] = rows::one_of_each()["goals"].clone();
    assert_eq!(person.post("/sync", json!({ "changes": changes })).failure(), (413, "too_large"));
    assert!(person.rows("reflections").is_empty());
}

#[test]
fn an_oversized_body_is_refused_before_it_is_sent() {
    let server = TestServer::start();
    let token = server.register().access_token;
    for (path, length) in [("/sync", 8 * 1024 * 1024 + 1), ("/auth/login", 16 * 1024 + 1)] {
        let mut stream = TcpStream::connect(("127.0.0.1", server.port)).unwrap();
        let headers = format!("host: localhost\r\nauthorization: Bearer {token}\r\ncontent-length: {length}");
        write!(stream, "POST {path} HTTP/1.1\r\n{headers}\r\n\r\n").unwrap();
        assert!(BufReader::new(stream).lines().next().unwrap().unwrap().starts_with("HTTP/1.1 413"));
    }
}

#[test]
fn a_full_account_takes_edits_but_no_new_rows() {
    let server = TestServer::start();
    let person = server.register();
    person.push(reflections(0..1, "first"));
    // Without its triggers, the foreign key is not checked half a million times.
    server.database.execute(
        "SET session_replication_role = replica;
         INSERT INTO entries SELECT user_id, 0, now(), true, 'tags', lpad(n::text, 6, '0'), '{}'
         FROM journals, generate_series(1, 499998) n;
         UPDATE journals SET entries_at_most = 499999",
    );
    person.push(reflections(1..2, "the last that fits"));
    assert_eq!(
        person.post("/sync", json!({ "changes": reflections(2..3, "x") })).failure(),
        (413, "too_large")
    );
    person.push(reflections(0..1, "still editable"));
    assert_eq!(person.rows("reflections")[0]["text"], "still editable");
}
