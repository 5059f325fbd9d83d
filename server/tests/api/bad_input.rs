use std::{
    io::{BufRead, BufReader, Write},
    net::TcpStream,
};

use serde_json::{Value, json};

use crate::support::{
    TestServer,
    records::{days, record},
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
fn no_value_in_any_field_of_a_record_fails_the_request() {
    let server = TestServer::start();
    let person = server.register();
    for field in ["key", "base", "sealed"] {
        for value in awkward_values() {
            let mut spoiled = record("settings", None, "x");
            spoiled[field] = value;
            person.sync(&Value::Null, json!([spoiled]));
        }
    }
    assert_eq!(person.records().len(), 1);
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
                    "token": "0", "currentPassword": "wrong", "newPassword": "a new password", "oldPassword": "wrong", "keys": 1 });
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
        ("/sync", json!({ "cursor": 5 }), "cursor"),
        ("/sync", json!({ "records": {} }), "records"),
        ("/sync", json!({ "journal": "mine" }), "journal"),
        ("/auth/login", json!({ "email": person.email }), "password"),
    ];
    for (path, body, field) in cases {
        let answer = person.post(path, body);
        assert_eq!((answer.failure(), answer.field()), ((400, "invalid_request"), &json!(field)));
    }
    assert_eq!(person.get(&format!("/users/{}/records?after=%00", person.id)).field(), "after");
}

#[test]
fn unknown_paths_and_methods_have_the_error_shape() {
    let server = TestServer::start();
    assert_eq!(server.client().get("/nothing").failure(), (404, "not_found"));
    let wrong_method = server.client().get("/sync");
    assert_eq!((wrong_method.failure(), wrong_method.header("allow")), ((405, "invalid_request"), "POST"));
}

#[test]
fn a_batch_past_1000_records_is_refused_whole() {
    let server = TestServer::start();
    let person = server.register();
    assert_eq!(person.post("/sync", json!({ "records": days(0..1001, "x") })).failure(), (413, "too_large"));
    assert!(person.records().is_empty());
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
